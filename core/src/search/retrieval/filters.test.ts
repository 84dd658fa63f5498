import { expect, test } from 'vitest';

import {
  buildAddressFilter,
  buildAllKeywordsFilter,
  buildEmbeddedNameFilter,
  buildShortPrefixFilters,
} from './filters';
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

test('a decimal number is not looked up as an address', () => {
  const [terms] = buildAddressFilter(parseQuery('3.2 mi').keywords);
  expect(terms).not.toContain('#3/2');
});

test.each(['3 2 St', '3 2 N', '3 W 2', '3 2nd'])('%j is looked up as an address', (text) => {
  const [terms] = buildAddressFilter(parseQuery(text).keywords);
  expect(terms).toContain('#3/2');
});

test('a number alone is not looked up as a name', () => {
  expect(buildEmbeddedNameFilter(parseQuery('2 pizzas').keywords, 1, 1)).toEqual([['=pizzas']]);
});
