import type {RowExport} from '@ropeline/core/contract/reports';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {lookUpFrom} from '../db/lookUp';
import {csvCells, csvText} from '../http/csv';
import {inPages} from './inPages';
import {inWords} from './inWords';
import {within, type Scope} from './scope';

const lookUp = lookUpFrom('r');

const memberName = (idColumn: string) =>
  lookUp('members', 'display_name', idColumn);

const sales = (db: Db, scope: Scope) => {
  const {money, time, code} = csvCells(scope.venue);
  const rows = db
    .selectFrom('sales as r')
    .where(within(scope))
    .select(['id', 'night', 'createdAt', 'kind', 'status', 'method'])
    .select(['heads', 'men', 'women', 'discountCents', 'amountCents'])
    .select(['staffConfirmed', 'paymentRef', 'refundedAt', 'refundReason'])
    .select([
      memberName('member_id').as('cashier'),
      lookUp('promotions', 'name', 'promotion_id').as('promotion'),
      lookUp('events', 'name', 'event_id').as('event'),
      lookUp('ticket_types', 'name', 'ticket_type_id').as('ticketType'),
      lookUp('customers', 'name', 'customer_id').as('guest'),
    ]);
  return csvText(inPages(rows, ['night', 'createdAt', 'id']), {
    Night: row => row.night,
    Time: row => time(row.createdAt),
    Type: row => inWords(row.kind),
    Status: row => inWords(row.status),
    Method: row => inWords(row.staffConfirmed ? 'terminal' : row.method),
    Heads: row => row.heads,
    Men: row => row.men,
    Women: row => row.women,
    Discount: row => money(row.discountCents),
    Amount: row => money(row.amountCents),
    Revenue: row => money(row.status === 'paid' ? row.amountCents : 0),
    Currency: () => scope.venue.currency,
    Promotion: row => row.promotion,
    Event: row => row.event,
    'Ticket type': row => row.ticketType,
    Guest: row => row.guest,
    Cashier: row => row.cashier,
    'Refunded at': row => time(row.refundedAt),
    'Refund reason': row => row.refundReason,
    'Payment reference': row => code(row.paymentRef),
    'Sale id': row => row.id,
  });
};

const checkIns = (db: Db, scope: Scope) => {
  const {time} = csvCells(scope.venue);
  const rows = db
    .selectFrom('checkIns as r')
    .where(within(scope))
    // A withdrawn question never happened at the door.
    .where(sql<boolean>`(not undone or undone_by is not null)`)
    .select(['night', 'at', 'source', 'gender', 'count'])
    .select([
      lookUp('customers', 'name', 'customer_id').as('guest'),
      memberName('member_id').as('member'),
      memberName('undone_by').as('undoneByName'),
    ]);
  return csvText(inPages(rows, ['night', 'at', 'id']), {
    Night: row => row.night,
    Time: row => time(row.at),
    Entrance: row => inWords(row.source),
    Guest: row => row.guest,
    Gender: row => row.gender && inWords(row.gender),
    People: row => row.count,
    'Checked in by': row => row.member,
    'Undone by': row => row.undoneByName,
  });
};

async function* ticketPages(db: Db, scope: Scope) {
  const events = await db
    .selectFrom('events')
    .select(['id', 'name', 'night'])
    .where(within(scope))
    .orderBy('startsAt')
    .execute();
  for (const event of events) {
    const rows = db
      .selectFrom('tickets as r')
      .where('venueId', '=', scope.venue.id)
      .where('eventId', '=', event.id)
      .select(['buyerName', 'buyerPhone', 'buyerEmail', 'code', 'origin'])
      .select(['status', 'createdAt', 'checkedInAt', 'importedType'])
      .select([
        lookUp('ticket_types', 'name', 'ticket_type_id').as('type'),
        memberName('promoter_member_id').as('promoter'),
        sql<
          number | null
        >`(select round(amount_cents::numeric / heads) from sales
          where venue_id = r.venue_id and id = r.sale_id)`.as('priceCents'),
      ]);
    for await (const page of inPages(rows, ['createdAt', 'id']))
      yield page.map(ticket => ({event, ...ticket}));
  }
}

const buyers = (db: Db, scope: Scope) => {
  const {money, time, code} = csvCells(scope.venue);
  return csvText(ticketPages(db, scope), {
    Night: row => row.event.night,
    Event: row => row.event.name,
    'Ticket type': row => row.type ?? row.importedType,
    Name: row => row.buyerName,
    Phone: row => row.buyerPhone,
    'E-mail': row => row.buyerEmail,
    Code: row => code(row.code),
    Source: row => inWords(row.origin),
    Status: row => inWords(row.status),
    Price: row => money(row.priceCents),
    'Bought at': row => time(row.createdAt),
    'Checked in at': row => time(row.checkedInAt),
    Promoter: row => row.promoter,
  });
};

export const rowExports = (
  db: Db,
  scope: Scope,
): Record<RowExport, () => AsyncIterable<string>> => ({
  sales: () => sales(db, scope),
  'check-ins': () => checkIns(db, scope),
  buyers: () => buyers(db, scope),
});
