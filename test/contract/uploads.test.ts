import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { describeBackends, expectRefusal, readIds } from './backends';
import { DAY, MINUTE } from '../support/clock';
import { propertyDetails } from '../support/properties';

const NEW_PLACE = { newName: 'Fern Hollow', newAddress: '5 Fern St', lat: 30.25, lng: -97.75 };

async function send({ backend, driver, propertyId }, fields = { propertyId }) {
  backend.clock.advance(MINUTE);
  return driver.sendUpload(fields, await backend.photo());
}

describeBackends(() => {
  test('an upload waits, seen only by its uploader and moderators', async (context) => {
    const { backend, driver, colleague, moderator } = context;
    const photo = { ...(await backend.photo(900, 1200)), onProgress: vi.fn() };
    const upload = await driver.sendUpload({ ...NEW_PLACE, comment: 'Café 📦' }, photo);

    expect(upload).toMatchObject({ ...NEW_PLACE, comment: 'Café 📦', width: 900, height: 1200 });
    expect(upload).toMatchObject({ status: 'pending', property: null, mapId: null });
    expect(photo.onProgress).toHaveBeenLastCalledWith(1);
    expect(await driver.listUploads()).toEqual({ items: [upload] });
    expect(await moderator.getUpload(upload.id)).toEqual(upload);
    expect(await colleague.listUploads()).toEqual({ items: [] });
    await expectRefusal(colleague.getUpload(upload.id), 'not_found');
  });

  test('a photo has a long edge of 800 to 2,400 px', async ({ backend, driver, propertyId }) => {
    const sendAt = async (edge) =>
      driver.sendUpload({ propertyId }, await backend.photo(600, edge));
    await expectRefusal(sendAt(799), 'photo_too_small', { message: 'Photo too small to read' });
    await sendAt(800);
    await sendAt(2400);
    await expectRefusal(sendAt(2401), 'too_large');
  });

  test('it needs a known property, or a name and an address', async (context) => {
    await expectRefusal(send(context, { newName: 'Fern Hollow' }), 'invalid_input');
    await expectRefusal(send(context, { propertyId: randomUUID() }), 'not_found');
  });

  test('ten in 24 hours: a repeat is free, and a new account no way round', async (context) => {
    const { backend, driver, colleague, email, propertyId } = context;
    const repeated = { id: randomUUID(), propertyId };
    const first = await send(context, repeated);
    const retryAt = new Date(Date.parse(first.createdAt) + DAY);
    await send(context, repeated);
    for (let sent = 1; sent < 10; sent++) await send(context);

    const limit = { message: 'Daily upload limit reached.', retryAt };
    await expectRefusal(send(context), 'upload_limit', limit);
    expect(await send(context, repeated)).toEqual(first);
    await expectRefusal(send({ ...context, driver: colleague }, repeated), 'conflict');

    await driver.deleteAccount();
    const returning = { ...context, driver: await backend.newClient({ email }) };
    await expectRefusal(send(returning), 'upload_limit', limit);
    backend.clock.set(retryAt);
    await send(returning);
  });

  test('the queue is oldest first, in pages, with its total', async (context) => {
    const { backend, moderator } = context;
    const ids = await readIds(moderator.listPendingUploads);
    while (ids.length < 35) {
      const upload = await send({ ...context, driver: await backend.newClient() });
      ids.push(upload.id);
    }
    const { items, total } = await moderator.listPendingUploads();
    expect([items.length, total]).toEqual([30, 35]);
    expect(await readIds(moderator.listPendingUploads)).toEqual(ids);
  });

  test('approval makes the current map, which inherits no pins', async (context) => {
    const { backend, driver, moderator, propertyId } = context;
    const old = await backend.addMap(propertyId, { pins: [{ x: 0, y: 1, building: 'J' }] });
    const { id } = await send(context);

    const { status, mapId } = await moderator.approveUpload(id, { propertyId });

    expect(status).toBe('approved');
    expect((await driver.getProperty(propertyId)).maps).toMatchObject([
      { id: mapId, isCurrent: true, pins: [], width: 1200, height: 900 },
      { ...old, isCurrent: false },
    ]);
    expect(await readIds(moderator.listPendingUploads)).not.toContain(id);
    await expectRefusal(moderator.rejectUpload(id, 'Blurry'), 'conflict');
  });

  test('approval can make a property, but not one that is listed', async (context) => {
    const { driver, moderator } = context;
    const newProperty = propertyDetails({ name: 'Fern Hollow' });
    const [first, second] = [await send(context, NEW_PLACE), await send(context, NEW_PLACE)];

    await moderator.approveUpload(first.id, { newProperty });
    await expectRefusal(moderator.approveUpload(second.id, { newProperty }), 'invalid_input');
    await expectRefusal(moderator.approveUpload(second.id, { propertyId: first.id }), 'not_found');

    expect((await driver.listUploads()).items).toMatchObject([
      { status: 'pending' },
      { status: 'approved', property: { ...newProperty, hasMap: true } },
    ]);
  });

  test('a rejection tells the uploader why', async (context) => {
    const { driver, moderator, propertyId } = context;
    const { id } = await send(context);
    await expectRefusal(driver.rejectUpload(id, 'Mine'), 'forbidden');
    await expectRefusal(moderator.rejectUpload(id, ' '), 'invalid_input');
    await moderator.rejectUpload(id, 'Blurry');

    expect(await driver.getUpload(id)).toMatchObject({
      status: 'rejected',
      rejectReason: 'Blurry',
    });
    await expectRefusal(moderator.approveUpload(id, { propertyId }), 'conflict');
  });
});
