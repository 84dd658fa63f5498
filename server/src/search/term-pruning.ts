import { isSatisfiable, type TermFilter } from '@whichdoor/core/search/retrieval/filters';
import { isSelectiveTerm } from '@whichdoor/core/search/retrieval/terms';
import { sql } from 'drizzle-orm';

import { toTsquery } from './text-search';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { searchEntries } from '../db/schema/search';

/** With fewer selective terms, counting repeats, the extra statement costs more than it saves. */
export const PRUNING_THRESHOLD = 200;

const getIndexedTermsQuery = preparedOnce((db) =>
  db
    .select({ term: sql<string>`term` })
    // The subqueries hide the arrays' length from the planner, which lets it reuse one plan.
    .from(
      sql`unnest(
        (select ${sql.placeholder('terms')}::text[]),
        (select ${sql.placeholder('queries')}::tsquery[])
      ) as requested (term, query)`,
    )
    // Without `materialized`, the planner expects an early match and scans the whole table.
    .where(
      sql`exists (
        with matches as materialized (select from ${searchEntries} where terms @@ query)
        select from matches
      )`,
    )
    .prepare('search_indexed_terms'),
);

async function findIndexedTerms(db: Database, terms: string[]): Promise<Set<string>> {
  const queries = terms.map((term) => toTsquery([[term]]));
  const rows = await getIndexedTermsQuery(db).execute({ terms, queries });
  return new Set(rows.map(({ term }) => term));
}

/**
 * Returns equivalent `filters` without the terms that no property has. A long text yields hundreds
 * of those, and each filter that repeats one would look it up again.
 */
export async function pruneFilters(db: Database, filters: TermFilter[]): Promise<TermFilter[]> {
  const selectiveTerms = filters.flat(2).filter(isSelectiveTerm);
  if (selectiveTerms.length < PRUNING_THRESHOLD) return filters;

  const indexedTerms = await findIndexedTerms(db, [...new Set(selectiveTerms)]);
  const canMatch = (term: string): boolean => !isSelectiveTerm(term) || indexedTerms.has(term);
  return filters
    .map((filter) => filter.map((terms) => terms.filter(canMatch)))
    .filter(isSatisfiable);
}
