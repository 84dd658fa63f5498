import { z } from 'zod';

import { COMMENT_MAX_CHARACTERS } from '../limits';
import {
  hasWholePositionOrNone,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  numberFromText,
  optionalText,
  requiredText,
  timeSchema,
  WHOLE_POSITION_RULE,
} from './fields';
import { propertyDetailsSchema, propertySummarySchema, type PropertyDetails } from './properties';

/** The text fields that travel with the photo. */
export const uploadInputSchema = z
  .object({
    id: idSchema.optional(),
    propertyId: idSchema.optional(),
    newName: optionalText('The name', 200),
    newAddress: optionalText('The address', 300),
    comment: optionalText('The comment', COMMENT_MAX_CHARACTERS),
    lat: numberFromText(latitudeSchema).optional(),
    lng: numberFromText(longitudeSchema).optional(),
  })
  .refine(hasWholePositionOrNone, WHOLE_POSITION_RULE)
  .refine(
    ({ propertyId, newName, newAddress }) =>
      propertyId ? !newName && !newAddress : newName && newAddress,
    'Pick a property, or give a new name and address.',
  );
export type UploadInput = z.infer<typeof uploadInputSchema>;

/** `queued_local`, the status before these, exists only on the phone. */
export const UPLOAD_STATUSES = ['pending', 'approved', 'rejected'] as const;

export const uploadSchema = z.object({
  id: idSchema,
  /** The property that the driver picked; after approval, the one that got the map. */
  propertyId: idSchema.nullable(),
  property: propertySummarySchema.nullable(),
  newName: z.string().nullable(),
  newAddress: z.string().nullable(),
  comment: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  imageUrl: z.string(),
  thumbUrl: z.string(),
  width: z.int(),
  height: z.int(),
  status: z.enum(UPLOAD_STATUSES),
  rejectReason: z.string().nullable(),
  /** The map that approval made, while it is up. */
  mapId: idSchema.nullable(),
  createdAt: timeSchema,
});
export type Upload = z.infer<typeof uploadSchema>;

export const pendingUploadsSchema = z.object({
  items: z.array(uploadSchema),
  nextCursor: z.string().optional(),
  total: z.int(),
});
export type PendingUploads = z.infer<typeof pendingUploadsSchema>;

export type Approval = { propertyId: string } | { newProperty: PropertyDetails };

export const approvalSchema = z
  .object({ propertyId: idSchema.optional(), newProperty: propertyDetailsSchema.optional() })
  .transform(({ propertyId, newProperty }, context): Approval => {
    if (propertyId && !newProperty) return { propertyId };
    if (newProperty && !propertyId) return { newProperty };
    context.addIssue('Pick a property, or describe a new one.');
    return z.NEVER;
  });

export const rejectionSchema = z.object({
  reason: requiredText('The reason', COMMENT_MAX_CHARACTERS),
});
