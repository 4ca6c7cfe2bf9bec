import {randomUUID} from 'node:crypto';
import {cardCover, GATEWAY_KEY} from '../../../test/support/checkout';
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
} from '../../../test/support/operations';
import {FRIDAY, friday, NEW_YORK} from '../../../test/support/times';
import {PASSWORD as password} from '../../../test/support/venue';
import {unique} from './samples';

// Spelled out here, and not read from the product's own permission table.
const OWNER = ['owner'];
const MANAGERS = ['owner', 'manager'];
const CASHIERS = [...MANAGERS, 'door'];
const HOSTS = [...MANAGERS, 'host'];
const AT_THE_DOOR = [...CASHIERS, 'host'];
const LIST_KEEPERS = [...HOSTS, 'promoter'];
const LIST_READERS = [...AT_THE_DOOR, 'promoter'];
const TABLE_READERS = [...AT_THE_DOOR, 'server'];
const PAYOUT_READERS = [...MANAGERS, 'promoter'];
const ALL_STAFF = [...TABLE_READERS, 'promoter'];

const night = FRIDAY;
const range = () => ({query: {from: night, to: night}});
const email = () => `${unique()}@example.com`;
const sending = body => () => ({body});
const on = (kind, body?) => async (club, staff) => ({
  params: {id: await club[kind](staff)},
  body,
});
const onEvent = (status, body?) => async club => ({
  params: {id: await club.event({status})},
  body,
});
const onDrawer = body => async club => ({
  params: {night, memberId: await club.member('door')},
  body,
});

const ticketType = {name: 'Late', priceCents: 1000, quantity: 10};
const guestRows = async (club, staff) => ({
  body: {
    night,
    promoterMemberId: await club.promoter(staff),
    rows: [{line: 1, values: {name: unique()}}],
  },
});
const ticketRows = async club => ({
  body: {
    eventId: await club.event(),
    rows: [{line: 1, values: {code: 'A-1234567'}}],
  },
});
const booking = async club => ({
  name: 'Guest',
  partySize: 2,
  night,
  time: '23:00',
  tableId: await club.table(),
  serverMemberId: await club.member('server'),
});

