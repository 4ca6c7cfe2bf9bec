import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {buyTickets, connectGateway} from '../../test/support/checkout';
import {upload} from '../../test/support/imports';
import {
  admit,
  arrive,
  cashCover,
  seat,
  send,
} from '../../test/support/operations';
import {
  addEntry,
  addEvent,
  addReservation,
  addTicket,
} from '../../test/support/rows';
import {FRIDAY, SATURDAY, saturday} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {matchCustomers} from '../src/customers/matchCustomers';
import {useServer} from './useServer';

const server = useServer();
const ana = {name: 'Ana Díaz', phone: '+12125550142'};

test('the list pages by name and finds a customer by name or number', async () => {
  const club = await openVenue(server);
  const crowd = Array.from({length: 60}, () => ({name: '🎉', phone: null}));
  await club.write(trx => matchCustomers(trx, club.venue.id, [...crowd, ana]));

  const first = await club.owner.get('/customers');
  const second = await club.owner.get(`/customers?after=${first.next}`);
  expect(
    new Set([...first.items, ...second.items].map(({id}) => id)).size,
  ).toBe(61);
  expect(second.items).toHaveLength(11);
  for (const search of ['DIAZ ana', '555-0142'])
    expect(
      (await club.owner.get(`/customers?search=${search}`)).items,
    ).toMatchObject([ana]);
});

test('a profile has visits, spend and a history of tickets, lists and tables', async () => {
  const club = await openVenue(server);
  const {owner} = club;
  const ticket = await addTicket(club, await addEvent(club), ana);
  const allTime = await addEntry(club, {...ana, night: null});
  const table = await owner.post('/tables', {label: 'T1', capacity: 6});
  await addReservation(club, {...ana, night: '2027-01-22', tableId: table.id});
  await send(owner, admit(ticket), arrive(allTime, 1), arrive(allTime, 2));
  server.clock.set(saturday('23:00'));
  await send(owner, arrive(allTime, 4, {at: saturday('23:00')}));

  const path = `/customers/${ticket.customerId}`;
  expect(await owner.get(path)).toMatchObject({
    visits: 2,
    firstVisit: FRIDAY,
    lastVisit: SATURDAY,
    spendCents: 3000,
    allTime: true,
  });
  const [booked, latest, ...onFriday] = (await owner.get(`${path}/history`))
    .items;
  expect(booked).toMatchObject({
    source: 'reservation',
    place: 'T1',
    status: 'booked',
  });
  expect(latest).toMatchObject({
    source: 'guest_list',
    night: SATURDAY,
    arrivedCount: 4,
  });
  expect(onFriday.sort((a, b) => a.partySize - b.partySize)).toMatchObject([
    {source: 'ticket', place: 'Friday Live', status: 'checked_in'},
    {source: 'guest_list', night: FRIDAY, arrivedCount: 3},
  ]);
});

test('a mark shows through its last night, to a host and on a reservation', async () => {
  const club = await openVenue(server);
  const {owner} = club;
  const host = await club.hire('host');
  const {id, customerId} = await addReservation(club, ana);
  const path = `/customers/${customerId}/mark`;
  const mark = {kind: 'banned', reason: 'Fight', lastNight: FRIDAY};
  const lookUp = async (query = '') =>
    (await host.get(`/customers/lookup?phone=(212) 555-0142${query}`)).customer;

  expect(
    (await owner.call('PUT', path, {...mark, lastNight: '2027-01-14'})).status,
  ).toBe(400);
  await owner.put(path, mark);
  expect(await lookUp()).toEqual({
    ...ana,
    id: customerId,
    venueId: club.venue.id,
    visits: 0,
    lastVisit: null,
    mark,
  });
  expect((await lookUp(`&night=${SATURDAY}`)).mark).toBeNull();
  expect((await host.get(`/reservations/${id}`)).mark).toEqual(mark);
  expect((await owner.get('/customers?mark=banned')).items).toHaveLength(1);
  expect((await owner.get('/customers?mark=vip')).items).toEqual([]);

  server.clock.set(saturday('06:00'));
  expect((await owner.get('/customers?mark=banned')).items).toEqual([]);
  await owner.put(path, {kind: 'vip', reason: 'Made up'});
  expect((await lookUp()).mark.kind).toBe('vip');
  await owner.delete(path);
  expect((await lookUp()).mark).toBeNull();
});

test('a look-up finds nobody by half a number, or in another venue', async () => {
  const [club, other] = [await openVenue(server), await openVenue(server)];
  await addEntry(club);
  await addEntry(other, ana);
  for (const phone of ['', '212', '2125550142'])
    expect(await club.owner.get(`/customers/lookup?phone=${phone}`)).toEqual({
      customer: null,
    });
});

