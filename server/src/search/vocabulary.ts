import { guessLikeness, mayBeMisspelled } from '@whichdoor/core/search/likeness';
import type { AskedWord } from '@whichdoor/core/search/query';
import { typoKeysOf } from '@whichdoor/core/search/typos';
import { keyOf, toWords } from '@whichdoor/core/search/words';
import { sql } from 'drizzle-orm';

import { anyTerm, toVector } from './text-search';
import type { Database } from '../db/database';
import { searchWords } from '../db/schema/search';

/** For words of a query, the catalogue's words that they may be misspellings of. */
export type Corrections = ReadonlyMap<AskedWord, string[]>;

const KEY_LETTERS = 7;
const CORRECTIONS_PER_WORD = 12;

export async function addToVocabulary(transaction: Database, spellings: string[]): Promise<void> {
  const words = [...new Set(spellings)];
  const keys = words.map((word) => toVector(typoKeysOf(word, KEY_LETTERS)));
  await transaction
    .insert(searchWords)
    .select(sql`select * from unnest(${sql.param(words)}::text[], ${sql.param(keys)}::tsvector[])`)
    .onConflictDoNothing();
}

function likeliest(word: AskedWord, spellings: string[]): string[] {
  return spellings
    .map((spelling) => ({ spelling, quality: guessLikeness(word, spelling)?.quality ?? 0 }))
    .filter(({ spelling, quality }) => quality > 0 && spelling !== word.written)
    .sort((a, b) => b.quality - a.quality)
    .slice(0, CORRECTIONS_PER_WORD)
    .map(({ spelling }) => keyOf(toWords(spelling)));
}

export async function findCorrections(db: Database, asked: AskedWord[]): Promise<Corrections> {
  const words = asked.filter(({ written }) => mayBeMisspelled(written));
  if (words.length === 0) return new Map();
  const conditions = words.map(({ written }) => anyTerm(typoKeysOf(written, KEY_LETTERS)));
  const { rows } = await db.execute<{ spellings: string[] }>(sql`
    select array(
      select ${searchWords.word} from ${searchWords} where ${searchWords.typoKeys} @@ condition
    ) as spellings
    from unnest(${sql.param(conditions)}::tsquery[]) as condition`);
  return new Map(words.map((word, index) => [word, likeliest(word, rows[index]?.spellings ?? [])]));
}
