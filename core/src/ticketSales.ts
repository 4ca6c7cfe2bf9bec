import type {EventStatus} from './contract/enums';
import {toMillis, type Instant} from './nights';

export type SaleState = EventStatus | 'not_yet' | 'ended';

/** Whether a ticket type sells now, stock aside. Sales end with the event at the latest. */
export const saleStateOf = (
  event: {status: EventStatus; endsAt: string},
  {saleStart, saleEnd}: {saleStart: string | null; saleEnd: string | null},
  at: Instant,
): SaleState => {
  if (event.status !== 'on_sale') return event.status;
  const hasCome = (instant: string) => toMillis(instant) <= toMillis(at);
  if (hasCome(event.endsAt) || (saleEnd && hasCome(saleEnd))) return 'ended';
  return saleStart && !hasCome(saleStart) ? 'not_yet' : 'on_sale';
};
