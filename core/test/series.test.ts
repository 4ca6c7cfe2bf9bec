import {expect, test} from 'vitest';
import {presetRanges, previousRange} from '../src/ranges';
import {
  overTime,
  percentChange,
  percentShares,
  timesSpanning,
} from '../src/series';

test('presets and the previous period cross a month and a year', () => {
  const {last7, thisMonth, lastMonth} = presetRanges('2027-01-03');
  expect(last7).toEqual({from: '2026-12-28', to: '2027-01-03'});
  expect(thisMonth).toEqual({from: '2027-01-01', to: '2027-01-03'});
  expect(lastMonth).toEqual({from: '2026-12-01', to: '2026-12-31'});
  expect(previousRange(last7)).toEqual({from: '2026-12-21', to: '2026-12-27'});
});

test("an axis of hours runs in the night's order, without gaps", () => {
  const arrivals = ['02:00', '22:00'].map(time => ({time, count: 1}));
  expect(timesSpanning(arrivals, 60, '06:00').join(' ')).toBe(
    '22:00 23:00 00:00 01:00 02:00',
  );
});

test('a short range is summed by night, and a long one by month', () => {
  const rows = ['2027-01-15', '2027-01-31', '2027-03-01'].map(night => ({
    night,
  }));
  const counts = (from, to) =>
    overTime(rows, {from, to}, () => 1).periods.map(({value}) => value);
  expect(counts('2027-01-14', '2027-01-16')).toEqual([0, 1, 0]);
  expect(counts('2026-12-31', '2027-04-30')).toEqual([0, 2, 0, 1, 0]);
});

test('shares add up to 100, and nothing has no share and no change', () => {
  expect(percentShares([1, 1, 1, 0])).toEqual([34, 33, 33, 0]);
  expect(percentShares([0, 0])).toEqual([0, 0]);
  expect(percentChange(75, 100)).toBe(-25);
  expect(percentChange(75, 0)).toBeNull();
});
