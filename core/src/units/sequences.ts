import {
  getTokenOffsets,
  isLetter,
  isNumber,
  parseIdentifier,
  parseToken,
  TOKEN_PATTERN,
} from './identifier';

function applyOffset(tokenText: string, offset: number): string | null {
  if (offset === 0) return tokenText;
  const token = parseToken(tokenText);
  if (isNumber(token)) {
    const paddedLength = tokenText.startsWith('0') ? tokenText.length : 0;
    return token + offset > 0 ? String(token + offset).padStart(paddedLength, '0') : null;
  }
  const letter = String.fromCharCode(token.charCodeAt(0) + offset);
  return isLetter(letter) ? letter : null;
}

/** Adds `offsets` to the tokens of `text`, preserving its format. Null below 1 or outside A-Z. */
export function applyOffsets(text: string, offsets: number[]): string | null {
  const tokenTexts = text.match(TOKEN_PATTERN) ?? [];
  const replacements = tokenTexts.map((token, index) => applyOffset(token, offsets[index] ?? 0));
  if (replacements.includes(null)) return null;
  return text.replace(TOKEN_PATTERN, () => replacements.shift() ?? '');
}

/** Returns the offsets between the last two `names`, or null if they differ in format. */
export function getLastOffsets(names: string[]): number[] | null {
  return getTokenOffsets(parseIdentifier(names.at(-2) ?? ''), parseIdentifier(names.at(-1) ?? ''));
}

function incrementName(name: string): string | null {
  const tokens = parseIdentifier(name);
  const counterIndex = tokens.map((token) => isNumber(token) || isLetter(token)).lastIndexOf(true);
  const offsets = tokens.map((_, index) => (index === counterIndex ? 1 : 0));
  return counterIndex < 0 ? null : applyOffsets(name, offsets);
}

/** Continues "1, 2", "2, 4", "9, 8", "A, B" or "North 1". One skipped number is not a stride. */
export function predictNextName(names: string[]): string | null {
  const lastName = names.at(-1) ?? '';
  const offsets = getLastOffsets(names) ?? [];
  const previousOffsets = getLastOffsets(names.slice(0, -1)) ?? offsets;
  const changedTokenCount = offsets.filter((offset) => offset !== 0).length;
  const isRegular = offsets.every(
    (offset, index) => offset === previousOffsets[index] || offset === -1,
  );
  return changedTokenCount === 1 && isRegular
    ? applyOffsets(lastName, offsets)
    : incrementName(lastName);
}
