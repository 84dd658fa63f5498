import type { Query } from '@whichdoor/core/search/query';
import {
  getCorrectableTokens,
  getTypoKeys,
  selectCorrections,
  type Corrections,
} from '@whichdoor/core/search/retrieval/corrections';
import { sql } from 'drizzle-orm';

import { toTsquery, toTsvector } from './text-search';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { searchWords } from '../db/schema/search';

export async function addToVocabulary(transaction: Database, words: string[]): Promise<void> {
  const uniqueWords = [...new Set(words)];
  const typoKeys = uniqueWords.map((word) => toTsvector(getTypoKeys(word)));
  await transaction
    .insert(searchWords)
    .select(
      sql`select * from unnest(
        ${sql.param(uniqueWords)}::text[],
        ${sql.param(typoKeys)}::tsvector[]
      )`,
    )
    .onConflictDoNothing();
}

const getSimilarWordsQuery = preparedOnce((db) =>
  db
    .select({
      words: sql<string[]>`array(select word from ${searchWords} where typo_keys @@ keys)`,
    })
    // The subquery hides the array's length from the planner, which lets it reuse one plan.
    .from(sql`unnest((select ${sql.placeholder('typoKeys')}::tsquery[])) as keys`)
    .prepare('search_similar_words'),
);

export async function findCorrections(db: Database, query: Query): Promise<Corrections> {
  const tokens = getCorrectableTokens(query);
  const typoKeys = tokens.map(({ raw }) => toTsquery([getTypoKeys(raw)]));
  const rows = await getSimilarWordsQuery(db).execute({ typoKeys });
  const similarWords = rows.map(({ words }) => words);
  return selectCorrections(tokens, similarWords);
}
