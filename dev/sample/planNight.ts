import {randomUUID} from 'node:crypto';
import type {Member, Venue} from '@ropeline/core/contract/venues';
import {
  DAY_MS,
  instantInNight,
  MINUTE_MS,
  weekdayOf,
} from '@ropeline/core/nights';
import type {Role} from '@ropeline/core/permissions';
import {searchTextOf} from '@ropeline/core/search';
import {hashTicketCode, newTicketCode} from '@ropeline/core/ticketCodes';
import {differenceBy, pick} from 'es-toolkit';
import {matchCustomers} from '../../server/src/customers/matchCustomers';
import {insertRows} from '../../server/src/db/bulk';
import type {Db} from '../../server/src/db/database';
import type {Dice} from './dice';
import {REGULARS, someGuests} from './people';

export type SampleNight = {
  venue: Venue;
  night: string;
  opensAt: Date;
  closesAt: Date;
  now: Date;
  /** About how many tickets it sells. Its other crowds follow from that. */
  size: number;
  dice: Dice;
  someone: (role: Role) => Member;
};

const EVENT_NAMES = [
  ['Sunday Service', 'Slow Burn'],
  ['Industry Night', 'Open Decks'],
  ['Vinyl Only', 'Low End Theory'],
  ['Salsa Social', 'Midweek Disco'],
  ['Afro House Ritual', 'Neon Garden'],
  ['Midnight Frequency', 'Golden Hour', 'Basement Tapes'],
  ['Ember Saturdays', 'Disco Inferno', 'Solstice'],
];

const TICKET_TYPES = [
  {name: 'Early bird', priceCents: 1500, quantity: 40},
  {name: 'General', priceCents: 2500, quantity: 300},
  {name: 'VIP', priceCents: 6000, quantity: 60},
] as const;

const sellTickets = async (
  trx: Db,
  {venue, night, opensAt, closesAt, now, size, dice, someone}: SampleNight,
) => {
  const eventId = randomUUID();
  const name = dice.oneOf(EVENT_NAMES[weekdayOf(night)] ?? []);
  const description =
    'Two rooms, resident DJs and a guest headliner. 21+ with ID.';
  const typeAt = (position: 0 | 1 | 2) => ({
    ...TICKET_TYPES[position],
    id: randomUUID(),
    eventId,
    position,
  });
  const [earlyBird, general, vip] = [typeAt(0), typeAt(1), typeAt(2)];
  await insertRows('events', venue.id, [
    {
      id: eventId,
      name,
      searchText: searchTextOf(name, null),
      description,
      night,
      startsAt: opensAt,
      endsAt: closesAt,
      status: 'on_sale',
    },
  ]).execute(trx);
  await insertRows('ticketTypes', venue.id, [earlyBird, general, vip]).execute(
    trx,
  );

  const buyers = await matchCustomers(trx, venue.id, someGuests(dice, size));
  const purchases = buyers.map(
    ({name: buyerName, phone, searchText, customerId}, index) => {
      const type =
        index < earlyBird.quantity
          ? earlyBird
          : dice.oneOf([general, general, general, general, vip]);
      const daysAhead = 12 * (1 - index / buyers.length) ** 2;
      const createdAt = new Date(
        Math.min(opensAt.getTime(), now.getTime()) - daysAhead * DAY_MS,
      );
      const [orderId, saleId, code] = [
        randomUUID(),
        randomUUID(),
        newTicketCode(),
      ];
      const buyer = {
        eventId,
        customerId,
        createdAt,
        origin: 'presale',
        buyerName,
        buyerPhone: phone,
        buyerEmail: `${searchText.split(' ', 2).join('.')}@example.com`,
        promoterMemberId: dice.chance(0.15) ? someone('promoter').id : null,
      } as const;
      return {
        order: {
          ...buyer,
          id: orderId,
          submission: orderId,
          status: 'issued' as const,
          heldUntil: createdAt,
          lines: [
            {
              ticketTypeId: type.id,
              ...pick(type, ['name', 'priceCents']),
              quantity: 1,
            },
          ],
        },
        sale: {
          id: saleId,
          eventId,
          customerId,
          createdAt,
          ticketTypeId: type.id,
          night,
          kind: 'presale_ticket',
          heads: 1,
          amountCents: type.priceCents,
          method: 'card',
          status: 'paid',
        } as const,
        ticket: {
          ...buyer,
          ticketTypeId: type.id,
          orderId,
          saleId,
          code,
          codeHash: hashTicketCode(code),
          searchText,
        },
      };
    },
  );
  await insertRows(
    'orders',
    venue.id,
    purchases.map(({order}) => order),
  ).execute(trx);
  await insertRows(
    'sales',
    venue.id,
    purchases.map(({sale}) => sale),
  ).execute(trx);
  await insertRows(
    'tickets',
    venue.id,
    purchases.map(({ticket}) => ticket),
  ).execute(trx);
};

const listGuests = async (
  trx: Db,
  {venue, night, now, size, dice, someone}: SampleNight,
) => {
  const guests = await matchCustomers(
    trx,
    venue.id,
    differenceBy(
      someGuests(dice, Math.ceil(size / 5)),
      REGULARS.slice(1),
      guest => guest.phone,
    ),
  );
  const entries = guests.map(guest => {
    const comp = dice.chance(0.35);
    return {
      ...guest,
      night,
      comp,
      createdAt: now,
      partySize: dice.oneOf([1, 1, 2, 2, 3, 4, 6]),
      compUntil: comp && dice.chance(0.3) ? '00:30' : null,
      promoterMemberId: dice.chance(0.4) ? someone('promoter').id : null,
      note: dice.chance(0.2)
        ? dice.oneOf(['Birthday', 'Friend of the DJ', 'Press', 'Coming late'])
        : '',
    };
  });
  await insertRows('guestEntries', venue.id, entries).execute(trx);
};

const bookTables = async (
  trx: Db,
  {venue, night, now, size, dice, someone}: SampleNight,
) => {
  const tables = await trx
    .selectFrom('tables')
    .selectAll()
    .where('venueId', '=', venue.id)
    .where('retired', '=', false)
    .execute();
  const guests = await matchCustomers(
    trx,
    venue.id,
    someGuests(dice, tables.length),
  );
  const reservations = tables.flatMap((table, index) => {
    const guest = guests[index];
    if (!guest || !dice.chance(size / 250)) return [];
    const time = dice.oneOf([
      '22:00',
      '22:30',
      '23:00',
      '23:30',
      '00:00',
      '00:30',
    ]);
    const start = instantInNight(night, time, venue);
    const end = new Date(start.getTime() + 120 * MINUTE_MS);
    return {
      ...guest,
      night,
      time,
      tableId: table.id,
      createdAt: now,
      hold: `[${start.toISOString()},${end.toISOString()})`,
      partySize: dice.between(2, table.capacity),
      serverMemberId: someone('server').id,
      minSpendCents: table.capacity * 10_000,
      depositCents: dice.chance(0.6) ? table.capacity * 2500 : 0,
      status: dice.oneOf(['booked', 'confirmed', 'confirmed'] as const),
      note: dice.chance(0.25)
        ? dice.oneOf(['Sparklers at midnight', 'Tequila only', 'Office party'])
        : '',
    };
  });
  if (reservations.length > 0)
    await insertRows('reservations', venue.id, reservations).execute(trx);
};

/** What is known before the doors open: the event, its buyers, the list and the tables. */
export const planNight = async (trx: Db, night: SampleNight) => {
  await sellTickets(trx, night);
  await listGuests(trx, night);
  await bookTables(trx, night);
};
