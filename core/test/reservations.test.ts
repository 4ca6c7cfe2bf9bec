import {expect, test} from 'vitest';
import {
  FRIDAY,
  friday,
  NEW_YORK,
  SATURDAY,
  saturday,
} from '../../test/support/times';
import {toMillis} from '../src/nights';
import {
  holdOf,
  holdsOverlap,
  partyAtTable,
  suggestedTime,
} from '../src/reservations';

const hold = (time, holdMinutes = 120) =>
  holdOf({night: FRIDAY, time, holdMinutes}, NEW_YORK);

test('a hold from 23:00 meets 21:30, 23:30 and 00:30, and not 21:00 or 01:00', () => {
  const times = ['21:00', '21:30', '23:30', '00:30', '01:00'];
  expect(times.filter(time => holdsOverlap(hold('23:00'), hold(time)))).toEqual(
    ['21:30', '23:30', '00:30'],
  );
});

test('until closing ends at the cut-off', () => {
  expect(hold('01:00', null)).toEqual({
    startsAt: friday('01:00'),
    endsAt: saturday('06:00'),
  });
});

test('a time that the clocks skip still gives a hold', () => {
  const {startsAt, endsAt} = holdOf(
    {night: '2027-03-13', time: '02:30', holdMinutes: null},
    {...NEW_YORK, nightCutoff: '03:00'},
  );
  expect(endsAt > startsAt).toBe(true);
});

test('a table shows who sits at it, else who is due', () => {
  const [early, late] = ['22:00', '01:00'].map(time => ({
    ...hold(time),
    status: 'booked',
  }));
  const lingering = {...early, status: 'seated'};
  expect(partyAtTable([early, late], friday('23:00'))).toBe(early);
  expect(partyAtTable([early, late], friday('00:30'))).toBe(late);
  expect(partyAtTable([lingering, late], friday('01:30'))).toBe(lingering);
});

test('a new reservation starts at 22:00, or now once that has passed', () => {
  const suggest = (night, time) =>
    suggestedTime(night, toMillis(friday(time)), NEW_YORK);
  expect(suggest(FRIDAY, '15:10')).toBe('22:00');
  expect(suggest(FRIDAY, '00:40')).toBe('00:30');
  expect(suggest(SATURDAY, '00:40')).toBe('22:00');
});
