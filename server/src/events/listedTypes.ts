import {hash} from 'node:crypto';
import type {ListedTicketType} from '@ropeline/core/contract/events';
import {pick} from 'es-toolkit';
import {sql} from 'kysely';
import type {Db} from '../db/database';

/** Ticket types in order, with their tallies. A removed one is back once an offline door has sold it. */
export const listedTypes = (db: Db, eventIds: string[]) =>
  db
    .selectFrom('ticketTypes as type')
    .leftJoin('ticketTallies as tally', join =>
      join
        .onRef('tally.eventId', '=', 'type.eventId')
        .onRef('tally.ticketTypeId', '=', 'type.id'),
    )
    .selectAll('type')
    .select(sql<boolean>`tally.event_id is not null`.as('hasSales'))
    .where('type.eventId', 'in', eventIds)
    .where(sql<boolean>`(not removed or tally.event_id is not null)`)
    .orderBy('position')
    .orderBy('type.id');

/** Changes with an edit, and not with a sale. */
export const versionOf = (types: ListedTicketType[]) =>
  hash(
    'sha256',
    JSON.stringify(
      types.map(type =>
        pick(type, [
          'id',
          'name',
          'priceCents',
          'quantity',
          'saleStart',
          'saleEnd',
        ]),
      ),
    ),
    'base64url',
  );
