import { SEARCH_MAX_CHARACTERS } from '@whichdoor/core/limits';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { propertyDetails } from '@whichdoor/test/support/properties';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';

import { addProperties } from '../properties/catalogue';

const ORIGIN = { lat: 30.2, lng: -97.8 };
const PAGE_SIZE = 20;

/** In ascending order of distance from `ORIGIN`, 111 m apart. */
const CATALOGUE = Array.from({ length: 75 }, (_, index) =>
  propertyDetails({ name: 'Willow Bend', lat: ORIGIN.lat + index / 1000, lng: ORIGIN.lng }),
);
const STREETS = CATALOGUE.map(({ street }) => street);

const server = await startTestServer();
afterAll(server.stop);
const addedProperties = await addProperties(server.db, CATALOGUE.toReversed(), server.clock.now());
const [olderMappedId, newerMappedId] = addedProperties.slice(-2).map(({ id }) => id);
await server.addMap(olderMappedId);
server.clock.advance(1000);
await server.addMap(newerMappedId);
const driver = await server.addUser();

function requestSearch(parameters) {
  return driver.http.get('/properties').query(parameters);
}

async function fetchPage(parameters) {
  const { body } = await requestSearch(parameters).expect(200);
  return body;
}

async function fetchAllStreets(parameters) {
  const streets = [];
  let cursor;
  do {
    const page = await fetchPage({ ...parameters, cursor });
    streets.push(...page.items.map(({ street }) => street));
    cursor = page.nextCursor;
  } while (cursor);
  return streets;
}

describe('pagination', () => {
  test('a page has 20 results', async () => {
    const { items } = await fetchPage({ q: 'willow' });
    expect(items).toHaveLength(PAGE_SIZE);
  });

  test.each(['willow', 'wilow bend', 'austin'])(
    'the pages of %j contain every match once',
    async (q) => {
      const streets = await fetchAllStreets({ q });
      expect(streets.toSorted()).toEqual(STREETS.toSorted());
    },
  );

  test.each(['willow', ''])('the pages of %j are in order of distance', async (q) => {
    expect(await fetchAllStreets({ q, ...ORIGIN })).toEqual(STREETS);
  });

  test('a single page has no cursor', async () => {
    expect(await fetchPage({})).not.toHaveProperty('nextCursor');
  });

  test('a malformed cursor is rejected', async () => {
    const { body } = await requestSearch({ q: 'willow', cursor: 'page:-1' }).expect(400);
    expect(body.error.message).toBe('That cursor is not valid. Search again.');
  });
});

describe('results', () => {
  test('have a distance when the request has a position', async () => {
    const { items } = await fetchPage({ q: 'willow', ...ORIGIN });
    expect(items[1].distanceMeters).toBeCloseTo(111, 0);
  });

  test('have a null distance when the request has no position', async () => {
    const { items } = await fetchPage({ q: 'willow' });
    expect(items[0].distanceMeters).toBeNull();
  });

  test('are the mapped properties, newest first, for no text and no position', async () => {
    const { items } = await fetchPage({});
    expect(items.map(({ id }) => id)).toEqual([newerMappedId, olderMappedId]);
  });

  test.each([
    { lat: 90, lng: 180 },
    { lat: -90, lng: -180 },
  ])('are returned at the coordinate limits %j', async (position) => {
    const { items } = await fetchPage({ q: 'willow', ...position });
    expect(items).toHaveLength(PAGE_SIZE);
  });
});

describe('untrusted input', () => {
  test.each([
    ['a NUL character', { q: 'willow\0' }],
    ['text over the length limit', { q: 'w'.repeat(SEARCH_MAX_CHARACTERS + 1) }],
    ['a repeated parameter', 'q=willow&q=bend'],
    ['lat without lng', { lat: 30 }],
    ['an out-of-range latitude', { lat: 91, lng: 0 }],
    ['a non-numeric longitude', { lat: 30, lng: 'west' }],
  ])('%s is rejected', async (_description, parameters) => {
    const { body } = await requestSearch(parameters).expect(400);
    expect(body.error.code).toBe('invalid_input');
  });

  test.each([
    ['tsquery operators', '!willow & (bend:* | <->'],
    ['quotes and backslashes', String.raw`'willow\' "bend"\\`],
    ['array literal syntax', '{"willow bend",}'],
    ['LIKE wildcards', '%willow_bend%'],
    ['SQL comment syntax', "willow bend'; --"],
    ['emoji', '📍 willow bend 👨‍👩‍👧'],
    ['bidirectional controls', '\u202awillow bend\u202c'],
  ])('%s are ignored', async (_description, q) => {
    const { items } = await fetchPage({ q });
    expect(items[0]).toMatchObject({ name: 'Willow Bend', match: 'full' });
  });

  test.each(['w', '9', '1 ', 'a ', '1-', 'nine hundred ', '12 n st ', '#', '🏠', 'ﷺ'])(
    '%j repeated up to the length limit succeeds',
    async (fragment) => {
      const q = fragment.repeat(SEARCH_MAX_CHARACTERS / [...fragment].length);
      await requestSearch({ q, ...ORIGIN }).expect(200);
    },
  );

  test('any printable text succeeds', async () => {
    const text = fc.oneof(fc.string(), fc.string({ unit: 'grapheme' }));
    await fc.assert(
      fc.asyncProperty(text, async (q) => {
        await requestSearch({ q }).expect(200);
      }),
      { seed: 1 },
    );
  });
});
