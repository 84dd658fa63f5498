import { inArray } from 'drizzle-orm';

import { RESIDENT_ROWS } from './resident-rows';
import { runImport, type ImportJob } from './run-import';
import type { Database } from '../db/database';
import { byId } from '../db/rows';
import { properties } from '../db/schema/properties';
import { saveResidents } from '../residents/service';

interface ResidentImportCounts {
  saved: number;
  skipped: number;
}

/** Adds each row's profile, or replaces the one with its ResID. Each batch commits by itself. */
export async function importResidents(db: Database, job: ImportJob): Promise<ResidentImportCounts> {
  let saved = 0;

  const rowCount = await runImport(job, RESIDENT_ROWS, async (batch) => {
    // Checked here too, so that a wrong id costs its own row and not the whole batch.
    const namedIds = batch.flatMap(({ item }) => item.propertyId ?? []);
    const known = await db
      .select({ id: properties.id })
      .from(properties)
      .where(inArray(properties.id, namedIds))
      .then(byId);

    const profiles = batch.flatMap(({ lines, item }) => {
      if (!item.propertyId || known.has(item.propertyId)) return item;
      job.reporter.skipped(lines, 'No property has that id.');
      return [];
    });
    if (!job.dryRun) await saveResidents(db, profiles);
    saved += profiles.length;
  });
  return { saved, skipped: rowCount - saved };
}
