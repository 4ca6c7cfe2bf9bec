import type {Sale} from './contract/sales';
import type {TicketDetail} from './contract/tickets';

/** It gets in, or has got in, so it is worth printing or sending. */
export const isStanding = ({
  status,
  eventStatus,
}: Pick<TicketDetail, 'status' | 'eventStatus'>) =>
  (status === 'valid' || status === 'checked_in') &&
  eventStatus !== 'cancelled';

/** Walk-ups that were bought together share one Sale. */
export const pricePaidFor = ({sale}: TicketDetail) =>
  sale ? Math.round(sale.amountCents / sale.heads) : 0;

/** A refund that failed may be tried again. */
export const isRefundable = ({status, refundStatus}: Sale) =>
  status === 'paid' && refundStatus !== 'pending';
