import { ApiError } from '@whichdoor/core/api/errors';

import { toReadableCase } from './readable-case';
import type { RowValues } from './table/table';

type Address = RowValues<'street' | 'city' | 'region' | 'postalCode'>;

export const ADDRESS_TITLES = {
  street: [
    'street address',
    'address line 1',
    'address 1',
    'street',
    'address',
    'property address',
  ],
  city: ['city', 'city name', 'town', 'locality'],
  // A "state code" is often the census's number for it, so the name comes first.
  region: ['state', 'state name', 'province', 'state/province', 'st', 'state code', 'region'],
  postalCode: ['postal code', 'zip', 'zip code', 'zip 5', 'postcode', 'zip/postal code'],
};

/** Held as a number, a ZIP loses up to two leading zeros, and may gain ".0". */
const ZIP = /^(\d{3,5})(?:[- ]?\d{4})?(?:\.0+)?$/;
const CANADIAN_POSTAL_CODE = /^[A-Z]\d[A-Z] ?\d[A-Z]\d$/i;

function tidyPostalCode(text: string): string {
  if (CANADIAN_POSTAL_CODE.test(text)) return text.toUpperCase();
  const zip = ZIP.exec(text)?.[1];
  if (!zip) throw new ApiError('invalid_input', 'The ZIP code must have five or nine digits.');
  return zip.padStart(5, '0');
}

function tidyRegion(text: string): string {
  if (/\d/.test(text)) {
    throw new ApiError('invalid_input', 'The state must be a name or two letters.');
  }
  const letters = text.replace(/[.\s]/g, '');
  return letters.length === 2 ? letters.toUpperCase() : tidyName(text);
}

/** On one line, and cased to be read. */
export function tidyName(text: string): string {
  return toReadableCase(text.replace(/\s+/g, ' '));
}

export function tidyAddress({ street, city, region, postalCode }: Address): Address {
  return {
    street: street && tidyName(street),
    city: city && tidyName(city),
    region: region && tidyRegion(region),
    postalCode: postalCode && tidyPostalCode(postalCode),
  };
}
