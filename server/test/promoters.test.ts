import {range} from 'es-toolkit';
import {expect, test} from 'vitest';
import {buyTickets, connectGateway} from '../../test/support/checkout';
import {arrive, send, undo} from '../../test/support/operations';
import {addEntry, addEvent, addTicket} from '../../test/support/rows';
import {FRIDAY, friday, SATURDAY, saturday} from '../../test/support/times';
import {openVenue} from '../../test/support/venue';
import {useServer} from './useServer';

const server = useServer();

const TERMS = {
  maxHeads: 10,
  maxComps: 2,
  closingTime: null,
  perArrivalCents: 500,
  perTicketCents: 200,
};
const WEEKEND = `from=${FRIDAY}&to=${SATURDAY}`;

const clubWithPromoter = async (terms?) => {
  const club = await openVenue(server);
  const promoter = await club.hire('promoter', 'Pia');
  const {id} = promoter.member;
  const setTerms = changes =>
    club.owner.put(`/promoters/${id}`, {...TERMS, ...changes});
  await setTerms(terms);
  const tryToAdd = fields =>
    promoter.call('POST', '/guest-list', {name: 'Guest', ...fields});
  return {club, owner: club.owner, promoter, id, setTerms, tryToAdd};
};

test('a promoter reaches only their own entries, and learns nothing from a number', async () => {
  const {club, promoter, id, tryToAdd} = await clubWithPromoter();
  const rival = await club.hire('promoter');
  const phone = '+12125550142';
  const other = await addEntry(club, {
    name: 'Secret Name',
    phone,
    promoterMemberId: rival.member.id,
  });
  await addEntry(club, {night: null});
  await club.insert('customerMarks', {
    customerId: other.customerId,
    kind: 'banned',
    reason: 'Fight',
  });
  await send(club.owner, arrive(other, 4));

  const own = {
    name: 'Guest',
    promoterMemberId: id,
    customerId: null,
    mark: null,
  };
  expect((await tryToAdd({phone})).body).toMatchObject(own);
  expect((await promoter.get('/guest-list')).items).toMatchObject([own]);
  expect(await promoter.get('/guest-list/snapshot')).toEqual({
    people: 1,
    parties: 1,
    arrived: 0,
    comps: 0,
  });
  expect(await promoter.get(`/promoters?${WEEKEND}`)).toMatchObject([{id}]);

  for (const [method, path, body] of [
    ['GET', `/guest-list/${other.id}`],
    ['PATCH', `/guest-list/${other.id}`, {}],
    ['DELETE', `/guest-list/${other.id}`],
    ['POST', '/guest-list', {localId: other.id, name: 'Guest'}],
    ['POST', '/guest-list', {promoterMemberId: rival.member.id, name: 'Guest'}],
    ['GET', `/promoters/${rival.member.id}`],
  ])
    expect((await promoter.call(method, path, body)).status).toBe(404);
});

test('heads and comps are limited night by night, in edits too', async () => {
  const {owner, promoter, id, setTerms, tryToAdd} = await clubWithPromoter();
  const {body: entry} = await tryToAdd({partySize: 8});
  const edit = changes =>
    promoter.call('PATCH', `/guest-list/${entry.id}`, changes);

  expect((await tryToAdd({partySize: 3})).body.message).toBe(
    'You have 2 of your 10 places left for that night.',
  );
  expect((await edit({comp: true})).body.message).toContain(
    '2 of your 2 comps',
  );
  expect((await edit({partySize: 11})).status).toBe(409);
  expect((await edit({allTime: true})).status).toBe(403);
  expect((await tryToAdd({allTime: true})).status).toBe(403);
  expect((await edit({promoterMemberId: null})).body.promoterMemberId).toBe(id);
  expect((await tryToAdd({partySize: 3, night: SATURDAY})).status).toBe(200);
  expect((await edit({night: SATURDAY})).status).toBe(409);

  await setTerms({maxHeads: 4});
  expect((await edit({partySize: 7})).status).toBe(200);
  await owner.post('/guest-list', {
    name: 'Extra',
    promoterMemberId: id,
    comp: true,
  });
  expect(
    await promoter.get(`/promoters/me/allowance?night=${FRIDAY}`),
  ).toMatchObject({headsLeft: 0, compsLeft: 1});
});

