import {maxBy, minBy, sortBy} from 'es-toolkit';
import type {Audience} from './contract/enums';
import {
  DAY_MINUTES,
  minutesIntoNight,
  nightOf,
  wallClock,
  weekdayOf,
  type Instant,
  type VenueClock,
} from './nights';

type Window = {fromTime: string; toTime: string};
type Slot = Window & {
  daysOfWeek: number[];
  specificDate: string | null;
  appliesTo: Audience;
};

/** Minutes since the cut-off. The start is included and the end is not. */
const spanOf = ({fromTime, toTime}: Window, nightCutoff: string) =>
  fromTime === toTime
    ? {start: 0, end: DAY_MINUTES}
    : {
        start: minutesIntoNight(fromTime, nightCutoff),
        end: minutesIntoNight(toTime, nightCutoff) || DAY_MINUTES,
      };

export const spansCutoff = (window: Window, nightCutoff: string) => {
  const {start, end} = spanOf(window, nightCutoff);
  return end <= start;
};

const audiencesMeet = (a: Audience, b: Audience) =>
  a === b || a === 'both' || b === 'both';

export const coversOverlap = (a: Slot, b: Slot, nightCutoff: string) => {
  const shareNight =
    a.specificDate || b.specificDate
      ? a.specificDate === b.specificDate
      : a.daysOfWeek.some(day => b.daysOfWeek.includes(day));
  const first = spanOf(a, nightCutoff);
  const second = spanOf(b, nightCutoff);
  return (
    shareNight &&
    audiencesMeet(a.appliesTo, b.appliesTo) &&
    first.start < second.end &&
    second.start < first.end
  );
};

/** The schedule in force at an instant, or none when no cover is set. */
export const coverAt = <Schedule extends Slot>(
  schedules: Schedule[],
  audience: Exclude<Audience, 'both'>,
  at: Instant,
  venue: VenueClock,
) => {
  const night = nightOf(at, venue);
  const minute = minutesIntoNight(
    wallClock(at, venue.timezone).time,
    venue.nightCutoff,
  );
  const startOf = (schedule: Schedule) =>
    spanOf(schedule, venue.nightCutoff).start;
  const hasStarted = (schedule: Schedule) => startOf(schedule) <= minute;
  const holdsNow = (schedule: Schedule) =>
    hasStarted(schedule) && minute < spanOf(schedule, venue.nightCutoff).end;

  const candidates = schedules.filter(schedule =>
    audiencesMeet(schedule.appliesTo, audience),
  );
  const dated = candidates.filter(schedule => schedule.specificDate === night);
  // Dated rows own their whole night, also outside their windows.
  if (dated.length > 0)
    return (
      dated.find(holdsNow) ??
      maxBy(dated.filter(hasStarted), startOf) ??
      minBy(dated, startOf)
    );
  return candidates.find(
    schedule =>
      !schedule.specificDate &&
      schedule.daysOfWeek.includes(weekdayOf(night)) &&
      holdsNow(schedule),
  );
};

/** A club's week ends with its weekend. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

/** Weekly rows and then dated ones, each as the nights and hours run. */
export const sortCovers = <Schedule extends Slot>(
  schedules: Schedule[],
  nightCutoff: string,
) =>
  sortBy(schedules, [
    ({specificDate}) => specificDate ?? '',
    ({daysOfWeek}) => WEEK.findIndex(day => daysOfWeek.includes(day)),
    schedule => spanOf(schedule, nightCutoff).start,
    'appliesTo',
  ]);
