import type { Layout } from './layout';

export const courts: Layout = {
  width: 900,
  height: 1050,
  roads: [
    'M44 175H856',
    'M44 560H856',
    'M450 175V800A52 52 0 0 0 450 904V1060',
    'M450 800A52 52 0 0 1 450 904',
  ],
  walks: [
    'M110 852H398',
    'M502 852H790',
    'M450 368H790Q880 368 900 350',
    'M450 368H110Q20 368 0 386',
  ],
  buildings: [662, 458, 277, 73].flatMap((y) => [130, 322, 578, 770].map((x) => ({ x, y }))),
  footprint: { width: 164, height: 96 },
  amenities: [
    ['office', 620, 852],
    ['pool', 272, 852],
    ['mail', 520, 368],
    ['playground', 96, 852],
    ['court', 796, 852],
    ['gate', 450, 984],
    ['compass', 826, 976],
  ],
};
