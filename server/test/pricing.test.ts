import {randomUUID} from 'node:crypto';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {cashCover, send} from '../../test/support/operations';
import {FRIDAY, SATURDAY} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const cover = (fields?) => ({
  daysOfWeek: [5],
  fromTime: '22:00',
  toTime: '02:00',
  priceMenCents: 2000,
  priceWomenCents: 1000,
  ...fields,
});
const halfPrice = {
  name: 'Half price',
  kind: 'percent',
  value: 50,
  validFrom: FRIDAY,
  validTo: FRIDAY,
};
const loggedChanges = async owner =>
  (await owner.get('/activity')).items
    .map(line => line.detail.change)
    .reverse();

test('an overlapping cover is refused, naming the other', async () => {
  const {owner} = await openVenue(server);
  await owner.post('/cover-schedules', cover({appliesTo: 'ga'}));
  await owner.post('/cover-schedules', cover({specificDate: FRIDAY}));
  const late = await owner.post(
    '/cover-schedules',
    cover({fromTime: '02:00', toTime: '04:00'}),
  );
  expect(late.appliesTo).toBe('both');

  const refusal = named => ({
    status: 409,
    body: {code: 'cover_overlap', message: expect.stringContaining(named)},
  });
  expect(
    await owner.call('PATCH', `/cover-schedules/${late.id}`, {
      fromTime: '01:00',
    }),
  ).toMatchObject(refusal('Fri 22:00–02:00 cover for general admission'));
  expect(
    await owner.call('POST', '/cover-schedules', cover({specificDate: FRIDAY})),
  ).toMatchObject(refusal('Jan 15, 2027 22:00–02:00'));
  await owner.post('/cover-schedules', cover({appliesTo: 'guest_list'}));
  expect(await owner.get('/cover-schedules')).toMatchObject([
    {appliesTo: 'ga'},
    {appliesTo: 'guest_list'},
    late,
    {specificDate: FRIDAY, daysOfWeek: []},
  ]);
});

test('twenty saves of the same hours at once leave one cover', async () => {
  const {owner} = await openVenue(server);
  const answers = await Promise.all(
    range(20).map(() => owner.call('POST', '/cover-schedules', cover())),
  );
  expect(answers.filter(({status}) => status === 409)).toHaveLength(19);
  expect(await owner.get('/cover-schedules')).toHaveLength(1);
});

test.each([
  ['cover-schedules', {toTime: '07:00'}, {toTime: 'pastCutoff'}],
  ['cover-schedules', {daysOfWeek: []}, {daysOfWeek: 'pickNights'}],
  ['cover-schedules', {priceMenCents: 19.99}, {priceMenCents: 'amount'}],
  ['promotions', {value: 101}, {value: 'tooLarge'}],
  ['promotions', {validFrom: SATURDAY}, {validTo: 'beforeFirstNight'}],
  ['promotions', {maxUses: 0}, {maxUses: 'tooSmall'}],
])('%s refuse %o, new or patched', async (path, bad, fields) => {
  const {owner} = await openVenue(server);
  const good = path === 'promotions' ? halfPrice : cover();
  const refusal = {status: 400, body: {fields}};
  expect(await owner.call('POST', `/${path}`, {...good, ...bad})).toMatchObject(
    refusal,
  );
  const saved = await owner.post(`/${path}`, good);
  expect(await owner.call('PATCH', `/${path}/${saved.id}`, bad)).toMatchObject(
    refusal,
  );
  expect(await owner.get(`/${path}`)).toEqual([saved]);
});

test('a patch changes only what it names, and real changes are logged', async () => {
  const {owner} = await openVenue(server);
  const saved = await owner.post(
    '/cover-schedules',
    cover({daysOfWeek: [6, 5, 5], appliesTo: 'ga'}),
  );
  const path = `/cover-schedules/${saved.id}`;
  expect(await owner.patch(path, {})).toEqual({...saved, daysOfWeek: [5, 6]});
  expect(await owner.patch(path, {priceMenCents: 3000})).toEqual({
    ...saved,
    priceMenCents: 3000,
  });

  const stranger = (await openVenue(server)).owner;
  expect((await stranger.call('DELETE', path)).status).toBe(404);
  await owner.delete(path);
  expect(await owner.get('/cover-schedules')).toEqual([]);
  expect(await loggedChanges(owner)).toEqual(['added', 'changed', 'removed']);
});

test('a promotion counts its uses, and the door refuses it while retired', async () => {
  const {owner} = await openVenue(server);
  await owner.post('/cover-schedules', cover());
  const {id} = await owner.post('/promotions', {...halfPrice, maxUses: 5});
  const ask = async () =>
    (
      await send(
        owner,
        cashCover(2, 1, 2500, {promotionId: id, question: true}),
      )
    )[0];

  expect(await ask()).toMatchObject({status: 'applied'});
  await owner.patch(`/promotions/${id}`, {retired: true, uses: 0});
  expect(await ask()).toMatchObject({reason: 'promotion_not_valid'});
  await owner.patch(`/promotions/${id}`, {retired: false});
  await ask();

  expect(await owner.get('/promotions')).toMatchObject([{uses: 2, maxUses: 5}]);
  expect(await loggedChanges(owner)).toEqual([
    'added',
    'added',
    'retired',
    'restored',
  ]);
});

test('a resent promotion is saved once', async () => {
  const {owner} = await openVenue(server);
  const body = {...halfPrice, localId: randomUUID()};
  await Promise.all(range(5).map(() => owner.post('/promotions', body)));
  expect(await owner.get('/promotions')).toHaveLength(1);
  expect(await loggedChanges(owner)).toEqual(['added']);
});
