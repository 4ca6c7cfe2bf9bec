import {range} from 'es-toolkit';
import {describe, expect, test} from 'vitest';
import {
  cardCover,
  connectGateway,
  GATEWAY_KEY,
  turnOnTerminal,
} from '../../test/support/checkout';
import {createTestDatabase} from '../../test/support/database';
import {cashCover, send, walkUp} from '../../test/support/operations';
import {
  addCover,
  addEvent,
  addPromotion,
  addTicket,
} from '../../test/support/rows';
import {startTestServer} from '../../test/support/testServer';
import {friday} from '../../test/support/times';
import {openVenue, PASSWORD} from '../../test/support/venue';
import {soon, useGateway} from './useGateway';

const {gateway, server, club, payments, revenue, statuses, chargeOf} =
  await useGateway();

const charge = (fields?) => club.owner.post('/sales', cardCover(fields));
const tryCharge = (fields?) =>
  club.owner.call('POST', '/sales', cardCover(fields));
const waitingCard = (fields?) => {
  gateway.behaviour.reader = 'pending';
  return charge(fields);
};
const ticketsOf = ({ticketType}, quantity) => ({
  item: {kind: 'walkup_ticket', ticketTypeId: ticketType.id, quantity},
  amountCents: ticketType.priceCents * quantity,
});

describe('the payment account', () => {
  test('keeps its key sealed, mails the owners and is logged', async () => {
    const options = await (await club.hire('door')).get('/payments');
    expect(options.gateway).toMatchObject({
      name: 'Test account',
      readers: [{id: 'front'}, {id: 'side'}],
    });
    expect(
      JSON.stringify([options, await club.rows('paymentAccounts')]),
    ).not.toContain(GATEWAY_KEY);
    expect((await server.mailbox.take(club.owner.user.email)).text).toContain(
      'Test Owner connected a gateway account',
    );
    expect(await club.rows('activity')).toMatchObject([
      {detail: {change: 'gateway_connected'}},
    ]);
  });

  test('stays as it was after a wrong password, a wrong key or no answer', async () => {
    const before = await club.rows('paymentAccounts');
    const connect = async fields =>
      (
        await club.owner.call('PUT', '/payments/gateway', {
          accountId: before[0].accountId,
          key: GATEWAY_KEY,
          password: PASSWORD,
          ...fields,
        })
      ).body;
    expect((await connect({password: 'wrong'})).fields).toEqual({
      password: 'wrongPassword',
    });
    expect((await connect({key: 'wrong'})).code).toBe('gateway_refused');
    expect((await connect({key: 'two\nlines'})).fields).toEqual({
      key: 'characters',
    });
    gateway.once('GET /account', 'error');
    expect((await connect({})).code).toBe('gateway_unreachable');
    expect(await club.rows('paymentAccounts')).toEqual(before);
  });

  test('still settles and refunds after it was replaced and disconnected', async () => {
    const sale = await waitingCard();
    await connectGateway(club, 'another account');
    await club.owner.post('/payments/gateway/disconnect', {password: PASSWORD});
    expect((await tryCharge()).body.code).toBe('reader_off');
    await gateway.settle(await chargeOf(sale));
    expect(await revenue()).toBe(5000);
    expect(
      await club.owner.post(`/sales/${sale.id}/refund`, {reason: 'Left'}),
    ).toMatchObject({status: 'refunded'});
  });
});

