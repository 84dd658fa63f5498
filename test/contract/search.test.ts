import { expect, test } from 'vitest';

import { describeBackends, readIds } from './backends';

describeBackends(() => {
  test('a misspelled name finds the property', async ({ backend, driver }) => {
    const id = await backend.addProperty({ name: 'Juniper Terrace' });

    const { items } = await driver.searchProperties({ q: 'junpier terrace' });

    expect(items).toMatchObject([{ id, match: 'full', distanceMeters: null }]);
  });

  test('a hidden property is not found', async ({ backend, driver, moderator }) => {
    const id = await backend.addProperty({ name: 'Magnolia Flats' });
    await moderator.updateProperty(id, { status: 'hidden' });

    expect(await driver.searchProperties({ q: 'magnolia' })).toEqual({ items: [] });
  });

  test('a position without text lists the nearest first', async ({ backend, driver }) => {
    const fartherId = await backend.addProperty({ lat: 45.01, lng: -110 });
    const nearerId = await backend.addProperty({ lat: 45.001, lng: -110 });

    const { items } = await driver.searchProperties({ lat: 45, lng: -110 });

    expect(items.slice(0, 2).map(({ id }) => id)).toEqual([nearerId, fartherId]);
  });

  test('an empty request lists only mapped properties', async ({ backend, driver, propertyId }) => {
    await backend.addMap(propertyId);

    expect((await driver.searchProperties({})).items).toMatchObject([{ id: propertyId }]);
  });

  test('the pages contain each result once', async ({ backend, driver }) => {
    const expectedIds = [];
    while (expectedIds.length < 25) expectedIds.push(await backend.addProperty({ name: 'Willow' }));

    const ids = await readIds((cursor) => driver.searchProperties({ q: 'willow', cursor }));

    expect(ids.sort()).toEqual(expectedIds.sort());
  });
});
