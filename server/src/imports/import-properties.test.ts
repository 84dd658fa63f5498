import { randomUUID } from 'node:crypto';

import { createRecordingReporter } from '@whichdoor/test/server/import-reporter';
import { listMediaFiles, queryRows } from '@whichdoor/test/server/inspection';
import { getJson, runConcurrently } from '@whichdoor/test/server/requests';
import { createScratchFolder } from '@whichdoor/test/server/scratch-folder';
import { plainJpeg, startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { importProperties } from './import-properties';

const server = await startTestServer();
const inputDirectory = await createScratchFolder();
afterAll(server.stop);
afterAll(inputDirectory.remove);

const moderator = await server.addUser({ role: 'moderator' });
const jpeg = await plainJpeg();
await inputDirectory.write('maps/valid.jpg', jpeg);
await inputDirectory.write('maps/truncated.jpg', jpeg.subarray(0, jpeg.length / 2));

const DEFAULT_ROW = {
  name: 'Oak Ridge',
  street: '1 Elm St',
  city: 'Austin',
  state: 'TX',
  zip: '78745',
  lat: '30.2',
  lng: '-97.8',
  map: '',
};
const ROW_WITH_MAP = { map: 'maps/valid.jpg' };

beforeEach(() => queryRows(server, 'truncate properties cascade'));

/** Imports one row for each element of `rowOverrides`, which is merged into `DEFAULT_ROW`. */
async function importRows(rowOverrides, options) {
  const rows = rowOverrides.map((overrides) => Object.values({ ...DEFAULT_ROW, ...overrides }));
  const csv = [Object.keys(DEFAULT_ROW), ...rows].join('\n');
  const file = await inputDirectory.write(`${randomUUID()}.csv`, csv);
  const reporter = createRecordingReporter();
  const counts = await importProperties(server.context, { file, reporter, ...options });
  return { ...counts, reasonsByLine: reporter.reasons };
}

function createDistinctRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({ street: `${index + 1} Elm St` }));
}

async function getOnlyProperty() {
  const rows = await queryRows(server, 'select id from properties');
  expect(rows).toHaveLength(1);
  return getJson(moderator, `/properties/${rows[0].id}`);
}

async function editOnlyProperty(changes) {
  const { id } = await getOnlyProperty();
  await moderator.http.patch(`/properties/${id}`).send(changes).expect(200);
}

async function readStoredData() {
  return {
    properties: await queryRows(server, 'select * from properties order by id'),
    maps: await queryRows(server, 'select * from property_maps order by id'),
    mediaFiles: await listMediaFiles(server),
  };
}

describe('a first import', () => {
  test('makes a property searchable', async () => {
    await importRows([{ name: 'JUNIPER FLATS' }]);

    const { items } = await getJson(moderator, '/properties?q=junip');
    expect(items).toMatchObject([{ name: 'Juniper Flats' }]);
  });

  test('skips an invalid row and reports its line and reason', async () => {
    const result = await importRows([{ name: '' }, DEFAULT_ROW]);

    expect(result).toMatchObject({ added: 1, skipped: 1 });
    expect(result.reasonsByLine).toEqual({ 2: 'The name is missing.' });
  });

  test('skips a duplicate row and reports the line of the original', async () => {
    const result = await importRows([DEFAULT_ROW, { name: 'OAK RIDGE', street: '1 Elm Street' }]);

    expect(result.reasonsByLine).toEqual({ 3: 'Line 2 has the same name, street and ZIP code.' });
  });

  test('saves every row of a file that spans several batches', async () => {
    await importRows(createDistinctRows(2100));

    expect(await queryRows(server, 'select id from properties')).toHaveLength(2100);
  });

  test("updates the query planner's row estimate", async () => {
    await importRows(createDistinctRows(40));

    const rows = await queryRows(
      server,
      "select reltuples from pg_class where relname = 'properties'",
    );
    expect(rows).toEqual([{ reltuples: 40 }]);
  });

  test('counts each property once when two imports run concurrently', async () => {
    const [first, second] = await runConcurrently(2, () => importRows(createDistinctRows(200)));

    expect(first.added + second.added).toBe(200);
  });

  test('fails with the first error when every row is invalid', async () => {
    await expect(importRows([{ city: '' }, { name: '' }])).rejects.toThrow(
      'Every row was skipped. First error: The city is missing.',
    );
  });

  test('fails when the file has only a header', async () => {
    await expect(importRows([])).rejects.toThrow('The file has no rows below its header.');
  });
});

