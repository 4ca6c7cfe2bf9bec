import type {LateCash} from '@ropeline/core/contract/closeOuts';
import {sql} from 'kysely';
import type {Db} from '../db/database';

export type VenueNight = {venueId: string; night: string};

const cashSales = (db: Db, {venueId, night}: VenueNight) =>
  db
    .selectFrom('sales')
    .where('venueId', '=', venueId)
    .where('night', '=', night)
    .where('method', '=', 'cash');

/** A refunded Sale still brought its cash in. Paying it back is counted apart. */
export const cashTaken = (db: Db, scope: VenueNight) =>
  cashSales(db, scope).where('status', 'in', ['paid', 'refunded']);

export const cashRefunded = (db: Db, {venueId, night}: VenueNight) =>
  db
    .selectFrom('sales')
    .where('venueId', '=', venueId)
    .where('refundNight', '=', night)
    .where('refundDrawerId', 'is not', null);

/** How the cash of the signed drawers now differs from what was signed. */
export const readLateCash = (db: Db, scope: VenueNight) => {
  const signed = db
    .selectFrom('closeOuts')
    .where('venueId', '=', scope.venueId)
    .where('night', '=', scope.night);
  const drawers = signed.select('memberId');
  const idsIn = (column: 'saleIds' | 'refundedSaleIds') =>
    signed.select(({fn}) => fn<string>('unnest', [column]).as('id'));
  const kind = (name: LateCash['kind']) => sql.lit(name).as('kind');
  const paidOut = sql<number>`-amount_cents`.as('amountCents');

  const sales = cashTaken(db, scope)
    .where('memberId', 'in', drawers)
    .where('id', 'not in', idsIn('saleIds'))
    .select([
      kind('sale'),
      'memberId',
      'id as saleId',
      'amountCents',
      'createdAt as at',
    ]);
  const refunds = cashRefunded(db, scope)
    .where('refundDrawerId', 'in', drawers)
    .where('id', 'not in', idsIn('refundedSaleIds'))
    .select([
      kind('refund'),
      'refundDrawerId as memberId',
      'id as saleId',
      paidOut,
      sql<string>`refunded_at`.as('at'),
    ]);
  const withdrawals = cashSales(db, scope)
    .where('status', '=', 'failed')
    .where('id', 'in', idsIn('saleIds'))
    .select([
      kind('withdrawal'),
      'memberId',
      'id as saleId',
      paidOut,
      'createdAt as at',
    ]);
  return sales
    .unionAll([refunds, withdrawals])
    .orderBy('at')
    .orderBy('saleId')
    .execute();
};
