import type { TermFilter } from '@whichdoor/core/search/retrieval/filters';

/** A quoted lexeme is taken literally: PostgreSQL applies no parser, stemmer or operator to it. */
function quoteLexeme(term: string): string {
  return `'${term.replace(/['\\]/g, '$&$&')}'`;
}

export function toTsvector(terms: Iterable<string>): string {
  return Array.from(terms, quoteLexeme).join(' ');
}

/** `filter` must be satisfiable. */
export function toTsquery(filter: TermFilter): string {
  const clauses = filter.map((terms) => `(${Array.from(new Set(terms), quoteLexeme).join('|')})`);
  return [...new Set(clauses)].join('&');
}
