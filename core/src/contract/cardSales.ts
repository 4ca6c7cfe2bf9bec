import {z} from 'zod';
import {largeSets} from './doorRows';
import {amount, byId, id, localId, text} from './fields';
import {saleItem} from './operations';
import {route} from './route';

const newCardSale = z.object({
  localId,
  item: saleItem,
  promotionId: id.nullish(),
  replaces: id
    .nullish()
    .describe('The first card for this charge whose result never came.'),
  amountCents: amount
    .min(1, 'tooSmall')
    .describe("What the screen shows. Any other than the server's is a 409."),
  readerId: text(200)
    .nullable()
    .describe("A reader of the gateway's, or null for the own terminal."),
});
export type NewCardSale = z.infer<typeof newCardSale>;

const cardSale = largeSets.shape.sales.element.extend({
  mayBeCharged: z
    .boolean()
    .describe('It failed without a decline. Whatever was taken goes back.'),
});
export type CardSale = z.infer<typeof cardSale>;

export const cardSaleRoutes = {
  start: route({
    method: 'POST',
    path: '/sales',
    summary: 'Charge a card at the door. Answers within 5 seconds',
    access: 'door.charge',
    body: newCardSale,
    response: cardSale,
  }),
  read: route({
    method: 'GET',
    path: '/sales/:id/card',
    summary: "Ask for a card Sale's result",
    access: 'door.charge',
    params: byId,
    response: cardSale,
  }),
  cancel: route({
    method: 'POST',
    path: '/sales/:id/cancel',
    summary: 'Stop waiting for a card. The answer is failed, or paid already',
    access: 'door.charge',
    params: byId,
    response: cardSale,
  }),
  confirm: route({
    method: 'POST',
    path: '/sales/:id/confirm',
    summary: "Record what the venue's own terminal said",
    access: 'door.charge',
    params: byId,
    body: z.object({approved: z.boolean()}),
    response: cardSale,
  }),
};
