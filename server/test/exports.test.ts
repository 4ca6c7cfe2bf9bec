import {randomUUID} from 'node:crypto';
import {rowExport, summaryExport} from '@ropeline/core/contract/reports';
import {range} from 'es-toolkit';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {parseCsv} from '../../test/support/csv';
import {admit, cashCover, send, tap} from '../../test/support/operations';
import {waitingForLocks} from '../../test/support/race';
import {
  addCover,
  addEvent,
  addPromotion,
  addReservation,
  addTicket,
} from '../../test/support/rows';
import {FRIDAY, friday} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {insertRows} from '../src/db/bulk';
import {useServer} from './useServer';

const server = useServer();

const NAMES = [...rowExport.options, ...summaryExport.options];
const pathOf = name => `/reports/${name}.csv?from=${FRIDAY}&to=${FRIDAY}`;
const rowsOf = async (club, name) =>
  parseCsv(await club.owner.get(pathOf(name)));
const download = (club, name, options?) =>
  fetch(server.url + pathOf(name), {headers: club.owner.headers, ...options});

test('a file keeps accents, local times, plain numbers, phones and long codes', async () => {
  const club = await openVenue(server);
  const name = 'Zoë "Z" Díaz,\nŁódź';
  const ticket = await addTicket(
    club,
    await addEvent(club, {priceCents: 123450}),
    {
      name,
      phone: '+12125550142',
      code: '001234567890123456789',
    },
  );
  const at = friday('01:30');
  server.clock.set(at);
  await send(
    club.owner,
    tap('men', 1, {at: friday('22:00')}),
    tap('men', -1),
    admit(ticket, {at}),
  );

  const response = await download(club, 'buyers');
  const text = Buffer.from(await response.arrayBuffer()).toString();
  expect(text).toMatch(/^\ufeffNight,.*\r\n/);
  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename="buyers-2027-01-15-to-2027-01-15.csv"',
  );
  expect(parseCsv(text)).toMatchObject([
    {
      Night: FRIDAY,
      Name: name,
      Phone: "'+12125550142",
      Code: "'001234567890123456789",
      Price: '1234.50',
      Status: 'Checked in',
      'Checked in at': '2027-01-16 01:30',
    },
  ]);
  expect(await rowsOf(club, 'check-ins')).toMatchObject([
    {People: '1'},
    {Entrance: 'General admission', Gender: 'Men', People: '-1'},
    {Entrance: 'Ticket', Guest: name, 'Checked in by': 'Test Owner'},
  ]);
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(1+1)', '\t=1+1', 'Ann;=1+1'])(
  'in no file does the name %j become a formula',
  async name => {
    const club = await openVenue(server);
    const door = await club.hire('door', name);
    await addCover(club);
    const promotion = await addPromotion(club, {name});
    const ticket = await addTicket(club, await addEvent(club, {name}), {name});
    await addReservation(club, {serverMemberId: door.member.id});
    await send(
      door,
      admit(ticket),
      admit(ticket),
      cashCover(1, 0, 1000, {promotionId: promotion.id}),
    );

    const cells = [];
    for (const file of NAMES) {
      const rows = await rowsOf(club, file);
      expect(rows, file).not.toEqual([]);
      cells.push(...rows.flatMap(Object.values));
    }
    const named = cells.filter(cell => cell.includes('1+1'));
    expect(named.length).toBeGreaterThan(10);
    for (const cell of named) expect(cell).not.toMatch(/(^|;)\s*[=+\-@]/);
  },
);

test('a long export has each row once, though all share a microsecond', async () => {
  const club = await openVenue(server);
  const sales = range(1000).map(() => ({
    id: randomUUID(),
    night: FRIDAY,
    kind: 'cover_ga',
    heads: 1,
    amountCents: 2000,
    method: 'cash',
    status: 'paid',
    createdAt: '2027-01-16T04:00:00.000123Z',
  }));
  await club.write(trx =>
    insertRows('sales', club.venue.id, sales).execute(trx),
  );

  expect((await rowsOf(club, 'sales')).map(row => row['Sale id'])).toEqual(
    sales.map(sale => sale.id).sort(),
  );
  expect(await rowsOf(await openVenue(server), 'sales')).toEqual([]);
});

test('a venue runs three exports at once, and an abandoned one frees its place', async () => {
  const [club, neighbour] = [await openVenue(server), await openVenue(server)];
  const statusAt = async venue =>
    (await venue.owner.call('GET', pathOf('hours'))).status;
  const waiting = async () => (await waitingForLocks(server.db)).length;

  await server.db.transaction().execute(async trx => {
    await sql`lock table sales`.execute(trx);
    const leave = new AbortController();
    const downloads = Promise.allSettled(
      range(3).map(() => download(club, 'sales', {signal: leave.signal})),
    );
    await expect.poll(waiting, {timeout: 10_000}).toBeGreaterThanOrEqual(3);
    expect(await statusAt(club)).toBe(429);
    expect(await statusAt(neighbour)).toBe(200);

    leave.abort();
    await downloads;
    await expect.poll(() => statusAt(club), {timeout: 10_000}).toBe(200);
  });
});
