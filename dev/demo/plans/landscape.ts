import { distance, distanceToBox, step, type Point } from './geometry';
import { pick, type Random } from './random';
import { ROAD_WIDTH, WALK_WIDTH } from './roads';
import type { Scheme } from './schemes';
import type { Site } from './site';
import { circle, group, line, path, through } from './svg';

interface Tree extends Point {
  radius: number;
}

const GROVES = 120;
const TRIES_PER_GROVE = 15;
const GROVE_RADIUS = 62;
const LOBES = 9;
const SHORE_WIDTH = 14;
const SHALLOWS_WIDTH = 20;

function hasClearance(site: Site, tree: Tree): boolean {
  const isClearOf = (course: Point[], width: number): boolean =>
    course.every((point) => distance(point, tree) > tree.radius + width / 2 + 2);
  const boxes = [...site.buildings, ...site.amenities, ...site.stalls];
  return (
    tree.y > tree.radius &&
    tree.y + tree.radius < site.height - WALK_WIDTH &&
    boxes.every((box) => distanceToBox(tree, box) > tree.radius + 8) &&
    site.roads.every((road) => isClearOf(road, ROAD_WIDTH + WALK_WIDTH)) &&
    site.walks.every((walk) => isClearOf(walk, WALK_WIDTH)) &&
    site.waters.every(({ course, width }) => isClearOf(course, width + SHORE_WIDTH))
  );
}

/** In groves, since an even scatter looks like a pattern and not like planting. */
function plantTrees(site: Site, random: Random): Tree[] {
  const trees: Tree[] = [];
  for (let grove = 0; grove < GROVES; grove++) {
    const center = { x: random() * site.width, y: random() * site.height };
    for (let attempt = 0; attempt < TRIES_PER_GROVE; attempt++) {
      const spot = step({ ...center, angle: random() * 360 }, random() * GROVE_RADIUS, 0);
      const tree = { x: spot.x, y: spot.y, radius: 25 - attempt - random() * 4 };
      const isCrowded = trees.some(
        (other) => distance(other, tree) < (other.radius + tree.radius) * 0.85,
      );
      if (!isCrowded && hasClearance(site, tree)) trees.push(tree);
    }
  }
  return trees;
}

function drawTree({ x, y, radius }: Tree, fill: string, turn: number): string {
  const rim = Array.from({ length: LOBES + 1 }, (_, lobe) =>
    step({ x, y, angle: turn + (lobe * 360) / LOBES }, radius * 0.86, 0),
  );
  const crown = through(rim).replaceAll('L', `A${radius * 0.36} ${radius * 0.36} 0 0 1 `);
  const litSide = { x: x - radius * 0.17, y: y - radius * 0.2 };
  return [
    path(crown, { transform: 'translate(2.5 3)', 'fill-opacity': 0.1 }),
    path(crown, { fill }),
    circle(litSide, radius * 0.5, { fill: '#FFFFFF', 'fill-opacity': 0.1 }),
  ].join('');
}

export function drawTrees(site: Site, scheme: Scheme, random: Random): string {
  return plantTrees(site, random)
    .map((tree) => drawTree(tree, pick(scheme.trees, random()), random() * 360))
    .join('');
}

export function drawWaters({ waters }: Site, scheme: Scheme): string {
  return [
    ...waters.map(({ course, width }) => line(through(course), scheme.walk, width + SHORE_WIDTH)),
    ...waters.map(({ course, width }) => line(through(course), scheme.water, width)),
    group(
      { opacity: 0.07 },
      ...waters.map(({ course, width }) =>
        line(through(course), '#003C6E', width - 2 * SHALLOWS_WIDTH),
      ),
    ),
  ].join('');
}
