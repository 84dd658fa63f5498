import type { Position } from '@whichdoor/core/api/fields';
import type { PropertySummary } from '@whichdoor/core/api/properties';
import type { SearchResult } from '@whichdoor/core/api/search';
import { distanceMeters } from '@whichdoor/core/geo';

import type { PropertySearch } from '@/hooks/usePropertySearch';
import type { SavedProperty } from '@/hooks/useSavedProperties';

const MAX_RECENT_ROWS = 3;

export type ResultRow = { key: string; heading: string } | { key: string; result: SearchResult };

function buildResultRows(results: SearchResult[]): ResultRow[] {
  return results.map((result) => ({ key: result.id, result }));
}

function buildSection(heading: string, results: SearchResult[]): ResultRow[] {
  return results.length > 0 ? [{ key: heading, heading }, ...buildResultRows(results)] : [];
}

function getSuggestionHeading({ results, status }: PropertySearch): string {
  if (status === 'offline' || status === 'error') return 'Saved on this phone';
  return results[0]?.distanceMeters === null ? 'Newly mapped' : 'Closest to you';
}

function toSearchResult(property: PropertySummary, position: Position | null): SearchResult {
  return {
    ...property,
    match: 'full',
    distanceMeters: position && distanceMeters(position, property),
  };
}

function buildMatchRows(results: SearchResult[]): ResultRow[] {
  const fullMatches = results.filter(({ match }) => match === 'full');
  const closeMatches = results.filter(({ match }) => match === 'close');
  return [...buildResultRows(fullMatches), ...buildSection('Closest matches', closeMatches)];
}

function buildSuggestionRows(
  search: PropertySearch,
  recents: SavedProperty[],
  position: Position | null,
): ResultRow[] {
  const recentResults = recents
    .slice(0, MAX_RECENT_ROWS)
    .map(({ property }) => toSearchResult(property, position));
  const recentIds = new Set(recentResults.map(({ id }) => id));
  const otherResults = search.results.filter(({ id }) => !recentIds.has(id));
  return [
    ...buildSection('Recently opened', recentResults),
    ...buildSection(getSuggestionHeading(search), otherResults),
  ];
}

export function buildResultListRows(
  search: PropertySearch,
  recents: SavedProperty[],
  position: Position | null,
): ResultRow[] {
  return search.queryText
    ? buildMatchRows(search.results)
    : buildSuggestionRows(search, recents, position);
}
