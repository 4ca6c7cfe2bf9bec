import {randomUUID} from 'node:crypto';
import {
  HOLD_MINUTES,
  MAX_ORDER_TICKETS,
  shortageOf,
} from '@ropeline/core/orders';
import type {HoldRefusal} from './holdTickets';
import {eventPath} from './links';
import type {Offer} from './offer';
import {quantityField, type FormErrors, type TypedForm} from './orderForm';
import {dayAndTime, posterOf, priceText} from './wording';

const FEW_LEFT = 10;

/** Each reason not to sell. With nothing to buy, the first that applies heads the page. */
const OBSTACLES = {
  cancelled: {
    chip: 'Cancelled',
    icon: 'cross',
    title: 'This event is cancelled',
    message:
      'If you have tickets, the link in your e-mail shows how your refund stands.',
  },
  in_baskets: {
    chip: 'In other baskets',
    icon: 'clock',
    title: 'The last tickets are in other baskets',
    message: `Any that are not paid for come back within ${HOLD_MINUTES} minutes.`,
  },
  not_yet: {
    chip: 'Coming soon',
    icon: 'clock',
    title: 'Not on sale yet',
    message: 'Keep this link, and come back when the sale opens.',
  },
  no_payments: {
    chip: 'Not sold online',
    icon: 'card',
    title: 'Tickets are not sold online yet',
    message: 'The venue has not set up online payments. Ask them how to buy.',
  },
  sold_out: {
    chip: 'Sold out',
    icon: 'ticket',
    title: 'Sold out',
    message: 'Every ticket is taken. Any that are returned will show up here.',
  },
  ended: {
    chip: 'Sale ended',
    icon: 'clock',
    title: 'Ticket sales have ended',
    message: 'Tickets that were already bought are in the buyer’s e-mail.',
  },
};

export const REFUSALS: Record<HoldRefusal, string> = {
  sold_out:
    'Some of these tickets have just sold out. Choose from what is left.',
  in_baskets: `Some of these tickets are in other baskets. Choose from what is left, or try again in ${HOLD_MINUTES} minutes.`,
  too_many: `You have reached the limit for now. Finish your open order, or try again in ${HOLD_MINUTES} minutes.`,
};

const obstacleTo = (type: Offer['types'][number]) => {
  const {state} = type;
  if (state === 'closed' || state === 'draft') return OBSTACLES.ended;
  const reason = state === 'on_sale' ? shortageOf(type, 1) : state;
  return reason && OBSTACLES[reason];
};

const noteOn = (type: Offer['types'][number], {event}: Offer) => {
  if (type.state === 'not_yet' && type.saleStart)
    return `From ${dayAndTime(type.saleStart, event)}`;
  if (obstacleTo(type)) return null;
  const left = type.unsold - type.held;
  if (left <= FEW_LEFT) return `Only ${left} left`;
  return type.saleEnd && `Until ${dayAndTime(type.saleEnd, event)}`;
};

const headlineOf = ({event, types}: Offer) => {
  if (event.status === 'cancelled') return OBSTACLES.cancelled;
  const obstacles = types.map(obstacleTo);
  if (obstacles.includes(null)) return null;
  return (
    Object.values(OBSTACLES).find(each => obstacles.includes(each)) ??
    OBSTACLES.ended
  );
};

export const offerPage = (
  offer: Offer,
  typed: TypedForm = {},
  errors: FormErrors = {},
) => {
  const {event, types, promoterId} = offer;
  const onSale = types.filter(type => !obstacleTo(type));
  const headline = headlineOf(offer);
  return {
    title: event.name,
    poster: posterOf(event),
    description: event.description,
    path: eventPath(event.id, promoterId),
    headline,
    mayReturn: headline === OBSTACLES.in_baskets,
    types: (event.status === 'cancelled' ? [] : types).map(type => {
      const field = quantityField(type.id);
      const most = Math.min(type.unsold - type.held, MAX_ORDER_TICKETS);
      return {
        field,
        name: type.name,
        price: priceText(type.priceCents, event),
        note: noteOn(type, offer),
        chip: obstacleTo(type)?.chip,
        most,
        picked: Math.min(most, Number(typed[field] ?? onSale.length === 1)),
      };
    }),
    isFree: onSale.every(({priceCents}) => priceCents === 0),
    holdMinutes: HOLD_MINUTES,
    form: randomUUID(),
    typed,
    errors,
  };
};
