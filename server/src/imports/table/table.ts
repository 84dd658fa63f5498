import { stat } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '@whichdoor/core/api/errors';

import { readCellText } from './cell-text';
import { readCsv } from './csv';
import type { Cell, Grid, GridRow, Lines } from './grid';
import { findHeader, type Columns, type Header } from './header';
import { readWorkbook } from './xlsx';

export interface TableChoices {
  /** Column titles by field, in place of the known ones. */
  titles?: Record<string, string>;
  sheet?: string;
}

/** An empty cell and a missing column both give undefined. */
export type RowValues<Field extends string> = Partial<Record<Field, string>>;

export interface TableRow<Field extends string> {
  lines: Lines;
  /** Throws an ApiError where the cells can't be trusted. */
  read(): RowValues<Field>;
}

export interface Table<Field extends string> {
  header: Header;
  rows: AsyncIterable<TableRow<Field>>;
}

const WORKBOOK_EXTENSIONS = ['.xlsx', '.xlsm'];
const UNSUPPORTED_EXTENSIONS = ['.xls', '.xlsb', '.ods', '.numbers'];
/** A workbook is parsed in memory, where it takes about 50 times its file size. */
const MAX_WORKBOOK_MEGABYTES = 20;

async function readGrids(file: string): Promise<Grid[]> {
  const stats = await stat(file).catch(() => undefined);
  if (!stats?.isFile()) throw new ApiError('not_found', `There is no file at ${file}.`);
  if (stats.size === 0) throw new ApiError('invalid_input', `${file} is empty.`);

  const extension = path.extname(file).toLowerCase();
  if (UNSUPPORTED_EXTENSIONS.includes(extension)) {
    throw new ApiError('invalid_input', `Save this ${extension} file as XLSX or CSV first.`);
  }
  if (!WORKBOOK_EXTENSIONS.includes(extension)) return readCsv(file);

  if (stats.size > MAX_WORKBOOK_MEGABYTES * 2 ** 20) {
    throw new ApiError(
      'too_large',
      `${file} exceeds the ${MAX_WORKBOOK_MEGABYTES} MB limit for XLSX: save it as "CSV UTF-8".`,
    );
  }
  return readWorkbook(file);
}

function withChosenTitles(known: Columns<string>, chosen: Record<string, string>): Columns<string> {
  const columns = { ...known };
  for (const [field, title] of Object.entries(chosen)) {
    if (!Object.hasOwn(known, field)) {
      const fields = Object.keys(known).join(', ');
      throw new ApiError('invalid_input', `"${field}" is not one of the fields ${fields}.`);
    }
    columns[field] = { titles: [title] };
  }
  return columns;
}

function isBlank(cell: Cell): boolean {
  return String(cell).trim() === '';
}

/**
 * Two stray quotes on different lines are valid CSV, but merge the rows between them into one cell.
 * Such a cell contains a whole row's delimiters, which unlike punctuation have no space after them.
 */
function containsMergedRows({ lines, cells }: GridRow, columnCount: number): boolean {
  if (lines.first === lines.last) return false;
  return cells.some((cell) => String(cell).split(/[,;\t|](?! )/).length >= columnCount);
}

function readValues({ titles, positions }: Header, row: GridRow): RowValues<string> {
  const { cells } = row;
  if (!cells.slice(titles.length).every(isBlank)) {
    throw new ApiError(
      'invalid_input',
      'It has more cells than the header: put quotation marks around a value that holds a separator.',
    );
  }
  const values: RowValues<string> = {};
  for (const [field, columnIndex] of positions) {
    values[field] = readCellText(cells[columnIndex] ?? '', titles[columnIndex] ?? field);
  }
  if (containsMergedRows(row, titles.length)) {
    throw new ApiError('invalid_input', 'A stray quotation mark merges these lines into one cell.');
  }
  return values;
}

async function* readDataRows(header: Header): AsyncGenerator<TableRow<string>> {
  let rowIndex = 0;
  for await (const row of header.grid.rows()) {
    if (rowIndex > header.rowIndex && !row.cells.every(isBlank)) {
      yield { lines: row.lines, read: () => readValues(header, row) };
    }
    rowIndex += 1;
  }
}

/** Finds the table in a CSV or XLSX file. CSV rows are read as they are asked for. */
export async function openTable<Field extends string>(
  file: string,
  columns: Columns<Field>,
  { titles = {}, sheet }: TableChoices = {},
): Promise<Table<Field>> {
  const grids = (await readGrids(file)).filter((grid) => !sheet || grid.sheet === sheet);
  if (sheet && grids.length === 0) {
    throw new ApiError('not_found', `${file} has no sheet named "${sheet}".`);
  }
  const header = findHeader(grids, withChosenTitles(columns, titles));
  return { header, rows: readDataRows(header) };
}
