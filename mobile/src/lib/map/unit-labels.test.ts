import { findUnit } from '@whichdoor/core/units/match';

import { summarizeUnitMatch } from './unit-labels';

test.each([
  ['Building 12', [{ building: 'Bldg 12', units: '1201-1216' }]],
  ['Probably building 12', [{ building: '11' }, { building: '12' }]],
  ['Marked on the map', [{ units: '1204' }]],
  [
    '2 possible places',
    [
      { building: 'A', units: '1204' },
      { building: 'B', units: '1204' },
    ],
  ],
])('unit 1204 is summarized as "%s" for the labels %j', (expected, labels) => {
  const pins = labels.map((label) => ({ x: 0.5, y: 0.5, ...label }));
  expect(summarizeUnitMatch(findUnit(pins, '1204'))).toBe(expected);
});
