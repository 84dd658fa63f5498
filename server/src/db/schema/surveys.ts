import { FEATURES } from '@whichdoor/core/features';
import type { Tally } from '@whichdoor/core/score';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { ownedByUser } from './accounts';
import { instant } from './columns';
import { aboutProperty, properties } from './properties';

export const surveys = pgTable(
  'surveys',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownedByUser,
    ...aboutProperty,
    answers: smallint().array().notNull(),
    featuresSeen: text({ enum: FEATURES }).array().notNull().default([]),
    submittedAt: instant().notNull(),
    countsUntil: instant().notNull(),
    /** False once its author has rated the property again. */
    isLatest: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('surveys_one_latest')
      .on(table.propertyId, table.userId)
      .where(sql`is_latest`),
  ],
);

/** The sums over a property's counting surveys, kept so that a search never adds them up. */
export const surveyTallies = pgTable('survey_tallies', {
  propertyId: uuid()
    .primaryKey()
    .references(() => properties.id),
  surveyCount: integer().notNull(),
  answerTotals: integer().array().notNull(),
  featureVotes: jsonb().$type<Tally['featureVotes']>().notNull(),
  /** When the next of those surveys stops counting, which makes this row stale. */
  agesAt: instant(),
});
