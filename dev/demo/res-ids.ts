export const RES_IDS = {
  complete: 'K7P2QX',
  groundFloor: 'G4RD8N',
  noMap: 'C3DR5B',
  noProperty: 'M9WT6H',
  inactive: 'X2ZV7F',
};

export const DEMO_RES_IDS: { resId: string; description: string }[] = [
  { resId: RES_IDS.complete, description: 'Maya at Oak Ridge, with every detail' },
  { resId: RES_IDS.groundFloor, description: 'Few details, on floor 0' },
  { resId: RES_IDS.noMap, description: 'At a property with no map' },
  { resId: RES_IDS.noProperty, description: 'An address with no listed property' },
  { resId: RES_IDS.inactive, description: 'Inactive, so it is not found' },
];
