import {z} from 'zod';
import {eventStatus, ticketStatus} from './enums';
import {after, byId, page, search} from './fields';
import {route} from './route';
import {saleDetail} from './sales';

const optionalText = z.string().nullable();

const ticket = z.object({
  id: z.string(),
  eventId: z.string(),
  ticketTypeId: optionalText.describe('Null for an imported ticket.'),
  typeName: z.string(),
  origin: z.enum(['presale', 'walkup', 'comp', 'import']),
  code: z.string(),
  buyerName: z.string(),
  buyerPhone: optionalText,
  buyerEmail: optionalText,
  customerId: optionalText,
  status: ticketStatus,
  checkedInAt: optionalText,
  checkedInBy: optionalText,
  paymentRef: optionalText,
  createdAt: z.string(),
});
export type Ticket = z.infer<typeof ticket>;

const ticketDetail = ticket.extend({
  eventName: z.string(),
  eventStartsAt: z.string(),
  eventStatus,
  checkedInByName: optionalText,
  promoterName: optionalText,
  sale: saleDetail.nullable().describe('Null for a comp or an import.'),
  canResend: z.boolean(),
  canText: z.boolean(),
});
export type TicketDetail = z.infer<typeof ticketDetail>;

const ticketQuery = z.object({
  search: search.describe(
    'Part of a name or number, or a whole e-mail address or code.',
  ),
  status: ticketStatus.optional(),
  after,
});
export type TicketQuery = z.infer<typeof ticketQuery>;

export const ticketRoutes = {
  list: route({
    method: 'GET',
    path: '/events/:id/tickets',
    summary: "List an event's tickets and their buyers, newest first",
    access: 'events.manage',
    params: byId,
    query: ticketQuery,
    response: page(ticket),
  }),
  read: route({
    method: 'GET',
    path: '/tickets/:id',
    summary: 'Read a ticket',
    access: 'events.manage',
    params: byId,
    response: ticketDetail,
  }),
  void: route({
    method: 'POST',
    path: '/tickets/:id/void',
    summary: 'Block an unused ticket and return it to stock, with no refund',
    access: 'refunds.issue',
    params: byId,
    response: ticketDetail,
  }),
};
