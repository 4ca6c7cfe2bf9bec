import {sep} from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {PUBLIC_FOLDER} from '../paths';

// A browser keeps its sign-in token on this origin, so no other script may run.
const APP_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const serveApp = async (scope: FastifyInstance, root: string) => {
  await scope.register(fastifyStatic, {
    root,
    cacheControl: false,
    setHeaders: (reply, path) => {
      // Only files under assets/ have their content's hash in their name.
      const isHashed = path.includes(`${sep}assets${sep}`);
      reply.header(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      reply.header('content-security-policy', APP_POLICY);
    },
  });
  // Every other address is one of the app's own screens.
  scope.setNotFoundHandler((request, reply) =>
    request.url.startsWith('/app/assets/')
      ? reply.code(404).send()
      : reply.code(200).sendFile('index.html'),
  );
};

export const serveFiles = async (app: FastifyInstance, appFolder?: string) => {
  await app.register(fastifyStatic, {
    root: PUBLIC_FOLDER,
    prefix: '/static/',
    maxAge: '1h',
    decorateReply: false,
  });
  if (!appFolder) return;
  await app.register(scope => serveApp(scope, appFolder), {prefix: '/app'});
  for (const path of ['/', '/app']) {
    app.get(path, {schema: {hide: true}}, (_request, reply) =>
      reply.redirect('/app/'),
    );
  }
};
