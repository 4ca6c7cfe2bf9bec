import {z} from 'zod';
import {ROLES} from '../permissions';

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

export const venueRoutes = {};
