import type { Position } from '@whichdoor/core/api/fields';

/** The position is on the street, about 300 ft from Oak Ridge Apartments. */
export const DEMO_CITY: { name: string; position: Position } = {
  name: 'Austin',
  position: { lat: 30.20618, lng: -97.796 },
};
