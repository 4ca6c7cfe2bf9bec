import {saleKind} from '@ropeline/core/contract/enums';
import {tender, type Takings} from '@ropeline/core/contract/reports';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {total, within, type Scope} from './scope';

export const NO_TAKINGS: Takings = {
  sales: 0,
  heads: 0,
  revenueCents: 0,
  discountCents: 0,
  refunds: 0,
  refundCents: 0,
};

const PAID = "status = 'paid'";
const REFUNDED = "status = 'refunded'";

/** Revenue is the sum of paid Sales, by their night. */
const takingsIn = (db: Db, scope: Scope) =>
  db
    .selectFrom('saleTotals')
    .where(within(scope))
    .select([
      total('sales', PAID).as('sales'),
      total('heads', PAID).as('heads'),
      total('amount_cents', PAID).as('revenueCents'),
      total('discount_cents', PAID).as('discountCents'),
      total('sales', REFUNDED).as('refunds'),
      total('amount_cents', REFUNDED).as('refundCents'),
    ]);

export const allTakings = (db: Db, scope: Scope) =>
  takingsIn(db, scope).executeTakeFirstOrThrow();

export const takingsBy = async (
  db: Db,
  scope: Scope,
  column: 'night' | 'kind' | 'tender' | 'memberId' | 'promotionId',
) => {
  const rows = await takingsIn(db, scope)
    .select(sql.ref<string>(column).as('key'))
    .where(column, 'is not', null)
    .where('sales', '>', 0)
    .groupBy(column)
    .execute();
  return new Map<string, Takings>(rows.map(({key, ...sums}) => [key, sums]));
};

const forEvery = <Key extends string>(
  keys: Key[],
  takings: Map<string, Takings>,
) =>
  Object.fromEntries(
    keys.map(key => [key, takings.get(key) ?? NO_TAKINGS]),
  ) as Record<Key, Takings>;

export const revenueByType = async (db: Db, scope: Scope) =>
  forEvery(saleKind.options, await takingsBy(db, scope, 'kind'));

export const revenueByTender = async (db: Db, scope: Scope) =>
  forEvery(tender.options, await takingsBy(db, scope, 'tender'));

export const promotionRedemptions = async (db: Db, scope: Scope) => {
  const takings = await takingsBy(db, scope, 'promotionId');
  const promotions = await db
    .selectFrom('promotions')
    .select(['id', 'name'])
    .where('venueId', '=', scope.venue.id)
    .where('id', '=', sql<string>`any(${[...takings.keys()]})`)
    .orderBy('name')
    .execute();
  return promotions
    .map(({id, name}) => ({id, name, ...(takings.get(id) ?? NO_TAKINGS)}))
    .filter(({sales}) => sales > 0)
    .sort((a, b) => b.sales - a.sales);
};
