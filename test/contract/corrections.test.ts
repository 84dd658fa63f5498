import { expect, test } from 'vitest';

import { describeBackends, expectRefusal, readIds } from './backends';
import { MINUTE } from '../support/clock';

describeBackends(() => {
  test('a correction changes only what it names', async ({ driver, moderator, propertyId }) => {
    const before = await moderator.updateProperty(propertyId, { features: ['gate'] });
    await expectRefusal(driver.updateProperty(propertyId, { name: 'Mine' }), 'forbidden');
    await moderator.updateProperty(propertyId, { name: ' Elm Court ' });
    expect(await driver.getProperty(propertyId)).toEqual({ ...before, name: 'Elm Court' });
  });

  test('a hidden property is for moderators only, until it is back', async (context) => {
    const { driver, moderator, propertyId } = context;
    await moderator.updateProperty(propertyId, { status: 'hidden' });
    await expectRefusal(driver.getProperty(propertyId), 'not_found');
    expect((await moderator.getProperty(propertyId)).status).toBe('hidden');
    expect(await readIds(moderator.listHiddenProperties)).toEqual([propertyId]);

    await moderator.updateProperty(propertyId, { status: 'active' });
    expect((await driver.getProperty(propertyId)).status).toBe('active');
    expect(await readIds(moderator.listHiddenProperties)).toEqual([]);
  });

  test('a map can be restored, and the newest follows one taken down', async (context) => {
    const { backend, driver, moderator, propertyId } = context;
    async function addMap() {
      backend.clock.advance(MINUTE);
      return (await backend.addMap(propertyId)).id;
    }
    async function expectMaps(...ids) {
      const { maps, currentMap } = await driver.getProperty(propertyId);
      expect(maps).toMatchObject(ids.map((id, index) => ({ id, isCurrent: index === 0 })));
      expect(currentMap?.id).toBe(ids[0]);
    }
    const [oldest, middle, newest] = [await addMap(), await addMap(), await addMap()];

    await moderator.restoreMap(oldest);
    await expectMaps(oldest, newest, middle);
    await moderator.deleteMap(oldest);
    await expectMaps(newest, middle);
    await moderator.deleteMap(middle);
    await moderator.deleteMap(newest);
    await expectMaps();
    await expectRefusal(moderator.restoreMap(oldest), 'not_found');
  });

  test('pins replace those before, and must lie on the map with a label', async (context) => {
    const { backend, driver, moderator, propertyId } = context;
    const map = await backend.addMap(propertyId, { pins: [{ x: 0, y: 0, building: 'A' }] });
    const pins = [{ x: 0.25, y: 0.5, building: '12', units: '1201-1216, 1220' }];

    expect(await moderator.putPins(map.id, pins)).toEqual({ ...map, pins });
    await expectRefusal(moderator.putPins(map.id, [{ ...pins[0], x: 1.1 }]), 'invalid_input');
    await expectRefusal(moderator.putPins(map.id, [{ x: 0.5, y: 0.5 }]), 'invalid_input');
    expect((await driver.getProperty(propertyId)).maps[0].pins).toEqual(pins);
  });
});
