import { parseInput } from '@whichdoor/core/api/errors';
import { searchRequestSchema } from '@whichdoor/core/api/search';
import { createLocalSearch } from '@whichdoor/core/search/local';

import { presentSummary } from './catalogue';
import { pageAfter } from './state';

const PAGE_SIZE = 20;

function listNewlyMapped(properties) {
  return properties
    .filter(({ hasMap }) => hasMap)
    .sort((a, b) => Date.parse(b.currentMap.addedAt) - Date.parse(a.currentMap.addedAt))
    .map((property) => ({ ...property, match: 'full', distanceMeters: null }));
}

export function createSearchCalls({ state }) {
  return {
    searchProperties(request) {
      const { q = '', lat, lng, cursor } = parseInput(searchRequestSchema, request);
      const position = lat === undefined ? undefined : { lat, lng };
      const properties = state.properties
        .filter(({ status }) => status === 'active')
        .map((property) => presentSummary(state, property));
      const results =
        q || position ? createLocalSearch(properties)(q, position) : listNewlyMapped(properties);
      return pageAfter(cursor, results, PAGE_SIZE);
    },
  };
}
