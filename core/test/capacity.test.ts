import {expect, test} from 'vitest';
import {crowdLevel} from '../src/capacity';

test('a venue is nearly full from 90%', () => {
  expect(
    [179, 180, 199, 200, 201].map(inside => crowdLevel(inside, 200)),
  ).toEqual(['open', 'nearly_full', 'nearly_full', 'full', 'full']);
});
