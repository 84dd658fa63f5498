import type { Pin } from '@whichdoor/core/api/maps';
import { PHOTO_MAX_EDGE } from '@whichdoor/core/limits';
import seedrandom from 'seedrandom';
import sharp from 'sharp';

import { AMENITIES } from './amenities';
import { drawBuildings, type Shape } from './buildings';
import type { Size } from './geometry';
import { LABELINGS } from './labeling';
import { drawTrees, drawWaters } from './landscape';
import { LAYOUTS } from './layouts';
import { drawRoads } from './roads';
import { SCHEMES, type Scheme } from './schemes';
import { laySite, type Site } from './site';
import { at, element, line, rectangle, svgDocument } from './svg';
import { drawText } from './text';

export type Design = [
  layout: keyof typeof LAYOUTS,
  scheme: keyof typeof SCHEMES,
  shape: Shape,
  labeling: keyof typeof LABELINGS,
  side?: 'mirrored',
];

export interface Title {
  name: string;
  street: string;
}

export interface Plan extends Size {
  /** SVG elements that fill the plan's size. */
  drawing: string;
  pins: Pin[];
}

const TITLE_HEIGHT = 104;
const STREET_HEIGHT = 46;
const FOOTER_HEIGHT = 30;
const FOOTER_TEXT = 'Office open Mon–Sat, 9 to 6   ·   Speed limit 10 mph   ·   Map not to scale';

/** The same seed gives the same trees and parked cars. */
export function drawSite(site: Site, scheme: Scheme, shape: Shape, seed: string): string {
  const random = seedrandom(seed);
  return [
    element('rect', { width: site.width, height: site.height, fill: scheme.lawn }),
    drawWaters(site, scheme),
    line(`M0 ${site.height}H${site.width}`, scheme.walk, 14),
    drawRoads(site, scheme, random),
    drawTrees(site, scheme, random),
    drawBuildings(site.buildings, shape, scheme),
    ...site.amenities.map((amenity) =>
      at(amenity, ...AMENITIES[amenity.kind].draw(amenity, scheme)),
    ),
  ].join('');
}

function drawTitleBlock({ name, street }: Title, width: number, scheme: Scheme): string {
  const style = { fill: scheme.onBrand, maxWidth: width - 120 };
  return [
    rectangle({ width, height: TITLE_HEIGHT }, { fill: scheme.brand }),
    drawText(name, { ...style, size: 40, y: -13, weight: 'heavy', tracking: -0.01 }),
    drawText(`SITE MAP  ·  ${street.toUpperCase()}`, {
      ...style,
      size: 14,
      y: 28,
      tracking: 0.18,
    }),
  ].join('');
}

function drawStreet({ street }: Title, width: number, scheme: Scheme): string {
  const streetName = street.replace(/^\d+ /, '').toUpperCase();
  return [
    rectangle({ width, height: STREET_HEIGHT }, { fill: scheme.street }),
    drawText(streetName, {
      size: 18,
      fill: '#FFFFFF',
      weight: 'heavy',
      tracking: 0.24,
      maxWidth: 330,
    }),
    line(`M190 0H${width / 2}M-190 0H${-width / 2}`, scheme.paint, 2, '22 18'),
  ].join('');
}

function drawFooter(width: number, scheme: Scheme): string {
  return [
    rectangle({ width, height: FOOTER_HEIGHT }, { fill: scheme.brand }),
    drawText(FOOTER_TEXT, { size: 12, fill: scheme.onBrand, tracking: 0.04 }),
  ].join('');
}

export function drawPlan(title: Title, [layout, schemeName, shape, labeling, side]: Design): Plan {
  const site = laySite(LAYOUTS[layout], LABELINGS[labeling], side === 'mirrored');
  const scheme = SCHEMES[schemeName];
  const { width } = site;
  const streetTop = TITLE_HEIGHT + site.height;
  const height = streetTop + STREET_HEIGHT + FOOTER_HEIGHT;

  const drawing = [
    at({ x: 0, y: TITLE_HEIGHT }, drawSite(site, scheme, shape, title.name)),
    at({ x: width / 2, y: TITLE_HEIGHT / 2 }, drawTitleBlock(title, width, scheme)),
    at({ x: width / 2, y: streetTop + STREET_HEIGHT / 2 }, drawStreet(title, width, scheme)),
    at({ x: width / 2, y: height - FOOTER_HEIGHT / 2 }, drawFooter(width, scheme)),
  ].join('');
  const pins = site.buildings.map(({ x, y, label }) => ({
    ...label,
    x: x / width,
    y: (TITLE_HEIGHT + y) / height,
  }));
  return { width, height, drawing, pins };
}

export function pixelsFor({ width, height }: Size): Size {
  const scale = PHOTO_MAX_EDGE / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** A JPEG like the file that a leasing office hands out. */
export function renderPlan({ width, height, drawing }: Plan): Promise<Buffer> {
  const view = { x: 0, y: 0, width, height };
  const svg = svgDocument(pixelsFor(view), view, drawing);
  return sharp(svg).jpeg({ quality: 92 }).toBuffer();
}
