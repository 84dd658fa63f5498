import { z } from 'zod';

import { NOTE_MAX_CHARACTERS } from '../limits';
import { freeText, idSchema, timeSchema } from './fields';

export const noteTextSchema = freeText('A note', NOTE_MAX_CHARACTERS).regex(
  /\S/,
  'Write something, or delete the note.',
);

export const noteInputSchema = z.object({ text: noteTextSchema, updatedAt: timeSchema });
export type NoteInput = z.infer<typeof noteInputSchema>;

export const noteDeletionSchema = z.object({ updatedAt: timeSchema.optional() });

export const noteSchema = z.object({
  id: idSchema,
  propertyId: idSchema,
  /** Empty once deleted. */
  text: z.string(),
  updatedAt: timeSchema,
  /** A deletion is kept, so that an older edit arriving later cannot bring the note back. */
  deleted: z.boolean(),
});
export type Note = z.infer<typeof noteSchema>;
