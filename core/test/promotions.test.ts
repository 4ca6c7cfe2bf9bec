import {expect, test} from 'vitest';
import {FRIDAY, SATURDAY} from '../../test/support/times';
import {promotionStatus} from '../src/promotions';

const terms = {validFrom: FRIDAY, validTo: FRIDAY, maxUses: 2, uses: 1};

test.each([
  ['upcoming', '2027-01-14', {}],
  ['running', FRIDAY, {}],
  ['usedUp', FRIDAY, {uses: 2}],
  ['retired', FRIDAY, {retired: true}],
  ['ended', SATURDAY, {}],
])("Friday's promotion is %s on %s", (status, night, fields) => {
  expect(promotionStatus({...terms, ...fields}, night)).toBe(status);
});
