import {keyBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {UNCOUNTED_STATUSES} from '../reservations/snapshot';
import {ATTENDANCE} from './attendance';
import {total, within, type Scope} from './scope';
import {NO_TAKINGS, takingsBy} from './takings';

/** Everyone who worked in the range. Check-ins count people, as attendance does. */
export const staffResults = async (db: Db, scope: Scope) => {
  const takings = await takingsBy(db, scope, 'memberId');
  const checkIns = await db
    .selectFrom('doorTotals')
    .where(within(scope))
    .select(['memberId as id', ATTENDANCE.as('count')])
    .groupBy('memberId')
    .execute();
  // An undone row that names nobody is a question that a phone withdrew.
  const undos = await db
    .selectFrom('checkIns')
    .where(within(scope))
    .where('undoneBy', 'is not', null)
    .select([sql<string>`undone_by`.as('id'), total('1').as('count')])
    .groupBy('undoneBy')
    .execute();
  const members = await db
    .selectFrom('members')
    .select(['id', 'displayName as name'])
    .where('venueId', '=', scope.venue.id)
    .orderBy('displayName')
    .execute();

  const checkInsBy = keyBy(checkIns, row => row.id);
  const undosBy = keyBy(undos, row => row.id);
  return members
    .map(member => ({
      ...member,
      ...(takings.get(member.id) ?? NO_TAKINGS),
      checkIns: checkInsBy[member.id]?.count ?? 0,
      undos: undosBy[member.id]?.count ?? 0,
    }))
    .filter(row => row.checkIns || row.undos || takings.has(row.id))
    .sort((a, b) => b.checkIns - a.checkIns);
};

export const serverResults = (db: Db, scope: Scope) =>
  db
    .selectFrom('reservations')
    .innerJoin('members', 'members.id', 'serverMemberId')
    .where(within(scope, 'reservations'))
    .where(sql<boolean>`status not in ${sql.raw(UNCOUNTED_STATUSES)}`)
    .select([
      'members.id',
      'displayName as name',
      total('1').as('tables'),
      total('party_size').as('covers'),
      total('min_spend_cents').as('minSpendCents'),
    ])
    .groupBy('members.id')
    .orderBy('covers', 'desc')
    .orderBy('displayName')
    .execute();

export const flagCounts = (db: Db, scope: Scope) =>
  db
    .selectFrom('flags')
    .where(within(scope))
    .select([
      'kind',
      total('1').as('total'),
      total('1', 'handled_at is null').as('open'),
    ])
    .groupBy('kind')
    .orderBy('kind')
    .execute();
