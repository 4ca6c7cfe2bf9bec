import {expect, test} from 'vitest';
import {chargeFor, promotionRefusal} from '../src/charges';

const twoMenAndAWoman = [
  {count: 2, priceCents: 2000},
  {count: 1, priceCents: 1000},
];

test.each([
  ['percent', 50, 2500],
  ['fixed', 1500, 3500],
  ['fixed', 6000, 0],
  ['free_heads', 1, 4000],
  ['free_heads', 2, 2000],
  ['free_heads', 5, 0],
])('on 2 men and 1 woman, %s %i leaves %i', (kind, value, amountCents) => {
  expect(chargeFor(twoMenAndAWoman, {kind, value})).toEqual({
    amountCents,
    discountCents: 5000 - amountCents,
  });
});

test.each([
  ['2027-01-14', {}, 'promotion_not_valid'],
  ['2027-01-15', {}, null],
  ['2027-01-16', {}, null],
  ['2027-01-17', {}, 'promotion_not_valid'],
  ['2027-01-15', {retired: true}, 'promotion_not_valid'],
  ['2027-01-15', {uses: 2}, 'promotion_used_up'],
])(
  'a promotion for the 15th and 16th, on %s with %j: %s',
  (night, fields, refusal) => {
    expect(
      promotionRefusal(
        {
          validFrom: '2027-01-15',
          validTo: '2027-01-16',
          maxUses: 2,
          uses: 1,
          retired: false,
          ...fields,
        },
        night,
      ),
    ).toBe(refusal);
  },
);
