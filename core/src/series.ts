import {groupBy, range, sum, sumBy} from 'es-toolkit';
import type {ArrivalsByTime, NightRange} from './contract/reports';
import {addNights, DAY_MINUTES, MINUTE_MS, minutesIntoNight} from './nights';
import {nightsIn} from './ranges';

export const HALF_HOUR = 30;
export const HOUR = 60;

const SHORTEST_AXIS_MINUTES = 4 * HOUR;
const MOST_SINGLE_NIGHTS = 92;

/** 90 is "01:30". */
export const clockTimeAt = (minuteOfDay: number) =>
  new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);

/** Every step from the first arrival to the last, in the night's order. */
export const timesSpanning = (
  arrivals: ArrivalsByTime,
  stepMinutes: number,
  nightCutoff: string,
) => {
  if (arrivals.length === 0) return [];
  const intoNight = (time: string) => minutesIntoNight(time, nightCutoff);
  const night = range(0, DAY_MINUTES, stepMinutes)
    .map(clockTimeAt)
    .sort((a, b) => intoNight(a) - intoNight(b));
  const used = arrivals.map(({time}) => night.indexOf(time));
  const first = Math.min(...used);
  return night.slice(
    first,
    Math.max(
      Math.max(...used) + 1,
      first + SHORTEST_AXIS_MINUTES / stepMinutes,
    ),
  );
};

export const arrivalsAt = (arrivals: ArrivalsByTime, time: string) =>
  arrivals.find(step => step.time === time)?.count ?? 0;

/** Sums rows for each night of a range, or for each month of a long one. */
export const overTime = <Row extends {night: string}>(
  rows: Row[],
  nights: NightRange,
  valueOf: (row: Row) => number,
) => {
  const monthly = nightsIn(nights) > MOST_SINGLE_NIGHTS;
  const startOf = (night: string) =>
    monthly ? `${night.slice(0, 7)}-01` : night;
  const grouped = groupBy(rows, row => startOf(row.night));
  const periods = [];
  for (
    let start = startOf(nights.from);
    start <= nights.to;
    start = startOf(addNights(start, monthly ? 31 : 1))
  ) {
    periods.push({start, value: sumBy(grouped[start] ?? [], valueOf)});
  }
  return {monthly, periods};
};

/** Whole percentages that add up to 100, by largest remainder. */
export const percentShares = (values: number[]) => {
  const whole = sum(values);
  if (whole === 0) return values.map(() => 0);
  const shares = values.map(value => ({
    percent: Math.floor((value * 100) / whole),
    remainder: (value * 100) % whole,
  }));
  const roundedUp = [...shares]
    .sort((a, b) => b.remainder - a.remainder)
    .slice(0, 100 - sumBy(shares, share => share.percent));
  return shares.map(share => share.percent + Number(roundedUp.includes(share)));
};

/** Null when there is nothing to compare with. */
export const percentChange = (value: number, before: number) =>
  before > 0 ? Math.round(((value - before) / before) * 100) : null;
