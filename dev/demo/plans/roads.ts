import { distance, seenFrom, step, TRACE_STEP, type Box, type Pose } from './geometry';
import { pick, type Random } from './random';
import type { Scheme } from './schemes';
import type { Building, Site } from './site';
import { at, group, line, rectangle, stroke, through } from './svg';

export const ROAD_WIDTH = 34;
export const WALK_WIDTH = 10;

const STALL = { width: 12, height: 24 };
const STALL_OCCUPANCY = 0.3;
/** The center line stops this far from the center of an intersecting road. */
const JUNCTION_CLEARANCE = ROAD_WIDTH * 0.7;

/** Returns the row of parking stalls centered on `building.frontage`, following the road's curve. */
export function layOutStalls(roads: Pose[][], building: Building): Box[] {
  const road = roads.find((poses) => poses.includes(building.frontage)) ?? [];
  const frontageIndex = road.indexOf(building.frontage);
  const side = Math.sign(seenFrom(building.frontage, building).y);
  const lateralOffset = (side * (ROAD_WIDTH + STALL.height)) / 2;
  return road
    .filter((_, index) => (index - frontageIndex) % (STALL.width / TRACE_STEP) === 0)
    .filter((pose) => distance(pose, building.frontage) < building.width)
    .map((pose) => ({ ...step(pose, 0, lateralOffset), ...STALL }))
    .filter((stall) => Math.abs(seenFrom(building, stall).x) < building.width / 2 - 14);
}

/** Returns the path data of the center line of `road`, with a gap at each junction. */
function buildCenterLine(road: Pose[], roads: Pose[][]): string {
  const otherPoses = roads.filter((other) => other !== road).flat();
  const segments: Pose[][] = [[]];
  for (const pose of road) {
    const isJunction = otherPoses.some((other) => distance(other, pose) < JUNCTION_CLEARANCE);
    if (isJunction) segments.push([]);
    else segments.at(-1)?.push(pose);
  }
  return segments
    .filter((segment) => segment.length > 1)
    .map(through)
    .join('');
}

function drawCar(stall: Box, fill: string): string {
  return at(
    stall,
    rectangle({ width: 8, height: 18 }, { rx: 3, fill }),
    rectangle({ width: 6.4, height: 10 }, { rx: 2, fill: '#1B2430', 'fill-opacity': 0.6 }),
    rectangle({ width: 6.4, height: 5 }, { fill }),
  );
}

export function drawRoads({ roads, walks, stalls }: Site, scheme: Scheme, random: Random): string {
  const roadway = roads.map(through).join('');
  // Wider than a stall, so that a row has no gaps on the outside of a bend.
  const paving = stalls.map((stall) => at(stall, rectangle({ width: 15, height: 26 })));
  const markings = stalls
    .filter((stall) => stalls.some((next) => distance(next, step(stall, STALL.width, 0)) < 5))
    .map((stall) => through([step(stall, 6, -11), step(stall, 6, 11)]));
  const centerLines = roads.map((road) => buildCenterLine(road, roads));
  const occupiedStalls = stalls.filter(() => random() < STALL_OCCUPANCY);
  return [
    line(walks.map(through).join(''), scheme.walk, WALK_WIDTH),
    line(roadway, scheme.walk, ROAD_WIDTH + WALK_WIDTH),
    group(stroke(scheme.walk, WALK_WIDTH), ...paving),
    group({ fill: scheme.road }, ...paving),
    line(roadway, scheme.road, ROAD_WIDTH),
    line(centerLines.join(''), scheme.paint, 1.2, '9 13'),
    line(markings.join(''), scheme.paint, 1),
    ...occupiedStalls.map((stall) => drawCar(stall, pick(scheme.cars, random()))),
  ].join('');
}
