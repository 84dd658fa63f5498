import {
  getCorrectableTokens,
  getTypoKeys,
  selectCorrections,
  type Corrections,
} from './corrections';
import type { TermFilter } from './filters';
import type { IndexLookup } from './staged-search';
import { getIndexTerms, getVocabularyWords } from './terms';
import type { Position } from '../../api/fields';
import type { PropertyDetails } from '../../api/properties';
import { distanceMeters } from '../../geo';
import { createDocument } from '../document';
import type { Query } from '../query';
import type { Candidate } from '../rank';

interface Entry<T> extends Candidate<T> {
  terms: Set<string>;
}

function addPosting<Value>(postings: Map<string, Value[]>, key: string, value: Value): void {
  const values = postings.get(key);
  if (values) values.push(value);
  else postings.set(key, [value]);
}

function removePosting<Value>(postings: Map<string, Value[]>, key: string, value: Value): void {
  const remainingValues = postings.get(key)?.filter((other) => other !== value) ?? [];
  if (remainingValues.length > 0) postings.set(key, remainingValues);
  else postings.delete(key);
}

function getPostingUnion<Value>(postings: Map<string, Value[]>, keys: string[]): Value[] {
  return [...new Set(keys.flatMap((key) => postings.get(key) ?? []))];
}

function matchesFilter({ terms }: Entry<unknown>, filter: TermFilter): boolean {
  return filter.every((alternatives) => alternatives.some((term) => terms.has(term)));
}

function sortByDistance<T extends Position>(entries: Entry<T>[], position: Position): Entry<T>[] {
  return entries
    .map((entry) => ({ entry, meters: distanceMeters(position, entry.property) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ entry }) => entry);
}

/** The in-memory equivalent of the server's `search_entries` and `search_words` tables. */
export class MemoryIndex<T extends PropertyDetails> {
  private readonly entriesByTerm = new Map<string, Entry<T>[]>();
  private readonly wordsByTypoKey = new Map<string, string[]>();
  /** As on the server, a word stays after its last property is removed. */
  private readonly vocabulary = new Set<string>();
  private readonly entriesByProperty = new Map<T, Entry<T>>();
  private properties: T[] = [];
  private pendingProperties: T[] = [];

  /**
   * Makes the index match `properties`, which are compared by identity. One call adds at most
   * `maxAddedCount` of them, and returns how many are still missing.
   */
  syncProperties(properties: T[], maxAddedCount = Infinity): number {
    if (properties !== this.properties) {
      this.properties = properties;
      this.removeEntriesExcept(new Set(properties));
      this.pendingProperties = properties.filter(
        (property) => !this.entriesByProperty.has(property),
      );
    }
    for (const property of this.pendingProperties.splice(0, maxAddedCount)) this.addEntry(property);
    return this.pendingProperties.length;
  }

  findCandidates({ filters, filterLimit, totalLimit, position }: IndexLookup): Candidate<T>[] {
    const candidates: Entry<T>[] = [];
    const earlierMatches = new Set<Entry<T>>();
    for (const filter of filters) {
      if (candidates.length >= totalLimit) break;
      const matches = this.findEntries(filter).filter((entry) => !earlierMatches.has(entry));
      for (const entry of matches) earlierMatches.add(entry);
      const sorted = position ? sortByDistance(matches, position) : matches;
      candidates.push(...sorted.slice(0, filterLimit));
    }
    return candidates.slice(0, totalLimit);
  }

  findCorrections(query: Query): Corrections {
    const tokens = getCorrectableTokens(query);
    const similarWords = tokens.map(({ raw }) =>
      getPostingUnion(this.wordsByTypoKey, getTypoKeys(raw)),
    );
    return selectCorrections(tokens, similarWords);
  }

  private addEntry(property: T): void {
    const document = createDocument(property);
    const entry = { property, document, terms: getIndexTerms(document, property) };
    this.entriesByProperty.set(property, entry);
    for (const term of entry.terms) addPosting(this.entriesByTerm, term, entry);
    for (const word of getVocabularyWords(document)) this.addVocabularyWord(word);
  }

  private removeEntriesExcept(retainedProperties: Set<T>): void {
    for (const [property, entry] of this.entriesByProperty) {
      if (retainedProperties.has(property)) continue;
      this.entriesByProperty.delete(property);
      for (const term of entry.terms) removePosting(this.entriesByTerm, term, entry);
    }
  }

  private addVocabularyWord(word: string): void {
    if (this.vocabulary.has(word)) return;
    this.vocabulary.add(word);
    for (const key of getTypoKeys(word)) addPosting(this.wordsByTypoKey, key, word);
  }

  private countPostings(terms: string[]): number {
    return terms.reduce((sum, term) => sum + (this.entriesByTerm.get(term)?.length ?? 0), 0);
  }

  private findEntries(filter: TermFilter): Entry<T>[] {
    const counts = filter.map((terms) => this.countPostings(terms));
    const rarestTerms = filter[counts.indexOf(Math.min(...counts))] ?? [];
    const entries = getPostingUnion(this.entriesByTerm, rarestTerms);
    return entries.filter((entry) => matchesFilter(entry, filter));
  }
}
