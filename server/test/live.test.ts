import {once} from 'node:events';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import WebSocket from 'ws';
import {addCover} from '../../test/support/rows';
import {startTestServer} from '../../test/support/testServer';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const connect = async ({token, venue}, {url} = server) => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const heard = [];
  socket.on('message', message => heard.push(String(message)));
  const closed = once(socket, 'close').then(([code]) => code);
  onTestFinished(() => socket.close());
  await once(socket, 'open');
  socket.send(JSON.stringify({token, venueId: venue.id}));
  await Promise.race([once(socket, 'message'), closed]);
  return {heard, closed};
};

test("a change nudges the venue's sockets on another process, and no other venue's", async () => {
  const other = await startTestServer({databaseUrl: server.databaseUrl});
  onTestFinished(other.stop);
  const [club, neighbour] = [await openVenue(server), await openVenue(server)];
  const [theirs, ours] = [
    await connect(neighbour.owner, other),
    await connect(club.owner, other),
  ];

  await addCover(club);
  await expect
    .poll(() => ours.heard, {timeout: 10_000})
    .toEqual(['ready', 'changed']);
  expect(theirs.heard).toEqual(['ready']);
});

test('a socket needs a token and a venue of its own', async () => {
  const [{owner}, {venue}] = [await openVenue(server), await openVenue(server)];
  expect(await (await connect({...owner, token: 'wrong'})).closed).toBe(4401);
  expect(await (await connect({...owner, venue})).closed).toBe(4404);
});

test('a new role, deactivation and sign-out each close an open socket', async () => {
  const club = await openVenue(server);
  const staff = [
    await club.hire('door'),
    await club.hire('door'),
    await club.hire('door'),
  ];
  const sockets = await Promise.all(staff.map(member => connect(member)));

  await club.owner.patch(`/members/${staff[0].member.id}`, {role: 'server'});
  await club.owner.patch(`/members/${staff[1].member.id}`, {active: false});
  await staff[2].post('/auth/sign-out');
  expect(await Promise.all(sockets.map(({closed}) => closed))).toEqual([
    4403, 4403, 4401,
  ]);
});

test('after its database connection is cut, the server tells sockets to catch up', async () => {
  const {heard} = await connect((await openVenue(server)).owner);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(
    server.db,
  );
  await expect
    .poll(() => heard, {timeout: 10_000})
    .toEqual(['ready', 'changed']);
});