describe('a dry run', () => {
  const rows = [ROW_WITH_MAP, { name: '' }, { name: 'Elm Court', map: 'maps/truncated.jpg' }];

  test('saves nothing', async () => {
    const expected = await readStoredData();

    await importRows(rows, { dryRun: true });

    expect(await readStoredData()).toEqual(expected);
  });

  test('reports the same result as the import', async () => {
    const dryRunResult = await importRows(rows, { dryRun: true });

    expect(dryRunResult).toMatchObject({ added: 2, skipped: 1, mapsPublished: 1, mapsRejected: 1 });
    expect(await importRows(rows)).toEqual(dryRunResult);
  });
});

describe('the map column', () => {
  test.each(['maps/valid.jpg', 'maps\\valid.jpg'])('publishes the image at %s', async (map) => {
    await importRows([{ map }]);

    const { thumbUrl } = await getOnlyProperty();
    await moderator.http.get(thumbUrl).expect(200).expect('Content-Type', 'image/webp');
  });

  test.each([
    ['maps/missing.jpg', /no readable file at .*missing\.jpg/],
    ['maps/truncated.jpg', /truncated\.jpg is damaged/],
    ['https://example.com/site.jpg', /download it/],
  ])('rejects %s but adds the property', async (map, expectedReason) => {
    const result = await importRows([{ map }]);

    expect(result).toMatchObject({ added: 1, mapsPublished: 0, mapsRejected: 1 });
    expect(result.reasonsByLine[2]).toMatch(expectedReason);
  });
});

describe('a later import', () => {
  test('of the same file changes nothing', async () => {
    await importRows([ROW_WITH_MAP]);
    const expected = await readStoredData();

    const result = await importRows([ROW_WITH_MAP]);

    expect(result).toMatchObject({ added: 0, existing: 1, mapsPublished: 0 });
    expect(await readStoredData()).toEqual(expected);
  });

  test.each([
    { name: 'OAK RIDGE APTS' },
    { street: '1 Elm Street' },
    { street: '1 Elm St Apt 4' },
    { zip: '78745-1234' },
  ])('matches the existing property when spelled %o', async (overrides) => {
    await importRows([DEFAULT_ROW]);

    expect(await importRows([overrides])).toMatchObject({ added: 0, existing: 1 });
  });

  test("keeps a moderator's correction", async () => {
    await importRows([{ name: 'Mapel Court' }]);
    await editOnlyProperty({ name: 'Maple Court' });

    await importRows([{ name: 'Mapel Court' }]);

    expect(await getOnlyProperty()).toMatchObject({ name: 'Maple Court' });
  });

  test('matches a corrected property by its corrected name', async () => {
    await importRows([{ name: 'Mapel Court' }]);
    await editOnlyProperty({ name: 'Maple Court' });

    expect(await importRows([{ name: 'Maple Court' }])).toMatchObject({ added: 0, existing: 1 });
  });

  test('keeps a hidden property hidden', async () => {
    await importRows([DEFAULT_ROW]);
    await editOnlyProperty({ status: 'hidden' });

    await importRows([DEFAULT_ROW]);

    expect(await getOnlyProperty()).toMatchObject({ status: 'hidden' });
  });

  test('publishes a map for a property that never had one', async () => {
    await importRows([DEFAULT_ROW]);

    await importRows([ROW_WITH_MAP]);

    expect(await getOnlyProperty()).toMatchObject({ hasMap: true });
  });

  test('keeps a newer map current', async () => {
    await importRows([ROW_WITH_MAP]);
    const { id } = await getOnlyProperty();
    const newerMap = await server.addMap(id);

    await importRows([ROW_WITH_MAP]);

    expect(await getOnlyProperty()).toMatchObject({ currentMap: { id: newerMap.id } });
  });

  test('does not restore a map that a moderator deleted', async () => {
    await importRows([ROW_WITH_MAP]);
    const { currentMap } = await getOnlyProperty();
    await moderator.http.delete(`/maps/${currentMap.id}`).expect(204);

    await importRows([ROW_WITH_MAP]);

    expect(await getOnlyProperty()).toMatchObject({ maps: [] });
  });
});
