import type { PropertyMap } from '@whichdoor/core/api/maps';
import type { Property, PropertySummary } from '@whichdoor/core/api/properties';
import { EMPTY_TALLY, questionAveragesOf, ratingOf, type Tally } from '@whichdoor/core/score';

import type { properties } from '../db/schema/properties';
import { toMapImage, type MapImageRow } from '../maps/present';

export interface PropertyRow {
  property: typeof properties.$inferSelect;
  currentMap: MapImageRow | null;
  tally: Tally | null;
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
    ...ratingOf(row.tally ?? EMPTY_TALLY, row.property.moderatorFeatures),
    createdAt: row.property.createdAt.toISOString(),
    updatedAt: row.property.updatedAt.toISOString(),
    hasMap: currentMap !== null,
    thumbUrl: currentMap?.urls.thumb ?? null,
    currentMap,
  };
}

export function toProperty(
  row: PropertyRow,
  maps: PropertyMap[],
  nextSurveyAt: Date | null,
): Property {
  return {
    ...toSummary(row),
    maps,
    moderatorFeatures: row.property.moderatorFeatures,
    questionAverages: questionAveragesOf(row.tally ?? EMPTY_TALLY),
    nextSurveyAt: nextSurveyAt?.toISOString() ?? null,
  };
}
