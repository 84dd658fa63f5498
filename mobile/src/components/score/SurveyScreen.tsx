import type { Property } from '@whichdoor/core/api/properties';
import type { ReactNode } from 'react';

import { Button, EmptyState, ScrollScreen } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSurvey, useSurveyLimitMessage } from '@/hooks/useSurvey';
import { triggerHaptic } from '@/lib/haptics';
import { buildPropertyHref, goBack } from '@/lib/navigation';
import { showToast } from '@/store/toast';

import { SURVEY_TITLE, SurveyForm } from './SurveyForm';

export function SurveyScreen({ property }: { property: Property }): ReactNode {
  const survey = useSurvey(property);
  const limitMessage = useSurveyLimitMessage(property);
  const detailHref = buildPropertyHref(property.id);

  const submitSurvey = useAsyncAction(async () => {
    await survey.submitSurvey();
    triggerHaptic();
    showToast({ message: 'Thanks! Your rating helps the next driver.' });
    goBack(detailHref);
  });

  // A submission sets `nextSurveyAt`; the form must stay visible during the exit transition.
  if (limitMessage === null || survey.isSubmitted) {
    return <SurveyForm property={property} survey={survey} submitSurvey={submitSurvey} />;
  }
  return (
    <ScrollScreen title={SURVEY_TITLE} fallbackHref={detailHref}>
      <EmptyState
        icon="calendar-outline"
        title="You've already rated this property"
        message={limitMessage}
      >
        <Button label="Back to the property" onPress={() => goBack(detailHref)} />
      </EmptyState>
    </ScrollScreen>
  );
}
