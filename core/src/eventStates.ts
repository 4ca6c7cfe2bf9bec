import type {TicketType, VenueEvent} from './contract/events';
import {toMillis, type Instant} from './nights';
import {saleStateOf, type SaleState} from './ticketSales';

export type StockState = SaleState | 'sold_out';

export const hasEnded = ({endsAt}: {endsAt: string}, at: Instant) =>
  toMillis(endsAt) <= toMillis(at);

export const typeStateOf = (
  event: VenueEvent,
  type: TicketType,
  at: Instant,
): StockState => {
  const state = saleStateOf(event, type, at);
  return state === 'on_sale' && type.remaining === 0 ? 'sold_out' : state;
};

const BEST_FIRST = ['on_sale', 'not_yet', 'sold_out', 'ended'] as const;

/** The best that a buyer can hope for among an event's ticket types. */
export const eventStateOf = (event: VenueEvent, at: Instant): StockState => {
  const states = event.ticketTypes.map(type => typeStateOf(event, type, at));
  return (
    BEST_FIRST.find(state => states.includes(state)) ??
    saleStateOf(event, {saleStart: null, saleEnd: null}, at)
  );
};
