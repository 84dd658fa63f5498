import { expect, test } from 'vitest';

import { buildAllKeywordsFilter, buildShortPrefixFilters } from './filters';
import { parseQuery } from '../query';

const getShortPrefixTerms = (text) => buildShortPrefixFilters(parseQuery(text).keywords).flat(2);

test.each([
  ['s', '^saa', '^sz'],
  ['co', '^coa', '^coz'],
])('the prefix %j is split into the terms from %j to %j', (text, firstTerm, lastTerm) => {
  const terms = getShortPrefixTerms(text);
  expect([terms[0], terms.at(-1)]).toEqual([firstTerm, lastTerm]);
});

test('a three-letter prefix is not split', () => {
  expect(getShortPrefixTerms('oak')).toEqual([]);
});

test('a phase number is not looked up as a bare digit', () => {
  const [, phaseTerms] = buildAllKeywordsFilter(parseQuery('Ridge II').keywords);
  expect(phaseTerms).toEqual(['ii', 'ridge2', 'ridgeii']);
});
