import type { Layout } from './layout';
import { along } from '../geometry';

export const loop: Layout = {
  width: 1200,
  height: 950,
  roads: [
    'M600 716H280Q200 716 200 636V276Q200 196 280 196H920Q1000 196 1000 276V636Q1000 716 920 716H600',
    'M600 716V960',
  ],
  walks: ['M600 196V716', 'M200 456H1000', 'M940 716Q950 830 1060 830'],
  buildings: [
    { x: 390, y: 822 },
    ...along('M94 566V346', 2),
    ...along('M374 90H826', 3),
    ...along('M1106 346V566', 2),
    { x: 810, y: 822 },
    ...along('M384 302V610', 2),
    ...along('M816 302V610', 2),
  ],
  footprint: { width: 186, height: 98 },
  amenities: [
    ['office', 600, 612],
    ['pool', 600, 446],
    ['mail', 600, 286],
    ['playground', 384, 456],
    ['court', 1070, 830],
    ['gate', 600, 880],
    ['compass', 90, 860],
  ],
};
