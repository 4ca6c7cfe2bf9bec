import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import {findEvent} from '../events/readEvents';
import {callOffCharges} from '../payments/charges';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';

export const cancelEvent = async (
  services: Services,
  actor: Actor,
  eventId: string,
) => {
  const {db} = services;
  const isNews = await changeVenue(services, actor.venue.id, async trx => {
    const {name, status} = await findEvent(trx, actor.venue.id, eventId);
    if (status === 'cancelled') return false;
    await trx
      .updateTable('events')
      .set({status: 'cancelled'})
      .where('id', '=', eventId)
      .execute();
    await recordActivity(trx, actor, {
      kind: 'event_cancelled',
      eventName: name,
    });
    return true;
  });
  if (!isNews) return;

  // Outside the venue lock, since there can be tens of thousands of orders.
  await db
    .updateTable('orders')
    .set({mailDueAt: actor.now, mailAttempts: 0})
    .where('eventId', '=', eventId)
    .where('status', '=', 'issued')
    .execute();
  await callOffCharges(db)
    .where(
      'orderId',
      'in',
      db
        .selectFrom('orders')
        .select('id')
        .where('eventId', '=', eventId)
        .where('status', '=', 'pending'),
    )
    .execute();
};
