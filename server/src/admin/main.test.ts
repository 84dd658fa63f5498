import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { createTestDatabase } from '@whichdoor/test/server/database';
import { createScratchFolder } from '@whichdoor/test/server/scratch-folder';
import { afterAll, expect, test } from 'vitest';

const PROJECT_ROOT = fileURLToPath(new URL('../../..', import.meta.url));

const database = await createTestDatabase();
const folder = await createScratchFolder();
afterAll(database.drop);
afterAll(folder.remove);

/** Runs the command as an operator would, from a folder outside the project. */
function admin(words, databaseUrl = database.url) {
  return spawnSync('npm', ['--prefix', PROJECT_ROOT, '--silent', 'run', 'admin', '--', ...words], {
    cwd: folder.root,
    env: { ...process.env, DATABASE_URL: databaseUrl, MEDIA_DIR: folder.root },
    encoding: 'utf8',
  });
}

test('imports properties into an empty database, with progress apart from the report', async () => {
  await folder.write(
    'sites.csv',
    `Estate,Address,City,State,ZIP,Lat,Long,Owner
OAK RIDGE,1 Elm St,Austin,TX,78745,30.2,-97.8,Acme
ELM COURT,2 Elm St,Austin,TX,78745,,,Acme`,
  );
  const words = ['import-properties', 'sites.csv', '--column', 'name=Estate'];

  expect(admin([...words, '--dry-run']).stdout).toContain('Dry run: nothing was saved.');
  expect(admin(words)).toMatchObject({
    status: 0,
    stderr: 'Working: at line 2\n',
    stdout: `Columns: name="Estate", street="Address", city="City", region="State", postalCode="ZIP", lat="Lat", lng="Long"
Not used: "Owner"
Line 3 skipped. The latitude is missing.

Done.
  Properties added: 1
  Already in the catalogue: 0
  Rows skipped: 1
  Maps published: 0
  Maps rejected: 0
`,
  });
});

test('the report on residents shows no phone and no gate code', async () => {
  await folder.write(
    'residents.csv',
    `ResID,First name,Street,Unit,Phone,Gate code
K7P2QX,Ana,1 Elm St,12,512-555-0142,#0412*
K7P2QX,Ben,1 Elm St,14,512-555-0142,#0412*
M3N4PQ,Cal,1 Elm St,16,555-0142,#0412*
#0412*,Dee,1 Elm St,18,512-555-0142,`,
  );

  const { status, stdout, stderr } = admin(['import-residents', 'residents.csv']);

  expect(status).toBe(0);
  expect(stdout).toContain('Profiles saved: 1\n');
  expect(stdout).toContain('Rows skipped: 3\n');
  expect(stdout + stderr).not.toMatch(/0142|0412/);
});

test('the account commands are there too', () => {
  expect(admin(['grant-moderator', 'Mo@Example.com'])).toMatchObject({
    status: 0,
    stdout: 'mo@example.com is a moderator.\n',
  });
});

test('a missing file is one sentence and a failure', () => {
  const { status, stderr } = admin(['import-properties', 'gone.csv']);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^There is no file at .*gone\.csv\.\n$/);
});

test('a missing database is one sentence and a failure, and --help needs none', () => {
  const missing = new URL(database.url);
  missing.pathname += '_gone';

  const { status, stderr } = admin(['grant-moderator', 'mo@example.com'], missing.href);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^.*DATABASE_URL.*\n$/);

  const help = admin(['import-properties', '--help'], missing.href);
  expect(help.stdout).toContain('required: name, street, city, region, postalCode, lat, lng');
});
