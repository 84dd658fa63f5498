import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { ApiError } from '@whichdoor/core/api/errors';
import { parse as createParser, type Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';

import { HEADER_SEARCH_ROWS, type Grid, type GridRow } from './grid';

const SEPARATORS = [',', ';', '\t', '|'];
const TOP_BYTES = 64 * 1024;
const LINE_BREAKS = /\r\n|\r|\n/g;

const OPTIONS: Options = {
  bom: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  // The only error left is a quote still open at the end. Thrown, it would drop buffered rows.
  skip_records_with_error: true,
};

async function* streamRows(file: string, delimiter: string): AsyncGenerator<GridRow> {
  let line = 1;
  let endsInsideQuotes = false;
  const parser = createParser({ ...OPTIONS, delimiter });
  parser.on('skip', () => (endsInsideQuotes = true));
  const records: AsyncIterable<string[]> = createReadStream(file)
    .on('error', (error) => parser.destroy(error))
    .pipe(parser);

  for await (const cells of records) {
    const last = line + (cells.join().match(LINE_BREAKS)?.length ?? 0);
    yield { lines: { first: line, last }, cells };
    line = last + 1;
  }
  if (endsInsideQuotes) {
    throw new ApiError(
      'invalid_input',
      `The import stopped at line ${line}, where a quotation mark opens and never closes.`,
    );
  }
}

/** One grid for each separator. The header shows in only one of them. */
export async function readCsv(file: string): Promise<Grid[]> {
  const start = await buffer(createReadStream(file, { end: TOP_BYTES - 1 }));
  return SEPARATORS.map((delimiter) => ({
    top: parse(start, { ...OPTIONS, delimiter, to: HEADER_SEARCH_ROWS }),
    rows: () => streamRows(file, delimiter),
  }));
}
