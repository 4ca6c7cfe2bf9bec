import type {ImportKind} from '@ropeline/core/contract/imports';
import {
  columnsByTitle,
  guessColumns,
  NEEDED_FIELD,
} from '@ropeline/core/imports/columns';
import {maxBy, orderBy} from 'es-toolkit';
import {found} from '../http/errors';
import {sampleRows} from './splitRows';

const DELIMITERS = ['\t', ';', ',', '|'];

type Row = ReturnType<typeof sampleRows>[number];

const knownTitles = (kind: ImportKind, {cells}: Row) => {
  const fields = Object.keys(columnsByTitle(kind, cells));
  // One word such as "comp" or "guest" is as likely to be a value.
  const isTelling = fields.length > 1 || fields.includes(NEEDED_FIELD[kind]);
  const hasValues = cells.some(cell => /^\d+$|\d{4}$/.test(cell));
  return isTelling && (!hasValues || fields.length > 2) ? fields.length : 0;
};

/** Titles in a language that we do not know: words over a column of numbers. */
const unknownHeader = (rows: Row[]) => {
  const [first, ...rest] = rows.filter(row => row.cells.length > 1);
  const hasDigit = ({cells}: Row) => /\d/.test(cells.join(''));
  const isHeader =
    first?.cells.every(Boolean) &&
    !hasDigit(first) &&
    rest.length > 0 &&
    rest.every(row => hasDigit(row) && row.cells.length <= first.cells.length);
  return isHeader ? first : undefined;
};

const tryDelimiter = (kind: ImportKind, text: string, delimiter: string) => {
  const rows = sampleRows(text, delimiter);
  const best = maxBy(rows, row => knownTitles(kind, row));
  const matches = best ? knownTitles(kind, best) : 0;
  // Whatever stands above the titles is dropped, so a weak match must be at the top.
  const titleCount =
    matches > 1 ||
    best === rows.find(row => row.cells.length >= (best?.cells.length ?? 0))
      ? matches
      : 0;
  const header = titleCount > 0 ? best : unknownHeader(rows);
  const body = rows
    .filter(row => row.line > (header?.line ?? 0))
    .map(row => row.cells);
  const width = Math.max(1, ...rows.map(row => row.cells.length));
  const titles = Array.from(
    {length: width},
    (_, index) => header?.cells[index] ?? '',
  );
  return {
    delimiter,
    header,
    titles,
    titleCount,
    columns: guessColumns(kind, titles, body),
    splitShare:
      body.filter(cells => cells.length > 1).length / (body.length || 1),
  };
};

/** How a text is laid out. Titles decide the delimiter, since a heading above them hides it. */
export const findLayout = (kind: ImportKind, text: string) => {
  const layout = found(
    orderBy(
      DELIMITERS.map(delimiter => tryDelimiter(kind, text, delimiter)),
      ['titleCount', 'splitShare'],
      ['desc', 'desc'],
    )[0],
  );
  // People also text commas: "Zoë +3, 212 555 0101".
  const isTable =
    layout.titles.length > 1 &&
    (layout.titleCount > 0 ||
      layout.delimiter === '\t' ||
      (layout.splitShare === 1 && layout.columns.partySize !== undefined));
  const isTexted = kind === 'guests' && !isTable;
  const hasHeader = !isTexted || layout.titleCount > 0;
  return {...layout, isTexted, header: hasHeader ? layout.header : undefined};
};
