import type { User } from '@whichdoor/core/api/auth';
import { isVisibleTo, type Property, type PropertySummary } from '@whichdoor/core/api/properties';
import { refusal } from '@whichdoor/core/api/refusals';
import { nextSurveyTime } from '@whichdoor/core/survey-windows';
import { and, eq, sql } from 'drizzle-orm';

import type { CatalogueContext } from '../context';
import { toProperty, toSummary, type PropertyRow } from './present';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { properties, propertyMaps } from '../db/schema/properties';
import { surveyTallies } from '../db/schema/surveys';
import { selectMaps } from '../maps/queries';
import { selectLastSurveyTimes } from '../surveys/queries';
import { recountSurveys } from '../surveys/tallies';

const rowsQuery = preparedOnce((db) => {
  const { id, width, height, addedAt } = propertyMaps;
  return db
    .select({
      property: properties,
      currentMap: { id, width, height, addedAt },
      tally: surveyTallies,
    })
    .from(properties)
    .leftJoin(propertyMaps, and(eq(propertyMaps.propertyId, properties.id), propertyMaps.isCurrent))
    .leftJoin(surveyTallies, eq(surveyTallies.propertyId, properties.id))
    .where(sql`${properties.id} = any(${sql.placeholder('ids')})`)
    .prepare('property_rows');
});

/** Every read of a property passes here, so surveys age out everywhere at the same instant. */
async function selectRows({ db, clock }: CatalogueContext, ids: string[]): Promise<PropertyRow[]> {
  const now = clock.now();
  let rows = await rowsQuery(db).execute({ ids });

  const agedIds = rows
    .filter(({ tally }) => tally?.agesAt && tally.agesAt <= now)
    .map(({ property }) => property.id);
  if (agedIds.length > 0) {
    await db.transaction((transaction) => recountSurveys(transaction, agedIds, now));
    rows = await rowsQuery(db).execute({ ids });
  }

  const rowsById = new Map(rows.map((row) => [row.property.id, row]));
  return ids.flatMap((id) => rowsById.get(id) ?? []);
}

/** In the order of `ids`, hidden ones included. */
export async function loadSummaries(
  context: CatalogueContext,
  ids: string[],
): Promise<PropertySummary[]> {
  const rows = await selectRows(context, ids);
  return rows.map(toSummary);
}

/** In the order of `ids`. Only a moderator gets hidden ones. */
export async function loadProperties(
  context: CatalogueContext,
  viewer: User,
  ids: string[],
): Promise<Property[]> {
  const [rows, maps, lastSurveyTimes] = await Promise.all([
    selectRows(context, ids),
    selectMaps(context.db, ids),
    selectLastSurveyTimes(context.db, viewer.id, ids),
  ]);
  return rows
    .filter(({ property }) => isVisibleTo(viewer, property))
    .map((row) => {
      const { id } = row.property;
      const nextSurveyAt = nextSurveyTime(lastSurveyTimes.get(id), context.clock.now());
      return toProperty(row, maps.get(id) ?? [], nextSurveyAt);
    });
}

export async function requireProperty(
  context: CatalogueContext,
  viewer: User,
  id: string,
): Promise<Property> {
  const [property] = await loadProperties(context, viewer, [id]);
  if (!property) throw refusal('unknownProperty');
  return property;
}

/** Refuses an unknown property and, given a viewer, one that is hidden from them. */
export async function checkProperty(db: Database, id: string, viewer?: User): Promise<void> {
  const [property] = await db
    .select({ status: properties.status })
    .from(properties)
    .where(eq(properties.id, id));
  if (!property || (viewer && !isVisibleTo(viewer, property))) throw refusal('unknownProperty');
}