/** Each route, who may call it, and a request that then succeeds. */
export const ROUTES = [
  ['GET /health', 'anyone'],
  [
    'POST /auth/sign-up',
    'anyone',
    () => ({body: {name: 'New', email: email()}}),
  ],
  [
    'POST /auth/sign-in',
    'anyone',
    (_, {user}) => ({body: {email: user.email, password}}),
  ],
  ['POST /auth/reset', 'anyone', () => ({body: {email: email()}})],
  ['POST /payments/webhook', 'anyone', sending({id: randomUUID()})],

  ['POST /auth/sign-out', 'any user'],
  ['GET /me', 'any user'],
  ['PATCH /me', 'any user', sending({name: 'Renamed'})],
  [
    'POST /me/password',
    'any user',
    sending({currentPassword: password, newPassword: password}),
  ],
  ['GET /venues', 'any user'],
  ['POST /venues', 'any user', sending({name: 'Second', ...NEW_YORK})],

  ['GET /venue', ALL_STAFF],
  ['PATCH /venue', OWNER, sending({name: 'Renamed'})],
  ['GET /members', MANAGERS],
  ['GET /members/names', AT_THE_DOOR],
  [
    'POST /members',
    MANAGERS,
    () => ({body: {email: email(), displayName: 'New', role: 'door'}}),
  ],
  [
    'PATCH /members/{id}',
    MANAGERS,
    async club => ({
      params: {id: await club.member('door')},
      body: {role: 'host'},
    }),
  ],
  ['GET /invites', MANAGERS],
  ['POST /invites/{id}/resend', MANAGERS, on('invite')],
  ['DELETE /invites/{id}', MANAGERS, on('invite')],

  ['GET /events', MANAGERS],
  [
    'POST /events',
    MANAGERS,
    sending({
      name: 'New',
      startsAt: friday('22:00'),
      endsAt: friday('04:00'),
      ticketTypes: [ticketType],
    }),
  ],
  ['GET /events/{id}', MANAGERS, onEvent('on_sale')],
  [
    'PATCH /events/{id}',
    MANAGERS,
    async club => {
      const event = await club.eventWithType();
      return {
        params: {id: event.id},
        body: {ticketTypes: [{...ticketType, id: event.ticketType.id}]},
      };
    },
  ],
  ['DELETE /events/{id}', MANAGERS, onEvent('draft')],
  ['POST /events/{id}/publish', MANAGERS, onEvent('draft')],
  ['POST /events/{id}/close', MANAGERS, onEvent('on_sale')],
  ['POST /events/{id}/cancel', MANAGERS, onEvent('on_sale')],
  [
    'POST /events/{id}/copy',
    MANAGERS,
    onEvent('on_sale', {night: '2027-01-22'}),
  ],
  ['GET /events/{id}/refunds', MANAGERS, onEvent('cancelled')],
  ['POST /events/{id}/refunds', MANAGERS, onEvent('cancelled')],
  ['GET /events/{id}/ticket-types', MANAGERS, onEvent('on_sale')],
  ['POST /events/{id}/ticket-types', MANAGERS, onEvent('on_sale', ticketType)],
  ['PATCH /ticket-types/{id}', MANAGERS, on('ticketType', ticketType)],
  ['GET /events/{id}/tickets', MANAGERS, onEvent('on_sale')],
  [
    'POST /events/{id}/comps',
    MANAGERS,
    async club => {
      const event = await club.eventWithType();
      return {
        params: {id: event.id},
        body: {
          localId: randomUUID(),
          ticketTypeId: event.ticketType.id,
          quantity: 1,
          name: 'Guest',
        },
      };
    },
  ],
  ['GET /tickets/{id}', MANAGERS, on('ticket')],
  ['POST /tickets/{id}/void', MANAGERS, on('ticket')],
  ['POST /tickets/{id}/refund', MANAGERS, on('ticket', {reason: 'Ill'})],
  ['POST /tickets/{id}/resend', MANAGERS, on('mailedTicket', {})],
  ['POST /tickets/{id}/text', MANAGERS, on('mailedTicket', {})],

  ['POST /sync', AT_THE_DOOR, sending({})],
  ['GET /door/rows', AT_THE_DOOR, () => ({query: {set: 'entries'}})],
  ['GET /events/{id}/codes', CASHIERS, onEvent('on_sale')],
  ['GET /flags', MANAGERS],
  ['PATCH /flags/{id}', MANAGERS, on('flag', {handled: true})],

  ['GET /guest-list', LIST_READERS],
  ['GET /guest-list/snapshot', LIST_READERS],
  ['GET /guest-list/{id}', LIST_READERS, on('entry')],
  [
    'POST /guest-list',
    LIST_KEEPERS,
    async (club, staff) => ({
      body: {name: 'Guest', promoterMemberId: await club.promoter(staff)},
    }),
  ],
  [
    'PATCH /guest-list/{id}',
    LIST_KEEPERS,
    async (club, staff) => ({
      params: {id: await club.entry(staff)},
      body: {promoterMemberId: await club.promoter(staff)},
    }),
  ],
  ['DELETE /guest-list/{id}', LIST_KEEPERS, on('entry')],
  ['POST /imports/guests/sheet', LIST_KEEPERS, sending({text: 'Guest +1'})],
  ['POST /imports/guests/preview', LIST_KEEPERS, guestRows],
  ['POST /imports/guests', LIST_KEEPERS, guestRows],
  [
    'POST /imports/tickets/sheet',
    MANAGERS,
    sending({text: 'Name,Barcode\nGuest,A-1234567'}),
  ],
  ['POST /imports/tickets/preview', MANAGERS, ticketRows],
  ['POST /imports/tickets', MANAGERS, ticketRows],
  ['GET /promoters', PAYOUT_READERS, range],
  ['GET /promoters/payouts.csv', PAYOUT_READERS, range],
  ['GET /promoters/{id}', PAYOUT_READERS, on('promoter')],
  [
    'PUT /promoters/{id}',
    MANAGERS,
    on('promoter', {
      maxHeads: 9,
      maxComps: 1,
      closingTime: null,
      perArrivalCents: 500,
      perTicketCents: 0,
    }),
  ],
  ['GET /promoters/me/allowance', ['promoter'], () => ({query: {night}})],

  ['GET /reservations', TABLE_READERS],
  ['GET /reservations/snapshot', TABLE_READERS],
  ['GET /reservations/board', AT_THE_DOOR],
  [
    'GET /reservations/{id}',
    TABLE_READERS,
    async (club, staff) => ({params: {id: (await club.reservation(staff)).id}}),
  ],
  ['POST /reservations', HOSTS, async club => ({body: await booking(club)})],
  [
    'PATCH /reservations/{id}',
    HOSTS,
    async (club, staff) => {
      const {id, seq} = await club.reservation(staff);
      return {params: {id}, body: {...(await booking(club)), version: seq}};
    },
  ],
  ['GET /tables', AT_THE_DOOR],
  ['POST /tables', MANAGERS, () => ({body: {label: unique(), capacity: 4}})],
  [
    'POST /tables/run',
    MANAGERS,
    (_, {member: {role}}) => ({
      body: {label: `${role}1`, lastLabel: `${role}3`, capacity: 4},
    }),
  ],
  ['PATCH /tables/{id}', MANAGERS, on('table', {capacity: 8})],
  ['DELETE /tables/{id}', MANAGERS, on('table')],

  ['GET /customers', MANAGERS],
  ['GET /customers/lookup', HOSTS, () => ({query: {phone: '2125550142'}})],
  ['GET /customers/{id}', MANAGERS, on('customer')],
  ['GET /customers/{id}/history', MANAGERS, on('customer')],
  [
    'PUT /customers/{id}/mark',
    MANAGERS,
    on('customer', {kind: 'vip', reason: 'Regular'}),
  ],
  ['DELETE /customers/{id}/mark', MANAGERS, on('customer')],
  ['POST /customers/{id}/erase', MANAGERS, on('customer')],

  ['GET /cover-schedules', MANAGERS],
  [
    'POST /cover-schedules',
    MANAGERS,
    club => ({
      body: {
        specificDate: club.freeNight(),
        fromTime: '22:00',
        toTime: '02:00',
        priceMenCents: 1,
        priceWomenCents: 1,
      },
    }),
  ],
  ['PATCH /cover-schedules/{id}', MANAGERS, on('cover', {priceMenCents: 1})],
  ['DELETE /cover-schedules/{id}', MANAGERS, on('cover')],
  ['GET /promotions', MANAGERS],
  [
    'POST /promotions',
    MANAGERS,
    sending({
      name: 'Half',
      kind: 'percent',
      value: 50,
      validFrom: night,
      validTo: night,
    }),
  ],
  ['PATCH /promotions/{id}', MANAGERS, on('promotion', {value: 10})],

  ['GET /sales', CASHIERS],
  ['GET /sales/{id}', CASHIERS, on('cashSale')],
  [
    'POST /sales',
    CASHIERS,
    async (club, staff) => {
      await club.takeCards();
      const item = {
        kind: 'cover_guest_list',
        entryId: await club.entry(staff),
        men: 2,
        women: 1,
      };
      return {
        body: cardCover({
          item,
          promotionId: await club.promotion(),
          amountCents: 2500,
        }),
      };
    },
  ],
  ['GET /sales/{id}/card', CASHIERS, on('pendingCard')],
  ['POST /sales/{id}/cancel', CASHIERS, on('pendingCard')],
  ['POST /sales/{id}/confirm', CASHIERS, on('pendingCard', {approved: true})],
  [
    'POST /sales/{id}/refund',
    MANAGERS,
    async (club, staff) => ({
      params: {id: await club.cashSale(staff)},
      body: {reason: 'Ill', drawerMemberId: await club.member('door')},
    }),
  ],
  ['GET /payments', CASHIERS],
  [
    'PUT /payments/gateway',
    MANAGERS,
    () => ({body: {password, accountId: unique(), key: GATEWAY_KEY}}),
  ],
  [
    'POST /payments/gateway/refresh',
    CASHIERS,
    club => club.takeCards().then(() => ({})),
  ],
  ['POST /payments/gateway/disconnect', MANAGERS, sending({password})],
  ['PUT /payments/terminal', MANAGERS, sending({password, enabled: true})],

  ['GET /dashboard', MANAGERS],
  ['GET /reports', MANAGERS, range],
  [
    'GET /reports/{name}.csv',
    MANAGERS,
    () => ({params: {name: 'sales'}, ...range()}),
  ],
  ['GET /activity', MANAGERS],
  ['GET /close-outs/{night}', MANAGERS, () => ({params: {night}})],
  [
    'PUT /close-outs/{night}/{memberId}/float',
    MANAGERS,
    onDrawer({amountCents: 100}),
  ],
  [
    'POST /close-outs/{night}/{memberId}/drops',
    MANAGERS,
    club => onDrawer({localId: randomUUID(), amountCents: 100})(club),
  ],
  [
    'DELETE /close-outs/{night}/{memberId}/drops/{id}',
    MANAGERS,
    async club => {
      const [memberId, id] = [await club.member('door'), randomUUID()];
      await club.owner.post(`/close-outs/${night}/${memberId}/drops`, {
        localId: id,
        amountCents: 100,
      });
      return {params: {night, memberId, id}};
    },
  ],
  [
    'POST /close-outs/{night}/{memberId}/sign-off',
    MANAGERS,
    onDrawer({
      countedCents: 0,
      shown: {floatCents: 0, salesCents: 0, refundsCents: 0, dropsCents: 0},
    }),
  ],
];

