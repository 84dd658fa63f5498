import { stripVTControlCharacters } from 'node:util';

import { ApiError } from '@whichdoor/core/api/errors';

import type { Cell } from './grid';

const NULL_MARKER = /^(NULL|null|N\/A|n\/a|NA|NaN|\\N|[-–—]+)$/;
const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|ERROR)!)$/;
/** Exports write ="0412" or '0412 so that a spreadsheet keeps the zero. */
const MARKED_AS_TEXT = /^="(.*)"$|^'([\d+#*=-][^']*)$/;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;
const NON_WHITESPACE_CONTROL_CHARACTERS = /(?!\s)\p{Cc}/gu;
/** An unbalanced quote merges later rows into the cell, which would leak other residents' data. */
const UNBALANCED_QUOTE = /^".*[\r\n]/;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** Returns the normalized text of `cell`, or undefined if it is empty. Throws if it is corrupt. */
export function readCellText(cell: Cell, columnTitle: string): string | undefined {
  function rejectCell(problem: string): never {
    throw new ApiError('invalid_input', `The "${columnTitle}" cell ${problem}.`);
  }

  if (cell instanceof Date) rejectCell('holds a date: format the column as text and type it again');
  if (cell.includes(REPLACEMENT_CHARACTER)) {
    rejectCell('is not UTF-8 text: save the file as "CSV UTF-8"');
  }
  if (UNBALANCED_QUOTE.test(cell)) rejectCell('opens a quotation mark that runs on to later lines');

  const text = stripVTControlCharacters(cell)
    .normalize()
    .replace(NON_WHITESPACE_CONTROL_CHARACTERS, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(MARKED_AS_TEXT, '$1$2');
  if (SPREADSHEET_ERROR.test(text)) rejectCell(`holds the spreadsheet error ${text}`);
  return text === '' || NULL_MARKER.test(text) ? undefined : text;
}
