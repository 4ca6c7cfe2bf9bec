import {afterSelling, stockRefusal, totalOf} from '@ropeline/core/orders';
import {uniq} from 'es-toolkit';
import type {Db, Tables} from '../db/database';
import {runPrepared} from '../db/prepared';
import {lockStock} from '../events/stock';
import {batched} from '../payments/batched';
import {
  isPaidInFull,
  recordVerdicts,
  returnCharge,
  type Verdict,
} from '../payments/charges';
import {changeVenue} from '../venues/lock';
import {issueTickets, type OrderToIssue} from './issueTickets';

/** A free order has no verdict. */
type Ending = {orderId: string; verdict?: Verdict};

// Orders that are still held come first: a late one must not take their stock.
const RELEASE = `
  with released as (delete from ticket_holds where venue_id = $1 and holder_id = any($2))
  select o.*, e.night, o.held_until > $3 as is_held,
    e.status <> 'cancelled' and e.ends_at > $3 as is_event_on
  from orders o join events e on e.id = o.event_id
  where o.id = any($2) order by is_held desc, o.created_at`;

type Released = Omit<OrderToIssue, 'paymentRef'> & {
  status: Tables['orders']['status'];
  isHeld: boolean;
  isEventOn: boolean;
};

const closeWithoutTickets = async (
  trx: Db,
  {orderId, verdict}: Ending,
  now: Date,
) => {
  if (verdict) await returnCharge(trx, verdict, now);
  await trx
    .updateTable('orders')
    .set({
      networkAddress: null,
      ...(verdict?.status === 'paid'
        ? {status: 'returned', mailDueAt: now}
        : {status: 'failed'}),
    })
    .where('id', '=', orderId)
    .execute();
};

/** Turns a hold into tickets, or frees it. Money that buys nothing goes back. */
export const concludeOrder = batched((services, venueId, endings: Ending[]) =>
  changeVenue(services, venueId, async trx => {
    const now = services.clock.now();
    const verdicts = await recordVerdicts(
      trx,
      endings.flatMap(({verdict}) => verdict ?? []),
    );
    const orderIds = endings
      .filter(({verdict}) => !verdict || verdicts.includes(verdict))
      .map(({orderId}) => orderId);
    const orders = await runPrepared<Released>(trx, RELEASE, [
      venueId,
      orderIds,
      now,
    ]);
    const typeIds = orders.flatMap(({lines}) =>
      lines.map(line => line.ticketTypeId),
    );
    let stock = await lockStock(trx, venueId, uniq(typeIds), now);

    const sold: OrderToIssue[] = [];
    for (const order of orders.filter(({status}) => status !== 'issued')) {
      const verdict = verdicts.find(({charge}) => charge.orderId === order.id);
      const isPaid = verdict
        ? isPaidInFull(verdict)
        : totalOf(order.lines) === 0;
      const shortage = stockRefusal(stock, order.lines);
      const hasStock = !shortage || (order.isHeld && shortage === 'in_baskets');
      if (order.status === 'pending' && order.isEventOn && isPaid && hasStock) {
        stock = afterSelling(stock, order.lines);
        sold.push({...order, paymentRef: verdict?.charge.id ?? null});
      } else {
        await closeWithoutTickets(trx, {orderId: order.id, verdict}, now);
      }
    }
    if (sold.length > 0) await issueTickets(trx, venueId, sold, now);
  }),
);
