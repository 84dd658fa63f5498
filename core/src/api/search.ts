import { z } from 'zod';

import { SEARCH_MAX_CHARACTERS } from '../limits';
import {
  freeText,
  hasWholePositionOrNone,
  latitudeSchema,
  longitudeSchema,
  numberFromText,
  WHOLE_POSITION_RULE,
} from './fields';
import { propertySummarySchema } from './properties';

/** With no text it lists the nearest properties; with no position either, the newly mapped. */
export const searchRequestSchema = z
  .object({
    q: freeText('The search', SEARCH_MAX_CHARACTERS).optional(),
    lat: numberFromText(latitudeSchema).optional(),
    lng: numberFromText(longitudeSchema).optional(),
    cursor: freeText('The cursor', 200).optional(),
  })
  .refine(hasWholePositionOrNone, WHOLE_POSITION_RULE);
export type SearchRequest = z.infer<typeof searchRequestSchema>;

export const searchResultSchema = propertySummarySchema.extend({
  distanceMeters: z.number().nullable(),
  match: z.enum(['full', 'close']),
});
export type SearchResult = z.infer<typeof searchResultSchema>;
