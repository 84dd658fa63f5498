/**
 * Whether `typed` is within so many slips of `word`: letters added, dropped, changed or swapped.
 * With `orItsStart`, the word may go on.
 */
export function isWithinTypos(
  typed: string,
  word: string,
  typos: number,
  orItsStart = false,
): boolean {
  const surplus = typed.length - word.length;
  if (surplus > typos || (-surplus > typos && !orItsStart)) return false;

  function agrees(i: number, j: number, left: number): boolean {
    if (i < typed.length && typed[i] === word[j]) return agrees(i + 1, j + 1, left);
    if (i === typed.length) return orItsStart || word.length - j <= left;
    if (left === 0) return false;
    const isSwap = typed[i] === word[j + 1] && typed[i + 1] === word[j];
    return (
      agrees(i + 1, j + 1, left - 1) ||
      agrees(i + 1, j, left - 1) ||
      agrees(i, j + 1, left - 1) ||
      (isSwap && agrees(i + 2, j + 2, left - 1))
    );
  }
  return agrees(0, 0, typos);
}

/**
 * A word's first letters, whole and with each one dropped. Two words with at most one typo in
 * those letters share a key, so an index of keys finds what a misspelling may have meant.
 */
export function typoKeysOf(word: string, letters: number): string[] {
  const start = Array.from(word).slice(0, letters);
  const shortened = start.map((_, dropped) => start.filter((__, index) => index !== dropped));
  return [start, ...shortened.filter((key) => key.length >= 3)].map((key) => key.join(''));
}
