import { ApiError, parseInput } from '@whichdoor/core/api/errors';
import type { Position } from '@whichdoor/core/api/fields';
import { propertyDetailsSchema, type PropertyDetails } from '@whichdoor/core/api/properties';

import { ADDRESS_TITLES, tidyAddress, tidyName } from './address';
import { parseDecimal } from './decimal';
import type { RowFormat } from './run-import';
import { importKeyOf } from '../properties/catalogue';

export interface PropertyRow {
  details: PropertyDetails;
  /** Relative to the folder of the imported file. */
  mapPath: string | undefined;
}

const WORDS_FOR_PROPERTY = ['property', 'community', 'development', 'complex', 'project', 'site'];

const COLUMNS = {
  name: {
    titles: [
      ...WORDS_FOR_PROPERTY.map((word) => `${word} name`),
      'name',
      'apartment name',
      'building name',
      ...WORDS_FOR_PROPERTY,
    ],
  },
  street: { titles: ADDRESS_TITLES.street },
  city: { titles: ADDRESS_TITLES.city },
  region: { titles: ADDRESS_TITLES.region },
  postalCode: { titles: ADDRESS_TITLES.postalCode },
  lat: { titles: ['lat', 'latitude', 'y'] },
  lng: { titles: ['lng', 'longitude', 'lon', 'long', 'x'] },
  map: {
    titles: ['map image', 'map file', 'map path', 'map', 'site map', 'site plan'],
    optional: true,
  },
};

/** Swapped, a position in the eastern states lands south of this. */
const ANTARCTIC_LATITUDE = -60;

/** These are valid numbers, and would send a driver to the wrong side of the world. */
function refuseImpossiblePosition({ lat, lng }: Position): void {
  if (lat === 0 || lng === 0) {
    throw new ApiError('invalid_input', 'The position is 0, which stands for unknown.');
  }
  if (lat < ANTARCTIC_LATITUDE) {
    throw new ApiError('invalid_input', 'Latitude and longitude look swapped.');
  }
}

export const PROPERTY_ROWS: RowFormat<keyof typeof COLUMNS, PropertyRow> = {
  columns: COLUMNS,
  keyName: 'name, street and ZIP code',
  keyOf: ({ details }) => importKeyOf(details),

  parse({ name, lat, lng, map, ...address }) {
    if (!lat || !lng) throw new ApiError('invalid_input', 'The position is missing.');
    const details = parseInput(propertyDetailsSchema, {
      ...tidyAddress(address),
      name: name && tidyName(name),
      lat: parseDecimal(lat),
      lng: parseDecimal(lng),
    });
    refuseImpossiblePosition(details);
    return { details, mapPath: map };
  },
};
