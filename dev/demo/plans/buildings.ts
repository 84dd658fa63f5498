import type { Size } from './geometry';
import { pick } from './random';
import type { Scheme } from './schemes';
import type { Building } from './site';
import { at, group, path, rectangle, stroke } from './svg';
import { drawText } from './text';

/** Where wings cross the main roof, and how wide they are, as fractions of its length. */
const WINGS = {
  bays: { centers: [-0.31, 0, 0.31], width: 0.2 },
  pavilions: { centers: [-0.34, 0.34], width: 0.26 },
  porch: { centers: [0], width: 0.5 },
};

export type Shape = keyof typeof WINGS;

/** The main roof's share of a building's depth. */
const MAIN_DEPTH = 0.82;

/** A hipped roof from above: a ridge, a lit slope and a shaded one. */
export function drawRoof({ width, height }: Size, fill: string, outline: string): string {
  if (height > width) {
    return at(
      { x: 0, y: 0, angle: -90 },
      drawRoof({ width: height, height: width }, fill, outline),
    );
  }
  const ridge = (width - height) / 2;
  const slope = (eave: number): string =>
    `M${-width / 2} ${eave}H${width / 2}L${ridge} 0H${-ridge}Z`;
  return [
    rectangle({ width, height }, { fill, ...stroke(outline, 1.6) }),
    path(slope(-height / 2), { fill: '#FFFFFF', 'fill-opacity': 0.09 }),
    path(slope(height / 2), { fill: outline, 'fill-opacity': 0.13 }),
  ].join('');
}

function drawLabel({ label, ...box }: Building, fill: string): string {
  const quarterTurns = Math.round(box.angle / 90);
  const availableWidth = quarterTurns % 2 === 0 ? box.width : box.height * MAIN_DEPTH;
  const style = { fill, maxWidth: availableWidth - 14 };

  const ranges = label.units?.replaceAll('-', '–').split(', ') ?? [];
  const [title = '', ...details] = label.building ? [label.building, ...ranges] : ranges;
  const depth = Math.min(box.width, box.height);
  const titleSize = depth * (0.46 - 0.08 * details.length);
  const lineHeight = depth * 0.2;
  const titleY = -details.length * lineHeight * 0.54;

  // A lone number is drawn upright, because a rotated 6 or 9 is ambiguous.
  const angle = details.length === 0 ? 0 : box.angle - quarterTurns * 90;
  return at(
    { ...box, angle },
    drawText(title, { ...style, size: titleSize, y: titleY, weight: 'heavy' }),
    ...details.map((text, index) => {
      const y = titleY + titleSize * 0.23 + (index + 1) * lineHeight;
      return drawText(text, { ...style, size: depth * 0.18, y });
    }),
  );
}

function drawBuilding(building: Building, shape: Shape, roof: string, scheme: Scheme): string {
  const { x, y, width, height } = building;
  const wing = { width: width * WINGS[shape].width, height };
  const parts = [
    ...WINGS[shape].centers.map((center) => ({ x: center * width, y: 0, ...wing })),
    { x: 0, y: 0, width, height: height * MAIN_DEPTH },
  ];
  // Half a turn leaves the footprint as it was, and keeps the lit slope toward the top.
  const angle = building.angle - Math.round(building.angle / 180) * 180;
  const footprint = parts.map((part) => at(part, rectangle(part)));
  const roofs = parts.map((part) => at(part, drawRoof(part, roof, scheme.outline)));
  return [
    group({ 'fill-opacity': 0.11 }, at({ x: x + 4, y: y + 5, angle }, ...footprint)),
    at({ x, y, angle }, ...roofs),
    drawLabel(building, scheme.ink),
  ].join('');
}

export function drawBuildings(buildings: Building[], shape: Shape, scheme: Scheme): string {
  return buildings
    .map((building, index) => {
      const roof = pick(scheme.roofs, index / buildings.length);
      return drawBuilding(building, shape, roof, scheme);
    })
    .join('');
}
