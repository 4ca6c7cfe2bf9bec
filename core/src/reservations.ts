import type {ReservationStatus} from './contract/enums';
import {
  instantInNight,
  MINUTE_MS,
  nightEnd,
  nightOf,
  toMillis,
  wallClock,
  type Instant,
  type VenueClock,
} from './nights';

export const DEFAULT_HOLD_MINUTES = 120;

type Timing = {night: string; time: string; holdMinutes: number | null};
export type Hold = {startsAt: string; endsAt: string};

/** A hold with no length runs until the night's cut-off. */
export const holdOf = (
  {night, time, holdMinutes}: Timing,
  venue: VenueClock,
): Hold => {
  const start = instantInNight(night, time, venue);
  const minutesLeft =
    (nightEnd(night, venue).getTime() - start.getTime()) / MINUTE_MS;
  // A time that the clocks skip can land past the cut-off.
  const minutes = holdMinutes ?? Math.max(minutesLeft, 1);
  return {
    startsAt: start.toISOString(),
    endsAt: new Date(start.getTime() + minutes * MINUTE_MS).toISOString(),
  };
};

/** A hold includes its start and not its end. */
export const holdsOverlap = (a: Hold, b: Hold) =>
  a.startsAt < b.endsAt && b.startsAt < a.endsAt;

export const isOverCapacity = (partySize: number, capacity: number | null) =>
  capacity !== null && partySize > capacity;

/** These gave their table up, so no total includes them. */
export const GIVEN_UP: ReservationStatus[] = ['cancelled', 'no_show'];

/** Only a check-in seats a party, so the status never contradicts the door. */
export const statusesOpenTo = (arrivedCount: number): ReservationStatus[] =>
  arrivedCount > 0
    ? ['seated', 'completed']
    : ['confirmed', 'booked', 'no_show', 'cancelled'];

/**
 * Of the parties that hold a table, in order of time, the one to show: whoever
 * sat down last, else the next that is due, else the last that never came.
 */
export const partyAtTable = <Party extends Hold & {status: ReservationStatus}>(
  parties: Party[],
  now: Instant,
): Party | undefined =>
  parties.filter(({status}) => status === 'seated').pop() ??
  parties.find(({endsAt}) => toMillis(endsAt) > toMillis(now)) ??
  parties[parties.length - 1];

const USUAL_TIME = '22:00';
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** What a new reservation starts with. Late in the night, that is a walk-in. */
export const suggestedTime = (
  night: string,
  now: number,
  venue: VenueClock,
) => {
  const quarter = now - (now % QUARTER_HOUR_MS);
  const isUnderWay =
    nightOf(quarter, venue) === night &&
    quarter > instantInNight(night, USUAL_TIME, venue).getTime();
  return isUnderWay ? wallClock(quarter, venue.timezone).time : USUAL_TIME;
};
