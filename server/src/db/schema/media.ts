import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './columns';

/** Media directories whose referencing row is not inserted yet, or was deleted. */
export const orphanedDirectories = pgTable('orphaned_directories', {
  path: text().primaryKey(),
  markedAt: instant().notNull(),
});
