import { ApiError } from '@whichdoor/core/api/errors';
import type { Position } from '@whichdoor/core/api/fields';

import { parseDecimal } from './decimal';

/** Matches the "° W" of "97.74° W". Both parts are optional. */
const DEGREE_SUFFIX = / ?°? ?[NSEW]?$/i;
const NEGATIVE_HEMISPHERE = /[SW]$/i;

/** A North American longitude that is read as a latitude is below this value. */
const MIN_LATITUDE = -60;
/** The mainland's longitudes without their sign. Guam, at 144° E, is outside this range. */
const UNSIGNED_LONGITUDE_RANGE = { min: 50, max: 130 };

function parseCoordinate(axisName: string, text: string | undefined): number {
  if (text === undefined) throw new ApiError('invalid_input', `The ${axisName} is missing.`);

  const degrees = parseDecimal(text.replace(DEGREE_SUFFIX, ''));
  if (Number.isNaN(degrees)) {
    throw new ApiError('invalid_input', `The ${axisName} "${text}" is not in decimal degrees.`);
  }
  if (degrees === 0) {
    throw new ApiError('invalid_input', `The ${axisName} is 0, a placeholder for a missing value.`);
  }
  return NEGATIVE_HEMISPHERE.test(text) ? -Math.abs(degrees) : degrees;
}

/** Throws an ApiError for a missing, malformed, swapped or unsigned coordinate. */
export function parsePosition(latText: string | undefined, lngText: string | undefined): Position {
  const lat = parseCoordinate('latitude', latText);
  const lng = parseCoordinate('longitude', lngText);
  if (lat < MIN_LATITUDE) {
    throw new ApiError('invalid_input', `The latitude ${lat} and longitude ${lng} look swapped.`);
  }
  if (lng > UNSIGNED_LONGITUDE_RANGE.min && lng < UNSIGNED_LONGITUDE_RANGE.max) {
    throw new ApiError('invalid_input', `The longitude ${lng} is in Asia: add its minus sign.`);
  }
  return { lat, lng };
}
