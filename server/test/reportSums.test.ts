import {randomUUID} from 'node:crypto';
import {
  checkInSource,
  saleKind,
  saleStatus,
} from '@ropeline/core/contract/enums';
import {addNights, nightOf, nightStart} from '@ropeline/core/nights';
import {groupBy, mapValues, pickBy, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {parseCsv} from '../../test/support/csv';
import {openVenue} from '../../test/support/venue';
import {insertRows, updateRows} from '../src/db/bulk';
import {useServer} from './useServer';

const server = useServer();

const NIGHTS = 6;
const second = fc.noBias(fc.nat(NIGHTS * 86_400));
const many = shape =>
  fc.array(fc.record({second, ...shape}), {minLength: 150, maxLength: 250});

const nights = fc.record({
  sales: many({
    kind: fc.constantFrom(...saleKind.options),
    method: fc.constantFrom('cash', 'card'),
    heads: fc.integer({min: 1, max: 6}),
    amountCents: fc.integer({min: 0, max: 3_000_000_000}),
    discountCents: fc.nat(5000),
    firstStatus: fc.constantFrom(...saleStatus.options),
    status: fc.constantFrom('paid', ...saleStatus.options),
    movedBy: fc.constantFrom(0, 0, 0, 1),
  }),
  checkIns: many({
    source: fc.constantFrom(...checkInSource.options),
    claimed: fc.integer({min: 1, max: 6}),
    undone: fc.constantFrom(false, false, false, true),
  }),
  passages: many({delta: fc.constantFrom(-1, -1, 1)}),
});

/** Writes each row as it first was, and then as it ended. */
const play = async (club, first, drawn) => {
  const {venue} = club;
  const {sales, checkIns, passages} = mapValues(drawn, rows =>
    rows.map(({second, ...row}) => {
      const at = new Date(nightStart(first, venue).getTime() + second * 1000);
      return {
        ...row,
        id: randomUUID(),
        memberId: club.owner.member.id,
        night: nightOf(at, venue),
        at,
      };
    }),
  );
  const ended = {
    passages,
    sales: sales.map(sale => ({
      ...sale,
      night: addNights(sale.night, sale.movedBy),
    })),
    checkIns: checkIns.map(row => ({
      ...row,
      count: row.undone ? 0 : row.claimed,
    })),
  };
  const writes = [
    insertRows(
      'sales',
      venue.id,
      sales.map(({at, firstStatus, movedBy, ...sale}) => ({
        ...sale,
        createdAt: at,
        status: firstStatus,
      })),
    ),
    insertRows(
      'checkIns',
      venue.id,
      checkIns.map(row => ({
        ...row,
        refId: row.source === 'ga' ? null : randomUUID(),
        count: row.claimed,
        undone: false,
      })),
    ),
    insertRows('passages', venue.id, passages),
    updateRows(
      'sales',
      venue.id,
      ended.sales.map(({id, night, status}) => ({id, night, status})),
    ),
    updateRows(
      'checkIns',
      venue.id,
      ended.checkIns.map(({id, count, undone}) => ({id, count, undone})),
    ),
  ];
  for (const write of writes) await club.write(trx => write.execute(trx));
  return ended;
};

const sumsBy = (rows, keyOf, column) =>
  pickBy(
    mapValues(groupBy(rows, keyOf), group => sumBy(group, row => row[column])),
    sum => sum !== 0,
  );

const peakOf = moves => {
  const minuteOf = move => Math.floor(move.at / 60_000);
  const insideAfter = last =>
    sumBy(
      moves.filter(move => minuteOf(move) <= minuteOf(last)),
      move => move.count ?? move.delta,
    );
  return Math.max(0, ...moves.map(insideAfter));
};

test.each([
  ['America/New_York', '06:00', 'USD', 100, '2027-03-10'],
  ['America/New_York', '04:30', 'JPY', 1, '2027-11-03'],
  ['Australia/Lord_Howe', '06:00', 'KWD', 1000, '2027-03-31'],
  ['Asia/Kathmandu', '00:00', 'JPY', 1, '2027-01-10'],
])(
  'reports equal a naive sum in %s, cut-off %s, in %s',
  async (timezone, nightCutoff, currency, minorUnits, first) => {
    const [from, to] = [addNights(first, 2), addNights(first, 4)];
    const clock = new Intl.DateTimeFormat('sv', {
      timeZone: timezone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const hourOf = ({at}) => `${clock.format(at).slice(11, 13)}:00`;
    const boughtOn = ({at}) => {
      const [date, time] = clock.format(at).split(' ');
      return addNights(date, time < nightCutoff ? -1 : 0);
    };

    const agrees = async drawn => {
      const club = await openVenue(server, {timezone, nightCutoff, currency});
      const all = await play(club, first, drawn);
      const {sales, checkIns, passages} = mapValues(all, rows =>
        rows.filter(({night}) => night >= from && night <= to),
      );
      const isPaid = sale => sale.status === 'paid';
      const amountOf = sale => sale.amountCents;
      const paid = sales.filter(isPaid);
      const report = await club.owner.get(`/reports?from=${from}&to=${to}`);
      const revenues = takings =>
        pickBy(
          mapValues(takings, sums => sums.revenueCents),
          Boolean,
        );

      expect(report.totals).toMatchObject({
        sales: paid.length,
        revenueCents: sumBy(paid, amountOf),
        discountCents: sumBy(paid, sale => sale.discountCents),
        refundCents: sumBy(
          sales.filter(sale => sale.status === 'refunded'),
          amountOf,
        ),
        attendance: sumBy(checkIns, row => row.count),
      });
      expect(report.previous.revenueCents).toBe(
        sumBy(
          all.sales.filter(sale => isPaid(sale) && sale.night < from),
          amountOf,
        ),
      );
      expect(revenues(report.revenueByType)).toEqual(
        sumsBy(paid, sale => sale.kind, 'amountCents'),
      );
      expect(revenues(report.revenueByTender)).toEqual(
        sumsBy(paid, sale => sale.method, 'amountCents'),
      );
      expect(pickBy(report.attendanceBySource, Boolean)).toEqual(
        sumsBy(checkIns, row => row.source, 'count'),
      );
      expect(sumsBy(report.attendanceByHour, row => row.time, 'count')).toEqual(
        sumsBy(checkIns, hourOf, 'count'),
      );
      expect(
        sumsBy(report.ticketSales, row => row.night, 'revenueCents'),
      ).toEqual(
        sumsBy(
          paid.filter(sale => sale.kind.endsWith('ticket')),
          boughtOn,
          'amountCents',
        ),
      );

      expect(report.nights).toHaveLength(3);
      for (const figures of report.nights) {
        const thatNight = rows =>
          rows.filter(row => row.night === figures.night);
        const expected = {
          revenueCents: sumBy(thatNight(paid), amountOf),
          attendance: sumBy(thatNight(checkIns), row => row.count),
          peakInside: peakOf(thatNight([...checkIns, ...passages])),
        };
        expect(figures).toMatchObject(expected);
        expect(
          await club.owner.get(`/dashboard?night=${figures.night}`),
        ).toMatchObject(expected);
      }

      for (const name of ['sales', 'revenue', 'payments', 'nights', 'staff']) {
        const rows = parseCsv(
          await club.owner.get(`/reports/${name}.csv?from=${from}&to=${to}`),
        );
        expect(
          sumBy(rows, row => Math.round(row.Revenue * minorUnits)),
          name,
        ).toBe(report.totals.revenueCents);
      }
    };
    await fc.assert(fc.asyncProperty(nights, agrees), {
      seed: 2027,
      numRuns: 3,
      endOnFailure: true,
    });
  },
);