describe('a card at the door', () => {
  test('sent five times at once is charged once', async () => {
    const {localId} = cardCover();
    const sales = await Promise.all(range(5).map(() => charge({localId})));
    expect(sales).toMatchObject(
      range(5).map(() => ({id: localId, status: 'paid'})),
    );
    expect(await statuses('charges')).toEqual(['paid']);
    expect(await club.rows('refunds')).toEqual([]);
  });

  test('is refused with the new amount before any charge', async () => {
    expect(await tryCharge({amountCents: 4000})).toMatchObject({
      status: 409,
      body: {code: 'price_changed', fields: {amountCents: '5000'}},
    });
    expect(await club.rows('charges')).toEqual([]);
  });

  test('reserves stock and a promotion while pending, and frees both when declined', async () => {
    const event = await addEvent(club, {quantity: 2});
    const {id: promotionId} = await addPromotion(club, {maxUses: 1});
    const halfPrice = {...ticketsOf(event, 2), amountCents: 3000, promotionId};
    const sale = await waitingCard(halfPrice);
    expect((await tryCharge(ticketsOf(event, 1))).body.code).toBe('sold_out');
    expect((await tryCharge({promotionId, amountCents: 2500})).body.code).toBe(
      'promotion_used_up',
    );

    await gateway.settle(await chargeOf(sale), 'failed');
    expect(await club.owner.get(`/sales/${sale.id}/card`)).toMatchObject({
      status: 'failed',
      mayBeCharged: false,
    });
    gateway.reset();
    expect((await charge(halfPrice)).ticketCodes).toHaveLength(2);
    expect(await statuses('tickets')).toEqual(['checked_in', 'checked_in']);
  });

  test.each([
    ['slow', 4000],
    ['losing the request', 'drop-request'],
    ['losing the reply', 'drop-reply'],
    ['failing', 'error'],
  ])(
    'is pending, not declined, when the gateway is %s',
    async (_name, fault) => {
      gateway.once('PUT /charges', fault);
      const sale = await charge();
      expect(sale.status).toBe('pending');
      expect((await club.owner.get(`/sales/${sale.id}/card`)).status).toBe(
        'paid',
      );
    },
  );

  test('confirmed for a wrong amount fails, and what was taken goes back', async () => {
    gateway.behaviour.surchargeCents = 100;
    expect(await charge()).toMatchObject({
      status: 'failed',
      mayBeCharged: true,
    });
    expect(await club.rows('refunds')).toMatchObject([{amountCents: 5100}]);
  });

  test('can be cancelled, unless it was paid first', async () => {
    const cancel = ({id}) => club.owner.post(`/sales/${id}/cancel`);
    expect(await cancel(await waitingCard())).toMatchObject({
      status: 'failed',
      mayBeCharged: false,
    });
    const sale = await waitingCard();
    gateway.behaviour.webhooks = 0;
    await gateway.settle(await chargeOf(sale));
    expect((await cancel(sale)).status).toBe('paid');
  });

  test('is refunded when its request overtakes its own cancelling', async () => {
    let arrive;
    gateway.once('PUT /charges', new Promise(resolve => (arrive = resolve)));
    const {localId} = cardCover();
    const charging = charge({localId});
    await soon(() => statuses('charges')).toEqual(['pending']);
    expect(await club.owner.post(`/sales/${localId}/cancel`)).toMatchObject({
      status: 'failed',
      mayBeCharged: true,
    });
    arrive('drop-reply');
    await charging;
    server.clock.advance(10_000);
    await soon(() => statuses('refunds')).toEqual(['paid']);
  });

  test('is hidden from other door staff and other venues', async () => {
    const {id} = await waitingCard();
    for (const other of [
      await club.hire('door'),
      (await openVenue(server)).owner,
    ]) {
      expect((await other.call('GET', `/sales/${id}/card`)).status).toBe(404);
      expect((await other.call('POST', `/sales/${id}/cancel`)).status).toBe(
        404,
      );
    }
    await club.owner.post(`/sales/${id}/cancel`);
  });

  test('is never a pre-sale', async () => {
    const {saleId} = await addTicket(
      club,
      await addEvent(club, {priceCents: 0}),
    );
    expect((await club.owner.call('GET', `/sales/${saleId}/card`)).status).toBe(
      404,
    );
  });

  test('that nobody presents is cancelled by itself', async () => {
    await waitingCard();
    server.clock.set(friday('23:04'));
    await soon(() => statuses('sales')).toEqual(['failed']);
  });
});

