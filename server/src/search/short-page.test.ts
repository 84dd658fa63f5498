import { startTestServer } from '@whichdoor/test/server/test-server';
import { propertyDetails } from '@whichdoor/test/support/properties';
import { afterAll, expect, test } from 'vitest';

import { searchProperties } from './service';
import { addProperties } from '../properties/catalogue';

function buildProperties(count, details) {
  return Array.from({ length: count }, () => propertyDetails(details));
}

// The index returns these for "el tx" and "oz tx", and ranking then drops them.
const NON_MATCHES = buildProperties(30, { name: 'Elmira Ozark', region: 'TX' });
const EL_MATCHES = buildProperties(12, { name: 'Casa El Sol', region: 'TX' });
const OZ_MATCH = propertyDetails({ name: 'Casa Oz', region: 'TX' });

const server = await startTestServer();
afterAll(server.stop);
await addProperties(
  server.db,
  [OZ_MATCH, ...EL_MATCHES.slice(0, 2), ...NON_MATCHES, ...EL_MATCHES.slice(2)],
  server.clock.now(),
);

test('the matches that a short first page omits are on the second page', async () => {
  const firstPage = await searchProperties(server.context, { q: 'el tx' });
  const secondPage = await searchProperties(server.context, {
    q: 'el tx',
    cursor: firstPage.nextCursor,
  });
  expect([firstPage.items.length, secondPage.items.length]).toEqual([2, 10]);
});

test('a short page with one full match has no cursor', async () => {
  const page = await searchProperties(server.context, { q: 'oz tx' });
  expect(page).toMatchObject({ items: [{ name: 'Casa Oz' }], nextCursor: undefined });
});
