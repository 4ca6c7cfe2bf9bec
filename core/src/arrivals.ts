import type {EntryStatus, ReservationStatus} from './contract/enums';
import {
  minutesIntoNight,
  wallClock,
  type Instant,
  type VenueClock,
} from './nights';

type Party = {night: string | null; partySize: number};

/** An all-time entry has no night of its own, and is never a no-show. */
export const entryStatusOf = (
  {night, partySize}: Party,
  arrivedCount: number,
  tonight: string,
): EntryStatus => {
  if (arrivedCount >= partySize) return 'arrived';
  if (arrivedCount > 0) return 'partial';
  return night !== null && night < tonight ? 'no_show' : 'expected';
};

export const isListedOn = ({night}: Pick<Party, 'night'>, listNight: string) =>
  night === null || night === listNight;

export const isFreeAt = (
  {comp, compUntil}: {comp: boolean; compUntil: string | null},
  at: Instant,
  {timezone, nightCutoff}: VenueClock,
) => {
  if (!comp || compUntil === null || compUntil === nightCutoff) return comp;
  return (
    minutesIntoNight(wallClock(at, timezone).time, nightCutoff) <
    minutesIntoNight(compUntil, nightCutoff)
  );
};

/** These reservations hold their table, and their guests may still arrive. */
export const isActiveReservation = (status: ReservationStatus) =>
  status === 'booked' || status === 'confirmed' || status === 'seated';
