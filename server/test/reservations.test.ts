import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {seat, send, undo} from '../../test/support/operations';
import {FRIDAY, SATURDAY} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const openFloor = async () => {
  const club = await openVenue(server);
  const host = await club.hire('host');
  const [t1, t2] = await club.owner.post('/tables/run', {
    label: 'T1',
    lastLabel: 'T2',
    capacity: 6,
  });
  const usual = {
    name: 'Ana Díaz',
    partySize: 6,
    night: FRIDAY,
    time: '23:00',
    tableId: t1.id,
  };

  // These give the reservation, or the refusal.
  const book = async (fields?) =>
    (await host.call('POST', '/reservations', {...usual, ...fields})).body;
  const read = ({id}) => host.get(`/reservations/${id}`);
  const edit = async ({id}, changes) => {
    const {version} = await read({id});
    return (
      await host.call('PATCH', `/reservations/${id}`, {version, ...changes})
    ).body;
  };
  return {club, host, t1, t2, book, read, edit};
};

test('T1 at 23:00 refuses 21:30, 23:30 and 00:30, and saves 01:00', async () => {
  const {book} = await openFloor();
  await book();
  for (const time of ['21:30', '23:30', '00:30']) {
    expect(await book({name: 'Ben', time})).toEqual({
      code: 'table_overlap',
      message:
        'This overlaps another reservation: T1 is held for Ana Díaz from 23:00 until 01:00.',
    });
  }
  expect(await book({time: '01:00', partySize: 9})).toMatchObject({
    status: 'booked',
    partySize: 9,
    tableCapacity: 6,
  });
});

test('a hold can run longer, until closing, or into the next night', async () => {
  const {book, edit, t2} = await openFloor();
  const first = await book({holdMinutes: null});
  expect((await book({time: '05:45'})).message).toContain('until closing');
  expect(await edit(first, {note: 'Birthday'})).toMatchObject({
    holdMinutes: null,
  });

  await edit(first, {holdMinutes: 180});
  expect((await book({time: '01:45'})).code).toBe('table_overlap');
  expect((await book({time: '02:00'})).status).toBe('booked');
  expect((await edit(first, {holdMinutes: 240})).code).toBe('table_overlap');

  await book({tableId: t2.id, time: '05:00'});
  expect(
    (await book({tableId: t2.id, night: SATURDAY, time: '06:30'})).code,
  ).toBe('table_overlap');
});

test('twenty simultaneous bookings of one table leave one', async () => {
  const {book, club} = await openFloor();
  const answers = await Promise.all(
    Array.from({length: 20}, (_, index) => book({name: `Guest ${index}`})),
  );
  expect(await club.rows('reservations')).toHaveLength(1);
  expect(await club.rows('customers')).toHaveLength(1);
  expect(answers.filter(({code}) => code === 'table_overlap')).toHaveLength(19);
});

test.each(['cancelled', 'no_show'])(
  '%s frees the table, and cannot take it back from the next party',
  async status => {
    const {book, edit, t2} = await openFloor();
    const first = await book();
    await edit(first, {status});
    expect((await book({name: 'Ben'})).status).toBe('booked');
    expect((await edit(first, {status: 'booked'})).message).toContain('Ben');
    expect(await edit(first, {status: 'booked', tableId: t2.id})).toMatchObject(
      {status: 'booked', tableLabel: 'T2'},
    );
  },
);

test('of edits made on one copy, the first is saved and the rest are refused', async () => {
  const {book, edit, read} = await openFloor();
  const copy = await book({note: 'Birthday', depositCents: 5000});
  const answers = await Promise.all(
    [2, 3, 4, 5].map(partySize =>
      edit(copy, {version: copy.version, partySize}),
    ),
  );
  const saved = answers.filter(({code}) => code !== 'stale');
  expect(saved).toEqual([await read(copy)]);
  expect(saved).toMatchObject([{note: 'Birthday', depositCents: 5000}]);
});

test('a booking that is sent again is saved once', async () => {
  const {book, club} = await openFloor();
  const fields = {
    localId: randomUUID(),
    tableId: null,
    phone: '(212) 555-0142',
    depositCents: 25000,
  };
  const [first, second] = await Promise.all([book(fields), book(fields)]);
  expect(second).toEqual(first);
  expect((await book({...fields, partySize: 2})).code).toBe('already_saved');
  expect(await club.rows('reservations')).toHaveLength(1);
});

