import { ApiError } from '@whichdoor/core/api/errors';

import type { Cell } from './grid';

const MEANS_EMPTY = /^(NULL|null|N\/A|n\/a|NA|NaN|\\N|[-–—]+)$/;
const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|ERROR)!)$/;
/** Exports write ="0412" or '0412 so that a spreadsheet keeps the zero. */
const MARKED_AS_TEXT = /^="(.*)"$|^'([\d+#*=-][^']*)$/;
const INVISIBLE = /[\0\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
/** A stray quote swallows the rows below it, which could show one resident to another's driver. */
const OPENS_A_QUOTE = /^".*[\r\n]/;
const UNDECODED_BYTE = '\uFFFD';

/** What a cell says, or undefined for an empty one. Refuses a cell whose text was lost. */
export function cellText(cell: Cell, columnTitle: string): string | undefined {
  function refuse(problem: string): never {
    throw new ApiError('invalid_input', `The "${columnTitle}" cell ${problem}.`);
  }

  if (cell instanceof Date) refuse('holds a date: format the column as text and type it again');
  if (cell.includes(UNDECODED_BYTE)) refuse('is not UTF-8 text: save the file as "CSV UTF-8"');
  if (OPENS_A_QUOTE.test(cell)) refuse('opens a quotation mark that runs on to later lines');
  const text = cell
    .normalize()
    .replace(INVISIBLE, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(MARKED_AS_TEXT, '$1$2');
  if (SPREADSHEET_ERROR.test(text)) refuse(`holds the spreadsheet error ${text}`);
  return text === '' || MEANS_EMPTY.test(text) ? undefined : text;
}
