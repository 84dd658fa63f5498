import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, expect, test } from 'vitest';

import { pruneFilters, PRUNING_THRESHOLD } from './term-pruning';

const MISSING_TERMS = Array.from({ length: PRUNING_THRESHOLD }, (_, index) => `=name${index}`);

const server = await startTestServer();
afterAll(server.stop);
await server.addProperty({ name: 'Oak Ridge', city: 'Austin' });

test('only the indexed terms of a filter are kept', async () => {
  const filter = [
    ['=oakridge', ...MISSING_TERMS],
    ['@dallas', '@austin'],
  ];
  expect(await pruneFilters(server.db, [filter])).toEqual([[['=oakridge'], ['@austin']]]);
});

test('a filter that requires a missing term is dropped', async () => {
  expect(await pruneFilters(server.db, [[MISSING_TERMS, ['@austin']]])).toEqual([]);
});

test('a plain word is kept without a lookup', async () => {
  expect(await pruneFilters(server.db, [[['zebra', ...MISSING_TERMS]]])).toEqual([[['zebra']]]);
});

test('filters below the threshold are unchanged', async () => {
  const filters = [[MISSING_TERMS.slice(1)]];
  expect(await pruneFilters(server.db, filters)).toEqual(filters);
});
