import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';
import {
  writeCsv,
  writeXlsx,
  type Column,
} from '../../src/platform/spreadsheets/write';
import { writeXlsxApart } from '../../src/platform/spreadsheets/write-apart';

const columns: Column[] = [
  { title: 'Id', kind: 'text' },
  { title: 'Hours', kind: 'number' },
  { title: 'Date', kind: 'date' },
];

test('a workbook keeps ids as text, numbers as numbers and dates as dates', async () => {
  const rows = [
    ['9471014508900001', 1.5, '2027-03-01'],
    ['007', 0, null],
    ['=1+1', null, null],
  ];
  const file = await writeXlsx([
    { name: 'One & two', columns, rows },
    { name: 'Empty', columns, rows: [] },
  ]);
  const titles = ['Id', 'Hours', 'Date'];
  expect(await readWorkbook(file)).toEqual([
    {
      sheet: 'One & two',
      data: [
        titles,
        ['9471014508900001', 1.5, new Date('2027-03-01')],
        rows[1],
        rows[2],
      ],
    },
    { sheet: 'Empty', data: [titles] },
  ]);
});

test('any printable text comes back from a workbook, over many rows and columns', async () => {
  const wide = Array.from({ length: 30 }, (_, n) => ({
    title: `c${n}`,
    kind: 'text' as const,
  }));
  const text = fc.string({ unit: 'grapheme' }).map(value => `<${value}>`);
  const rows = fc.sample(fc.array(text, { minLength: 30, maxLength: 30 }), {
    seed: 6,
    numRuns: 300,
  });
  const [sheet] = await readWorkbook(
    await writeXlsx([{ name: 'A', columns: wide, rows }]),
  );
  expect(sheet.data.slice(1)).toEqual(rows);
});

test('a sheet of several megabytes comes back whole from another thread, under its own checksum', async () => {
  const rows = Array.from({ length: 30_000 }, (_, n) => [
    `Karyawan ${n >> 3} é`,
    n,
    n % 2 ? null : '2027-03-01',
  ]);
  const file = await buffer(
    await writeXlsxApart([{ name: 'A', columns, rows }]),
  );
  const xml = unzipSync(file)['xl/worksheets/sheet1.xml'];
  expect(xml.length).toBeGreaterThan(4_000_000);
  const read = [...strFromU8(xml).matchAll(/>(Karyawan \d+ é)<.*?<v>(\d+)</g)];
  expect(read.map(([, name, n]) => name + n).join()).toBe(
    rows.map(([name, n]) => name + n).join(),
  );
  expect(file.includes(Buffer.from(Uint32Array.of(crc32(xml)).buffer))).toBe(
    true,
  );
});

test('a control character is spelled out, since XML forbids it', async () => {
  const file = await writeXlsx([
    { name: 'A', columns, rows: [['a\u0001_x0041_']] },
  ]);
  expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml'])).toContain(
    'a_x0001__x005F_x0041_',
  );
});

test('no CSV cell starts as a formula', async () => {
  const rows = [
    ['=1+1\n2', -5, null],
    ['@x', 1, null],
    ['Budi, "S.H."', 0, '2027-03-01'],
  ];
  const csv = (await writeCsv({ columns, rows })).toString();
  expect(Papa.parse(csv, { skipEmptyLines: true }).data).toEqual([
    ['Id', 'Hours', 'Date'],
    ["'=1+1\n2", '-5', ''],
    ["'@x", '1', ''],
    ['Budi, "S.H."', '0', '2027-03-01'],
  ]);
});