test('twenty parties sent at once fill ten places', async () => {
  const {promoter, tryToAdd} = await clubWithPromoter();
  const answers = await Promise.all(range(20).map(() => tryToAdd({})));
  expect(answers.filter(({status}) => status === 409)).toHaveLength(10);
  expect((await promoter.get('/guest-list/snapshot')).people).toBe(10);
});

test('a list closes at its time, which may be after midnight', async () => {
  const {owner, promoter, tryToAdd} = await clubWithPromoter({
    closingTime: '00:30',
  });
  server.clock.set(friday('00:29'));
  const {body: waiting} = await tryToAdd({});
  const {body: inside} = await tryToAdd({comp: true});
  await send(owner, arrive(inside, 1));
  expect(
    (await promoter.call('PATCH', `/guest-list/${inside.id}`, {comp: false}))
      .body.code,
  ).toBe('already_arrived');

  server.clock.set(friday('00:30'));
  expect((await tryToAdd({})).body.code).toBe('list_closed');
  for (const method of ['PATCH', 'DELETE'])
    expect(
      (
        await promoter.call(method, `/guest-list/${waiting.id}`, {
          night: SATURDAY,
        })
      ).body.code,
    ).toBe('list_closed');
  expect((await tryToAdd({night: SATURDAY})).status).toBe(200);
});

test('62 arrivals at 5 is 310, and refunded tickets and undone arrivals earn nothing', async () => {
  const {club, owner, promoter, id} = await clubWithPromoter();
  const entry = await addEntry(club, {partySize: 70, promoterMemberId: id});
  const mistake = arrive(entry, 5);
  await send(owner, arrive(entry, 62), mistake, undo(mistake));
  expect(await owner.get(`/promoters?${WEEKEND}`)).toMatchObject([
    {listed: 70, arrived: 62, tickets: 0, payoutCents: 31000},
  ]);

  const event = await addEvent(club);
  await addEvent(club, {status: 'draft'});
  await addTicket(club, event);
  await connectGateway(club);
  await buyTickets(server, event, {quantity: 4, promoter: id});
  const [refunded, voided] = (await club.rows('tickets')).filter(
    ticket => ticket.orderId,
  );
  await owner.post(`/tickets/${refunded.id}/refund`, {
    reason: 'Could not come',
  });
  await owner.post(`/tickets/${voided.id}/void`);
  expect(await promoter.get(`/promoters/payouts.csv?${WEEKEND}`)).toContain(
    `Pia,${FRIDAY},70,62,5.00,2,2.00,314.00`,
  );
  expect((await promoter.get(`/promoters/${id}`)).links).toMatchObject([
    {url: `${server.url}/e/${event.id}?promoter=${id}`},
  ]);
});

test('neither a new rate, an edit nor leaving rewrites a past night', async () => {
  const {club, owner, id, setTerms} = await clubWithPromoter();
  const rival = (await club.hire('promoter', 'Rex')).member.id;
  const once = await addEntry(club, {promoterMemberId: id});
  const regular = await addEntry(club, {night: null, promoterMemberId: id});
  await send(owner, arrive(once, 4), arrive(regular, 2));

  const at = saturday('23:00');
  server.clock.set(at);
  await setTerms({perArrivalCents: 900});
  const reassign = (entry, promoterMemberId) =>
    owner.call('PATCH', `/guest-list/${entry.id}`, {promoterMemberId});
  expect((await reassign(once, rival)).body.code).toBe('night_over');
  expect((await reassign(regular, rival)).status).toBe(200);

  const uncredited = await addEntry(club, {night: SATURDAY});
  await send(owner, arrive(regular, 3, {at}), arrive(uncredited, 1, {at}));
  await reassign(uncredited, id);
  await owner.delete(`/guest-list/${regular.id}`);
  await owner.patch(`/members/${id}`, {active: false});

  expect(await owner.get(`/promoters?${WEEKEND}`)).toMatchObject([
    {
      id,
      current: false,
      nights: [
        {night: SATURDAY, arrived: 1, payoutCents: 900},
        {night: FRIDAY, arrived: 6, payoutCents: 3000},
      ],
    },
    {id: rival, nights: [{night: SATURDAY, arrived: 3, payoutCents: 0}]},
  ]);
  const log = (await club.rows('activity')).map(({detail}) => detail);
  expect(log.filter(({kind}) => kind === 'promoter_rate')).toMatchObject([
    {perArrivalCents: 500},
    {perArrivalCents: 900},
  ]);
});
