import {sumBy} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {
  admit,
  arrive,
  seat,
  send,
  undo,
} from '../../../test/support/operations';
import {
  addEntry,
  addEvent,
  addReservation,
  addTicket,
} from '../../../test/support/rows';
import {FRIDAY, friday, SATURDAY, saturday} from '../../../test/support/times';
import {openVenue} from '../../../test/support/venue';
import {useServer} from '../useServer';

const server = useServer();
let club, door;

beforeEach(async () => {
  server.clock.set(friday('23:40'));
  club = await openVenue(server);
  door = await club.hire('door');
});

const arrived = async (night = FRIDAY) =>
  sumBy(await club.rows('checkIns'), row =>
    row.night === night ? row.count : 0,
  );

test.each(['in order', 'reversed'])(
  'two offline doors admit 3 and 2 of 4, synced %s: 4/4 and one flag; undo the first: 2/4',
  async order => {
    const entry = await addEntry(club);
    const [three, two] = [
      arrive(entry, 3),
      arrive(entry, 2, {at: friday('23:02')}),
    ];
    for (const operation of order === 'in order' ? [three, two] : [two, three])
      await send(door, operation);
    expect(await arrived()).toBe(4);
    expect(await club.rows('flags')).toMatchObject([
      {
        kind: 'over_party_size',
        localId: two.localId,
        detail: {partySize: 4, claimed: 5},
      },
    ]);

    await send(door, undo(three, {at: friday('23:05')}));
    expect(await arrived()).toBe(2);
  },
);

test('heads beyond a party count once its size is corrected', async () => {
  const [entry, table] = [await addEntry(club), await addReservation(club)];
  await send(door, arrive(entry, 3), arrive(entry, 2), seat(table, 8));
  expect(
    await club.owner.patch(`/guest-list/${entry.id}`, {partySize: 6}),
  ).toMatchObject({arrivedCount: 5});

  const path = `/reservations/${table.id}`;
  const {version} = await club.owner.get(path);
  expect(await club.owner.patch(path, {version, partySize: 7})).toMatchObject({
    arrivedCount: 7,
  });
});

test('an all-time party that shrinks later loses none of an earlier night', async () => {
  const entry = await addEntry(club, {night: null});
  await send(door, arrive(entry, 3));
  server.clock.set(saturday('12:00'));
  await club.owner.patch(`/guest-list/${entry.id}`, {partySize: 1});
  await send(door, arrive(entry, 1, {at: friday('23:30')}));
  expect(await arrived(FRIDAY)).toBe(3);
});

test('an all-time party starts each night anew', async () => {
  const entry = await addEntry(club, {night: null});
  await send(door, arrive(entry, 3));
  server.clock.set(saturday('23:00'));
  expect(await arrived(SATURDAY)).toBe(0);
  await send(door, arrive(entry, 4, {at: saturday('23:00')}));
  expect([await arrived(FRIDAY), await arrived(SATURDAY)]).toEqual([3, 4]);
  expect(await club.rows('flags')).toEqual([]);
});

test("an undo's 10 minutes run between the two taps, whenever they sync", async () => {
  const entry = await addEntry(club);
  const [first, second] = [arrive(entry, 1), arrive(entry, 2)];
  const results = await send(
    door,
    first,
    second,
    undo(first, {at: friday('23:08')}),
    undo(second, {at: friday('23:11')}),
  );
  expect(results.slice(2)).toMatchObject([
    {status: 'applied'},
    {reason: 'undo_too_late'},
  ]);
  expect(await arrived()).toBe(2);
});

test("an undo after the cut-off belongs to its check-in's night", async () => {
  const late = arrive(await addEntry(club), 2, {at: friday('05:57')});
  server.clock.set(saturday('06:05'));
  await send(door, late);
  await send(door, undo(late, {at: saturday('06:03')}));
  expect(await club.rows('checkIns')).toMatchObject([
    {night: FRIDAY, count: 0, undone: true},
  ]);
});

test('visits are the nights with a standing check-in', async () => {
  const phone = '+12125550142';
  const entry = await addEntry(club, {phone, night: null});
  const ticket = await addTicket(club, await addEvent(club), {phone});
  const visitsAfter = async (...operations) => {
    await send(door, ...operations);
    const [customer] = await club.rows('customers');
    return customer.visits;
  };
  const [byTicket, byList] = [admit(ticket), arrive(entry, 1)];

  expect(
    await visitsAfter(
      ...[1, 2, 3, 4, 5].map(day =>
        arrive(entry, 1, {at: `2027-01-0${day}T23:00:00-05:00`}),
      ),
    ),
  ).toBe(5);
  expect(await visitsAfter(byTicket, byList)).toBe(6);
  expect(await visitsAfter(undo(byTicket))).toBe(6);
  expect(await visitsAfter(undo(byList))).toBe(5);
  expect(await club.rows('customers')).toMatchObject([
    {lastVisit: '2027-01-05'},
  ]);
});

test('a reservation is seated by its first arrival, and returns to what it was on undo', async () => {
  const reservation = await addReservation(club, {status: 'confirmed'});
  const host = await club.hire('host');
  const [two, three] = [seat(reservation, 2), seat(reservation, 3)];
  await send(host, two, three, undo(two));
  expect(await club.rows('reservations')).toMatchObject([{status: 'seated'}]);
  await send(host, undo(three));
  expect(await club.rows('reservations')).toMatchObject([
    {status: 'confirmed'},
  ]);
});

test('a party let in offline after it was removed or cancelled counts, and is flagged', async () => {
  const entry = await addEntry(club, {removedAt: friday('22:00')});
  const reservation = await addReservation(club, {status: 'cancelled'});
  await send(door, arrive(entry, 2), seat(reservation, 3));
  expect(await arrived()).toBe(5);
  expect(await club.rows('flags')).toMatchObject([
    {kind: 'party_not_expected'},
    {kind: 'party_not_expected'},
  ]);
  expect(await club.rows('reservations')).toMatchObject([
    {status: 'cancelled'},
  ]);
});
