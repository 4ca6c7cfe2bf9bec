import type {ApiError} from '@ropeline/core/contract/fields';
import type {FastifyBaseLogger} from 'fastify';

/** A refusal whose message is written for the user. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly fields?: ApiError['fields'],
  ) {
    super(message);
  }
}

/** Each field's value is a key under `validation` in the app's locales. */
export const invalid = (fields: Record<string, string>) =>
  new HttpError(
    400,
    'invalid',
    `Check these fields: ${Object.keys(fields).join(', ')}.`,
    fields,
  );

export const signedOut = () =>
  new HttpError(401, 'signed_out', 'Sign in to continue.');

export const forbidden = (message = 'Your role does not allow this.') =>
  new HttpError(403, 'forbidden', message);

/** Also for another venue's rows, so that an id reveals nothing. */
export const notFound = () =>
  new HttpError(
    404,
    'not_found',
    'That was not found. It may have been removed.',
  );

export const found = <Row>(row: Row | undefined | null) => {
  if (row == null) throw notFound();
  return row;
};

export const conflict = (
  code: string,
  message: string,
  fields?: ApiError['fields'],
) => new HttpError(409, code, message, fields);

export const tooManyRequests = () =>
  new HttpError(
    429,
    'too_many_requests',
    'Too many attempts. Wait a few minutes and try again.',
  );

const OUTAGES = {
  database_down: 'The database does not answer.',
  mail_failed: 'The e-mail could not be sent. Try again in a moment.',
  sms_failed: 'The text could not be sent. Try again in a moment.',
  gateway_unreachable:
    'The payment gateway did not answer. Try again in a moment.',
};

/** For `catch`: logs why a call to the outside failed, and tells the user only that it did. */
export const asUnavailable =
  (log: FastifyBaseLogger, code: keyof typeof OUTAGES) => (err: unknown) => {
    log.error({err}, code);
    throw new HttpError(503, code, OUTAGES[code]);
  };
