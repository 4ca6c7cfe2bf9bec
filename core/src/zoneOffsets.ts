import moment from 'moment-timezone';
import {MINUTE_MS, toMillis} from './nights';

/**
 * A zone's clock changes between two dates, as minutes since 1970, and the
 * minutes that it is behind UTC before the first change and after each.
 */
export const zoneOffsets = (timezone: string, from: string, to: string) => {
  const zone = moment.tz.zone(timezone);
  if (!zone) throw new Error(`Unknown time zone: ${timezone}`);
  const periodAt = (millis: number) =>
    zone.untils.findIndex(until => until > millis);
  const first = periodAt(toMillis(from));
  const last = periodAt(toMillis(to));
  return {
    changes: zone.untils
      .slice(first, last)
      .map(until => Math.round(until / MINUTE_MS)),
    offsets: zone.offsets.slice(first, last + 1).map(Math.round),
  };
};
