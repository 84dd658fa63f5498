import type { PinLabel } from '@whichdoor/core/api/maps';

import { AMENITIES, type AmenityKind } from './amenities';
import { nearest, trace, type Box, type Pose, type Size } from './geometry';
import type { Labeling } from './labeling';
import type { Layout } from './layouts/layout';
import { layOutStalls } from './roads';

export interface Building extends Box {
  label: PinLabel;
  /** The middle of the road in front. */
  frontage: Pose;
}

/** A layout worked out in full: everything on the ground but the trees. */
export interface Site extends Size {
  roads: Pose[][];
  walks: Pose[][];
  waters: { course: Pose[]; width: number }[];
  stalls: Box[];
  buildings: Building[];
  amenities: (Box & { kind: AmenityKind })[];
}

function walkToRoad({ x, y, frontage }: Building): Pose[] {
  return trace(`M${x} ${y}L${frontage.x} ${frontage.y}`);
}

export function laySite(layout: Layout, labeling: Labeling, isMirrored = false): Site {
  const { width, height } = layout;

  function place({ x, y, angle }: Pose): Pose {
    return isMirrored ? { x: width - x, y, angle: 180 - angle } : { x, y, angle };
  }

  function placePath(path: string): Pose[] {
    return trace(path).map(place);
  }

  const roads = layout.roads.map(placePath);
  const buildings = layout.buildings.map((point, index, all) => {
    const center = place({ ...point, angle: 0 });
    const frontage = nearest(roads.flat(), center);
    const label = labeling(index, all.length);
    return { ...center, ...layout.footprint, angle: frontage.angle, frontage, label };
  });
  const amenities = layout.amenities.map(([kind, x, y]) => {
    return { ...place({ x, y, angle: 0 }), ...AMENITIES[kind].size, angle: 0, kind };
  });

  return {
    width,
    height,
    roads,
    walks: [...layout.walks.map(placePath), ...buildings.map(walkToRoad)],
    waters: (layout.waters ?? []).map((water) => ({ ...water, course: placePath(water.path) })),
    stalls: layout.hasDriveways
      ? []
      : buildings.flatMap((building) => layOutStalls(roads, building)),
    buildings,
    amenities,
  };
}
