import type {SummaryExport, Takings} from '@ropeline/core/contract/reports';
import {HOUR} from '@ropeline/core/series';
import type {Db} from '../db/database';
import {csvCells, csvText, type CsvColumns} from '../http/csv';
import {arrivalsByTime, genderSplit, headcounts} from './attendance';
import {customerResults} from './customers';
import {eventResults, ticketSalesOverTime} from './events';
import {inWords} from './inWords';
import {nightResults} from './readReport';
import type {Scope} from './scope';
import {flagCounts, serverResults, staffResults} from './staff';
import {promotionRedemptions, revenueByTender, revenueByType} from './takings';

const table = async <Row>(
  rows: Promise<Row[]>,
  columns: CsvColumns<NoInfer<Row>>,
) => csvText([await rows], columns);

const listed = async (takings: Promise<Record<string, Takings>>) =>
  Object.entries(await takings).map(([key, sums]) => ({key, ...sums}));

const attendanceRows = async (db: Db, scope: Scope) => {
  const counts = await headcounts(db, scope);
  return [{...counts, ...(await genderSplit(db, scope, counts))}];
};

const ticketTypeRows = async (db: Db, scope: Scope, now: Date) =>
  (await eventResults(db, scope, now)).flatMap(event => {
    const {count, scanned} = event.imported;
    const imported = {
      name: 'Sold elsewhere',
      sold: count,
      scanned,
      noShows: null,
      revenueCents: 0,
    };
    return [...event.types, ...(count > 0 ? [imported] : [])].map(type => ({
      event,
      ...type,
    }));
  });

const topGuestRows = async (db: Db, scope: Scope) => {
  const {topByVisits, topBySpend} = await customerResults(db, scope);
  return Object.entries({Visits: topByVisits, Spend: topBySpend}).flatMap(
    ([by, guests]) =>
      guests.map((guest, index) => ({by, rank: index + 1, ...guest})),
  );
};

/** Each report as a file, from the functions that the screens' figures come from. */
export const summaryExports = (
  db: Db,
  scope: Scope,
  now: Date,
): Record<SummaryExport, () => Promise<AsyncIterable<string>>> => {
  const {money, time} = csvCells(scope.venue);
  const takings: CsvColumns<Takings> = {
    Sales: row => row.sales,
    Heads: row => row.heads,
    Revenue: row => money(row.revenueCents),
    Discounts: row => money(row.discountCents),
    Refunds: row => money(row.refundCents),
    Currency: () => scope.venue.currency,
  };

  return {
    revenue: () =>
      table(listed(revenueByType(db, scope)), {
        Type: row => inWords(row.key),
        ...takings,
      }),
    payments: () =>
      table(listed(revenueByTender(db, scope)), {
        Method: row => inWords(row.key),
        ...takings,
      }),
    nights: () =>
      table(nightResults(db, scope), {
        Night: row => row.night,
        Attendance: row => row.attendance,
        'Peak inside': row => row.peakInside,
        'Peak time': row => time(row.peakAt),
        ...takings,
      }),
    hours: () =>
      table(arrivalsByTime(db, scope, HOUR), {
        Hour: row => row.time,
        Attendance: row => row.count,
      }),
    attendance: () =>
      table(attendanceRows(db, scope), {
        Attendance: row => row.attendance,
        Tickets: row => row.ticket,
        'Guest list': row => row.guestList,
        Reservations: row => row.reservation,
        'General admission': row => row.ga,
        Men: row => row.men,
        Women: row => row.women,
        'Gender not recorded': row => row.notRecorded,
      }),
    promotions: () =>
      table(promotionRedemptions(db, scope), {
        Promotion: row => row.name,
        ...takings,
      }),
    events: () =>
      table(ticketTypeRows(db, scope, now), {
        Night: row => row.event.night,
        Event: row => row.event.name,
        'Ticket type': row => row.name,
        Sold: row => row.sold,
        Scanned: row => row.scanned,
        'No-shows': row => row.noShows,
        Revenue: row => money(row.revenueCents),
      }),
    'ticket-sales': () =>
      table(ticketSalesOverTime(db, scope), {
        'Bought on': row => row.night,
        Tickets: row => row.tickets,
        Revenue: row => money(row.revenueCents),
      }),
    'top-guests': () =>
      table(topGuestRows(db, scope), {
        'Ranked by': row => row.by,
        Rank: row => row.rank,
        Guest: row => row.name,
        Visits: row => row.visits,
        Spend: row => money(row.spendCents),
      }),
    'new-guests': () =>
      table(Promise.all([customerResults(db, scope)]), {
        New: row => row.new,
        Returning: row => row.returning,
      }),
    staff: () =>
      table(staffResults(db, scope), {
        Member: row => row.name,
        'Check-ins': row => row.checkIns,
        Undos: row => row.undos,
        ...takings,
      }),
    servers: () =>
      table(serverResults(db, scope), {
        Server: row => row.name,
        Tables: row => row.tables,
        Covers: row => row.covers,
        'Minimum spend': row => money(row.minSpendCents),
      }),
    flags: () =>
      table(flagCounts(db, scope), {
        Flag: row => inWords(row.kind),
        Total: row => row.total,
        Open: row => row.open,
      }),
  };
};
