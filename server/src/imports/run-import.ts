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

/** Passes valid rows to `saveBatch`, reports invalid rows, and returns the total row count. */
export async function runImport<Field extends string, Item>(
  job: ImportJob,
  format: RowFormat<Field, Item>,
  saveBatch: (batch: Entry<Item>[]) => Promise<void>,
): Promise<number> {
  const { header, rows } = await openTable(job.file, format.columns, job);
  job.reporter.foundHeader(header);
  const lineNumbersByKey = new Map<string, number>();

  function parseEntry({ lines, read }: TableRow<Field>): Entry<Item> {
    const item = format.parse(read());
    const key = format.keyOf(item);
    const previousLine = lineNumbersByKey.get(key);
    if (previousLine) {
      throw new ApiError('conflict', `Line ${previousLine} has the same ${format.keyName}.`);
    }
    lineNumbersByKey.set(key, lines.first);
    return { lines, key, item };
  }

  let batch: Entry<Item>[] = [];
  let rowCount = 0;
  let firstError: ApiError | undefined;
  for await (const row of rows) {
    rowCount += 1;
    job.reporter.reached(row.lines.first);
    try {
      batch.push(parseEntry(row));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      firstError ??= error;
      job.reporter.skipped(row.lines, error.message);
    }
    if (batch.length === BATCH_SIZE) {
      await saveBatch(batch);
      batch = [];
    }
  }
  if (batch.length > 0) await saveBatch(batch);

  if (lineNumbersByKey.size === 0) {
    const message = firstError
      ? `Every row was skipped. First error: ${firstError.message}`
      : 'The file has no rows below its header.';
    throw new ApiError('invalid_input', message);
  }
  return rowCount;
}
