import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '@whichdoor/core/api/errors';
import { and, eq } from 'drizzle-orm';
import sharp from 'sharp';

import type { CatalogueContext } from '../context';
import type { ImportJob } from './run-import';
import type { Database } from '../db/database';
import { propertyMaps } from '../db/schema/properties';
import { decisions } from '../db/schema/uploads';
import { publishMap } from '../maps/publish';

async function hasHadMap(db: Database, propertyId: string): Promise<boolean> {
  const present = await db.$count(propertyMaps, eq(propertyMaps.propertyId, propertyId));
  const takenDown = await db.$count(
    decisions,
    and(eq(decisions.propertyId, propertyId), eq(decisions.action, 'take_down_map')),
  );
  return present + takenDown > 0;
}

async function readImage(tableFile: string, mapPath: string): Promise<Buffer> {
  if (/^https?:/i.test(mapPath)) {
    throw new ApiError('invalid_input', 'The map is a web address: download it and name the file.');
  }
  const file = path.resolve(path.dirname(tableFile), mapPath.replaceAll('\\', '/'));
  const image = await readFile(file).catch(() => {
    throw new ApiError('not_found', `There is no readable file at ${file}.`);
  });
  // Decoding it whole is what finds a file that was cut short.
  await sharp(image)
    .resize(1, 1, { fit: 'fill' })
    .toBuffer()
    .catch(() => {
      throw new ApiError('invalid_input', `${file} is damaged, or is not JPEG, PNG, WebP or TIFF.`);
    });
  return image;
}

/**
 * Publishes the image at `mapPath` if the property has never had a map, and returns whether it did.
 * Later maps are a moderator's decision. `propertyId` is undefined for a new property in a dry run,
 * and for one that a concurrent import inserted.
 */
export async function publishFirstMap(
  context: CatalogueContext,
  job: ImportJob,
  propertyId: string | undefined,
  mapPath: string,
): Promise<boolean> {
  if (propertyId && (await hasHadMap(context.db, propertyId))) return false;
  const image = await readImage(job.file, mapPath);
  if (job.dryRun) return true;
  if (!propertyId) return false;

  await publishMap(context, { propertyId, image });
  return true;
}
