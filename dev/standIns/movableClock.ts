import {toMillis, type Instant} from '@ropeline/core/nights';

/** A clock that runs on from wherever it is set. */
export const movableClock = (start: Instant = Date.now()) => {
  let offset = toMillis(start) - Date.now();
  return {
    now: () => new Date(Date.now() + offset),
    set: (at: Instant) => void (offset = toMillis(at) - Date.now()),
    advance: (millis: number) => void (offset += millis),
  };
};
