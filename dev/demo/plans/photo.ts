import seedrandom from 'seedrandom';
import sharp from 'sharp';

import { pixelsFor, type Plan } from './plan';
import { at, circle, element, group, rectangle, stroke, svgDocument } from './svg';

const FENCE_MARGIN = 90;
const PLANK_WIDTH = 118;
/** With `NOISE_RANGE`, this quality gives the file size of a phone photo, 2 to 3 MB. */
const JPEG_QUALITY = 95;
const NOISE_RANGE = 30;
/** Prime, so that the noise pattern does not align between pixel rows. */
const NOISE_PERIOD = 100_003;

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

/** A gradient from a highlight at the top left to a shadow at the bottom right. */
function drawLight(width: number, height: number): string[] {
  const createStop = (offset: number, color: string, opacity: number): string =>
    element('stop', { offset, 'stop-color': color, 'stop-opacity': opacity });
  return [
    element(
      'radialGradient',
      { id: 'light', cx: 0.24, cy: 0.16, r: 1.1 },
      createStop(0, '#FFF4D6', 0.34),
      createStop(0.4, '#8A7A5A', 0.16),
      createStop(1, '#0B1020', 0.42),
    ),
    element('rect', { width, height, fill: 'url(#light)' }),
  ];
}

/** Mutates `samples`. Compositing a noise image with sharp is slower. */
function addSensorNoise(samples: Uint8ClampedArray): void {
  const random = seedrandom('noise');
  const noise = new Int8Array(NOISE_PERIOD).map(() => (random() - 0.5) * NOISE_RANGE);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = (samples[index] ?? 0) + (noise[index % NOISE_PERIOD] ?? 0);
  }
}

/** Renders `plan` as a JPEG photo of a sign: tilted, unevenly lit and with sensor noise. */
export async function renderPlanPhoto(plan: Plan): Promise<Buffer> {
  const width = plan.width + 2 * FENCE_MARGIN;
  const height = plan.height + 2 * FENCE_MARGIN;
  const tilt = `translate(${width / 2} ${height / 2}) rotate(-2) skewX(-1.2)`;
  const scene = svgDocument(
    pixelsFor({ width, height }),
    { x: 0, y: 0, width, height },
    ...drawFence(width, height),
    group({ transform: tilt }, ...drawBoard(plan)),
    ...drawLight(width, height),
  );

  const { data, info } = await sharp(scene)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const samples = new Uint8ClampedArray(data);
  addSensorNoise(samples);
  return sharp(samples, { raw: info }).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
