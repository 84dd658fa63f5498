import type { PropertyMap } from '@whichdoor/core/api/maps';
import type { Property, PropertySummary } from '@whichdoor/core/api/properties';
import { EMPTY_TALLY, questionAveragesOf, ratingOf } from '@whichdoor/core/score';

import type { PropertyRow } from './rows';
import { toMapImage } from '../maps/present';

export function toSummary(row: PropertyRow): PropertySummary {
  const { id, name, street, city, region, postalCode, lat, lng, placeId, status } = row;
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
    ...ratingOf(row.tally ?? EMPTY_TALLY, row.moderatorFeatures),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    hasMap: row.hasMap,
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
    moderatorFeatures: row.moderatorFeatures,
    questionAverages: questionAveragesOf(row.tally ?? EMPTY_TALLY),
    nextSurveyAt: nextSurveyAt?.toISOString() ?? null,
  };
}
