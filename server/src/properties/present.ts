import type { PropertyMap } from '@whichdoor/core/api/maps';
import type { Property, PropertySummary } from '@whichdoor/core/api/properties';

import type { properties } from '../db/schema/properties';
import { toMapImage, type MapImageRow } from '../maps/present';

export interface PropertyRow {
  property: typeof properties.$inferSelect;
  currentMap: MapImageRow | null;
}

export function toSummary(row: PropertyRow): PropertySummary {
  const { id, name, street, city, region, postalCode, lat, lng, placeId, status } = row.property;
  const currentMap = row.currentMap && toMapImage(row.currentMap);
  return {
    id,
    name,
    street,
    city,
    region,
    postalCode,
    lat,
    lng,
    placeId,
    status,
    features: row.property.moderatorFeatures,
    score: null,
    surveyCount: 0,
    createdAt: row.property.createdAt.toISOString(),
    updatedAt: row.property.updatedAt.toISOString(),
    hasMap: currentMap !== null,
    thumbUrl: currentMap?.urls.thumb ?? null,
    currentMap,
  };
}

export function toProperty(row: PropertyRow, maps: PropertyMap[]): Property {
  return {
    ...toSummary(row),
    maps,
    moderatorFeatures: row.property.moderatorFeatures,
    questionAverages: null,
    nextSurveyAt: null,
  };
}
