import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import {MINUTE_MS} from '@ropeline/core/nights';
import type {FastifyInstance} from 'fastify';
import type {Services} from '../services';
import {tooManyRequests} from './errors';

const REQUESTS_A_MINUTE = {user: 6000, address: 1200};

export const guardRequests = async (
  app: FastifyInstance,
  {clock, publicUrl}: Services,
) => {
  // Pages and the app each send a content policy of their own.
  await app.register(helmet, {
    contentSecurityPolicy: false,
    strictTransportSecurity: publicUrl.startsWith('https:'),
  });

  // Staff share one network address, so signed-in limits go by user.
  await app.register(rateLimit, {
    hook: 'preParsing',
    timeWindow: MINUTE_MS,
    keyGenerator: request => request.caller?.user.id ?? request.ip,
    max: request =>
      request.caller ? REQUESTS_A_MINUTE.user : REQUESTS_A_MINUTE.address,
    errorResponseBuilder: tooManyRequests,
  });

  app.addHook('onSend', (_request, reply, payload, done) => {
    reply.header('x-server-time', clock.now().getTime());
    if (!reply.hasHeader('cache-control'))
      reply.header('cache-control', 'no-store');
    done(null, payload);
  });
};
