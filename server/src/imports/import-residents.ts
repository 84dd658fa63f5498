import { RESIDENT_ROWS } from './resident-rows';
import { runImport, type Entry, type ImportJob, type ImportReporter } from './run-import';
import type { Database } from '../db/database';
import {
  findUnknownPropertyIds,
  linkByAddress,
  saveResidents,
  type ResidentProfile,
} from '../residents/service';

interface ResidentImportCounts {
  saved: number;
  /** Saved profiles that have no property, and therefore no map. */
  unlinked: number;
  skipped: number;
}

/** Reports and drops rows with an unknown `propertyId`, for which `saveResidents` would throw. */
async function dropUnknownPropertyIds(
  db: Database,
  batch: Entry<ResidentProfile>[],
  reporter: ImportReporter,
): Promise<ResidentProfile[]> {
  const profiles = batch.map(({ item }) => item);
  const unknownIds = new Set(await findUnknownPropertyIds(db, profiles));

  return batch.flatMap(({ lines, item }) => {
    if (!item.propertyId || !unknownIds.has(item.propertyId)) return item;
    reporter.skipped(lines, `No property has the id ${item.propertyId}.`);
    return [];
  });
}

/** Upserts each row's profile by ResID. Each batch is its own transaction. */
export async function importResidents(db: Database, job: ImportJob): Promise<ResidentImportCounts> {
  const counts = { saved: 0, unlinked: 0 };

  const rowCount = await runImport(job, RESIDENT_ROWS, async (batch) => {
    const rows = await dropUnknownPropertyIds(db, batch, job.reporter);
    // Linked before the save, so that a dry run can count unlinked profiles too.
    const profiles = await linkByAddress(db, rows);

    if (!job.dryRun) await saveResidents(db, profiles);
    counts.saved += profiles.length;
    counts.unlinked += profiles.filter((profile) => !profile.propertyId).length;
  });
  return { ...counts, skipped: rowCount - counts.saved };
}
