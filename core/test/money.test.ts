import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  formatAmount,
  MAX_AMOUNT,
  parseAmount,
  percentOf,
  plainAmount,
} from '../src/money';

test.each([
  ['19.99', 'USD', 1999],
  ['19,99', 'USD', 1999],
  [' 20 ', 'USD', 2000],
  ['.5', 'USD', 50],
  ['6,420', 'USD', 642000],
  ['1,234.50', 'USD', 123450],
  ['1.234,50', 'EUR', 123450],
  ['2,000', 'JPY', 2000],
  ['¥2,000', 'JPY', 2000],
  ['5.250', 'KWD', 5250],
  ['KWD 5.250', 'KWD', 5250],
  ['100', 'HUF', 10000],
])('%j in %s is %i', (typed, currency, amount) => {
  expect(parseAmount(typed, currency)).toBe(amount);
});

test.each(['', '.', '-5', '1e3', '19.999', '1,2,3', 'ten', '9'.repeat(20)])(
  '%j is no amount',
  typed => {
    expect(parseAmount(typed, 'USD')).toBeNull();
  },
);

test('an amount survives being written and read', () => {
  const property = fc.property(
    fc.integer({min: 0, max: MAX_AMOUNT}),
    fc.constantFrom('USD', 'JPY', 'KWD'),
    (amount, currency) =>
      parseAmount(plainAmount(amount, currency), currency) === amount,
  );
  fc.assert(property, {seed: 1});
});

test("amounts show with ISO 4217's decimals", () => {
  expect([
    formatAmount(123456789, 'USD'),
    formatAmount(2000, 'JPY'),
    formatAmount(-3000, 'EUR'),
  ]).toEqual(['$1,234,567.89', '¥2,000', '-€30.00']);
});

test('a percentage is rounded once, half up', () => {
  expect([1250 - percentOf(1250, 15), percentOf(350, 35)]).toEqual([1062, 123]);
});
