import { bigint, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './columns';

/** One row for each use of a rolling limit, until it leaves the window. */
export const limitUses = pgTable(
  'limit_uses',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    key: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.key, table.expiresAt)],
);

/** In the shape that rate-limiter-flexible expects. A migration makes it unlogged. */
export const requestCounts = pgTable('request_counts', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
