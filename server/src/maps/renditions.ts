import { randomUUID } from 'node:crypto';

import { MAP_SIZES, type MapSize } from '@whichdoor/core/api/maps';
import { PHOTO_MAX_EDGE } from '@whichdoor/core/limits';
import sharp, { type OutputInfo } from 'sharp';

import type { MediaFolder } from '../media/media-folder';

const LONG_EDGE: Record<MapSize, number> = { thumb: 240, preview: 900, full: PHOTO_MAX_EDGE };
/** The lowest quality at which the smallest unit numbers stay legible. */
const WEBP_QUALITY = 75;

export interface Renditions {
  id: string;
  imagePath: string;
  width: number;
  height: number;
}

export function renditionPath(imagePath: string, size: MapSize): string {
  return `${imagePath}/${size}.webp`;
}

/** Writes each size of a map: upright, never enlarged, and without metadata. */
export async function writeRenditions(media: MediaFolder, image: Buffer): Promise<Renditions> {
  const id = randomUUID();
  const imagePath = `maps/${id}`;

  async function write(size: MapSize): Promise<OutputInfo> {
    const edge = LONG_EDGE[size];
    const { data, info } = await sharp(image, { autoOrient: true })
      .flatten({ background: 'white' })
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: WEBP_QUALITY })
      .toBuffer({ resolveWithObject: true });
    await media.write(renditionPath(imagePath, size), data);
    return info;
  }

  const written = await Promise.all(MAP_SIZES.map(write));
  const width = Math.max(...written.map((info) => info.width));
  const height = Math.max(...written.map((info) => info.height));
  return { id, imagePath, width, height };
}
