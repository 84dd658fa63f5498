import { expect, test } from 'vitest';

import { buildImportKey } from './catalogue';

// Keys are stored, and depend on the search tokenizer. If a key changes without a migration, the
// next import duplicates its property.
test.each([
  [
    'The Oak Ridge Apts',
    '4200 N. Oak Rdg Dr #5',
    '78745-1234',
    'oak ridge|4200 north oak ridge drive|78745',
  ],
  ["St. Peter's Manor II", '21 Fifth Ave', '02131', 'street peters manor 2|21 5 avenue|2131'],
])('the import key of %s is stable', (name, street, postalCode, expectedKey) => {
  expect(buildImportKey({ name, street, postalCode })).toBe(expectedKey);
});
