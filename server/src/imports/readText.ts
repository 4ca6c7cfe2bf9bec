import {execFile, type ExecFileException} from 'node:child_process';
import {
  MAX_IMPORT_BYTES,
  type ImportSource,
} from '@ropeline/core/contract/imports';
import {noop, Semaphore} from 'es-toolkit';
import {FILE_TO_TEXT_SCRIPT} from '../paths';
import {tooLarge, unreadable} from './refusals';

const HEAP_MB = 512;
const TIMEOUT_MS = 60_000;
const MAX_TEXT_BYTES = 3 * MAX_IMPORT_BYTES;
const EXIT_UNCAUGHT_ERROR = 1;

const readers = new Semaphore(2);

const notASheet = () =>
  unreadable(
    'That file cannot be read. Save it as CSV or XLSX, without a password, and try again.',
  );

const refusalFor = ({code, syscall, message}: ExecFileException) => {
  if (syscall) return new Error(message);
  return code === EXIT_UNCAUGHT_ERROR
    ? notASheet()
    : tooLarge('That spreadsheet is too large once it is unpacked.');
};

/** In a process of its own, so that no file can stall a door or exhaust our memory. */
const fileToText = async (file: Buffer) => {
  await readers.acquire();
  return new Promise<string>((resolve, reject) => {
    const reader = execFile(
      process.execPath,
      [`--max-old-space-size=${HEAP_MB}`, FILE_TO_TEXT_SCRIPT],
      {timeout: TIMEOUT_MS, maxBuffer: MAX_TEXT_BYTES, env: {}},
      (error, text) => (error ? reject(refusalFor(error)) : resolve(text)),
    );
    reader.stdin?.on('error', noop).end(file);
  }).finally(() => readers.release());
};

export const readText = async (source: ImportSource) => {
  const content =
    'text' in source ? source.text : Buffer.from(source.base64, 'base64');
  if (Buffer.byteLength(content) > MAX_IMPORT_BYTES)
    throw tooLarge('That list is larger than 10 MB.');

  const text =
    typeof content === 'string' ? content : await fileToText(content);
  if (text.includes('\0')) throw notASheet();
  return text;
};