const undoing = make => async (club, staff) => {
  const checkIn = await make(club, staff);
  await send(club.owner, checkIn);
  return undo(checkIn);
};
const admission = async club => admit({id: await club.ticket()});
const arrival = async (club, staff) => arrive({id: await club.entry(staff)}, 1);

/** The same for each kind of door operation. */
export const OPERATIONS = [
  ['admit', CASHIERS, admission],
  ['arrive', AT_THE_DOOR, arrival],
  [
    'arrive',
    AT_THE_DOOR,
    async (club, staff) => seat(await club.reservation(staff), 1),
  ],
  ['undo', CASHIERS, undoing(admission)],
  ['undo', AT_THE_DOOR, undoing(arrival)],
  ['count', CASHIERS, () => tap('men')],
  ['pass', CASHIERS, () => pass(-1)],
  ['withdraw', CASHIERS, () => withdraw(scan('code'))],
  [
    'cash_sale',
    CASHIERS,
    async club => walkUp((await club.eventWithType()).ticketType),
  ],
  [
    'cash_sale',
    CASHIERS,
    async (club, staff) =>
      cashCover(0, 0, 0, {
        promotionId: await club.promotion(),
        item: {
          kind: 'cover_guest_list',
          entryId: await club.entry(staff),
          men: 1,
          women: 0,
        },
      }),
  ],
];
