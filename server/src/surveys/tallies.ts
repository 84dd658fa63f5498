import { QUESTIONS } from '@whichdoor/core/api/surveys';
import { FEATURES } from '@whichdoor/core/features';
import { and, count, eq, gt, inArray, min, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { properties } from '../db/schema/properties';
import { surveys, surveyTallies } from '../db/schema/surveys';
import { replaceRow } from '../db/upsert';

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
): Promise<void> {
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
  await transaction
    .insert(surveyTallies)
    .select(tallies)
    .onConflictDoUpdate({ target: surveyTallies.propertyId, set: replaceRow(surveyTallies) });
}
