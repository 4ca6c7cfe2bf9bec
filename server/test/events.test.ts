import {randomUUID} from 'node:crypto';
import {addNights, instantInNight, wallClock} from '@ropeline/core/nights';
import {expect, test} from 'vitest';
import {waitingForLocks} from '../../test/support/race';
import {addEvent, addTicket} from '../../test/support/rows';
import {send, walkUp} from '../../test/support/operations';
import {
  FRIDAY,
  friday,
  NEW_YORK,
  SATURDAY,
  saturday,
} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {lockStock} from '../src/events/stock';
import {useServer} from './useServer';

const server = useServer();

const general = {name: 'General', priceCents: 3000, quantity: 100};
const at = (night, time) => instantInNight(night, time, NEW_YORK).toISOString();
const draft = (staff, {night = SATURDAY, ...fields} = {}) =>
  staff.post('/events', {
    name: 'Saturday Live',
    startsAt: at(night, '22:00'),
    endsAt: at(night, '04:00'),
    ticketTypes: [general],
    ...fields,
  });
const hold = (club, {ticketType}, quantity) => ({
  venueId: club.venue.id,
  holderId: randomUUID(),
  ticketTypeId: ticketType.id,
  quantity,
  expiresAt: new Date(friday('23:10')),
});
const logOf = async club =>
  (await club.rows('activity')).map(row => row.detail);

test('a draft gets its link when published, and can close and reopen', async () => {
  const {owner} = await openVenue(server);
  const event = await draft(owner);
  const path = `/events/${event.id}`;
  expect(event).toMatchObject({
    status: 'draft',
    checkoutUrl: null,
    ticketTypes: [{...general, soldCount: 0, remaining: 100}],
  });
  expect((await owner.call('POST', `${path}/close`)).status).toBe(409);

  expect(await owner.post(`${path}/publish`)).toMatchObject({
    status: 'on_sale',
    checkoutUrl: `${server.url}/e/${event.id}`,
  });
  expect((await owner.call('DELETE', path)).body.code).toBe('not_a_draft');
  expect((await owner.post(`${path}/close`)).status).toBe('closed');
  expect((await owner.post(`${path}/publish`)).status).toBe('on_sale');

  await owner.post(`${path}/close`);
  server.clock.set(saturday('04:00'));
  expect((await owner.call('POST', `${path}/publish`)).body.code).toBe(
    'event_ended',
  );
});

test('a cancelled event can only be copied', async () => {
  const club = await openVenue(server);
  const {id, ticketType} = await addEvent(club, {status: 'cancelled'});
  for (const [method, path, body] of [
    ['POST', `/events/${id}/publish`],
    ['POST', `/events/${id}/close`],
    ['PATCH', `/events/${id}`, {name: 'Back on'}],
    ['POST', `/events/${id}/ticket-types`, general],
    ['PATCH', `/ticket-types/${ticketType.id}`, {quantity: 5}],
  ])
    expect((await club.owner.call(method, path, body)).body.code).toBe(
      'event_cancelled',
    );
  expect(
    await club.owner.post(`/events/${id}/copy`, {night: SATURDAY}),
  ).toMatchObject({status: 'draft'});
});

test('a draft is deleted with its types, unless it has tickets', async () => {
  const club = await openVenue(server);
  await club.owner.delete(`/events/${(await draft(club.owner)).id}`);
  expect(await club.rows('ticketTypes')).toEqual([]);

  const event = await addEvent(club, {status: 'draft'});
  await addTicket(club, event);
  expect(
    (await club.owner.call('DELETE', `/events/${event.id}`)).body.code,
  ).toBe('event_has_tickets');
});

test("an event's night is that of its start, and only its pre-sales move with it", async () => {
  const club = await openVenue(server);
  expect((await draft(club.owner, {startsAt: saturday('01:00')})).night).toBe(
    SATURDAY,
  );
  const event = await addEvent(club);
  await addTicket(club, event);
  await send(club.owner, walkUp(event.ticketType));

  await club.owner.patch(`/events/${event.id}`, {
    startsAt: saturday('00:30'),
    endsAt: saturday('04:00'),
  });
  const kindsOn = async night =>
    (await club.owner.get(`/sales?night=${night}`)).items.map(
      sale => sale.kind,
    );
  expect(await kindsOn(FRIDAY)).toEqual(['walkup_ticket']);
  expect(await kindsOn(SATURDAY)).toEqual(['presale_ticket']);
});

test('a new cut-off leaves the night of a renamed event alone', async () => {
  const {owner} = await openVenue(server);
  const {id, startsAt} = await draft(owner, {startsAt: saturday('03:00')});
  await owner.patch('/venue', {nightCutoff: '02:00'});
  expect(
    await owner.patch(`/events/${id}`, {name: 'Afters', startsAt}),
  ).toMatchObject({name: 'Afters', night: SATURDAY});
});

