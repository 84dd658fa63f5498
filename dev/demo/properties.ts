import type { Design } from './plans/plan';

export const DEMO_PROPERTIES: {
  name: string;
  street: string;
  lat: number;
  lng: number;
  maps: Design[];
}[] = [
  {
    name: 'Oak Ridge Apartments',
    street: '4200 Oak Ridge Dr',
    lat: 30.207,
    lng: -97.796,
    maps: [
      ['loop', 'photocopy', 'bays', 'ranges'],
      ['loop', 'garden', 'bays', 'ranges'],
    ],
  },
  {
    name: 'Juniper Court',
    street: '918 Larkspur Ln',
    lat: 30.2105,
    lng: -97.7915,
    maps: [['loop', 'slate', 'pavilions', 'letters']],
  },
  {
    name: 'The Mill at Walnut',
    street: '77 Millrace Rd',
    lat: 30.1975,
    lng: -97.8072,
    maps: [['loop', 'clay', 'porch', 'numbers']],
  },
  { name: 'Cedar Bend Flats', street: '1510 Cedar Bend', lat: 30.2205, lng: -97.8075, maps: [] },
];
