import {countBy, sumBy} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {
  cashCover,
  scan,
  send,
  tap,
  walkUp,
  withdraw,
} from '../../../test/support/operations';
import {race} from '../../../test/support/race';
import {
  addCover,
  addEvent,
  addPromotion,
  addTicket,
} from '../../../test/support/rows';
import {friday, saturday} from '../../../test/support/times';
import {openVenue} from '../../../test/support/venue';
import {useServer} from '../useServer';

const server = useServer();
let club, door, cover;

beforeEach(async () => {
  server.clock.set(friday('01:30'));
  club = await openVenue(server);
  door = await club.hire('door');
  cover = await addCover(club);
});

const revenue = async () =>
  sumBy(await club.rows('sales'), sale =>
    sale.status === 'paid' ? sale.amountCents : 0,
  );

test('men rise to 30 while an offline phone takes 50: the Sale is 50, flagged "expected 70"', async () => {
  await club.update('coverSchedules', cover.id, {priceMenCents: 3000});
  await send(door, cashCover(2, 1, 5000, {priceMenCents: 2000}));
  expect(await club.rows('sales')).toMatchObject([
    {amountCents: 5000, priceMenCents: 2000, heads: 3, status: 'paid'},
  ]);
  expect(await club.rows('flags')).toMatchObject([
    {kind: 'price_mismatch', detail: {amountCents: 5000, expectedCents: 7000}},
  ]);
});

test('three taps for women, then their cover: 3 women, not 6', async () => {
  await send(
    door,
    tap('women'),
    tap('women'),
    tap('women'),
    cashCover(0, 3, 3000),
  );
  expect(sumBy(await club.rows('checkIns'), ({count}) => count)).toBe(3);
});

test('a promotion that ends on Friday works at Saturday 01:30, once per Sale, and not on Saturday night', async () => {
  const {id: promotionId} = await addPromotion(club);
  const sale = cashCover(2, 1, 2500, {promotionId, at: friday('01:30')});
  await send(door, {...sale, question: true}, sale);
  expect(await club.rows('sales')).toMatchObject([
    {amountCents: 2500, discountCents: 2500},
  ]);
  expect(await club.rows('promotions')).toMatchObject([{uses: 1}]);

  server.clock.set(saturday('23:00'));
  expect(
    await send(
      door,
      cashCover(1, 0, 0, {promotionId, at: saturday('23:00'), question: true}),
    ),
  ).toMatchObject([{reason: 'promotion_not_valid'}]);
});

test("two offline doors take a promotion's last use: both stand, one flag; online, a third is refused", async () => {
  const {id: promotionId} = await addPromotion(club, {maxUses: 1});
  await race(server, 'sales', () =>
    [door, club.owner].map(staff =>
      send(staff, cashCover(1, 0, 1000, {promotionId})),
    ),
  );
  expect(
    await send(door, cashCover(1, 0, 1000, {promotionId, question: true})),
  ).toMatchObject([{reason: 'promotion_used_up'}]);
  expect(await revenue()).toBe(2000);
  expect(await club.rows('flags')).toMatchObject([{kind: 'promotion_misused'}]);
});

test('only a card gives back its use of a promotion when it is replaced', async () => {
  const {id: promotionId} = await addPromotion(club, {maxUses: 1});
  const first = cashCover(1, 0, 1000, {promotionId});
  await send(
    door,
    first,
    cashCover(1, 0, 1000, {promotionId, replaces: first.localId}),
  );
  expect(await club.rows('flags')).toMatchObject([{kind: 'promotion_misused'}]);
});

test('two offline doors sell the last ticket: both Sales and admissions stand, one flag', async () => {
  const {ticketType} = await addEvent(club, {quantity: 1});
  await send(door, walkUp(ticketType), walkUp(ticketType));
  expect(await revenue()).toBe(6000);
  expect(await club.rows('checkIns')).toMatchObject([
    {source: 'ticket', count: 1},
    {source: 'ticket', count: 1},
  ]);
  expect(await club.rows('ticketTypes')).toMatchObject([{soldCount: 2}]);
  expect(await club.rows('flags')).toMatchObject([{kind: 'oversold'}]);
});

test('online, ten doors get only the tickets that are neither sold nor held', async () => {
  const {ticketType} = await addEvent(club, {quantity: 2});
  await club.insert('ticketHolds', {
    holderId: ticketType.id,
    ticketTypeId: ticketType.id,
    quantity: 1,
    expiresAt: friday('01:40'),
  });
  const results = await race(server, 'sales', () =>
    Array.from({length: 10}, () =>
      send(door, walkUp(ticketType, 1, {question: true})),
    ),
  );
  expect(countBy(results.flat(), ({reason}) => reason ?? 'sold')).toEqual({
    sold: 1,
    sold_out: 9,
  });
  expect(await club.rows('flags')).toEqual([]);
});

test('a walk-up keeps to its sale window, and a refusal leaves the localId unspent', async () => {
  const {ticketType} = await addEvent(club);
  const question = walkUp(ticketType, 2, {question: true});
  await club.update('ticketTypes', ticketType.id, {saleEnd: friday('22:00')});
  expect(await send(door, question)).toMatchObject([{reason: 'not_on_sale'}]);

  await club.update('ticketTypes', ticketType.id, {saleEnd: null});
  expect(
    await send(door, question, scan(question.tickets[0].code)),
  ).toMatchObject([{status: 'applied'}, {reason: 'already_used'}]);
});

test('a withdrawn walk-up gives back its money, stock and admission, and is flagged', async () => {
  const {ticketType} = await addEvent(club);
  const question = walkUp(ticketType, 2, {question: true});
  await send(door, question);
  await send(door, withdraw(question));
  expect(await revenue()).toBe(0);
  expect(await club.rows('ticketTypes')).toMatchObject([{soldCount: 0}]);
  expect(await club.rows('checkIns')).toMatchObject([{count: 0}, {count: 0}]);
  expect(await club.rows('flags')).toMatchObject([{kind: 'sale_withdrawn'}]);
});

test("a withdrawal under a pre-sale's id cannot erase it", async () => {
  const {saleId} = await addTicket(club, await addEvent(club));
  const question = tap('men', 1, {localId: saleId, question: true});
  await send(door, question);
  await send(door, withdraw(question));
  expect(await revenue()).toBe(3000);
});
