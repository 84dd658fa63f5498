import type { Tally } from '@whichdoor/core/score';
import { and, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';

import type { CatalogueContext } from '../context';
import type { Database } from '../db/database';
import { properties, propertyMaps } from '../db/schema/properties';
import { surveyTallies } from '../db/schema/surveys';
import type { MapImageRow } from '../maps/present';
import { recountSurveys } from '../surveys/tallies';

/** A property with everything that its summary needs. */
export type PropertyRow = typeof properties.$inferSelect & {
  hasMap: boolean;
  currentMap: MapImageRow | null;
  tally: (Tally & { agesAt: Date | null }) | null;
};

export interface PropertyRowQuery {
  execute(placeholderValues?: Record<string, unknown>): Promise<PropertyRow[]>;
}

/** Prepares a statement that selects the properties in `ids`, a `uuid[]`, in the array's order. */
export function preparePropertyRowQuery(
  db: Database,
  statementName: string,
  ids: SQL,
): PropertyRowQuery {
  const { id, width, height, addedAt } = propertyMaps;
  const { surveyCount, answerTotals, featureVotes, agesAt } = surveyTallies;
  return db
    .select({
      ...getTableColumns(properties),
      hasMap: isNotNull(id).mapWith(Boolean),
      currentMap: { id, width, height, addedAt },
      tally: { surveyCount, answerTotals, featureVotes, agesAt },
    })
    .from(properties)
    .innerJoin(
      sql`unnest(${ids}) with ordinality as requested (id, ordinal)`,
      eq(properties.id, sql`requested.id`),
    )
    .leftJoin(propertyMaps, and(eq(propertyMaps.propertyId, properties.id), propertyMaps.isCurrent))
    .leftJoin(surveyTallies, eq(surveyTallies.propertyId, properties.id))
    .orderBy(sql`requested.ordinal`)
    .prepare(statementName);
}

/**
 * Recounts each tally in `rows` that includes an expired survey. Every score passes through this
 * function, so a survey expires everywhere at the same instant.
 */
export async function refreshStaleTallies<Row extends PropertyRow>(
  { db, clock }: CatalogueContext,
  rows: Row[],
): Promise<Row[]> {
  const now = clock.now();
  const staleRows = rows.filter(({ tally }) => tally?.agesAt && tally.agesAt <= now);
  if (staleRows.length === 0) return rows;

  const staleIds = staleRows.map(({ id }) => id);
  const tallies = await db.transaction((transaction) => recountSurveys(transaction, staleIds, now));
  const talliesById = new Map(tallies.map((tally) => [tally.propertyId, tally]));
  return rows.map((row) => ({ ...row, tally: talliesById.get(row.id) ?? row.tally }));
}
