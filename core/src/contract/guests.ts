import {z} from 'zod';
import {customerMark} from './customers';
import {entryStatus} from './enums';
import {
  after,
  byId,
  clockTime,
  done,
  id,
  localId,
  name,
  night,
  note,
  onNight,
  page,
  partySize,
  search,
  typedPhone,
} from './fields';
import {route} from './route';

const guestEntry = z.object({
  id: z.string(),
  venueId: z.string(),
  night: z.string().nullable().describe('Null on the all-time list.'),
  allTime: z.boolean(),
  name: z.string(),
  phone: z.string().nullable(),
  partySize: z.int(),
  arrivedCount: z.int(),
  status: entryStatus,
  promoterMemberId: z.string().nullable(),
  promoterName: z.string().nullable(),
  comp: z.boolean(),
  compUntil: z.string().nullable(),
  note: z.string(),
  customerId: z.string().nullable().describe('Null for a promoter.'),
  mark: customerMark.nullable().describe('Null for a promoter.'),
});
export type GuestEntry = z.infer<typeof guestEntry>;

export const entryFields = z.object({
  night,
  allTime: z.boolean(),
  name,
  phone: typedPhone.nullable(),
  partySize,
  promoterMemberId: id.nullable(),
  comp: z.boolean(),
  compUntil: clockTime.nullable(),
  note,
});
export type EntryFields = z.infer<typeof entryFields>;

const entryChanges = entryFields.partial();
export type EntryChanges = z.infer<typeof entryChanges>;

const newEntry = entryChanges.extend({
  localId: localId.optional(),
  name,
});
export type NewEntry = z.infer<typeof newEntry>;

export const LIST_FILTERS = ['all', 'awaited', 'arrived', 'allTime'] as const;
export type ListFilter = (typeof LIST_FILTERS)[number];

const listQuery = onNight.extend({
  search,
  show: z.enum(LIST_FILTERS).default('all'),
  after,
});
export type ListQuery = z.infer<typeof listQuery>;

const guestSnapshot = z.object({
  people: z.int(),
  parties: z.int(),
  arrived: z.int(),
  comps: z.int(),
});
export type GuestSnapshot = z.infer<typeof guestSnapshot>;

export const guestRoutes = {
  list: route({
    method: 'GET',
    path: '/guest-list',
    summary: "List a night's parties, with the all-time list merged in",
    access: 'guests.read',
    query: listQuery,
    response: page(guestEntry),
  }),
  snapshot: route({
    method: 'GET',
    path: '/guest-list/snapshot',
    summary: "Count a night's guest list",
    access: 'guests.read',
    query: onNight,
    response: guestSnapshot,
  }),
  read: route({
    method: 'GET',
    path: '/guest-list/:id',
    summary: "Read an entry. An all-time one has the given night's arrivals",
    access: 'guests.read',
    params: byId,
    query: onNight,
    response: guestEntry,
  }),
  add: route({
    method: 'POST',
    path: '/guest-list',
    summary: 'Add a party to the guest list',
    access: 'guests.edit',
    body: newEntry,
    response: guestEntry,
  }),
  edit: route({
    method: 'PATCH',
    path: '/guest-list/:id',
    summary: 'Edit an entry',
    access: 'guests.edit',
    params: byId,
    body: entryChanges,
    response: guestEntry,
  }),
  remove: route({
    method: 'DELETE',
    path: '/guest-list/:id',
    summary: 'Take a party off the guest list',
    access: 'guests.edit',
    params: byId,
    response: done,
  }),
};
