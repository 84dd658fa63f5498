import { startTestServer } from '@whichdoor/test/server/test-server';
import { propertyDetails } from '@whichdoor/test/support/properties';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { addProperties } from '../properties/catalogue';

const AUSTIN = { lat: 30.2, lng: -97.8 };
const DALLAS = { lat: 32.8, lng: -96.8 };

const server = await startTestServer();
afterAll(server.stop);
const driver = await server.addUser();
const moderator = await server.addUser({ role: 'moderator' });

let propertyId;

beforeEach(async () => {
  await server.db.$client.query('truncate properties cascade');
  propertyId = await server.addProperty({ name: 'Oak Ridge', street: '40 Pecan St', ...AUSTIN });
});

async function searchIds(parameters, user = driver) {
  const { body } = await user.http.get('/properties').query(parameters).expect(200);
  return body.items.map(({ id }) => id);
}

async function updateProperty(changes) {
  await moderator.http.patch(`/properties/${propertyId}`).send(changes).expect(200);
}

describe.each([
  ['name', { q: 'oak ridge' }],
  ['misspelled name', { q: 'oak rigde' }],
  ['part of the name', { q: 'oak valley' }],
  ['address', { q: '40 Pecan St, Austin' }],
  ['nearby address', { q: '44 Pecan St, Austin' }],
  ['position', AUSTIN],
])('a search by %s', (_description, parameters) => {
  test('excludes a hidden property', async () => {
    await updateProperty({ status: 'hidden' });
    expect(await searchIds(parameters)).toEqual([]);
  });

  test('includes a restored property', async () => {
    await updateProperty({ status: 'hidden' });
    await updateProperty({ status: 'active' });
    expect(await searchIds(parameters)).toEqual([propertyId]);
  });
});

test('the newly mapped list excludes a hidden property', async () => {
  await server.addMap(propertyId);
  await updateProperty({ status: 'hidden' });
  expect(await searchIds({})).toEqual([]);
});

test("a moderator's search excludes a hidden property", async () => {
  await updateProperty({ status: 'hidden' });
  expect(await searchIds({ q: 'oak ridge' }, moderator)).toEqual([]);
});

test('a hidden property does not suppress weaker matches', async () => {
  const similarId = await server.addProperty({ name: 'Oak Bridge' });
  await updateProperty({ status: 'hidden' });
  expect(await searchIds({ q: 'oak ridge' })).toEqual([similarId]);
});

test('editing a hidden property keeps it excluded', async () => {
  await updateProperty({ status: 'hidden' });
  await updateProperty({ name: 'Juniper Flats' });
  expect(await searchIds({ q: 'juniper flats' })).toEqual([]);
});

describe.each([
  ['name', 'Oak Ridge', 'Juniper Flats'],
  ['street', '40 Pecan St', '900 Congress Ave'],
  ['city', 'Austin', 'Leander'],
  ['postalCode', '78745', '78641'],
])('after an edit of %s', (field, oldValue, newValue) => {
  beforeEach(() => updateProperty({ [field]: newValue }));

  test('the new value matches', async () => {
    expect(await searchIds({ q: newValue })).toEqual([propertyId]);
  });

  test('the old value does not match', async () => {
    expect(await searchIds({ q: oldValue })).toEqual([]);
  });
});

test('a misspelling of an edited name matches', async () => {
  await updateProperty({ name: 'Sycamore' });
  expect(await searchIds({ q: 'sicamore' })).toEqual([propertyId]);
});

test('an edited position changes the order by distance', async () => {
  const wacoId = await server.addProperty({ lat: 31.5, lng: -97.1 });
  await updateProperty(DALLAS);
  expect(await searchIds(DALLAS)).toEqual([propertyId, wacoId]);
});

test('a property that is added twice appears once', async () => {
  const duplicate = propertyDetails({ name: 'OAK RIDGE APTS', street: '40 Pecan Street' });
  await addProperties(server.db, [duplicate], server.clock.now());
  expect(await searchIds({ q: 'oak ridge' })).toEqual([propertyId]);
});

test.each([
  ['tsvector syntax', String.raw`O'Neil \ "Lofts":1A & (Sons)`],
  ['emoji', '🌵 Cactus Flats'],
  ['a word of the maximum length', 'z'.repeat(200)],
  ['surrogate pairs', '𠮷'.repeat(60)],
  ['only stop words', 'The Complex'],
])('a name with %s is searchable', async (_description, name) => {
  await updateProperty({ name });
  expect(await searchIds({ q: name })).toEqual([propertyId]);
});
