import { describe, expect, it } from 'vitest';

import { distanceToBox, step } from './geometry';
import { LABELINGS } from './labeling';
import { LAYOUTS } from './layouts';
import { ROAD_WIDTH } from './roads';
import { laySite } from './site';

const FRACTIONS = [-0.5, -0.25, 0, 0.25, 0.5];

function pointsOn(box) {
  return FRACTIONS.flatMap((x) => FRACTIONS.map((y) => step(box, x * box.width, y * box.height)));
}

describe.each(Object.keys(LAYOUTS))('the %s layout', (name) => {
  const site = laySite(LAYOUTS[name], LABELINGS.numbers);
  const structures = [...site.buildings, ...site.amenities.filter(({ kind }) => kind !== 'gate')];
  const within = (gap, points) =>
    structures.filter((box) => points.some((point) => distanceToBox(point, box) < gap));

  it('keeps buildings and amenities apart, and on the page', () => {
    const page = { ...site, x: site.width / 2, y: site.height / 2, angle: 0 };
    for (const box of structures) {
      expect(within(4, pointsOn(box))).toEqual([box]);
      expect(pointsOn(box).filter((point) => distanceToBox(point, page) > 0)).toEqual([]);
    }
  });

  it('keeps them off the roads, the stalls and the water', () => {
    expect(within(ROAD_WIDTH / 2 + 4, site.roads.flat())).toEqual([]);
    expect(within(4, site.stalls.flatMap(pointsOn))).toEqual([]);
    expect(site.waters.flatMap(({ course, width }) => within(width / 2 + 4, course))).toEqual([]);
  });
});
