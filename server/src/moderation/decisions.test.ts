import { runAccountCommand } from '@whichdoor/test/server/account-command';
import { createUpload } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(server.stop);

const moderator = await server.addUser({ role: 'moderator' });
const driver = await server.addUser();
const propertyId = await server.addProperty({ name: 'Oak Ridge Apartments' });
const { http } = moderator;

let map;
let upload;
beforeEach(async () => {
  map = await server.addMap(propertyId);
  upload = await createUpload(driver, { propertyId });
});

async function getLatestDecision() {
  const [decision] = await runAccountCommand(server, 'decisions', '--last', '1');
  return decision;
}

test.each([
  ['approve', () => http.post(`/uploads/${upload.id}/approve`).send({ propertyId })],
  ['reject', () => http.post(`/uploads/${upload.id}/reject`).send({ reason: 'Blurry' })],
  ['edit_property', () => http.patch(`/properties/${propertyId}`).send({ features: ['gate'] })],
  ['restore_map', () => http.patch(`/maps/${map.id}`).send({ isCurrent: true })],
  ['take_down_map', () => http.delete(`/maps/${map.id}`)],
  ['set_pins', () => http.put(`/maps/${map.id}/pins`).send({ pins: [] })],
])('%s is recorded with its moderator, property and time', async (action, sendRequest) => {
  await sendRequest();

  expect(await getLatestDecision()).toMatchObject({
    action,
    moderator: moderator.authSubject,
    property: 'Oak Ridge Apartments',
    at: server.clock.now(),
  });
});

test('a rejection names the uploader, so that an operator can suspend them', async () => {
  await http.post(`/uploads/${upload.id}/reject`).send({ reason: 'Offensive' }).expect(200);

  expect(await getLatestDecision()).toMatchObject({
    uploader: driver.authSubject,
    detail: 'Offensive',
  });
});
