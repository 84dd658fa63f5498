import { z } from 'zod';

import { featureListSchema } from '../features';
import type { User } from './auth';
import { idSchema, latitudeSchema, longitudeSchema, requiredText, timeSchema } from './fields';
import { mapImageSchema, propertyMapSchema } from './maps';

export const PROPERTY_STATUSES = ['active', 'hidden'] as const;

/** What a moderator or an import supplies. */
export const propertyDetailsSchema = z.object({
  name: requiredText('The name', 200),
  street: requiredText('The street', 200),
  city: requiredText('The city', 100),
  region: requiredText('The state', 50),
  postalCode: requiredText('The ZIP code', 12),
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type PropertyDetails = z.infer<typeof propertyDetailsSchema>;

export const propertyChangesSchema = propertyDetailsSchema
  .extend({ features: featureListSchema, status: z.enum(PROPERTY_STATUSES) })
  .partial();
export type PropertyChanges = z.infer<typeof propertyChangesSchema>;

/** Enough for a card, and for the first paint of Property Detail. */
export const propertySummarySchema = propertyDetailsSchema.extend({
  id: idSchema,
  placeId: z.string().nullable(),
  features: featureListSchema,
  score: z.int().nullable(),
  surveyCount: z.int(),
  status: z.enum(PROPERTY_STATUSES),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  hasMap: z.boolean(),
  thumbUrl: z.string().nullable(),
  currentMap: mapImageSchema.nullable(),
});
export type PropertySummary = z.infer<typeof propertySummarySchema>;

export const propertySchema = propertySummarySchema.extend({
  /** The current map first, then newest to oldest. */
  maps: z.array(propertyMapSchema),
  /** The part of `features` that a moderator set. */
  moderatorFeatures: featureListSchema,
  questionAverages: z.array(z.number()).nullable(),
  /** When the caller may rate this property again, or null if they may now. */
  nextSurveyAt: timeSchema.nullable(),
});
export type Property = z.infer<typeof propertySchema>;

export function isVisibleTo(viewer: User, { status }: Pick<Property, 'status'>): boolean {
  return status === 'active' || viewer.role === 'moderator';
}
