import {Readable} from 'node:stream';
import type {Venue} from '@ropeline/core/contract/venues';
import {plainAmount} from '@ropeline/core/money';
import {wallClock} from '@ropeline/core/nights';
import {stringify} from 'csv-stringify/sync';
import type {FastifyReply} from 'fastify';

type Cell = string | number | null;

/** Each heading, with how to read its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => Cell>;

const NEGATIVE_NUMBER = /^-\d+(\.\d+)?$/;
// Where Excel's separator is a semicolon, a cell can also start inside ours.
const BEFORE_FORMULA = /(^|[;\t\r\n])(?=[\s"]*[=+\-@＝＋－＠])/g;
const READS_AS_NUMBER = /^[\d.(][\d\s.,:/()%e+-]*$/i;

const defuse = (cell: Cell) =>
  typeof cell === 'string' && !NEGATIVE_NUMBER.test(cell)
    ? cell.replace(BEFORE_FORMULA, "$1'")
    : cell;

/** Writes a venue's values so that a spreadsheet reads them rightly. */
export const csvCells = ({currency, timezone}: Venue) => ({
  money: (amount: number | null) =>
    amount === null ? null : plainAmount(amount, currency),
  time: (at: string | null) => {
    if (at === null) return null;
    const {date, time} = wallClock(at, timezone);
    return `${date} ${time}`;
  },
  /** Excel would drop a barcode's leading zeros and round it to 15 digits. */
  code: (code: string | null) =>
    code !== null && READS_AS_NUMBER.test(code) ? `'${code}` : code,
});

/** The text of a file, a page of rows at a time. */
export async function* csvText<Row>(
  pages: Iterable<Row[]> | AsyncIterable<Row[]>,
  columns: CsvColumns<NoInfer<Row>>,
) {
  const options = {
    record_delimiter: 'windows',
    quote_record_delimiter: true,
  } as const;
  const readers = Object.values(columns);
  // Without the byte order mark, Excel garbles accents.
  yield stringify([Object.keys(columns)], {...options, bom: true});
  for await (const rows of pages) {
    yield stringify(
      rows.map(row => readers.map(read => defuse(read(row)))),
      options,
    );
  }
}

export const sendCsv = (
  reply: FastifyReply,
  fileName: string,
  text: AsyncIterable<string>,
) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(text, {objectMode: false}));
