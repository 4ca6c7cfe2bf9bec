import {formatTicketCode} from '@ropeline/core/ticketCodes';
import {expect, test} from 'vitest';
import {admit, scan, send, undo, walkUp} from '../../test/support/operations';
import {addEvent, addTicket} from '../../test/support/rows';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const openEvent = async () => {
  const club = await openVenue(server);
  const event = await addEvent(club);
  return {club, event, read: () => club.owner.get(`/events/${event.id}`)};
};

/** A comp or an imported ticket, which has no Sale. */
const addUnpaid = (club, event, code, fields) =>
  club.insert('tickets', {
    eventId: event.id,
    code,
    codeHash: code,
    buyerName: '',
    searchText: '',
    createdAt: server.clock.now(),
    ...fields,
  });

test('three at 30, the price raised to 40 and one refunded: revenue 60, sold 2', async () => {
  const {club, event, read} = await openEvent();
  await addTicket(club, event);
  await addTicket(club, event);
  const {id, saleId} = await addTicket(club, event);
  await club.owner.patch(`/ticket-types/${event.ticketType.id}`, {
    priceCents: 4000,
  });
  await club.update('tickets', id, {status: 'refunded'});
  await club.update('sales', saleId, {status: 'refunded'});

  expect((await read()).ticketTypes).toMatchObject([
    {sold: 2, soldCount: 2, remaining: 98, refunded: 1, revenueCents: 6000},
  ]);
});

test('figures follow scans, undos and walk-ups, with imports apart', async () => {
  const {club, event, read} = await openEvent();
  const {ticketType} = event;
  const [kept, undone] = [
    await addTicket(club, event),
    await addTicket(club, event),
  ];
  const imported = await addUnpaid(club, event, 'A-1', {origin: 'import'});
  await addUnpaid(club, event, 'A-2', {origin: 'import'});
  await addUnpaid(club, event, 'A-3', {origin: 'import', status: 'refunded'});
  await addUnpaid(club, event, 'COMP', {
    origin: 'comp',
    ticketTypeId: ticketType.id,
  });
  const slip = admit(undone);
  await send(club.owner, admit(kept), admit(kept), slip, admit(imported));
  await send(club.owner, undo(slip), walkUp(ticketType, 2));

  expect(await read()).toMatchObject({
    totals: {sold: 5, comps: 1, scanned: 3, remaining: 95, revenueCents: 12000},
    imported: {count: 2, scanned: 1},
  });
});

test('a scan does not send the ticket types to the doors again', async () => {
  const {club, event} = await openEvent();
  const ticket = await addTicket(club, event);
  const stamps = await club.rows('setStamps');
  await send(club.owner, admit(ticket));
  expect(await club.rows('setStamps')).toEqual(stamps);
});

test('buyers are found by name, number, address, code and status, in pages', async () => {
  const {club, event} = await openEvent();
  const diaz = await addTicket(club, event, {
    name: 'Ana Díaz',
    phone: '+12125550142',
    buyerEmail: 'ana@example.com',
  });
  for (let n = 0; n < 52; n++) await addTicket(club, event);
  await addTicket(club, await addEvent(club), {name: 'Other Díaz'});
  await send(club.owner, admit(diaz));
  const list = query =>
    club.owner.get(`/events/${event.id}/tickets?${new URLSearchParams(query)}`);

  for (const query of [
    {search: 'diaz'},
    {search: '555-0142'},
    {search: 'Ana@example.com'},
    {search: formatTicketCode(diaz.code).toLowerCase()},
    {status: 'checked_in'},
  ])
    expect((await list(query)).items).toMatchObject([
      {id: diaz.id, typeName: 'General'},
    ]);
  const first = await list({});
  const second = await list({after: first.next});
  expect(
    new Set([...first.items, ...second.items].map(({id}) => id)).size,
  ).toBe(53);
  expect(second.next).toBeNull();
});

test('a ticket shows its Sale and who scanned it', async () => {
  const {club, event} = await openEvent();
  const ticket = await addTicket(club, event);
  await send(await club.hire('door'), admit(ticket));
  expect(await club.owner.get(`/tickets/${ticket.id}`)).toMatchObject({
    code: ticket.code,
    eventName: 'Friday Live',
    status: 'checked_in',
    checkedInByName: 'Test Door',
    sale: {amountCents: 3000, status: 'paid'},
    canText: false,
  });
});

test('a void ticket returns to stock, scans red, keeps its money and is logged once', async () => {
  const {club, event, read} = await openEvent();
  const {id, code} = await addTicket(club, event);
  await Promise.all([1, 2].map(() => club.owner.post(`/tickets/${id}/void`)));

  expect((await read()).totals).toMatchObject({sold: 0, revenueCents: 3000});
  expect(await send(club.owner, scan(code))).toMatchObject([{reason: 'void'}]);
  expect(await club.rows('activity')).toMatchObject([
    {detail: {kind: 'void', ticketId: id}},
  ]);
});

test('a used or refunded ticket cannot be voided', async () => {
  const {club, event} = await openEvent();
  const used = await addTicket(club, event);
  const refunded = await addTicket(club, event, {status: 'refunded'});
  await send(club.owner, admit(used));
  for (const {id} of [used, refunded])
    expect((await club.owner.call('POST', `/tickets/${id}/void`)).status).toBe(
      409,
    );
});
