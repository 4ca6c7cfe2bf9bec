import {sortBy} from 'es-toolkit';
import {promotionRefusal} from '../charges';
import {coverAt} from '../covers';
import {nightOf, type Instant} from '../nights';
import type {Book} from './Book';
import {quoteSale} from './quotes';

export const coverInForce = (
  book: Book,
  audience: 'ga' | 'guest_list',
  at: Instant,
) => coverAt(book.schedules.all(), audience, at, book.venue);

export const usablePromotions = (book: Book, at: Instant) => {
  const night = nightOf(at, book.venue);
  return sortBy(
    book.promotions
      .all()
      .filter(promotion => !promotionRefusal(promotion, night)),
    ['name'],
  );
};

/** The ticket types on sale at the door now, with the sold-out ones last. */
export const walkUpTypes = (book: Book, at: Instant) =>
  sortBy(
    book.ticketTypes.all().filter(({id: ticketTypeId}) => {
      const item = {kind: 'walkup_ticket', ticketTypeId, quantity: 1} as const;
      const quote = quoteSale(book, {item}, at);
      return quote && quote.stockRefusal !== 'not_on_sale';
    }),
    [type => type.remaining <= 0, 'eventId', 'position'],
  );
