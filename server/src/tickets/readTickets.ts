import {id, instant} from '@ropeline/core/contract/fields';
import type {TicketQuery} from '@ropeline/core/contract/tickets';
import {isStanding} from '@ropeline/core/soldTickets';
import {candidateHashes} from '@ropeline/core/ticketCodes';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {lookUpFrom} from '../db/lookUp';
import {afterKey, PAGE_LIMIT, toPage} from '../db/pages';
import {matchesByTrigrams} from '../db/trigrams';
import {findEvent} from '../events/readEvents';
import {found} from '../http/errors';
import {readSale} from '../sales/readSales';
import type {Services} from '../services';

const memberName = (idColumn: string) =>
  lookUpFrom('tickets')('members', 'displayName', idColumn);

const ticketsOf = (db: Db, venueId: string) =>
  db
    .selectFrom('tickets')
    .selectAll()
    .select(
      sql<string>`coalesce(
        (select name from ticket_types where id = ticket_type_id), imported_type, ''
      )`.as('typeName'),
    )
    .where('venueId', '=', venueId);

export const listTickets = async (
  db: Db,
  actor: Actor,
  eventId: string,
  {search = '', status, after}: TicketQuery,
) => {
  await findEvent(db, actor.venue.id, eventId);
  const rows = await ticketsOf(db, actor.venue.id)
    .where(eb => eb.and({eventId, status}))
    .where(eb =>
      eb.or([
        search.includes('@')
          ? eb('buyerEmail', '=', search.toLowerCase())
          : matchesByTrigrams('searchText', search),
        eb('codeHash', 'in', candidateHashes(search)),
      ]),
    )
    .where(afterKey(after, {createdAt: instant, id}, 'desc'))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_LIMIT)
    .execute();
  return toPage(rows, ticket => [ticket.createdAt, ticket.id]);
};

export const readTicket = async (
  {db, sms}: Services,
  actor: Actor,
  ticketId: string,
) => {
  const ticket = found(
    await ticketsOf(db, actor.venue.id)
      .select([
        memberName('checkedInBy').as('checkedInByName'),
        memberName('promoterMemberId').as('promoterName'),
      ])
      .where('id', '=', ticketId)
      .executeTakeFirst(),
  );
  const event = await findEvent(db, actor.venue.id, ticket.eventId);
  const isSendable =
    ticket.orderId !== null &&
    isStanding({status: ticket.status, eventStatus: event.status});
  return {
    ...ticket,
    eventName: event.name,
    eventStartsAt: event.startsAt,
    eventStatus: event.status,
    sale: ticket.saleId ? await readSale(db, actor, ticket.saleId) : null,
    canResend: isSendable,
    canText: isSendable && sms !== null,
  };
};
