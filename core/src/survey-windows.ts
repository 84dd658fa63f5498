import { utc } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import { SURVEY_INTERVAL_DAYS, SURVEY_LIFETIME_MONTHS } from './limits';

/** The first instant at which a survey no longer counts. One from 29 February ends on the 28th. */
export function surveyCountsUntil(submittedAt: Date): Date {
  return new Date(addMonths(submittedAt, SURVEY_LIFETIME_MONTHS, { in: utc }));
}

/** When its author may rate the property again, or null if they may now. */
export function nextSurveyTime(lastSubmittedAt: Date | undefined, now: Date): Date | null {
  if (!lastSubmittedAt) return null;
  const next = new Date(addDays(lastSubmittedAt, SURVEY_INTERVAL_DAYS, { in: utc }));
  return next > now ? next : null;
}
