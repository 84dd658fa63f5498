import { drawRoof } from './buildings';
import type { Size } from './geometry';
import type { Scheme } from './schemes';
import { at, circle, line, path, rectangle, stroke } from './svg';
import { drawText } from './text';

const ORIGIN = { x: 0, y: 0 };

function drawSign(text: string, scheme: Scheme, fontSize = 12): string {
  const size = { width: (1.5 + text.length * 0.75) * fontSize, height: 1.75 * fontSize };
  return [
    rectangle(size, { rx: size.height / 2, fill: scheme.brand, ...stroke(scheme.onBrand, 1.2) }),
    drawText(text, { size: fontSize, fill: scheme.onBrand, weight: 'heavy', tracking: 0.06 }),
  ].join('');
}

function drawOffice(size: Size, scheme: Scheme): string[] {
  const fill = scheme.onBrand;
  return [
    drawRoof({ width: 48, height: size.height }, scheme.brand, scheme.walk),
    drawRoof({ width: size.width, height: size.height - 18 }, scheme.brand, scheme.walk),
    drawText('OFFICE', { size: 20, y: -9, fill, weight: 'heavy', tracking: 0.04 }),
    drawText('Leasing center', { size: 12, y: 13, fill }),
  ];
}

function drawPool(size: Size, scheme: Scheme): string[] {
  const basin = 'M-40 -40H40Q64 -40 64 -12T38 22Q22 22 8 16T-22 18Q-64 34 -64 -10Q-64 -40 -40 -40Z';
  const lounger = rectangle({ width: 7, height: 14 }, { rx: 2, fill: scheme.court });
  return [
    rectangle(size, { rx: 22, fill: scheme.walk, ...stroke(scheme.road, 1) }),
    path(basin, { fill: scheme.water, ...stroke(scheme.paint, 3) }),
    ...[-42, -28, -7, 7, 28, 42].map((x) => at({ x, y: 38 }, lounger)),
    at({ x: 0, y: -12 }, drawSign('POOL', scheme)),
  ];
}

function drawMail(size: Size, scheme: Scheme): string[] {
  return [
    rectangle(size, { rx: 7, fill: scheme.brand, ...stroke(scheme.walk, 3) }),
    line('M-10 -15H10V-1H-10ZL0 -7L10 -15', scheme.onBrand, 1.6),
    drawText('MAIL', { size: 12, y: 11, fill: scheme.onBrand, weight: 'heavy', tracking: 0.06 }),
  ];
}

function drawCourt(size: Size, scheme: Scheme): string[] {
  const markings = 'M-54 -26H54V26H-54ZM-54 -19H54M-54 19H54M-29 -19V19M29 -19V19M-29 0H29';
  return [
    rectangle(size, { rx: 6, fill: scheme.court, ...stroke(scheme.walk, 4) }),
    line(markings, scheme.paint, 1.2),
    line('M0 -30V30', scheme.paint, 2.4),
    drawSign('TENNIS', scheme),
  ];
}

function drawPlayground(size: Size, scheme: Scheme): string[] {
  return [
    rectangle(size, { rx: size.height / 2, fill: scheme.walk, ...stroke(scheme.road, 1) }),
    line('M-34 -13H2M-34 -21V-5M2 -21V-5M-22 -17V-9M-10 -17V-9', scheme.court, 3),
    circle({ x: 26, y: -13 }, 10, { fill: scheme.water, ...stroke(scheme.court, 3) }),
    at({ x: 0, y: 17 }, drawSign('PLAY', scheme)),
  ];
}

function drawGate(size: Size, scheme: Scheme): string[] {
  const postOffset = size.width / 2 - 6;
  const postStyle = { rx: 2, fill: scheme.brand, ...stroke(scheme.onBrand, 1.2) };
  const post = rectangle({ width: 11, height: 11 }, postStyle);
  return [
    line(`M${-postOffset} 0H${postOffset}`, scheme.brand, 3),
    ...[-postOffset, postOffset].map((x) => at({ x, y: 0 }, post)),
    drawSign('GATE', scheme, 16),
  ];
}

function drawCompass(size: Size, scheme: Scheme): string[] {
  return [
    circle(ORIGIN, size.width / 2, { fill: scheme.onBrand, ...stroke(scheme.brand, 2) }),
    path('M0 -7L11 23L0 16L-11 23Z', { fill: scheme.brand }),
    drawText('N', { size: 16, y: -17, fill: scheme.brand, weight: 'heavy' }),
  ];
}

interface Amenity {
  size: Size;
  /** Draws around the origin. */
  draw(size: Size, scheme: Scheme): string[];
}

export const AMENITIES = {
  office: { size: { width: 124, height: 84 }, draw: drawOffice },
  pool: { size: { width: 156, height: 106 }, draw: drawPool },
  mail: { size: { width: 52, height: 48 }, draw: drawMail },
  court: { size: { width: 132, height: 72 }, draw: drawCourt },
  playground: { size: { width: 112, height: 72 }, draw: drawPlayground },
  gate: { size: { width: 106, height: 28 }, draw: drawGate },
  compass: { size: { width: 64, height: 64 }, draw: drawCompass },
} satisfies Record<string, Amenity>;

export type AmenityKind = keyof typeof AMENITIES;
