import sharp, { type Create } from 'sharp';

import { pixelsFor, type Plan } from './plan';
import { at, circle, element, group, rectangle, stroke, svgDocument } from './svg';

/** How much of the fence shows around the board. */
const SURROUND = 90;
const PLANK_WIDTH = 118;
/** At this quality, the grain makes the file as heavy as a phone's. */
const JPEG_QUALITY = 95;
const GRAIN: Create = {
  width: 500,
  height: 500,
  channels: 3,
  background: 'gray',
  noise: { type: 'gaussian', mean: 128, sigma: 9 },
};

function drawFence(width: number, height: number): string[] {
  return Array.from({ length: Math.ceil(width / PLANK_WIDTH) }, (_, index) => {
    const fill = index % 3 === 0 ? '#7D6855' : '#8D7762';
    const plank = { x: index * PLANK_WIDTH, y: -9, width: PLANK_WIDTH, height: height + 18 };
    return element('rect', { ...plank, fill, ...stroke('#3B3028', 5) });
  });
}

function drawBoard({ width, height, drawing }: Plan): string[] {
  const frame = { width: width + 44, height: height + 44 };
  const screws = [-1, 1].flatMap((across) =>
    [-1, 1].map((down) => ({ x: across * (width / 2 + 11), y: down * (height / 2 + 11) })),
  );
  return [
    at({ x: 12, y: 16 }, rectangle(frame, { rx: 10, 'fill-opacity': 0.35 })),
    rectangle(frame, { rx: 8, fill: '#2B2C2E' }),
    ...screws.map((screw) => circle(screw, 5, { fill: '#A9ABAE' })),
    element('svg', { x: -width / 2, y: -height / 2, width, height }, drawing),
  ];
}

/** Sun on the upper left, and shade toward the far corner. */
function drawLight(width: number, height: number): string[] {
  const stop = (offset: number, color: string, opacity: number): string =>
    element('stop', { offset, 'stop-color': color, 'stop-opacity': opacity });
  return [
    element(
      'radialGradient',
      { id: 'light', cx: 0.24, cy: 0.16, r: 1.1 },
      stop(0, '#FFF4D6', 0.34),
      stop(0.4, '#8A7A5A', 0.16),
      stop(1, '#0B1020', 0.42),
    ),
    element('rect', { width, height, fill: 'url(#light)' }),
  ];
}

/** A JPEG like a driver's photo of the plan on a board at the gate: tilted, unevenly lit, grainy. */
export function photograph(plan: Plan): Promise<Buffer> {
  const width = plan.width + 2 * SURROUND;
  const height = plan.height + 2 * SURROUND;
  const pixels = pixelsFor({ width, height });
  const tilt = `translate(${width / 2} ${height / 2}) rotate(-2) skewX(-1.2)`;
  const scene = svgDocument(
    pixels,
    { x: 0, y: 0, width, height },
    ...drawFence(width, height),
    group({ transform: tilt }, ...drawBoard(plan)),
    ...drawLight(width, height),
  );
  return sharp(scene)
    .composite([{ input: { create: GRAIN }, tile: true, blend: 'hard-light' }])
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
