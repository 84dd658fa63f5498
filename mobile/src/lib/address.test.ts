import fc from 'fast-check';

import {
  classifyPropertyText,
  formatCoordinates,
  parseCoordinates,
  splitAddress,
  truncateSearchText,
} from './address';

test.each([
  ['Oak Ridge', 'name'],
  ['The 704 Lofts', 'name'],
  ['4100 Oak Ridge Dr', 'address'],
  ['Oak Ridge, 4100 Oak Ridge Dr', 'address'],
])('classifyPropertyText assigns "%s" to %s', (text, field) => {
  expect(classifyPropertyText(text)).toEqual({ [field]: text });
});

test.each([
  ['1 Elm St, Austin, TX 78745', 'Austin', 'TX', '78745'],
  ['1 Elm St, San Marcos tx 78666-1234, USA', 'San Marcos', 'TX', '78666'],
  ['1 Elm St, Apt 4, Boston, MA, 02118', 'Boston', 'MA', '02118'],
  ['1 Elm St, Austin 78745', 'Austin', '', '78745'],
  ['1 Elm St, Austin', 'Austin', '', ''],
  ['1 Elm St', '', '', ''],
])('splitAddress splits "%s"', (address, city, region, postalCode) => {
  expect(splitAddress(address)).toEqual({ street: '1 Elm St', city, region, postalCode });
});

test.each(['30.25, -97.5', '30.25,-97.5', ' (30.25 -97.5) ', '30.25, \u221297.5'])(
  'parseCoordinates accepts "%s"',
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 30.25, lng: -97.5 });
  },
);

test.each(['', '30.25', '-97.5, 30.25', '30, 181', '30,25 -97,5'])(
  'parseCoordinates rejects "%s"',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test('formatted coordinates parse back to five decimal places', () => {
  const positionArbitrary = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  const invariant = fc.property(positionArbitrary, ({ lat, lng }) => {
    expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual({
      lat: expect.closeTo(lat, 5),
      lng: expect.closeTo(lng, 5),
    });
  });
  fc.assert(invariant, { seed: 1 });
});

test('search text over the limit is not cut inside a unit number', () => {
  const prefix = 'x'.repeat(292);
  expect(truncateSearchText(`${prefix} Apt 1204`)).toBe(`${prefix} Apt`);
});
