import {instantInNight} from '@ropeline/core/nights';
import {hashTicketCode, newTicketCode} from '@ropeline/core/ticketCodes';
import {sql} from 'kysely';
import {matchCustomer} from '../../server/src/customers/matchCustomers';
import {FRIDAY, friday} from './times';

// Rows for Friday night, written straight into a club from `openVenue`.

const addPerson = (club, name, phone) =>
  club.write(trx => matchCustomer(trx, club.venue.id, {name, phone}));

export const addEvent = async (
  club,
  {priceCents = 3000, quantity = 100, ...fields} = {},
) => {
  const event = await club.insert('events', {
    name: 'Friday Live',
    night: FRIDAY,
    startsAt: friday('22:00'),
    endsAt: friday('04:00'),
    status: 'on_sale',
    ...fields,
  });
  const ticketType = await club.insert('ticketTypes', {
    eventId: event.id,
    name: 'General',
    priceCents,
    quantity,
  });
  return {...event, ticketType};
};

/** A pre-sold ticket with its paid Sale. */
export const addTicket = async (
  club,
  event,
  {name = 'Ticket Holder', phone = null, ...fields} = {},
) => {
  const {customerId, searchText} = await addPerson(club, name, phone);
  const shared = {
    eventId: event.id,
    ticketTypeId: event.ticketType.id,
    customerId,
    createdAt: friday('12:00'),
  };
  const sale = await club.insert('sales', {
    ...shared,
    night: event.night,
    kind: 'presale_ticket',
    heads: 1,
    amountCents: event.ticketType.priceCents,
    method: 'card',
    status: fields.status === 'refunded' ? 'refunded' : 'paid',
  });
  const code = newTicketCode();
  return club.insert('tickets', {
    ...shared,
    origin: 'presale',
    saleId: sale.id,
    code,
    codeHash: hashTicketCode(code),
    buyerName: name,
    buyerPhone: phone,
    searchText,
    ...fields,
  });
};

export const addEntry = async (
  club,
  {name = 'List Guest', phone = null, ...fields} = {},
) =>
  club.insert('guestEntries', {
    ...(await addPerson(club, name, phone)),
    night: FRIDAY,
    partySize: 4,
    createdAt: friday('12:00'),
    ...fields,
  });

export const addReservation = async (
  club,
  {
    name = 'Table Guest',
    phone = null,
    night = FRIDAY,
    time = '23:00',
    ...fields
  } = {},
) => {
  const start = instantInNight(night, time, club.venue);
  const hold = sql`tstzrange(${start}, ${start}::timestamptz + interval '2 hours')`;
  return club.insert('reservations', {
    ...(await addPerson(club, name, phone)),
    night,
    time,
    hold,
    partySize: 6,
    createdAt: friday('12:00'),
    ...fields,
  });
};

/** Friday 22:00–02:00, men 20 and women 10. */
export const addCover = (club, fields = {}) =>
  club.insert('coverSchedules', {
    daysOfWeek: [5],
    fromTime: '22:00',
    toTime: '02:00',
    priceMenCents: 2000,
    priceWomenCents: 1000,
    appliesTo: 'both',
    ...fields,
  });

export const addPromotion = (club, fields = {}) =>
  club.insert('promotions', {
    name: 'Half price',
    kind: 'percent',
    value: 50,
    validFrom: FRIDAY,
    validTo: FRIDAY,
    ...fields,
  });
