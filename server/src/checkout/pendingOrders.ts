import {DAY_MS} from '@ropeline/core/nights';
import {sql} from 'kysely';
import {callOffCharges} from '../payments/charges';
import {waitBriefly} from '../payments/pacing';
import {settleCharge, settleChargeById} from '../payments/settleCharge';
import type {Services} from '../services';
import {changeVenue} from '../venues/lock';
import {concludeOrder} from './concludeOrders';
import {readOrder, type Order} from './readOrder';

const KEEP_NON_BUYERS_MS = 7 * DAY_MS;

/** Reads an order, after asking the gateway about one that is still pending. */
export const refreshOrder = async (services: Services, orderId: string) => {
  const order = await readOrder(services.db, orderId);
  if (order.status !== 'pending') return order;
  await waitBriefly(services, () =>
    order.charge
      ? settleChargeById(services, order.charge.id)
      : concludeOrder(services, order.event.venueId, {orderId: order.id}),
  );
  return readOrder(services.db, orderId);
};

/** Frees the hold at once. A payment that comes after all goes back. */
export const abandonOrder = async (services: Services, order: Order) => {
  if (order.status !== 'pending') return;
  const charge = await callOffCharges(services.db)
    .where('orderId', '=', order.id)
    .executeTakeFirst();
  if (charge) await waitBriefly(services, () => settleCharge(services, charge));
  await changeVenue(services, order.event.venueId, trx =>
    sql`with released as (delete from ticket_holds where holder_id = ${order.id})
      update orders set status = 'failed', network_address = null
      where id = ${order.id} and status = 'pending'`.execute(trx),
  );
};

/** Drops network addresses once a hold is over, and later the details of people who got no ticket. */
export const forgetVisitors = async ({db, clock}: Services) => {
  const now = clock.now();
  await sql`update orders set network_address = null where id = any(array(
    select id from orders where network_address is not null and held_until <= ${now}
    for no key update skip locked))`.execute(db);
  await sql`
    with forgotten as (
      update orders set buyer_name = '', buyer_email = null, buyer_phone = null,
        status = case status when 'pending' then 'failed' else status end
      where status <> 'issued' and buyer_email is not null
        and created_at < ${new Date(now.getTime() - KEEP_NON_BUYERS_MS)}
        and not exists(select from charges where order_id = orders.id and status = 'pending')
      returning id
    )
    delete from ticket_holds where holder_id in (select id from forgotten)`.execute(
    db,
  );
};
