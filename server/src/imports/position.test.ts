import { expect, test } from 'vitest';

import { parsePosition } from './position';

test.each([
  ['decimal degrees', '42.27', '-71.11'],
  ['decimal commas', '42,27', '-71,11'],
  ['a typographic minus sign', '42.27', '−71.11'],
  ['exponent notation', '4.227E+01', '-7.111E+01'],
  ['full-width digits', '４２.２７', '-７１.１１'],
  ['degree signs', '42.27°', '-71.11°'],
  ['hemisphere letters', '42.27° N', '71.11° W'],
  ['both a minus sign and a hemisphere letter', '42.27N', '-71.11W'],
])('parses %s', (_format, latText, lngText) => {
  expect(parsePosition(latText, lngText)).toEqual({ lat: 42.27, lng: -71.11 });
});

test("accepts Guam's positive longitude", () => {
  expect(parsePosition('13.47', '144.75')).toEqual({ lat: 13.47, lng: 144.75 });
});

test.each([
  [undefined, '-71.11', 'The latitude is missing.'],
  ['42.27', undefined, 'The longitude is missing.'],
  ['42.27', '(71.11)', 'The longitude "(71.11)" is not in decimal degrees.'],
  ['42.27', '71.11-', 'The longitude "71.11-" is not in decimal degrees.'],
  ["42°16' N", '-71.11', `The latitude "42°16' N" is not in decimal degrees.`],
  ['0', '0', 'The latitude is 0, a placeholder for a missing value.'],
  ['-71.11', '42.27', 'The latitude -71.11 and longitude 42.27 look swapped.'],
  ['-122.43', '37.78', 'The latitude -122.43 and longitude 37.78 look swapped.'],
  ['42.27', '71.11', 'The longitude 71.11 is in Asia: add its minus sign.'],
])('rejects latitude %j with longitude %j', (latText, lngText, expectedMessage) => {
  expect(() => parsePosition(latText, lngText)).toThrow(expectedMessage);
});
