import {randomUUID} from 'node:crypto';
import {range, sumBy} from 'es-toolkit';
import {expect, test} from 'vitest';
import {cashCover, send, withdraw} from '../../test/support/operations';
import {addCover} from '../../test/support/rows';
import {FRIDAY, friday, SATURDAY, saturday} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const openDrawer = async () => {
  const club = await openVenue(server);
  const {owner} = club;
  const cashier = await club.hire('door');
  const {id} = cashier.member;
  const path = `/close-outs/${FRIDAY}/${id}`;
  const read = async (night = FRIDAY) =>
    (await owner.get(`/close-outs/${night}`)).find(row => row.memberId === id);

  return {
    club,
    owner,
    cashier,
    path,
    read,
    sell: async (amountCents, fields?) => {
      const sale = cashCover(1, 0, amountCents, fields);
      expect(await send(cashier, sale)).toMatchObject([{status: 'applied'}]);
      return sale;
    },
    refund: ({localId}, drawerMemberId = id) =>
      owner.post(`/sales/${localId}/refund`, {
        reason: 'Left early',
        drawerMemberId,
      }),
    drop: (amountCents, localId = randomUUID()) =>
      owner.call('POST', `${path}/drops`, {localId, amountCents}),
    sign: async (countedCents, shown?) =>
      owner.call('POST', `${path}/sign-off`, {
        countedCents,
        shown: shown ?? (await read()),
      }),
  };
};

const refused = code => ({status: 409, body: {code}});

test('a drawer that expects 1,680 and holds 1,650 is 30 short', async () => {
  const {club, owner, cashier, path, read, sell, refund, drop, sign} =
    await openDrawer();
  await owner.put(`${path}/float`, {amountCents: 20_000});
  await owner.put(`${path}/float`, {amountCents: 30_000});
  await sell(638_000);
  await refund(await sell(4000));
  await drop(200_000);
  await drop(300_000);
  await send(owner, cashCover(1, 0, 999));
  await club.insert('sales', {
    night: FRIDAY,
    kind: 'cover_ga',
    heads: 1,
    amountCents: 777,
    method: 'card',
    status: 'paid',
    memberId: cashier.member.id,
    createdAt: friday('23:00'),
  });

  const open = await read();
  expect(open).toMatchObject({
    floatCents: 30_000,
    salesCents: 642_000,
    salesCount: 2,
    refundsCents: 4000,
    dropsCents: 500_000,
    expectedCents: 168_000,
    lastSyncedAt: expect.stringContaining('2027-01-16T04:0'),
    signOff: null,
  });
  await sign(165_000);
  // An update, such as erasing a customer, makes no Sale late.
  for (const {id} of await club.rows('sales'))
    await club.update('sales', id, {customerId: null});
  expect(await read()).toMatchObject({
    ...open,
    signOff: {differenceCents: -3000, signedByName: 'Test Owner', late: []},
  });
  const {items} = await owner.get('/activity?group=cash');
  expect(items.map(line => line.detail.kind)).toEqual([
    'close_out',
    'drop',
    'drop',
    'float',
    'float',
  ]);
});

test('a refund counts on the night and drawer that paid it out', async () => {
  const {owner, read, sell, refund, sign} = await openDrawer();
  const sale = await sell(5000);
  await sign(5000);
  const signed = await read();
  server.clock.set(saturday('22:00'));
  await refund(sale, owner.member.id);

  expect(await read()).toEqual(signed);
  expect(await owner.get(`/close-outs/${SATURDAY}`)).toMatchObject([
    {memberName: 'Test Door', refundsCents: 0},
    {memberName: 'Test Owner', refundsCents: 5000, expectedCents: -5000},
  ]);
});

