import { cleanup } from '@testing-library/react-native';
import { createSignedInPhone } from '@whichdoor/test/app/phone';
import { renderAccountHook } from '@whichdoor/test/app/render-hook';
import { createServer } from '@whichdoor/test/app/server';
import { flushPromises } from '@whichdoor/test/app/time';

import { getLatestProperty, prefetchProperty, refreshProperty, useProperty } from './properties';

let server;
let phone;
let property;

beforeEach(async () => {
  server = createServer();
  property = await server.addMappedProperty();
  phone = await createSignedInPhone(server);
  await phone.addFavorite(property);
});

function getCurrentMapId() {
  return getLatestProperty(phone.account, property.id).currentMap.id;
}

/** Returns a function that delivers the response. */
async function startDelayedRequest(requestProperty) {
  const releaseResponses = phone.network.delayResponses('getProperty');
  requestProperty(phone.account, property.id);
  await flushPromises();
  return () => {
    releaseResponses();
    return flushPromises();
  };
}

describe('a refresh during an older request', () => {
  let newMap;
  let deliverOldResponse;
  let deliverNewResponse;

  beforeEach(async () => {
    deliverOldResponse = await startDelayedRequest(prefetchProperty);
    newMap = server.addMap(property.id);
    deliverNewResponse = await startDelayedRequest(refreshProperty);
  });

  test('wins when the responses arrive in order', async () => {
    await deliverOldResponse();
    await deliverNewResponse();
    expect(getCurrentMapId()).toBe(newMap.id);
  });

  test('wins when the older response arrives last', async () => {
    await deliverNewResponse();
    await deliverOldResponse();
    expect(getCurrentMapId()).toBe(newMap.id);
  });
});

test('a response that arrives after its screen has closed updates the offline copy', async () => {
  const newMap = server.addMap(property.id);
  const releaseResponses = phone.network.delayResponses('getProperty');
  await renderAccountHook(phone, () => useProperty(property.id));
  cleanup();

  releaseResponses();
  await flushPromises();

  expect(getCurrentMapId()).toBe(newMap.id);
});

test('a property stays deleted when a network error follows its 404', async () => {
  await refreshProperty(phone.account, property.id);
  await server.moderatorApi.updateProperty(property.id, { status: 'hidden' });
  await refreshProperty(phone.account, property.id);

  phone.network.setReachable(false);
  await refreshProperty(phone.account, property.id);

  expect(getLatestProperty(phone.account, property.id)).toBeUndefined();
});

test('a superseded 404 does not delete a restored property', async () => {
  await server.moderatorApi.updateProperty(property.id, { status: 'hidden' });
  const deliverNotFound = await startDelayedRequest(prefetchProperty);
  await server.moderatorApi.updateProperty(property.id, { status: 'active' });
  const deliverProperty = await startDelayedRequest(refreshProperty);

  await deliverProperty();
  await deliverNotFound();

  expect(getCurrentMapId()).toBe(property.currentMap.id);
});
