import { parseInput } from '@whichdoor/core/api/errors';
import type { Page } from '@whichdoor/core/api/fields';
import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';

/** The last row of the page before. Rows that come or go meanwhile shift nothing. */
export interface Cursor {
  time: Date;
  id: string;
}

const CURSOR_RULE = 'That cursor is not valid.';

const cursorSchema = z
  .string(CURSOR_RULE)
  .regex(/^\d{1,13}_/, CURSOR_RULE)
  .transform((text) => text.split('_'))
  .pipe(z.tuple([z.string(), z.guid(CURSOR_RULE)], CURSOR_RULE))
  .transform(([milliseconds, id]): Cursor => ({ time: new Date(Number(milliseconds)), id }));

export function parseCursor(text: unknown): Cursor | undefined {
  return parseInput(cursorSchema.optional(), text);
}

interface PageOrder {
  time: PgColumn;
  id: PgColumn;
  first: 'oldest' | 'newest';
  size: number;
}

export interface Paging {
  orderBy: SQL[];
  /** One more than a page, which tells whether another follows. */
  limit: number;
  after(cursor: Cursor | undefined): SQL | undefined;
  cut<Row>(rows: Row[], cursorOf: (row: Row) => Cursor): Page<Row>;
}

export function pagingBy({ time, id, first, size }: PageOrder): Paging {
  const [direction, beyond] = first === 'oldest' ? [asc, sql`>`] : [desc, sql`<`];
  return {
    orderBy: [direction(time), direction(id)],
    limit: size + 1,
    after: (cursor) => cursor && sql`(${time}, ${id}) ${beyond} (${cursor.time}, ${cursor.id})`,
    cut(rows, cursorOf) {
      const items = rows.slice(0, size);
      const last = items.at(-1);
      if (!last || rows.length <= size) return { items };
      const cursor = cursorOf(last);
      return { items, nextCursor: `${cursor.time.getTime()}_${cursor.id}` };
    },
  };
}