test('one save adds, reorders, reprices and removes types, and logs the price', async () => {
  const club = await openVenue(server);
  const {id, ticketTypes} = await draft(club.owner, {
    ticketTypes: [general, {...general, name: 'Balcony'}],
  });
  await club.owner.post(`/events/${id}/publish`);
  const changes = {
    ticketTypes: [
      {name: 'Early bird', priceCents: 1500, quantity: 20},
      {...ticketTypes[0], priceCents: 4000},
    ],
  };
  await club.owner.patch(`/events/${id}`, changes);
  await club.owner.patch(`/events/${id}`, changes);

  expect(await club.owner.get(`/events/${id}/ticket-types`)).toMatchObject([
    {name: 'Early bird'},
    {id: ticketTypes[0].id, priceCents: 4000},
  ]);
  expect(await logOf(club)).toMatchObject([
    {kind: 'ticket_price', typeName: 'General', fromCents: 3000, toCents: 4000},
  ]);
});

test('a type is added and edited on its own', async () => {
  const {owner} = await openVenue(server);
  const event = await draft(owner);
  const {id} = await owner.post(`/events/${event.id}/ticket-types`, {
    ...general,
    name: 'Late',
    saleStart: saturday('20:00'),
  });
  const edit = changes => owner.call('PATCH', `/ticket-types/${id}`, changes);

  expect((await edit({quantity: 7})).body).toMatchObject({
    name: 'Late',
    remaining: 7,
    saleStart: saturday('20:00'),
  });
  expect((await edit({saleEnd: saturday('19:00')})).body.fields).toEqual({
    saleEnd: 'endBeforeStart',
  });
});

test('an end before its start is refused at its field', async () => {
  const {owner} = await openVenue(server);
  const {id} = await draft(owner);
  const fieldsOf = async changes =>
    (await owner.call('PATCH', `/events/${id}`, changes)).body.fields;
  const saleStart = saturday('20:00');

  expect(await fieldsOf({endsAt: saturday('21:00')})).toEqual({
    endsAt: 'endBeforeStart',
  });
  expect(
    await fieldsOf({
      ticketTypes: [{...general, saleStart, saleEnd: saleStart}],
    }),
  ).toEqual({'ticketTypes.0.saleEnd': 'endBeforeStart'});
});

test('a quantity never falls below sold plus held, and a refusal saves nothing', async () => {
  const club = await openVenue(server);
  const event = await addEvent(club);
  await addTicket(club, event);
  await club.insert('ticketHolds', hold(club, event, 2));
  const path = `/events/${event.id}`;
  const lowerTo = quantity =>
    club.owner.call('PATCH', path, {
      name: 'Smaller',
      ticketTypes: [{...event.ticketType, quantity}],
    });

  expect(await lowerTo(2)).toMatchObject({
    status: 409,
    body: {
      message: expect.stringContaining('1 sold and 2 in checkout'),
      fields: {'ticketTypes.0.quantity': 'belowSold'},
    },
  });
  expect((await club.owner.get(path)).name).toBe('Friday Live');
  expect((await lowerTo(3)).status).toBe(200);
  server.clock.set(friday('23:10'));
  expect((await lowerTo(1)).status).toBe(200);
});

test('a lower quantity waits for a hold that is being placed', async () => {
  const club = await openVenue(server);
  const event = await addEvent(club);
  const {id} = event.ticketType;
  const waiters = () => waitingForLocks(server.db);

  const {lowering} = await server.db.transaction().execute(async trx => {
    await lockStock(trx, club.venue.id, [id], server.clock.now());
    const lowering = club.owner.call('PATCH', `/ticket-types/${id}`, {
      quantity: 1,
    });
    await expect.poll(waiters, {timeout: 10_000}).toHaveLength(1);
    await trx
      .insertInto('ticketHolds')
      .values(hold(club, event, 2))
      .execute();
    return {lowering};
  });
  expect((await lowering).status).toBe(409);
});

test('a type that offline doors oversold can still be edited', async () => {
  const club = await openVenue(server);
  const {ticketType} = await addEvent(club, {quantity: 1});
  await send(club.owner, walkUp(ticketType), walkUp(ticketType));
  expect(
    await club.owner.patch(`/ticket-types/${ticketType.id}`, {name: 'Last'}),
  ).toMatchObject({sold: 2, quantity: 1, remaining: 0});
});

test('a type that is sold or held cannot be removed', async () => {
  const club = await openVenue(server);
  const [sold, held] = [await addEvent(club), await addEvent(club)];
  await addTicket(club, sold, {status: 'refunded'});
  await club.insert('ticketHolds', hold(club, held, 1));
  const removeTypes = ({id}) =>
    club.owner.call('PATCH', `/events/${id}`, {ticketTypes: []});

  expect((await removeTypes(sold)).body.code).toBe('type_has_sales');
  // Its payment can still land after the hold has ended.
  server.clock.set(friday('23:10'));
  expect((await removeTypes(held)).body.code).toBe('type_has_sales');
});

