import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { renderAccountHook } from '@whichdoor/test/app/render-hook';
import { createServer } from '@whichdoor/test/app/server';

import { refreshProperty } from '@/lib/api/properties';

import { useRecordRecent } from './useRecordRecent';

let server;
let phone;
let renderedProperty;

beforeEach(async () => {
  server = createServer();
  renderedProperty = await server.addMappedProperty();
  phone = await createSignedInPhone(server);
  await refreshProperty(phone.account, renderedProperty.id);
});

function recordRecent() {
  const options = { isPlaceholder: false, isMapSettled: true, isPreviewLoaded: false };
  return renderAccountHook(phone, () => useRecordRecent(renderedProperty, options));
}

function getOfflineCopy() {
  return phone.localData.properties.get(renderedProperty.id);
}

test('an opened property gets an offline copy', async () => {
  await recordRecent();
  expect(getOfflineCopy()).toEqual(renderedProperty);
});

describe('when a response arrives between a render and its effects', () => {
  test('a newer offline copy is kept', async () => {
    await recordRecent();
    const newMap = server.addMap(renderedProperty.id);
    await refreshProperty(phone.account, renderedProperty.id);

    await recordRecent();

    expect(getOfflineCopy().currentMap.id).toBe(newMap.id);
  });

  test('the first offline copy is the response', async () => {
    const newMap = server.addMap(renderedProperty.id);
    await refreshProperty(phone.account, renderedProperty.id);

    await recordRecent();

    expect(getOfflineCopy().currentMap.id).toBe(newMap.id);
  });

  test('nothing is stored after a 404', async () => {
    await server.moderatorApi.updateProperty(renderedProperty.id, { status: 'hidden' });
    await refreshProperty(phone.account, renderedProperty.id);

    await recordRecent();

    expect(getOfflineCopy()).toBeUndefined();
  });
});
