import {expect} from '@playwright/test';
import {ROLES} from '@ropeline/core/permissions';
import {range} from 'es-toolkit';
import {SAMPLE_PASSWORD} from '../../dev/sample/people';
import {seedSampleClub} from '../../dev/sample/seedSampleClub';
import {membersOf} from '../../server/src/staff/members';
import {buyTickets, connectGateway} from '../support/checkout';
import {admit, arrive, cashCover, send} from '../support/operations';
import {
  addCover,
  addEntry,
  addEvent,
  addPromotion,
  addReservation,
  addTicket,
} from '../support/rows';
import {FRIDAY} from '../support/times';
import {openVenue, PASSWORD} from '../support/venue';

/** A venue as the catalogue needs it: a login for each role, and rows that those may open. */
const describeVenue = async ({db}, venue, password) => {
  const all = table =>
    db.selectFrom(table).selectAll().where('venueId', '=', venue.id);
  const tonight = table => all(table).where('night', '=', FRIDAY);
  const members = await membersOf(db, venue.id).execute();
  const event = await tonight('events')
    .where('status', '=', 'on_sale')
    .executeTakeFirst();
  const tickets = event
    ? await all('tickets').where('eventId', '=', event.id).execute()
    : [];
  const [ticket, ...unused] = tickets.filter(({status}) => status === 'valid');
  const reservation = await tonight('reservations')
    .where('status', 'in', ['booked', 'confirmed'])
    .orderBy('time')
    .executeTakeFirst();
  const sale = await tonight('sales')
    .where('kind', '=', 'cover_ga')
    .where('method', '=', 'cash')
    .where('status', '=', 'paid')
    .orderBy('discountCents', 'desc')
    .executeTakeFirst();
  const ownIds = {door: sale?.memberId, server: reservation?.serverMemberId};
  const memberAs = role => {
    const member = members.find(each =>
      ownIds[role] ? each.id === ownIds[role] : each.role === role,
    );
    return member && {...member, name: member.displayName};
  };

  return {
    logins: Object.fromEntries(
      ROLES.map(role => [role, {user: memberAs(role), venue, password}]),
    ),
    rows: {
      event,
      reservation,
      sale,
      ticket: ticket && {id: ticket.id, name: ticket.buyerName},
      customer: await all('customers')
        .orderBy('spendCents', 'desc')
        .executeTakeFirst(),
      draft: await all('events')
        .where('status', '=', 'draft')
        .executeTakeFirst(),
      cancelled: await all('events')
        .where('status', '=', 'cancelled')
        .executeTakeFirst(),
      unrefunded: await all('sales')
        .where('refundStatus', 'is not', null)
        .executeTakeFirst(),
      cashier: memberAs('door'),
      promoter: memberAs('promoter'),
    },
    usedCode: tickets.find(({status}) => status === 'checked_in')?.code,
    unusedCodes: unused.map(({code}) => code),
  };
};

export const sampleVenue = async server => {
  const {venue} = await seedSampleClub(server.services);
  return describeVenue(server, venue, SAMPLE_PASSWORD);
};

export const newVenue = async server => {
  const {venue} = await openVenue(server, {name: 'Night Owl'});
  return describeVenue(server, venue, PASSWORD);
};

const long = start =>
  `${start} Alexandria Wolfeschlegelsteinhausen-Featherstonehaugh de la Cruz`
    .slice(0, 60)
    .trim();

/** Names of 60 characters and amounts of seven figures. */
export const extremeVenue = async server => {
  const club = await openVenue(server, {name: long('The Grand')});
  const [door, waiter, promoter] = await Promise.all(
    ['door', 'server', 'promoter'].map(role =>
      club.hire(role, long(`Max ${role}`)),
    ),
  );
  await connectGateway(club);
  const event = await addEvent(club, {
    name: long('An Evening with'),
    priceCents: 123_456_789,
  });
  const tickets = await Promise.all(
    range(6).map(index =>
      addTicket(club, event, {
        name: long('Ana'),
        phone: `+1212555010${index}`,
        buyerEmail: `${long('ana').replaceAll(' ', '.')}@example.com`,
      }),
    ),
  );
  const entry = await addEntry(club, {
    name: long('Bo'),
    note: long('Friend of'),
    partySize: 250,
    promoterMemberId: promoter.member.id,
  });
  const table = await club.insert('tables', {
    label: 'Captain’s table 12',
    section: long('Terrace of'),
    capacity: 120,
  });
  await addReservation(club, {
    name: long('Cy'),
    note: long('Birthday of'),
    tableId: table.id,
    serverMemberId: waiter.member.id,
    minSpendCents: 123_456_789,
    depositCents: 100_000_000,
  });
  await addCover(club, {
    priceMenCents: 123_456_789,
    priceWomenCents: 100_000_000,
  });
  await addPromotion(club, {name: long('Friends of')});
  await send(
    door,
    admit(tickets[0]),
    admit(tickets[0]),
    arrive(entry, 125),
    cashCover(1, 0, 123_456_789),
  );
  await addEvent(club, {name: long('A Draft for'), status: 'draft'});
  const calledOff = await addEvent(club, {name: long('No Show by')});
  await buyTickets(server, calledOff, {quantity: 2});
  await club.owner.post(`/events/${calledOff.id}/cancel`);
  const refunds = `/events/${calledOff.id}/refunds`;
  await club.owner.post(refunds);
  await expect.poll(() => club.owner.get(refunds)).toMatchObject({failed: 2});
  return describeVenue(server, club.venue, PASSWORD);
};
