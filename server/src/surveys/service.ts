import type { User } from '@whichdoor/core/api/auth';
import type { Property } from '@whichdoor/core/api/properties';
import { refusal } from '@whichdoor/core/api/refusals';
import type { SurveyInput } from '@whichdoor/core/api/surveys';
import { nextSurveyTime } from '@whichdoor/core/survey-windows';

import { holdAccount } from '../auth/users';
import type { CatalogueContext } from '../context';
import { addSurvey, isAlreadyStored, selectLastSurveyTimes } from './queries';
import { holdTallies } from './tallies';
import { checkProperty, requireProperty } from '../properties/queries';

/** Gives the property, rescored. Sending the same id again changes nothing. */
export async function submitSurvey(
  context: CatalogueContext,
  user: User,
  input: SurveyInput,
): Promise<Property> {
  const { propertyId } = input;
  const now = context.clock.now();

  await context.db.transaction(async (transaction) => {
    await holdAccount(transaction, user.id);
    await checkProperty(transaction, propertyId, user);
    await holdTallies(transaction, [propertyId]);
    if (await isAlreadyStored(transaction, user.id, input)) return;

    const lastSurveyTimes = await selectLastSurveyTimes(transaction, user.id, [propertyId]);
    const retryAt = nextSurveyTime(lastSurveyTimes.get(propertyId), now);
    if (retryAt) throw refusal('surveyTooSoon', retryAt);
    await addSurvey(transaction, user.id, input, now);
  });
  return requireProperty(context, user, propertyId);
}
