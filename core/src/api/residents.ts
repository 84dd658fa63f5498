import { z } from 'zod';

import { RES_ID_MAX_LENGTH, RES_ID_MIN_LENGTH } from '../limits';
import { phoneSchema } from '../phone';
import { idSchema, optionalText, requiredText } from './fields';
import { propertySchema } from './properties';

const LENGTH_RULE = `A ResID has ${RES_ID_MIN_LENGTH} to ${RES_ID_MAX_LENGTH} letters and digits.`;
const SPACES_AND_DASHES = /[\s\u200B\u2010-\u2015\u2212-]/g;

/** Drops the spaces and dashes that come with a paste, and capitalises. */
export function tidyResId(text: string): string {
  // ASCII only: upper-casing "ß" would turn a malformed ID into somebody's "SS".
  return text.replace(SPACES_AND_DASHES, '').replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

export const resIdSchema = z
  .string(LENGTH_RULE)
  .overwrite(tidyResId)
  .regex(/^[A-Z0-9]*$/, 'A ResID has only letters and digits.')
  .min(RES_ID_MIN_LENGTH, LENGTH_RULE)
  .max(RES_ID_MAX_LENGTH, LENGTH_RULE);

/** A profile as the free edition or an import supplies it. */
export const residentInputSchema = z.object({
  firstName: requiredText('The first name', 60),
  street: requiredText('The street', 200),
  city: optionalText('The city', 100),
  region: optionalText('The state', 50),
  postalCode: optionalText('The ZIP code', 12),
  phone: phoneSchema,
  unitNumber: requiredText('The unit', 20),
  buildingNumber: optionalText('The building', 20),
  unitFloor: z.int('The floor must be a whole number from -9 to 200.').min(-9).max(200).nullish(),
  gateCode: optionalText('The gate code', 40),
  deliveryNotes: optionalText('The delivery note', 1000),
  propertyId: idSchema.nullish(),
  active: z.boolean().default(true),
});
export type ResidentInput = z.infer<typeof residentInputSchema>;

export const residentSchema = z.object({
  resId: z.string(),
  firstName: z.string(),
  street: z.string(),
  city: z.string().nullable(),
  region: z.string().nullable(),
  postalCode: z.string().nullable(),
  phone: z.string(),
  unitNumber: z.string(),
  buildingNumber: z.string().nullable(),
  unitFloor: z.int().nullable(),
  gateCode: z.string().nullable(),
  deliveryNotes: z.string().nullable(),
  /** Both are null when no property is linked, or the linked one is hidden. */
  propertyId: idSchema.nullable(),
  property: propertySchema.nullable(),
});
export type Resident = z.infer<typeof residentSchema>;

export interface ResidentLookup {
  /** Null for unknown and inactive alike. */
  resident: Resident | null;
  lookupsLeft: number;
  /** Set once no lookups are left. */
  nextLookupAt: string | null;
}
