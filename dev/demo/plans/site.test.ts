import { describe, expect, it } from 'vitest';

import { distanceToBox, step } from './geometry';
import { LABELINGS } from './labeling';
import { LAYOUTS } from './layouts';
import { ROAD_WIDTH } from './roads';
import { laySite } from './site';

const SAMPLE_OFFSETS = [-0.5, -0.25, 0, 0.25, 0.5];
const MIN_GAP = 4;

function samplePoints(box) {
  return SAMPLE_OFFSETS.flatMap((x) =>
    SAMPLE_OFFSETS.map((y) => step(box, x * box.width, y * box.height)),
  );
}

function findCollisions(boxes, points, strokeWidth = 0) {
  const minDistance = strokeWidth / 2 + MIN_GAP;
  return boxes.filter((box) => points.some((point) => distanceToBox(point, box) < minDistance));
}

describe.each(Object.keys(LAYOUTS))('the %s layout', (name) => {
  const site = laySite(LAYOUTS[name], LABELINGS.numbers);
  const structures = [...site.buildings, ...site.amenities];

  it('has no overlapping structures', () => {
    for (const structure of structures) {
      expect(findCollisions(structures, samplePoints(structure))).toEqual([structure]);
    }
  });

  it('has every structure inside the page bounds', () => {
    const page = { ...site, x: site.width / 2, y: site.height / 2, angle: 0 };
    const points = structures.flatMap(samplePoints);

    expect(points.filter((point) => distanceToBox(point, page) > 0)).toEqual([]);
  });

  it('has only the gate on a road', () => {
    const collisions = findCollisions(structures, site.roads.flat(), ROAD_WIDTH);

    expect(collisions).toMatchObject([{ kind: 'gate' }]);
  });

  it('has no structure on a parking stall', () => {
    expect(findCollisions(structures, site.stalls.flatMap(samplePoints))).toEqual([]);
  });

  it('has no structure on water', () => {
    const collisions = site.waters.flatMap(({ course, width }) =>
      findCollisions(structures, course, width),
    );

    expect(collisions).toEqual([]);
  });
});
