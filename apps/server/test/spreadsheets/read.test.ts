import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { cellAt, findTable } from '../../src/platform/spreadsheets/header';
import { parseSheets } from '../../src/platform/spreadsheets/parse';
import { lostDigits, lostLetters } from '../../src/platform/spreadsheets/sheet';

const read = async (file: string | Uint8Array, maxRows = 100) =>
  parseSheets(Buffer.from(file), maxRows)[0];
const texts = async (file: string | Uint8Array) =>
  (await read(file)).map(row => [row.number, ...row.cells.map(c => c.text)]);
const refusalOf = (file: string | Uint8Array, maxRows?: number) =>
  read(file, maxRows).then(
    () => 'read',
    error => error.kind?.detail ?? error,
  );
const workbook = (rows: unknown[][]): Promise<Buffer> =>
  writeXlsxFile(rows as never, { dateFormat: 'dd/mm/yyyy' }).toBuffer();
async function withSheetData(xml: string) {
  const parts = unzipSync(await workbook([['a']]));
  parts['xl/worksheets/sheet1.xml'] = strToU8(
    `<worksheet><sheetData>${xml}</sheetData></worksheet>`,
  );
  return zipSync(parts, { level: 1 });
}

describe('delimited text', () => {
  const text = 'Nama;Kota\nMa’ruf, S.H.;Solo\n';
  const utf16 = Buffer.from(`\uFEFF${text}`, 'utf16le');

  it.each([
    ['plain', text],
    ['a BOM', `\uFEFF${text}`],
    ['UTF-16LE', utf16],
    ['UTF-16BE', Buffer.from(utf16).swap16()],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['tabs', text.replaceAll(';', '\t')],
    ['commas', 'Nama,Kota\n"Ma’ruf, S.H.",Solo'],
    ['a sep= line', `sep=;\r\n${text}`],
  ])('reads the same with %s', async (_, file) => {
    expect(await texts(file)).toEqual([
      [1, 'Nama', 'Kota'],
      [2, 'Ma’ruf, S.H.', 'Solo'],
    ]);
  });

  it('numbers rows as a spreadsheet does, past blanks and line breaks in a cell', async () => {
    expect(await texts('Rekap, 2027\n\na;b\n;\n"x\ny";="007"\nz;1')).toEqual([
      [1, 'Rekap, 2027'],
      [3, 'a', 'b'],
      [5, 'x\ny', '007'],
      [6, 'z', '1'],
    ]);
  });

  it('marks digits that Excel dropped and letters from a code page', async () => {
    const [row] = await read(
      Buffer.from('3,20101E+15;Ma\x92ruf;3201014508900010', 'latin1'),
    );
    expect(row.cells.map(lostDigits)).toEqual([true, false, false]);
    expect(row.cells.map(lostLetters)).toEqual([false, true, false]);
  });
});

describe('a workbook', () => {
  it('gives text, numbers and dates with their row numbers', async () => {
    const date = new Date('2027-03-01T07:58:11Z');
    const rows = await read(await workbook([['T'], [], ['007', 1.5, date]]));
    expect(rows[1]).toEqual({
      number: 3,
      cells: [
        { text: '007', kind: 'text' },
        { text: '1.5', kind: 'number' },
        { text: '2027-03-01 07:58:11', kind: 'date' },
      ],
    });
  });

  it('keeps every stored digit of a long number', async () => {
    const [row] = await read(
      await withSheetData(
        '<row r="1"><c r="A1"><v>198001012005011003</v></c><c r="B1"><v>3.2010145089E+15</v></c></row>',
      ),
    );
    expect(row.cells.map(cell => [cell.text, lostDigits(cell)])).toEqual([
      ['198001012005011003', false],
      ['3201014508900000', true],
    ]);
  });

  it('gives its few rows among a great many empty ones', async () => {
    const empty = Array.from({ length: 200_000 }, (_, n) =>
      n % 2
        ? `<row r="${n + 2}" ht="15"/>`
        : `<row r="${n + 2}"><c r="XFD${n + 2}" s="0"/></row>`,
    );
    const filled = (row: number) =>
      `<row r="${row}"><c r="A${row}"><v>7</v></c></row>`;
    expect(
      await texts(
        await withSheetData(filled(1) + empty.join('') + filled(2e9)),
      ),
    ).toEqual([
      [1, '7'],
      [2e9, '7'],
    ]);
  });

  it('is refused when it would unpack or spread beyond the limits', async () => {
    const cellIn = (address: string, row: number) =>
      withSheetData(
        `<row r="${row}"><c r="${address}${row}"><v>1</v></c></row>`,
      );
    expect(await refusalOf(await cellIn('XFD', 1))).toBe('too_many_columns');
    const padded = zipSync(
      { 'a.xml': new Uint8Array(101 << 20) },
      { level: 1 },
    );
    expect(await refusalOf(padded)).toBe('workbook_too_large');
  });

  it('is read or refused, never a crash, whichever byte is damaged', async () => {
    const good = await workbook([['a', 1]]);
    await fc.assert(
      fc.asyncProperty(fc.nat(good.length - 1), fc.nat(255), async (at, to) => {
        const damaged = Buffer.from(good).fill(to, at, at + 1);
        expect(await refusalOf(damaged)).toBeTypeOf('string');
      }),
      { seed: 5, numRuns: 150 },
    );
  });
});

it.each([
  ['empty_file', ' \r\n;;\r\n'],
  ['damaged_workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['web_page', '<html><table><tr><td>1'],
  ['not_a_table', Buffer.from('89504e470d0a1a0a0000', 'hex')],
  ['damaged_workbook', 'PK\x03\x04 cut short'],
  ['open_quote', 'a,b\n"x,y\n1,2'],
  ['too_many_rows', 'a,b\n'.repeat(101)],
  ['too_many_columns', 'a,'.repeat(201)],
])('a file is refused as %s', async (detail, file) => {
  expect(await refusalOf(file)).toBe(detail);
});

it('the header is found under a title, in any spelling, and its repeats are skipped', async () => {
  const sheet = await read('Nama\nno_id;x;NAMA *\n7;;Sari\nno_id;x;NAMA *\n8');
  const table = findTable(sheet, { id: ['No. ID'], name: ['Name', 'Nama'] });
  expect(table.columns).toEqual({ id: 0, name: 2 });
  expect(table.rows.map(row => cellAt(row, table.columns.name).text)).toEqual([
    'Sari',
    '',
  ]);
  expect(findTable(sheet, { email: ['Email'] })).toBeUndefined();
});
