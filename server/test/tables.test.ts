import {expect, test} from 'vitest';
import {addReservation} from '../../test/support/rows';
import {FRIDAY, SATURDAY, saturday} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

test('a run is added whole or not at all, and listed in natural order', async () => {
  const {owner} = await openVenue(server);
  const addRun = (label, lastLabel) =>
    owner.call('POST', '/tables/run', {label, lastLabel, capacity: 6});
  await addRun('T1', 'T24');

  expect(await addRun('t24', 't30')).toMatchObject({
    status: 409,
    body: {message: 'There is already a table called T24.'},
  });
  expect(await addRun('B9', 'B1')).toMatchObject({
    status: 400,
    body: {fields: {lastLabel: 'tableRun'}},
  });
  expect((await owner.get('/tables')).map(({label}) => label)).toEqual(
    Array.from({length: 24}, (_, index) => `T${index + 1}`),
  );
});

test('an edit changes only what it names, and takes no other table’s label', async () => {
  const {owner} = await openVenue(server);
  const [{id}] = await owner.post('/tables/run', {
    label: 'T1',
    lastLabel: 'T2',
    capacity: 6,
    section: 'Terrace',
  });
  expect(await owner.patch(`/tables/${id}`, {capacity: 8})).toMatchObject({
    label: 'T1',
    capacity: 8,
    section: 'Terrace',
  });
  expect(
    (await owner.call('PATCH', `/tables/${id}`, {label: 't2'})).status,
  ).toBe(409);
});

test('a table with history is retired, and one without is deleted', async () => {
  const club = await openVenue(server);
  const {owner} = club;
  const [used, unused] = await owner.post('/tables/run', {
    label: 'T1',
    lastLabel: 'T2',
    capacity: 6,
  });
  await addReservation(club, {tableId: used.id});

  expect(await owner.delete(`/tables/${unused.id}`)).toEqual({retired: false});
  expect((await owner.call('DELETE', `/tables/${used.id}`)).body.code).toBe(
    'table_in_use',
  );
  server.clock.set(saturday('12:00'));
  expect(await owner.delete(`/tables/${used.id}`)).toEqual({retired: true});

  expect(await owner.get('/tables')).toMatchObject([
    {label: 'T1', retired: true},
  ]);
  expect(await owner.get('/reservations/board')).toEqual([]);
  expect(await owner.get(`/reservations/board?night=${FRIDAY}`)).toMatchObject([
    {reservations: [{tableLabel: 'T1'}]},
  ]);

  const book = () =>
    owner.call('POST', '/reservations', {
      name: 'Ana',
      partySize: 2,
      night: SATURDAY,
      time: '23:00',
      tableId: used.id,
    });
  expect((await book()).body.code).toBe('table_retired');
  await owner.patch(`/tables/${used.id}`, {retired: false});
  expect((await book()).status).toBe(200);
});
