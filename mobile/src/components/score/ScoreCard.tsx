import type { Property } from '@whichdoor/core/api/properties';
import { HIGHEST_ANSWER, QUESTIONS, type Question } from '@whichdoor/core/api/surveys';
import { SURVEY_LIFETIME_MONTHS, SURVEYS_FOR_A_SCORE } from '@whichdoor/core/limits';
import { answerToScore } from '@whichdoor/core/score';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, Icon, ProgressBar, Text } from '@/components/ui';
import { useSurveyLimitMessage } from '@/hooks/useSurvey';
import { formatCount } from '@/lib/format';
import { openPropertyScreen } from '@/lib/navigation';

import { getBandStyle } from './bands';
import { QUESTION_LABELS } from './questions';
import { ScoreRing } from './ScoreRing';

function QuestionBar({ question, average }: { question: Question; average: number }): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-2.5">
      <Text variant="detail" color="muted" className="w-[134px]">
        {QUESTION_LABELS[question].title}
      </Text>
      <View className="flex-1">
        <ProgressBar
          fraction={average / HIGHEST_ANSWER}
          color={getBandStyle(answerToScore(average)).color}
        />
      </View>
      <Text variant="label" className="min-w-6 text-right">
        {average.toFixed(1)}
      </Text>
    </View>
  );
}

function ScoreSummary({ score, surveyCount }: Pick<Property, 'score' | 'surveyCount'>): ReactNode {
  const band = score === null ? null : getBandStyle(score);
  const noun = surveyCount === 0 ? 'survey' : 'more survey';
  const surveyCountLabel = band
    ? `${formatCount(surveyCount, 'survey')}, last ${SURVEY_LIFETIME_MONTHS} months`
    : `${formatCount(SURVEYS_FOR_A_SCORE - surveyCount, noun)} needed`;

  return (
    <View className="flex-row items-center gap-3.5">
      {band ? (
        <ScoreRing score={score} size="large" />
      ) : (
        <View className="h-[78px] w-[78px] items-center justify-center rounded-full border-[7px] border-border">
          <Icon name="help" size={28} color="muted" />
        </View>
      )}
      <View className="flex-1">
        <Text role="heading" variant="strong">
          Delivery Friendly Score
        </Text>
        <Text variant="strong" color={band?.color ?? 'muted'}>
          {band?.label ?? 'Not yet rated'}
        </Text>
        <Text variant="detail" color="muted">
          {surveyCountLabel}
        </Text>
      </View>
    </View>
  );
}

export function ScoreCard({ property }: { property: Property }): ReactNode {
  const { id, score, surveyCount, questionAverages } = property;
  const limitMessage = useSurveyLimitMessage(property);

  return (
    <Card className="gap-3.5 p-3.5">
      <ScoreSummary score={score} surveyCount={surveyCount} />
      {questionAverages && (
        <View className="gap-2">
          {QUESTIONS.map((question, index) => (
            <QuestionBar
              key={question}
              question={question}
              average={questionAverages[index] ?? 0}
            />
          ))}
        </View>
      )}
      <Button
        variant="tinted"
        icon="clipboard-outline"
        label="Take survey"
        onPress={() => openPropertyScreen(id, 'survey')}
      />
      {limitMessage !== null && (
        <Text variant="detail" color="muted" className="text-center">
          {limitMessage}
        </Text>
      )}
    </Card>
  );
}
