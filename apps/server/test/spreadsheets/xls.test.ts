import * as XLSX from '@e965/xlsx';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readSheets } from '../../src/platform/spreadsheets/read';
import { lostDigits } from '../../src/platform/spreadsheets/sheet';
import { readScanFile } from '../../src/features/terminals/readers/file';

function xls(rows: unknown[][], bookType = 'biff8'): Buffer {
  const book = XLSX.utils.book_new(XLSX.utils.aoa_to_sheet(rows));
  book.Props = { Title: 'Absensi' };
  return XLSX.write(book, { type: 'buffer', bookType: bookType as never });
}
const outcomeOf = (file: Buffer) =>
  readSheets(file, 100).then(
    () => 'read',
    error => error.kind?.detail ?? error,
  );
const dated = (v: number, z: string) => ({ t: 'n', v, z });

it.each(['biff2', 'biff5', 'biff8'])(
  'a desktop export saved as %s gives its scans',
  async bookType => {
    const file = xls(
      [
        ['Laporan Absensi'],
        [],
        ['Nama', 'No.ID', 'Tgl/Waktu'],
        ['Sari', '198001012005011003', '01/03/2027 07.28.00'],
        ['Budi', 302, '13/03/2027 17.05'],
      ],
      bookType,
    );
    const { scans, rejected } = readScanFile(file, {
      zone: 'Asia/Jakarta',
      serial: 'OURS',
      otherSerials: [],
    });
    expect(scans.map(scan => `${scan.pin} ${scan.wallTime}`)).toEqual([
      '198001012005011003 2027-03-01 07:28:00',
      '302 2027-03-13 17:05:00',
    ]);
    expect(rejected).toEqual([]);
  },
);

it('gives text, numbers, dates and times with their row numbers', async () => {
  const rows = [
    ['T'],
    [],
    ['Ma’ruf ', null, 1.5, dated(46447.3111111111, 'dd/mm/yyyy hh:mm')],
    [dated(0.3111111111, 'hh:mm'), '007'],
  ];
  const [sheet] = await readSheets(xls(rows), 100);
  expect(sheet.map(row => [row.number, ...row.cells.map(c => c.text)])).toEqual(
    [
      [1, 'T'],
      [3, 'Ma’ruf', '', '1.5', '2027-03-01 07:28:00'],
      [4, '1899-12-31 07:28:00', '007'],
    ],
  );
});

it('marks a number that is too long for the format to hold', async () => {
  const [[{ cells }]] = await readSheets(
    xls([[Number('12345678901234567'), 3201014508900011]]),
    100,
  );
  expect(cells.map(lostDigits)).toEqual([true, false]);
});

it('is refused with a password, or past the limits', async () => {
  const locked = XLSX.CFB.utils.cfb_new();
  XLSX.CFB.utils.cfb_add(locked, 'EncryptedPackage', Buffer.alloc(64));
  expect(await outcomeOf(XLSX.CFB.write(locked, { type: 'buffer' }))).toBe(
    'locked_workbook',
  );
  expect(await outcomeOf(xls(Array(101).fill([1])))).toBe('too_many_rows');
  expect(await outcomeOf(xls([Array(201).fill(1)]))).toBe('too_many_columns');
});

it('is read or refused, never a crash, whichever byte is damaged', async () => {
  const good = xls([['a', 1]]);
  await fc.assert(
    fc.asyncProperty(fc.nat(good.length - 1), fc.nat(255), async (at, to) => {
      const damaged = Buffer.from(good).fill(to, at, at + 1);
      expect(await outcomeOf(damaged)).toBeTypeOf('string');
    }),
    { seed: 5, numRuns: 12 },
  );
});

it('a file that exhausts its reader is refused, and the next one is read', async () => {
  const good = xls([['a']]);
  const greedy = Buffer.from(good);
  // The count of the summary's properties stands 24 bytes after the start of its id.
  greedy.writeInt32LE(0x7f_00_00_00, good.indexOf('e0859ff2', 0, 'hex') + 24);
  expect(await Promise.all([greedy, good].map(outcomeOf))).toEqual([
    'heavy_workbook',
    'read',
  ]);
});
