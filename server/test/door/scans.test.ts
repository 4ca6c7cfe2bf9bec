import {hashTicketCode} from '@ropeline/core/ticketCodes';
import {countBy} from 'es-toolkit';
import {beforeEach, expect, test} from 'vitest';
import {
  admit,
  scan,
  send,
  undo,
  withdraw,
} from '../../../test/support/operations';
import {race} from '../../../test/support/race';
import {addEvent, addTicket} from '../../../test/support/rows';
import {friday, SATURDAY, saturday} from '../../../test/support/times';
import {openVenue} from '../../../test/support/venue';
import {useServer} from '../useServer';

const server = useServer();
let club, door, event, ticket;

beforeEach(async () => {
  server.clock.set(friday('01:00'));
  club = await openVenue(server);
  door = await club.hire('door');
  event = await addEvent(club);
  ticket = await addTicket(club, event, {name: 'Zoë Example'});
});

const ask = async (code, fields?) => (await send(door, scan(code, fields)))[0];
const standing = async () =>
  (await club.rows('checkIns')).filter(({count}) => count > 0);

test('the first scan is green, and the second amber with the first time and who scanned', async () => {
  expect(await ask(ticket.code)).toMatchObject({
    status: 'applied',
    ticket: {name: 'Zoë Example', firstScan: null},
  });
  expect(await ask(ticket.code, {at: friday('23:30')})).toMatchObject({
    reason: 'already_used',
    ticket: {
      name: 'Zoë Example',
      typeName: 'General',
      firstScan: {at: friday('23:00'), memberId: door.member.id},
    },
  });
  expect(await club.rows('tickets')).toMatchObject([
    {
      status: 'checked_in',
      checkedInAt: friday('23:00'),
      checkedInBy: door.member.id,
    },
  ]);
  expect(await club.rows('flags')).toEqual([]);
});

test('twenty doors scan one code at once: one green, nineteen amber', async () => {
  const results = await race(server, 'checkIns', () =>
    Array.from({length: 20}, () => ask(ticket.code)),
  );
  expect(countBy(results, ({reason}) => reason ?? 'green')).toEqual({
    green: 1,
    already_used: 19,
  });
  expect(await club.rows('checkIns')).toHaveLength(1);
});

test('a resent scan stays green', async () => {
  const question = scan(ticket.code);
  await send(door, question);
  expect(await send(door, question)).toMatchObject([
    {status: 'already_applied', ticket: {id: ticket.id}},
  ]);
});

test('a code may be typed in any case, with spaces', async () => {
  expect(
    (await ask(` ${ticket.code.toLowerCase().replace(/.{4}/g, '$& ')}`)).status,
  ).toBe('applied');
});

test.each([
  ['refunded', {}, {status: 'refunded'}],
  ['void', {}, {status: 'void'}],
  ['event_cancelled', {status: 'cancelled'}, {}],
  ['event_ended', {endsAt: friday('22:30')}, {}],
  [
    'wrong_event',
    {night: SATURDAY, startsAt: saturday('22:00'), endsAt: saturday('04:00')},
    {},
  ],
  [undefined, {status: 'closed'}, {}],
])(
  'the reason is %s for an event with %j and a ticket with %j',
  async (reason, eventFields, ticketFields) => {
    const other = await addTicket(
      club,
      await addEvent(club, eventFields),
      ticketFields,
    );
    expect((await ask(other.code)).reason).toBe(reason);
    expect(await standing()).toHaveLength(reason ? 0 : 1);
  },
);

test('a door admits only the events that it was set to', async () => {
  const upstairs = await addEvent(club, {name: 'Upstairs'});
  expect(await ask(ticket.code, {eventIds: [upstairs.id]})).toMatchObject({
    reason: 'wrong_event',
    ticket: {eventName: 'Friday Live'},
  });
});

test('tickets pass until their event ends, also past the cut-off', async () => {
  await club.update('events', event.id, {endsAt: saturday('08:00')});
  server.clock.set(saturday('07:00'));
  expect((await ask(ticket.code, {at: saturday('07:00')})).status).toBe(
    'applied',
  );
  expect((await door.post('/sync', {})).cursor.eventIds).toEqual([event.id]);
});

test("another venue's ticket is red and shows no name", async () => {
  const neighbour = await openVenue(server);
  const theirs = await addTicket(neighbour, await addEvent(neighbour));
  for (const result of await send(door, scan(theirs.code), admit(theirs))) {
    expect(result).toEqual({
      localId: result.localId,
      status: 'refused',
      reason: 'unknown_code',
    });
  }
  expect(await neighbour.rows('tickets')).toMatchObject([{status: 'valid'}]);
});

test.each(['first', 'last'])(
  'of two offline admissions the earlier is the check-in, when it syncs %s',
  async order => {
    const [earlier, later] = [
      admit(ticket),
      admit(ticket, {at: friday('23:05')}),
    ];
    for (const operation of order === 'first'
      ? [earlier, later]
      : [later, earlier])
      await send(door, operation);

    expect(await standing()).toMatchObject([{id: earlier.localId}]);
    expect(await club.rows('tickets')).toMatchObject([
      {checkedInAt: friday('23:00')},
    ]);
    expect((await club.owner.get('/flags')).items).toMatchObject([
      {
        kind: 'duplicate_scan',
        at: friday('23:05'),
        subject: 'Zoë Example',
        memberName: 'Test Door',
        firstMemberName: 'Test Door',
        detail: {firstAt: friday('23:00')},
      },
    ]);
  },
);

test.each(['before', 'after'])(
  'a scan that turned someone away never checks them in, when its question comes %s',
  async order => {
    const question = scan(ticket.code);
    for (const operation of order === 'before'
      ? [question, withdraw(question)]
      : [withdraw(question), question])
      await send(door, operation);

    expect(await standing()).toEqual([]);
    expect((await ask(ticket.code)).status).toBe('applied');
    expect(await club.rows('flags')).toEqual([]);
  },
);

test("neither a fact nor someone else's question can be withdrawn", async () => {
  const second = await addTicket(club, event);
  const [fact, question] = [admit(ticket), scan(second.code)];
  await send(door, fact, question);
  await send(door, withdraw(fact));
  await send(club.owner, withdraw(question));
  expect(await standing()).toHaveLength(2);
});

test('a refunded ticket let in offline stays refunded, counts as a person inside, and is flagged', async () => {
  await club.update('tickets', ticket.id, {status: 'refunded'});
  await send(door, admit(ticket));
  expect(await club.rows('tickets')).toMatchObject([{status: 'refunded'}]);
  expect(await standing()).toHaveLength(1);
  expect(await club.rows('flags')).toMatchObject([
    {kind: 'invalid_ticket', detail: {reason: 'refunded'}},
  ]);
});

test('an undone ticket is valid again, and the undo is logged', async () => {
  const admission = admit(ticket);
  await send(door, admission, undo(admission));
  expect(await club.rows('tickets')).toMatchObject([
    {status: 'valid', checkedInAt: null},
  ]);
  expect(await club.rows('activity')).toMatchObject([
    {
      memberId: door.member.id,
      detail: {kind: 'undo', source: 'ticket', count: 1},
    },
  ]);
});

test('the code list holds hashes, not usable codes', async () => {
  const list = await door.get(`/events/${event.id}/codes`);
  expect(list).toMatchObject({
    tickets: [{codeHash: hashTicketCode(ticket.code)}],
    next: null,
  });
  expect(JSON.stringify(list)).not.toContain(ticket.code);
});
