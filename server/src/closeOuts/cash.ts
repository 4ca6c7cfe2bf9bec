import type {LateCash} from '@ropeline/core/contract/closeOuts';
import {sql} from 'kysely';
import type {Db} from '../db/database';

export type VenueNight = {venueId: string; night: string};

const cashSales = (db: Db, {venueId, night}: VenueNight) =>
  db
    .selectFrom('sales')
    .where('sales.venueId', '=', venueId)
    .where('sales.night', '=', night)
    .where('method', '=', 'cash');

/** A refunded Sale still brought its cash in. Paying it back is counted apart. */
export const cashTaken = (db: Db, scope: VenueNight) =>
  cashSales(db, scope).where('status', 'in', ['paid', 'refunded']);

export const cashRefunded = (db: Db, {venueId, night}: VenueNight) =>
  db
    .selectFrom('sales')
    .where('sales.venueId', '=', venueId)
    .where('refundNight', '=', night)
    .where('refundDrawerId', 'is not', null);

const writtenSinceSignOff = (
  sales: ReturnType<typeof cashSales>,
  drawer: 'sales.memberId' | 'refundDrawerId',
  night: string,
) =>
  sales.innerJoin('closeOuts', join =>
    join
      .onRef('closeOuts.venueId', '=', 'sales.venueId')
      .on('closeOuts.night', '=', night)
      .onRef('closeOuts.memberId', '=', drawer)
      .onRef('closeOuts.seq', '<', 'sales.seq'),
  );

const lineOf = (kind: LateCash['kind'], amount: string, at: string) =>
  [
    sql.lit(kind).as('kind'),
    'closeOuts.memberId',
    'id as saleId',
    sql.raw<number>(amount).as('amountCents'),
    sql.raw<string>(at).as('at'),
  ] as const;

/** How the cash of the signed drawers now differs from what was signed. */
export const readLateCash = (db: Db, scope: VenueNight) => {
  const {night} = scope;
  const sales = writtenSinceSignOff(
    cashTaken(db, scope),
    'sales.memberId',
    night,
  )
    .where(sql<boolean>`id <> all(sale_ids)`)
    .select(lineOf('sale', 'amount_cents', 'created_at'));
  const refunds = writtenSinceSignOff(
    cashRefunded(db, scope),
    'refundDrawerId',
    night,
  )
    .where(sql<boolean>`id <> all(refunded_sale_ids)`)
    .select(lineOf('refund', '-amount_cents', 'refunded_at'));
  const withdrawals = writtenSinceSignOff(
    cashSales(db, scope),
    'sales.memberId',
    night,
  )
    .where(sql<boolean>`status = 'failed' and id = any(sale_ids)`)
    .select(lineOf('withdrawal', '-amount_cents', 'created_at'));
  return sales
    .unionAll([refunds, withdrawals])
    .orderBy('at')
    .orderBy('saleId')
    .execute();
};
