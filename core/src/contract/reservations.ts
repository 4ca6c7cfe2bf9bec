import {z} from 'zod';
import {DAY_MINUTES} from '../nights';
import {DEFAULT_HOLD_MINUTES} from '../reservations';
import {customerMark} from './customers';
import {reservationStatus} from './enums';
import {
  after,
  amount,
  byId,
  clockTime,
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
  wholeNumber,
} from './fields';
import {route} from './route';
import {table} from './tables';

const reservation = z.object({
  id: z.string(),
  venueId: z.string(),
  version: z.int(),
  night: z.string(),
  time: z.string(),
  holdMinutes: z.int().nullable(),
  startsAt: z.string(),
  endsAt: z.string(),
  customerId: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  mark: customerMark.nullable(),
  partySize: z.int(),
  arrivedCount: z.int(),
  tableId: z.string().nullable(),
  tableLabel: z.string().nullable(),
  tableCapacity: z.int().nullable(),
  serverMemberId: z.string().nullable(),
  serverName: z.string().nullable(),
  minSpendCents: z.int(),
  depositCents: z.int(),
  status: reservationStatus,
  note: z.string(),
});
export type Reservation = z.infer<typeof reservation>;

const snapshot = z
  .object({
    count: z.int(),
    covers: z.int(),
    seated: z.int().describe('Parties that sit, or sat and have left.'),
    arrived: z.int().describe('People who came in, whatever the status.'),
    withoutTable: z.int(),
    minSpendCents: z.int(),
    depositCents: z.int(),
  })
  .describe('Leaves out cancelled reservations and no-shows.');
export type ReservationSnapshot = z.infer<typeof snapshot>;

const boardTable = table.extend({reservations: z.array(reservation)});
export type BoardTable = z.infer<typeof boardTable>;

export const reservationFields = z.object({
  name,
  phone: typedPhone.nullable(),
  partySize,
  night,
  time: clockTime,
  holdMinutes: wholeNumber(15, DAY_MINUTES)
    .nullable()
    .describe('Null holds the table until closing.'),
  tableId: id.nullable(),
  serverMemberId: id.nullable(),
  minSpendCents: amount,
  depositCents: amount,
  note,
});
export type ReservationFields = z.infer<typeof reservationFields>;

export const changedFields = (a: ReservationFields, b: ReservationFields) =>
  reservationFields.keyof().options.filter(field => a[field] !== b[field]);

export const RESERVATION_DEFAULTS = {
  phone: null,
  holdMinutes: DEFAULT_HOLD_MINUTES,
  tableId: null,
  serverMemberId: null,
  minSpendCents: 0,
  depositCents: 0,
  note: '',
};

const someFields = reservationFields
  .extend({status: reservationStatus})
  .partial();

const newReservation = someFields.extend({
  name,
  partySize,
  night,
  time: clockTime,
  localId: localId.optional(),
});
export type NewReservation = z.infer<typeof newReservation>;

const reservationChanges = someFields.extend({
  version: z.int('required').describe('Of the copy that was edited.'),
});
export type ReservationChanges = z.infer<typeof reservationChanges>;

export const reservationFilter = z.enum([
  'all',
  'expected',
  'seated',
  'no_table',
  'completed',
  'no_show',
  'cancelled',
]);
export type ReservationFilter = z.infer<typeof reservationFilter>;

const reservationSearch = onNight.extend({
  search: search.describe('Also looks through later nights.'),
  filter: reservationFilter.default('all'),
  serverMemberId: id.optional(),
  after,
});
export type ReservationSearch = z.infer<typeof reservationSearch>;

export const reservationRoutes = {
  list: route({
    method: 'GET',
    path: '/reservations',
    summary: "List a night's reservations by time. A server gets their own",
    access: 'reservations.read',
    query: reservationSearch,
    response: page(reservation),
  }),
  snapshot: route({
    method: 'GET',
    path: '/reservations/snapshot',
    summary: "Total a night's reservations. A server gets their own",
    access: 'reservations.read',
    query: onNight,
    response: snapshot,
  }),
  board: route({
    method: 'GET',
    path: '/reservations/board',
    summary: 'List the tables, each with the reservations that hold it',
    access: 'reservations.all',
    query: onNight,
    response: z.array(boardTable),
  }),
  read: route({
    method: 'GET',
    path: '/reservations/:id',
    summary: 'Read a reservation',
    access: 'reservations.read',
    params: byId,
    response: reservation,
  }),
  add: route({
    method: 'POST',
    path: '/reservations',
    summary: 'Add a reservation',
    access: 'reservations.edit',
    body: newReservation,
    response: reservation,
  }),
  edit: route({
    method: 'PATCH',
    path: '/reservations/:id',
    summary: 'Edit a reservation, move it or change its status',
    access: 'reservations.edit',
    params: byId,
    body: reservationChanges,
    response: reservation,
  }),
};
