import type {Sale} from './contract/sales';
import type {TicketDetail} from './contract/tickets';

export const admits = ({status}: Pick<TicketDetail, 'status'>) =>
  status === 'valid' || status === 'checked_in';

/** It gets in, or has got in, so it is worth printing or sending. */
export const isStanding = (
  ticket: Pick<TicketDetail, 'status' | 'eventStatus'>,
) => admits(ticket) && ticket.eventStatus !== 'cancelled';

/** Walk-ups that were bought together share one Sale. */
export const pricePaidFor = ({sale}: TicketDetail) =>
  sale ? Math.round(sale.amountCents / sale.heads) : 0;

/** A refund that failed may be tried again. */
export const isRefundable = ({status, refundStatus}: Sale) =>
  status === 'paid' && refundStatus !== 'pending';
