import { customType, index, pgTable, point, text, uuid } from 'drizzle-orm/pg-core';

import { properties } from './properties';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row for each active property. */
export const searchEntries = pgTable(
  'search_entries',
  {
    propertyId: uuid()
      .primaryKey()
      .references(() => properties.id, { onDelete: 'cascade' }),
    /** On the Mercator plane, where near things are in the same order as on the globe. */
    spot: point().notNull(),
    terms: tsvector().notNull(),
  },
  (table) => [
    index('search_entries_spot_index').using('gist', table.spot),
    index('search_entries_terms_index').using('gin', table.terms),
  ],
);

/** Every word that a property has had, to tell what a misspelling may have meant. */
export const searchWords = pgTable(
  'search_words',
  {
    word: text().primaryKey(),
    typoKeys: tsvector().notNull(),
  },
  (table) => [
    index('search_words_typo_keys_index').using('gin', table.typoKeys).with({ fastupdate: false }),
  ],
);
