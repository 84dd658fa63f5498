import type { MapImage, MapSize, PropertyMap } from '@whichdoor/core/api/maps';

import type { propertyMaps } from '../db/schema/properties';

type MapRow = typeof propertyMaps.$inferSelect;
export type MapImageRow = Pick<MapRow, 'id' | 'width' | 'height' | 'addedAt'>;

export function toMapImage({ id, width, height, addedAt }: MapImageRow): MapImage {
  const url = (size: MapSize): string => `/maps/${id}/${size}.webp`;
  return {
    id,
    width,
    height,
    addedAt: addedAt.toISOString(),
    urls: { thumb: url('thumb'), preview: url('preview'), full: url('full') },
  };
}

export function toPropertyMap(row: MapRow): PropertyMap {
  return { ...toMapImage(row), isCurrent: row.isCurrent, pins: row.pins };
}
