import moment from 'moment-timezone';

export type VenueClock = {timezone: string; nightCutoff: string};
export type Instant = Date | string | number;

export const MINUTE_MS = 60_000;
export const DAY_MINUTES = 24 * 60;
export const DAY_MS = DAY_MINUTES * MINUTE_MS;

export const toMillis = (at: Instant) => new Date(at).getTime();

/** What the venue's calendar and clock show at an instant. */
export const wallClock = (at: Instant, timezone: string) => {
  const millis = toMillis(at);
  // Reading the offset alone is many times quicker than building a moment.
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new Error(`Unknown time zone: ${timezone}`);
  const local = new Date(
    millis - zone.utcOffset(millis) * MINUTE_MS,
  ).toISOString();
  return {date: local.slice(0, 10), time: local.slice(11, 16)};
};

export const addNights = (night: string, count: number) =>
  new Date(toMillis(night) + count * DAY_MS).toISOString().slice(0, 10);

export const nightsBetween = (from: string, to: string) =>
  (toMillis(to) - toMillis(from)) / DAY_MS;

/** 0 is Sunday. */
export const weekdayOf = (night: string) => new Date(night).getUTCDay();

export const nightOf = (at: Instant, venue: VenueClock) => {
  const {date, time} = wallClock(at, venue.timezone);
  return time < venue.nightCutoff ? addNights(date, -1) : date;
};

export const fromWallClock = (date: string, time: string, timezone: string) =>
  moment.tz(`${date}T${time}`, timezone).toDate();

/** A time earlier than the cut-off is on the next calendar day. */
export const instantInNight = (
  night: string,
  time: string,
  venue: VenueClock,
) =>
  fromWallClock(
    time < venue.nightCutoff ? addNights(night, 1) : night,
    time,
    venue.timezone,
  );

export const nightStart = (night: string, venue: VenueClock) =>
  instantInNight(night, venue.nightCutoff, venue);

export const nightEnd = (night: string, venue: VenueClock) =>
  nightStart(addNights(night, 1), venue);

const minuteOfDay = (time: string) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/** Orders wall-clock times as a night does: 23:00 comes before 01:00. */
export const minutesIntoNight = (time: string, nightCutoff: string) =>
  (minuteOfDay(time) - minuteOfDay(nightCutoff) + DAY_MINUTES) % DAY_MINUTES;

/** Undefined for a zone that has no country, or several. */
export const countryOfZone = (timezone: string) => {
  const countries = moment.tz
    .countries()
    .filter(country => moment.tz.zonesForCountry(country).includes(timezone));
  return countries.length === 1 ? countries[0] : undefined;
};

export const isTimezone = (name: string) => moment.tz.zone(name)?.name === name;
