import {LogController, type FastifyError, type FastifyInstance} from 'fastify';

// Addresses can hold tokens and searched names, and a database error's detail
// can quote a row. So only a route's pattern and an error's message are logged.
export const loggerOptions = (level: string) => ({
  logController: new LogController({disableRequestLogging: true}),
  logger: {
    level,
    serializers: {
      req: ({method}: {method?: string}) => ({method}),
      err: ({name, message, code, stack = ''}: FastifyError) => ({
        type: name,
        message,
        code,
        stack,
      }),
    },
  },
});

export const logRequests = (app: FastifyInstance) =>
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });
