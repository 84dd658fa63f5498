import { HIGHEST_ANSWER, LOWEST_ANSWER, type Question } from '@whichdoor/core/api/surveys';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Card, Tag, ScalingPressable, Text } from '@/components/ui';

import { QUESTION_LABELS } from './questions';

const ANSWER_VALUES = Array.from({ length: HIGHEST_ANSWER }, (_, index) => LOWEST_ANSWER + index);

interface QuestionCardProps extends Pick<ViewProps, 'onLayout'> {
  question: Question;
  answer: number | null;
  showsMissingAnswer: boolean;
  onAnswer: (answer: number) => void;
}

export function QuestionCard({
  question,
  answer,
  showsMissingAnswer,
  onAnswer,
  onLayout,
}: QuestionCardProps): ReactNode {
  const { title, lowest, highest } = QUESTION_LABELS[question];
  const endpointLabels: Record<number, string> = {
    [LOWEST_ANSWER]: lowest,
    [HIGHEST_ANSWER]: highest,
  };

  return (
    <Card className="gap-2.5 p-3.5" onLayout={onLayout}>
      <View className="min-h-[22px] flex-row justify-between gap-2">
        <Text variant="strong" className="shrink">
          {title}
        </Text>
        {showsMissingAnswer && <Tag tone="warning" label="Not answered" />}
      </View>
      <View role="radiogroup" aria-label={title} className="-mx-[3px] flex-row">
        {ANSWER_VALUES.map((value) => (
          <ScalingPressable
            key={value}
            role="radio"
            aria-checked={value === answer}
            aria-label={[value, endpointLabels[value]].filter(Boolean).join(', ')}
            containerClassName="flex-1 px-[3px]"
            className={clsx(
              'min-h-[52px] items-center justify-center rounded-control',
              value === answer ? 'bg-accent' : 'bg-fill',
            )}
            onPress={() => onAnswer(value)}
          >
            <Text variant="section" color={value === answer ? 'on-accent' : 'foreground'}>
              {value}
            </Text>
          </ScalingPressable>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between gap-4">
        <Text variant="caption" color="muted" className="shrink">
          {lowest}
        </Text>
        <Text variant="caption" color="muted" className="shrink text-right">
          {highest}
        </Text>
      </View>
    </Card>
  );
}
