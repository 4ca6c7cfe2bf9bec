import {MINUTE_MS} from '@ropeline/core/nights';
import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

test('the log pages newest first, filters by group and cannot be edited', async () => {
  const {owner, venue} = await openVenue(server);
  const now = server.clock.now().getTime();
  // Lines share their time in sevens, so a page ends between equals.
  const lines = range(120).map(count => ({
    venueId: venue.id,
    memberId: owner.member.id,
    at: new Date(now + Math.floor(count / 7) * MINUTE_MS),
    detail:
      count % 2
        ? {kind: 'undo', source: 'ga', count}
        : {kind: 'comp_guests', night: null, count},
  }));
  await server.db.insertInto('activity').values(lines).execute();

  const readAll = async (filter, after = '') => {
    const {items, next} = await owner.get(`/activity?${filter}&after=${after}`);
    const counts = items.map(line => line.detail.count);
    return next ? [...counts, ...(await readAll(filter, next))] : counts;
  };
  expect(await readAll('')).toEqual(range(120).reverse());
  expect(await readAll('group=undos')).toEqual(range(1, 120, 2).reverse());
  expect(await readAll('group=refunds')).toEqual([]);
  expect((await owner.get('/activity')).items[0].memberName).toBe('Test Owner');

  const stranger = (await openVenue(server)).owner;
  expect((await stranger.get('/activity')).items).toEqual([]);
  await expect(server.db.deleteFrom('activity').execute()).rejects.toThrow(
    'append-only',
  );
});
