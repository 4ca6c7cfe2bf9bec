import {randomUUID} from 'node:crypto';
import {countBy, range} from 'es-toolkit';
import {sql} from 'kysely';
import {describe, expect, test} from 'vitest';
import {buyTickets, visit} from '../../test/support/checkout';
import {waitingForLocks} from '../../test/support/race';
import {addEvent} from '../../test/support/rows';
import {startTestServer} from '../../test/support/testServer';
import {friday, SATURDAY, saturday} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {forgetVisitors} from '../src/checkout/pendingOrders';
import {soon, useGateway} from './useGateway';

const {gateway, server, club, payments, revenue, statuses} = await useGateway();

const buy = (event, fields?) => buyTickets(server, event, fields);
const pay = (order, status = 'paid') => visit(order.payUrl, {status});
const open = (event, headers?) =>
  visit(`${server.url}/e/${event.id}`, undefined, headers);
const chargeId = order => order.payUrl.split('/').pop();

describe('an order', () => {
  test('of two types is held at its price, paid at the gateway, and makes a Sale for each ticket', async () => {
    const event = await addEvent(club, {
      night: SATURDAY,
      startsAt: saturday('22:00'),
      endsAt: saturday('04:00'),
    });
    const vip = await club.insert('ticketTypes', {
      eventId: event.id,
      name: 'VIP',
      priceCents: 8000,
      quantity: 5,
    });
    const order = await buy(event, {
      quantities: {[event.ticketType.id]: 2, [vip.id]: 1},
      name: 'Ana <b>Díaz</b>',
      phone: '(212) 555-0142',
    });
    expect(order.html).toContain('10 min left');
    expect(order.html).toContain('Pay $140.00');
    expect(await club.rows('tickets')).toEqual([]);

    await club.update('ticketTypes', vip.id, {priceCents: 9900});
    const done = await pay(order);
    expect(done).toMatchObject({heading: 'Your tickets', url: order.url});
    expect(done.html).toContain('Ana &lt;b&gt;Díaz');
    const tickets = await club.rows('tickets');
    expect(done.codes.sort()).toEqual(tickets.map(({code}) => code).sort());
    expect(
      (await club.rows('sales'))
        .map(sale => [sale.amountCents, sale.night])
        .sort(),
    ).toEqual([
      [3000, SATURDAY],
      [3000, SATURDAY],
      [8000, SATURDAY],
    ]);
    expect(await club.rows('customers')).toMatchObject([
      {phone: '+12125550142', spendCents: 14_000},
    ]);
  });

  test('sent five times at once, and again after paying, is one order', async () => {
    const event = await addEvent(club, {quantity: 1});
    const form = {form: randomUUID(), email: 'twice@example.com'};
    const orders = await Promise.all(range(5).map(() => buy(event, form)));
    expect(new Set(orders.map(({url}) => url)).size).toBe(1);
    const {codes} = await pay(orders[0]);
    expect((await buy(event, form)).codes).toEqual(codes);
    expect(await statuses('charges')).toEqual(['paid']);
  });

  test('is not shown to someone who only knows what its buyer typed', async () => {
    const event = await addEvent(club, {priceCents: 0});
    const form = {form: '', email: 'known@example.com'};
    expect((await buy(event, form)).url).not.toBe((await buy(event, form)).url);
  });

  test('for free tickets needs no payment account, while paid ones say why they are off', async () => {
    const cashClub = await openVenue(server);
    const free = await addEvent(cashClub, {priceCents: 0});
    expect((await buy(free, {quantity: 2})).codes).toHaveLength(2);
    const paid = await addEvent(cashClub);
    expect(await buy(paid)).toMatchObject({
      status: 400,
      heading: 'Tickets are not sold online yet',
    });
  });

  test('credits only an active promoter of this venue', async () => {
    const event = await addEvent(club, {priceCents: 0});
    const ours = (await club.hire('promoter')).member.id;
    const former = (await club.hire('promoter')).member.id;
    await club.update('members', former, {active: false});
    const stranger = (await openVenue(server)).owner.member.id;
    const host = (await club.hire('host')).member.id;
    for (const promoter of [ours, former, host, stranger, 'nonsense'])
      await buy(event, {promoter});
    expect(
      countBy(await club.rows('tickets'), ticket => ticket.promoterMemberId),
    ).toEqual({[ours]: 1, null: 4});
  });

  test.each([
    [{quantity: 0}, 'Choose at least one'],
    [{quantity: -1}, 'Choose at least one'],
    [{quantity: 1.5}, 'Choose at least one'],
    [{quantity: 'many'}, 'Choose at least one'],
    [{quantity: 11}, 'up to 10 tickets'],
    [{name: 'A\0'}, 'Enter your name'],
    [{email: 'nobody'}, 'Enter an address'],
    [{phone: '12'}, 'Check this number'],
  ])(
    'with %j is refused, and what was typed is kept',
    async (fields, words) => {
      const page = await buy(await addEvent(club), {
        email: 'kept@example.com',
        ...fields,
      });
      expect(page.status).toBe(400);
      expect(page.html).toContain(words);
      expect(page.html).toContain(
        `value="${fields.email ?? 'kept@example.com'}"`,
      );
      expect(await club.rows('orders')).toEqual([]);
    },
  );
});

