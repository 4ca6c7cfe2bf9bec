import {isSupportedCountry} from 'libphonenumber-js';
import {z} from 'zod';
import {isCurrency} from '../money';
import {isTimezone} from '../nights';
import {ROLES} from '../permissions';
import {clockTime, localId, name, wholeNumber} from './fields';
import {route} from './route';

export const DEFAULT_NIGHT_CUTOFF = '06:00';

export const venue = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  currency: z.string(),
  country: z.string(),
  nightCutoff: z.string(),
  capacity: z.int().nullable(),
  paymentAccountId: z.string().nullable(),
  ownTerminal: z.boolean(),
  createdAt: z.string(),
});
export type Venue = z.infer<typeof venue>;

export const member = z.object({
  id: z.string(),
  venueId: z.string(),
  userId: z.string(),
  role: z.enum(ROLES),
  displayName: z.string(),
  active: z.boolean(),
});
export type Member = z.infer<typeof member>;

const membership = z.object({venue, member});
export type Membership = z.infer<typeof membership>;

const venueFields = z.object({
  name,
  timezone: z.string('required').refine(isTimezone, 'required'),
  currency: z.string('required').refine(isCurrency, 'required'),
  country: z
    .string('required')
    .refine((code): boolean => isSupportedCountry(code), 'required'),
  nightCutoff: clockTime,
});

const newVenue = venueFields.extend({
  country: venueFields.shape.country
    .optional()
    .describe("Phone numbers are read by it. Left out, the time zone's."),
  nightCutoff: clockTime.default(DEFAULT_NIGHT_CUTOFF),
  localId: localId.optional(),
});
export type NewVenue = z.infer<typeof newVenue>;

export const editableVenue = venueFields.extend({
  capacity: wholeNumber(1, 1_000_000).nullable(),
});
export type VenueChanges = Partial<z.infer<typeof editableVenue>>;

export const venueRoutes = {
  list: route({
    method: 'GET',
    path: '/venues',
    summary: 'List your venues, each with your role in it',
    access: 'user',
    response: z.array(membership),
  }),
  create: route({
    method: 'POST',
    path: '/venues',
    summary: 'Create a venue and become its owner',
    access: 'user',
    body: newVenue,
    response: membership,
  }),
  read: route({
    method: 'GET',
    path: '/venue',
    summary: 'Read the venue',
    access: 'venue.read',
    response: venue.extend({currencyLocked: z.boolean()}),
  }),
  edit: route({
    method: 'PATCH',
    path: '/venue',
    summary: 'Edit the venue',
    access: 'venue.edit',
    body: editableVenue.partial(),
    response: venue,
  }),
};
