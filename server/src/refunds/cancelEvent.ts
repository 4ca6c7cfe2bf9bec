import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import {findEvent} from '../events/readEvents';
import {callOffCharges} from '../payments/charges';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';

// Doors get the venue lock between two steps.
const ORDERS_A_STEP = 200;

export type EventKey = {venueId: string; eventId: string};

/** Its orders are left to the sweep, so a crash keeps the news from nobody. */
export const cancelEvent = (
  services: Services,
  actor: Actor,
  eventId: string,
) =>
  changeVenue(services, actor.venue.id, async trx => {
    const {venueId, name, status} = await findEvent(
      trx,
      actor.venue.id,
      eventId,
    );
    if (status === 'cancelled') return;
    await trx
      .updateTable('events')
      .set({status: 'cancelled'})
      .where('id', '=', eventId)
      .execute();
    await trx
      .insertInto('eventCancellations')
      .values({venueId, eventId})
      .execute();
    await recordActivity(trx, actor, {
      kind: 'event_cancelled',
      eventName: name,
    });
  });

/** Makes mail due for those who have tickets, and stops the payments of those who have none yet. */
export const cancelNextOrders = (
  services: Services,
  {venueId, eventId}: EventKey,
) =>
  changeVenue(services, venueId, async trx => {
    const run = await trx
      .deleteFrom('eventCancellations')
      .where('eventId', '=', eventId)
      .returningAll()
      .executeTakeFirst();
    if (!run) return;
    const orders = await trx
      .selectFrom('orders')
      .select(['id', 'submission'])
      .where('eventId', '=', eventId)
      .where('status', 'in', ['pending', 'issued'])
      .where('submission', '>', run.afterSubmission)
      .orderBy('submission')
      .limit(ORDERS_A_STEP)
      .execute();
    const last = orders.at(-1);
    if (!last) return;

    const ids = orders.map(({id}) => id);
    await trx
      .updateTable('orders')
      .set({mailDueAt: services.clock.now(), mailAttempts: 0})
      .where('id', 'in', ids)
      .where('status', '=', 'issued')
      .execute();
    await callOffCharges(trx).where('orderId', 'in', ids).execute();
    await trx
      .insertInto('eventCancellations')
      .values({...run, afterSubmission: last.submission})
      .execute();
  });
