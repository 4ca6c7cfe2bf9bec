import {
  addNights,
  fromWallClock,
  nightOf,
  nightsBetween,
  toMillis,
  wallClock,
  type VenueClock,
} from './nights';

type SaleWindow = {saleStart: string | null; saleEnd: string | null};

/** An event's times on another night, as the venue's wall clock shows them. */
export const timesOnNight = <Type extends SaleWindow>(
  event: {startsAt: string; endsAt: string; ticketTypes: Type[]},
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
