import { findUnit } from '@whichdoor/core/units/match';

import { getUnitLabels, summarizeUnitMatch } from './unit-labels';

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

describe('a building whose unit list lacks the requested unit', () => {
  const pins = [
    { x: 0.2, y: 0.5, building: '3', units: '301-316' },
    { x: 0.8, y: 0.5, building: '12', units: '1201-1216' },
  ];
  const match = findUnit(pins, 'Bldg 3, 1204');

  test('is summarized with a warning', () => {
    expect(summarizeUnitMatch(match)).toBe('Building 3, unit not listed');
  });

  test('is not labeled as if the whole map lacked the unit', () => {
    expect(getUnitLabels(match, pins[0]).detail).toBe("Unit 1204 isn't listed here");
  });
});
