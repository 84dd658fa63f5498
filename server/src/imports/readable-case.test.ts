import { expect, test } from 'vitest';

import { toReadableCase } from './readable-case';

test.each([
  'Prince Hall Apartments',
  'Parkview Apts III',
  'Phase IIB',
  'Civic Mill XIV',
  '1170 McAllister St NW',
  "O'Neil Towers",
  "St. Peter's Manor",
  "B'nai B'rith House",
  "The YMCA's Annex",
  '21 E 3rd St Apt 14B',
  'The Reserve at the Falls',
  'Oak Court / The Annex',
  'Meadows, The',
  'Elm House aka The Covey',
  'Casa del Niño',
  'Villa La Jolla',
  'Building A East',
  'J.F. Kennedy Hsg, LLC',
  'Winston-Salem',
  'Macon',
])('%s reads the same from capitals and from small letters', (name) => {
  expect(toReadableCase(name.toUpperCase())).toBe(name);
  expect(toReadableCase(name.toLowerCase())).toBe(name);
});

test.each([
  ['JOHN McGRAW COURT', 'John McGraw Court'],
  ['JENKINS Apartments', 'Jenkins Apartments'],
  ['POND RUN Senior Housing', 'Pond Run Senior Housing'],
  ['MORNING HILLS and Southview Apartments', 'Morning Hills and Southview Apartments'],
])('%s loses only its capitals', (written, expected) => {
  expect(toReadableCase(written)).toBe(expected);
});

test.each(['DeKalb Commons', 'MARC Apartments', 'The Lofts On Main', 'eVillage'])(
  '%s stays as it was written',
  (name) => expect(toReadableCase(name)).toBe(name),
);

test.each(['straße', 'µm'])(
  '%s is unchanged, because uppercasing would replace a letter',
  (word) => {
    expect(toReadableCase(word)).toBe(word);
  },
);
