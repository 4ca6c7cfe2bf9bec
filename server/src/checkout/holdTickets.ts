import {randomUUID} from 'node:crypto';
import {MINUTE_MS} from '@ropeline/core/nights';
import {
  afterHolding,
  exceedsHoldCaps,
  HOLD_MINUTES,
  stockRefusal,
  totalOf,
} from '@ropeline/core/orders';
import {uniq} from 'es-toolkit';
import {sql} from 'kysely';
import {insertRows} from '../db/bulk';
import type {Db} from '../db/database';
import {executePrepared, runPrepared} from '../db/prepared';
import {lockStock} from '../events/stock';
import {found} from '../http/errors';
import {batched} from '../payments/batched';
import {newCharge, type StoredCharge} from '../payments/charges';
import type {Services} from '../services';
import type {Offer} from './offer';
import type {Wish} from './orderForm';

// A slow buyer may still pay after the hold, and gets tickets if any are left.
const PAYABLE_MINUTES = 30;

export type HoldRefusal = 'sold_out' | 'in_baskets' | 'too_many';

type Request = {offer: Offer; wish: Wish; networkAddress: string};
type Draft = ReturnType<typeof draftOrder>;
type Outcome =
  {refusal: HoldRefusal} | {orderId: string; unsent?: StoredCharge | null};

const draftOrder = ({offer, wish, networkAddress}: Request, now: Date) => {
  const {event, accountId, promoterId} = offer;
  const order = {
    ...wish,
    id: randomUUID() as string,
    eventId: event.id,
    origin: 'presale' as const,
    status: 'pending' as const,
    promoterMemberId: promoterId,
    networkAddress,
    heldUntil: new Date(now.getTime() + HOLD_MINUTES * MINUTE_MS),
    createdAt: now,
  };
  const amountCents = totalOf(wish.lines);
  const charge =
    amountCents > 0
      ? newCharge(
          {
            venueId: event.venueId,
            accountId: found(accountId),
            orderId: order.id,
            amountCents,
            currency: event.currency,
            description: `${event.venueName}: ${event.name}`,
          },
          now,
          PAYABLE_MINUTES,
        )
      : null;
  return {order, charge};
};

const READ_EARLIER = `
  select id, event_id, submission, lines, buyer_email, network_address, false as is_capped
  from orders where event_id = any($1) and submission = any($2) and status in ('pending', 'issued')
  union all
  select id, event_id, submission, lines, buyer_email, network_address, true
  from orders where event_id = any($1) and held_until > $3 and network_address is not null
    and (buyer_email = any($4) or network_address = any($5))`;

type Earlier = Pick<
  Draft['order'],
  'id' | 'eventId' | 'submission' | 'lines' | 'buyerEmail' | 'networkAddress'
> & {isCapped: boolean};

/** The orders that these requests repeat, and those that count towards their caps. */
const readEarlier = (trx: Db, requests: Request[], now: Date) =>
  runPrepared<Earlier>(trx, READ_EARLIER, [
    uniq(requests.map(({offer}) => offer.event.id)),
    requests.map(({wish}) => wish.submission),
    now,
    requests.map(({wish}) => wish.buyerEmail),
    requests.map(({networkAddress}) => networkAddress),
  ]);

const saveDrafts = async (trx: Db, venueId: string, drafts: Draft[]) => {
  const orders = drafts.map(({order}) => order);
  const holds = orders.flatMap(({id, lines, heldUntil}) =>
    lines.map(({ticketTypeId, quantity}) => ({
      holderId: id,
      ticketTypeId,
      quantity,
      expiresAt: heldUntil,
    })),
  );
  const charges = drafts
    .flatMap(({charge}) => charge ?? [])
    .map(({venueId, ...charge}) => charge);
  await executePrepared(
    trx,
    sql`with new_orders as (${insertRows('orders', venueId, orders)}),
      new_holds as (${insertRows('ticketHolds', venueId, holds)})
      ${charges.length > 0 ? insertRows('charges', venueId, charges) : sql`select`}`,
  );
};

// Takes the ticket types' locks and never the venue's, so no door waits for it.
const holdInBatch = batched(({db, clock}, venueId, requests: Request[]) =>
  db.transaction().execute(async trx => {
    const now = clock.now();
    const typeIds = requests.flatMap(({wish}) =>
      wish.lines.map(line => line.ticketTypeId),
    );
    let stock = await lockStock(trx, venueId, uniq(typeIds), now);
    const earlier = await readEarlier(trx, requests, now);
    const drafts: Draft[] = [];

    const decide = (request: Request): Outcome => {
      const {order, charge} = draftOrder(request, now);
      const others = earlier.filter(({eventId}) => eventId === order.eventId);
      const same = others.find(
        ({submission}) => submission === order.submission,
      );
      if (same) return {orderId: same.id};
      const refusal = stockRefusal(stock, order.lines);
      if (refusal) return {refusal};
      const capped = others.filter(({isCapped}) => isCapped);
      if (exceedsHoldCaps(order, capped)) return {refusal: 'too_many'};

      stock = afterHolding(stock, order.lines);
      earlier.push({...order, isCapped: true});
      drafts.push({order, charge});
      return {orderId: order.id, unsent: charge};
    };
    const outcomes = new Map(requests.map(each => [each, decide(each)]));
    if (drafts.length > 0) await saveDrafts(trx, venueId, drafts);
    return outcomes;
  }),
);

/** Saves a pending order with its hold and its charge, once however often it is sent. */
export const holdTickets = async (services: Services, request: Request) => {
  const {venueId} = request.offer.event;
  return found((await holdInBatch(services, venueId, request)).get(request));
};
