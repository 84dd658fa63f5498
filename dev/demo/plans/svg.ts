import type { Point, Size } from './geometry';

export type Attributes = Record<string, string | number>;

export function element(name: string, attributes: Attributes, ...children: string[]): string {
  const written = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
  return `<${name} ${written.join(' ')}>${children.join('')}</${name}>`;
}

export function svgDocument(pixels: Size, view: Point & Size, ...children: string[]): Buffer {
  const viewBox = `${view.x} ${view.y} ${view.width} ${view.height}`;
  const attributes = { xmlns: 'http://www.w3.org/2000/svg', ...pixels, viewBox };
  return Buffer.from(element('svg', attributes, ...children));
}

export function group(attributes: Attributes, ...children: string[]): string {
  return element('g', attributes, ...children);
}

/** Moves shapes that were drawn around the origin to their place. */
export function at({ x, y, angle = 0 }: Point & { angle?: number }, ...children: string[]): string {
  return group({ transform: `translate(${x} ${y}) rotate(${angle})` }, ...children);
}

/** Centered on the origin. */
export function rectangle({ width, height }: Size, attributes: Attributes = {}): string {
  return element('rect', { x: -width / 2, y: -height / 2, width, height, ...attributes });
}

export function circle({ x, y }: Point, radius: number, attributes: Attributes = {}): string {
  return element('circle', { cx: x, cy: y, r: radius, ...attributes });
}

export function path(outline: string, attributes: Attributes = {}): string {
  return element('path', { d: outline, ...attributes });
}

export function through(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function stroke(color: string, width: number): Attributes {
  return { stroke: color, 'stroke-width': width, 'stroke-linejoin': 'round' };
}

export function line(outline: string, color: string, width: number, dashes = 'none'): string {
  const style = { fill: 'none', 'stroke-linecap': 'round', 'stroke-dasharray': dashes };
  return path(outline, { ...stroke(color, width), ...style });
}
