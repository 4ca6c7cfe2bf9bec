import compress from '@fastify/compress';
import formbody from '@fastify/formbody';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import {createBackground} from './background';
import type {Database} from './db/database';
import {migrate} from './db/migrate';
import {analyzeGrownTables} from './db/statistics';
import {features} from './features';
import {answerErrors} from './http/answerErrors';
import {guardRequests} from './http/guards';
import {logRequests, loggerOptions} from './http/logging';
import {describeApi} from './http/openapi';
import {createServe} from './http/serve';
import {serveFiles} from './http/staticFiles';
import {startNudges} from './live/nudges';
import type {Outside, Services} from './services';

type ServerOptions = Outside & {
  db: Database;
  /** The browser build, served at `/app/`. */
  appFolder?: string;
  trustProxy?: string;
  logLevel?: string;
};

export const buildServer = async ({
  db,
  appFolder,
  trustProxy,
  logLevel = 'info',
  ...outside
}: ServerOptions) => {
  await migrate(db.pools.db);

  const app = Fastify({
    ...loggerOptions(logLevel),
    trustProxy,
    requestTimeout: 120_000,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  const background = createBackground(app.log);
  const nudges = await startNudges(db, app.log);
  const services: Services = {
    ...outside,
    ...db.pools,
    nudges,
    background,
    log: app.log,
  };
  app.addHook('onClose', async () => {
    await background.stop();
    await nudges.stop();
    await db.close();
  });
  background.every(2000, 'statistics', () => analyzeGrownTables(services.db));

  logRequests(app);
  await guardRequests(app, services);
  await app.register(compress, {
    threshold: 8192,
    // Packing a list's page takes less time than handing it to another thread.
    syncThreshold: 65_536,
    encodings: ['gzip'],
    zlibOptions: {level: 3},
    globalDecompression: false,
  });
  await app.register(formbody, {bodyLimit: 16_384});
  await app.register(websocket, {options: {maxPayload: 1024}});
  await describeApi(app);
  await serveFiles(app, appFolder);
  answerErrors(app);

  const serve = createServe(app, services);
  for (const feature of features) feature({serve, services, app});
  return {app, services};
};