describe('an event that does not sell', () => {
  test.each([
    ['Not on sale yet', {}, {saleStart: friday('23:30')}],
    ['Ticket sales have ended', {}, {saleEnd: friday('22:30')}],
    ['Ticket sales have ended', {status: 'closed'}, {}],
    ['Ticket sales have ended', {endsAt: friday('22:30')}, {}],
    ['This event is cancelled', {status: 'cancelled'}, {}],
    ['Sold out', {quantity: 0}, {}],
  ])('says "%s" for %j %j', async (heading, fields, type) => {
    const event = await addEvent(club, fields);
    await club.update('ticketTypes', event.ticketType.id, {
      position: 0,
      ...type,
    });
    expect((await open(event)).heading).toBe(heading);
    expect((await buy(event)).heading).toBe(heading);
    expect(await club.rows('orders')).toEqual([]);
  });

  test('is not found while a draft, like any unknown address', async () => {
    const draft = await addEvent(club, {status: 'draft'});
    for (const path of [
      `/e/${draft.id}`,
      '/e/%00',
      `/orders/${draft.id}`,
      '/orders/x',
    ])
      expect((await visit(server.url + path)).status).toBe(404);
  });
});

describe('holds', () => {
  test('fifty buyers racing for the same two tickets, on two servers, get two', async () => {
    const event = await addEvent(club, {quantity: 2});
    const {databaseUrl, clock} = server;
    const second = await startTestServer({
      databaseUrl,
      clock,
      payments,
      logLevel: 'fatal',
    });
    await second.services.background.idle();
    // No hold is written until both servers are in the middle of one.
    const racing = await server.db.transaction().execute(async trx => {
      await sql`lock table ticket_holds in share mode`.execute(trx);
      const started = range(50).map(index =>
        buyTickets(index % 2 ? server : second, event, {quantity: 2}),
      );
      await soon(() => waitingForLocks(server.db)).toHaveLength(2);
      return started;
    });
    const orders = await Promise.all(racing);
    await Promise.all(
      orders.filter(order => order.payUrl).map(order => pay(order)),
    );
    await second.stop();
    expect(countBy(orders, order => order.status)).toEqual({200: 1, 409: 49});
    expect(await club.rows('ticketTypes')).toMatchObject([{soldCount: 2}]);
    expect((await buy(event)).heading).toBe('Sold out');
  });

  test('both held at 20:00 are in other baskets at 20:05, and free at 20:10', async () => {
    const event = await addEvent(club, {quantity: 2});
    server.clock.set(friday('20:00'));
    await buy(event, {quantity: 2});
    server.clock.advance(5 * 60_000);
    expect((await buy(event)).heading).toBe(
      'The last tickets are in other baskets',
    );
    server.clock.advance(5 * 60_000);
    expect((await pay(await buy(event, {quantity: 2}))).codes).toHaveLength(2);
  });

  test('a decline frees the hold at once', async () => {
    const event = await addEvent(club, {quantity: 1});
    const declined = await pay(await buy(event), 'failed');
    expect(declined.heading).toBe('The payment did not go through');
    expect((await pay(await buy(event))).codes).toHaveLength(1);
  });

  test('a buyer finds their own hold again, and can give it up', async () => {
    const event = await addEvent(club, {quantity: 1});
    const order = await buy(event);
    const cookie = `basket=${order.url.split('/').pop()}`;
    expect((await open(event, {cookie})).html).toContain('Finish your order');
    expect((await visit(`${order.url}/cancel`, {})).heading).toBe(
      'Choose your tickets',
    );
    expect((await pay(order)).codes).toEqual([]);
  });

  test('are capped for each buyer, free tickets too, and loosely for each address', async () => {
    const event = await addEvent(club, {quantity: 1000});
    const free = await addEvent(club, {priceCents: 0});
    for (const each of [event, free]) {
      await buy(each, {email: 'keen@example.com', quantity: 10});
      expect((await buy(each, {email: 'KEEN@example.com'})).html).toContain(
        'reached the limit',
      );
    }
    const headers = {'x-forwarded-for': '192.0.2.1'};
    const orders = await Promise.all(
      range(22).map(() => buy(event, {quantity: 10, headers})),
    );
    expect(countBy(orders, order => order.status)).toEqual({200: 20, 409: 2});
  });

  test('leave no details of a visitor who never bought', async () => {
    const event = await addEvent(club);
    await pay(await buy(event, {phone: '2125550142'}), 'failed');
    server.clock.advance(8 * 24 * 3600_000);
    await forgetVisitors(server.services);
    expect(await club.rows('orders')).toMatchObject([
      {buyerName: '', buyerEmail: null, buyerPhone: null, networkAddress: null},
    ]);
  });
});

