import {expect, test} from 'vitest';
import {Book} from '../src/door/Book';
import {admittedEventIds} from '../src/door/eventChoice';
import {usablePromotions, walkUpTypes} from '../src/door/offers';
import {headsDue} from '../src/door/parties';
import {newSightings} from '../src/door/sightings';
import {listTotals, reservationTotals} from '../src/door/snapshots';
import {headsToCharge, withoutHeads, withTap} from '../src/door/taps';
import {judgeScan} from '../src/door/verdicts';
import {instantInNight} from '../src/nights';

const FRIDAY = '2027-01-15';
const SATURDAY = '2027-01-16';
const venue = {timezone: 'America/New_York', nightCutoff: '06:00'};
const friday = time => instantInNight(FRIDAY, time, venue).getTime();
const withIds = rows =>
  rows.map((row, index) => ({id: `row ${index}`, ...row}));

const fridayCover = {
  daysOfWeek: [5],
  specificDate: null,
  fromTime: '22:00',
  toTime: '02:00',
  appliesTo: 'both',
  priceMenCents: 2000,
  priceWomenCents: 0,
};
const covered = new Book({venue, schedules: withIds([fridayCover])});
const tapped = (...taps) =>
  taps
    .map(([gender, time]) => ({gender, at: friday(time)}))
    .reduce(withTap, []);

test('Charge opens with the heads just tapped, less those corrected or charged', () => {
  const taps = tapped(
    ['women', '23:00'],
    ['men', '23:00'],
    ['women', '23:01'],
    ['women', '23:01'],
  );
  const heads = left => headsToCharge(covered, left, friday('23:02'));
  expect(heads(taps)).toEqual({men: 1, women: 3});
  expect(heads(withoutHeads(taps, {women: 1}))).toEqual({men: 1, women: 2});
  expect(heads(withoutHeads(taps, {men: 5, women: 3}))).toEqual({
    men: 0,
    women: 0,
  });
});

test('Charge leaves out heads from long ago, and from before the cover applied', () => {
  const taps = tapped(['men', '21:59'], ['women', '22:00']);
  expect(headsToCharge(covered, taps, friday('22:01'))).toEqual({
    men: 0,
    women: 1,
  });
  expect(headsToCharge(covered, taps, friday('22:06'))).toEqual({
    men: 0,
    women: 0,
  });
});

test('a party owes only for the heads that came while a cover applied', () => {
  const entry = {id: 'entry', comp: false, compUntil: null};
  const book = new Book({
    venue,
    schedules: withIds([
      {...fridayCover, fromTime: '21:00', toTime: '22:00', priceMenCents: 0},
      fridayCover,
    ]),
    checkIns: withIds(
      ['20:30', '21:30', '22:30', '02:30'].map((time, index) => ({
        source: 'guest_list',
        refId: entry.id,
        night: FRIDAY,
        at: friday(time),
        count: 2 ** index,
      })),
    ),
  });
  expect(headsDue(book, entry, FRIDAY)).toBe(4);
});

test('a ticket used before its event was moved is amber, though the copy lacks that night', () => {
  const book = new Book({
    venue,
    events: [{id: 'event', night: FRIDAY, endsAt: friday('04:00')}],
    tickets: [{id: 'used', eventId: 'event', status: 'checked_in'}],
  });
  expect(
    judgeScan(book, {ticket: {id: 'used'}, at: friday('23:00')}).reason,
  ).toBe('already_used');
});

test('a door is asked about its events only when there is a new choice', () => {
  const choice = {offered: ['a', 'b', 'c'], admitted: ['a']};
  expect(admittedEventIds(['b'], choice)).toEqual(['b']);
  expect(admittedEventIds(['a', 'b'], choice)).toEqual(['a']);
  expect(admittedEventIds(['a', 'new'], choice)).toBeNull();
  expect(admittedEventIds(['b', 'c'], choice)).toBeNull();
});

test('the camera ignores a code that stays in view, and takes another at once', () => {
  const cameIntoView = newSightings();
  const frames = [
    ['A', 0],
    ['A', 1500],
    ['A', 3000],
    ['B', 3050],
    ['A', 3100],
    ['B', 3150],
    ['A', 6000],
  ];
  expect(frames.filter(([code, at]) => cameIntoView(code, at))).toEqual([
    ['A', 0],
    ['B', 3050],
    ['A', 6000],
  ]);
});

test("the snapshots count tonight's parties", () => {
  const booking = {night: FRIDAY, minSpendCents: 50_000};
  const book = new Book({
    venue,
    entries: withIds([
      {night: FRIDAY, partySize: 4},
      {night: null, partySize: 2},
      {night: SATURDAY, partySize: 9},
    ]),
    reservations: withIds([
      {...booking, partySize: 6, status: 'seated'},
      {...booking, partySize: 8, status: 'booked'},
      {...booking, partySize: 5, status: 'cancelled'},
      {...booking, partySize: 3, status: 'booked', night: SATURDAY},
    ]),
  });
  expect(listTotals(book, FRIDAY)).toEqual({parties: 2, people: 6});
  expect(reservationTotals(book, FRIDAY)).toEqual({
    count: 2,
    covers: 14,
    seated: 1,
    minSpendCents: 100_000,
  });
});

test('the door offers only what it can sell now', () => {
  const endsAt = new Date(friday('04:00')).toISOString();
  const type = {
    eventId: 'tonight',
    remaining: 5,
    saleStart: null,
    saleEnd: null,
  };
  const terms = {validFrom: FRIDAY, validTo: FRIDAY, maxUses: null, uses: 1};
  const book = new Book({
    venue,
    events: [
      {id: 'tonight', night: FRIDAY, status: 'on_sale', endsAt},
      {id: 'closed', night: FRIDAY, status: 'closed', endsAt},
    ],
    ticketTypes: [
      {...type, id: 'sold out', position: 0, remaining: 0},
      {...type, id: 'general', position: 1},
      {...type, id: 'later', saleStart: endsAt},
      {...type, id: 'of a closed event', eventId: 'closed'},
    ],
    promotions: [
      {...terms, id: 'running'},
      {...terms, id: 'used up', maxUses: 1},
      {...terms, id: 'tomorrow', validFrom: SATURDAY, validTo: SATURDAY},
    ],
  });
  const idsOf = rows => rows.map(row => row.id);
  expect(idsOf(walkUpTypes(book, friday('01:30')))).toEqual([
    'general',
    'sold out',
  ]);
  expect(idsOf(usablePromotions(book, friday('01:30')))).toEqual(['running']);
});
