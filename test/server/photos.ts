import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

const EXIF_ROTATE_90_CLOCKWISE = 6;

export function createSolidImage(width, height, background = 'tan') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Random pixels, which is the worst case for compression. */
export function createNoisyJpeg(width, height) {
  return sharp(randomBytes(width * height), { raw: { width, height, channels: 1 } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
}

/** Stored as 1200 × 900 with a black left half. Displayed as 900 × 1200 with a black top half. */
export async function createExifPortraitJpeg() {
  const leftHalf = await createSolidImage(600, 900, 'black').png().toBuffer();
  return createSolidImage(1200, 900, 'white')
    .composite([{ input: leftHalf, gravity: 'west' }])
    .withMetadata({ orientation: EXIF_ROTATE_90_CLOCKWISE })
    .jpeg()
    .toBuffer();
}

export function createGeotaggedJpeg() {
  const gpsTags = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '30/1 12/1 0/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '97/1 48/1 0/1',
  };
  return createSolidImage(1200, 900)
    .withExif({ IFD3: gpsTags })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">30.2,-97.8</x:xmpmeta>')
    .jpeg()
    .toBuffer();
}

/** Returns the brightness, from 0 to 255, of one pixel as it is stored. */
export async function getPixelBrightness(image, { left, top }) {
  const region = { left, top, width: 1, height: 1 };
  const [brightness] = await sharp(image).extract(region).greyscale().raw().toBuffer();
  return brightness;
}
