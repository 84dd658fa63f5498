import { ApiError } from '@whichdoor/core/api/errors';
import { inArray } from 'drizzle-orm';

import type { CatalogueContext } from '../context';
import { giveFirstMap } from './first-map';
import { PROPERTY_ROWS, type PropertyRow } from './property-rows';
import { runImport, type Entry, type ImportJob } from './run-import';
import type { Database } from '../db/database';
import { properties } from '../db/schema/properties';
import { addProperties } from '../properties/catalogue';

interface PropertyImportCounts {
  added: number;
  known: number;
  skipped: number;
  mapsPublished: number;
  mapsRefused: number;
}

type Batch = Entry<PropertyRow>[];
type IdsByKey = Map<string, string>;

async function findKnownIds(db: Database, batch: Batch): Promise<IdsByKey> {
  const keys = batch.map(({ key }) => key);
  const known = await db
    .select({ id: properties.id, importKey: properties.importKey })
    .from(properties)
    .where(inArray(properties.importKey, keys));
  return new Map(known.map(({ importKey, id }) => [importKey, id]));
}

/** Adds what the catalogue lacks, and never changes what it has. Each batch commits by itself. */
export async function importProperties(
  context: CatalogueContext,
  job: ImportJob,
): Promise<PropertyImportCounts> {
  const { db, clock } = context;
  const counts = { added: 0, known: 0, mapsPublished: 0, mapsRefused: 0 };

  async function saveProperties(batch: Batch): Promise<IdsByKey> {
    const ids = await findKnownIds(db, batch);
    const unknown = batch.filter(({ key }) => !ids.has(key)).map(({ item }) => item.details);
    counts.known += ids.size;
    counts.added += unknown.length;
    if (job.dryRun || unknown.length === 0) return ids;

    const added = await db.transaction((transaction) =>
      addProperties(transaction, unknown, clock.now()),
    );
    for (const { importKey, id } of added) ids.set(importKey, id);
    return ids;
  }

  async function saveMaps(batch: Batch, ids: IdsByKey): Promise<void> {
    for (const { lines, key, item } of batch) {
      if (!item.mapPath) continue;
      try {
        if (await giveFirstMap(context, job, ids.get(key), item.mapPath)) counts.mapsPublished += 1;
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        counts.mapsRefused += 1;
        job.reporter.leftWithoutMap(lines, error.message);
      }
      job.reporter.reached(lines.last);
    }
  }

  const rowCount = await runImport(job, PROPERTY_ROWS, async (batch) => {
    await saveMaps(batch, await saveProperties(batch));
  });
  return { ...counts, skipped: rowCount - counts.added - counts.known };
}
