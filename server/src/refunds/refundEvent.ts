import type {RefundProgress} from '@ropeline/core/contract/refunds';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {findEvent} from '../events/readEvents';
import {conflict, found} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {readVenue} from '../venues/readVenue';
import {beginRefunds} from './beginRefunds';
import type {EventKey} from './cancelEvent';

// Doors get the venue lock between two steps.
const SALES_A_STEP = 50;

const needsNoGuest = sql<boolean>`(method = 'card' and not staff_confirmed)`;

export const readRefundProgress = async (
  db: Db,
  venueId: string,
  eventId: string,
) => {
  const {status} = await findEvent(db, venueId, eventId);
  const {rows} = await sql<RefundProgress>`
    select
      exists(select from event_refunds where event_id = ${eventId})
        or count(*) filter (where refund_status = 'pending') > 0 as running,
      count(*) filter (where ${needsNoGuest}) as total,
      coalesce(sum(amount_cents) filter (where ${needsNoGuest}), 0) as total_cents,
      count(*) filter (where ${needsNoGuest} and status = 'refunded') as refunded,
      coalesce(sum(amount_cents) filter (where ${needsNoGuest} and status = 'refunded'), 0)
        as refunded_cents,
      count(*) filter (where refund_status = 'failed') as failed,
      count(*) filter (where not ${needsNoGuest} and status = 'paid') as in_person
    from sales
    where ${status === 'cancelled'} and venue_id = ${venueId} and event_id = ${eventId}
      and status in ('paid', 'refunded')`.execute(db);
  return found(rows[0]);
};

/** Only notes the wish. The sweep carries it out, so a crash interrupts nothing. */
export const refundEvent = async (
  {db}: Services,
  {venue, member}: Actor,
  eventId: string,
) => {
  const {status} = await findEvent(db, venue.id, eventId);
  if (status !== 'cancelled')
    throw conflict(
      'not_cancelled',
      'Cancel the event before refunding everyone.',
    );
  const run = {memberId: member.id, afterSaleId: null};
  await db
    .insertInto('eventRefunds')
    .values({venueId: venue.id, eventId, ...run})
    .onConflict(existing => existing.column('eventId').doUpdateSet(run))
    .execute();
  return readRefundProgress(db, venue.id, eventId);
};

export const refundNextSales = (
  services: Services,
  {venueId, eventId}: EventKey,
) =>
  changeVenue(services, venueId, async trx => {
    const run = await trx
      .deleteFrom('eventRefunds')
      .where('eventId', '=', eventId)
      .returningAll()
      .executeTakeFirst();
    if (!run) return;
    const {memberId, afterSaleId} = run;
    const sales = await trx
      .selectFrom('sales')
      .select(['id', 'amountCents', 'paymentRef', 'refundStatus'])
      .where('eventId', '=', eventId)
      .where(eb => (afterSaleId ? eb('id', '>', afterSaleId) : eb.lit(true)))
      .where('status', '=', 'paid')
      .where('refundStatus', 'is distinct from', 'pending')
      .where(needsNoGuest)
      .orderBy('id')
      .limit(SALES_A_STEP)
      .execute();
    const last = sales.at(-1);
    if (!last) return;

    await beginRefunds(trx, sales, {
      venue: await readVenue(trx, venueId),
      now: services.clock.now(),
      memberId,
      reason: 'Event cancelled',
    });
    await trx
      .insertInto('eventRefunds')
      .values({...run, afterSaleId: last.id})
      .execute();
  });