test('only a check-in seats a party, and no edit contradicts it', async () => {
  const {book, edit, read, host} = await openFloor();
  const party = await book({status: 'confirmed'});
  expect((await edit(party, {status: 'seated'})).code).toBe('not_arrived');

  const mistake = seat(party, 6);
  await send(host, mistake);
  await edit(party, {note: 'By the stage'});
  await send(host, undo(mistake));
  expect(await read(party)).toMatchObject({
    status: 'confirmed',
    arrivedCount: 0,
  });

  await send(host, seat(party, 4));
  expect(await read(party)).toMatchObject({status: 'seated', arrivedCount: 4});
  expect((await edit(party, {partySize: 3})).code).toBe('below_arrived');
  for (const changes of [
    {status: 'no_show'},
    {status: 'booked'},
    {night: SATURDAY},
  ])
    expect((await edit(party, changes)).code).toBe('already_arrived');

  await edit(party, {partySize: 4, status: 'completed'});
  expect((await book({time: '23:30'})).status).toBe('booked');
});

test('bookings of 6 (4 have come), 8, and 5 cancelled make the snapshot', async () => {
  const {book, edit, host} = await openFloor();
  const money = {minSpendCents: 100000, depositCents: 20000};
  await send(host, seat(await book(money), 4));
  await book({...money, partySize: 8, tableId: null});
  await edit(await book({...money, partySize: 5, tableId: null}), {
    status: 'cancelled',
  });
  await book({...money, night: SATURDAY});

  expect(await host.get('/reservations/snapshot')).toEqual({
    count: 2,
    covers: 14,
    seated: 1,
    arrived: 4,
    withoutTable: 1,
    minSpendCents: 200000,
    depositCents: 40000,
  });
});

test('a server gets only their own, in a list, a total, a search or by id', async () => {
  const {book, club, host, t2} = await openFloor();
  const [sam, kim] = [await club.hire('server'), await club.hire('server')];
  const own = await book({serverMemberId: sam.member.id});
  const other = await book({
    name: 'Ben',
    tableId: t2.id,
    serverMemberId: kim.member.id,
    minSpendCents: 900,
  });
  await send(host, seat(own, 2), seat(other, 5));

  expect((await sam.get('/reservations')).items).toMatchObject([
    {id: own.id, arrivedCount: 2},
  ]);
  expect(await sam.get('/reservations/snapshot')).toMatchObject({
    count: 1,
    covers: 6,
    seated: 1,
    arrived: 2,
    minSpendCents: 0,
  });
  for (const query of ['search=ben', `serverMemberId=${kim.member.id}`])
    expect((await sam.get(`/reservations?${query}`)).items).toEqual([]);
  expect((await sam.call('GET', `/reservations/${other.id}`)).status).toBe(404);
  expect((await sam.call('GET', '/reservations/board')).status).toBe(403);
});

test('the list pages in the night’s order, filters, and searches later nights', async () => {
  const {book, host} = await openFloor();
  await book({name: 'Last', time: '01:00'});
  await Promise.all(Array.from({length: 52}, () => book({tableId: null})));
  await book({name: 'First', time: '21:00', status: 'cancelled'});
  await book({name: 'Łukasz O’Neil', phone: '212 555 0142', night: SATURDAY});
  const names = async query =>
    (await host.get(`/reservations?${query}`)).items.map(({name}) => name);

  const {items, next} = await host.get('/reservations');
  expect(items[0].name).toBe('First');
  expect(await names(`after=${next}`)).toEqual([
    ...Array(3).fill('Ana Díaz'),
    'Last',
  ]);
  expect(await names('filter=cancelled')).toEqual(['First']);
  expect(await names('filter=no_table&search=last')).toEqual([]);
  for (const search of ['oneil lukasz', '5550142'])
    expect(await names(`search=${search}`)).toEqual(['Łukasz O’Neil']);
});

test('a booking cannot point at another venue, a promoter or an impossible number', async () => {
  const [{book, club}, other] = [await openFloor(), await openFloor()];
  const promoter = await club.hire('promoter');
  expect((await book({tableId: other.t1.id})).code).toBe('not_found');
  expect((await book({tableId: other.t1.id, status: 'cancelled'})).code).toBe(
    'not_found',
  );
  expect((await book({serverMemberId: other.host.member.id})).code).toBe(
    'not_found',
  );
  expect((await book({serverMemberId: promoter.member.id})).code).toBe(
    'not_a_server',
  );
  expect((await book({phone: '555'})).fields).toEqual({phone: 'phone'});
  expect(await club.rows('customers')).toEqual([]);
});

test('a table stays held at its wall-clock time when the venue’s zone is corrected', async () => {
  const {book, club} = await openFloor();
  await book();
  await book({time: '01:00', holdMinutes: null});
  await club.owner.patch('/venue', {timezone: 'America/Los_Angeles'});
  expect((await book({time: '23:30'})).message).toContain(
    'from 23:00 until 01:00',
  );
  expect((await book({time: '21:00'})).status).toBe('booked');
});
