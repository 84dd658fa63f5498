import type { MapImage, MapSize } from '@whichdoor/core/api/maps';
import type { Property } from '@whichdoor/core/api/properties';

import type { StoredFile } from '@/device/services';

import type { Records } from './collection';

/** `preview` is not stored, because a local `full` file replaces it. */
const STORED_SIZES: MapSize[] = ['full', 'thumb'];

export function getMapFileName(map: MapImage, size: MapSize): string {
  return `${map.id}-${size}.webp`;
}

export function getMissingSizes(files: Records<StoredFile>, map: MapImage): MapSize[] {
  return STORED_SIZES.filter((size) => !files.has(getMapFileName(map, size)));
}

export function hasFullSizeFile(files: Records<StoredFile>, map: MapImage): boolean {
  return files.has(getMapFileName(map, 'full'));
}

/** Files of older maps are retained until the current map has been downloaded completely. */
export function getRetainedFiles(files: Records<StoredFile>, property: Property): StoredFile[] {
  if (!property.currentMap) return [];
  const maps = hasFullSizeFile(files, property.currentMap) ? [property.currentMap] : property.maps;
  const fileNames = maps.flatMap((map) => STORED_SIZES.map((size) => getMapFileName(map, size)));
  return fileNames.flatMap((name) => files.get(name) ?? []);
}

export function sumFileSizes(files: Iterable<StoredFile>): number {
  return [...files].reduce((total, file) => total + file.byteCount, 0);
}
