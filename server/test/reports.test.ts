import {mapValues} from 'es-toolkit';
import {expect, test} from 'vitest';
import {
  admit,
  arrive,
  cashCover,
  pass,
  scan,
  seat,
  send,
  tap,
  undo,
  walkUp,
  withdraw,
} from '../../test/support/operations';
import {
  addCover,
  addEntry,
  addEvent,
  addPromotion,
  addReservation,
  addTicket,
} from '../../test/support/rows';
import {FRIDAY, friday, SATURDAY, saturday} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const reportOf = (club, from = FRIDAY, to = from) =>
  club.owner.get(`/reports?from=${from}&to=${to}`);
const revenues = takings => mapValues(takings, sums => sums.revenueCents);
const at = time => ({at: friday(time)});

test('a worked night gives 60 + 75 = 135, and 105 after a refund', async () => {
  const club = await openVenue(server);
  const {owner} = club;
  await addCover(club);
  const promotion = await addPromotion(club);
  const event = await addEvent(club);
  const ticket = await addTicket(club, event);
  await addTicket(club, event);
  const batch = [
    cashCover(2, 1, 2500, {promotionId: promotion.id}),
    cashCover(1, 1, 3000),
    cashCover(1, 0, 2000),
  ];
  await send(owner, ...batch);
  await send(owner, ...batch);
  await club.insert('sales', {
    night: FRIDAY,
    kind: 'cover_ga',
    heads: 3,
    amountCents: 5000,
    method: 'card',
    status: 'failed',
    createdAt: friday('23:00'),
  });

  const report = await reportOf(club);
  expect(revenues(report.revenueByType)).toEqual({
    presale_ticket: 6000,
    cover_ga: 7500,
    cover_guest_list: 0,
    walkup_ticket: 0,
  });
  expect(revenues(report.revenueByTender)).toEqual({
    cash: 7500,
    card: 6000,
    terminal: 0,
  });
  expect(report).toMatchObject({
    totals: {revenueCents: 13500, sales: 5, discountCents: 2500},
    promotions: [{name: 'Half price', sales: 1, discountCents: 2500}],
  });

  await club.update('sales', ticket.saleId, {status: 'refunded'});
  const after = await reportOf(club);
  expect(after).toMatchObject({
    totals: {revenueCents: 10500, refunds: 1, refundCents: 3000},
    events: [{revenueCents: 3000}],
  });
  expect(await owner.get('/dashboard')).toMatchObject({
    revenueCents: 10500,
    revenueByType: after.revenueByType,
  });
  expect((await reportOf(club, SATURDAY)).previous).toEqual(after.totals);
  expect((await reportOf(await openVenue(server))).nights).toEqual([]);
});

