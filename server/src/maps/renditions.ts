import { randomUUID } from 'node:crypto';

import { MAP_SIZES, type MapSize } from '@whichdoor/core/api/maps';
import { PHOTO_MAX_EDGE } from '@whichdoor/core/limits';
import sharp from 'sharp';

import type { CatalogueContext } from '../context';
import { createTrackedDirectory } from '../media/orphaned-directories';

const LONG_EDGE: Record<MapSize, number> = { thumb: 240, preview: 900, full: PHOTO_MAX_EDGE };
/**
 * `quality` 75 is the lowest at which small unit numbers stay legible. `preset` and `effort` spend
 * fewer bytes on sensor noise, which makes a photographed map about a quarter smaller.
 */
const WEBP_OPTIONS = { quality: 75, preset: 'drawing', effort: 5 } as const;

interface Rendition {
  size: MapSize;
  bytes: Buffer;
  width: number;
  height: number;
}

export interface Renditions {
  id: string;
  imagePath: string;
  width: number;
  height: number;
}

export function renditionPath(imagePath: string, size: MapSize): string {
  return `${imagePath}/${size}.webp`;
}

/** One size of an image: upright, never enlarged, and without metadata. */
export async function render(image: Buffer, size: MapSize): Promise<Rendition> {
  const edge = LONG_EDGE[size];
  const { data, info } = await sharp(image, { autoOrient: true })
    .flatten({ background: 'white' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .webp(WEBP_OPTIONS)
    .toBuffer({ resolveWithObject: true });
  return { size, bytes: data, width: info.width, height: info.height };
}

/** Writes each size of a map. The files stay only if `record` adds the map. */
export async function withRenditions<Result>(
  context: CatalogueContext,
  image: Buffer,
  record: (renditions: Renditions) => Promise<Result>,
): Promise<Result> {
  const id = randomUUID();
  const imagePath = `maps/${id}`;
  const rendered = await Promise.all(MAP_SIZES.map((size) => render(image, size)));
  const width = Math.max(...rendered.map((rendition) => rendition.width));
  const height = Math.max(...rendered.map((rendition) => rendition.height));

  return createTrackedDirectory(context, imagePath, async () => {
    for (const { size, bytes } of rendered) {
      await context.media.write(renditionPath(imagePath, size), bytes);
    }
    return record({ id, imagePath, width, height });
  });
}
