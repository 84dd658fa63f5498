import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './columns';

/** Folders of media that no row refers to: not yet, or no longer. */
export const looseFolders = pgTable('loose_folders', {
  path: text().primaryKey(),
  since: instant().notNull(),
});
