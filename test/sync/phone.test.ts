import {randomUUID} from 'node:crypto';
import {headcount} from '@ropeline/core/door/headcount';
import {headsDue, searchParties} from '@ropeline/core/door/parties';
import {afterEach, beforeEach, expect, test} from 'vitest';
import {wipeCopies} from '../../app/src/db/CopyStore';
import {StorageFailure} from '../../app/src/sync/StorageFailure';
import {uploadLeftovers} from '../../app/src/sync/uploadLeftovers';
import {useServer} from '../../server/test/useServer';
import {eventually} from '../support/eventually';
import {send, tap} from '../support/operations';
import {networks, startPhone} from '../support/phone';
import {
  addCover,
  addEntry,
  addEvent,
  addPromotion,
  addReservation,
  addTicket,
} from '../support/rows';
import {FRIDAY, friday, SATURDAY, saturday} from '../support/times';
import {openVenue} from '../support/venue';

const server = useServer();
let club, staff, event, ticket, phone;

beforeEach(async () => {
  club = await openVenue(server);
  staff = await club.hire('door');
  event = await addEvent(club);
  ticket = await addTicket(club, event, {name: 'Ana Díaz'});
  await addCover(club);
  phone = await startPhone(staff, {
    now: () => server.clock.now().getTime(),
  }).catchUp();
});
afterEach(() => phone.close());

const takeCash = (item, amountCents, fields?) =>
  phone.takeCash({
    localId: randomUUID(),
    item: {kind: 'cover_ga', men: 0, women: 0, ...item},
    amountCents,
    ...fields,
  });
const cashSales = async () =>
  (await club.rows('sales')).filter(({method}) => method === 'cash');
const queueKeys = () =>
  [...phone.storage.values.keys()].filter(key => key.startsWith('queue/'));

/** Holds every request back until the returned function is called. */
const hang = () => {
  let release;
  const released = new Promise(resolve => (release = resolve));
  phone.network = request => released.then(request);
  return release;
};

test('three taps and a cash cover are 2 pending, also after a restart, and sync once', async () => {
  phone.network = networks.losingReplies;
  for (let taps = 0; taps < 3; taps++) await phone.count('women', 1);
  await takeCash({women: 3}, 3000);
  await phone.restart().syncNow();
  expect(phone.pending()).toBe(2);
  expect(headcount(phone.book(), FRIDAY)).toMatchObject({
    women: 3,
    gaCharged: 3,
  });

  await phone.catchUp();
  expect(headcount(phone.book(), FRIDAY)).toMatchObject({
    women: 3,
    gaCharged: 3,
    inside: 3,
  });
  expect(await cashSales()).toHaveLength(1);
  await expect.poll(queueKeys).toEqual([]);
});

test('offline, the copy gives green, then amber, and red for an unknown code', async () => {
  phone.network = networks.down;
  await phone.restart().syncNow();
  expect(await phone.admit({code: ticket.code})).toMatchObject({
    reason: undefined,
    decidedAlone: true,
  });
  expect((await phone.admit({code: ticket.code})).reason).toBe('already_used');
  expect((await phone.admit({code: 'NO SUCH CODE'})).reason).toBe(
    'unknown_code',
  );
  expect(phone.pending()).toBe(1);
  expect(JSON.stringify([...phone.storage.values])).not.toContain(ticket.code);
});

test('a ticket bought a second ago scans red while the server hangs, and green once it answers', async () => {
  const fresh = await addTicket(club, event);
  const release = hang();
  expect((await phone.admit({code: fresh.code})).reason).toBe('unknown_code');
  release();
  await phone.catchUp();
  expect(await phone.admit({code: fresh.code})).toMatchObject({
    reason: undefined,
    decidedAlone: false,
  });
  expect(await club.rows('flags')).toEqual([]);
});

test('a question that the app did not live to hear answered is withdrawn', async () => {
  phone.network = request =>
    request().then(() => {
      phone.network = networks.working;
      phone.restart();
      return networks.down();
    });
  await phone.admit({code: ticket.code});
  expect(await club.rows('tickets')).toMatchObject([{status: 'checked_in'}]);
  await eventually(
    async () => (await club.rows('tickets'))[0].status === 'valid',
  );
});

test('a refused operation needs attention, also after a restart, and blocks nothing', async () => {
  phone.network = networks.down;
  await takeCash({men: 1}, 2000);
  await phone.arrive('guest_list', randomUUID(), 1);
  await takeCash({men: 1, women: 1}, 3000);
  await phone.catchUp();
  await phone.restart().catchUp();

  const [refused] = phone.refused();
  expect([await cashSales(), phone.refused()].map(rows => rows.length)).toEqual(
    [2, 1],
  );
  await phone.dismiss(refused.operation.localId);
  await expect.poll(queueKeys).toEqual([]);
});

test('what the copy knows to be gone is refused before any cash is taken', async () => {
  const {id: promotionId} = await addPromotion(club, {maxUses: 1});
  await club.update('ticketTypes', event.ticketType.id, {quantity: 2});
  await phone.catchUp();
  phone.network = networks.down;
  const sell = async () => [
    (await takeCash({men: 1}, 1000, {promotionId})).reason,
    (
      await takeCash(
        {kind: 'walkup_ticket', ticketTypeId: event.ticketType.id, quantity: 1},
        3000,
      )
    ).reason,
  ];
  expect(await sell()).toEqual([undefined, undefined]);
  expect(await sell()).toEqual(['promotion_used_up', 'sold_out']);
});

