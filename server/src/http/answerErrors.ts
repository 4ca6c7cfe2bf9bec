import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import {HttpError, invalid, notFound} from './errors';
import {sendPage} from './views';

const MAX_FIELDS_REPORTED = 20;

const toHttpError = (error: FastifyError) => {
  if (error instanceof HttpError) return error;
  if (error.validation) {
    const fields = error.validation
      .slice(0, MAX_FIELDS_REPORTED)
      .map(({instancePath, message}) => [
        instancePath.slice(1).replaceAll('/', '.') || error.validationContext,
        message,
      ]);
    // The first complaint about a field is the most basic one.
    return invalid(Object.fromEntries(fields.reverse()));
  }
  if (error.statusCode === 413)
    return new HttpError(413, 'too_large', 'That is too large to send.');
  if (error.statusCode && error.statusCode < 500)
    return new HttpError(error.statusCode, 'bad_request', error.message);
  return new HttpError(
    500,
    'server_error',
    'Something went wrong on the server. Try again.',
  );
};

const answer = (
  request: FastifyRequest,
  reply: FastifyReply,
  {statusCode, code, message, fields}: HttpError,
) => {
  reply.code(statusCode).removeHeader('content-disposition');
  return request.headers.accept?.startsWith('text/html')
    ? sendPage(reply, 'notice', {
        title: statusCode === 404 ? 'Page not found' : 'That did not work',
        message,
      })
    : reply.type('application/json').send({code, message, fields});
};

export const answerErrors = (app: FastifyInstance) => {
  app.setNotFoundHandler((request, reply) =>
    answer(request, reply, notFound()),
  );
  app.setErrorHandler((err: FastifyError, request, reply) => {
    const refusal = toHttpError(err);
    if (refusal.statusCode === 500) request.log.error({err}, 'request failed');
    return answer(request, reply, refusal);
  });
};
