import { distance, seenFrom, step, TRACE_STEP, type Box, type Pose } from './geometry';
import { pick, type Random } from './random';
import type { Scheme } from './schemes';
import type { Building, Site } from './site';
import { at, group, line, rectangle, stroke, through } from './svg';

export const ROAD_WIDTH = 34;
export const WALK_WIDTH = 10;

const STALL = { width: 12, height: 24 };
const CAR_COLORS = ['#FFFFFF', '#F1F2F4', '#4B5563', '#B5524A', '#5B82B0', '#2F3640'];
const SHARE_OF_STALLS_TAKEN = 0.3;

/** The row of stalls in front of a building. It follows the road around a bend. */
export function placeStalls(roads: Pose[][], building: Building): Box[] {
  const offset = (ROAD_WIDTH + STALL.height) / 2;
  const stallBeside = (pose: Pose): Box => {
    const side = Math.sign(seenFrom(pose, building).y);
    return { ...step(pose, 0, side * offset), ...STALL };
  };
  return roads
    .filter((road) => road.includes(building.frontage))
    .flat()
    .filter((_, index) => index % (STALL.width / TRACE_STEP) === 0)
    .filter((pose) => distance(pose, building.frontage) < building.width)
    .map(stallBeside)
    .filter((stall) => Math.abs(seenFrom(building, stall).x) < building.width / 2 - 8);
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
  const taken = stalls.filter(() => random() < SHARE_OF_STALLS_TAKEN);
  return [
    line(walks.map(through).join(''), scheme.walk, WALK_WIDTH),
    line(roadway, scheme.walk, ROAD_WIDTH + WALK_WIDTH),
    group(stroke(scheme.walk, WALK_WIDTH), ...paving),
    group({ fill: scheme.road }, ...paving),
    line(roadway, scheme.road, ROAD_WIDTH),
    line(roadway, scheme.paint, 1.2, '9 13'),
    line(markings.join(''), scheme.paint, 1),
    ...taken.map((stall) => drawCar(stall, pick(CAR_COLORS, random()))),
  ].join('');
}
