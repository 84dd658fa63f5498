import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { LONG_FORMS } from './lexicon';
import { createLocalSearch } from './local';
import { MemoryIndex } from './retrieval/memory-index';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const AUSTIN = { city: 'Austin', region: 'TX', postalCode: '78745', lat: 30.2, lng: -97.8 };
const OAK_RIDGE = { name: 'Oak Ridge', street: '40 Elm St', ...AUSTIN };

const inventedWord = fc.stringMatching(/^([bgkmz][aeiou]){3,4}$/);
const nameWord = fc.oneof(
  inventedWord,
  fc.constantFrom(...LONG_FORMS.keys(), ...LONG_FORMS.values()),
);
const propertyName = fc
  .tuple(inventedWord, fc.array(nameWord, { maxLength: 3 }))
  .map((words) => words.flat().join(' '));
const streetLine = fc
  .tuple(
    fc.integer({ min: 1, max: 99_999 }),
    fc.constantFrom('', 'N', 'SW'),
    inventedWord,
    fc.constantFrom('St', 'Avenue', 'Pkwy'),
  )
  .map((words) => words.join(' '));

test('a property is a full match for its own name', () => {
  fc.assert(
    fc.property(propertyName, (name) => {
      const search = createLocalSearch([{ ...OAK_RIDGE, name }]);
      expect(search(name)).toMatchObject([{ name, match: 'full' }]);
    }),
  );
});

test('a property is a full match for its own pasted address', () => {
  fc.assert(
    fc.property(streetLine, (street) => {
      const search = createLocalSearch([{ ...OAK_RIDGE, street }]);
      expect(search(`${street} Apt 4, Austin, TX 78745`)).toMatchObject([{ match: 'full' }]);
    }),
  );
});

test('an address with a different house number is never a full match', () => {
  fc.assert(
    fc.property(streetLine, fc.integer({ min: 1, max: 500 }), (street, difference) => {
      const search = createLocalSearch([{ ...OAK_RIDGE, street }]);
      const otherStreet = street.replace(/^\d+/, (digits) => Number(digits) + difference);
      const matches = search(`${otherStreet}, Austin, TX 78745`).map(({ match }) => match);
      expect(matches).not.toContain('full');
    }),
  );
});

test('no Unicode text throws, as a name or as a query', () => {
  const unicodeText = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(unicodeText, unicodeText, (name, text) => {
      const search = createLocalSearch([{ ...OAK_RIDGE, name }]);
      expect(() => search(text + name)).not.toThrow();
    }),
  );
});

test("a result keeps the caller's own fields", () => {
  const search = createLocalSearch([{ ...OAK_RIDGE, thumbUrl: '/thumb.webp' }]);
  expect(search('oak')).toEqual([
    { ...OAK_RIDGE, thumbUrl: '/thumb.webp', match: 'full', distanceMeters: null },
  ]);
});

test('a property with a map ranks above an otherwise equal one', () => {
  const search = createLocalSearch([
    { ...OAK_RIDGE, hasMap: false },
    { ...OAK_RIDGE, hasMap: true },
  ]);
  expect(search('oak').map(({ hasMap }) => hasMap)).toEqual([true, false]);
});

test('an empty query without a position keeps the input order', () => {
  const search = createLocalSearch([{ ...OAK_RIDGE, name: 'Zinnia Court' }, OAK_RIDGE]);
  expect(search(' ').map(({ name }) => name)).toEqual(['Zinnia Court', 'Oak Ridge']);
});

test('a search finds a property that a partly built index has not reached', () => {
  const properties = [{ ...OAK_RIDGE, name: 'Heron Point' }, OAK_RIDGE];
  const index = new MemoryIndex();
  expect(index.syncProperties(properties, 1)).toBe(1);

  expect(createLocalSearch(properties, index)('oak ridge')).toMatchObject([OAK_RIDGE]);
});

describe('a reused index, after one property is renamed', () => {
  const renamedProperties = [{ ...OAK_RIDGE, name: 'Zinnia Court' }, OAK_RIDGE];
  let index;

  beforeEach(() => {
    index = new MemoryIndex();
    index.syncProperties([{ ...OAK_RIDGE, name: 'Heron Point' }, OAK_RIDGE]);
  });

  test('has only that property left to index', () => {
    expect(index.syncProperties(renamedProperties, 0)).toBe(1);
  });

  test.each([
    ['zinnia', ['Zinnia Court']],
    ['heron', []],
    ['40 elm st', ['Oak Ridge', 'Zinnia Court']],
  ])('matches %j to %j', (text, expectedNames) => {
    const results = createLocalSearch(renamedProperties, index)(text);
    expect(results.map(({ name }) => name)).toEqual(expectedNames);
  });
});
