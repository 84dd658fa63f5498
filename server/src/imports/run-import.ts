import { ApiError } from '@whichdoor/core/api/errors';

import type { Lines } from './table/grid';
import type { Columns, Header } from './table/header';
import { openTable, type RowValues, type TableChoices, type TableRow } from './table/table';

/** Hears how an import is going. */
export interface ImportReporter {
  foundHeader(header: Header): void;
  reached(line: number): void;
  skipped(lines: Lines, reason: string): void;
  leftWithoutMap(lines: Lines, reason: string): void;
}

export interface ImportJob extends TableChoices {
  file: string;
  /** Checks and counts everything, and saves nothing. */
  dryRun?: boolean;
  reporter: ImportReporter;
}

export interface Entry<Item> {
  lines: Lines;
  key: string;
  item: Item;
}

/** How a file's rows become items of one kind. */
export interface RowFormat<Field extends string, Item> {
  columns: Columns<Field>;
  /** Throws an ApiError for a row that must be skipped. */
  parse(values: RowValues<Field>): Item;
  /** Of rows with one key, the first counts. */
  keyOf(item: Item): string;
  /** What the key is made of, for the report. */
  keyName: string;
}

const BATCH_SIZE = 1000;

/** Hands a file's valid rows to `save` in batches, reports the others, and counts them all. */
export async function runImport<Field extends string, Item>(
  job: ImportJob,
  format: RowFormat<Field, Item>,
  save: (batch: Entry<Item>[]) => Promise<void>,
): Promise<number> {
  const { header, rows } = await openTable(job.file, format.columns, job);
  job.reporter.foundHeader(header);
  const lineOfKey = new Map<string, number>();

  function toEntry({ lines, read }: TableRow<Field>): Entry<Item> {
    const item = format.parse(read());
    const key = format.keyOf(item);
    const earlier = lineOfKey.get(key);
    if (earlier) throw new ApiError('conflict', `Line ${earlier} has the same ${format.keyName}.`);
    lineOfKey.set(key, lines.first);
    return { lines, key, item };
  }

  let batch: Entry<Item>[] = [];
  let rowCount = 0;
  for await (const row of rows) {
    rowCount += 1;
    job.reporter.reached(row.lines.first);
    try {
      batch.push(toEntry(row));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      job.reporter.skipped(row.lines, error.message);
    }
    if (batch.length === BATCH_SIZE) {
      await save(batch);
      batch = [];
    }
  }
  if (batch.length > 0) await save(batch);

  if (lineOfKey.size === 0) throw new ApiError('invalid_input', 'The file has no row to import.');
  return rowCount;
}
