import { QUESTIONS } from '@whichdoor/core/api/surveys';
import { FEATURES } from '@whichdoor/core/features';
import { EMPTY_TALLY, type Tally } from '@whichdoor/core/score';
import { and, count, eq, gt, inArray, min, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { properties } from '../db/schema/properties';
import { surveys, surveyTallies } from '../db/schema/surveys';
import { replaceRow } from '../db/upsert';

type Survey = typeof surveys.$inferSelect;
type TallyRow = typeof surveyTallies.$inferSelect;

const ANSWER_TOTALS = QUESTIONS.map(
  (_question, index) => sql`coalesce(sum(${surveys.answers}[${index + 1}]), 0)`,
);
const FEATURE_VOTES = FEATURES.map(
  (feature) =>
    sql`${feature}::text, count(*) filter (where ${feature} = any(${surveys.featuresSeen}))`,
);

/** Makes changes to these properties' surveys take turns. The fixed order avoids deadlocks. */
export async function holdTallies(transaction: Database, propertyIds: string[]): Promise<void> {
  await transaction
    .select({ id: properties.id })
    .from(properties)
    .where(inArray(properties.id, propertyIds))
    .orderBy(properties.id)
    .for('no key update');
}

/** Adds up the surveys that count now, for any number of properties in one statement. */
export async function recountSurveys(
  transaction: Database,
  propertyIds: string[],
  now: Date,
): Promise<TallyRow[]> {
  await holdTallies(transaction, propertyIds);
  const tallies = transaction
    .select({
      propertyId: properties.id,
      surveyCount: count(surveys.id).as('survey_count'),
      answerTotals: sql`array[${sql.join(ANSWER_TOTALS, sql`, `)}]`.as('answer_totals'),
      featureVotes: sql`jsonb_build_object(${sql.join(FEATURE_VOTES, sql`, `)})`.as('votes'),
      agesAt: min(surveys.countsUntil).as('ages_at'),
    })
    .from(properties)
    .leftJoin(
      surveys,
      and(eq(surveys.propertyId, properties.id), surveys.isLatest, gt(surveys.countsUntil, now)),
    )
    .where(inArray(properties.id, propertyIds))
    .groupBy(properties.id);
  return transaction
    .insert(surveyTallies)
    .select(tallies)
    .onConflictDoUpdate({ target: surveyTallies.propertyId, set: replaceRow(surveyTallies) })
    .returning();
}

function applySurvey(tally: Tally, { answers, featuresSeen }: Survey, sign: 1 | -1): Tally {
  const featureVotes = { ...tally.featureVotes };
  for (const feature of featuresSeen) featureVotes[feature] = (featureVotes[feature] ?? 0) + sign;
  return {
    surveyCount: tally.surveyCount + sign,
    answerTotals: tally.answerTotals.map((total, index) => total + sign * (answers[index] ?? 0)),
    featureVotes,
  };
}

/**
 * Adds `newSurvey` to its property's tally and subtracts `replacedSurvey`, without reading the
 * property's other surveys. The caller must hold the lock from `holdTallies`.
 */
export async function updateTally(
  transaction: Database,
  newSurvey: Survey,
  replacedSurvey: Survey | undefined,
): Promise<void> {
  const { propertyId, countsUntil } = newSurvey;
  const [storedTally] = await transaction
    .select()
    .from(surveyTallies)
    .where(eq(surveyTallies.propertyId, propertyId));

  let tally = applySurvey(storedTally ?? EMPTY_TALLY, newSurvey, 1);
  // A survey that expires before `agesAt` was already left out by the last recount.
  if (replacedSurvey && storedTally?.agesAt && replacedSurvey.countsUntil >= storedTally.agesAt) {
    tally = applySurvey(tally, replacedSurvey, -1);
  }
  await transaction
    .insert(surveyTallies)
    .values({ ...tally, propertyId, agesAt: countsUntil })
    .onConflictDoUpdate({
      target: surveyTallies.propertyId,
      // `agesAt` may now be earlier than the next expiry, which only causes an early recount.
      set: { ...tally, agesAt: sql`least(${surveyTallies.agesAt}, ${countsUntil})` },
    });
}
