/** No imported field is a date, so a date is text that a spreadsheet converted, such as "1-12". */
export type Cell = string | Date;

export interface Lines {
  first: number;
  /** Past `first` where a quoted cell holds line breaks. */
  last: number;
}

export interface GridRow {
  lines: Lines;
  cells: Cell[];
}

/** Cells in which to look for a table: a workbook's sheet, or text cut at one separator. */
export interface Grid {
  sheet?: string;
  /** The first rows, up to `HEADER_SEARCH_ROWS`. */
  top: Cell[][];
  rows(): AsyncIterable<GridRow> | Iterable<GridRow>;
}

export const HEADER_SEARCH_ROWS = 30;
