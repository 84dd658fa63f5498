import { expect, test } from 'vitest';

import { distanceMeters } from './geo';

test.each([
  ['the same spot', { lat: 30.2, lng: -97.8 }, { lat: 30.2, lng: -97.8 }, 0],
  ['Austin to Dallas', { lat: 30.2672, lng: -97.7431 }, { lat: 32.7767, lng: -96.797 }, 293],
  ['across the date line', { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }, 111],
  ['pole to pole', { lat: 90, lng: 0 }, { lat: -90, lng: 0 }, 20_015],
])('%s', (_name, from, to, kilometers) => {
  expect(distanceMeters(from, to) / 1000).toBeCloseTo(kilometers, 0);
});
