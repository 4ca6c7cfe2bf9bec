import {hash, randomBytes} from 'node:crypto';

export const hashToken = (token: string) => hash('sha256', token, 'base64url');

/** Only the hash is stored, so a copy of the database signs nobody in. */
export const newToken = () => {
  const token = randomBytes(32).toString('base64url');
  return {token, tokenHash: hashToken(token)};
};
