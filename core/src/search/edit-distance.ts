const MIN_DELETION_KEY_LENGTH = 3;

interface Comparison {
  source: string;
  target: string;
  allowsPrefix: boolean;
}

function matchesFrom(
  comparison: Comparison,
  sourceStart: number,
  targetStart: number,
  maxEdits: number,
): boolean {
  const { source, target, allowsPrefix } = comparison;
  let i = sourceStart;
  let j = targetStart;
  while (i < source.length && source[i] === target[j]) {
    i += 1;
    j += 1;
  }
  if (i === source.length) return allowsPrefix || target.length - j <= maxEdits;
  if (maxEdits === 0) return false;

  const isTransposition = source[i] === target[j + 1] && source[i + 1] === target[j];
  return (
    matchesFrom(comparison, i + 1, j + 1, maxEdits - 1) ||
    matchesFrom(comparison, i + 1, j, maxEdits - 1) ||
    matchesFrom(comparison, i, j + 1, maxEdits - 1) ||
    (isTransposition && matchesFrom(comparison, i + 2, j + 2, maxEdits - 1))
  );
}

/** An edit is an insertion, a deletion, a substitution or a transposition of adjacent characters. */
export function isWithinEditDistance(source: string, target: string, maxEdits: number): boolean {
  if (Math.abs(source.length - target.length) > maxEdits) return false;
  return matchesFrom({ source, target, allowsPrefix: false }, 0, 0, maxEdits);
}

/** Whether `source` is within `maxEdits` of some prefix of `target`. */
export function isFuzzyPrefix(source: string, target: string, maxEdits: number): boolean {
  if (source.length - target.length > maxEdits) return false;
  return matchesFrom({ source, target, allowsPrefix: true }, 0, 0, maxEdits);
}

/**
 * Returns the first `prefixLength` characters of `word` and their single-character deletions.
 * Two words within one edit of each other share a key (the symmetric delete algorithm).
 */
export function getDeletionKeys(word: string, prefixLength: number): string[] {
  const characters = Array.from(word).slice(0, prefixLength);
  const prefix = characters.join('');
  if (characters.length <= MIN_DELETION_KEY_LENGTH) return [prefix];

  const keys = [prefix];
  let offset = 0;
  for (const character of characters) {
    keys.push(prefix.slice(0, offset) + prefix.slice(offset + character.length));
    offset += character.length;
  }
  return keys;
}
