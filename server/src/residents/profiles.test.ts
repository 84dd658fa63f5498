import { randomUUID } from 'node:crypto';

import { rejectInserts } from '@whichdoor/test/server/fault-injection';
import { getJson } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { residentProfile } from '@whichdoor/test/support/residents';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { saveResidents } from './service';

const SERVICE_KEY = 'service-key-of-at-least-32-characters';
const PROFILE_PATH = '/resident/K7P2QX';

const server = await startTestServer({ options: { residentServiceKey: SERVICE_KEY } });
afterAll(server.stop);

let driver;
beforeEach(async () => {
  driver = await server.addUser();
});

function putProfile(overrides, serviceKey = SERVICE_KEY) {
  return server.http
    .put(PROFILE_PATH)
    .auth(serviceKey, { type: 'bearer' })
    .send(residentProfile(overrides));
}

describe('writing a profile', () => {
  test('PUT replaces every field', async () => {
    await putProfile({ firstName: 'Dana', gateCode: '1234' }).expect(204);
    await putProfile({ firstName: 'Lee' }).expect(204);

    expect(await getJson(driver, PROFILE_PATH)).toMatchObject({ firstName: 'Lee', gateCode: null });
  });

  test('DELETE removes it', async () => {
    await putProfile().expect(204);
    await server.http.delete(PROFILE_PATH).auth(SERVICE_KEY, { type: 'bearer' }).expect(204);

    await driver.http.get(PROFILE_PATH).expect(404);
  });

  test('an unknown propertyId is rejected', async () => {
    await putProfile({ propertyId: randomUUID() }).expect(400);
  });

  test('a database error logs none of its values', async () => {
    await rejectInserts(server, 'resident_profiles');
    await putProfile({ gateCode: '#9081*' }).expect(500);

    expect(server.logLines.join('')).toContain('injected_fault');
    expect(server.logLines.join('')).not.toMatch(/#9081|K7P2QX/);
  });
});

describe('the service key', () => {
  test('must match', async () => {
    await putProfile({}, `${SERVICE_KEY}x`).expect(401);
  });

  test('cannot read a profile', async () => {
    await putProfile().expect(204);
    await server.http.get(PROFILE_PATH).auth(SERVICE_KEY, { type: 'bearer' }).expect(401);
  });

  test('closes the routes when it is not configured', async () => {
    const serverWithoutKey = await startTestServer();
    onTestFinished(serverWithoutKey.stop);

    for (const authorization of ['', 'Bearer ', 'Bearer undefined']) {
      await serverWithoutKey.http
        .put(PROFILE_PATH)
        .set('Authorization', authorization)
        .send(residentProfile())
        .expect(401);
    }
  });
});

describe('linking by address', () => {
  async function getLinkedPropertyId(overrides) {
    await putProfile(overrides).expect(204);
    const { propertyId } = await getJson(driver, PROFILE_PATH);
    return propertyId;
  }

  test('links the only property at the address, however the street is written', async () => {
    const propertyId = await server.addProperty({ street: '4100 Larkspur Ave' });
    expect(await getLinkedPropertyId({ street: '4100 LARKSPUR AVENUE Apt 12' })).toBe(propertyId);
  });

  test('links nothing when two properties share the address', async () => {
    await server.addProperty({ name: 'Birch North', street: '52 Birch St' });
    await server.addProperty({ name: 'Birch South', street: '52 Birch St' });
    expect(await getLinkedPropertyId({ street: '52 Birch St' })).toBeNull();
  });

  test('uses the city to choose between equal street addresses', async () => {
    await server.addProperty({ street: '7 Quarry Rd', city: 'Austin' });
    const wacoAddress = { street: '7 Quarry Rd', city: 'Waco' };
    const propertyId = await server.addProperty({ ...wacoAddress, postalCode: '76701' });
    expect(await getLinkedPropertyId(wacoAddress)).toBe(propertyId);
  });

  test('links nothing when the house number differs', async () => {
    await server.addProperty({ street: '300 Heron Way' });
    expect(await getLinkedPropertyId({ street: '302 Heron Way' })).toBeNull();
  });

  test('is overridden by an explicit propertyId', async () => {
    await server.addProperty({ street: '18 Alder Ct' });
    const propertyId = await server.addProperty();
    expect(await getLinkedPropertyId({ street: '18 Alder Ct', propertyId })).toBe(propertyId);
  });

  test('links each profile of a batch to its own property', async () => {
    const firstId = await server.addProperty({ street: '1 Osprey Ln' });
    const secondId = await server.addProperty({ street: '2 Plover Ln' });
    await saveResidents(server.db, [
      residentProfile({ resId: 'BATCH1', street: '1 Osprey Ln' }),
      residentProfile({ resId: 'BATCH2', street: '9 Unlisted Ln' }),
      residentProfile({ resId: 'BATCH3', street: '2 Plover Ln' }),
    ]);

    expect(await getJson(driver, '/resident/BATCH1')).toMatchObject({ propertyId: firstId });
    expect(await getJson(driver, '/resident/BATCH2')).toMatchObject({ propertyId: null });
    expect(await getJson(driver, '/resident/BATCH3')).toMatchObject({ propertyId: secondId });
  });
});
