import fc from 'fast-check';
import { expect, test } from 'vitest';

import { extractUnit } from './extract';

test.each([
  ['1170 McAllister Street Apt 204, San Francisco, CA 94115', { unit: '204' }],
  ['1200 Oak Ridge Dr #1204', { unit: '1204' }],
  ['oak ridge apt. #14b', { unit: '14B' }],
  ['Unit508, 40 Elm St', { unit: '508' }],
  ['40 Elm St Apartment No. 7', { unit: '7' }],
  ['40 Elm St # APT A Durham', { unit: 'A' }],
  ['40 Elm St Apt 13 C', { unit: '13C' }],
  ['40 Elm St Apt 13 N Las Vegas', { unit: '13' }],
  ['40 Elm St Apt 12-204', { unit: '12-204' }],
  ['40 Elm St Lot 184', { unit: '184' }],
  ['40 Elm St, 12C, Chicago', { unit: '12C' }],
  ['Oak Ridge Apartments 1204', { unit: '1204' }],
  ['40 Elm St\r\nBldg J, Apt 110\r\nAustin TX', { building: 'J', unit: '110' }],
  ['40 Elm St building #12', { building: '12' }],
  ['Order #88213 for Ana, 40 Elm St #6, gate code #4471', { unit: '6' }],
  ['parking lot B, 40 Elm St room 9', { unit: '9' }],
])('%j has %j', (text, expected) => {
  expect(extractUnit(text)).toEqual(expected);
});

test.each([
  '',
  'Oak Ridge Apts',
  'Unity Plaza, 2600 Unity Pl, Stephenville',
  'Oak Ridge Apartments, 1200 Oak Ridge Dr',
  '40 Elm St 78745',
  '40 Elm St, Austin, TX 78745-1234',
  '4312 County Road 46, Leander',
  '1413 State Highway #50, Leander',
  '40 Elm St Apt 3rd floor',
  "40 Elm St, no dogs, at the building I'm in",
  '40 Elm St, phone # 512-555-0142',
])('%j has neither', (text) => {
  expect(extractUnit(text)).toEqual({});
});

test.each([
  'gate code is #0412',
  'gate code - #412',
  'gate code (#412)',
  'passcode #412',
  'dial #0412 at the gate',
  'keypad #412',
  '#0412* opens the gate',
  'gate 0412# 12 packages',
  'Order ID #1204',
  'leave in package room 101',
  'park in space 12',
  'visitor lot B',
  'the office is in building 3',
  'across from Bldg H',
  'next to apt 12',
])('the instruction %j names no destination', (instruction) => {
  expect(extractUnit(`40 Elm St, ${instruction}`)).toEqual({});
});

test.each([
  ['a gate code', '40 Elm St Lot 14, access #412'],
  ['a landmark', '40 Elm St, behind building 3, Apt 14'],
  ['a house number', 'Oak Ridge Apartment 4200 Oak Ridge Dr Apt 14'],
  ['its own repetition', '40 Elm St Apt 14 #14'],
  ['a following house number', 'Apt 14 1200 Broadway'],
  ['a following ZIP', '40 Elm St Apt 14 78745'],
])('the unit is not confused with %s', (_description, text) => {
  expect(extractUnit(text)).toEqual({ unit: '14' });
});

test.each([
  ['Apt 12–204 Austin', '12-204'],
  ['Apt 12 - 204, Austin', '12 - 204'],
  ['Apt 12/204', '12/204'],
  ['Apt 12 204', '12 204'],
  ['Apt B 204', 'B 204'],
  ['Apt 12 1/2', '12 1/2'],
  ['Apt 12 #204 Austin', '12 #204'],
  ['Unit 12 Apt 204 Austin', '12 APT 204'],
])('the compound label in %j is not truncated', (text, unit) => {
  expect(extractUnit(`40 Elm St ${text}`)).toEqual({ unit });
});

test('a unit is found wherever it stands in an address', () => {
  const label = fc.stringMatching(/^[A-F]?[1-9]\d{0,3}[A-F]?$/);
  const designator = fc.constantFrom('Apt ', 'apt. ', 'UNIT ', '#', '# ', 'Suite ', 'Apartment #');
  fc.assert(
    fc.property(label, designator, fc.nat(3), (unit, word, place) => {
      const lines = ['Ana Diaz', '1200 N 5th St', 'Austin, TX 78745'];
      lines.splice(place, 0, word + unit);
      expect(extractUnit(lines.join(' '))).toEqual({ unit });
    }),
    { seed: 1 },
  );
});
