import { createScratchFolder } from '@whichdoor/test/server/scratch-folder';
import { writeXlsx } from 'hucre';
import { afterAll, describe, expect, test } from 'vitest';

import { openTable } from './table';

const folder = await createScratchFolder();
afterAll(folder.remove);

const COLUMNS = {
  name: { titles: ['name'] },
  code: { titles: ['gate code', 'code'] },
  note: { titles: ['note'], optional: true },
};

/** Each row's values, or the reason that it has none, by line. */
async function read(name, contents, choices) {
  const { rows } = await openTable(await folder.write(name, contents), COLUMNS, choices);
  const byLine = {};
  for await (const row of rows) {
    try {
      byLine[row.lines.first] = row.read();
    } catch (error) {
      byLine[row.lines.first] = error.message;
    }
  }
  return byLine;
}

const readCsv = (text, choices) => read('list.csv', text, choices);
const readSheets = async (sheets, choices) =>
  read('List.XLSX', await writeXlsx({ sheets }), choices);

describe('CSV', () => {
  test.each([
    ['commas', 'name,code\n"Peña, Inc.",0412'],
    ['semicolons', 'name;code\nPeña, Inc.;0412\n'],
    ['quoted semicolons', '"name";"code"\n"Peña, Inc.";"0412"\n'],
    ['tabs', 'name\tnote\tcode\nPeña, Inc.\t\t0412\n'],
    ['bars', 'name|code\nPeña, Inc.|0412\n'],
    ['a byte-order mark and CRLF', '\uFEFF"name",code\r\n"Peña, Inc.",0412\r\n'],
    ['UTF-16', Buffer.from('\uFEFFname\tcode\r\nPeña, Inc.\t0412\r\n', 'utf16le')],
    ['a title and empty rows', 'Sites, by name, 2026\n\nname;code\n;\nPeña, Inc.;0412\n\n'],
    ['other titles in another order', 'ID,GATE_CODE,Code,Name (full)\n1,0412,9,"Peña, Inc."'],
    ['stray spaces', 'name , code\n "Pen\u0303a,\u00A0 Inc.\u200B", 0412 ,,'],
    ['control characters', 'name,code\n"Peña, \u001A Inc.",0412\0'],
    ['terminal escape codes', 'name,code\n"Peña, Inc.",\u001B[32m0412\u001B[0m'],
    ['digits marked as text', 'name,code,note\n"Peña, Inc.",="0412",N/A'],
  ])('reads %s', async (_kind, text) => {
    expect(Object.values(await readCsv(text))).toEqual([{ name: 'Peña, Inc.', code: '0412' }]);
  });

  test('lines are counted as an editor shows them', async () => {
    const text = 'Title\r\n\r\nname,code,note\r\nOak,1,"Ring\r\ntwice"\r\n\r\nElm "Bud" Ct,2\r\n';
    expect(await readCsv(text)).toEqual({
      4: { name: 'Oak', code: '1', note: 'Ring\ntwice' },
      7: { name: 'Elm "Bud" Ct', code: '2' },
    });
  });

  test('rejects rows that two stray quotes merge into one cell', async () => {
    const rows = await readCsv('name,code,note\nOak,1,"Big dog\nElm,2,Step is 6"');
    expect(rows).toEqual({ 2: 'A stray quotation mark merges these lines into one cell.' });
  });

  test('accepts a multi-line cell with commas in its sentences', async () => {
    const note = 'Left, right, left,\nthen up, and ring, twice';
    const rows = await readCsv(`name,code,note\nOak,1,"${note}"`);
    expect(rows).toEqual({ 2: { name: 'Oak', code: '1', note } });
  });

  test('a chosen title wins over a known one', async () => {
    const rows = await readCsv('name,Alias,code\nA1,Oak,1', { titles: { name: 'alias' } });
    expect(rows).toEqual({ 2: { name: 'Oak', code: '1' } });
  });

  test.each([
    ['Oak, Inc.,1', /more cells than the header/],
    ['Peña,1', /"name" cell is not UTF-8 text/],
    ['Oak,#REF!', /"code" cell holds the spreadsheet error #REF!/],
    ['Oak,"1\nAsh,"2"', /"code" cell opens a quotation mark/],
  ])('refuses the row %j alone', async (row, reason) => {
    const rows = await readCsv(Buffer.from(`name,code\n${row}\nElm,3`, 'latin1'));
    expect(Object.values(rows)).toEqual([
      expect.stringMatching(reason),
      { name: 'Elm', code: '3' },
    ]);
  });

  test.each([
    ['', {}, /list\.csv is empty/],
    ['Oak,1', {}, /no header with name, code in the first 30 rows/],
    ['name,note\nOak,1', {}, /no column for code: add it, or name it with --column code=/],
    ['name,code,code\nOak,1,2', {}, /Two columns are titled "code"/],
    ['name,code\nOak,1\n"Elm,2\nAsh,3', {}, /stopped at line 3, where a quotation mark opens/],
    ['name,code\nOak,1', { titles: { note: 'Remarks' } }, /no column for note/],
    ['name,code\nOak,1', { titles: { zip: 'code' } }, /"zip" is not one of the fields/],
  ])('refuses the file %j with %j', async (text, choices, reason) => {
    await expect(readCsv(text, choices)).rejects.toThrow(reason);
  });
});

describe('XLSX', () => {
  const HEADER = ['Name', 'Code'];
  const sheet = (name, ...rows) => ({ name, rows: [HEADER, ...rows] });

  test('finds the table past a cover sheet, a hidden sheet and a title', async () => {
    const rows = await readSheets([
      { name: 'Cover', rows: [['Read me']] },
      { ...sheet('Old', ['Ash', 1]), hidden: true },
      { name: 'Sites', rows: [['All sites'], [], HEADER, [], ['Oak', 2]] },
    ]);
    expect(rows).toEqual({ 5: { name: 'Oak', code: '2' } });
  });

  test.each([
    [412, '0000', '0412'],
    [412, '"#"0000"*"', '#0412*'],
    [30.123456, '0.00', '30.123456'],
    [1204, '#,##0.00', '1204'],
  ])('reads %d in the format %s as %s', async (value, numFmt, code) => {
    const cells = new Map([['1,1', { value, style: { numFmt } }]]);
    const rows = await readSheets([{ ...sheet('Sites', ['Oak', value]), cells }]);
    expect(rows).toEqual({ 2: { name: 'Oak', code } });
  });

  test('a merged cell holds for each of its rows, and a date is refused', async () => {
    const sites = sheet('Sites', ['Oak', 7], ['Elm', null], ['Ash', new Date('2026-01-12')]);
    const merges = [{ startRow: 1, endRow: 2, startCol: 1, endCol: 1 }];
    expect(await readSheets([{ ...sites, merges }])).toMatchObject({
      3: { name: 'Elm', code: '7' },
      4: expect.stringMatching(/"Code" cell holds a date/),
    });
  });

  test('the operator chooses between two tables', async () => {
    const sheets = [sheet('North', ['Oak', 1]), sheet('South', ['Elm', 2])];
    await expect(readSheets(sheets)).rejects.toThrow(/"North", "South" each hold a table/);
    await expect(readSheets(sheets, { sheet: 'East' })).rejects.toThrow(/no sheet named "East"/);
    expect(await readSheets(sheets, { sheet: 'South' })).toEqual({ 2: { name: 'Elm', code: '2' } });
  });

  test('rejects a corrupt workbook', async () => {
    await expect(read('list.xlsx', 'name,code')).rejects.toThrow(/is damaged/);
  });

  test('rejects the legacy XLS format', async () => {
    await expect(read('list.xls', 'name,code')).rejects.toThrow(/Save this .xls file as XLSX/);
  });

  test('rejects a workbook over 20 MB before parsing it', async () => {
    const contents = Buffer.alloc(20 * 2 ** 20 + 1);
    await expect(read('list.xlsx', contents)).rejects.toThrow(/exceeds the 20 MB limit/);
  });
});
