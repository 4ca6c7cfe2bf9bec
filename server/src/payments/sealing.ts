import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

// A key for each venue, so that a sealed value is of no use in another's row.
const keyFor = (secretKey: string, venueId: string) =>
  createHmac('sha256', secretKey).update(`gateway key ${venueId}`).digest();

export const seal = (secretKey: string, venueId: string, plain: string) => {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, keyFor(secretKey, venueId), iv);
  return Buffer.concat([
    iv,
    cipher.update(plain, 'utf8'),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
};

export const unseal = (secretKey: string, venueId: string, sealed: string) => {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(
    CIPHER,
    keyFor(secretKey, venueId),
    bytes.subarray(0, IV_BYTES),
  ).setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString();
};
