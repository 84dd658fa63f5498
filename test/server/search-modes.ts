import { createLocalSearch } from '@whichdoor/core/search/local';
import { addProperties } from '@whichdoor/server/properties/catalogue';
import { afterAll, describe } from 'vitest';

import { startTestServer } from './test-server';

/** Calls `defineTests` with the server's and with the phone's search function over `catalogue`. */
export async function describeSearchModes(catalogue, defineTests) {
  const server = await startTestServer();
  afterAll(server.stop);
  await addProperties(server.db, catalogue, server.clock.now());
  const driver = await server.addUser();

  async function searchOnline(q, { lat, lng } = {}) {
    const { body } = await driver.http.get('/properties').query({ q, lat, lng }).expect(200);
    return body.items;
  }

  describe('online', () => defineTests(searchOnline));
  describe('offline', () => defineTests(createLocalSearch(catalogue)));
}
