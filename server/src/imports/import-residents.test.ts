import { randomUUID } from 'node:crypto';

import { createRecordingReporter } from '@whichdoor/test/server/import-reporter';
import { queryRows } from '@whichdoor/test/server/inspection';
import { getJson } from '@whichdoor/test/server/requests';
import { createScratchFolder } from '@whichdoor/test/server/scratch-folder';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { importResidents } from './import-residents';

const server = await startTestServer();
const inputDirectory = await createScratchFolder();
afterAll(server.stop);
afterAll(inputDirectory.remove);

const UNKNOWN_PROPERTY_ID = randomUUID();
const ADDRESS = { street: '12 Elm Street', city: 'Boston', region: 'MA', postalCode: '02131' };
const DEFAULT_ROW = {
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

beforeEach(() => queryRows(server, 'truncate properties, resident_profiles cascade'));

/** Imports one row for each element of `rowOverrides`, which is merged into `DEFAULT_ROW`. */
async function importRows(rowOverrides, options) {
  const rows = rowOverrides.map((overrides) => Object.values({ ...DEFAULT_ROW, ...overrides }));
  const csv = [Object.keys(DEFAULT_ROW), ...rows].join('\n');
  const file = await inputDirectory.write('residents.csv', csv);
  const reporter = createRecordingReporter();
  const counts = await importResidents(server.db, { file, reporter, ...options });
  return { ...counts, reasonsByLine: reporter.reasons };
}

async function lookUpResident() {
  return getJson(await server.addUser(), '/resident/K7P2QX');
}

function selectProfiles() {
  return queryRows(server, 'select * from resident_profiles order by res_id');
}

describe('a first import', () => {
  test('keeps the unit, building, gate code and notes verbatim', async () => {
    await importRows([DEFAULT_ROW]);

    expect(await lookUpResident()).toMatchObject({
      unitNumber: '0112',
      buildingNumber: 'j',
      gateCode: '#0412*',
      deliveryNotes: 'RING TWICE',
    });
  });

  test('normalizes the name, address and phone number', async () => {
    await importRows([DEFAULT_ROW]);

    expect(await lookUpResident()).toMatchObject({
      firstName: 'Mary-Ann',
      street: '12 Elm St',
      postalCode: '02131',
      phone: '+16175550142',
    });
  });

  test('reads a phone number that was exported as a float', async () => {
    await importRows([{ Mobile: '6175550142.0' }]);

    expect(await lookUpResident()).toMatchObject({ phone: '+16175550142' });
  });

  test.each([
    ['0', 0],
    ['2.0', 2],
    ['', null],
  ])('reads the floor %j as %j', async (floorText, expectedFloor) => {
    await importRows([{ Floor: floorText }]);

    expect(await lookUpResident()).toMatchObject({ unitFloor: expectedFloor });
  });

  test.each([
    [{ 'Resident ID': 'K7P2QX' }, 'Line 2 has the same ResID.'],
    [{ 'Resident ID': '1234' }, 'A ResID has 6 to 10 letters and digits.'],
    [{ Mobile: '6.17556E+09' }, 'Enter a phone number with its area code.'],
    [{ 'Unit #': '' }, 'The unit is missing.'],
    [{ Floor: 'top' }, 'The floor must be a whole number from -9 to 200.'],
    [{ 'Gate Code': '412.0' }, 'The gate code was saved as a number'],
    [{ 'Unit #': '12-Mar' }, 'The unit was saved as a date'],
    [{ Bldg: '3/12/2026' }, 'The building was saved as a date'],
    [{ 'Unit #': '2:00 AM' }, 'The unit was saved as a time'],
    [{ 'Property ID': UNKNOWN_PROPERTY_ID }, `No property has the id ${UNKNOWN_PROPERTY_ID}.`],
    [{ Status: 'moved' }, 'Active must be yes or no.'],
  ])('skips only the row with %o', async (overrides, expectedReason) => {
    const result = await importRows([DEFAULT_ROW, { 'Resident ID': 'M3N4PQ', ...overrides }]);

    expect(result).toMatchObject({ saved: 1, skipped: 1 });
    expect(result.reasonsByLine).toEqual({ 3: expect.stringContaining(expectedReason) });
  });
});

describe('a profile is linked', () => {
  test('to the property whose id it has, whatever its address', async () => {
    await server.addProperty(ADDRESS);
    const propertyId = await server.addProperty();

    await importRows([{ 'Property ID': propertyId }]);

    expect(await lookUpResident()).toMatchObject({ propertyId });
  });

  test('to the only property at its address', async () => {
    const propertyId = await server.addProperty(ADDRESS);

    await importRows([DEFAULT_ROW]);

    expect(await lookUpResident()).toMatchObject({ propertyId });
  });

  test('to neither of two properties at its address', async () => {
    await server.addProperty({ ...ADDRESS, name: 'Elm Court' });
    await server.addProperty({ ...ADDRESS, name: 'Elm Tower' });

    await importRows([DEFAULT_ROW]);

    expect(await lookUpResident()).toMatchObject({ propertyId: null });
  });
});

describe('a dry run', () => {
  test('saves nothing', async () => {
    await importRows([DEFAULT_ROW], { dryRun: true });

    expect(await selectProfiles()).toEqual([]);
  });

  test('counts the profiles that no property matches', async () => {
    await server.addProperty(ADDRESS);
    const unmatchedRow = { 'Resident ID': 'M3N4PQ', Address: '14 Elm St' };

    const result = await importRows([DEFAULT_ROW, unmatchedRow], { dryRun: true });

    expect(result).toMatchObject({ saved: 2, unlinked: 1 });
  });
});

describe('a later import', () => {
  beforeEach(() => importRows([DEFAULT_ROW]));

  test('of the same file changes nothing', async () => {
    const expected = await selectProfiles();

    await importRows([DEFAULT_ROW]);

    expect(await selectProfiles()).toEqual(expected);
  });

  test('clears a field whose cell is empty', async () => {
    await importRows([{ 'Gate Code': '' }]);

    expect(await lookUpResident()).toMatchObject({ gateCode: null });
  });

  test('deactivates a profile', async () => {
    await importRows([{ Status: 'NO' }]);

    const driver = await server.addUser();
    await driver.http.get('/resident/K7P2QX').expect(404);
  });

  test('keeps a profile that the file omits', async () => {
    await importRows([{ 'Resident ID': 'M3N4PQ' }]);

    expect(await lookUpResident()).toMatchObject({ resId: 'K7P2QX' });
  });
});
