import { randomUUID } from 'node:crypto';

import { createRecordingReporter } from '@whichdoor/test/server/import-reporter';
import { createScratchFolder } from '@whichdoor/test/server/scratch-folder';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, expect, test } from 'vitest';

import { importResidents } from './import-residents';

const server = await startTestServer();
const folder = await createScratchFolder();
afterAll(server.stop);
afterAll(folder.remove);

const driver = await server.addUser();

const ROW = {
  'Resident ID': 'k7p-2qx',
  'First Name': 'MARY-ANN',
  Address: '12 ELM ST',
  ZIP: '2131',
  Mobile: '(617) 555-0142',
  'Unit #': '0112',
  Bldg: 'j',
  Floor: '0',
  'Gate Code': '#0412*',
  Notes: 'RING TWICE',
  'Property ID': '',
  Status: 'Active',
};

async function importRows(changes, options) {
  const rows = changes.map((change) => Object.values({ ...ROW, ...change }));
  const file = await folder.write('residents.csv', [Object.keys(ROW), ...rows].join('\n'));
  const reporter = createRecordingReporter();
  const counts = await importResidents(server.db, { file, reporter, ...options });
  return { ...counts, reasons: reporter.reasons };
}

test('a driver sees the unit and gate code as they were typed', async () => {
  const propertyId = await server.addProperty();
  await importRows([{ 'Property ID': propertyId }]);

  const { body } = await driver.http.get('/resident/K7P2QX').expect(200);
  expect(body).toMatchObject({
    firstName: 'Mary-Ann',
    street: '12 Elm St',
    postalCode: '02131',
    phone: '+16175550142',
    unitNumber: '0112',
    buildingNumber: 'j',
    unitFloor: 0,
    gateCode: '#0412*',
    deliveryNotes: 'RING TWICE',
    propertyId,
  });
});

test('a later file replaces a profile, and a dry run does not', async () => {
  await importRows([{}]);
  expect(await importRows([{ Status: 'NO' }], { dryRun: true })).toMatchObject({ saved: 1 });
  await driver.http.get('/resident/K7P2QX').expect(200);

  await importRows([{ Status: 'NO' }]);
  await driver.http.get('/resident/K7P2QX').expect(404);
});

test.each([
  [{ 'Resident ID': 'K7P2QX' }, 'Line 2 has the same ResID.'],
  [{ 'Resident ID': '1234' }, 'A ResID has 6 to 10 letters and digits.'],
  [{ Mobile: '6.17556E+09' }, 'Enter a phone number with its area code.'],
  [{ 'Unit #': '' }, 'The unit is missing.'],
  [{ Floor: 'top' }, 'The floor must be a whole number from -9 to 200.'],
  [{ 'Gate Code': '412.0' }, expect.stringMatching(/^The gate code was saved as a number/)],
  [{ 'Property ID': randomUUID() }, 'No property has that id.'],
  [{ Status: 'moved' }, 'Active must be yes or no.'],
])('a row with %o is skipped, and its neighbour is saved', async (fault, reason) => {
  const result = await importRows([{}, { 'Resident ID': 'M3N4PQ', ...fault }]);
  expect(result).toEqual({ saved: 1, skipped: 1, reasons: { 3: reason } });
});
