import { readFile } from 'node:fs/promises';

import { ApiError } from '@whichdoor/core/api/errors';
import { readXlsx, type CellValue, type Sheet } from 'hucre';
import { format } from 'numfmt';

import { HEADER_SEARCH_ROWS, type Cell, type Grid } from './grid';

/** Such as "00000" or "\#0000". A format with decimals only rounds what is shown. */
const PADS_WITH_ZEROS = /^[^.,%]*00[^.,%]*$/;

function toCell(value: CellValue, numberFormat = ''): Cell {
  if (value instanceof Date) return value;
  const isPadded = Number.isInteger(value) && PADS_WITH_ZEROS.test(numberFormat);
  // hucre's own formatter drops a literal "*", which ends many gate codes.
  return isPadded ? format(numberFormat, value) : String(value ?? '');
}

function cellsOf({ rows, cells, merges = [] }: Sheet): Cell[][] {
  const grid = rows.map((values, row) =>
    values.map((value, column) => toCell(value, cells?.get(`${row},${column}`)?.style?.numFmt)),
  );
  // A cell merged downward holds for each row that it spans.
  for (const { startRow, endRow, startCol } of merges) {
    const shared = grid[startRow]?.[startCol] ?? '';
    for (const row of grid.slice(startRow, endRow + 1)) row[startCol] = shared;
  }
  return grid;
}

function toGrid(sheet: Sheet): Grid {
  const rows = cellsOf(sheet);
  return {
    sheet: sheet.name,
    top: rows.slice(0, HEADER_SEARCH_ROWS),
    rows: () =>
      rows.map((cells, index) => ({ lines: { first: index + 1, last: index + 1 }, cells })),
  };
}

/** One grid for each visible sheet. */
export async function readWorkbook(file: string): Promise<Grid[]> {
  const bytes = await readFile(file);
  const workbook = await readXlsx(bytes, {
    readStyles: true,
    sheets: (sheet) => !sheet.hidden && !sheet.veryHidden,
  }).catch(() => {
    throw new ApiError('invalid_input', `${file} is damaged, has a password, or is not XLSX.`);
  });
  return workbook.sheets.map(toGrid);
}
