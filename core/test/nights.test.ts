import fc from 'fast-check';
import {expect, test} from 'vitest';
import {NEW_YORK} from '../../test/support/times';
import {instantInNight, nightEnd, nightOf, nightStart} from '../src/nights';

test.each([
  ['2027-03-14T06:30:00-04:00', '2027-03-14'],
  ['2027-11-07T05:30:00-05:00', '2027-11-06'],
  ['2027-01-16T05:59:59-05:00', '2027-01-15'],
  ['2027-01-16T06:00:00-05:00', '2027-01-16'],
])('%s is in the night of %s', (at, night) => {
  expect(nightOf(at, NEW_YORK)).toBe(night);
});

test('a time before the cut-off is on the next calendar day', () => {
  expect(instantInNight('2027-01-15', '01:30', NEW_YORK)).toEqual(
    new Date('2027-01-16T01:30:00-05:00'),
  );
});

test('every instant lies within its own night', () => {
  const instants = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  const zones = fc.constantFrom(
    'America/New_York',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  const property = fc.property(instants, zones, (at, timezone) => {
    const venue = {...NEW_YORK, timezone};
    const night = nightOf(at, venue);
    return nightStart(night, venue) <= at && at < nightEnd(night, venue);
  });
  fc.assert(property, {seed: 1, numRuns: 1000});
});
