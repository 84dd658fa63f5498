import { z } from 'zod';

import { timeSchema } from './fields';
import { propertySchema } from './properties';

export const favoriteInputSchema = z.object({ lastOpenedAt: timeSchema.optional() });
export type FavoriteInput = z.infer<typeof favoriteInputSchema>;

export const favoriteSchema = propertySchema.extend({
  addedAt: timeSchema,
  lastOpenedAt: timeSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;
