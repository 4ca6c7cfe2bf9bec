import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';

const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_LENGTH = 16;
const HASH_BYTES = 12;

export const OWN_CODE = new RegExp(`^[${CROCKFORD}]{${CODE_LENGTH}}$`);
/** Long enough for other platforms' signed barcodes. */
export const MAX_CODE_LENGTH = 1000;

export const newTicketCode = () =>
  Array.from(randomBytes(CODE_LENGTH), byte =>
    CROCKFORD.charAt(byte % CROCKFORD.length),
  ).join('');

/** Phones hold this in place of the code, so a lost one gives no tickets away. */
export const hashTicketCode = (code: string) =>
  bytesToHex(sha256(utf8ToBytes(code)).subarray(0, HASH_BYTES));

/** Imported codes match exactly. Ours match however they were typed. */
export const candidateHashes = (typed: string) => {
  const exact = typed.trim();
  const own = exact
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/[IL]/g, '1')
    .replace(/O/g, '0');
  return (own !== exact && OWN_CODE.test(own) ? [exact, own] : [exact]).map(
    hashTicketCode,
  );
};

/** Our codes in groups of four, for reading aloud. */
export const formatTicketCode = (code: string) =>
  OWN_CODE.test(code) ? code.replace(/(.{4})(?=.)/g, '$1 ') : code;
