import {z} from 'zod';
import {checkInSource, eventStatus, saleKind} from './enums';
import {night} from './fields';
import {flagKind} from './flags';
import {route} from './route';

/** Both nights are included. */
export const nightRange = z
  .object({from: night, to: night})
  .refine(({from, to}) => from <= to, {error: 'tooSmall', path: ['to']});
export type NightRange = z.infer<typeof nightRange>;

const count = z.int();
const cents = z.int();
const named = {id: z.string(), name: z.string()};

const takings = z.object({
  sales: count.describe('Paid Sales.'),
  heads: count,
  revenueCents: cents,
  discountCents: cents,
  refunds: count.describe('Sales of these nights that were refunded.'),
  refundCents: cents,
});
export type Takings = z.infer<typeof takings>;

export const revenueByType = z.record(saleKind, takings);

/** `terminal` is a card on the venue's own terminal, confirmed by staff. */
export const tender = z.enum(['cash', 'card', 'terminal']);
export type Tender = z.infer<typeof tender>;

export const arrivalsByTime = z
  .array(z.object({time: z.string(), count}))
  .describe("On the venue's clock, in the night's order, without empty times.");
export type ArrivalsByTime = z.infer<typeof arrivalsByTime>;

const totals = takings.extend({attendance: count});

const ticketFigures = z.object({
  sold: count,
  scanned: count,
  noShows: count.nullable().describe('Null until the event has taken place.'),
  revenueCents: cents,
});

const topGuest = z.object({...named, visits: count, spendCents: cents});

const report = z.object({
  from: z.string(),
  to: z.string(),
  totals,
  previous: totals.describe('As many nights, just before.'),
  revenueByType,
  revenueByTender: z.record(tender, takings),
  nights: z.array(
    totals.extend({
      night: z.string(),
      peakInside: count.describe('Read at the end of each minute.'),
      peakAt: z.string().nullable(),
    }),
  ),
  attendanceBySource: z.record(checkInSource, count),
  attendanceByHour: arrivalsByTime,
  gender: z.object({men: count, women: count, notRecorded: count}),
  promotions: z.array(takings.extend(named)),
  events: z.array(
    ticketFigures.extend({
      ...named,
      night: z.string(),
      status: eventStatus,
      types: z.array(ticketFigures.extend({name: z.string()})),
      imported: z
        .object({count, scanned: count})
        .describe('Tickets sold elsewhere, which the other figures leave out.'),
    }),
  ),
  ticketSales: z
    .array(z.object({night: z.string(), tickets: count, revenueCents: cents}))
    .describe('Paid tickets for these nights, by when they were bought.'),
  customers: z.object({
    new: count.describe('Their first visit was in the range.'),
    returning: count,
    topByVisits: z.array(topGuest),
    topBySpend: z.array(topGuest),
  }),
  staff: z.array(takings.extend({...named, checkIns: count, undos: count})),
  servers: z.array(
    z.object({...named, tables: count, covers: count, minSpendCents: cents}),
  ),
  flags: z.array(z.object({kind: flagKind, total: count, open: count})),
});
export type Report = z.infer<typeof report>;

export const summaryExport = z.enum([
  'revenue',
  'payments',
  'nights',
  'hours',
  'attendance',
  'promotions',
  'events',
  'ticket-sales',
  'top-guests',
  'new-guests',
  'staff',
  'servers',
  'flags',
]);
export type SummaryExport = z.infer<typeof summaryExport>;

export const rowExport = z.enum(['sales', 'check-ins', 'buyers']);
export type RowExport = z.infer<typeof rowExport>;

export type ExportName = SummaryExport | RowExport;

export const exportFileName = (name: ExportName, {from, to}: NightRange) =>
  `${name}-${from}-to-${to}.csv`;

export const reportRoutes = {
  read: route({
    method: 'GET',
    path: '/reports',
    summary: 'Read the venue, event, customer and staff reports',
    access: 'reports.read',
    query: nightRange,
    response: report,
  }),
  export: route({
    method: 'GET',
    path: '/reports/:name.csv',
    summary: 'Download a report, or its rows one by one, as CSV',
    access: 'reports.read',
    params: z.object({
      name: z.enum([...summaryExport.options, ...rowExport.options], 'invalid'),
    }),
    query: nightRange,
  }),
};
