import { parseInput } from '@whichdoor/core/api/errors';
import { refusal } from '@whichdoor/core/api/refusals';
import { residentSchema, resIdSchema } from '@whichdoor/core/api/residents';
import { surveyInputSchema } from '@whichdoor/core/api/surveys';
import { LOOKUPS_PER_ADDRESS } from '@whichdoor/core/rolling-limits';
import { nextSurveyTime } from '@whichdoor/core/survey-windows';

import { latestSurveys, presentProperty, requireProperty } from './catalogue';
import { fillWithNulls, holdAllowance, newId } from './state';

function presentResident(state, profile, viewer) {
  const home = state.properties.find(({ id }) => id === profile.propertyId);
  const property = home?.status === 'active' ? presentProperty(state, home, viewer) : undefined;
  return fillWithNulls(residentSchema, { ...profile, propertyId: property?.id, property });
}

export function propertyCalls({ state, user }) {
  function addSurvey({ id = newId(), featuresSeen = [], propertyId, answers }) {
    const earlier = state.surveys.find((survey) => survey.id === id);
    if (earlier?.userId === user.id && earlier.propertyId === propertyId) return;

    const submittedAt = state.clock.now();
    const last = latestSurveys(state, propertyId).get(user.id);
    const retryAt = nextSurveyTime(last?.submittedAt, submittedAt);
    if (retryAt) throw refusal('surveyTooSoon', retryAt);
    if (earlier) throw refusal('idTaken');
    state.surveys.push({ id, userId: user.id, propertyId, answers, featuresSeen, submittedAt });
  }

  return {
    getProperty: (id) => presentProperty(state, requireProperty(state, id, user), user),

    submitSurvey(input) {
      const survey = parseInput(surveyInputSchema, input);
      const property = requireProperty(state, survey.propertyId, user);
      addSurvey(survey);
      return presentProperty(state, property, user);
    },

    lookUpResident(typed) {
      const profile = state.residents.get(parseInput(resIdSchema, typed));
      const lookups = holdAllowance(state, LOOKUPS_PER_ADDRESS, user.authSubject);
      lookups.spend();
      return {
        resident: profile?.active ? presentResident(state, profile, user) : null,
        lookupsLeft: lookups.left - 1,
        nextLookupAt: lookups.left === 1 ? lookups.refillsAt.toISOString() : null,
      };
    },
  };
}
