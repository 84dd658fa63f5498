import { expect, test } from 'vitest';

import { ratingOf, scoreBand } from './score';

test.each([
  [0, 'hard'],
  [39, 'hard'],
  [40, 'mixed'],
  [69, 'mixed'],
  [70, 'easy'],
  [100, 'easy'],
])('a score of %i is in the %s band', (score, expectedBand) => {
  expect(scoreBand(score)).toBe(expectedBand);
});

test('every possible total of 3 to 100 surveys rounds as integer arithmetic does', () => {
  const mismatches = [];
  for (let surveyCount = 3; surveyCount <= 100; surveyCount++) {
    const answerCount = 6 * surveyCount;
    for (let total = answerCount; total <= 5 * answerCount; total++) {
      const tally = { surveyCount, answerTotals: [total, 0, 0, 0, 0, 0], featureVotes: {} };
      const { score } = ratingOf(tally, []);
      const expected = BigInt(50 * (total - answerCount) + answerCount) / BigInt(2 * answerCount);
      if (score !== Number(expected)) mismatches.push({ surveyCount, total, score });
    }
  }
  expect(mismatches).toEqual([]);
});