test('cash that an offline door took for a removed type stands, and is flagged', async () => {
  const club = await openVenue(server);
  const {owner} = club;
  const {id, ticketType} = await addEvent(club);
  await owner.patch(`/events/${id}`, {ticketTypes: []});
  expect((await owner.post('/sync', {})).changes.ticketTypes).toEqual([]);
  expect(await owner.get(`/e/${id}`)).not.toContain('General');

  expect(await send(owner, walkUp(ticketType, 2))).toMatchObject([
    {status: 'applied'},
  ]);
  expect(await club.rows('flags')).toMatchObject([{kind: 'oversold'}]);
  expect(await owner.get('/dashboard')).toMatchObject({
    revenueCents: 6000,
    tickets: {sold: 2, scanned: 2},
  });
});

test("an edit of a stale copy cannot undo a colleague's, though sales may go on", async () => {
  const club = await openVenue(server);
  const {owner} = club;
  const event = await addEvent(club);
  const path = `/events/${event.id}`;
  const {ticketTypesVersion, ticketTypes} = await owner.get(path);
  await addTicket(club, event);
  await owner.patch(path, {
    ticketTypesVersion,
    ticketTypes: [
      {...ticketTypes[0], priceCents: 4000},
      {...general, name: 'VIP'},
    ],
  });

  expect(
    await owner.call('PATCH', path, {
      ticketTypesVersion,
      name: 'Renamed',
      ticketTypes,
    }),
  ).toMatchObject({status: 409, body: {code: 'stale'}});
  expect(await owner.get(`${path}/ticket-types`)).toMatchObject([
    {priceCents: 4000},
    {name: 'VIP'},
  ]);
});

test("another event's ticket type is not found", async () => {
  const [club, rival] = [await openVenue(server), await openVenue(server)];
  const {id} = await addEvent(club);
  for (const {ticketType} of [await addEvent(club), await addEvent(rival)])
    expect(
      await club.owner.call('PATCH', `/events/${id}`, {
        ticketTypes: [ticketType],
      }),
    ).toMatchObject({status: 404});
});

test('a copy keeps wall-clock times and sale windows across a clock change', async () => {
  const {owner} = await openVenue(server);
  const event = await draft(owner, {
    ticketTypes: [
      {...general, saleStart: friday('12:00'), saleEnd: saturday('03:30')},
    ],
  });
  const copy = await owner.post(`/events/${event.id}/copy`, {
    night: '2027-03-13',
  });
  const [{id, saleStart, saleEnd}] = copy.ticketTypes;

  expect(copy).toMatchObject({status: 'draft', night: '2027-03-13'});
  expect(id).not.toBe(event.ticketTypes[0].id);
  expect(
    [copy.startsAt, copy.endsAt, saleStart, saleEnd].map(instant =>
      Object.values(wallClock(instant, NEW_YORK.timezone)).join(' '),
    ),
  ).toEqual([
    '2027-03-13 22:00',
    '2027-03-14 04:00',
    '2027-03-12 12:00',
    '2027-03-14 03:30',
  ]);
});

test('a copy into the skipped hour keeps its length', async () => {
  const {owner} = await openVenue(server);
  const {id} = await draft(owner, {
    startsAt: saturday('02:30'),
    endsAt: saturday('03:15'),
  });
  expect(
    await owner.post(`/events/${id}/copy`, {night: '2027-03-13'}),
  ).toMatchObject({
    startsAt: at('2027-03-13', '03:30'),
    endsAt: at('2027-03-13', '04:15'),
  });
});

test('events are grouped, searched and paged', async () => {
  const club = await openVenue(server);
  const names = async query =>
    (await club.owner.get(`/events?${query}`)).items.map(event => event.name);
  for (let back = -2; back <= 55; back++) {
    const night = addNights(FRIDAY, -back);
    await addEvent(club, {
      name: night,
      night,
      startsAt: at(night, '22:00'),
      endsAt: at(night, '04:00'),
    });
  }
  await draft(club.owner, {name: 'Soirée Noire', night: '2027-02-01'});

  expect(await names('group=upcoming')).toEqual([
    FRIDAY,
    SATURDAY,
    '2027-01-17',
    'Soirée Noire',
  ]);
  expect(await names('group=draft')).toEqual(['Soirée Noire']);
  expect(await names('search=noire+soiree')).toEqual(['Soirée Noire']);
  const first = await club.owner.get('/events?group=past');
  expect(first.items[0].name).toBe('2027-01-14');
  expect(await names(`group=past&after=${first.next}`)).toEqual(
    [51, 52, 53, 54, 55].map(back => addNights(FRIDAY, -back)),
  );
});

test('a create or a copy that is sent again adds no second event', async () => {
  const club = await openVenue(server);
  const localId = randomUUID();
  await draft(club.owner, {localId});
  expect(await draft(club.owner, {localId, name: 'Corrected'})).toMatchObject({
    name: 'Corrected',
    ticketTypes: [general],
  });
  const copy = {localId: randomUUID(), night: addNights(SATURDAY, 7)};
  await club.owner.post(`/events/${localId}/copy`, copy);
  await club.owner.post(`/events/${localId}/copy`, copy);
  expect(await club.rows('events')).toHaveLength(2);
  const {owner: stranger} = await openVenue(server);
  await expect(draft(stranger, {localId})).rejects.toThrow('gave 404');
});
