import {sumBy} from 'es-toolkit';

export const HOLD_MINUTES = 10;
/** In one order, and in all of one buyer's holds for an event. */
export const MAX_ORDER_TICKETS = 10;
// Loose, because a whole campus or phone network can share one address.
const MAX_HELD_BY_ADDRESS = 200;

/** A line keeps the name and price that the buyer agreed to. */
export type OrderLine = {
  ticketTypeId: string;
  name: string;
  quantity: number;
  priceCents: number;
};

export type Stock = {id: string; unsold: number; held: number};

export const totalOf = (lines: OrderLine[]) =>
  sumBy(lines, line => line.quantity * line.priceCents);

export const ticketCountOf = (lines: OrderLine[]) =>
  sumBy(lines, line => line.quantity);

export const shortageOf = (stock: Stock | undefined, quantity: number) => {
  if (!stock || stock.unsold < quantity) return 'sold_out';
  return stock.unsold - stock.held < quantity ? 'in_baskets' : null;
};

/** Why stock cannot cover these lines, if it cannot. */
export const stockRefusal = (stock: Stock[], lines: OrderLine[]) => {
  const shortages = lines.map(({ticketTypeId, quantity}) =>
    shortageOf(
      stock.find(({id}) => id === ticketTypeId),
      quantity,
    ),
  );
  return (['sold_out', 'in_baskets'] as const).find(shortage =>
    shortages.includes(shortage),
  );
};

const quantityIn = (lines: OrderLine[], {id}: Stock) =>
  ticketCountOf(lines.filter(line => line.ticketTypeId === id));

export const afterHolding = (stock: Stock[], lines: OrderLine[]) =>
  stock.map(type => ({...type, held: type.held + quantityIn(lines, type)}));

export const afterSelling = (stock: Stock[], lines: OrderLine[]) =>
  stock.map(type => ({...type, unsold: type.unsold - quantityIn(lines, type)}));

type Hold = {
  lines: OrderLine[];
  buyerEmail: string | null;
  networkAddress: string | null;
};

export const exceedsHoldCaps = (hold: Hold, others: Hold[]) => {
  const heldBySame = (key: 'buyerEmail' | 'networkAddress') =>
    sumBy([hold, ...others], other =>
      other[key] === hold[key] ? ticketCountOf(other.lines) : 0,
    );
  return (
    heldBySame('buyerEmail') > MAX_ORDER_TICKETS ||
    heldBySame('networkAddress') > MAX_HELD_BY_ADDRESS
  );
};
