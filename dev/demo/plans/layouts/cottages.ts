import type { Layout } from './layout';
import { along, around } from '../geometry';

/** The gentle bend that the streets and rows share. */
const BEND = 'c160 0 180 46 340 46s180 -46 340 -46';

export const cottages: Layout = {
  width: 1200,
  height: 750,
  roads: [`M160 760V210Q160 130 240 130H260${BEND}a124 124 0 0 1 0 248`, `M160 378H260${BEND}`],
  walks: ['M80 640H640Q720 640 786 650'],
  waters: [{ path: 'M850 650Q980 660 1070 590', width: 112 }],
  buildings: [
    ...along('M90 552V212', 6),
    ...along(`M260 60${BEND}`, 11),
    ...around({ x: 940, y: 254 }, 194, [-60, -30, 0, 30, 60]),
    ...along(`M260 448${BEND}`, 11).reverse(),
    ...along(`M260 308${BEND}`, 11),
    ...along(`M260 200${BEND}`, 11).reverse(),
  ],
  footprint: { width: 54, height: 72 },
  hasDriveways: true,
  amenities: [
    ['office', 284, 640],
    ['pool', 464, 640],
    ['mail', 88, 640],
    ['playground', 640, 640],
    ['gate', 160, 714],
    ['compass', 1140, 56],
  ],
};
