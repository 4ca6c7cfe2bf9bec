import {z} from 'zod';
import {onNight} from './fields';
import {arrivalsByTime, revenueByType} from './reports';
import {route} from './route';

export const MOST_FLAGS_COUNTED = 100;

export const setupStep = z.enum([
  'cover',
  'tables',
  'staff',
  'payments',
  'event',
]);
export type SetupStep = z.infer<typeof setupStep>;

const count = z.int();

const dashboard = z.object({
  night: z.string(),
  events: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      startsAt: z.string(),
      endsAt: z.string(),
    }),
  ),
  attendance: count,
  inside: count,
  peakInside: count,
  tickets: z.object({
    sold: count,
    imported: count.describe('Sold elsewhere.'),
    scanned: count.describe('Of those sold here and elsewhere.'),
  }),
  guestList: z.object({people: count, parties: count, arrived: count}),
  reservations: z.object({
    count,
    covers: count,
    seated: count,
    minSpendCents: z.int(),
    depositCents: z.int(),
  }),
  ga: z.object({men: count, women: count}),
  revenueCents: z.int(),
  revenueByType,
  arrivals: arrivalsByTime,
  arrivalsWeekEarlier: arrivalsByTime,
  openFlags: count.describe(`Of any night, up to ${MOST_FLAGS_COUNTED}.`),
  setup: z.record(setupStep, z.boolean()).describe('The steps that are done.'),
});
export type Dashboard = z.infer<typeof dashboard>;

export const dashboardRoutes = {
  read: route({
    method: 'GET',
    path: '/dashboard',
    summary: "Read a night's figures",
    access: 'reports.read',
    query: onNight,
    response: dashboard,
  }),
};