test('a visit follows a party whose number is added or corrected', async () => {
  const club = await openVenue(server);
  const {owner} = club;
  const party = await addReservation(club, {name: 'Anna Dias'});
  await send(owner, seat(party, 2));
  const edit = async changes => {
    const path = `/reservations/${party.id}`;
    const {version} = await owner.get(path);
    expect(await owner.patch(path, {version, ...changes})).toMatchObject({
      arrivedCount: 2,
    });
    return (await owner.get('/customers')).items;
  };

  expect(await edit(ana)).toMatchObject([{...ana, visits: 1}]);
  expect(await edit({name: 'Ana + friends'})).toMatchObject([
    {...ana, visits: 1},
  ]);
  expect(await edit({name: 'Ben', phone: '2125550199'})).toMatchObject([
    {name: 'Ben', visits: 1},
  ]);
});

test('a cover follows its party to the right customer, and the wrong one keeps their own', async () => {
  const club = await openVenue(server);
  const {owner} = club;
  await addTicket(club, await addEvent(club), ana);
  const entry = await addEntry(club, {...ana, name: 'Ben'});
  const item = {kind: 'cover_guest_list', entryId: entry.id, men: 1, women: 0};
  await send(owner, arrive(entry, 1), cashCover(1, 0, 2000, {item}));

  await owner.patch(`/guest-list/${entry.id}`, {phone: '2125550199'});
  expect((await owner.get('/customers')).items).toMatchObject([
    {...ana, visits: 0, spendCents: 3000},
    {name: 'Ben', visits: 1, spendCents: 2000},
  ]);
});

/** The names of the tables that have a row whose text matches. */
const tablesHolding = async pattern => {
  const holding = [];
  for (const {name} of await server.db.introspection.getTables()) {
    const {rows} =
      await sql`select t::text as line from ${sql.table(name)} t`.execute(
        server.db,
      );
    if (rows.some(({line}) => pattern.test(line))) holding.push(name);
  }
  return holding;
};

test('erasing a customer leaves no trace in any table, and the totals stay', async () => {
  const club = await openVenue(server);
  const {owner} = club;
  const zelda = {name: 'Zelda Quixote', phone: '+16465550177'};
  const traces = /zelda|quixote|6465550177/i;
  const note = 'Zelda likes the corner';
  const event = await addEvent(club);
  const [kept, refunded] = [
    await addTicket(club, event, zelda),
    await addTicket(club, event, zelda),
  ];
  const path = `/customers/${kept.customerId}`;
  await owner.post(`/events/${event.id}/comps`, {
    ...zelda,
    localId: randomUUID(),
    email: 'zelda@example.com',
    ticketTypeId: event.ticketType.id,
    quantity: 1,
  });
  await owner.post(`/tickets/${refunded.id}/refund`, {reason: 'Zelda was ill'});
  await owner.put(`${path}/mark`, {kind: 'vip', reason: 'Ms Quixote sings'});
  await send(
    owner,
    admit(kept),
    arrive(await addEntry(club, {...zelda, note}), 3),
    seat(await addReservation(club, {...zelda, note, depositCents: 5000}), 4),
  );
  await addEntry(club, ana);
  const numberless = await addEntry(club, {name: zelda.name});
  await owner.patch(`/guest-list/${numberless.id}`, zelda);
  await connectGateway(club);
  const declined = await addEvent(club, {priceCents: 1300});
  await buyTickets(server, declined, zelda);
  await buyTickets(server, declined, {email: 'zelda@example.com'});
  const text = `Barcode,Name,Phone\nAB123456,${zelda.name},${zelda.phone}`;
  const soldElsewhere = await upload(
    owner,
    'tickets',
    {text},
    {eventId: event.id},
  );
  await soldElsewhere.save();
  const totals = async () => {
    const {visits, spendCents} = await owner.get(path);
    const sales = (await club.rows('sales')).map(
      ({status, amountCents}) => `${status} ${amountCents}`,
    );
    return [
      visits,
      spendCents,
      sales.sort(),
      await club.rows('checkIns'),
      await club.rows('ticketTypes'),
      await owner.get('/reservations/snapshot'),
    ];
  };
  const before = await totals();
  expect(await tablesHolding(traces)).toEqual([
    'customer_marks',
    'customers',
    'guest_entries',
    'orders',
    'reservations',
    'sales',
    'tickets',
  ]);

  await owner.post(`${path}/erase`);
  await owner.post(`${path}/erase`);

  expect(await tablesHolding(traces)).toEqual([]);
  await soldElsewhere.save();
  expect(await tablesHolding(traces)).toEqual([]);
  expect(await totals()).toEqual(before);
  expect((await owner.get('/customers')).items).toMatchObject([ana]);
  expect(
    (await club.rows('activity')).filter(
      ({detail}) => detail.kind === 'customer_erased',
    ),
  ).toHaveLength(1);
});
