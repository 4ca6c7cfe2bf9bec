import {HttpError} from '../http/errors';

export const tooLarge = (cause: string) =>
  new HttpError(
    413,
    'too_large',
    `${cause} Split it, and import the parts one by one.`,
  );

export const unreadable = (message: string) =>
  new HttpError(400, 'unreadable', message);
