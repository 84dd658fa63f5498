import type { Layout } from './layout';
import { step, type Point, type Pose } from '../geometry';

/** Two buildings on each side of a straight road, from south to north. */
function lining(start: Pose): Point[] {
  const spots = [104, -104].flatMap((side) => [220, 436].map((ahead) => step(start, ahead, side)));
  return spots.sort((one, other) => other.y - one.y);
}

/** The first half of the buildings stand west of the main drive. */
export const herringbone: Layout = {
  width: 1200,
  height: 950,
  roads: [
    'M600 960V240',
    'M600 370L92 185',
    'M600 730L92 545',
    'M600 370L1108 185',
    'M600 730L1108 545',
  ],
  walks: ['M600 240V110', 'M430 70Q480 110 600 110T770 70', 'M506 874H730'],
  waters: [
    { path: 'M-30 770C90 750 110 850 200 860S320 900 330 980', width: 60 },
    { path: 'M1230 730C1130 740 1130 830 1040 845S930 900 920 980', width: 60 },
  ],
  buildings: [200, -20].flatMap((angle) => [730, 370].flatMap((y) => lining({ x: 600, y, angle }))),
  footprint: { width: 180, height: 94 },
  amenities: [
    ['office', 730, 884],
    ['pool', 600, 110],
    ['mail', 506, 874],
    ['playground', 420, 66],
    ['court', 790, 66],
    ['gate', 600, 922],
    ['compass', 58, 58],
  ],
};
