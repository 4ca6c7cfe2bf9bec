import {
  MAX_IMPORT_ROWS,
  type ImportKind,
  type ImportSheet,
  type ImportSource,
} from '@ropeline/core/contract/imports';
import {columnsByTitle} from '@ropeline/core/imports/columns';
import {
  splitTextedLine,
  TEXTED_TITLES,
} from '@ropeline/core/imports/textedLines';
import {isEqual} from 'es-toolkit';
import {findLayout} from './layout';
import {readText} from './readText';
import {tooLarge, unreadable} from './refusals';
import {forEachRow} from './splitRows';

const TOTAL = /^(?:grand |sub)?totals?:?$/i;

/** Nothing is kept: the app sends the rows back in batches, to preview and then to save. */
export const readSheet = async (
  kind: ImportKind,
  source: ImportSource,
  country: string,
): Promise<ImportSheet> => {
  const text = await readText(source);
  const {isTexted, delimiter, header, titles, columns} = findLayout(kind, text);

  const rows: ImportSheet['rows'] = [];
  await forEachRow(text, isTexted ? null : delimiter, (line, cells) => {
    // Exports that were joined together repeat their titles.
    if (header && (line <= header.line || isEqual(cells, header.cells))) return;
    if (TOTAL.test(cells[0] ?? '')) return;
    if (rows.length === MAX_IMPORT_ROWS)
      throw tooLarge('That list has more than 50,000 rows.');
    rows.push({
      line,
      cells: isTexted ? splitTextedLine(cells.join(' '), country) : cells,
    });
  });
  if (rows.length === 0) throw unreadable('That list has no rows to import.');

  return isTexted
    ? {
        rows,
        titles: TEXTED_TITLES,
        columns: columnsByTitle(kind, TEXTED_TITLES),
      }
    : {rows, titles, columns};
};
