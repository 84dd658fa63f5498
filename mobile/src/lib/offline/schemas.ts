import { userSchema } from '@whichdoor/core/api/auth';
import { idSchema } from '@whichdoor/core/api/fields';
import { propertySummarySchema } from '@whichdoor/core/api/properties';
import { answerSchema, QUESTIONS } from '@whichdoor/core/api/surveys';
import { uploadInputSchema } from '@whichdoor/core/api/uploads';
import { featureListSchema } from '@whichdoor/core/features';
import { z } from 'zod';

/**
 * Part of every storage key and directory name. An incompatible change to these schemas requires
 * a new version and a migration. Timestamps are Unix epoch milliseconds.
 */
export const FORMAT_VERSION = 1;

export const profileSchema = z.object({
  user: userSchema,
  /** Null until the first entitlement check completes. */
  hasPro: z.boolean().nullable(),
  /** Server time minus device time. */
  clockOffsetMs: z.number(),
  supportEmail: z.string().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const localFavoriteSchema = z.object({
  /** False for a deletion that has not been synced. */
  isFavorite: z.boolean(),
  lastOpenedAt: z.number(),
  /** The most significant field that has not been synced. */
  dirtyField: z.enum(['isFavorite', 'lastOpenedAt']).nullable(),
});
export type LocalFavorite = z.infer<typeof localFavoriteSchema>;

export const localNoteSchema = z.object({
  /** Empty for a deleted note. */
  text: z.string(),
  updatedAt: z.number(),
  /** Uncorrected device time of an edit that has not been synced. */
  dirtySince: z.number().nullable(),
});
export type LocalNote = z.infer<typeof localNoteSchema>;

/** An edit that the server did not accept, retained until the user dismisses it. */
export const noteConflictSchema = z.object({ text: z.string(), reason: z.string() });
export type NoteConflict = z.infer<typeof noteConflictSchema>;

export const surveyDraftSchema = z.object({
  id: idSchema,
  startedAt: z.number(),
  answers: z.array(answerSchema.nullable()).length(QUESTIONS.length),
  featuresSeen: featureListSchema,
});
export type SurveyDraft = z.infer<typeof surveyDraftSchema>;

const photoSchema = z.object({ fileName: z.string(), width: z.number(), height: z.number() });
export type Photo = z.infer<typeof photoSchema>;

const newPropertyDraftSchema = z.object({
  name: z.string(),
  address: z.string(),
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});
export type NewPropertyDraft = z.infer<typeof newPropertyDraftSchema>;

export const EMPTY_NEW_PROPERTY: NewPropertyDraft = { name: '', address: '', position: null };

export const uploadDraftSchema = z.object({
  property: propertySummarySchema.nullable(),
  newProperty: newPropertyDraftSchema.nullable(),
  photo: photoSchema.nullable(),
  comment: z.string(),
});
export type UploadDraft = z.infer<typeof uploadDraftSchema>;

export const EMPTY_UPLOAD_DRAFT: UploadDraft = {
  property: null,
  newProperty: null,
  photo: null,
  comment: '',
};

export const queuedUploadSchema = z.object({
  input: uploadInputSchema,
  name: z.string(),
  address: z.string(),
  photo: photoSchema,
  createdAt: z.number(),
  /** Set after an `upload_limit` response. */
  retryAt: z.number().nullable(),
  /** The message of an error that a retry cannot fix. */
  permanentError: z.string().nullable(),
});
export type QueuedUpload = z.infer<typeof queuedUploadSchema>;
