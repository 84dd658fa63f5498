import { expect, test, vi } from 'vitest';

import { MemoryIndex } from './memory-index';
import { createLocalSearch } from '../local';

const MADISON = { city: 'Madison', region: 'WI', postalCode: '53703', lat: 43.1, lng: -89.4 };

const CATALOGUE = [
  { name: 'Oak Ridge', street: '40 Pecan St', ...MADISON },
  { name: 'Washington Apartments', street: '9 Vine St', ...MADISON },
];

function countStages(text) {
  const index = new MemoryIndex();
  const findCandidates = vi.spyOn(index, 'findCandidates');
  createLocalSearch(CATALOGUE, index)(text);
  return findCandidates.mock.calls.length;
}

test('an exact address with a wrong ZIP needs one stage', () => {
  expect(countStages('40 Pecan St, Madison, WI 30735')).toBe(1);
});

test('a name and its city among extra words stop at the fourth stage', () => {
  expect(countStages('Sofa install at Oak Ridge (Madison)')).toBe(4);
});

test("a customer's name that spells a city and a one-word name does not stop there", () => {
  expect(countStages('hey this is Madison Washington, we are at Pineshores apt 4')).toBeGreaterThan(
    4,
  );
});
