import { expect, test } from 'vitest';

import { MemoryIndex } from './memory-index';
import { StagedSearch } from './staged-search';

const MADISON = { city: 'Madison', region: 'WI', postalCode: '53703', lat: 43.1, lng: -89.4 };

const index = new MemoryIndex();
index.syncProperties([
  { name: 'Oak Ridge', street: '40 Pecan St', ...MADISON },
  { name: 'Washington Apartments', street: '9 Vine St', ...MADISON },
]);

function countStages(text) {
  const search = new StagedSearch(text, undefined, 20);
  let stageCount = 0;
  for (const stage of search.iterateStages()) {
    stageCount += 1;
    const candidates = index.findCandidates(search.buildLookup(stage));
    for (const candidate of candidates) search.addCandidate(candidate);
  }
  return stageCount;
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
