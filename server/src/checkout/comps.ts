import {randomUUID} from 'node:crypto';
import type {NewComps} from '@ropeline/core/contract/orders';
import {hasEnded} from '@ropeline/core/eventStates';
import {stockRefusal} from '@ropeline/core/orders';
import type {Actor} from '../accounts/authorize';
import {recordActivity} from '../activity/recordActivity';
import {readPhone} from '../customers/matchCustomers';
import {insertRows} from '../db/bulk';
import type {Db} from '../db/database';
import {findEvent} from '../events/readEvents';
import {lockStock} from '../events/stock';
import {conflict, found} from '../http/errors';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {issueTickets} from './issueTickets';
import {orderPath} from './links';

const SHORTAGES = {
  sold_out: 'Not enough of these tickets are left. Raise their quantity first.',
  in_baskets:
    'The last of these tickets are in buyers’ baskets. Try again in a few minutes.',
};

const issueComps = async (
  trx: Db,
  actor: Actor,
  eventId: string,
  {localId, ticketTypeId, quantity, name, email, phone}: NewComps,
) => {
  const {venue, now} = actor;
  const event = await findEvent(trx, venue.id, eventId);
  const earlier = await trx
    .selectFrom('orders')
    .select('id')
    .where('eventId', '=', eventId)
    .where('submission', '=', localId)
    .where('status', '=', 'issued')
    .executeTakeFirst();
  if (earlier) return earlier.id;

  const type = found(
    await trx
      .selectFrom('ticketTypes')
      .select('name')
      .where('eventId', '=', eventId)
      .where('id', '=', ticketTypeId)
      .executeTakeFirst(),
  );
  if (event.status === 'cancelled' || hasEnded(event, now))
    throw conflict('event_over', 'This event is over or cancelled.');
  const lines = [{ticketTypeId, name: type.name, quantity, priceCents: 0}];
  const stock = await lockStock(trx, venue.id, [ticketTypeId], now);
  const shortage = stockRefusal(stock, lines);
  if (shortage) throw conflict(shortage, SHORTAGES[shortage]);

  const order = {
    id: randomUUID(),
    eventId,
    submission: localId,
    origin: 'comp' as const,
    status: 'pending' as const,
    lines,
    buyerName: name,
    buyerEmail: email || null,
    buyerPhone: readPhone(phone, venue.country),
    promoterMemberId: null,
    networkAddress: null,
    heldUntil: now,
    createdAt: now,
  };
  await insertRows('orders', venue.id, [order]).execute(trx);
  await issueTickets(
    trx,
    venue.id,
    [{...order, night: event.night, paymentRef: null}],
    now,
  );
  await recordActivity(trx, actor, {
    kind: 'comp_tickets',
    eventName: event.name,
    count: quantity,
  });
  return order.id;
};

/** An order that takes stock and has no Sale. */
export const giveComps = async (
  services: Services,
  actor: Actor,
  eventId: string,
  comps: NewComps,
) => {
  const orderId = await changeVenue(services, actor.venue.id, trx =>
    issueComps(trx, actor, eventId, comps),
  );
  const tickets = await services.db
    .selectFrom('tickets')
    .select('id')
    .where('orderId', '=', orderId)
    .orderBy('id')
    .execute();
  return {
    orderUrl: services.publicUrl + orderPath(orderId),
    ticketIds: tickets.map(({id}) => id),
  };
};
