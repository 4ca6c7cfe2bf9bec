import type {Book} from '@ropeline/core/door/Book';
import {standingScan} from '@ropeline/core/door/verdicts';
import {hashTicketCode} from '@ropeline/core/ticketCodes';
import {compact} from 'es-toolkit';
import {sql, type RawBuilder} from 'kysely';
import {insertRows, updateRows} from '../db/bulk';
import type {Db} from '../db/database';
import {executePrepared} from '../db/prepared';
import {found} from '../http/errors';

type Write = RawBuilder<unknown> | null;

/** A statement for these rows, or nothing when there are none. */
export const ifAny = <Row>(rows: Row[], write: (rows: Row[]) => Write) =>
  rows.length > 0 ? write(rows) : null;

const ticketWrites = (book: Book) => {
  const {added, edited} = book.tickets.changed();
  const scanOf = (id: string) => {
    const scan = standingScan(book, id);
    return {checkedInAt: scan?.at ?? null, checkedInBy: scan?.memberId ?? null};
  };
  // The book's tickets hold only a hash. A walk-up's code is on its Sale.
  const sold = new Map(
    book.sales
      .all()
      .flatMap(({id, createdAt, ticketCodes}) =>
        ticketCodes.map(
          code =>
            [hashTicketCode(code), {code, saleId: id, createdAt}] as const,
        ),
      ),
  );
  const walkUps = added.map(({name, phone, ...ticket}) => ({
    ...ticket,
    ...found(sold.get(ticket.codeHash)),
    ...scanOf(ticket.id),
    origin: 'walkup' as const,
    buyerName: name,
    buyerPhone: phone,
  }));
  return [
    ifAny(walkUps, rows => insertRows('tickets', book.venue.id, rows)),
    ifAny(edited, rows =>
      updateRows(
        'tickets',
        book.venue.id,
        rows.map(({id, status}) => ({id, status, ...scanOf(id)})),
      ),
    ),
  ];
};

/** Writes all that operations changed in the book, in one statement. */
export const writeBook = async (
  trx: Db,
  book: Book,
  alongside: Write[] = [],
) => {
  const venueId = book.venue.id;
  const checkIns = book.checkIns.changed();
  const sales = book.sales.changed();
  const writes = compact([
    ...alongside,
    ...ticketWrites(book),
    ifAny(checkIns.added, rows => insertRows('checkIns', venueId, rows)),
    ifAny(checkIns.edited, rows =>
      updateRows(
        'checkIns',
        venueId,
        rows.map(({id, count, undone, undoneBy}) => ({
          id,
          count,
          undone,
          undoneBy,
        })),
      ),
    ),
    ifAny(sales.added, rows =>
      insertRows(
        'sales',
        venueId,
        rows.map(({ticketCodes, ...sale}) => sale),
      ),
    ),
    ifAny(sales.edited, rows =>
      updateRows(
        'sales',
        venueId,
        rows.map(({id, status}) => ({id, status})),
      ),
    ),
    ifAny(book.passages.changed().added, rows =>
      insertRows('passages', venueId, rows),
    ),
    ifAny(book.reservations.changed().edited, rows =>
      updateRows(
        'reservations',
        venueId,
        rows.map(({id, status, seatedFrom}) => ({id, status, seatedFrom})),
      ),
    ),
    ifAny(
      book.flags,
      rows => sql`${insertRows('flags', venueId, rows)} on conflict do nothing`,
    ),
  ]);
  if (writes.length === 0) return;
  await executePrepared(
    trx,
    sql`with ${sql.join(writes.map((write, index) => sql`${sql.raw(`write${index}`)} as (${write})`))} select`,
  );
};
