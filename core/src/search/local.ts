import { toListing, type Listing } from './listing';
import { parseQuery } from './query';
import { rank, rankByDistance, type Candidate, type Ranked } from './rank';
import { typoKeysOf } from './typos';
import { isPlain, keyOf, spellingsOf } from './words';
import type { Position } from '../api/fields';
import type { PropertyDetails } from '../api/properties';

const KEY_LETTERS = 4;

function indexKeysOf({ name, street, city, regions, zip }: Listing): string[] {
  const phrases = [name, street.house ? [street.house] : [], street.core, city, ...regions, zip];
  const spellings = phrases.flatMap((words) => [...spellingsOf(words), keyOf(words, 'written')]);
  return [...new Set(spellings)].flatMap((spelling) => [
    spelling.slice(0, 1),
    spelling.slice(0, 2),
    ...typoKeysOf(spelling, KEY_LETTERS),
  ]);
}

/**
 * Search over properties held in memory, with the server's parser and ranking. Only those with a
 * word that starts like one in the text are ranked, which keeps a keystroke cheap on a phone.
 */
export function createLocalSearch<T extends PropertyDetails>(
  properties: T[],
): (text: string, position?: Position) => Ranked<T>[] {
  let index: Map<string, Candidate<T>[]> | undefined;

  return (text, position) => {
    if (!text.trim()) return rankByDistance(properties, position);
    index ??= buildIndex(properties);
    const query = parseQuery(text);
    const keys = spellingsOf(query.words.filter(isPlain)).flatMap((spelling) =>
      typoKeysOf(spelling, KEY_LETTERS),
    );
    const candidates = new Set([...new Set(keys)].flatMap((key) => index?.get(key) ?? []));
    return rank(query, [...candidates], position);
  };
}

function buildIndex<T extends PropertyDetails>(properties: T[]): Map<string, Candidate<T>[]> {
  const index = new Map<string, Candidate<T>[]>();
  for (const property of properties) {
    const candidate = { property, listing: toListing(property) };
    for (const key of new Set(indexKeysOf(candidate.listing))) {
      const holders = index.get(key) ?? [];
      holders.push(candidate);
      index.set(key, holders);
    }
  }
  return index;
}
