import type { Property } from '@whichdoor/core/api/properties';
import { QUESTIONS } from '@whichdoor/core/api/surveys';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { FeaturePicker } from '@/components/property/Features';
import { OfflineBanner } from '@/components/shell/OfflineBanner';
import { Button, ErrorNotice, ProgressBar, ScrollScreen, Text } from '@/components/ui';
import type { AsyncAction } from '@/hooks/useAsyncAction';
import type { Survey } from '@/hooks/useSurvey';
import { triggerHaptic } from '@/lib/haptics';
import { buildPropertyHref } from '@/lib/navigation';

import { QuestionCard } from './QuestionCard';

export const SURVEY_TITLE = 'Rate this property';

function SurveyProgress({ answeredCount }: { answeredCount: number }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-gutter pb-3">
      <View className="flex-1">
        <ProgressBar fraction={answeredCount / QUESTIONS.length} />
      </View>
      <Text variant="detail" color="muted">
        {answeredCount} of {QUESTIONS.length}
      </Text>
    </View>
  );
}

interface SurveyFormProps {
  property: Property;
  survey: Survey;
  submitSurvey: AsyncAction<[]>;
}

export function SurveyForm({ property, survey, submitSurvey }: SurveyFormProps): ReactNode {
  const { answers, featuresSeen } = survey.draft;
  const missingCount = answers.filter((answer) => answer === null).length;

  const [showsMissingAnswers, setShowsMissingAnswers] = useState(false);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const questionOffsets = useRef<number[]>([]);
  const animated = !useReducedMotion();

  function scrollToQuestion(index: number): void {
    scrollView.current?.scrollTo({ y: questionOffsets.current[index], animated });
  }

  function handleAnswer(index: number, value: number): void {
    triggerHaptic();
    // A first answer scrolls the next question into reach; changing an answer does not scroll.
    if (answers[index] === null && index > 0) scrollToQuestion(index - 1);
    survey.setAnswer(index, value);
  }

  function showMissingAnswers(): void {
    setShowsMissingAnswers(true);
    scrollToQuestion(answers.indexOf(null));
  }

  const footer = (
    <>
      <ErrorNotice error={submitSurvey.error} />
      {missingCount > 0 ? (
        <Button
          variant="secondary"
          label={`Answer ${missingCount} more to submit`}
          onPress={showMissingAnswers}
        />
      ) : (
        <Button label="Submit" isPending={submitSurvey.isPending} onPress={submitSurvey.execute} />
      )}
    </>
  );

  return (
    <ScrollScreen
      title={SURVEY_TITLE}
      fallbackHref={buildPropertyHref(property.id)}
      subheader={<SurveyProgress answeredCount={QUESTIONS.length - missingCount} />}
      footer={footer}
      scrollRef={scrollView}
    >
      <Text color="muted">{property.name}</Text>
      <OfflineBanner detail="Your answers are kept until you can submit." />
      {QUESTIONS.map((question, index) => (
        <QuestionCard
          key={question}
          question={question}
          answer={answers[index] ?? null}
          showsMissingAnswer={showsMissingAnswers && answers[index] === null}
          onAnswer={(value) => handleAnswer(index, value)}
          onLayout={({ nativeEvent }) => (questionOffsets.current[index] = nativeEvent.layout.y)}
        />
      ))}
      <Text role="heading" variant="strong">
        What did you see there? <Text color="muted">Optional</Text>
      </Text>
      <FeaturePicker selected={featuresSeen} onChange={survey.setFeatures} />
    </ScrollScreen>
  );
}
