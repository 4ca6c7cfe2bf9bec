import {expect, test} from 'vitest';
import {inFloorOrder, runOfLabels} from '../src/tables';

test.each([
  ['T9', 'T11', ['T9', 'T10', 'T11']],
  ['VIP 1', '2', ['VIP 1', 'VIP 2']],
  ['B08', 'b10', ['B08', 'B09', 'B10']],
  ['2F-1', '2F-2', ['2F-1', '2F-2']],
  ['T5', 'T1', []],
  ['T1', 'B4', []],
  ['Booth', 'Booth 4', []],
  ['T1', 'T201', []],
])('the run from %s to %s is %j', (first, last, labels) => {
  expect(runOfLabels(first, last)).toEqual(labels);
});

test('tables go by section, then as people count them', () => {
  const ordered = [
    {section: '', label: 'Z1'},
    {section: 'Level 2', label: 't2'},
    {section: 'Level 2', label: 'T10'},
    {section: 'Level 10', label: 'A1'},
  ];
  expect(inFloorOrder([...ordered].reverse())).toEqual(ordered);
});