describe('a payment', () => {
  test('is not settled by a return or a webhook alone', async () => {
    const order = await buy(await addEvent(club));
    await server.nobody.post('/payments/webhook', {
      id: chargeId(order),
      status: 'paid',
    });
    expect((await visit(`${order.url}/return?status=paid`)).heading).toBe(
      'Waiting for the payment service',
    );
    expect(await club.rows('tickets')).toEqual([]);
  });

  test('with ten webhooks at once issues its tickets once', async () => {
    const order = await buy(await addEvent(club));
    gateway.behaviour.webhooks = 10;
    await gateway.settle(chargeId(order));
    expect(await statuses('tickets')).toEqual(['valid']);
    expect(await club.rows('refunds')).toEqual([]);
  });

  test('with no webhook and no return is found by the sweep', async () => {
    const order = await buy(await addEvent(club));
    gateway.behaviour.webhooks = 0;
    await gateway.settle(chargeId(order));
    server.clock.advance(6000);
    await soon(revenue).toBe(3000);
  });

  test('after its hold gets tickets if stock remains', async () => {
    const order = await buy(await addEvent(club, {quantity: 1}));
    server.clock.set(friday('23:12'));
    expect((await visit(order.url)).heading).toBe('Your time ran out');
    expect((await pay(order)).codes).toHaveLength(1);
  });

  test('after its hold went to another buyer is refunded once, with a mail', async () => {
    const event = await addEvent(club, {quantity: 1});
    const late = await buy(event, {email: 'late@example.com'});
    server.clock.set(friday('23:12'));
    const other = await buy(event);
    expect((await pay(late)).heading).toBe('Your payment is being refunded');
    expect((await pay(other)).codes).toHaveLength(1);
    expect((await server.mailbox.take('late@example.com')).subject).toContain(
      'refunded',
    );
    await soon(() => statuses('refunds')).toEqual(['paid']);
  });

  test('that crosses with the cancelling of its event is refunded', async () => {
    const event = await addEvent(club);
    const crossing = await buy(event);
    await buy(event);
    gateway.behaviour.webhooks = 0;
    await gateway.settle(chargeId(crossing));
    await club.owner.post(`/events/${event.id}/cancel`);
    await soon(() => statuses('orders')).toEqual(['failed', 'returned']);
    expect(await club.rows('tickets')).toEqual([]);
  });

  test('of a wrong amount buys nothing, and goes back even if the first refund is refused', async () => {
    Object.assign(gateway.behaviour, {surchargeCents: -1, refund: 'failed'});
    expect((await pay(await buy(await addEvent(club)))).codes).toEqual([]);
    await soon(() => statuses('refunds')).toEqual(['failed', 'pending']);
    gateway.reset();
    server.clock.set(friday('00:05'));
    await soon(() => statuses('refunds')).toEqual(['failed', 'paid']);
  });
});
