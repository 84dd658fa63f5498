import { ApiError } from '@whichdoor/core/api/errors';

import type { CatalogueContext } from '../context';
import { createPropertyFinder, type PropertyIdsByKey } from './existing-properties';
import { publishFirstMap } from './first-map';
import { PROPERTY_ROWS, type PropertyRow } from './property-rows';
import { runImport, type Entry, type ImportJob } from './run-import';
import { addProperties, refreshSearchStatistics } from '../properties/catalogue';

interface PropertyImportCounts {
  added: number;
  existing: number;
  skipped: number;
  mapsPublished: number;
  mapsRejected: number;
}

type Batch = Entry<PropertyRow>[];

/** Inserts new properties and never updates existing ones. Each batch is its own transaction. */
export async function importProperties(
  context: CatalogueContext,
  job: ImportJob,
): Promise<PropertyImportCounts> {
  const { db, clock } = context;
  const counts = { added: 0, existing: 0, mapsPublished: 0, mapsRejected: 0 };
  const findPropertyIds = await createPropertyFinder(db);

  async function saveProperties(batch: Batch): Promise<PropertyIdsByKey> {
    const idsByKey = await findPropertyIds(batch.map(({ key }) => key));
    const newEntries = batch.filter(({ key }) => !idsByKey.has(key));
    let addedCount = newEntries.length;

    if (!job.dryRun) {
      const newProperties = newEntries.map(({ item }) => item.details);
      const added = await addProperties(db, newProperties, clock.now());
      for (const { importKey, id } of added) idsByKey.set(importKey, id);
      // Fewer than `newEntries` if a concurrent import inserted some of them first.
      addedCount = added.length;
    }
    counts.added += addedCount;
    counts.existing += batch.length - addedCount;
    return idsByKey;
  }

  async function saveMaps(batch: Batch, idsByKey: PropertyIdsByKey): Promise<void> {
    for (const { lines, key, item } of batch) {
      if (!item.mapPath) continue;
      try {
        const isPublished = await publishFirstMap(context, job, idsByKey.get(key), item.mapPath);
        if (isPublished) counts.mapsPublished += 1;
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        counts.mapsRejected += 1;
        job.reporter.leftWithoutMap(lines, error.message);
      }
      job.reporter.reached(lines.last);
    }
  }

  const rowCount = await runImport(job, PROPERTY_ROWS, async (batch) => {
    await saveMaps(batch, await saveProperties(batch));
  });
  if (!job.dryRun && counts.added > 0) await refreshSearchStatistics(db);
  return { ...counts, skipped: rowCount - counts.added - counts.existing };
}
