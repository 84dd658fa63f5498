import type { Layout } from './layout';
import { along, around } from '../geometry';

export const riverbend: Layout = {
  width: 1200,
  height: 1050,
  roads: [
    'M1040 1060V900Q1040 780 920 780H330A150 150 0 0 1 330 480H800A150 150 0 0 0 800 180H130',
  ],
  walks: ['M1120 950H1040', 'M1040 980H300Q200 980 140 950', 'M940 780Q940 690 1010 660'],
  waters: [{ path: 'M990 -30C1060 130 1190 200 1160 400S1130 640 1250 760', width: 76 }],
  buildings: [
    ...along('M868 868H340', 5),
    ...around({ x: 330, y: 630 }, 238, [125, 162, 198, 235]),
    ...along('M392 692H788', 4),
    ...along('M392 568H788', 4),
    ...around({ x: 800, y: 330 }, 238, [55, 18, -18, -55]),
    ...along('M340 392H736', 4),
    ...along('M736 268H208', 5),
    ...along('M208 92H736', 5),
  ],
  footprint: { width: 110, height: 68 },
  amenities: [
    ['office', 910, 980],
    ['pool', 720, 978],
    ['mail', 1116, 950],
    ['playground', 1010, 660],
    ['court', 140, 950],
    ['gate', 1040, 1014],
    ['compass', 64, 64],
  ],
};
