import {MINUTE_MS, toMillis, wallClock} from '@ropeline/core/nights';
import {HOLD_MINUTES, totalOf} from '@ropeline/core/orders';
import {admits} from '@ropeline/core/soldTickets';
import {formatTicketCode} from '@ropeline/core/ticketCodes';
import {sumBy} from 'es-toolkit';
import {eventPath, orderPath} from './links';
import type {Order} from './readOrder';
import {posterOf, priceText} from './wording';

const CHIPS = {
  valid: null,
  checked_in: 'Checked in',
  refunded: 'Refunded',
  void: 'No longer valid',
};

export const minutesHeld = ({status, heldUntil}: Order, now: Date) =>
  status === 'pending'
    ? Math.max(0, Math.ceil((toMillis(heldUntil) - now.getTime()) / MINUTE_MS))
    : 0;

const refundNote = ({tickets, lines, event}: Order) => {
  const worth = (some: Order['tickets']) =>
    sumBy(
      some,
      ({ticketTypeId}) =>
        lines.find(line => line.ticketTypeId === ticketTypeId)?.priceCents ?? 0,
    );
  const back = worth(tickets.filter(each => each.saleStatus === 'refunded'));
  const begun = worth(tickets.filter(each => each.status === 'refunded'));
  if (begun > back)
    return `A refund of ${priceText(begun - back, event)} has been started.`;
  if (back > 0)
    return `${priceText(back, event)} was refunded to your card. It can take a few days to show.`;
  return event.status === 'cancelled' && worth(tickets) > 0
    ? `Refunds are made by ${event.venueName}. You will get an e-mail when yours is sent.`
    : null;
};

const say = (icon: string, title: string, message: string) => ({
  icon,
  title,
  message,
});

const issuedHeadline = ({event, tickets}: Order) => {
  if (event.status === 'cancelled')
    return say(
      'cross',
      'This event is cancelled',
      `${event.venueName} has cancelled ${event.name}, so these tickets are no longer valid.`,
    );
  const count = tickets.filter(admits).length;
  if (count === 0)
    return say(
      'cross',
      'This order is no longer valid',
      'Its tickets will not be accepted at the door.',
    );
  return count === 1
    ? say(
        'check',
        'Your ticket',
        'Show this code at the door. It lets one person in, once.',
      )
    : say(
        'check',
        'Your tickets',
        'Show these codes at the door. Each lets one person in, once.',
      );
};

const pendingHeadline = (order: Order, isHeld: boolean, isWaiting: boolean) => {
  if (order.event.status === 'cancelled')
    return say(
      'cross',
      'This event is cancelled',
      'Anything you have just paid will be refunded.',
    );
  if (!isHeld)
    return say(
      'clock',
      'Your time ran out',
      'These tickets are no longer held. If you have just paid, you will get them or a full refund, and an e-mail either way.',
    );
  return isWaiting
    ? say(
        'clock',
        'Waiting for the payment service',
        'This page updates by itself. You will not be charged twice.',
      )
    : say(
        'card',
        'Pay to get your tickets',
        'You pay on the payment service’s own page, and then come back here.',
      );
};

const headlineOf = (order: Order, isHeld: boolean, isWaiting: boolean) => {
  switch (order.status) {
    case 'issued':
      return issuedHeadline(order);
    case 'pending':
      return pendingHeadline(order, isHeld, isWaiting);
    case 'returned':
      return say(
        'card',
        'Your payment is being refunded',
        `${order.event.status === 'cancelled' ? 'The event was cancelled' : 'This order could no longer be completed'} by the time your payment arrived. All of it goes back to your card, which can take a few days.`,
      );
    case 'failed':
      return say(
        'cross',
        'The payment did not go through',
        order.charge?.status === 'pending'
          ? 'This order is closed. If your card was charged, the money goes back by itself.'
          : 'It was declined or cancelled, and you were not charged.',
      );
  }
};

/** How an order stands, for its page and its mail alike. */
export const orderPage = (order: Order, now: Date, hasReturned = false) => {
  const {event, lines, status, charge} = order;
  const isOn = event.status !== 'cancelled';
  const minutesLeft = isOn ? minutesHeld(order, now) : 0;
  const isWaiting = status === 'pending' && (hasReturned || !charge?.payUrl);
  const headline = headlineOf(order, minutesLeft > 0, isWaiting);
  return {
    title: `${headline.title}: ${event.name}`,
    poster: posterOf(event),
    headline,
    refundNote: refundNote(order),
    path: orderPath(order.id),
    buyerName: order.buyerName,
    buyerEmail: order.buyerEmail,
    isWaiting,
    hold: minutesLeft > 0 && {
      minutesLeft,
      minutes: HOLD_MINUTES,
      until: wallClock(order.heldUntil, event.timezone).time,
      payUrl: charge?.payUrl,
    },
    retryPath:
      isOn &&
      status !== 'issued' &&
      minutesLeft === 0 &&
      eventPath(event.id, order.promoterMemberId),
    tickets: order.tickets.map(ticket => ({
      typeName: ticket.typeName,
      chip: !isOn && admits(ticket) ? 'Cancelled' : CHIPS[ticket.status],
      ...(isOn &&
        admits(ticket) && {
          code: ticket.code,
          spacedCode: formatTicketCode(ticket.code),
        }),
    })),
    lines: lines.map(line => ({
      label: `${line.quantity} × ${line.name}`,
      amount: priceText(totalOf([line]), event),
    })),
    total: priceText(totalOf(lines), event),
  };
};
