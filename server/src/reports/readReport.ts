import type {Report} from '@ropeline/core/contract/reports';
import {HOUR} from '@ropeline/core/series';
import {previousRange} from '@ropeline/core/ranges';
import {union} from 'es-toolkit';
import type {Db} from '../db/database';
import {
  arrivalsByTime,
  attendanceByNight,
  crowdByNight,
  genderSplit,
  headcounts,
  NO_CROWD,
} from './attendance';
import {customerResults} from './customers';
import {eventResults, ticketSalesOverTime} from './events';
import type {Scope} from './scope';
import {flagCounts, serverResults, staffResults} from './staff';
import {
  allTakings,
  NO_TAKINGS,
  promotionRedemptions,
  revenueByTender,
  revenueByType,
  takingsBy,
} from './takings';

const sumsByNight = async (db: Db, scope: Scope) => ({
  takings: await takingsBy(db, scope, 'night'),
  attendance: await attendanceByNight(db, scope),
});

/** Only the nights on which something happened. */
const listNights = (
  {takings, attendance}: Awaited<ReturnType<typeof sumsByNight>>,
  crowds: Awaited<ReturnType<typeof crowdByNight>>,
) =>
  union([...takings.keys()], [...attendance.keys(), ...crowds.keys()])
    .sort()
    .map(night => ({
      night,
      ...(takings.get(night) ?? NO_TAKINGS),
      ...(crowds.get(night) ?? NO_CROWD),
      attendance: attendance.get(night) ?? 0,
    }));

export const nightResults = async (db: Db, scope: Scope) =>
  listNights(await sumsByNight(db, scope), await crowdByNight(db, scope));

const totalsOf = async (db: Db, scope: Scope) => ({
  ...(await allTakings(db, scope)),
  ...(await headcounts(db, scope)),
});

const readSums = async (db: Db, scope: Scope, now: Date) => {
  const totals = await totalsOf(db, scope);
  const {ticket, guestList, reservation, ga} = totals;
  return {
    totals,
    previous: await totalsOf(db, {...scope, ...previousRange(scope)}),
    revenueByType: await revenueByType(db, scope),
    revenueByTender: await revenueByTender(db, scope),
    nights: await sumsByNight(db, scope),
    attendanceBySource: {ticket, guest_list: guestList, reservation, ga},
    attendanceByHour: await arrivalsByTime(db, scope, HOUR),
    gender: await genderSplit(db, scope, totals),
    promotions: await promotionRedemptions(db, scope),
    events: await eventResults(db, scope, now),
    staff: await staffResults(db, scope),
    servers: await serverResults(db, scope),
    flags: await flagCounts(db, scope),
  };
};

export const readReport = async (
  db: Db,
  scope: Scope,
  now: Date,
): Promise<Report> => {
  const [sums, customers, ticketSales, crowds] = await Promise.all([
    // One snapshot, so that the parts add up while the doors are selling.
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(trx => readSums(trx, scope, now)),
    // These read the most rows, so they run alongside.
    customerResults(db, scope),
    ticketSalesOverTime(db, scope),
    crowdByNight(db, scope),
  ]);
  const nights = listNights(sums.nights, crowds);
  return {
    from: scope.from,
    to: scope.to,
    ...sums,
    nights,
    customers,
    ticketSales,
  };
};
