import {z} from 'zod';
import {reservationStatus, ticketStatus} from './enums';
import {
  after,
  byId,
  done,
  night,
  page,
  search,
  text,
  typedPhone,
} from './fields';
import {route} from './route';

const markKind = z.enum(['banned', 'vip'], 'required');
export type MarkKind = z.infer<typeof markKind>;

export const customerMark = z.object({
  kind: markKind,
  reason: z.string(),
  lastNight: z.string().nullable(),
});
export type CustomerMark = z.infer<typeof customerMark>;

const customer = z.object({
  id: z.string(),
  venueId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  visits: z.int(),
  lastVisit: z.string().nullable(),
  spendCents: z.int(),
  mark: customerMark.nullable(),
});
export type Customer = z.infer<typeof customer>;

const customerProfile = customer.extend({
  firstVisit: z.string().nullable(),
  allTime: z.boolean().describe('Is on the all-time guest list.'),
  erasedAt: z.string().nullable(),
});
export type CustomerProfile = z.infer<typeof customerProfile>;

const occasion = {
  id: z.string(),
  refId: z.string(),
  night: z.string(),
  place: z.string().nullable().describe("The event's name or the table."),
  partySize: z.int(),
  arrivedCount: z.int(),
};

const historyItem = z.discriminatedUnion('source', [
  z.object({...occasion, source: z.literal('ticket'), status: ticketStatus}),
  z.object({...occasion, source: z.literal('guest_list')}),
  z.object({
    ...occasion,
    source: z.literal('reservation'),
    status: reservationStatus,
  }),
]);
export type HistoryItem = z.infer<typeof historyItem>;

const customerSearch = z.object({
  search,
  mark: markKind.optional(),
  after,
});
export type CustomerSearch = z.infer<typeof customerSearch>;

export const customerRoutes = {
  list: route({
    method: 'GET',
    path: '/customers',
    summary: 'List the customers by name, or search them',
    access: 'customers.manage',
    query: customerSearch,
    response: page(customer),
  }),
  lookUp: route({
    method: 'GET',
    path: '/customers/lookup',
    summary: 'Find the customer who has a number, with their mark on a night',
    access: 'customers.lookUp',
    query: z.object({phone: typedPhone, night: night.optional()}),
    response: z.object({
      customer: customer.omit({spendCents: true}).nullable(),
    }),
  }),
  read: route({
    method: 'GET',
    path: '/customers/:id',
    summary: "Read a customer's profile",
    access: 'customers.manage',
    params: byId,
    response: customerProfile,
  }),
  history: route({
    method: 'GET',
    path: '/customers/:id/history',
    summary: "List a customer's tickets, list nights and tables, latest first",
    access: 'customers.manage',
    params: byId,
    query: z.object({after}),
    response: page(historyItem),
  }),
  mark: route({
    method: 'PUT',
    path: '/customers/:id/mark',
    summary: 'Mark a customer as banned or VIP',
    access: 'customers.manage',
    params: byId,
    body: z.object({
      kind: markKind,
      reason: text(200).min(1, 'required'),
      lastNight: night.nullable().default(null),
    }),
    response: done,
  }),
  unmark: route({
    method: 'DELETE',
    path: '/customers/:id/mark',
    summary: "Remove a customer's mark",
    access: 'customers.manage',
    params: byId,
    response: done,
  }),
  erase: route({
    method: 'POST',
    path: '/customers/:id/erase',
    summary: "Erase a customer's personal details everywhere, and keep totals",
    access: 'customers.manage',
    params: byId,
    response: done,
  }),
};
