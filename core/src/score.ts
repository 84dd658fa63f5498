import type { Property } from './api/properties';
import { HIGHEST_ANSWER, LOWEST_ANSWER, QUESTIONS } from './api/surveys';
import { FEATURES, type Feature } from './features';
import { SURVEYS_FOR_A_SCORE } from './limits';

const POINTS_PER_STEP = 100 / (HIGHEST_ANSWER - LOWEST_ANSWER);
const VOTES_FOR_A_FEATURE = 2;
const EASY_FROM = 70;
const MIXED_FROM = 40;

/** The sums over a property's counting surveys. */
export interface Tally {
  surveyCount: number;
  /** One for each question. */
  answerTotals: number[];
  featureVotes: Partial<Record<Feature, number>>;
}

export const EMPTY_TALLY: Tally = {
  surveyCount: 0,
  answerTotals: QUESTIONS.map(() => 0),
  featureVotes: {},
};

export type ScoreBand = 'easy' | 'mixed' | 'hard';

export function scoreBand(score: number): ScoreBand {
  if (score >= EASY_FROM) return 'easy';
  return score >= MIXED_FROM ? 'mixed' : 'hard';
}

/** Puts an answer, or an average of answers, on the scale of 0 to 100. It does not round. */
export function answerToScore(average: number): number {
  return (average - LOWEST_ANSWER) * POINTS_PER_STEP;
}

function scoreOf({ surveyCount, answerTotals }: Tally): number | null {
  if (surveyCount < SURVEYS_FOR_A_SCORE) return null;
  const answerCount = surveyCount * QUESTIONS.length;
  const total = answerTotals.reduce((sum, questionTotal) => sum + questionTotal, 0);
  // Whole numbers until the one division, so that an exact half is exact and rounds up.
  const points = (total - answerCount * LOWEST_ANSWER) * POINTS_PER_STEP;
  return Math.round(points / answerCount);
}

export function questionAveragesOf({ surveyCount, answerTotals }: Tally): number[] | null {
  if (surveyCount < SURVEYS_FOR_A_SCORE) return null;
  return answerTotals.map((total) => total / surveyCount);
}

/** What a property shows of its surveys, wherever it is listed. */
export function ratingOf(
  tally: Tally,
  moderatorFeatures: Feature[],
): Pick<Property, 'score' | 'surveyCount' | 'features'> {
  const isListed = (feature: Feature): boolean =>
    moderatorFeatures.includes(feature) ||
    (tally.featureVotes[feature] ?? 0) >= VOTES_FOR_A_FEATURE;
  return {
    score: scoreOf(tally),
    surveyCount: tally.surveyCount,
    features: FEATURES.filter(isListed),
  };
}
