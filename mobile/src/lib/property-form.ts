import { propertyDetailsSchema, type PropertyDetails } from '@whichdoor/core/api/properties';
import type { Upload } from '@whichdoor/core/api/uploads';
import { z } from 'zod';

import { formatCoordinates, parseCoordinates, splitAddress } from './address';

const coordinatesSchema = z.string().transform((text, context) => {
  const position = parseCoordinates(text);
  if (position) return position;
  context.addIssue('Enter latitude and longitude, like 30.2672, -97.7431.');
  return z.NEVER;
});

/** The API's property schema, with `lat` and `lng` entered in one text field. */
export const propertyFormSchema = propertyDetailsSchema
  .omit({ lat: true, lng: true })
  .extend({ coordinates: coordinatesSchema })
  .transform(({ coordinates, ...details }): PropertyDetails => ({ ...details, ...coordinates }));

export type PropertyFormValues = z.input<typeof propertyFormSchema>;

export function getFormValuesFromProperty(property: PropertyDetails): PropertyFormValues {
  const { name, street, city, region, postalCode } = property;
  return { name, street, city, region, postalCode, coordinates: formatCoordinates(property) };
}

export function getFormValuesFromUpload({
  newName,
  newAddress,
  lat,
  lng,
}: Upload): PropertyFormValues {
  return {
    name: newName ?? '',
    ...splitAddress(newAddress ?? ''),
    coordinates: lat === null || lng === null ? '' : formatCoordinates({ lat, lng }),
  };
}