test('the dashboard and the reports agree on a night with every way in', async () => {
  const club = await openVenue(server);
  const door = await club.hire('door');
  const waiter = await club.hire('server');
  await addCover(club);
  const event = await addEvent(club);
  const ticket = await addTicket(club, event);
  const turnedAway = await addTicket(club, event);
  const entry = await addEntry(club);
  const booking = {
    serverMemberId: waiter.member.id,
    minSpendCents: 50000,
    depositCents: 10000,
  };
  const table = await addReservation(club, booking);
  await addReservation(club, {...booking, status: 'cancelled'});
  const slip = arrive(entry, 1, at('23:41'));
  const question = scan(turnedAway.code, at('23:50'));

  server.clock.set(friday('01:00'));
  await send(
    door,
    admit(ticket, at('22:10')),
    admit(ticket, at('22:20')),
    walkUp(event.ticketType, 2, at('22:40')),
    arrive(entry, 3, at('23:40')),
    cashCover(1, 2, 4000, {
      item: {kind: 'cover_guest_list', entryId: entry.id, men: 1, women: 2},
    }),
    slip,
    question,
    seat(table, 4, at('00:05')),
    tap('men', 1, at('00:10')),
    tap('men', -1, at('00:10')),
    tap('women', 1, at('00:15')),
    pass(-1, at('00:20')),
    pass(-1, at('00:21')),
    pass(1, at('00:30')),
  );
  await send(door, withdraw(question));
  await send(club.owner, undo(slip, at('23:45')));

  const peak = {attendance: 11, peakInside: 11};
  expect(await club.owner.get('/dashboard')).toMatchObject({
    ...peak,
    inside: 10,
    events: [{name: 'Friday Live'}],
    tickets: {sold: 4, scanned: 3},
    guestList: {people: 4, parties: 1, arrived: 3},
    reservations: {count: 1, seated: 1, depositCents: 10000},
    ga: {men: 0, women: 1},
    revenueCents: 16000,
    openFlags: 1,
    arrivals: [
      {time: '22:00', count: 1},
      {time: '22:30', count: 2},
      {time: '23:30', count: 3},
      {time: '00:00', count: 5},
    ],
  });
  expect(await reportOf(club)).toMatchObject({
    nights: [
      {night: FRIDAY, revenueCents: 16000, ...peak, peakAt: friday('00:15')},
    ],
    attendanceBySource: {ticket: 3, guest_list: 3, reservation: 4, ga: 1},
    gender: {men: 1, women: 3, notRecorded: 7},
    events: [{sold: 4, scanned: 3, noShows: null, revenueCents: 12000}],
    staff: [
      {name: 'Test Door', checkIns: 11, undos: 0, revenueCents: 10000},
      {name: 'Test Owner', checkIns: 0, undos: 1},
    ],
    servers: [{name: 'Test Server', tables: 1, covers: 6}],
    flags: [{kind: 'duplicate_scan', total: 1, open: 1}],
  });

  server.clock.set(saturday('12:00'));
  expect((await reportOf(club)).events[0].noShows).toBe(1);
  const nextFriday = await club.owner.get('/dashboard?night=2027-01-22');
  expect(nextFriday.arrivals).toEqual([]);
  expect(nextFriday.arrivalsWeekEarlier).toHaveLength(4);
});

test('guests rank by the visits and spend of the range, and are new once', async () => {
  const club = await openVenue(server);
  const regular = await addEntry(club, {name: 'Regular', night: null});
  const newcomer = await addEntry(club, {name: 'Newcomer', night: SATURDAY});
  const ticket = await addTicket(club, await addEvent(club), {name: 'Buyer'});
  await addTicket(club, await addEvent(club, {priceCents: 9000}), {
    name: 'Absent',
  });
  server.clock.set(saturday('23:30'));
  await send(
    club.owner,
    admit(ticket),
    arrive(regular, 1),
    arrive(regular, 1),
    arrive(regular, 1, {at: saturday('23:00')}),
    arrive(newcomer, 2, {at: saturday('23:00')}),
  );

  expect((await reportOf(club, FRIDAY, SATURDAY)).customers).toMatchObject({
    new: 3,
    returning: 0,
    topByVisits: [
      {name: 'Regular', visits: 2},
      {name: 'Buyer'},
      {name: 'Newcomer'},
    ],
    topBySpend: [
      {name: 'Absent', spendCents: 9000, visits: 0},
      {name: 'Buyer', spendCents: 3000},
    ],
  });
  expect((await reportOf(club, SATURDAY)).customers).toMatchObject({
    new: 1,
    returning: 1,
    topBySpend: [],
  });
});

test('the dashboard follows a new venue through its set-up', async () => {
  const club = await openVenue(server);
  const stepsDone = async () =>
    Object.values((await club.owner.get('/dashboard')).setup);
  expect(await stepsDone()).not.toContain(true);

  await addCover(club);
  await club.insert('tables', {label: 'T1', capacity: 6});
  await club.hire('door');
  await server.db
    .updateTable('venues')
    .set({ownTerminal: true})
    .where('id', '=', club.venue.id)
    .execute();
  await addEvent(club);
  expect(await stepsDone()).not.toContain(false);
});

test('a range must be two dates in order, of any length', async () => {
  const {owner} = await openVenue(server);
  const statusOf = async query =>
    (await owner.call('GET', `/reports?${query}`)).status;
  expect(await statusOf(`from=${SATURDAY}&to=${FRIDAY}`)).toBe(400);
  expect(await statusOf('from=2027-02-30&to=2027-03-01')).toBe(400);
  expect(await statusOf(`from=${FRIDAY}`)).toBe(400);
  expect(await statusOf('from=2000-01-01&to=2099-12-31')).toBe(200);
});
