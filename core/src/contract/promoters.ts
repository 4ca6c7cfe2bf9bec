import {z} from 'zod';
import {amount, byId, clockTime, night, wholeNumber} from './fields';
import {nightRange} from './reports';
import {route} from './route';

const MAX_HEADS = 50_000;
// Low enough that a payout over any range stays an exact integer.
const MAX_RATE = 100_000_000;

const rate = amount.max(MAX_RATE, 'tooLarge');

const termFields = z.object({
  maxHeads: wholeNumber(0, MAX_HEADS),
  maxComps: wholeNumber(0, MAX_HEADS),
  closingTime: clockTime.nullable().describe('Null is the end of the night.'),
  perArrivalCents: rate,
  perTicketCents: rate,
});

export const promoterTerms = termFields.refine(
  ({maxHeads, maxComps}) => maxComps <= maxHeads,
  {error: 'tooLarge', path: ['maxComps']},
);
export type PromoterTerms = z.infer<typeof promoterTerms>;

const promoter = termFields.extend({id: z.string(), displayName: z.string()});
export type Promoter = z.infer<typeof promoter>;

const allowance = termFields
  .pick({maxHeads: true, maxComps: true, closingTime: true})
  .extend({headsLeft: z.int(), compsLeft: z.int(), closesAt: z.string()});
export type Allowance = z.infer<typeof allowance>;

const ticketLink = z.object({
  eventId: z.string(),
  eventName: z.string(),
  night: z.string(),
  url: z.string(),
  sold: z.int(),
});
export type TicketLink = z.infer<typeof ticketLink>;

const earnings = z.object({
  listed: z.int().describe('People on one-night entries.'),
  arrived: z.int(),
  tickets: z.int(),
  payoutCents: z.int(),
});
export type Earnings = z.infer<typeof earnings>;

const promoterEarnings = earnings.extend({
  id: z.string(),
  displayName: z.string(),
  current: z.boolean().describe('False once they have left the role.'),
  nights: z.array(
    earnings.extend({
      night: z.string(),
      perArrivalCents: z.int(),
      perTicketCents: z.int(),
    }),
  ),
});
export type PromoterEarnings = z.infer<typeof promoterEarnings>;

export const promoterRoutes = {
  report: route({
    method: 'GET',
    path: '/promoters',
    summary: 'List promoters with what they earned over a range of nights',
    access: 'promoters.read',
    query: nightRange,
    response: z.array(promoterEarnings),
  }),
  export: route({
    method: 'GET',
    path: '/promoters/payouts.csv',
    summary: 'Download what promoters earned, night by night',
    access: 'promoters.read',
    query: nightRange,
  }),
  read: route({
    method: 'GET',
    path: '/promoters/:id',
    summary: "Read a promoter's terms and ticket links",
    access: 'promoters.read',
    params: byId,
    response: promoter.extend({links: z.array(ticketLink)}),
  }),
  setTerms: route({
    method: 'PUT',
    path: '/promoters/:id',
    summary: "Set a promoter's allowance, and their rates from tonight on",
    access: 'promoters.manage',
    params: byId,
    body: promoterTerms,
    response: promoter,
  }),
  allowance: route({
    method: 'GET',
    path: '/promoters/me/allowance',
    summary: "Read what is left of a promoter's own allowance for a night",
    access: 'promoters.own',
    query: z.object({night}),
    response: allowance,
  }),
};
