import type {Venue} from '@ropeline/core/contract/venues';
import {nightOf} from '@ropeline/core/nights';
import type {Selectable} from 'kysely';
import type {Db, Tables} from '../db/database';

type Sale = Pick<
  Selectable<Tables['sales']>,
  'id' | 'amountCents' | 'paymentRef' | 'refundStatus'
>;

type Decision = {
  venue: Venue;
  now: Date;
  memberId: string | null;
  reason: string;
  drawerId?: string;
};

// Tickets of one order that are refunded in a row share one mail.
const MAIL_DELAY_MS = 30_000;

/** The money is back with the guest, so revenue changes. Needs the venue lock. */
export const confirmRefunds = async (
  trx: Db,
  saleIds: string[],
  {venue, now}: {venue: Venue; now: Date},
) => {
  if (saleIds.length === 0) return;
  await trx
    .updateTable('sales')
    .set({
      status: 'refunded',
      refundStatus: null,
      refundedAt: now,
      refundNight: nightOf(now, venue),
    })
    .where('venueId', '=', venue.id)
    .where('id', 'in', saleIds)
    .execute();
  await trx
    .updateTable('orders')
    .set({mailDueAt: new Date(now.getTime() + MAIL_DELAY_MS), mailAttempts: 0})
    .where(
      'id',
      'in',
      trx
        .selectFrom('tickets')
        .select('orderId')
        .where('venueId', '=', venue.id)
        .where('saleId', 'in', saleIds),
    )
    .execute();
};

/**
 * Blocks the tickets of paid Sales. What the gateway charged is left pending
 * for it to send back; the rest is refunded by hand, here and now. Needs the
 * venue lock.
 */
export const beginRefunds = async (
  trx: Db,
  sales: Sale[],
  {venue, now, memberId, reason, drawerId}: Decision,
) => {
  const venueId = venue.id;
  const ids = sales.map(({id}) => id);
  await trx
    .updateTable('tickets')
    .set({status: 'refunded'})
    .where('venueId', '=', venueId)
    .where('saleId', 'in', ids)
    .execute();
  await trx
    .updateTable('sales')
    .set({
      refundStatus: 'pending',
      refundedBy: memberId,
      refundReason: reason,
      refundDrawerId: drawerId,
    })
    .where('venueId', '=', venueId)
    .where('id', 'in', ids)
    .execute();

  const firstTries = sales.filter(({refundStatus}) => refundStatus === null);
  if (firstTries.length > 0)
    await trx
      .insertInto('activity')
      .values(
        firstTries.map(({id, amountCents}) => ({
          venueId,
          memberId,
          at: now,
          detail: {kind: 'refund' as const, saleId: id, amountCents},
        })),
      )
      .execute();

  const refunds = sales.flatMap(({id, amountCents, paymentRef}) =>
    paymentRef && amountCents > 0
      ? {
          venueId,
          chargeId: paymentRef,
          saleId: id,
          amountCents,
          currency: venue.currency,
          checkAt: now,
          createdAt: now,
        }
      : [],
  );
  if (refunds.length > 0)
    await trx.insertInto('refunds').values(refunds).execute();
  await confirmRefunds(
    trx,
    ids.filter(id => !refunds.some(({saleId}) => saleId === id)),
    {venue, now},
  );
};
