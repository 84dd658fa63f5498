import { MAX_FAVORITES } from '@whichdoor/core/limits';
import { queryRows } from '@whichdoor/test/server/inspection';
import { countStatuses } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { propertyDetails } from '@whichdoor/test/support/properties';
import { afterAll, expect, test } from 'vitest';

import { addProperties } from '../properties/catalogue';

const server = await startTestServer();
afterAll(server.stop);

const details = Array.from({ length: MAX_FAVORITES + 4 }, () => propertyDetails());
const properties = await addProperties(server.db, details, server.clock.now());
const propertyIds = properties.map((property) => property.id);

/** All of the favorites get the same lastOpenedAt. */
async function addDriverWithFavorites(favoriteCount) {
  const driver = await server.addUser();
  await queryRows(
    server,
    `insert into favorites (user_id, property_id, added_at, last_opened_at)
     select $1, unnest($2::uuid[]), $3, $3`,
    [driver.id, propertyIds.slice(0, favoriteCount), server.clock.now()],
  );
  return driver;
}

test('concurrent requests cannot exceed the limit', async () => {
  const driver = await addDriverWithFavorites(MAX_FAVORITES - 1);
  const requests = propertyIds.slice(-5).map((id) => driver.http.put(`/favorites/${id}`));
  expect(countStatuses(await Promise.all(requests))).toEqual({ 204: 1, 409: 4 });
});

test('an existing favorite can be updated at the limit', async () => {
  const driver = await addDriverWithFavorites(MAX_FAVORITES);
  await driver.http.put(`/favorites/${propertyIds[0]}`).expect(204);
});

test('pagination returns each of 500 favorites once when their timestamps are equal', async () => {
  const driver = await addDriverWithFavorites(500);
  const listedIds = [];
  let cursor;
  do {
    const { body } = await driver.http.get('/favorites').query({ cursor }).expect(200);
    listedIds.push(...body.items.map((favorite) => favorite.id));
    cursor = body.nextCursor;
  } while (cursor);

  expect(listedIds.sort()).toEqual(propertyIds.slice(0, 500).sort());
});

test('DELETE is idempotent', async () => {
  const driver = await addDriverWithFavorites(1);
  await driver.http.delete(`/favorites/${propertyIds[0]}`).expect(204);
  await driver.http.delete(`/favorites/${propertyIds[0]}`).expect(204);
});
