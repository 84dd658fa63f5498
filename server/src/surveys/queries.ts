import { refusal } from '@whichdoor/core/api/refusals';
import type { SurveyInput } from '@whichdoor/core/api/surveys';
import { surveyCountsUntil } from '@whichdoor/core/survey-windows';
import { and, eq, inArray, type SQL } from 'drizzle-orm';

import { recountSurveys, updateTally } from './tallies';
import type { Database } from '../db/database';
import { surveys } from '../db/schema/surveys';

function latestBy(userId: string, propertyIds: string[]): SQL | undefined {
  return and(
    eq(surveys.userId, userId),
    inArray(surveys.propertyId, propertyIds),
    surveys.isLatest,
  );
}

export async function selectLastSurveyTimes(
  db: Database,
  userId: string,
  propertyIds: string[],
): Promise<Map<string, Date>> {
  const rows = await db
    .select({ propertyId: surveys.propertyId, submittedAt: surveys.submittedAt })
    .from(surveys)
    .where(latestBy(userId, propertyIds));
  return new Map(rows.map((row) => [row.propertyId, row.submittedAt]));
}

export async function isAlreadyStored(
  db: Database,
  userId: string,
  { id, propertyId }: SurveyInput,
): Promise<boolean> {
  if (!id) return false;
  const same = and(
    eq(surveys.id, id),
    eq(surveys.userId, userId),
    eq(surveys.propertyId, propertyId),
  );
  return (await db.$count(surveys, same)) > 0;
}

/** Stores a survey in place of its author's last one, and rescores the property. */
export async function addSurvey(
  transaction: Database,
  userId: string,
  input: SurveyInput,
  now: Date,
): Promise<void> {
  const [replacedSurvey] = await transaction
    .update(surveys)
    .set({ isLatest: false })
    .where(latestBy(userId, [input.propertyId]))
    .returning();
  const [newSurvey] = await transaction
    .insert(surveys)
    .values({ ...input, userId, submittedAt: now, countsUntil: surveyCountsUntil(now) })
    .onConflictDoNothing({ target: surveys.id })
    .returning();
  if (!newSurvey) throw refusal('idTaken');
  await updateTally(transaction, newSurvey, replacedSurvey);
}

/** Deletes a user's surveys, and rescores the properties that they rated. */
export async function deleteSurveysBy(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const deleted = await transaction
    .delete(surveys)
    .where(eq(surveys.userId, userId))
    .returning({ propertyId: surveys.propertyId });
  const propertyIds = new Set(deleted.map((survey) => survey.propertyId));
  await recountSurveys(transaction, [...propertyIds], now);
}