describe('cash in place of a card whose result never came', () => {
  const cashFor = (replaces, staff = club.owner) =>
    send(staff, cashCover(2, 1, 5000, {replaces}));

  test('cancels a card that is still waiting', async () => {
    await cashFor((await waitingCard()).id);
    await soon(() => statuses('charges')).toEqual(['failed']);
    expect(await revenue()).toBe(5000);
  });

  test('leaves revenue at 50 when the card succeeds at 14 s', async () => {
    const sale = await waitingCard();
    gateway.behaviour.webhooks = 0;
    await gateway.settle(await chargeOf(sale));
    await cashFor(sale.id);
    server.clock.advance(14_000);
    await soon(() => statuses('refunds')).toEqual(['paid']);
    expect(await revenue()).toBe(5000);
  });

  test('refunds paid walk-ups, and counts those people and that stock once', async () => {
    const event = await addEvent(club, {quantity: 2});
    const sale = await charge(ticketsOf(event, 2));
    await send(club.owner, walkUp(event.ticketType, 2, {replaces: sale.id}));
    await soon(() => statuses('sales')).toEqual(['paid', 'refunded']);
    expect(
      (await club.rows('checkIns')).map(({count}) => count).sort(),
    ).toEqual([0, 0, 1, 1]);
    expect(await club.rows('ticketTypes')).toMatchObject([{soldCount: 2}]);
  });

  test('may also be a second card, but never the card itself', async () => {
    const {localId} = cardCover();
    await charge({localId, replaces: localId});
    const first = await charge();
    await charge({replaces: first.id});
    await soon(() => club.rows('refunds')).toMatchObject([
      {saleId: first.id, status: 'paid'},
    ]);
  });

  test('undoes every card that was tried for the same charge', async () => {
    const {localId: lost} = cardCover();
    await charge({replaces: lost});
    await charge({replaces: lost});
    await soon(() => statuses('sales')).toEqual(['paid', 'refunded']);
    await cashFor(lost);
    await soon(() => statuses('refunds')).toEqual(['paid', 'paid']);
    expect(await revenue()).toBe(5000);
  });

  test('keeps trying a refund that the gateway refuses', async () => {
    gateway.behaviour.refund = 'failed';
    await cashFor((await charge()).id);
    await soon(() => statuses('refunds')).toContain('failed');
    gateway.reset();
    server.clock.set(friday('00:05'));
    await soon(revenue).toBe(5000);
  });

  test('stops a card that arrives after it', async () => {
    const {localId} = cardCover();
    await cashFor(localId);
    expect((await tryCharge({localId})).body.code).toBe('replaced');
  });

  test("cannot undo another member's card", async () => {
    const [theirs, own] = [await charge(), await charge()];
    await cashFor(theirs.id, await club.hire('door'));
    await cashFor(own.id);
    await soon(() => club.rows('refunds')).toMatchObject([
      {saleId: own.id, status: 'paid'},
    ]);
  });
});

describe('the own terminal', () => {
  const confirm = ({id}, approved) =>
    club.owner.call('POST', `/sales/${id}/confirm`, {approved});

  test('records Approved and Declined as confirmed by staff', async () => {
    expect((await tryCharge({readerId: null})).body.code).toBe('reader_off');
    await turnOnTerminal(club);
    expect(
      (await confirm(await charge({readerId: null}), true)).body.status,
    ).toBe('paid');
    expect(
      (await confirm(await charge({readerId: null}), false)).body.status,
    ).toBe('failed');
    expect(await club.rows('sales')).toMatchObject([
      {staffConfirmed: true},
      {staffConfirmed: true},
    ]);
  });

  test("cannot approve the gateway's card, or a Sale left for half an hour", async () => {
    expect((await confirm(await waitingCard(), true)).body.code).toBe(
      'gateway_decides',
    );
    await turnOnTerminal(club);
    const sale = await charge({readerId: null});
    server.clock.set(friday('23:31'));
    await soon(() => statuses('sales')).toEqual(['failed', 'failed']);
    expect((await confirm(sale, true)).body.code).toBe('sale_closed');
  });
});

test('a charge and a refund whose replies were lost settle after a restart', async () => {
  const database = await createTestDatabase();
  const options = {databaseUrl: database.url, payments, logLevel: 'fatal'};
  const before = await startTestServer(options);
  const theirs = await openVenue(before);
  await connectGateway(theirs, 'restarted');
  await addCover(theirs);
  const paid = await theirs.owner.post('/sales', cardCover());
  gateway.behaviour.fault = async () => 'drop-reply';
  await theirs.owner.post(`/sales/${paid.id}/refund`, {reason: 'Left'});
  const lost = await theirs.owner.post('/sales', cardCover());
  expect(lost.status).toBe('pending');
  await before.stop();

  gateway.reset();
  const after = await startTestServer(options);
  after.clock.set(friday('23:10'));
  try {
    await soon(() =>
      after.db
        .selectFrom('sales')
        .select(['id', 'status'])
        .orderBy('status')
        .execute(),
    ).toEqual([
      {id: lost.id, status: 'paid'},
      {id: paid.id, status: 'refunded'},
    ]);
    expect(gateway.balance('restarted')).toBe(5000);
  } finally {
    await after.stop();
    await database.drop();
  }
});
