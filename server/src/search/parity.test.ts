import { createLocalSearch } from '@whichdoor/core/search/local';
import { createOnlineSearch } from '@whichdoor/test/server/search-modes';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const NAMES = ['Oak Ridge', 'Oakridge Manor', 'Oak Park Apts II', 'The Willows', 'Willow Park'];
const STREET_NAMES = ['N Oak St', 'Willow Ave', 'W 21st St'];
const LOCALITIES = [
  { city: 'Austin', region: 'TX', postalCode: '78745', lat: 30.2, lng: -97.8 },
  { city: 'Cedar Park', region: 'TX', postalCode: '78613', lat: 30.5, lng: -97.8 },
  { city: 'Oak Ridge', region: 'TN', postalCode: '37830', lat: 36, lng: -84.3 },
];

// Smaller than one page, so that neither side truncates its results.
const CATALOGUE = LOCALITIES.flatMap((locality) =>
  NAMES.map((name, index) => ({
    ...locality,
    name,
    street: `${100 + 20 * index} ${STREET_NAMES[index % STREET_NAMES.length]}`,
    lat: locality.lat + index / 100,
  })),
);

const searchOnline = await createOnlineSearch(CATALOGUE);
const searchOffline = createLocalSearch(CATALOGUE);

const exactText = fc
  .tuple(
    fc.constantFrom(...CATALOGUE),
    fc.shuffledSubarray(['name', 'street', 'city', 'postalCode'], { minLength: 1 }),
  )
  .map(([property, fields]) => fields.map((field) => property[field]).join(' '));
const textAndIndex = fc.tuple(exactText, fc.integer({ min: 1, max: 15 }));
const position = fc.constantFrom(undefined, { lat: 30.25, lng: -97.75 }, { lat: 45, lng: -122 });

function summarizeResults(results) {
  return results.map(({ name, city, match, distanceMeters }) => ({
    name,
    city,
    match,
    distanceMeters,
  }));
}

test.each([
  ['exact text', exactText],
  ['a prefix', textAndIndex.map(([text, index]) => text.slice(0, index))],
  ['a typo', textAndIndex.map(([text, index]) => text.slice(0, index) + text.slice(index + 1))],
  ['extra words', exactText.map((text) => `Ana Diaz, ${text} #4, leave at door`)],
])('online and offline search return the same results for %s', async (_description, queryText) => {
  await fc.assert(
    fc.asyncProperty(queryText, position, async (q, coordinates) => {
      const results = await searchOnline(q, coordinates);
      expect(summarizeResults(results)).toEqual(summarizeResults(searchOffline(q, coordinates)));
    }),
    { seed: 1, numRuns: 50 },
  );
});
