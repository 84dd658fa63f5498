import { expect, test } from 'vitest';

import { describeBackends, expectRefusal } from './backends';
import { HOUR, MINUTE } from '../support/clock';

describeBackends(() => {
  test('a ResID in any case gives the profile with its map', async (context) => {
    const { backend, driver, propertyId } = context;
    await backend.addMap(propertyId);
    await backend.addResident({ resId: 'K7P2QX', propertyId, unitFloor: 0, gateCode: '#0412*' });

    expect(await driver.lookUpResident('k7p-2qx')).toEqual({
      lookupsLeft: 29,
      nextLookupAt: null,
      resident: {
        resId: 'K7P2QX',
        firstName: 'Dana',
        street: '9 Elsewhere Ln',
        city: null,
        region: null,
        postalCode: null,
        phone: '+15125550142',
        unitNumber: '1204',
        buildingNumber: null,
        unitFloor: 0,
        gateCode: '#0412*',
        deliveryNotes: null,
        propertyId,
        property: await driver.getProperty(propertyId),
      },
    });
  });

  test('near, unknown and inactive IDs are all misses, and count', async ({ backend, driver }) => {
    await backend.addResident({ resId: 'EXACT123' });
    await backend.addResident({ resId: 'MOVED1', active: false });
    for (const [index, resId] of ['EXACT12', 'NOBODY', 'MOVED1'].entries()) {
      const miss = { resident: null, lookupsLeft: 29 - index, nextLookupAt: null };
      expect(await driver.lookUpResident(resId)).toEqual(miss);
    }
  });

  test('a malformed ID spends no lookup', async ({ driver }) => {
    for (const resId of ['K7P2Q', 'K7P2QXK7P2Q', 'K7P2Q%', 'K7P2ß']) {
      await expectRefusal(driver.lookUpResident(resId), 'invalid_input');
    }
    expect((await driver.lookUpResident('NOBODY')).lookupsLeft).toBe(29);
  });

  test('a hidden property is left out, for everyone', async (context) => {
    const { backend, driver, moderator, propertyId } = context;
    await backend.addResident({ resId: 'HIDDEN1', propertyId });
    await moderator.updateProperty(propertyId, { status: 'hidden' });
    for (const api of [driver, moderator]) {
      const { resident } = await api.lookUpResident('HIDDEN1');
      expect(resident).toMatchObject({ firstName: 'Dana', propertyId: null, property: null });
    }
  });

  test('the hour rolls, and neither a refusal nor a new account moves it', async (context) => {
    const { backend, driver, email } = context;
    const retryAt = new Date(backend.clock.now().getTime() + HOUR);
    for (let used = 0; used < 29; used++) {
      await driver.lookUpResident('NOBODY');
      backend.clock.advance(MINUTE);
    }
    expect(await driver.lookUpResident('NOBODY')).toMatchObject({
      lookupsLeft: 0,
      nextLookupAt: retryAt.toISOString(),
    });
    await expectRefusal(driver.lookUpResident('NOBODY'), 'lookup_limit', { retryAt });

    await driver.deleteAccount();
    const returning = await backend.newClient({ email });
    backend.clock.set(retryAt.getTime() - 1);
    await expectRefusal(returning.lookUpResident('NOBODY'), 'lookup_limit', { retryAt });
    backend.clock.set(retryAt);
    expect((await returning.lookUpResident('NOBODY')).lookupsLeft).toBe(0);
  });
});
