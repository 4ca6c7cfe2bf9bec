import {cashDifference, expectedCash, isInUse} from '@ropeline/core/closeOuts';
import type {Drawer} from '@ropeline/core/contract/closeOuts';
import {can} from '@ropeline/core/permissions';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {cashRefunded, readLateCash, type VenueNight} from './cash';

const cents = sql<number>`sum(amount_cents)`.as('cents');
const orZero = (column: string) => sql<number>`coalesce(${sql.ref(column)}, 0)`;

/** Every member with their drawer's figures as they stand now. */
export const liveFigures = (db: Db, scope: VenueNight) => {
  const totalsIn = (table: 'cashFloats' | 'cashDrops') =>
    db
      .selectFrom(table)
      .select(['memberId', cents])
      .where('venueId', '=', scope.venueId)
      .where('night', '=', scope.night)
      .groupBy('memberId');
  const taken = db
    .selectFrom('saleTotals')
    .select(['memberId', cents, sql<number>`sum(sales)`.as('count')])
    .where('venueId', '=', scope.venueId)
    .where('night', '=', scope.night)
    .where('tender', '=', 'cash')
    .groupBy('memberId');
  const refunded = cashRefunded(db, scope)
    .select(['refundDrawerId', cents])
    .groupBy('refundDrawerId');

  return db
    .selectFrom('members')
    .leftJoin(totalsIn('cashFloats').as('floats'), join =>
      join.onRef('floats.memberId', '=', 'members.id'),
    )
    .leftJoin(totalsIn('cashDrops').as('drops'), join =>
      join.onRef('drops.memberId', '=', 'members.id'),
    )
    .leftJoin(taken.as('taken'), join =>
      join.onRef('taken.memberId', '=', 'members.id'),
    )
    .leftJoin(refunded.as('refunded'), join =>
      join.onRef('refundDrawerId', '=', 'members.id'),
    )
    .leftJoin('memberSyncs', join =>
      join
        .onRef('memberSyncs.memberId', '=', 'members.id')
        .on('memberSyncs.venueId', '=', scope.venueId),
    )
    .select([
      'members.id as memberId',
      'displayName as memberName',
      'role',
      'active',
      'syncedAt as lastSyncedAt',
      orZero('floats.cents').as('floatCents'),
      orZero('taken.cents').as('salesCents'),
      orZero('taken.count').as('salesCount'),
      orZero('refunded.cents').as('refundsCents'),
      orZero('drops.cents').as('dropsCents'),
    ])
    .where('members.venueId', '=', scope.venueId)
    .orderBy('displayName');
};

const readDrops = (db: Db, {venueId, night}: VenueNight) =>
  db
    .selectFrom('cashDrops')
    .innerJoin('members', 'members.id', 'recordedBy')
    .select([
      'cashDrops.id',
      'memberId',
      'amountCents',
      'at',
      'displayName as recordedByName',
    ])
    .where('cashDrops.venueId', '=', venueId)
    .where('night', '=', night)
    .orderBy('at')
    .execute();

const readCloseOuts = (db: Db, {venueId, night}: VenueNight) =>
  db
    .selectFrom('closeOuts')
    .innerJoin('members', 'members.id', 'signedBy')
    .select([
      'memberId',
      'floatCents',
      'salesCents',
      sql<number>`cardinality(sale_ids)`.as('salesCount'),
      'refundsCents',
      'dropsCents',
      'countedCents',
      'note',
      'signedAt',
      'displayName as signedByName',
    ])
    .where('closeOuts.venueId', '=', venueId)
    .where('night', '=', night)
    .execute();

/** A drawer for each member who may take cash, or who handled some that night. */
export const readDrawers = async (db: Db, scope: VenueNight) => {
  const [members, drops, closeOuts] = await Promise.all([
    liveFigures(db, scope).execute(),
    readDrops(db, scope),
    readCloseOuts(db, scope),
  ]);
  const late = closeOuts.length > 0 ? await readLateCash(db, scope) : [];

  return members.flatMap(({role, active, ...live}) => {
    const isOwn = (row: {memberId: string | null}) =>
      row.memberId === live.memberId;
    const signed = closeOuts.find(isOwn);
    const figures = {...live, ...signed};
    const drawer: Drawer = {
      ...figures,
      night: scope.night,
      expectedCents: expectedCash(figures),
      drops: drops.filter(isOwn),
      signOff: signed
        ? {
            ...signed,
            differenceCents: cashDifference(signed, signed.countedCents),
            late: late.filter(isOwn),
          }
        : null,
    };
    return isInUse(drawer) || (active && can(role, 'door.charge'))
      ? [drawer]
      : [];
  });
};
