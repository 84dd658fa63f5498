import { mapUrls, type MapImage, type PropertyMap } from '@whichdoor/core/api/maps';

import type { propertyMaps } from '../db/schema/properties';

export type MapRow = typeof propertyMaps.$inferSelect;
export type MapImageRow = Pick<MapRow, 'id' | 'width' | 'height' | 'addedAt'>;

export function toMapImage({ id, width, height, addedAt }: MapImageRow): MapImage {
  return { id, width, height, addedAt: addedAt.toISOString(), urls: mapUrls(id) };
}

export function toPropertyMap(row: MapRow): PropertyMap {
  return { ...toMapImage(row), isCurrent: row.isCurrent, pins: row.pins };
}
