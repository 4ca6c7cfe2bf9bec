import {randomUUID} from 'node:crypto';
import {headcount} from '@ropeline/core/door/headcount';
import {quoteSale} from '@ropeline/core/door/quotes';
import {pick, sortBy, sumBy} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {useServer} from '../../server/test/useServer';
import {networks, startPhone} from '../support/phone';
import {
  addCover,
  addEntry,
  addEvent,
  addPromotion,
  addReservation,
  addTicket,
} from '../support/rows';
import {FRIDAY} from '../support/times';
import {openVenue} from '../support/venue';

const server = useServer();
const now = () => server.clock.now().getTime();
const choose = (list, dice) => list[dice % list.length];

const openNight = async () => {
  const club = await openVenue(server);
  const event = await addEvent(club, {quantity: 8});
  const night = {
    club,
    event,
    cover: await addCover(club),
    promotion: await addPromotion(club, {maxUses: 2}),
    tickets: [],
    phones: [],
    cash: [],
    taps: 0,
    admitted: new Set(),
  };
  night.parties = [
    ['guest_list', await addEntry(club)],
    ['guest_list', await addEntry(club, {night: null})],
    ['reservation', await addReservation(club)],
  ];
  for (let count = 0; count < 3; count++) {
    night.tickets.push(await addTicket(club, event));
    night.phones.push(
      await startPhone(await club.hire('door'), {now}).catchUp(),
    );
  }
  return night;
};

const sell = async (night, phone, request) => {
  const {amountCents} = quoteSale(phone.book(), request, now()).figures;
  const {sale} = await phone.takeCash({
    ...request,
    localId: randomUUID(),
    amountCents,
  });
  if (sale) night.cash.push({id: sale.id, amountCents, status: 'paid'});
};

const steps = {
  scan: async (night, phone, dice) => {
    const {reason, ticket} = await phone.admit({
      code: choose(night.tickets, dice).code,
    });
    if (!reason) night.admitted.add(ticket.id);
  },
  arrive: (night, phone, dice) => {
    const [source, {id}] = choose(night.parties, dice);
    return phone.arrive(source, id, 1 + (dice % 4));
  },
  undo: (_night, phone, dice) => {
    const checkIn = choose(
      phone
        .book()
        .checkIns.all()
        .filter(
          ({source}) => source === 'guest_list' || source === 'reservation',
        ),
      dice,
    );
    return checkIn && phone.undo(checkIn.id);
  },
  tap: (night, phone, dice) => {
    night.taps += 1;
    return phone.count(choose(['men', 'women'], dice), 1);
  },
  pass: (_night, phone, dice) => phone.pass(choose([1, -1], dice)),
  cover: (night, phone, dice) =>
    sell(night, phone, {
      item: {kind: 'cover_ga', men: 1, women: dice % 3},
      promotionId: choose([null, night.promotion.id], dice),
    }),
  walkUp: (night, phone, dice) =>
    sell(night, phone, {
      item: {
        kind: 'walkup_ticket',
        ticketTypeId: night.event.ticketType.id,
        quantity: 1 + (dice % 2),
      },
    }),
  presale: async night =>
    night.tickets.push(await addTicket(night.club, night.event)),
  reprice: (night, _phone, dice) =>
    night.club.update('coverSchedules', night.cover.id, {
      priceMenCents: dice * 100,
    }),
  sync: (_night, phone) => phone.syncNow(),
  restart: (_night, phone) => phone.restart().syncNow(),
};

const byId = (rows, keys) =>
  sortBy(
    rows.map(row => pick(row, ['id', ...keys])),
    ['id'],
  );

const expectAgreement = async ({club, phones, cash, taps, admitted}) => {
  for (const phone of [...phones, ...phones]) await phone.catchUp();
  const [checkIns, tickets, sales, reservations] = await Promise.all(
    ['checkIns', 'tickets', 'sales', 'reservations'].map(club.rows),
  );

  expect(
    byId(
      sales.filter(({method}) => method === 'cash'),
      ['amountCents', 'status'],
    ),
  ).toEqual(sortBy(cash, ['id']));
  expect(
    sumBy(checkIns, ({source, count}) => (source === 'ga' ? count : 0)),
  ).toBe(taps);
  expect(
    new Set(
      tickets
        .filter(
          ({origin, status}) => origin === 'presale' && status === 'checked_in',
        )
        .map(({id}) => id),
    ),
  ).toEqual(admitted);
  expect(await club.rows('ticketTypes')).toMatchObject([
    {soldCount: tickets.length},
  ]);

  for (const phone of phones) {
    const book = phone.book();
    expect(phone.refused()).toEqual([]);
    expect(byId(book.checkIns.all(), ['count', 'undone'])).toEqual(
      byId(checkIns, ['count', 'undone']),
    );
    expect(byId(book.tickets.all(), ['status'])).toEqual(
      byId(tickets, ['status']),
    );
    expect(byId(book.reservations.all(), ['status'])).toEqual(
      byId(reservations, ['status']),
    );
    expect(book.promotions.all()).toMatchObject([
      {uses: sales.filter(({promotionId}) => promotionId).length},
    ]);
    expect(headcount(book, FRIDAY)).toEqual({
      ...headcount(phones[0].book(), FRIDAY),
      attendance: sumBy(checkIns, ({count}) => count),
    });
  }
};

test(
  'three phones agree with the server after random drops, repeats and restarts',
  {timeout: 180_000},
  async () => {
    const step = fc.record({
      name: fc.constantFrom(...Object.keys(steps)),
      network: fc.constantFrom(...Object.keys(networks)),
      phone: fc.nat(2),
      dice: fc.nat(59),
    });
    const property = fc.asyncProperty(
      fc.array(step, {minLength: 50, maxLength: 80}),
      async script => {
        const night = await openNight();
        try {
          for (const {name, network, phone, dice} of script) {
            night.phones[phone].network = networks[network];
            await steps[name](night, night.phones[phone], dice);
          }
          await expectAgreement(night);
        } finally {
          night.phones.forEach(phone => phone.close());
        }
      },
    );
    await fc.assert(property, {seed: 20270115, numRuns: 8, endOnFailure: true});
  },
);
