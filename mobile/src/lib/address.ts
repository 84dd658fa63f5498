import { latitudeSchema, longitudeSchema, type Position } from '@whichdoor/core/api/fields';
import { SEARCH_MAX_CHARACTERS } from '@whichdoor/core/limits';

const HOUSE_NUMBER_PATTERN = /(^|,)\s*\d+\s+\S/;
const STATE_AND_ZIP_PATTERN = /(?:[\s,]+(?<region>[A-Z]{2}))?(?:[\s,]+(?<zip>\d{5})(?:-\d{4})?)?$/i;
const COUNTRY_SUFFIX_PATTERN = /[\s,]+(USA?|United States)$/i;
const COORDINATES_PATTERN = /^\(?\s*(-?\d+(?:\.\d+)?)\s*[,\s]\s*(-?\d+(?:\.\d+)?)\s*\)?$/;

interface AddressFields {
  street: string;
  city: string;
  region: string;
  postalCode: string;
}

/** Cuts `text` to the API's limit between words, so that "Apt 1204" never becomes "Apt 120". */
export function truncateSearchText(text: string): string {
  const characters = Array.from(text);
  if (characters.length <= SEARCH_MAX_CHARACTERS) return text;
  const lastSpaceIndex = characters.lastIndexOf(' ', SEARCH_MAX_CHARACTERS);
  return characters.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : SEARCH_MAX_CHARACTERS).join('');
}

/** Assigns search `text` to the name or the address field of a new property. */
export function classifyPropertyText(text: string): { name?: string; address?: string } {
  if (!text) return {};
  return HOUSE_NUMBER_PATTERN.test(text) ? { address: text } : { name: text };
}

/** Splits "street, city, ST 12345" to prefill a form. Unrecognized parts are empty strings. */
export function splitAddress(address: string): AddressFields {
  const [street = '', ...otherParts] = address
    .trim()
    .replace(COUNTRY_SUFFIX_PATTERN, '')
    .split(',');
  const locality = ` ${otherParts.join(',').trim()}`;
  const match = STATE_AND_ZIP_PATTERN.exec(locality);
  const cityParts = locality.slice(0, match?.index).split(',');

  return {
    street: street.trim(),
    city: cityParts.at(-1)?.trim() ?? '',
    region: match?.groups?.region?.toUpperCase() ?? '',
    postalCode: match?.groups?.zip ?? '',
  };
}

/** Parses "lat, lng" as copied from a maps app. Returns null for invalid `text`. */
export function parseCoordinates(text: string): Position | null {
  const match = COORDINATES_PATTERN.exec(text.trim().replaceAll('\u2212', '-'));
  if (!match) return null;
  const lat = latitudeSchema.safeParse(Number(match[1]));
  const lng = longitudeSchema.safeParse(Number(match[2]));
  return lat.success && lng.success ? { lat: lat.data, lng: lng.data } : null;
}

export function formatCoordinates({ lat, lng }: Position): string {
  return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}
