import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { BUNDLE_PATH, PROJECT_ROOT } from './server-process';
import coreManifest from '../../core/package.json';
import serverManifest from '../../server/package.json';

async function listBundledFiles() {
  const { sources } = JSON.parse(await readFile(`${BUNDLE_PATH}.map`, 'utf8'));
  const bundleDirectory = path.dirname(BUNDLE_PATH);
  return sources.map((source) => path.relative(PROJECT_ROOT, path.join(bundleDirectory, source)));
}

test("the bundle contains only server source, core source and core's dependencies", async () => {
  const dependencyNames = Object.keys(coreManifest.dependencies).join('|');
  const allowedPath = new RegExp(`^(server|core)/src/|node_modules/(${dependencyNames})/`);
  const filePaths = await listBundledFiles();

  expect(filePaths).toContain('server/src/main.ts');
  expect(filePaths.filter((filePath) => !allowedPath.test(filePath))).toEqual([]);
});

test('core is the only workspace that the server can import at run time', () => {
  const dependencyNames = Object.keys(serverManifest.dependencies);
  expect(dependencyNames.filter((name) => name.startsWith('@whichdoor/'))).toEqual([
    '@whichdoor/core',
  ]);
});

test.each(['/dev/inbox', '@example.com'])('the bundle does not contain "%s"', async (text) => {
  const bundle = await readFile(BUNDLE_PATH, 'utf8');
  expect(bundle.includes(text)).toBe(false);
});
