import {range} from 'es-toolkit';

const MOST_STEPS = 5;

/** Round whole values from 0 to at least the highest. */
export const axisTicks = (highest: number) => {
  const rough = Math.max(1, highest / MOST_STEPS);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find(size => size * power >= rough) ?? 10);
  return range(0, Math.max(highest, 1) + step, step);
};

/** 12500 is "12.5k". */
export const shortNumber = (value: number) => {
  if (value >= 1e9) return `${value / 1e9}B`;
  if (value >= 1e6) return `${value / 1e6}M`;
  return value >= 1e3 ? `${value / 1e3}k` : String(value);
};
