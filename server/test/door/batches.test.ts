import {randomUUID} from 'node:crypto';
import {sumBy} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {
  admit,
  arrive,
  cashCover,
  send,
  tap,
  walkUp,
} from '../../../test/support/operations';
import {race} from '../../../test/support/race';
import {addCover, addEvent, addTicket} from '../../../test/support/rows';
import {FRIDAY, friday, SATURDAY, saturday} from '../../../test/support/times';
import {openVenue} from '../../../test/support/venue';
import {useServer} from '../useServer';

const server = useServer();
let club, door;

beforeEach(async () => {
  club = await openVenue(server);
  door = await club.hire('door');
  await addCover(club);
});

const total = async (table, column) =>
  sumBy(await club.rows(table), row => row[column]);
const statuses = results => results.map(({status}) => status);
const taps = (length, delta = 1) =>
  Array.from({length}, () => tap('men', delta));

test('Sales [X 20, X 20, Y 10] give 30, however often they are sent', async () => {
  const [x, y] = [cashCover(1, 0, 2000), cashCover(0, 1, 1000)];
  expect(statuses(await send(door, x, x, y))).toEqual([
    'applied',
    'already_applied',
    'applied',
  ]);
  await Promise.all([send(door, x, y), send(door, y, x)]);
  expect(await total('sales', 'amountCents')).toBe(3000);
});

test('at 100, one door adds 3 and another 2: 105', async () => {
  await send(door, ...taps(100));
  await Promise.all([send(door, ...taps(3)), send(club.owner, ...taps(2))]);
  expect(await total('checkIns', 'count')).toBe(105);
});

test('the count stops at 0 when two doors take back the same head', async () => {
  await send(door, ...taps(1));
  await race(server, 'checkIns', () => [
    send(door, ...taps(1, -1)),
    send(club.owner, ...taps(1, -1)),
  ]);
  expect(await total('checkIns', 'count')).toBe(0);
});

test.each([
  ['an unknown party', () => arrive({id: randomUUID()}, 1)],
  ['a wrong type', () => arrive({id: randomUUID()}, 'two\0')],
  ['no localId', () => ({kind: 'count'})],
  ['no object', () => null],
])(
  '[sale 20, %s, sale 30] gives 50, and one for the manager to look at',
  async (_name, bad) => {
    const batch = [cashCover(1, 0, 2000), bad(), cashCover(1, 1, 3000)];
    expect(statuses(await send(door, ...batch))).toEqual([
      'applied',
      'refused',
      'applied',
    ]);
    expect(statuses(await send(door, ...batch))).toEqual([
      'already_applied',
      'refused',
      'already_applied',
    ]);
    expect(await total('sales', 'amountCents')).toBe(5000);
    expect(await club.rows('flags')).toMatchObject([
      {kind: 'refused', detail: {operation: JSON.stringify(batch[1])}},
    ]);
  },
);

test('an operation that the database rejects does not take its batch with it', async () => {
  const event = await addEvent(club);
  const {code} = await addTicket(club, event);
  const sameCode = walkUp(event.ticketType, 1, {
    tickets: [{id: randomUUID(), code}],
  });
  expect(statuses(await send(door, tap('men'), sameCode, tap('men')))).toEqual([
    'applied',
    'refused',
    'applied',
  ]);
  expect(await club.rows('flags')).toMatchObject([
    {kind: 'refused', detail: {operationKind: 'cash_sale', amountCents: 3000}},
  ]);
});

test('batches in opposite order do not deadlock', async () => {
  const event = await addEvent(club);
  const tickets = [];
  for (let count = 0; count < 20; count++)
    tickets.push(await addTicket(club, event));
  await race(server, 'checkIns', () =>
    [tickets, tickets.toReversed()].map(line =>
      send(door, ...line.map(ticket => admit(ticket))),
    ),
  );
  expect(await total('checkIns', 'count')).toBe(20);
  expect(await club.rows('flags')).toHaveLength(20);
});

test('a sale at Sunday 01:30, synced on Monday, belongs to Saturday and is flagged as late', async () => {
  server.clock.set('2027-01-18T17:00:00Z');
  await send(door, cashCover(1, 0, 0, {at: saturday('01:30')}));
  expect(await club.rows('sales')).toMatchObject([{night: SATURDAY}]);
  expect(await club.rows('flags')).toMatchObject([{kind: 'late_sync'}]);
});

test('a future time is pulled back to now', async () => {
  await send(door, tap('men', 1, {at: saturday('23:00')}));
  const [{night, at}] = await club.rows('checkIns');
  expect([night, at < friday('23:05')]).toEqual([FRIDAY, true]);
});

test('a deactivated member reads nothing, and their uploads are kept for the manager', async () => {
  await club.update('members', door.member.id, {active: false});
  expect((await door.call('POST', '/sync', {})).status).toBe(403);
  expect(
    await door.post('/sync', {operations: [cashCover(1, 0, 2000)]}),
  ).toMatchObject({results: [{reason: 'forbidden'}], changes: null});
  expect(await club.rows('sales')).toEqual([]);

  const [flag] = (await club.owner.get('/flags')).items;
  expect(flag).toMatchObject({
    kind: 'refused',
    memberName: 'Test Door',
    detail: {amountCents: 2000},
  });
  await club.owner.patch(`/flags/${flag.id}`, {handled: true});
  expect((await club.owner.get('/flags')).items).toEqual([]);
  expect((await club.owner.get('/flags?status=handled')).items).toMatchObject([
    {handledByName: 'Test Owner'},
  ]);
});
