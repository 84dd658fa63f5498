import { createLocalSearch } from '@whichdoor/core/search/local';
import { addProperties } from '@whichdoor/server/properties/catalogue';
import { afterAll, describe } from 'vitest';

import { startTestServer } from './test-server';

/** Starts a server with `catalogue`, and returns a function that searches it over HTTP. */
export async function createOnlineSearch(catalogue) {
  const server = await startTestServer();
  afterAll(server.stop);
  await addProperties(server.db, catalogue, server.clock.now());
  const driver = await server.addUser();

  return async (q, { lat, lng } = {}) => {
    const { body } = await driver.http.get('/properties').query({ q, lat, lng }).expect(200);
    return body.items;
  };
}

/** Calls `defineTests` with the server's and with the phone's search function over `catalogue`. */
export async function describeSearchModes(catalogue, defineTests) {
  const searchOnline = await createOnlineSearch(catalogue);
  describe('online', () => defineTests(searchOnline));
  describe('offline', () => defineTests(createLocalSearch(catalogue)));
}