test('two taps on Cash make one Sale', async () => {
  const localId = randomUUID();
  await Promise.all([
    takeCash({men: 1}, 2000, {localId}),
    takeCash({men: 1}, 2000, {localId}),
  ]);
  await phone.catchUp();
  expect(await cashSales()).toHaveLength(1);
});

test('paid, undone and swiped again, nothing more is due', async () => {
  const {id} = await addEntry(club);
  await phone.catchUp();
  const due = () =>
    headsDue(phone.book(), phone.book().entries.get(id), FRIDAY);

  await phone.arrive('guest_list', id, 2);
  expect(due()).toBe(2);
  await takeCash({kind: 'cover_guest_list', entryId: id, men: 2}, 4000);
  await phone.undo(phone.book().checkIns.inGroup(id)[0].id);
  await phone.arrive('guest_list', id, 2);
  await phone.catchUp();
  expect(due()).toBe(0);
});

test('a comp ends at its time, and only later heads pay', async () => {
  const {id} = await addEntry(club, {comp: true, compUntil: '00:30'});
  await phone.catchUp();
  await phone.arrive('guest_list', id, 3);
  server.clock.set(friday('00:30'));
  await phone.arrive('guest_list', id, 1);
  expect(headsDue(phone.book(), phone.book().entries.get(id), FRIDAY)).toBe(1);
});

test('Out and Back in change who is inside, and not attendance', async () => {
  for (const act of [
    () => phone.count('men', 1),
    () => phone.count('men', 1),
    () => phone.pass(-1),
    () => phone.pass(-1),
    () => phone.pass(1),
  ])
    await act();
  await phone.catchUp();
  expect(headcount(phone.book(), FRIDAY)).toMatchObject({
    attendance: 2,
    inside: 1,
    out: 1,
  });
});

test('one search covers reservations, the list and tickets, and rolls over offline', async () => {
  await addEntry(club, {name: 'Díaz, Luis'});
  await addEntry(club, {name: 'Saturday Diaz', night: SATURDAY});
  await addReservation(club, {name: 'DIAZ party'});
  await phone.catchUp();
  const found = at =>
    searchParties(phone.book(), 'diaz', at).map(({row}) => row.name);
  expect(found(friday('23:00'))).toEqual([
    'DIAZ party',
    'Díaz, Luis',
    'Ana Díaz',
  ]);
  expect(found(saturday('23:00'))).toEqual(['Saturday Diaz']);
});

test('a phone whose storage is full says so, and never shows the sale', async () => {
  phone.storage.isFull = true;
  await expect(takeCash({men: 1}, 2000)).rejects.toBeInstanceOf(StorageFailure);
  expect(phone.getState().door).toMatchObject({storageFailed: true, queue: []});
  await phone.catchUp();
  expect([phone.book().sales.all(), await cashSales()]).toEqual([[], []]);
});

test('a queue of a thousand taps outlives a restart', async () => {
  phone.network = networks.down;
  for (let taps = 0; taps < 1000; taps++) await phone.count('men', 1);
  await phone.restart().syncNow();
  expect(headcount(phone.book(), FRIDAY).men).toBe(1000);
});

test('a phone far behind downloads in pages over a network that keeps failing', async () => {
  phone.network = networks.down;
  for (let batch = 0; batch < 21; batch++)
    await send(club.owner, ...Array.from({length: 200}, () => tap('men')));
  let pages = 0;
  phone.network = (request, body) =>
    body || pages++ % 2 ? request() : networks.down();
  await eventually(
    async () =>
      (await phone.syncNow()) ?? headcount(phone.book(), FRIDAY).men === 4200,
  );

  await phone.catchUp();
  phone.network = networks.down;
  await phone.restart().syncNow();
  expect(headcount(phone.book(), FRIDAY).men).toBe(4200);
});

test('a stored copy with a chunk missing is downloaded again', async () => {
  phone.storage.values.delete(
    [...phone.storage.values.keys()].find(key => key.includes('/tickets/')),
  );
  await phone.restart().catchUp();
  expect(phone.book().tickets.get(ticket.id)).toBeDefined();
});

test('a queue outlives sign-out, and uploads only as its own user', async () => {
  phone.network = networks.down;
  await takeCash({men: 1}, 2000);
  await phone.close();
  await wipeCopies(phone.storage, []);
  expect([...phone.storage.values.keys()]).toEqual(queueKeys());

  const uploadAs = ({user, post}) =>
    uploadLeftovers(
      phone.storage,
      {userId: user.id},
      () =>
        (route, {body}) =>
          post(route.path, body),
    );
  await uploadAs(club.owner);
  expect(await cashSales()).toEqual([]);
  await uploadAs(staff);
  expect(await cashSales()).toMatchObject([{memberId: staff.member.id}]);
  expect(queueKeys()).toEqual([]);
});

test('a queue stored in format 1 is uploaded', async () => {
  const {userId, venueId} = staff.member;
  const localId = randomUUID();
  phone.storage.values.set(
    `queue/${userId}/${venueId}/${localId}`,
    `{"format":1,"order":1,"owner":{"userId":"${userId}","venueId":"${venueId}","displayName":"Door"},
      "operation":{"kind":"cash_sale","localId":"${localId}","at":"${friday('22:30')}",
      "item":{"kind":"cover_ga","men":1,"women":0},"amountCents":2000}}`,
  );
  await phone.restart().catchUp();
  expect(await cashSales()).toMatchObject([{id: localId, amountCents: 2000}]);
});
