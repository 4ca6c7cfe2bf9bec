import {z} from 'zod';
import {toMillis} from '../nights';
import {eventStatus} from './enums';
import {
  after,
  amount,
  byId,
  done,
  id,
  instant,
  localId,
  name,
  night,
  page,
  search,
  text,
  wholeNumber,
} from './fields';
import {route} from './route';

export const MAX_TICKET_TYPES = 30;

const ticketFigures = z.object({
  sold: z
    .int()
    .describe(
      'With comps and walk-ups. A used ticket counts even if refunded.',
    ),
  comps: z.int(),
  scanned: z.int(),
  refunded: z.int(),
  revenueCents: z.int().describe('The sum of paid Sales.'),
  quantity: z.int(),
  remaining: z.int().describe('Unsold, including those in a checkout.'),
});
export type TicketFigures = z.infer<typeof ticketFigures>;

const ticketType = ticketFigures.extend({
  id: z.string(),
  eventId: z.string(),
  name: z.string(),
  priceCents: z.int(),
  soldCount: z.int(),
  held: z.int().describe('In a checkout now.'),
  saleStart: z.string().nullable(),
  saleEnd: z.string().nullable(),
});
export type TicketType = z.infer<typeof ticketType>;

const venueEvent = z.object({
  id: z.string(),
  venueId: z.string(),
  name: z.string(),
  description: z.string(),
  night: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  status: eventStatus,
  checkoutUrl: z.string().nullable().describe('Null until it is published.'),
  ticketTypes: z.array(ticketType),
  ticketTypesVersion: z.string(),
  totals: ticketFigures,
  imported: z
    .object({count: z.int(), scanned: z.int()})
    .describe('Tickets sold elsewhere, which are neither revenue nor stock.'),
});
export type VenueEvent = z.infer<typeof venueEvent>;

/** A missing end leaves that side of the span open. */
export const isInOrder = (start?: string | null, end?: string | null) =>
  !start || !end || toMillis(start) < toMillis(end);

export const ticketTypeFields = z.object({
  name,
  priceCents: amount,
  quantity: wholeNumber(0, 1_000_000),
  saleStart: instant.nullish().describe('Null starts when it is published.'),
  saleEnd: instant.nullish().describe('Null ends with the event.'),
});
export type TicketTypeChanges = Partial<z.infer<typeof ticketTypeFields>>;

const listedTicketType = ticketTypeFields
  .extend({id: id.optional().describe('Left out for a new type.')})
  .refine(({saleStart, saleEnd}) => isInOrder(saleStart, saleEnd), {
    path: ['saleEnd'],
    error: 'endBeforeStart',
  });
export type ListedTicketType = z.infer<typeof listedTicketType>;

export const eventFields = z.object({
  name,
  description: text(4000),
  startsAt: instant,
  endsAt: instant,
  ticketTypes: z
    .array(listedTicketType)
    .max(MAX_TICKET_TYPES, 'tooLarge')
    .describe('All of them, in order. One that is left out is removed.'),
});

const eventChanges = eventFields
  .extend({
    ticketTypesVersion: text(100).describe(
      'Of the copy that was edited. Refused if the types have changed since.',
    ),
  })
  .partial();
export type EventChanges = z.infer<typeof eventChanges>;

const newEvent = eventFields
  .partial({description: true, ticketTypes: true})
  .extend({localId: localId.optional()});
export type NewEvent = z.infer<typeof newEvent>;

export const eventGroup = z.enum(['upcoming', 'past', 'draft'], 'invalid');
export type EventGroup = z.infer<typeof eventGroup>;

const eventQuery = z.object({group: eventGroup.optional(), search, after});
export type EventQuery = z.infer<typeof eventQuery>;

const oneEvent = {
  access: 'events.manage',
  params: byId,
  response: venueEvent,
} as const;

export const eventRoutes = {
  list: route({
    method: 'GET',
    path: '/events',
    summary: 'List events: upcoming ones soonest first, others latest first',
    access: 'events.manage',
    query: eventQuery,
    response: page(venueEvent),
  }),
  create: route({
    method: 'POST',
    path: '/events',
    summary: 'Create a draft event with its ticket types',
    access: 'events.manage',
    body: newEvent,
    response: venueEvent,
  }),
  read: route({
    ...oneEvent,
    method: 'GET',
    path: '/events/:id',
    summary: 'Read an event with its ticket sales',
  }),
  edit: route({
    ...oneEvent,
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Edit an event and its ticket types',
    body: eventChanges,
  }),
  remove: route({
    ...oneEvent,
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete a draft',
    response: done,
  }),
  publish: route({
    ...oneEvent,
    method: 'POST',
    path: '/events/:id/publish',
    summary: 'Put a draft or a closed event on sale',
  }),
  close: route({
    ...oneEvent,
    method: 'POST',
    path: '/events/:id/close',
    summary: 'Stop sales. Sold tickets still get in',
  }),
  copy: route({
    ...oneEvent,
    method: 'POST',
    path: '/events/:id/copy',
    summary: 'Copy an event to another night, as a draft',
    body: z.object({night, localId: localId.optional()}),
  }),
  types: route({
    ...oneEvent,
    method: 'GET',
    path: '/events/:id/ticket-types',
    summary: "List an event's ticket types with their sales",
    response: z.array(ticketType),
  }),
  addType: route({
    ...oneEvent,
    method: 'POST',
    path: '/events/:id/ticket-types',
    summary: 'Add a ticket type',
    body: ticketTypeFields,
    response: ticketType,
  }),
  editType: route({
    method: 'PATCH',
    path: '/ticket-types/:id',
    summary: 'Edit a ticket type',
    access: 'events.manage',
    params: byId,
    body: ticketTypeFields.partial(),
    response: ticketType,
  }),
};
