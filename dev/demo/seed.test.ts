import { rm } from 'node:fs/promises';

import { findUnit, toUnitQuery } from '@whichdoor/core/units/match';
import { listMediaFiles, queryRows } from '@whichdoor/test/server/inspection';
import { getJson } from '@whichdoor/test/server/requests';
import { startTestServer } from '@whichdoor/test/server/test-server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { DESIGNS } from './designs';
import { DRIVER_EMAIL, MODERATOR_EMAIL } from './logins';
import { findPropertyId } from './properties';
import { RES_IDS } from './res-ids';
import { seedDemoData } from './seed';

let server;
let driver;

function createFailingMedia(media, maxWriteCount) {
  let writeCount = 0;
  async function writeFile(filePath, bytes) {
    writeCount += 1;
    if (writeCount > maxWriteCount) throw new Error('ENOSPC');
    await media.write(filePath, bytes);
  }
  return { ...media, write: writeFile };
}

async function dumpTables() {
  const tables = await queryRows(
    server,
    "select tablename from pg_tables where schemaname = 'public'",
  );
  return Promise.all(
    tables.map(({ tablename }) =>
      queryRows(server, `select entry::text from ${tablename} entry order by 1`),
    ),
  );
}

async function getProperty(key) {
  return getJson(driver, `/properties/${await findPropertyId(server.context, key)}`);
}

// Every test runs on a seed that failed partway and was then resumed.
beforeAll(async () => {
  server = await startTestServer();
  const failingContext = { ...server.context, media: createFailingMedia(server.context.media, 24) };
  await expect(seedDemoData(failingContext)).rejects.toThrow('ENOSPC');
  await seedDemoData(server.context);
  driver = await server.addUser({ email: DRIVER_EMAIL });
});

afterAll(() => server.stop());

describe('properties', () => {
  it('publishes each map once', async () => {
    const expectedCount = Object.values(DESIGNS).flat().length;

    expect(await queryRows(server, 'select id from property_maps')).toHaveLength(expectedCount);
  });

  it('makes the newer of two maps current', async () => {
    const [currentMap, previousMap] = (await getProperty('oakRidge')).maps;

    expect(currentMap.isCurrent).toBe(true);
    expect(Date.parse(currentMap.addedAt)).toBeGreaterThan(Date.parse(previousMap.addedAt));
  });

  it('includes a name of 70 characters', async () => {
    expect((await getProperty('cypress')).name).toHaveLength(70);
  });
});

describe('surveys', () => {
  it.each([
    ['heron', 91, 17],
    ['oakRidge', 82, 24],
    ['juniper', 58, 11],
    ['mill', 34, 14],
    ['bluebonnet', null, 2],
    ['cedarBend', null, 0],
  ])('gives %s a score of %s from %i surveys', async (key, score, surveyCount) => {
    expect(await getProperty(key)).toMatchObject({ score, surveyCount });
  });

  it('scores Bluebonnet Commons 67 after the driver submits all 5s', async () => {
    const propertyId = await findPropertyId(server.context, 'bluebonnet');

    const response = await driver.http
      .post('/surveys')
      .send({ propertyId, answers: [5, 5, 5, 5, 5, 5] });

    expect(response.body).toMatchObject({ score: 67, surveyCount: 3 });
  });
});

describe('residents', () => {
  it('sets every field of K7P2QX', async () => {
    const resident = await getJson(driver, '/resident/K7P2QX');

    expect(resident.gateCode).toBe('#0412*');
    expect(Object.values(resident)).not.toContain(null);
  });

  it.each([
    ['groundFloor', { unitFloor: 0, buildingNumber: null, gateCode: null, deliveryNotes: null }],
    ['noProperty', { property: null }],
    ['noMap', { property: { maps: [] } }],
  ])('includes the %s case', async (key, expected) => {
    expect(await getJson(driver, `/resident/${RES_IDS[key]}`)).toMatchObject(expected);
  });

  it('includes one inactive resident', async () => {
    const rows = await queryRows(server, 'select res_id from resident_profiles where not active');

    expect(rows).toEqual([{ res_id: RES_IDS.inactive }]);
  });

  it.each([
    [RES_IDS.complete, '12'],
    [RES_IDS.groundFloor, 'B'],
  ])('matches the unit of %s to the pin of building %s', async (resId, building) => {
    const { unitNumber, buildingNumber, property } = await getJson(driver, `/resident/${resId}`);
    const query = toUnitQuery({ unit: unitNumber, building: buildingNumber ?? undefined });

    expect(findUnit(property.maps[0].pins, query)).toMatchObject({
      kind: 'unit',
      pins: [{ building }],
    });
  });
});

describe('accounts', () => {
  it("sorts the driver's favorites by last opened", async () => {
    const { items } = await getJson(driver, '/favorites');

    expect(items.map(({ name }) => name)).toEqual([
      'Oak Ridge Apartments',
      'Juniper Court',
      'Heron Point',
      'The Mill at Walnut',
    ]);
  });

  it('gives the driver a note on Oak Ridge', async () => {
    const propertyId = await findPropertyId(server.context, 'oakRidge');

    expect((await getJson(driver, `/notes/${propertyId}`)).text).toContain('Park by the pool');
  });

  it('gives the driver a pending and a rejected upload', async () => {
    const { items } = await getJson(driver, '/uploads');

    expect(items.map(({ status }) => status)).toEqual(['pending', 'rejected']);
  });

  it('leaves three uploads in the moderation queue', async () => {
    expect(await queryRows(server, "select id from uploads where status = 'pending'")).toHaveLength(
      3,
    );
  });

  it('grants the moderator role to one account', async () => {
    const rows = await queryRows(server, "select auth_subject from users where role = 'moderator'");

    expect(rows).toEqual([{ auth_subject: MODERATOR_EMAIL }]);
  });
});

describe('a repeated run', () => {
  it('changes no row', async () => {
    const expectedTables = await dumpTables();

    await seedDemoData(server.context);

    expect(await dumpTables()).toEqual(expectedTables);
  });

  it('does not restore a deleted favorite', async () => {
    const propertyId = await findPropertyId(server.context, 'mill');
    await driver.http.delete(`/favorites/${propertyId}`).expect(204);

    await seedDemoData(server.context);

    const { items } = await getJson(driver, '/favorites');
    expect(items.map(({ id }) => id)).not.toContain(propertyId);
  });

  it('restores the images into an empty media directory', async () => {
    const expectedFiles = await listMediaFiles(server);
    await rm(server.context.media.root, { recursive: true });

    await seedDemoData(server.context);

    expect(await listMediaFiles(server)).toEqual(expectedFiles);
  });
});
