import {range} from 'es-toolkit';
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {FRIDAY, friday, NEW_YORK} from '../../test/support/times';
import {coverAt, coversOverlap, sortCovers, spansCutoff} from '../src/covers';
import {instantInNight} from '../src/nights';

const cover = (fromTime, toTime, fields?) => ({
  daysOfWeek: [5],
  specificDate: null,
  appliesTo: 'both',
  fromTime,
  toTime,
  ...fields,
});
const on = specificDate => ({specificDate, daysOfWeek: []});
const inForce = (covers, night, time, audience = 'ga') =>
  coverAt(covers, audience, instantInNight(night, time, NEW_YORK), NEW_YORK);

const weekly = cover('22:00', '02:00');

test.each([
  ['Friday 21:59', FRIDAY, '21:59', undefined],
  ['Friday 22:00', FRIDAY, '22:00', weekly],
  ['Saturday 01:30', FRIDAY, '01:30', weekly],
  ['Saturday 02:00', FRIDAY, '02:00', undefined],
  ['Friday 01:30', '2027-01-14', '01:30', undefined],
])('a Friday 22:00–02:00 cover on %s', (_, night, time, expected) => {
  expect(inForce([weekly], night, time)).toBe(expected);
});

test('equal times mean all night', () => {
  const allNight = cover('23:00', '23:00');
  expect(inForce([allNight], FRIDAY, '06:00')).toBe(allNight);
  expect(inForce([allNight], FRIDAY, '05:59')).toBe(allNight);
  expect(inForce([allNight], '2027-01-16', '06:00')).toBeUndefined();
});

test.each([
  ['22:00', '06:00', false],
  ['06:00', '12:00', false],
  ['07:00', '07:00', false],
  ['22:00', '06:01', true],
  ['05:00', '07:00', true],
  ['02:00', '22:00', true],
])('%s–%s spans a 06:00 cut-off: %s', (fromTime, toTime, expected) => {
  expect(spansCutoff({fromTime, toTime}, '06:00')).toBe(expected);
});

test('dated rows own their whole night', () => {
  const eve = '2027-12-31';
  const early = cover('22:00', '00:00', on(eve));
  const late = cover('00:00', '02:00', on(eve));
  const covers = [cover('20:00', '05:00'), late, early];
  expect(
    ['21:30', '23:59', '00:00', '02:30'].map(time =>
      inForce(covers, eve, time),
    ),
  ).toEqual([early, early, late, late]);
  expect(inForce(covers, FRIDAY, '23:00')).toBe(covers[0]);
});

test("a dated row leaves the other audience's weekly cover alone", () => {
  const special = cover('22:00', '02:00', {...on(FRIDAY), appliesTo: 'ga'});
  expect(inForce([weekly, special], FRIDAY, '23:00')).toBe(special);
  expect(inForce([weekly, special], FRIDAY, '23:00', 'guest_list')).toBe(
    weekly,
  );
});

test('a cover holds through the hour that the clocks repeat', () => {
  const saturdays = cover('22:00', '02:00', {daysOfWeek: [6]});
  const at = time => coverAt([saturdays], 'ga', `2027-11-07T${time}`, NEW_YORK);
  expect(['01:30-04:00', '01:30-05:00', '02:00-05:00'].map(at)).toEqual([
    saturdays,
    saturdays,
    undefined,
  ]);
});

test.each([
  [
    'the same hours for the guest list',
    cover('22:00', '02:00', {appliesTo: 'guest_list'}),
    false,
  ],
  ['01:00–03:00 for both', cover('01:00', '03:00'), true],
  ['02:00–04:00 for GA', cover('02:00', '04:00', {appliesTo: 'ga'}), false],
  ['another weekday', cover('22:00', '02:00', {daysOfWeek: [4, 6]}), false],
  ['a dated row', cover('22:00', '02:00', on(FRIDAY)), false],
])('Friday 22:00–02:00 for GA beside %s', (_, other, expected) => {
  const ga = {...weekly, appliesTo: 'ga'};
  expect(coversOverlap(ga, other, '06:00')).toBe(expected);
  expect(coversOverlap(other, ga, '06:00')).toBe(expected);
});

test('weekly rows overlap exactly when some guest would meet both', () => {
  const hours = range(24).map(hour => `${String(hour).padStart(2, '0')}:00`);
  const anyCover = fc
    .tuple(
      fc.constantFrom(...hours),
      fc.constantFrom(...hours),
      fc.record({appliesTo: fc.constantFrom('ga', 'guest_list', 'both')}),
    )
    .map(parts => cover(...parts))
    .filter(row => !spansCutoff(row, '06:00'));
  const instants = hours.map(friday);

  fc.assert(
    fc.property(anyCover, anyCover, (a, b) => {
      const meetsBoth = ['ga', 'guest_list'].some(audience =>
        instants.some(at =>
          [a, b].every(row => coverAt([row], audience, at, NEW_YORK)),
        ),
      );
      expect(coversOverlap(a, b, '06:00')).toBe(meetsBoth);
    }),
    {seed: 1, numRuns: 300},
  );
});

test('covers sort as the week and the night run', () => {
  const ordered = [
    weekly,
    cover('02:00', '04:00'),
    cover('21:00', '02:00', {daysOfWeek: [0]}),
    cover('22:00', '02:00', on(FRIDAY)),
  ];
  expect(sortCovers(ordered.toReversed(), '06:00')).toEqual(ordered);
});
