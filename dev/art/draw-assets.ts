// Redraws the images in mobile/assets: npx tsx dev/art/draw-assets.ts
import { fileURLToPath } from 'node:url';

import sharp, { type Sharp } from 'sharp';

import { drawDoor, drawTile, MARK_EDGE } from './mark';
import { drawWelcome } from './welcome';
import { svgDocument } from '../demo/plans/svg';

const ASSETS_FOLDER = new URL('../../mobile/assets/', import.meta.url);
const WEBP = { quality: 80, effort: 6, smartSubsample: true };

function square(edge: number, drawing: string): Sharp {
  const view = { x: -MARK_EDGE / 2, y: -MARK_EDGE / 2, width: MARK_EDGE, height: MARK_EDGE };
  const svg = svgDocument({ width: edge, height: edge }, view, drawing);
  return sharp(svg).png({ compressionLevel: 9 });
}

async function drawAssets(): Promise<void> {
  const roundedTile = drawTile({ cornerRadius: 270 });
  const assets = {
    // iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel.
    'icon.png': square(1024, drawTile({ cornerRadius: 0 })).removeAlpha(),
    // Android may mask all but a circle 61% as wide as the image.
    'adaptive-icon.png': square(1024, drawDoor({ scale: 0.66 })),
    'splash-icon.png': square(512, roundedTile),
    'logo.png': square(144, roundedTile),
    'favicon.png': square(48, roundedTile),
    'welcome-light.webp': sharp(drawWelcome('light')).webp(WEBP),
    'welcome-dark.webp': sharp(drawWelcome('dark')).webp(WEBP),
  };
  for (const [name, image] of Object.entries(assets)) {
    const { size } = await image.toFile(fileURLToPath(new URL(name, ASSETS_FOLDER)));
    console.log(`${name}: ${size} bytes`);
  }
}

void drawAssets();
