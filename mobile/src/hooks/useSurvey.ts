import type { Property } from '@whichdoor/core/api/properties';
import { QUESTIONS } from '@whichdoor/core/api/surveys';
import type { Feature } from '@whichdoor/core/features';
import { SURVEY_INTERVAL_DAYS } from '@whichdoor/core/limits';
import { differenceInDays } from 'date-fns/differenceInDays';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { hasErrorCode } from '@/lib/api/failures';
import { getLatestProperty, refreshProperty, updatePropertyCaches } from '@/lib/api/properties';
import { formatDateTime } from '@/lib/format';
import type { SurveyDraft } from '@/lib/offline/schemas';
import { showErrorToast } from '@/store/toast';

import { useAccount, useServerTime } from './useAccount';

/** Returns the message with the next allowed date, or null when a survey is allowed now. */
export function useSurveyLimitMessage({ nextSurveyAt }: Property): string | null {
  const now = useServerTime();
  if (!nextSurveyAt || Date.parse(nextSurveyAt) <= now) return null;
  return `You can rate it again on ${formatDateTime(nextSurveyAt)}.`;
}

function getInitialDraft(storedDraft: SurveyDraft | undefined, now: number): SurveyDraft {
  // An expired draft's `id` may already be stored on the server, which would ignore a new survey.
  if (storedDraft && differenceInDays(now, storedDraft.startedAt) < SURVEY_INTERVAL_DAYS) {
    return storedDraft;
  }
  return { id: randomUUID(), startedAt: now, answers: QUESTIONS.map(() => null), featuresSeen: [] };
}

export interface Survey {
  draft: SurveyDraft;
  isSubmitted: boolean;
  setAnswer(questionIndex: number, answer: number): void;
  setFeatures(featuresSeen: Feature[]): void;
  submitSurvey(): Promise<void>;
}

export function useSurvey(property: Property): Survey {
  const account = useAccount();
  const { surveyDrafts } = account.localData;
  const [draft, setDraft] = useState(() =>
    getInitialDraft(surveyDrafts.get(property.id), account.getServerTime()),
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  function updateDraft(changes: Partial<SurveyDraft>): void {
    const updatedDraft = { ...draft, ...changes };
    setDraft(updatedDraft);
    surveyDrafts.set(property.id, updatedDraft).catch(showErrorToast);
  }

  function setAnswer(questionIndex: number, answer: number): void {
    const answers = [...draft.answers];
    answers[questionIndex] = answer;
    updateDraft({ answers });
  }

  async function submitSurvey(): Promise<void> {
    const { id, featuresSeen } = draft;
    const answers = draft.answers.filter((answer) => answer !== null);
    try {
      const rescored = await account.api.submitSurvey({
        id,
        propertyId: property.id,
        answers,
        featuresSeen,
      });
      await surveyDrafts.delete(property.id);
      setIsSubmitted(true);
      updatePropertyCaches(account, rescored);
    } catch (error) {
      if (hasErrorCode(error, 'survey_limit') && error.retryAt) {
        await surveyDrafts.delete(property.id);
        const latestProperty = getLatestProperty(account, property.id);
        const nextSurveyAt = error.retryAt.toISOString();
        if (latestProperty) updatePropertyCaches(account, { ...latestProperty, nextSurveyAt });
        // The cached copy missed the earlier survey, so its other fields may be stale too.
        void refreshProperty(account, property.id);
      }
      throw error;
    }
  }

  return {
    draft,
    isSubmitted,
    setAnswer,
    setFeatures: (featuresSeen) => updateDraft({ featuresSeen }),
    submitSurvey,
  };
}
