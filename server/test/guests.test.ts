import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {arrive, send} from '../../test/support/operations';
import {addEntry} from '../../test/support/rows';
import {FRIDAY, SATURDAY, saturday} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const add = (staff, name, fields?) =>
  staff.post('/guest-list', {name, ...fields});
const list = async (staff, query = '') =>
  (await staff.get(`/guest-list?${query}`)).items;
const names = async (staff, query?) =>
  (await list(staff, query)).map(({name}) => name);

test('a party is partial, then arrived, and a no-show once the night is over', async () => {
  const {owner} = await openVenue(server);
  const came = await add(owner, 'Ada', {partySize: 4});
  await add(owner, 'Bo', {partySize: 2, comp: true});

  await send(owner, arrive(came, 3));
  expect(await list(owner)).toMatchObject([
    {arrivedCount: 3, status: 'partial', night: FRIDAY},
    {arrivedCount: 0, status: 'expected'},
  ]);
  expect(await owner.get('/guest-list/snapshot')).toEqual({
    people: 6,
    parties: 2,
    arrived: 3,
    comps: 2,
  });
  expect(await names(owner, 'show=awaited')).toEqual(['Ada', 'Bo']);

  await send(owner, arrive(came, 1));
  expect(await names(owner, 'show=awaited')).toEqual(['Bo']);
  expect(await names(owner, 'show=arrived')).toEqual(['Ada']);
  server.clock.set(saturday('06:00'));
  expect(await list(owner, `night=${FRIDAY}`)).toMatchObject([
    {status: 'arrived'},
    {status: 'no_show'},
  ]);
});

test('an all-time party with 3 on Friday shows 0/4 on Saturday, and Friday still 3/4', async () => {
  const {owner} = await openVenue(server);
  const entry = await add(owner, 'Regular', {partySize: 4});
  await add(owner, 'Once');
  await send(owner, arrive(entry, 3));
  await owner.patch(`/guest-list/${entry.id}`, {allTime: true});

  expect(await list(owner, `night=${SATURDAY}`)).toMatchObject([
    {name: 'Regular', allTime: true, arrivedCount: 0, status: 'expected'},
  ]);
  expect(await list(owner, 'show=allTime')).toMatchObject([{arrivedCount: 3}]);
  expect(await owner.get('/guest-list/snapshot')).toMatchObject({
    people: 5,
    parties: 2,
    arrived: 3,
  });
  expect(
    await owner.get(`/guest-list/snapshot?night=${SATURDAY}`),
  ).toMatchObject({people: 4, parties: 1, arrived: 0});
});

test('pages hold every entry once and in order, and search finds names and numbers', async () => {
  const club = await openVenue(server);
  const all = range(110).map(index => `Guest ${1000 + index}`);
  for (const [index, name] of all.entries())
    await addEntry(club, {name, night: index % 3 ? FRIDAY : null});

  const seen = [];
  for (let after = ''; after !== null;) {
    const page = await club.owner.get(`/guest-list?after=${after}`);
    seen.push(...page.items.map(({name}) => name));
    after = page.next;
  }
  expect(seen).toEqual(all);

  await add(club.owner, 'Łukasz Díaz', {phone: '(212) 555-0142'});
  for (const search of ['diaz lukasz', '0142'])
    expect(await names(club.owner, `search=${search}`)).toEqual([
      'Łukasz Díaz',
    ]);
});

test('customers match on the number alone, and their marks show on the list', async () => {
  const club = await openVenue(server);
  const {owner} = club;
  const first = await add(owner, 'Ann Lee', {phone: '(212) 555-0142'});
  const second = await add(owner, 'Annie', {
    phone: '+12125550142',
    night: SATURDAY,
  });
  expect(second).toMatchObject({name: 'Annie', customerId: first.customerId});

  const [one, other] = [await add(owner, 'Sam'), await add(owner, 'Sam')];
  expect(one.customerId).not.toBe(other.customerId);
  expect(
    await owner.patch(`/guest-list/${one.id}`, {name: 'Samuel'}),
  ).toMatchObject({name: 'Samuel', customerId: one.customerId});

  await club.insert('customerMarks', {
    customerId: first.customerId,
    kind: 'banned',
    reason: 'Fight',
    lastNight: FRIDAY,
  });
  expect(await list(owner, 'search=ann')).toMatchObject([
    {mark: {kind: 'banned'}},
  ]);
  expect(await list(owner, `night=${SATURDAY}`)).toMatchObject([{mark: null}]);

  expect(
    await owner.call('POST', '/guest-list', {name: 'X', phone: '12'}),
  ).toMatchObject({status: 400, body: {fields: {phone: 'phone'}}});
});

test('a party that has arrived cannot shrink below them, move or be removed', async () => {
  const {owner} = await openVenue(server);
  const entry = await add(owner, 'Ada', {partySize: 4, note: 'Booth'});
  const path = `/guest-list/${entry.id}`;
  await send(owner, arrive(entry, 3));

  expect((await owner.call('PATCH', path, {partySize: 2})).body.code).toBe(
    'below_arrived',
  );
  expect((await owner.call('PATCH', path, {night: SATURDAY})).status).toBe(409);
  expect((await owner.call('DELETE', path)).status).toBe(409);
  expect(await owner.patch(path, {partySize: 3})).toMatchObject({
    status: 'arrived',
    note: 'Booth',
  });
});

test('a resent party is added once, and a removed one leaves the list and its totals', async () => {
  const club = await openVenue(server);
  const id = randomUUID();
  await Promise.all(range(3).map(() => add(club.owner, 'Ada', {localId: id})));
  await add(club.owner, 'Ada King', {localId: id});
  expect(await names(club.owner)).toEqual(['Ada King']);

  await club.owner.delete(`/guest-list/${id}`);
  expect(await names(club.owner)).toEqual([]);
  expect(await club.owner.get('/guest-list/snapshot')).toMatchObject({
    people: 0,
    parties: 0,
  });
  expect(await club.rows('guestEntries')).toHaveLength(1);
});

test('comps are logged as they are given, and free-until goes with the comp', async () => {
  const club = await openVenue(server);
  const entry = await add(club.owner, 'Ada', {
    partySize: 2,
    comp: true,
    compUntil: '23:30',
  });
  const edit = changes => club.owner.patch(`/guest-list/${entry.id}`, changes);
  expect(await edit({note: 'Booth'})).toMatchObject({compUntil: '23:30'});
  await edit({partySize: 5});
  expect(await edit({comp: false})).toMatchObject({compUntil: null});

  expect((await club.rows('activity')).map(({detail}) => detail)).toEqual([
    {kind: 'comp_guests', night: FRIDAY, count: 2},
    {kind: 'comp_guests', night: FRIDAY, count: 3},
  ]);
});

test("another venue's entries and promoters are not found", async () => {
  const [ours, theirs] = [await openVenue(server), await openVenue(server)];
  const path = `/guest-list/${(await addEntry(theirs)).id}`;
  const {member} = await theirs.hire('promoter');
  for (const [method, url, body] of [
    ['GET', path],
    ['PATCH', path, {name: 'Mine'}],
    ['DELETE', path],
    ['POST', '/guest-list', {name: 'Ada', promoterMemberId: member.id}],
  ])
    expect((await ours.owner.call(method, url, body)).status).toBe(404);
});
