import fc from 'fast-check';
import { expect, test } from 'vitest';

import { getDeletionKeys, isFuzzyPrefix, isWithinEditDistance } from './edit-distance';

fc.configureGlobal({ seed: 1, numRuns: 1000 });

/** The textbook recursive definition of optimal string alignment distance. */
function getReferenceDistance(source, target) {
  if (!source || !target) return source.length + target.length;
  if (source[0] === target[0]) return getReferenceDistance(source.slice(1), target.slice(1));
  const isTransposition = source[0] === target[1] && source[1] === target[0];
  const remainingDistance = Math.min(
    getReferenceDistance(source.slice(1), target),
    getReferenceDistance(source, target.slice(1)),
    getReferenceDistance(source.slice(1), target.slice(1)),
    isTransposition ? getReferenceDistance(source.slice(2), target.slice(2)) : Infinity,
  );
  return 1 + remainingDistance;
}

// A small alphabet makes near matches frequent.
const shortWord = fc.stringMatching(/^[abc]{0,6}$/);

test('isWithinEditDistance agrees with the reference implementation', () => {
  fc.assert(
    fc.property(shortWord, shortWord, fc.nat(2), (source, target, maxEdits) => {
      const expected = getReferenceDistance(source, target) <= maxEdits;
      expect(isWithinEditDistance(source, target, maxEdits)).toBe(expected);
    }),
  );
});

test('isFuzzyPrefix is true exactly when some prefix of the target is within maxEdits', () => {
  fc.assert(
    fc.property(shortWord, shortWord, fc.nat(1), (source, target, maxEdits) => {
      const prefixes = Array.from({ length: target.length + 1 }, (_, end) => target.slice(0, end));
      const expected = prefixes.some((prefix) => getReferenceDistance(source, prefix) <= maxEdits);
      expect(isFuzzyPrefix(source, target, maxEdits)).toBe(expected);
    }),
  );
});

test('a word shares a deletion key with each single-edit misspelling', () => {
  const longWord = fc.stringMatching(/^[a-y]{5,12}$/);
  fc.assert(
    fc.property(longWord, fc.nat(), fc.nat(3), (word, offset, editIndex) => {
      const index = offset % (word.length - 1);
      const [first, second] = word.slice(index);
      const edits = [second, second + first, `${first}z`, `${first}z${second}`];
      const misspelling = word.slice(0, index) + edits[editIndex] + word.slice(index + 2);

      const keys = getDeletionKeys(word, 7);
      const sharedKeys = getDeletionKeys(misspelling, 7).filter((key) => keys.includes(key));
      expect(sharedKeys).not.toEqual([]);
    }),
  );
});