test('what comes later is listed beside the signed figures', async () => {
  const {club, cashier, read, sell, refund, sign} = await openDrawer();
  await addCover(club);
  const kept = await sell(3000);
  const asked = await sell(2000, {question: true});
  server.clock.set(friday('04:00'));
  await sign(7000);

  const offline = await sell(4000, {at: friday('22:30')});
  await send(cashier, withdraw(asked));
  await refund(kept);

  expect(await read()).toMatchObject({
    salesCents: 5000,
    salesCount: 2,
    refundsCents: 0,
    expectedCents: 5000,
    signOff: {
      differenceCents: 2000,
      late: [
        {kind: 'sale', saleId: offline.localId, amountCents: 4000},
        {kind: 'withdrawal', saleId: asked.localId, amountCents: -2000},
        {kind: 'refund', saleId: kept.localId, amountCents: -3000},
      ],
    },
  });
});

test('signing figures that have changed is refused with the new ones', async () => {
  const {read, sell, drop, sign} = await openDrawer();
  await sell(5000);
  const shown = await read();
  await sell(2000);
  await drop(2000);

  const answer = await sign(5000, shown);
  expect(answer).toMatchObject(refused('figures_changed'));
  expect(answer.body.message).toContain('sales $70.00');
  expect((await read()).signOff).toBeNull();
});

test('a signed drawer takes a resent signature and nothing else', async () => {
  const {owner, path, read, sell, drop, sign} = await openDrawer();
  await sell(5000);
  await drop(1000);
  await sign(4000);
  const signed = await read();

  expect((await sign(4000)).status).toBe(200);
  for (const answer of [
    await sign(3000),
    await drop(500),
    await owner.call('DELETE', `${path}/drops/${signed.drops[0].id}`),
    await owner.call('PUT', `${path}/float`, {amountCents: 100}),
  ])
    expect(answer).toMatchObject(refused('signed_off'));
  expect(await read()).toEqual(signed);
});

test('a resent drop counts once, and a mistaken one can be removed', async () => {
  const {owner, path, read, drop} = await openDrawer();
  const id = randomUUID();
  const answers = await Promise.all(range(10).map(() => drop(5000, id)));
  expect(answers.every(({status}) => status === 200)).toBe(true);
  expect(await drop(500, id)).toMatchObject(refused('drop_recorded'));
  expect(await read()).toMatchObject({dropsCents: 5000, drops: [{id}]});

  await owner.delete(`${path}/drops/${id}`);
  expect(await read()).toMatchObject({dropsCents: 0, drops: []});
});

test('cash that races a sign-off is in the figures, beside them or refused', async () => {
  for (let round = 0; round < 5; round++) {
    const {read, sell, drop, sign} = await openDrawer();
    const shown = await read();
    await Promise.all([
      sign(0, shown),
      drop(100),
      sell(2000),
      drop(100),
      sell(2000),
    ]);

    const {salesCents, dropsCents, drops, signOff} = await read();
    const total = rows => sumBy(rows, row => row.amountCents);
    expect(salesCents + total(signOff?.late ?? [])).toBe(4000);
    expect(dropsCents).toBe(total(drops));
  }
});

test('drawers are those of cashiers, and of leavers who took cash', async () => {
  const {club, owner, cashier, read, sell} = await openDrawer();
  await club.hire('host');
  await sell(2000);
  await owner.patch(`/members/${cashier.member.id}`, {active: false});

  expect(await read()).toMatchObject({salesCents: 2000});
  expect(await owner.get(`/close-outs/${SATURDAY}`)).toMatchObject([
    {memberName: 'Test Owner', lastSyncedAt: null},
  ]);
});

test('a coming night takes a float, but no drop or signature', async () => {
  const {owner, cashier, read} = await openDrawer();
  const path = `/close-outs/${SATURDAY}/${cashier.member.id}`;
  await owner.put(`${path}/float`, {amountCents: 100});
  const shown = await read(SATURDAY);

  expect(
    await owner.call('POST', `${path}/sign-off`, {countedCents: 100, shown}),
  ).toMatchObject(refused('night_not_begun'));
  expect(
    await owner.call('POST', `${path}/drops`, {
      localId: randomUUID(),
      amountCents: 1,
    }),
  ).toMatchObject(refused('night_not_begun'));
  const stranger = (await openVenue(server)).owner;
  expect(
    (await stranger.call('PUT', `${path}/float`, {amountCents: 1})).status,
  ).toBe(404);
});
