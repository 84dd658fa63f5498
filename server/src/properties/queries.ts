import type { User } from '@whichdoor/core/api/auth';
import { isVisibleTo, type Property, type PropertySummary } from '@whichdoor/core/api/properties';
import { refusal } from '@whichdoor/core/api/refusals';
import { nextSurveyTime } from '@whichdoor/core/survey-windows';
import { eq, sql } from 'drizzle-orm';

import type { CatalogueContext } from '../context';
import { toProperty, toSummary } from './present';
import { preparePropertyRowQuery, refreshStaleTallies, type PropertyRow } from './rows';
import type { Database } from '../db/database';
import { preparedOnce } from '../db/prepared';
import { properties } from '../db/schema/properties';
import { selectMaps } from '../maps/queries';
import { selectLastSurveyTimes } from '../surveys/queries';

const getRowsByIdQuery = preparedOnce((db) =>
  // The subquery hides the array's length from the planner, which lets it reuse one plan.
  preparePropertyRowQuery(db, 'property_rows', sql`(select ${sql.placeholder('ids')}::uuid[])`),
);

async function selectRows(context: CatalogueContext, ids: string[]): Promise<PropertyRow[]> {
  return refreshStaleTallies(context, await getRowsByIdQuery(context.db).execute({ ids }));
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
    .filter((row) => isVisibleTo(viewer, row))
    .map((row) => {
      const nextSurveyAt = nextSurveyTime(lastSurveyTimes.get(row.id), context.clock.now());
      return toProperty(row, maps.get(row.id) ?? [], nextSurveyAt);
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
