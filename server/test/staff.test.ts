import {DAY_MS} from '@ropeline/core/nights';
import {expect, test} from 'vitest';
import {race} from '../../test/support/race';
import {addUser, openVenue, PASSWORD} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const accept = (link, password = PASSWORD) =>
  fetch(link, {method: 'POST', body: new URLSearchParams({password})});
const invite = async (staff, email, role = 'door') => {
  const sent = await staff.post('/members', {
    email,
    displayName: 'New Hire',
    role,
  });
  return {...sent, link: (await server.mailbox.take(email)).link};
};

test('an invite makes a member, within seven days', async () => {
  const {owner} = await openVenue(server);
  const [early, late] = [
    await invite(owner, 'early@example.com'),
    await invite(owner, 'late@example.com'),
  ];
  server.clock.advance(6 * DAY_MS);
  expect((await accept(early.link)).status).toBe(200);
  server.clock.advance(2 * DAY_MS);
  expect((await accept(late.link)).status).toBe(410);

  expect(await owner.get('/members')).toMatchObject([
    {email: 'early@example.com', role: 'door'},
    {role: 'owner'},
  ]);
  expect(await owner.get('/invites')).toMatchObject([
    {email: 'late@example.com'},
  ]);
});

test("an invite never changes an existing user's password", async () => {
  const {owner} = await openVenue(server);
  const existing = await addUser(server);
  await accept(
    (await invite(owner, existing.user.email)).link,
    'a different password',
  );

  expect(await existing.get('/venues')).toMatchObject([
    {member: {role: 'door'}},
  ]);
  expect(
    await server.nobody.post('/auth/sign-in', {
      email: existing.user.email,
      password: PASSWORD,
    }),
  ).toHaveProperty('token');
});

test('resending or revoking an invite ends its earlier link', async () => {
  const {owner} = await openVenue(server);
  const first = await invite(owner, 'twice@example.com');
  await owner.post(`/invites/${first.id}/resend`);
  const second = await server.mailbox.take('twice@example.com');
  expect((await fetch(first.link)).status).toBe(410);
  expect((await fetch(second.link)).status).toBe(200);

  await owner.delete(`/invites/${first.id}`);
  expect((await fetch(second.link)).status).toBe(410);
});

test('a manager manages only the roles below', async () => {
  const club = await openVenue(server);
  const [manager, door] = [await club.hire('manager'), await club.hire('door')];
  const ownersInvite = await invite(club.owner, 'partner@example.com', 'owner');
  const refused = await Promise.all([
    manager.call('POST', '/members', {
      email: 'friend@example.com',
      displayName: 'Friend',
      role: 'manager',
    }),
    manager.call('POST', '/members', {
      email: 'partner@example.com',
      displayName: 'Partner',
      role: 'door',
    }),
    manager.call('DELETE', `/invites/${ownersInvite.id}`),
    manager.call('PATCH', `/members/${door.member.id}`, {role: 'manager'}),
    manager.call('PATCH', `/members/${manager.member.id}`, {role: 'owner'}),
    manager.call('PATCH', `/members/${club.owner.member.id}`, {active: false}),
  ]);
  expect(refused.map(({status}) => status)).toEqual(Array(6).fill(403));
  expect(await club.owner.get('/invites')).toMatchObject([{role: 'owner'}]);
  expect(
    await manager.patch(`/members/${door.member.id}`, {role: 'host'}),
  ).toMatchObject({role: 'host'});
});

test('the last owner stays, also when two step down at once', async () => {
  const club = await openVenue(server);
  const owners = [club.owner, await club.hire('owner')];
  const answers = await race(server, 'activity', () =>
    owners.map(owner =>
      owner.call('PATCH', `/members/${owner.member.id}`, {role: 'manager'}),
    ),
  );
  expect(answers.map(({status}) => status).sort()).toEqual([200, 409]);
});

test('a deactivated member loses access at once, and so do their invites', async () => {
  const club = await openVenue(server);
  const manager = await club.hire('manager');
  const {link} = await invite(manager, 'way-back@example.com');
  await club.owner.patch(`/members/${manager.member.id}`, {active: false});

  expect((await manager.call('GET', '/venue')).status).toBe(403);
  expect(await manager.get('/venues')).toEqual([]);
  expect((await accept(link)).status).toBe(410);
});

test("a venue's name stays text in the invite and on its page", async () => {
  const {owner} = await openVenue(server, {name: '<b>Club</b>'});
  await owner.post('/members', {
    email: 'text@example.com',
    displayName: 'A',
    role: 'host',
  });
  const {html, link} = await server.mailbox.take('text@example.com');
  for (const markup of [html, await (await fetch(link)).text()]) {
    expect(markup).toContain('&lt;b&gt;Club');
    expect(markup).not.toContain('<b>Club');
  }
});
