import type { User } from '@whichdoor/core/api/auth';
import { isVisibleTo } from '@whichdoor/core/api/properties';
import type { Upload } from '@whichdoor/core/api/uploads';

import type { CatalogueContext } from '../context';
import { PHOTO_FILE, THUMB_FILE } from './photo';
import type { UploadRow } from './queries';
import { byId } from '../db/rows';
import { loadSummaries } from '../properties/queries';

/** Adds each upload's property. The uploader is left out: not even moderators learn who it was. */
export async function presentUploads(
  context: CatalogueContext,
  viewer: User,
  rows: UploadRow[],
): Promise<Upload[]> {
  const propertyIds = rows.flatMap((row) => row.propertyId ?? []);
  const summaries = await loadSummaries(context, propertyIds);
  const properties = byId(summaries.filter((property) => isVisibleTo(viewer, property)));

  return rows.map((row) => ({
    id: row.id,
    propertyId: row.propertyId,
    property: (row.propertyId && properties.get(row.propertyId)) || null,
    newName: row.newName,
    newAddress: row.newAddress,
    comment: row.comment,
    lat: row.lat,
    lng: row.lng,
    imageUrl: `/uploads/${row.id}/${PHOTO_FILE}`,
    thumbUrl: `/uploads/${row.id}/${THUMB_FILE}`,
    width: row.width,
    height: row.height,
    status: row.status,
    rejectReason: row.rejectReason,
    mapId: row.mapId,
    createdAt: row.createdAt.toISOString(),
  }));
}
