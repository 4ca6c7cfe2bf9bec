import {
  addNights,
  fromWallClock,
  instantInNight,
  nightOf,
  nightsBetween,
  toMillis,
  wallClock,
  type VenueClock,
} from './nights';

type Span = {startsAt: string; endsAt: string};

/** An event's times as people give them. */
type Hours = {
  night: string;
  startTime: string;
  endTime: string;
  /** Null ends when the clock next shows `endTime`. */
  endDate: string | null;
};

export const spanOf = (hours: Hours, venue: VenueClock): Span => {
  const {night, startTime, endTime} = hours;
  const start = instantInNight(night, startTime, venue);
  const {date} = wallClock(start, venue.timezone);
  const endDate = hours.endDate ?? addNights(date, endTime > startTime ? 0 : 1);
  return {
    startsAt: start.toISOString(),
    endsAt: fromWallClock(endDate, endTime, venue.timezone).toISOString(),
  };
};

export const hoursOf = ({startsAt, endsAt}: Span, venue: VenueClock): Hours => {
  const end = wallClock(endsAt, venue.timezone);
  const hours = {
    night: nightOf(startsAt, venue),
    startTime: wallClock(startsAt, venue.timezone).time,
    endTime: end.time,
    endDate: null,
  };
  const implied = wallClock(spanOf(hours, venue).endsAt, venue.timezone);
  return implied.date === end.date ? hours : {...hours, endDate: end.date};
};

type SaleWindow = {saleStart: string | null; saleEnd: string | null};

/** An event's times on another night, as the venue's wall clock shows them. */
export const timesOnNight = <Type extends SaleWindow>(
  event: Span & {ticketTypes: Type[]},
  night: string,
  venue: VenueClock,
) => {
  const nights = nightsBetween(nightOf(event.startsAt, venue), night);
  const move = (at: string) => {
    const {date, time} = wallClock(at, venue.timezone);
    return fromWallClock(
      addNights(date, nights),
      time,
      venue.timezone,
    ).toISOString();
  };
  // A span within a clock change's hour can collapse. It keeps its length then.
  const moveEnd = (start: string | null, end: string) =>
    !start || move(start) < move(end)
      ? move(end)
      : new Date(
          toMillis(move(start)) + toMillis(end) - toMillis(start),
        ).toISOString();

  return {
    startsAt: move(event.startsAt),
    endsAt: moveEnd(event.startsAt, event.endsAt),
    ticketTypes: event.ticketTypes.map(type => ({
      ...type,
      saleStart: type.saleStart && move(type.saleStart),
      saleEnd: type.saleEnd && moveEnd(type.saleStart, type.saleEnd),
    })),
  };
};
