import {
  addNights,
  DAY_MINUTES,
  MINUTE_MS,
  minutesIntoNight,
} from '@ropeline/core/nights';
import {clockTimeAt} from '@ropeline/core/series';
import {sortBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {onWallClock, total, within, type Scope} from './scope';

export const ATTENDANCE = total('ticket + guest_list + reservation + ga');

/** People by entrance. Men and women are those of general admission. */
export const headcounts = (db: Db, scope: Scope) =>
  db
    .selectFrom('doorTotals')
    .where(within(scope))
    .select([
      ATTENDANCE.as('attendance'),
      total('ticket').as('ticket'),
      total('guest_list').as('guestList'),
      total('reservation').as('reservation'),
      total('ga').as('ga'),
      total('men').as('men'),
      total('women').as('women'),
    ])
    .executeTakeFirstOrThrow();

export const attendanceByNight = async (db: Db, scope: Scope) => {
  const rows = await db
    .selectFrom('doorTotals')
    .where(within(scope))
    .select(['night', ATTENDANCE.as('attendance')])
    .groupBy('night')
    .execute();
  return new Map(rows.map(row => [row.night, row.attendance]));
};

/** Gender is known from the counter's taps and from paid guest list covers. */
export const genderSplit = async (
  db: Db,
  scope: Scope,
  counted: {attendance: number; men: number; women: number},
) => {
  const charged = await db
    .selectFrom('saleTotals')
    .where(within(scope))
    .where('kind', '=', 'cover_guest_list')
    .where('status', '=', 'paid')
    .select([total('men').as('men'), total('women').as('women')])
    .executeTakeFirstOrThrow();
  const men = counted.men + charged.men;
  const women = counted.women + charged.women;
  return {
    men,
    women,
    notRecorded: Math.max(0, counted.attendance - men - women),
  };
};

/** The hour that a clock change repeats is counted as one. */
export const arrivalsByTime = async (
  db: Db,
  scope: Scope,
  stepMinutes: number,
) => {
  const minute = onWallClock(sql.ref('minute'), {
    ...scope,
    from: addNights(scope.from, -2),
    to: addNights(scope.to, 3),
  });
  const rows = await db
    .selectFrom('doorMinutes')
    .where(within(scope))
    .select([
      sql<number>`${minute} % ${DAY_MINUTES} / ${stepMinutes}`.as('step'),
      total('arrivals').as('count'),
    ])
    .groupBy('step')
    .having(total('arrivals'), '<>', 0)
    .execute();
  return sortBy(
    rows.map(({step, count}) => ({
      time: clockTimeAt(step * stepMinutes),
      count,
    })),
    [({time}) => minutesIntoNight(time, scope.venue.nightCutoff)],
  );
};

export const NO_CROWD = {attendance: 0, inside: 0, peakInside: 0, peakAt: null};

/** Inside is attendance, less those who went out and have not come back. */
export const crowdByNight = async (db: Db, scope: Scope) => {
  const rows = await db
    .selectFrom(
      db
        .selectFrom('doorMinutes')
        .where(within(scope))
        .select(['night', 'minute', 'arrivals', 'passages'])
        .select(
          sql`sum(arrivals + passages) over (
            partition by night order by minute rows unbounded preceding
          )`.as('inside'),
        )
        .as('minutes'),
    )
    .select([
      'night',
      total('arrivals').as('attendance'),
      sql<number>`greatest(0, sum(arrivals + passages))`.as('inside'),
      // The most inside, and of equal minutes the first.
      sql<[number, number]>`max(array[inside::int, -minute])`.as('peak'),
    ])
    .groupBy('night')
    .execute();
  return new Map(
    rows.map(({night, peak: [most, minute], ...counts}) => [
      night,
      {
        ...counts,
        peakInside: Math.max(0, most),
        peakAt: most > 0 ? new Date(-minute * MINUTE_MS).toISOString() : null,
      },
    ]),
  );
};
