import type {NightRange} from './contract/reports';
import {addNights, nightsBetween} from './nights';

export const nightsIn = ({from, to}: NightRange) => nightsBetween(from, to) + 1;

export const oneNight = (night: string) => ({from: night, to: night});

const nightsUpTo = (to: string, count: number) => ({
  from: addNights(to, 1 - count),
  to,
});

/** As many nights, ending just before the range. */
export const previousRange = (range: NightRange) =>
  nightsUpTo(addNights(range.from, -1), nightsIn(range));

const monthUpTo = (to: string) => ({from: `${to.slice(0, 7)}-01`, to});

export const RANGE_PRESETS = [
  'tonight',
  'lastNight',
  'last7',
  'last30',
  'thisMonth',
  'lastMonth',
  'last365',
] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export const presetRanges = (
  tonight: string,
): Record<RangePreset, NightRange> => ({
  tonight: oneNight(tonight),
  lastNight: oneNight(addNights(tonight, -1)),
  last7: nightsUpTo(tonight, 7),
  last30: nightsUpTo(tonight, 30),
  thisMonth: monthUpTo(tonight),
  lastMonth: monthUpTo(addNights(monthUpTo(tonight).from, -1)),
  last365: nightsUpTo(tonight, 365),
});
