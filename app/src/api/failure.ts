import type {ApiError} from '@ropeline/core/contract/fields';
import {i18n} from '../locales/i18n';
import {StorageFailure} from '../sync/StorageFailure';

/** A call that failed. Its message can be shown as it is. */
export class ApiFailure extends Error {
  /** Null when the API did not answer. */
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(status: number | null, {code, message, fields = {}}: ApiError) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const offlineFailure = () =>
  new ApiFailure(null, {code: 'offline', message: i18n.t('errors.offline')});

export const failedWith = (error: unknown, status: number | null) =>
  error instanceof ApiFailure && error.status === status;

export const isOffline = (error: unknown) => failedWith(error, null);

export const messageOf = (error: unknown) => {
  if (error instanceof StorageFailure) return i18n.t('queue.notSaved');
  return error instanceof ApiFailure
    ? error.message
    : i18n.t('errors.unexpected');
};
