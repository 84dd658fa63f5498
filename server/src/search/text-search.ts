/** PostgreSQL's tsquery, as text. Terms go in quoted, so no parser or stemmer touches them. */
export type Condition = string;

function quote(term: string): string {
  return `'${term.replace(/['\\]/g, '$&$&')}'`;
}

export function toVector(terms: string[]): string {
  return [...new Set(terms)].map(quote).join(' ');
}

/** No entry has this term. */
export const NOTHING: Condition = quote('!');

export function anyOf(conditions: Condition[]): Condition {
  const possible = new Set(conditions.filter((condition) => condition !== NOTHING));
  return possible.size > 0 ? `(${[...possible].join('|')})` : NOTHING;
}

export function anyTerm(terms: string[]): Condition {
  return anyOf(terms.map(quote));
}

/** With nothing asked, nothing is found. */
export function allOf(conditions: Condition[]): Condition {
  if (conditions.length === 0 || conditions.includes(NOTHING)) return NOTHING;
  return `(${[...new Set(conditions)].join('&')})`;
}
