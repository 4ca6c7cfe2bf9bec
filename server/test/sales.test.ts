import {receiptNumber} from '@ropeline/core/charges';
import {expect, test} from 'vitest';
import {cashCover, send, walkUp} from '../../test/support/operations';
import {
  addCover,
  addEntry,
  addEvent,
  addPromotion,
  addTicket,
} from '../../test/support/rows';
import {friday, SATURDAY} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const idsOf = async (staff, query = '') =>
  (await staff.get(`/sales?${query}`)).items.map(sale => sale.localId);

test("a manager filters the night's Sales, and door staff reach only their own", async () => {
  const club = await openVenue(server);
  const {owner} = club;
  const door = await club.hire('door');
  await addCover(club);
  const {saleId} = await addTicket(club, await addEvent(club));
  const own = cashCover(1, 0, 2000, {at: friday('22:30')});
  const owners = cashCover(0, 1, 1000);
  await send(door, own);
  await send(owner, owners);

  expect(await idsOf(owner)).toEqual([owners.localId, own.localId, saleId]);
  expect(await idsOf(owner, 'method=card')).toEqual([saleId]);
  expect(await idsOf(owner, 'kind=presale_ticket')).toEqual([saleId]);
  expect(await idsOf(owner, `memberId=${door.member.id}`)).toEqual([
    own.localId,
  ]);
  expect(await idsOf(owner, `search=${receiptNumber(saleId)}`)).toEqual([
    saleId,
  ]);
  expect(await idsOf(owner, 'search=no+number')).toEqual([]);
  expect(await idsOf(owner, 'status=refunded')).toEqual([]);
  expect(await idsOf(owner, `night=${SATURDAY}`)).toEqual([]);

  expect(await idsOf(door)).toEqual([own.localId]);
  expect(await idsOf(door, `memberId=${owner.member.id}`)).toEqual([]);
  for (const id of [owners.localId, saleId])
    expect((await door.call('GET', `/sales/${id}`)).status).toBe(404);
});

test('Sales made in the same instant are each on one page', async () => {
  const {owner} = await openVenue(server);
  const sales = Array.from({length: 70}, () => cashCover(1, 0, 0));
  await send(owner, ...sales);
  const {next} = await owner.get('/sales');
  expect(
    [...(await idsOf(owner)), ...(await idsOf(owner, `after=${next}`))].sort(),
  ).toEqual(sales.map(sale => sale.localId).sort());
});

test('a Sale has all that its receipt needs', async () => {
  const club = await openVenue(server);
  const door = await club.hire('door');
  await addCover(club);
  const entry = await addEntry(club);
  const cover = cashCover(2, 1, 2500, {
    item: {kind: 'cover_guest_list', entryId: entry.id, men: 2, women: 1},
    promotionId: (await addPromotion(club)).id,
  });
  const tickets = walkUp((await addEvent(club)).ticketType);
  await send(door, cover, tickets);

  expect(await door.get(`/sales/${cover.localId}`)).toMatchObject({
    men: 2,
    priceMenCents: 2000,
    women: 1,
    priceWomenCents: 1000,
    promotionName: 'Half price',
    discountCents: 2500,
    amountCents: 2500,
    method: 'cash',
    memberName: 'Test Door',
    guestName: 'List Guest',
  });
  expect(await door.get(`/sales/${tickets.localId}`)).toMatchObject({
    eventName: 'Friday Live',
    typeName: 'General',
    tickets: tickets.tickets,
  });
});
