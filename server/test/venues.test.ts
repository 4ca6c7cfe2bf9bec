import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {
  addCover,
  addEvent,
  addPromotion,
  addTicket,
} from '../../test/support/rows';
import {FRIDAY, NEW_YORK} from '../../test/support/times';
import {addUser, openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

test('the creator becomes owner, and the cut-off and the country have defaults', async () => {
  const user = await addUser(server);
  await user.post('/venues', {
    ...NEW_YORK,
    name: 'Cellar',
    nightCutoff: undefined,
    country: undefined,
  });
  expect(await user.get('/venues')).toMatchObject([
    {
      venue: {name: 'Cellar', nightCutoff: '06:00', country: 'US'},
      member: {role: 'owner'},
    },
  ]);
});

test('each mistake is named at its field', async () => {
  const user = await addUser(server);
  const {status, body} = await user.call('POST', '/venues', {
    name: 'a\0b',
    timezone: 'Mars/Base',
    currency: 'usd',
    country: 'ZZ',
    nightCutoff: '25:00',
  });
  expect(status).toBe(400);
  expect(body.fields).toEqual({
    name: 'characters',
    timezone: 'required',
    currency: 'required',
    country: 'required',
    nightCutoff: 'time',
  });
});

test('the currency locks at the first Sale, and a new zone moves no stored night', async () => {
  const club = await openVenue(server);
  expect(await club.owner.patch('/venue', {currency: 'EUR'})).toMatchObject({
    currency: 'EUR',
  });
  await addTicket(club, await addEvent(club));

  expect(
    (await club.owner.call('PATCH', '/venue', {currency: 'USD'})).body.code,
  ).toBe('currency_locked');
  await club.owner.patch('/venue', {
    timezone: 'Asia/Tokyo',
    nightCutoff: '04:00',
  });
  expect(await club.rows('sales')).toMatchObject([{night: FRIDAY}]);
  expect(await club.rows('events')).toMatchObject([{night: FRIDAY}]);
});

test('prices keep their figures in a currency with other decimals', async () => {
  const club = await openVenue(server);
  await addCover(club);
  await addEvent(club, {priceCents: 1999});
  await addPromotion(club);
  await club.owner.patch('/venue', {currency: 'JPY'});
  expect(await club.rows('coverSchedules')).toMatchObject([
    {priceMenCents: 20, priceWomenCents: 10},
  ]);
  expect(await club.rows('ticketTypes')).toMatchObject([{priceCents: 20}]);
  expect(await club.rows('promotions')).toMatchObject([{value: 50}]);
});

test('a cut-off inside a cover window is refused', async () => {
  const club = await openVenue(server);
  await addCover(club);
  expect(
    (await club.owner.call('PATCH', '/venue', {nightCutoff: '01:00'})).body
      .code,
  ).toBe('cover_spans_cutoff');
});

test('the database refuses a door table written without the venue lock', async () => {
  const club = await openVenue(server);
  await addCover(club);
  await expect(
    server.db.deleteFrom('coverSchedules').execute(),
  ).rejects.toThrow('venue lock');
});

test('a create that is sent again adds no second venue', async () => {
  const user = await addUser(server);
  const venue = {...NEW_YORK, name: 'Cellar', localId: randomUUID()};
  const first = await user.post('/venues', venue);
  expect(await user.post('/venues', venue)).toEqual(first);
  const changed = await user.call('POST', '/venues', {...venue, name: 'Attic'});
  expect(changed.body.code).toBe('already_saved');
  expect(await user.get('/venues')).toEqual([first]);
  const stranger = await addUser(server);
  await expect(stranger.post('/venues', venue)).rejects.toThrow('gave 404');
});
