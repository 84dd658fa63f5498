import type { Layout } from './layout';
import { around } from '../geometry';

const LAKE = { x: 600, y: 130 };

export const lakeside: Layout = {
  width: 1200,
  height: 870,
  roads: ['M170 60V130A430 430 0 0 0 1030 130V60', 'M600 560V880'],
  walks: ['M600 560V250', 'M570 250H630', 'M130 740Q260 790 420 780H760Q900 780 1040 730'],
  waters: [{ path: 'M680 -220Q600 -40 600 150', width: 380 }],
  buildings: [
    ...around(LAKE, 532, [110, 131, 152, 173]),
    ...around(LAKE, 326, [179, 146, 113, 67, 34, 1]),
    ...around(LAKE, 532, [7, 28, 49, 70]),
  ],
  footprint: { width: 150, height: 86 },
  amenities: [
    ['office', 740, 780],
    ['pool', 440, 780],
    ['mail', 600, 480],
    ['playground', 140, 740],
    ['court', 1040, 730],
    ['gate', 600, 826],
    ['compass', 1130, 610],
  ],
};
