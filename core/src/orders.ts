/** A line keeps the name and price that the buyer agreed to. */
export type OrderLine = {
  ticketTypeId: string;
  name: string;
  quantity: number;
  priceCents: number;
};
