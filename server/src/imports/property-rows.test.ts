import { expect, test } from 'vitest';

import { PROPERTY_ROWS } from './property-rows';

const ROW = {
  name: 'ELM COURT\nAPTS II',
  street: '12 W 3RD ST',
  city: 'BOSTON',
  region: 'ma',
  postalCode: '2131',
  lat: '42.27',
  lng: '-71.11',
};

const detailsOf = (changes) => PROPERTY_ROWS.parse({ ...ROW, ...changes }).details;

test('a row is tidied for the screen', () => {
  expect(detailsOf({})).toEqual({
    name: 'Elm Court Apts II',
    street: '12 W 3rd St',
    city: 'Boston',
    region: 'MA',
    postalCode: '02131',
    lat: 42.27,
    lng: -71.11,
  });
});

test.each([
  ['postalCode', '802', '00802'],
  ['postalCode', '2131.0', '02131'],
  ['postalCode', '02131-4410', '02131'],
  ['postalCode', '21314410', '02131'],
  ['postalCode', 'k1a 0b1', 'K1A 0B1'],
  ['region', 'N.Y.', 'NY'],
])('the %s %j reads as %j', (field, text, value) => {
  expect(detailsOf({ [field]: text })[field]).toBe(value);
});

test.each([
  [{ name: undefined }, 'The name is missing.'],
  [{ name: 'a'.repeat(201) }, 'The name can be at most 200 characters.'],
  [{ region: '25' }, 'The state must be a name or two letters.'],
  [{ postalCode: '021314' }, 'The ZIP code must have five or nine digits.'],
  [{ lat: '4227' }, 'Latitude must be a number from -90 to 90.'],
  [{ lng: '-7111' }, 'Longitude must be a number from -180 to 180.'],
])('refuses a row with %o', (changes, reason) => {
  expect(() => detailsOf(changes)).toThrow(reason);
});
