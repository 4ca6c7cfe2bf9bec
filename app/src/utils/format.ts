import type {Venue} from '@ropeline/core/contract/venues';
import {formatAmount} from '@ropeline/core/money';
import {wallClock, type Instant} from '@ropeline/core/nights';
import {formatPhone} from '@ropeline/core/phones';
import {memoize} from 'es-toolkit';
import moment from 'moment';

const counts = new Intl.NumberFormat('en');

const dayFormat = (pattern: string) =>
  memoize((day: string) => moment.utc(day).format(pattern));

const night = dayFormat('ddd, MMM D');
export const formatDate = dayFormat('MMM D, YYYY');

/** How a venue's values are written. Each is cheap enough for a list row. */
export const formatsFor = ({
  currency,
  timezone,
  country,
}: Pick<Venue, 'currency' | 'timezone' | 'country'>) => ({
  /** "$1,250.00" */
  money: (amount: number) => formatAmount(amount, currency),
  /** "1,250" */
  count: (count: number) => counts.format(count),
  /** "Fri, Jan 15" */
  night,
  /** A night with its year: "Jan 15, 2027" */
  date: formatDate,
  /** "Sun" for 0 */
  weekday: (day: number) => moment.weekdaysShort(day),
  /** "23:05" on the venue's clock */
  time: (at: Instant) => wallClock(at, timezone).time,
  /** "Sat, Jan 16, 01:30" on the venue's clock */
  dateTime: (at: Instant) => {
    const local = wallClock(at, timezone);
    return `${night(local.date)}, ${local.time}`;
  },
  phone: (e164: string) => formatPhone(e164, country),
});

export type Formats = ReturnType<typeof formatsFor>;

/** "T4 · 6 guests", leaving out what is missing. */
export const joinDetails = (
  ...details: (string | false | null | undefined)[]
) => details.filter(Boolean).join(' · ');
