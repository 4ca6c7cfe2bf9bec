import type {Report} from '@ropeline/core/contract/reports';
import {HOUR} from '@ropeline/core/series';
import {previousRange} from '@ropeline/core/ranges';
import {union} from 'es-toolkit';
import type {Db} from '../db/database';
import {
  arrivalsByTime,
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

/** Only the nights on which something happened. */
export const nightResults = async (db: Db, scope: Scope) => {
  const takings = await takingsBy(db, scope, 'night');
  const crowds = await crowdByNight(db, scope);
  return union([...takings.keys()], [...crowds.keys()])
    .sort()
    .map(night => ({
      night,
      ...(takings.get(night) ?? NO_TAKINGS),
      ...(crowds.get(night) ?? NO_CROWD),
    }));
};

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
    nights: await nightResults(db, scope),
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
  const [sums, customers, ticketSales] = await Promise.all([
    // One snapshot, so that the parts add up while the doors are selling.
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(trx => readSums(trx, scope, now)),
    // These two read every row, so they run alongside.
    customerResults(db, scope),
    ticketSalesOverTime(db, scope),
  ]);
  return {from: scope.from, to: scope.to, ...sums, customers, ticketSales};
};
