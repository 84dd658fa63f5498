import { z } from 'zod';

import { featureListSchema } from '../features';
import { idSchema } from './fields';

/** In the order of a survey's `answers` and a property's `questionAverages`. */
export const QUESTIONS = ['parking', 'signage', 'numbering', 'access', 'map', 'elevator'] as const;
export type Question = (typeof QUESTIONS)[number];

export const LOWEST_ANSWER = 1;
export const HIGHEST_ANSWER = 5;

export const answerSchema = z
  .int(`Each answer is a whole number from ${LOWEST_ANSWER} to ${HIGHEST_ANSWER}.`)
  .min(LOWEST_ANSWER)
  .max(HIGHEST_ANSWER);

export const surveyInputSchema = z.object({
  id: idSchema.optional(),
  propertyId: idSchema,
  answers: z.array(answerSchema).length(QUESTIONS.length, 'Answer all six questions.'),
  featuresSeen: featureListSchema.optional(),
});
export type SurveyInput = z.infer<typeof surveyInputSchema>;
