import * as field from '@ropeline/core/contract/fields';
import type {ReservationSearch} from '@ropeline/core/contract/reservations';
import {nightOf} from '@ropeline/core/nights';
import {can} from '@ropeline/core/permissions';
import {groupBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import {markOn} from '../customers/marks';
import type {Db} from '../db/database';
import {afterKey, matchesQuery, PAGE_LIMIT, toPage} from '../db/pages';
import {found} from '../http/errors';
import {listTables} from '../tables/tables';
import {reservationSnapshot} from './snapshot';
import {ACTIVE_STATUSES, STATUSES_BY_FILTER} from './statuses';

/** The member's own id, when they may see only what is assigned to them. */
const confinedTo = ({member}: Actor) =>
  can(member.role, 'reservations.all') ? null : member.id;

export const reservationsSeenBy = (db: Db, actor: Actor) => {
  const all = db
    .selectFrom('reservations as r')
    .leftJoin('tables as t', join =>
      join.onRef('t.venueId', '=', 'r.venueId').onRef('t.id', '=', 'r.tableId'),
    )
    .leftJoin('members as s', 's.id', 'r.serverMemberId')
    .selectAll('r')
    .select([
      'r.seq as version',
      't.label as tableLabel',
      't.capacity as tableCapacity',
      's.displayName as serverName',
      sql<number | null>`case when not r.until_closing
        then extract(epoch from r.ends_at - r.starts_at)::int / 60 end`.as(
        'holdMinutes',
      ),
      sql<number>`(select coalesce(sum(count), 0) from check_ins
        where ref_id = r.id and source = 'reservation')`.as('arrivedCount'),
      markOn(actor.venue.id, 'r.customerId', sql.ref('r.night')).as('mark'),
    ])
    .where('r.venueId', '=', actor.venue.id)
    .orderBy('r.night')
    .orderBy('r.startsAt')
    .orderBy('r.id');
  const ownId = confinedTo(actor);
  return ownId ? all.where('r.serverMemberId', '=', ownId) : all;
};

export const findReservation = async (db: Db, actor: Actor, id: string) =>
  found(
    await reservationsSeenBy(db, actor)
      .where('r.id', '=', id)
      .executeTakeFirst(),
  );

export const listReservations = async (
  db: Db,
  actor: Actor,
  {
    night = nightOf(actor.now, actor.venue),
    search,
    filter,
    serverMemberId,
    after,
  }: ReservationSearch,
) => {
  const order = {
    'r.night': field.night,
    'r.startsAt': field.instant,
    'r.id': field.id,
  };
  let query = reservationsSeenBy(db, actor)
    .where('r.night', search ? '>=' : '=', night)
    .where('r.status', 'in', STATUSES_BY_FILTER[filter])
    .where(matchesQuery('r.searchText', search))
    .where(afterKey(after, order, 'asc'))
    .limit(PAGE_LIMIT);
  if (filter === 'no_table') query = query.where('r.tableId', 'is', null);
  if (serverMemberId)
    query = query.where('r.serverMemberId', '=', serverMemberId);
  return toPage(await query.execute(), row => [
    row.night,
    row.startsAt,
    row.id,
  ]);
};

export const readSnapshot = (
  db: Db,
  actor: Actor,
  night = nightOf(actor.now, actor.venue),
) => reservationSnapshot(db, actor.venue.id, night, confinedTo(actor));

/** A retired table shows only on the nights that it was held. */
export const readBoard = async (
  db: Db,
  actor: Actor,
  night = nightOf(actor.now, actor.venue),
) => {
  const [tables, holding] = await Promise.all([
    listTables(db, actor.venue.id),
    reservationsSeenBy(db, actor)
      .where('r.night', '=', night)
      .where('r.tableId', 'is not', null)
      .where('r.status', 'in', ACTIVE_STATUSES)
      .$narrowType<{tableId: string}>()
      .execute(),
  ]);
  const byTable = groupBy(holding, ({tableId}) => tableId);
  return tables
    .filter(({id, retired}) => !retired || id in byTable)
    .map(table => ({...table, reservations: byTable[table.id] ?? []}));
};
