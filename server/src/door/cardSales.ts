import {randomUUID} from 'node:crypto';
import type {Refusal} from '@ropeline/core/contract/operations';
import type {Venue} from '@ropeline/core/contract/venues';
import {
  quoteRefusal,
  quoteSale,
  saleFrom,
  type SaleRequest,
} from '@ropeline/core/door/quotes';
import {admitWalkUps} from '@ropeline/core/door/sales';
import {formatAmount} from '@ropeline/core/money';
import {nightOf} from '@ropeline/core/nights';
import {newTicketCode} from '@ropeline/core/ticketCodes';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {conflict, found} from '../http/errors';
import {needsOfSale, readBook} from './readBook';
import {writeBook} from './writeBook';

const MESSAGES: Partial<Record<Refusal, string>> = {
  sold_out: 'There are not enough of these tickets left.',
  not_on_sale: 'These tickets are not on sale now.',
  promotion_not_valid: 'This promotion is not valid tonight.',
  promotion_used_up: 'This promotion is used up.',
};

/** Saves a pending card Sale, which reserves its stock and promotion use. Needs the venue lock. */
export const reserveCardSale = async (
  trx: Db,
  actor: Actor,
  request: SaleRequest & {localId: string; amountCents: number},
) => {
  const {venue, member, now} = actor;
  const night = nightOf(now, venue);
  const {book} = await readBook(trx, actor, [needsOfSale(request, night)]);
  const quote = found(quoteSale(book, request, now));
  const {amountCents, ticketTypeId, heads} = quote.figures;

  const refusal = quoteRefusal(quote, request.amountCents);
  if (refusal) {
    throw conflict(
      refusal,
      MESSAGES[refusal] ??
        `The price is now ${formatAmount(amountCents, venue.currency)}.`,
      {amountCents: String(amountCents)},
    );
  }

  const sale = saleFrom(
    quote,
    {id: request.localId, night, memberId: member.id, at: now.toISOString()},
    {method: 'card', status: 'pending'},
  );
  book.sales.change(sale);
  await writeBook(trx, book);
  if (ticketTypeId)
    await trx
      .insertInto('ticketHolds')
      .values({
        venueId: venue.id,
        holderId: sale.id,
        ticketTypeId,
        quantity: heads,
      })
      .execute();
  return sale;
};

/** Ends a pending card Sale. Paid walk-ups get their tickets and are checked in. Needs the venue lock. */
export const concludeCardSale = async (
  trx: Db,
  context: {venue: Venue; now: Date},
  saleId: string,
  status: 'paid' | 'failed',
) => {
  const {book} = await readBook(trx, context, [{saleIds: [saleId]}]);
  const pending = found(book.sales.get(saleId));
  if (pending.status !== 'pending') return pending;

  const ticketCount =
    status === 'paid' && pending.kind === 'walkup_ticket' ? pending.heads : 0;
  const tickets = Array.from({length: ticketCount}, () => ({
    id: randomUUID(),
    code: newTicketCode(),
  }));
  const sale = {
    ...pending,
    status,
    ticketCodes: tickets.map(({code}) => code).sort(),
  };
  book.sales.change(sale);
  admitWalkUps(book, sale, tickets);
  await writeBook(trx, book);
  await trx
    .deleteFrom('ticketHolds')
    .where('venueId', '=', context.venue.id)
    .where('holderId', '=', saleId)
    .execute();
  return sale;
};
