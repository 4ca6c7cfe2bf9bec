import {fileURLToPath} from 'node:url';
import {createServer} from 'vite';

/** Serves the app with hot reload, and passes everything else to the API. */
export const startDevApp = async ({
  port,
  apiOrigin,
}: {
  port: number;
  apiOrigin: string;
}) => {
  const server = await createServer({
    configFile: fileURLToPath(new URL('app/vite.config.mts', import.meta.url)),
    logLevel: 'warn',
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: {'^/(?!app/)': {target: apiOrigin, ws: true}},
    },
  });
  await server.listen();
  return {url: `http://127.0.0.1:${port}/app/`, close: () => server.close()};
};
