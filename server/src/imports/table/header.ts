import { ApiError } from '@whichdoor/core/api/errors';

import { HEADER_SEARCH_ROWS, type Grid } from './grid';

export interface Column {
  /** The titles that it goes by. Where a file has several, the earliest here wins. */
  titles: string[];
  optional?: boolean;
}

export type Columns<Field extends string> = Record<Field, Column>;

export interface Header {
  grid: Grid;
  rowIndex: number;
  titles: string[];
  /** The position of each field's column. */
  positions: Map<string, number>;
  missingFields: string[];
}

/** One known title in a row can be chance, as in a heading or a row of data. */
const TITLES_THAT_MAKE_A_HEADER = 2;

/** "ZIP Code", "zip_code" and "ZipCode*" are one title, and so are "Unit #" and "Unit". */
function simplify(title: string): string {
  return title.toLowerCase().replace(/\(.*\)|[^\p{L}\p{N}]/gu, '');
}

function positionOf(column: Column, titles: string[]): number | undefined {
  const simplified = titles.map(simplify);
  return column.titles
    .flatMap((title) => [titles.indexOf(title), simplified.indexOf(simplify(title))])
    .find((position) => position >= 0);
}

function readAsHeader(grid: Grid, rowIndex: number, columns: Columns<string>): Header {
  const titles = (grid.top[rowIndex] ?? []).map((cell) => String(cell).replace(/\s+/g, ' ').trim());
  const positions = new Map<string, number>();
  const missingFields: string[] = [];
  for (const [field, column] of Object.entries(columns)) {
    const position = positionOf(column, titles);
    if (position !== undefined) positions.set(field, position);
    else if (!column.optional) missingFields.push(field);
  }
  return { grid, rowIndex, titles, positions, missingFields };
}

/** Quotes no cell, since the row that comes closest may be a resident's. */
function explainMissingHeader(candidates: Header[], columns: Columns<string>): string {
  const [closest] = candidates.toSorted((a, b) => b.positions.size - a.positions.size);
  if (closest && closest.positions.size >= TITLES_THAT_MAKE_A_HEADER) {
    const { missingFields } = closest;
    return (
      `The header has no column for ${missingFields.join(', ')}: ` +
      `add it, or name it with --column ${missingFields[0]}="TITLE".`
    );
  }
  const required = Object.keys(columns).filter((field) => !columns[field]?.optional);
  return (
    `There is no header with ${required.join(', ')} in the first ${HEADER_SEARCH_ROWS} rows: ` +
    'add one, or name each column with --column FIELD="TITLE".'
  );
}

export function quoteAll(names: (string | undefined)[]): string {
  return names
    .filter(Boolean)
    .map((name) => JSON.stringify(name))
    .join(', ');
}

function refuseRepeatedTitle({ titles, positions }: Header): void {
  for (const position of positions.values()) {
    const title = titles[position];
    if (titles.filter((other) => other === title).length > 1) {
      throw new ApiError('invalid_input', `Two columns are titled "${title}": rename one.`);
    }
  }
}

/** The first row that has every required column, in the one grid that has such a row. */
export function findHeader(grids: Grid[], columns: Columns<string>): Header {
  const candidates = grids.flatMap((grid) =>
    grid.top.map((_cells, rowIndex) => readAsHeader(grid, rowIndex, columns)),
  );
  const complete = candidates.filter((candidate) => candidate.missingFields.length === 0);
  const [header] = complete;
  if (!header) throw new ApiError('invalid_input', explainMissingHeader(candidates, columns));

  const sheets = [...new Set(complete.map(({ grid }) => grid.sheet))];
  if (sheets.length > 1) {
    throw new ApiError(
      'invalid_input',
      `The sheets ${quoteAll(sheets)} each hold a table: choose one with --sheet.`,
    );
  }
  refuseRepeatedTitle(header);
  return header;
}
