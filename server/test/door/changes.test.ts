import {setTimeout as sleep} from 'node:timers/promises';
import {beforeEach, expect, test} from 'vitest';
import {cashCover, send, tap} from '../../../test/support/operations';
import {
  addCover,
  addEntry,
  addEvent,
  addTicket,
} from '../../../test/support/rows';
import {saturday} from '../../../test/support/times';
import {openVenue} from '../../../test/support/venue';
import {useServer} from '../useServer';

const server = useServer();
let club, door;

beforeEach(async () => {
  club = await openVenue(server);
  door = await club.hire('door');
});

/** Gives a function that syncs on from where it last got to. */
const follow = async staff => {
  let {cursor} = await staff.post('/sync', {});
  return async () => {
    const answer = await staff.post('/sync', {cursor});
    ({cursor} = answer);
    return answer;
  };
};

test('a cursor does not move past a change that has yet to commit', async () => {
  const entry = await addEntry(club);
  const next = await follow(door);
  let later;
  await club.write(async trx => {
    await trx
      .updateTable('guestEntries')
      .set({note: 'Slow'})
      .where('id', '=', entry.id)
      .execute();
    later = send(club.owner, tap('men'));
    await Promise.race([later, sleep(300)]);
    await next();
  });
  await later;
  expect((await next()).changes).toMatchObject({
    entries: [{note: 'Slow'}],
    checkIns: [{count: 1}],
  });
});

test('a small set comes whole when it changes, and only then', async () => {
  const [kept, removed] = [
    await addCover(club),
    await addCover(club, {daysOfWeek: [6]}),
  ];
  const next = await follow(door);
  await club.write(trx =>
    trx.deleteFrom('coverSchedules').where('id', '=', removed.id).execute(),
  );
  expect((await next()).changes.schedules).toMatchObject([
    {id: kept.id, fromTime: '22:00'},
  ]);
  expect((await next()).changes).not.toHaveProperty('schedules');
});

test('an entry that is removed or moved to a later night leaves the phone', async () => {
  const [moved, removed] = [await addEntry(club), await addEntry(club)];
  const next = await follow(door);
  await club.update('guestEntries', moved.id, {night: '2027-01-22'});
  await club.update('guestEntries', removed.id, {removedAt: new Date()});
  expect((await next()).changes).toMatchObject({
    entries: [],
    removedEntryIds: [moved.id, removed.id],
  });
});

test.each([
  ['a new night', () => server.clock.set(saturday('06:00'))],
  ['a new event', () => addEvent(club)],
  ['a new role', () => club.update('members', door.member.id, {role: 'host'})],
])('%s starts a new download', async (_name, change) => {
  const next = await follow(door);
  expect((await next()).download).toBe(false);
  await change();
  expect((await next()).download).toBe(true);
});

test('a cursor from before a restore starts a new download', async () => {
  const {cursor} = await door.post('/sync', {});
  for (const stale of [
    {database: cursor.database + 1},
    {seq: cursor.seq + 5},
  ]) {
    expect(
      (await door.post('/sync', {cursor: {...cursor, ...stale}})).download,
    ).toBe(true);
  }
});

test("door staff get other doors' heads but not their Sales, and a host gets neither, nor codes", async () => {
  const event = await addEvent(club);
  const host = await club.hire('host');
  const [nextForDoor, nextForHost] = [await follow(door), await follow(host)];
  await addTicket(club, event);
  await send(club.owner, cashCover(2, 0, 0));

  expect((await nextForDoor()).changes).toMatchObject({
    sales: [],
    paidHeads: [{heads: 2}],
    tickets: [{}],
  });
  expect(Object.keys((await nextForHost()).changes).sort()).toEqual([
    'checkIns',
    'entries',
    'passages',
    'removedEntryIds',
    'venue',
  ]);
  expect(await door.get('/door/rows?set=sales')).toEqual({
    sales: [],
    next: null,
  });
  expect(await host.get('/door/rows?set=paidHeads')).toEqual({next: null});
});
