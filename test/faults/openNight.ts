import {MINUTE_MS, nightOf, wallClock} from '@ropeline/core/nights';
import {range} from 'es-toolkit';
import {connectGateway} from '../support/checkout';
import {
  addCover,
  addEntry,
  addEvent,
  addPromotion,
  addReservation,
  addTicket,
} from '../support/rows';
import {openVenue} from '../support/venue';

const PRESOLD = 1200;
const HOUR_MS = 60 * MINUTE_MS;
const inHours = hours => new Date(Date.now() + hours * HOUR_MS);

const several = async (count, make) => {
  const made = [];
  for (const index of range(count)) made.push(await make(index));
  return made;
};

/** A club in the middle of its night, whatever the time is. */
export const openNight = async office => {
  const club = await openVenue(office, {
    timezone: 'Etc/UTC',
    nightCutoff: wallClock(inHours(12), 'Etc/UTC').time,
  });
  const night = nightOf(Date.now(), club.venue);
  const event = await addEvent(club, {
    night,
    startsAt: inHours(-6),
    endsAt: inHours(6),
    quantity: 2000,
  });
  const phoneOf = index => `+1212555${String(index % 700).padStart(4, '0')}`;
  await connectGateway(club);

  return {
    club,
    night,
    event,
    onlineType: await club.insert('ticketTypes', {
      eventId: event.id,
      name: 'Online only',
      priceCents: 2500,
      quantity: 400,
    }),
    cover: await addCover(club, {
      daysOfWeek: range(7),
      fromTime: '00:00',
      toTime: '00:00',
    }),
    promotion: await addPromotion(club, {
      validFrom: night,
      validTo: night,
      maxUses: 300,
    }),
    // These were never charged at the gateway.
    presoldCents: PRESOLD * event.ticketType.priceCents,
    tickets: await several(PRESOLD, index =>
      addTicket(club, event, {phone: phoneOf(index)}),
    ),
    parties: [
      ...(await several(500, async index => [
        'guest_list',
        await addEntry(club, {night, phone: phoneOf(index)}),
      ])),
      ...(await several(50, async () => [
        'reservation',
        await addReservation(club, {night}),
      ])),
    ],
    staff: await several(6, () => club.hire('door')),
    /** What staff and buyers were shown, which the server must end up agreeing with. */
    shown: {
      operations: 0,
      cash: new Map(),
      cards: new Map(),
      taps: 0,
      passages: 0,
      arrivals: 0,
      admitted: new Set(),
      undone: new Set(),
      boughtCodes: [],
    },
  };
};
