import type { Question } from '@whichdoor/core/api/surveys';

interface QuestionLabels {
  title: string;
  lowest: string;
  highest: string;
}

export const QUESTION_LABELS: Record<Question, QuestionLabels> = {
  parking: { title: 'Ease of parking', lowest: 'Nowhere to stop', highest: 'Easy to park' },
  signage: { title: 'Building signage', lowest: 'Missing', highest: 'Clear from the road' },
  numbering: { title: 'Unit numbering', lowest: 'Confusing', highest: 'Easy to follow' },
  access: { title: 'Gate and access', lowest: 'Hard to get in', highest: 'Straight in' },
  map: { title: 'Map accuracy', lowest: 'Wrong or missing', highest: 'Spot on' },
  elevator: {
    title: 'Elevator availability',
    lowest: 'Needed, but none',
    highest: 'Available or not needed',
  },
};
