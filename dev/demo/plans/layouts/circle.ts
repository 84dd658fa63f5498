import type { Layout } from './layout';
import { around } from '../geometry';

export const circle: Layout = {
  width: 1100,
  height: 1050,
  roads: ['M550 790A300 300 0 0 1 550 190A300 300 0 0 1 550 790', 'M550 790V1060'],
  walks: [
    'M550 650A160 160 0 0 1 550 330A160 160 0 0 1 550 650V790',
    'M250 490H390',
    'M710 490H850',
    'M550 190V330',
    'M550 960H626',
  ],
  waters: [{ path: 'M536 500L562 480', width: 104 }],
  buildings: around({ x: 550, y: 490 }, 404, [120, 150, 180, 210, 240, 270, 300, 330, 0, 30, 60]),
  footprint: { width: 168, height: 96 },
  amenities: [
    ['office', 550, 670],
    ['pool', 550, 318],
    ['mail', 626, 960],
    ['playground', 384, 490],
    ['court', 722, 490],
    ['gate', 550, 1006],
    ['compass', 1020, 80],
  ],
};
