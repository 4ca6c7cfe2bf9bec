// Writes the spreadsheet on standard input to standard output as UTF-8 text.
// The server runs this as a process of its own, with limits on time and memory.

import {buffer} from 'node:stream/consumers';
import chardet from 'chardet';
import {Unzip, UnzipInflate, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {readSheet} from 'read-excel-file/node';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const EXIT_TOO_LARGE = 2;
// Deflate packs a thousand bytes into one, so only a small slice is safe to unpack.
const SLICE_BYTES = 16 * 1024;

/**
 * An archive can lie about its sizes, so the reader gets only what was counted.
 * @param {Buffer} archive
 */
const repackWithinLimit = archive => {
  /** @type {Map<string, Uint8Array[]>} */
  const files = new Map();
  let unpacked = 0;
  const unzip = new Unzip(file => {
    /** @type {Uint8Array[]} */
    const chunks = [];
    files.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > MAX_UNPACKED_BYTES) process.exit(EXIT_TOO_LARGE);
      chunks.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < archive.length; start += SLICE_BYTES) {
    const end = start + SLICE_BYTES;
    unzip.push(archive.subarray(start, end), end >= archive.length);
  }
  const contents = [...files].map(([name, chunks]) => [
    name,
    Buffer.concat(chunks),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(contents), {level: 0}).buffer);
};

/**
 * Beyond 15 digits a spreadsheet has rounded a number, and the exponent shows it.
 * @param {string} stored
 */
const parseNumber = stored =>
  Number(stored) < 1e15
    ? String(Number(stored))
    : Number(stored).toExponential();

const bytes = await buffer(process.stdin);
const isWorkbook = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
process.stdout.write(
  isWorkbook
    ? Papa.unparse(await readSheet(repackWithinLimit(bytes), {parseNumber}), {
        delimiter: '\t',
      })
    : iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8'),
);
