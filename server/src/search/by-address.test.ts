import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, expect, test } from 'vitest';

import { findOnlyPropertyAt } from './by-address';
import { changeProperty } from '../properties/catalogue';

const server = await startTestServer();
afterAll(server.stop);
const lamarId = await server.addProperty({ street: '1200 N Lamar Blvd' });
const pecanId = await server.addProperty({ street: '88 Pecan Dr' });
await server.addProperty({ name: 'Twin Oaks I', street: '40 Elm St' });
await server.addProperty({ name: 'Twin Oaks II', street: '40 Elm St' });
const hiddenId = await server.addProperty({ street: '7 Vine Ct' });
await changeProperty(server.db, hiddenId, { status: 'hidden' }, server.clock.now());

test.each([
  ['separate fields', { street: '1200 North Lamar Boulevard', city: 'Austin', region: 'Texas' }],
  ['one line with an instruction', { street: '1200 N Lamar Blvd rear entrance, gate code 4471' }],
  ['one line with a unit', { street: '1200 N Lamar Blvd Apt 4, Austin, TX 78745' }],
])('finds the property for an address in %s', async (_description, address) => {
  expect(await findOnlyPropertyAt(server.db, [address])).toEqual([lamarId]);
});

test.each([
  ['a different house number', '1202 N Lamar Blvd'],
  ['a different direction', '1200 S Lamar Blvd'],
  ['a missing direction', '1200 Lamar Blvd'],
  ['a different city', '1200 N Lamar Blvd, Dallas'],
  ['a different city after an instruction', '1200 N Lamar Blvd rear entrance, Dallas'],
  ['a misspelled city after an instruction', '1200 N Lamar Blvd rear entrance, Astin'],
  ['a different ZIP', '1200 N Lamar Blvd, Austin 78701'],
  ['a typo', '1200 N Lamer Blvd'],
  ['a prefix', '1200 N Lam'],
  ['no house number', 'N Lamar Blvd'],
  ['an address of two properties', '40 Elm St'],
  ['a hidden property', '7 Vine Ct'],
])('returns null for %s', async (_description, street) => {
  expect(await findOnlyPropertyAt(server.db, [{ street }])).toEqual([null]);
});

test('returns results in the order of the addresses', async () => {
  const addresses = [{ street: '88 Pecan Dr' }, { street: '?' }, { street: '1200 N Lamar Blvd' }];
  expect(await findOnlyPropertyAt(server.db, addresses)).toEqual([pecanId, null, lamarId]);
});
