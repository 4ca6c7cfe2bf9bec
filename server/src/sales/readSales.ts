import {id, instant} from '@ropeline/core/contract/fields';
import type {SaleQuery} from '@ropeline/core/contract/sales';
import {nightOf} from '@ropeline/core/nights';
import {can} from '@ropeline/core/permissions';
import {sql, type SqlBool} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {lookUpFrom} from '../db/lookUp';
import {afterKey, PAGE_LIMIT, toPage} from '../db/pages';
import {found} from '../http/errors';

const lookUp = lookUpFrom('sales');

const salesSeenBy = (db: Db, {venue, member}: Actor) =>
  db
    .selectFrom('sales')
    .selectAll()
    .select([
      'id as localId',
      lookUp('promotions', 'name', 'promotionId').as('promotionName'),
      lookUp('members', 'displayName', 'memberId').as('memberName'),
      lookUp('events', 'name', 'eventId').as('eventName'),
      lookUp('ticketTypes', 'name', 'ticketTypeId').as('typeName'),
      sql<string | null>`coalesce(
        ${lookUp('guestEntries', 'name', 'entryId')},
        (select buyer_name from tickets where sale_id = sales.id and origin = 'presale' limit 1)
      )`.as('guestName'),
    ])
    .where('venueId', '=', venue.id)
    .$if(!can(member.role, 'sales.all'), query =>
      query.where('memberId', '=', member.id),
    );

/** A receipt's number is the start of its Sale's id. */
const hasReceiptNumber = (start: string) =>
  /^[\da-f]{1,8}$/i.test(start)
    ? sql<SqlBool>`id between ${start.padEnd(32, '0')} and ${start.padEnd(32, 'f')}`
    : sql<SqlBool>`false`;

export const listSales = async (
  db: Db,
  actor: Actor,
  {
    night = nightOf(actor.now, actor.venue),
    search = '',
    after,
    ...filters
  }: SaleQuery,
) =>
  toPage(
    await salesSeenBy(db, actor)
      .where(eb => eb.and({night, ...filters}))
      .$if(search !== '', query => query.where(hasReceiptNumber(search)))
      .where(afterKey(after, {createdAt: instant, id}, 'desc'))
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_LIMIT)
      .execute(),
    sale => [sale.createdAt, sale.id],
  );

export const readSale = async (db: Db, actor: Actor, saleId: string) => {
  const sale = found(
    await salesSeenBy(db, actor)
      .select(
        lookUp('members', 'displayName', 'refundedBy').as('refundedByName'),
      )
      .where('id', '=', saleId)
      .executeTakeFirst(),
  );
  const tickets = await db
    .selectFrom('tickets')
    .select(['id', 'code', 'status'])
    .where('venueId', '=', actor.venue.id)
    .where('saleId', '=', saleId)
    .orderBy('code')
    .execute();
  return {...sale, tickets};
};
