import {z} from 'zod';
import {i18n} from '../locales/i18n';
import {ApiFailure} from './failure';
import {http} from './http';

const ORIGIN =
  /^(https?:\/\/)?((?:[a-z\d.-]+|\[[a-f\d:]+\])(?::\d{1,5})?)(?:\/|$)/;

/** Takes "club.example.com", or any link pasted from the server, as its origin. */
export const serverAddress = z
  .string()
  .trim()
  .toLowerCase()
  .regex(ORIGIN, 'serverAddress')
  .transform(typed => {
    const [, scheme = 'https://', host] = ORIGIN.exec(typed) ?? [];
    return `${scheme}${host}`;
  });

export const checkServer = async (baseURL: string) => {
  const answer = await http.get('/health', {baseURL}).catch(() => null);
  if (!answer?.headers['x-server-time']) {
    throw new ApiFailure(null, {
      code: 'no_server',
      message: i18n.t('accounts.server.missing'),
    });
  }
};
