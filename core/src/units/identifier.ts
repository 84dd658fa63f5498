/** An integer, or a sequence of uppercase letters. */
export type Token = number | string;

/** A normalized unit or building name: "a-0101" and "A101" are both ['A', 101]. */
export type Identifier = Token[];

export const TOKEN_PATTERN = /\d+|\p{L}+|½/gu;

export function parseToken(text: string): Token {
  return /^\d/.test(text) ? Number(text) : text.toUpperCase();
}

export function parseIdentifier(text: string): Identifier {
  return (text.match(TOKEN_PATTERN) ?? []).map(parseToken);
}

export function isNumber(token: Token | undefined): token is number {
  return typeof token === 'number';
}

export function isLetter(token: Token | undefined): boolean {
  return typeof token === 'string' && /^[A-Z]$/.test(token);
}

export function hasPrefix(identifier: Identifier, prefix: Identifier): boolean {
  return prefix.length > 0 && prefix.every((token, index) => token === identifier[index]);
}

/** An empty identifier equals nothing, not even another empty one. */
export function isSameIdentifier(left: Identifier, right: Identifier): boolean {
  return left.length === right.length && hasPrefix(left, right);
}

/** Returns `to` minus `from`, or NaN if the tokens are not comparable, such as 4 and B. */
export function getTokenOffset(from: Token | undefined, to: Token | undefined): number {
  if (isNumber(from) && isNumber(to)) return to - from;
  if (isLetter(from) && isLetter(to)) return String(to).charCodeAt(0) - String(from).charCodeAt(0);
  return from === to ? 0 : NaN;
}

/** Returns the offset of each token, or null if the identifiers differ in format. */
export function getTokenOffsets(from: Identifier, to: Identifier): number[] | null {
  const offsets = to.map((token, index) => getTokenOffset(from[index], token));
  return from.length === to.length && !offsets.includes(NaN) ? offsets : null;
}
