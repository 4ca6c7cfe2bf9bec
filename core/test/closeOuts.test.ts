import {expect, test} from 'vitest';
import {FRIDAY, friday, NEW_YORK, saturday} from '../../test/support/times';
import {
  cashDifference,
  differenceInHindsight,
  expectedCash,
  mayHoldSales,
} from '../src/closeOuts';

test('float 300, sales 6,420, refunds 40 and drops 5,000 expect 1,680', () => {
  const figures = {
    floatCents: 300,
    salesCents: 6420,
    refundsCents: 40,
    dropsCents: 5000,
  };
  expect(expectedCash(figures)).toBe(1680);
  expect(cashDifference(figures, 1650)).toBe(-30);
});

test('only cash that moved before the count can explain it', () => {
  const late = [
    {kind: 'sale', amountCents: 50, at: friday('03:00')},
    {kind: 'withdrawal', amountCents: -20, at: friday('03:30')},
    {kind: 'refund', amountCents: -7, at: friday('04:00')},
    {kind: 'sale', amountCents: 10, at: friday('04:30')},
  ];
  expect(
    differenceInHindsight({
      differenceCents: 30,
      signedAt: friday('04:00'),
      late,
    }),
  ).toBe(0);
});

test.each([
  ['a minute ago', friday('03:59'), friday('04:00'), false],
  ['an hour ago', friday('03:00'), friday('04:00'), true],
  ['before that night ended', friday('03:00'), saturday('22:00'), true],
  ['after that night ended', saturday('12:00'), saturday('22:00'), false],
  ['never', null, friday('04:00'), false],
])(
  'may a phone that synced %s hold sales?',
  (_, lastSyncedAt, now, expected) => {
    expect(mayHoldSales({night: FRIDAY, lastSyncedAt}, now, NEW_YORK)).toBe(
      expected,
    );
  },
);
