import {formatAmount} from '@ropeline/core/money';
import {DAY_MS, toMillis, wallClock} from '@ropeline/core/nights';
import type {PublicEvent} from './offer';

const BACKDROPS = 4;

const days = new Intl.DateTimeFormat('en', {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  year: 'numeric',
  timeZone: 'UTC',
});

/** "Fri, Jan 15, 2027 · 22:00" on the venue's clock. */
export const dayAndTime = (at: string, {timezone}: PublicEvent) => {
  const {date, time} = wallClock(at, timezone);
  return `${days.format(new Date(date))} · ${time}`;
};

export const priceText = (amountCents: number, {currency}: PublicEvent) =>
  amountCents === 0 ? 'Free' : formatAmount(amountCents, currency);

/** The head of every buyer's page and mail. */
export const posterOf = (event: PublicEvent) => {
  const {startsAt, endsAt, timezone} = event;
  const end =
    toMillis(endsAt) - toMillis(startsAt) < DAY_MS
      ? wallClock(endsAt, timezone).time
      : dayAndTime(endsAt, event);
  return {
    name: event.name,
    venueName: event.venueName,
    when: `${dayAndTime(startsAt, event)} – ${end}`,
    backdrop: parseInt(event.id.slice(0, 2), 16) % BACKDROPS,
  };
};
