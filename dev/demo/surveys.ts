import type { Feature } from '@whichdoor/core/features';
import { findOrCreateUser } from '@whichdoor/server/auth/users';
import type { ServerContext } from '@whichdoor/server/context';
import { surveys } from '@whichdoor/server/db/schema/surveys';
import { submitSurvey } from '@whichdoor/server/surveys/service';
import { eq } from 'drizzle-orm';

import { backdateContext } from './backdate';
import { findPropertyId, type PropertyKey } from './properties';

type SurveySummary = [surveyCount: number, questionAverages: number[], featuresSeen: Feature[]];

const SURVEY_SUMMARIES: Partial<Record<PropertyKey, SurveySummary>> = {
  oakRidge: [24, [4.5, 4.4, 4.6, 3.2, 4.8, 4.2], ['gate', 'package_lockers', 'elevator']],
  juniper: [11, [2.6, 3.8, 3.5, 3.4, 4.4, 2.2], ['gate', 'call_box', 'stairs_only']],
  mill: [14, [2.1, 1.8, 1.6, 2.6, 3.9, 2.2], ['gate', 'call_box', 'stairs_only']],
  heron: [17, [4.8, 4.7, 4.8, 4.3, 4.9, 4.4], ['elevator', 'package_room', 'loading_zone']],
  // One survey below the minimum count for a score.
  bluebonnet: [2, [3, 3, 3, 3, 3, 3], ['gate', 'leasing_office']],
  pecan: [6, [4.8, 4.2, 4.7, 4.2, 4.7, 2], ['visitor_parking', 'leasing_office']],
  twinCreeks: [9, [3.7, 2.6, 1.4, 3, 4.2, 2.1], ['gate', 'package_lockers']],
  solana: [5, [4.2, 4.4, 3.8, 3.6, 4.6, 3], ['gate', 'visitor_parking']],
  mockingbird: [4, [3, 3.5, 4, 2.5, 4.25, 3.5], ['call_box', 'elevator']],
  limestone: [7, [1.9, 1.7, 1.6, 1.9, 3.6, 1.6], ['gate', 'stairs_only']],
  agave: [3, [4, 3.3, 3.7, 3, 2, 3.3], ['leasing_office']],
  firefly: [5, [5, 4.6, 4.8, 4.6, 4.8, 3], ['visitor_parking']],
  copperline: [6, [1.3, 3, 2.7, 1.5, 1.7, 4.5], ['elevator', 'call_box', 'package_room']],
  lasPalomas: [4, [4, 3.75, 3.5, 3.25, 4.5, 2.5], ['gate', 'leasing_office']],
  redbud: [1, [4, 4, 5, 3, 5, 2], []],
  cypress: [
    8,
    [4.3, 4.1, 4.4, 2.9, 4.6, 4],
    ['elevator', 'package_lockers', 'gate', 'call_box', 'leasing_office', 'visitor_parking'],
  ],
  station: [3, [1.7, 4.3, 4.3, 2.3, 2.3, 5], ['elevator', 'loading_zone']],
};

const SURVEY_INTERVAL_DAYS = 13;

/** Returns an integer answer such that the answers of all `surveyCount` surveys have `average`. */
function calculateAnswer(average: number, surveyIndex: number, surveyCount: number): number {
  const answerSum = Math.round(average * surveyCount);
  return Math.floor((answerSum + surveyIndex) / surveyCount);
}

/** Submits the missing surveys of the property `key`, each as a different user. */
export async function seedSurveys(context: ServerContext, key: PropertyKey): Promise<void> {
  const summary = SURVEY_SUMMARIES[key];
  if (!summary) return;

  const [surveyCount, questionAverages, featuresSeen] = summary;
  const propertyId = await findPropertyId(context, key);
  const existingCount = await context.db.$count(surveys, eq(surveys.propertyId, propertyId));

  for (let index = existingCount; index < surveyCount; index++) {
    const backdatedContext = backdateContext(context, (surveyCount - index) * SURVEY_INTERVAL_DAYS);
    const email = `rater${index}@example.com`;
    const author = await findOrCreateUser(context.db, email, backdatedContext.clock.now());
    const answers = questionAverages.map((average) => calculateAnswer(average, index, surveyCount));
    await submitSurvey(backdatedContext, author, { propertyId, answers, featuresSeen });
  }
}
