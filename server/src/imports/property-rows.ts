import { parseInput } from '@whichdoor/core/api/errors';
import { propertyDetailsSchema, type PropertyDetails } from '@whichdoor/core/api/properties';

import { ADDRESS_TITLES, tidyAddress, tidyName } from './address';
import { parsePosition } from './position';
import type { RowFormat } from './run-import';
import { buildImportKey } from '../properties/catalogue';

export interface PropertyRow {
  details: PropertyDetails;
  /** Relative to the directory of the imported file. */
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

export const PROPERTY_ROWS: RowFormat<keyof typeof COLUMNS, PropertyRow> = {
  columns: COLUMNS,
  keyName: 'name, street and ZIP code',
  keyOf: ({ details }) => buildImportKey(details),

  parse({ name, lat, lng, map, ...address }) {
    const details = parseInput(propertyDetailsSchema, {
      ...parsePosition(lat, lng),
      ...tidyAddress(address),
      name: name && tidyName(name),
    });
    return { details, mapPath: map };
  },
};
