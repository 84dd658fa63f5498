import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { rethrowForResource } from '@whichdoor/server/startup';

import { startDevServer } from '../../../dev/server/dev-server';
import { createTestDatabase } from '../../server/database';

/** Constant, so that the rate-limit rows in a template also apply to its copies. */
export const HASH_KEY = 'browser-test-hash-key-of-32-characters';

export interface ServerTemplate {
  databaseName: string;
  mediaDirectory: string;
}

/** Creates a scratch database and media directory: empty, or a copy of `template`. */
export async function createServerData(template?: ServerTemplate) {
  const database = await createTestDatabase(template?.databaseName).catch(
    rethrowForResource('The PostgreSQL server that DATABASE_URL names'),
  );
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'whichdoor-media-'));
  if (template) await cp(template.mediaDirectory, mediaDirectory, { recursive: true });

  return {
    databaseName: database.name,
    databaseUrl: database.url,
    mediaDirectory,
    async deleteData() {
      await database.drop();
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

/** Seeds the demo data once. Copying the result is much faster than seeding again. */
export async function createDemoTemplate() {
  const template = await createServerData();
  const { databaseUrl, mediaDirectory } = template;
  try {
    const options = { hashKey: HASH_KEY };
    const server = await startDevServer({ databaseUrl, mediaDirectory, options });
    await server.stop();
    return template;
  } catch (error) {
    await template.deleteData();
    throw error;
  }
}
