import {z} from 'zod';
import {paymentMethod, saleKind, saleStatus} from './enums';
import {after, byId, id, onNight, page, search} from './fields';
import {refundStatus} from './refunds';
import {route} from './route';

const optionalText = z.string().nullable();

const sale = z.object({
  id: z.string(),
  localId: z.string().describe('The same as `id`.'),
  night: z.string(),
  kind: saleKind,
  heads: z.int(),
  men: z.int(),
  women: z.int(),
  priceMenCents: z.int(),
  priceWomenCents: z.int(),
  discountCents: z.int(),
  amountCents: z.int(),
  promotionId: optionalText,
  promotionName: optionalText,
  method: paymentMethod,
  paymentRef: optionalText,
  staffConfirmed: z
    .boolean()
    .describe("Taken on the venue's own card terminal."),
  status: saleStatus,
  refundStatus: refundStatus.nullable(),
  memberId: optionalText.describe('Null for a pre-sale.'),
  memberName: optionalText,
  eventId: optionalText,
  eventName: optionalText,
  typeName: optionalText,
  guestName: optionalText.describe('The buyer, or the guest list party.'),
  createdAt: z.string(),
});
export type Sale = z.infer<typeof sale>;

export const saleDetail = sale.extend({
  tickets: z.array(z.object({id: z.string(), code: z.string()})),
  refundedAt: optionalText,
  refundedByName: optionalText,
  refundReason: optionalText,
});
export type SaleDetail = z.infer<typeof saleDetail>;

const saleFilters = z
  .object({
    kind: saleKind,
    method: paymentMethod,
    status: saleStatus,
    memberId: id,
  })
  .partial();
export type SaleFilters = z.infer<typeof saleFilters>;

const saleQuery = saleFilters.extend({
  ...onNight.shape,
  search: search.describe('The start of a receipt number.'),
  after,
});
export type SaleQuery = z.infer<typeof saleQuery>;

export const saleRoutes = {
  list: route({
    method: 'GET',
    path: '/sales',
    summary: "List a night's Sales, newest first. Door staff get their own",
    access: 'sales.read',
    query: saleQuery,
    response: page(sale),
  }),
  read: route({
    method: 'GET',
    path: '/sales/:id',
    summary: 'Read a Sale, with all that its receipt needs',
    access: 'sales.read',
    params: byId,
    response: saleDetail,
  }),
};
