import {Readable} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {MAX_CELL_LENGTH} from '@ropeline/core/contract/imports';
import {dropRightWhile} from 'es-toolkit';
import Papa from 'papaparse';
import {unreadable} from './refusals';

const SLICE_LENGTH = 8 * 1024;
const SAMPLE_LENGTH = 64 * 1024;
const SAMPLE_ROWS = 30;
const MAX_COLUMNS = 200;
const MAX_ROW_LENGTH = MAX_COLUMNS * MAX_CELL_LENGTH;

// Phones wrap a copied number in direction marks that nobody can see.
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const cleanCells = (cells: string[]) =>
  dropRightWhile(
    cells
      .slice(0, MAX_COLUMNS)
      .map(cell =>
        cell.replace(INVISIBLE, '').trim().slice(0, MAX_CELL_LENGTH),
      ),
    cell => cell === '',
  );

/** Without a delimiter, each line is one cell and quotation marks mean nothing. */
const dialect = (text: string, delimiter: string | null) =>
  ({
    newline: text.includes('\n') ? '\n' : '\r',
    ...(delimiter ? {delimiter} : {delimiter: '\0', fastMode: true}),
  }) as const;

/** The first rows that are not empty. */
export const sampleRows = (text: string, delimiter: string) =>
  Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
    ...dialect(text, delimiter),
    preview: SAMPLE_ROWS,
  })
    .data.map((cells, index) => ({line: index + 1, cells: cleanCells(cells)}))
    .filter(row => row.cells.length > 0);

/** Skips empty rows, and stops at the first error that `visit` throws. */
export const forEachRow = (
  text: string,
  delimiter: string | null,
  visit: (line: number, cells: string[]) => void,
) => {
  let line = 0;
  let rowStart = 0;
  // Other requests get their turn between slices.
  async function* inSlices() {
    for (let start = 0; start < text.length; start += SLICE_LENGTH) {
      await setImmediate();
      if (start - rowStart > MAX_ROW_LENGTH)
        throw unreadable(
          `Row ${line + 1} is too long. Look for a quotation mark that does not close.`,
        );
      yield text.slice(start, start + SLICE_LENGTH);
    }
  }

  const slices = Readable.from(inSlices());
  return new Promise((complete, error) =>
    Papa.parse<string[]>(slices, {
      ...dialect(text, delimiter),
      complete,
      error,
      step: ({data, errors, meta}) => {
        line += 1;
        rowStart = meta.cursor;
        // It would swallow the rows below it.
        if (errors.length > 0 && data.some(cell => /[\r\n]./.test(cell)))
          throw unreadable(
            `Row ${line} opens a quotation mark that does not close. Remove it and try again.`,
          );
        const cells = cleanCells(data);
        if (cells.length > 0) visit(line, cells);
      },
    }),
  ).finally(() => slices.destroy());
};
