import {range} from 'es-toolkit';
import {sql} from 'kysely';
import {describe, expect, test} from 'vitest';
import {
  buyTickets,
  cardCover,
  turnOnTerminal,
  visit,
} from '../../test/support/checkout';
import {scan, send, walkUp} from '../../test/support/operations';
import {addEvent} from '../../test/support/rows';
import {SATURDAY, saturday} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {insertRows} from '../src/db/bulk';
import {soon, useGateway} from './useGateway';

const {gateway, server, club, revenue, statuses} = await useGateway();

const reason = 'Could not come';
const buy = (event, fields?) => {
  gateway.behaviour.online = 'paid';
  return buyTickets(server, event, fields);
};
const refund = ({id}) => club.owner.post(`/tickets/${id}/refund`, {reason});

describe('a refund', () => {
  test('of one of three at 30, with two taps after a rise to 40, sends 30 back once', async () => {
    const event = await addEvent(club);
    const order = await buy(event, {quantity: 3});
    await club.update('ticketTypes', event.ticketType.id, {priceCents: 4000});
    const [ticket] = await club.rows('tickets');
    const result = {
      saleId: ticket.saleId,
      amountCents: 3000,
      status: 'refunded',
    };
    expect(await Promise.all([refund(ticket), refund(ticket)])).toEqual([
      result,
      result,
    ]);
    expect(await refund(ticket)).toEqual(result);

    expect(await revenue()).toBe(6000);
    expect(await club.rows('ticketTypes')).toMatchObject([{soldCount: 2}]);
    expect(
      (await club.rows('activity')).filter(
        ({detail}) => detail.kind === 'refund',
      ),
    ).toHaveLength(1);
    const page = await visit(order.url);
    expect(page.codes).toEqual(
      order.codes.filter(code => code !== ticket.code),
    );
    expect(page.html).toContain('$30.00 was refunded');
  });

  test('blocks the ticket at once, changes revenue when confirmed, and can be retried', async () => {
    await buy(await addEvent(club));
    const [ticket] = await club.rows('tickets');
    gateway.behaviour.refund = 'pending';
    expect((await refund(ticket)).status).toBe('pending');
    await send(club.owner, scan(ticket.code));
    expect(await club.rows('checkIns')).toEqual([]);
    expect(await revenue()).toBe(3000);

    await gateway.settle((await club.rows('refunds'))[0].id, 'failed');
    expect(await club.rows('sales')).toMatchObject([
      {status: 'paid', refundStatus: 'failed'},
    ]);
    gateway.reset();
    expect((await refund(ticket)).status).toBe('refunded');
    expect(await revenue()).toBe(0);
  });

  test('of cash walk-ups is whole, on the night and drawer that paid it out', async () => {
    const door = await club.hire('door');
    await send(door, walkUp((await addEvent(club)).ticketType, 2));
    const [ticket] = await club.rows('tickets');
    server.clock.set(saturday('01:00'));
    await club.owner.post(`/tickets/${ticket.id}/refund`, {
      reason,
      drawerMemberId: door.member.id,
    });
    expect(await club.rows('sales')).toMatchObject([
      {
        status: 'refunded',
        refundNight: SATURDAY,
        refundReason: reason,
        refundedBy: club.owner.member.id,
        refundDrawerId: door.member.id,
      },
    ]);
    expect(await statuses('tickets')).toEqual(['refunded', 'refunded']);
    // They were used, so they do not return to stock.
    expect(await club.rows('ticketTypes')).toMatchObject([{soldCount: 2}]);
  });

  test('of an own-terminal Sale needs it paid and ours, and no gateway', async () => {
    await turnOnTerminal(club);
    const {id} = await club.owner.post('/sales', cardCover({readerId: null}));
    const ask = (staff, fields?) =>
      staff.call('POST', `/sales/${id}/refund`, {reason, ...fields});
    expect((await ask(club.owner)).body.code).toBe('not_paid');
    await club.owner.post(`/sales/${id}/confirm`, {approved: true});
    const stranger = (await openVenue(server)).owner;
    expect((await ask(stranger)).status).toBe(404);
    expect(
      (await ask(club.owner, {drawerMemberId: stranger.member.id})).status,
    ).toBe(404);
    expect((await ask(club.owner)).body.status).toBe('refunded');
    expect(await club.rows('refunds')).toEqual([]);
  });
});

describe('a cancelled event', () => {
  test('tells its buyers, and again when their money is back', async () => {
    const event = await addEvent(club);
    const email = 'sorry@example.com';
    const order = await buy(event, {email, quantity: 2});
    await server.mailbox.take(email);
    await club.owner.post(`/events/${event.id}/cancel`);
    expect(await server.mailbox.take(email)).toMatchObject({
      subject: 'This event is cancelled: Friday Live',
      attachments: [],
    });
    expect((await visit(order.url)).codes).toEqual([]);

    await club.owner.post(`/events/${event.id}/refunds`);
    await soon(revenue).toBe(0);
    server.clock.advance(60_000);
    expect((await server.mailbox.take(email)).text).toContain(
      '$60.00 was refunded',
    );
  });

  test('tells its buyers even if the first try at that breaks off', async () => {
    const event = await addEvent(club);
    const email = 'later@example.com';
    await buy(event, {email});
    await server.mailbox.take(email);
    await soon(() => club.rows('orders')).toMatchObject([{mailDueAt: null}]);
    const alterOrders = change =>
      sql.raw(`alter table orders ${change}`).execute(server.db);

    await alterOrders('add constraint broken check (false) not valid');
    await club.owner.call('POST', `/events/${event.id}/cancel`);
    await alterOrders('drop constraint broken');
    expect((await server.mailbox.take(email)).subject).toContain('cancelled');
  });

  test('reaches every order, over several steps', async () => {
    const event = await addEvent(club);
    const orders = range(201).map(index => ({
      eventId: event.id,
      submission: String(index),
      origin: 'comp',
      status: 'issued',
      lines: [],
      buyerName: 'Guest',
      heldUntil: event.startsAt,
      createdAt: event.startsAt,
    }));
    await insertRows('orders', club.venue.id, orders).execute(server.db);
    await club.owner.post(`/events/${event.id}/cancel`);
    await soon(() => club.rows('eventCancellations')).toEqual([]);
    expect(
      (await club.rows('orders')).filter(
        order => order.mailDueAt || order.mailAttempts > 0,
      ),
    ).toHaveLength(201);
  });

  test('refunds every card, shows progress, and resumes with those that failed', async () => {
    const event = await addEvent(club);
    const path = `/events/${event.id}/refunds`;
    await Promise.all(range(6).map(() => buy(event, {quantity: 10})));
    await send(club.owner, walkUp(event.ticketType));
    expect((await club.owner.call('POST', path)).body.code).toBe(
      'not_cancelled',
    );
    await club.owner.post(`/events/${event.id}/cancel`);
    await refund((await club.rows('tickets')).find(({orderId}) => orderId));

    gateway.behaviour.refund = 'failed';
    expect(await club.owner.post(path)).toMatchObject({
      running: true,
      total: 60,
      totalCents: 180_000,
    });
    await soon(() => club.owner.get(path)).toMatchObject({
      running: false,
      refunded: 1,
      failed: 59,
    });

    gateway.reset();
    gateway.once('PUT /refunds', 'drop-reply');
    await Promise.all([club.owner.post(path), club.owner.post(path)]);
    await soon(() => club.owner.get(path)).toMatchObject({
      running: false,
      refundedCents: 180_000,
      failed: 0,
      inPerson: 1,
    });
    expect(await revenue()).toBe(3000);
  });
});
