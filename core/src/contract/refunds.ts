import {z} from 'zod';
import {byId, done, id, text} from './fields';
import {route} from './route';

/** A card refund that the gateway has not confirmed. Its Sale is still paid. */
export const refundStatus = z.enum(['pending', 'failed']);
export type RefundStatus = z.infer<typeof refundStatus>;

const newRefund = z.object({
  reason: text(300).min(1, 'required'),
  drawerMemberId: id
    .nullish()
    .describe("Whose drawer pays out cash. Left out, the caller's."),
});
export type NewRefund = z.infer<typeof newRefund>;

const refundResult = z.object({
  saleId: z.string(),
  amountCents: z.int(),
  status: z.enum(['refunded', ...refundStatus.options]),
});
export type RefundResult = z.infer<typeof refundResult>;

const refundProgress = z.object({
  running: z.boolean(),
  total: z.int().describe('Sales that can be refunded without the guest.'),
  totalCents: z.int(),
  refunded: z.int(),
  refundedCents: z.int(),
  failed: z.int(),
  inPerson: z
    .int()
    .describe('Cash and own-terminal Sales, left to refund one by one.'),
});
export type RefundProgress = z.infer<typeof refundProgress>;

export const refundRoutes = {
  ticket: route({
    method: 'POST',
    path: '/tickets/:id/refund',
    summary: "Refund a ticket's Sale, once however often it is asked",
    access: 'refunds.issue',
    params: byId,
    body: newRefund,
    response: refundResult,
  }),
  sale: route({
    method: 'POST',
    path: '/sales/:id/refund',
    summary: 'Refund a whole Sale, once however often it is asked',
    access: 'refunds.issue',
    params: byId,
    body: newRefund,
    response: refundResult,
  }),
  cancelEvent: route({
    method: 'POST',
    path: '/events/:id/cancel',
    summary: 'Cancel an event for good, and mail its buyers',
    access: 'events.manage',
    params: byId,
    response: done,
  }),
  refundEvent: route({
    method: 'POST',
    path: '/events/:id/refunds',
    summary: "Refund a cancelled event's buyers, or retry those that failed",
    access: 'refunds.issue',
    params: byId,
    response: refundProgress,
  }),
  eventProgress: route({
    method: 'GET',
    path: '/events/:id/refunds',
    summary: "Read how far a cancelled event's refunds have come",
    access: 'refunds.issue',
    params: byId,
    response: refundProgress,
  }),
};
