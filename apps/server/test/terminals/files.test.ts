import { pinKey } from '@attendance/rules';
import * as XLSX from '@e965/xlsx';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { readScanFile } from '../../src/features/terminals/readers/file';
import { readWallTime } from '../../src/features/terminals/readers/wall-time';
import {
  EXPECTED,
  NEEDS_SAMPLES,
  RESAVED,
  sample,
  samplesMissing,
} from './samples';

const read = async (file: string | Buffer, context = {}) =>
  readScanFile(Buffer.from(file), {
    zone: 'Asia/Jakarta',
    serial: 'OURS',
    otherSerials: [],
    ...context,
  });
const keys = reading =>
  reading.scans.map(scan => `${pinKey(scan.pin)} ${scan.wallTime}`);
const workbook = (rows: unknown[][]): Promise<Buffer> =>
  writeXlsxFile(rows as never, { dateFormat: 'dd/mm/yyyy hh:mm' }).toBuffer();

const TWO_SCANS = ['302 2027-03-01 07:28:00', '302 2027-03-13 17:05:00'];
const LAYOUTS = {
  'attlog.dat':
    '      302\t2027-03-01 07:28:00\t1\t0\t1\t0\n      302\t2027-03-13 17:05:00\t1\t1\t1\t0\n',
  'attlog.dat split by Excel':
    '302\t01/03/2027\t7:28:00\t1\t0\n302\t13/03/2027\t17:05:00\t1\t1\n',
  'GLog with extra tabs in its header':
    'No\tMchn\tEnNo\t\tName\t\tMode\tIOMd\tDateTime\t\n000001\t1\t000000302\tSari\t1\t0\t2027/03/01  07:28:00\n000002\t1\t000000302\t\t1\t4\t2027/03/13  17:05:00\n',
  'GLog with a 12-hour clock and the month first':
    'No\tTMNo\tEnNo\tName\t\tGMNo\tMode\tIN/OUT\tAntipass\tDateTime\n1\t1\t302\t   \t1\t1\tE\t0\t03-01-2027  07:28:00AM\n2\t1\t302\t   \t1\t1\tS\t0\t03-13-2027  05:05:00PM\n',
  'a Fingerspot scan log':
    '"Tanggal scan",Tanggal,Jam,PIN,NIP,Nama,Perusahaan,Jabatan,Penempatan,Verifikasi,I/O,Workcode,SN,Mesin\n01-03-2027 07:28:00,01-03-2027,07:28:00,302,77,"Sari",,,,1,2,0,X1,Mesin 1\n13-03-2027 17:05:00,13-03-2027,17:05:00,302,,Sari,,,,1,1,0,X1,Mesin 1\n',
  'a desktop export with dots and an untitled column':
    'Departemen\tNama\t\tNo.ID\tTgl/Waktu\tStatus\nDapur\tSari\t9\t302\t01/03/2027 07.28.00\tC/Masuk\nDapur\tSari\t9\t302\t13/03/2027 17.05\tC/Keluar\n',
  'a desktop export in English':
    'Department\tName\tNo.\tDate/Time\tStatus\tLocation ID\tID Number\tVerifyCode\tCardNo\nDapur\tSari\t302\t01/03/2027 07:28:00\tC/In\t1\t\tFP\t\nDapur\tSari\t302\t13/03/2027 17:05:00\tC/Out\t1\t\tFP\t\n',
  'a report with a row for each day':
    'No. ID\tNama\tTanggal\tScan Masuk\tScan Pulang\n302\tSari\t01/03/2027\t07.28\t\n302\tSari\t02/03/2027\t\t-\n302\tSari\t13/03/2027\t\t17:05\n',
  'a report with numbered scans':
    'PIN\tNama\tTanggal\tScan 1\tScan 2\tScan 3\n302\tSari\t01-03-2027\t07:28:00\t\t\n302\tSari\t13-03-2027\t\t\t17:05:00\n',
};

describe.each(Object.entries(RESAVED))('saved %s', (_, resave) => {
  it.each(Object.entries(LAYOUTS))('%s gives its scans', async (_, text) => {
    const reading = await read(resave(text));
    expect(keys(reading)).toEqual(TWO_SCANS);
    expect(reading.rejected).toEqual([]);
  });

  it.skipIf(samplesMissing).each(Object.entries(EXPECTED))(
    `%s gives its counts (${NEEDS_SAMPLES})`,
    async (name, expected) => {
      const reading = await read(resave(sample(name).toString()));
      const times = reading.scans.map(scan => scan.wallTime).sort();
      expect([
        reading.scans.length,
        new Set(keys(reading)).size,
        new Set(reading.scans.map(scan => pinKey(scan.pin))).size,
        times[0],
        times.at(-1),
      ]).toEqual(expected);
      expect(reading.rejected).toEqual([]);
    },
  );
});

describe('a report', () => {
  const STANDARD = [
    'Lap. Detail Absensi',
    'Waktu Absen;;2027-02-27 ~ 2027-03-02',
    '27;28;1;2',
    'ID:;;7;Nama:;;Sari;Dept.:;Toko',
    '07:3817:33;;21:55;06:0221:58',
    'ID:;;8;Nama:;;Joko',
    'ID:;;9;Nama:;;;Dept.:;Toko',
    ';08:01',
  ].join('\n');
  const page = (label: string, pin: number, ...days: string[]) =>
    [
      `${label};${pin}`,
      `Nama;Orang ${pin}`,
      'Tanggal;Jam Masuk;Jam Pulang;Scan Masuk;Scan Keluar',
      ...days,
      'Oleh:;ADMIN',
    ].join('\n');

  it.each([
    STANDARD,
    STANDARD.replace(
      '2027-02-27 ~ 2027-03-02',
      '02/27/2027~03/02/2027',
    ).replaceAll('Nama', 'Name'),
  ])("of the standard kind runs over a month's end", async file => {
    const reading = await read(file);
    expect(keys(reading)).toEqual([
      '7 2027-02-27 07:38:00',
      '7 2027-02-27 17:33:00',
      '7 2027-03-01 21:55:00',
      '7 2027-03-02 06:02:00',
      '7 2027-03-02 21:58:00',
      '9 2027-02-28 08:01:00',
    ]);
    expect(new Set(reading.users.map(user => user.name))).toEqual(
      new Set(['Sari']),
    );
    expect(reading.rejected).toEqual([]);
  });

  it("with a page for each person gives their scans, and names the shift's hours as left out", async () => {
    const reading = await read(
      `${page('No. ID', 41, '13/03/2027;07:30;16:00;07:18;16:05')}\n${page('No, ID', 42, '13/03/2027;07:30;16:00;;', '14/03/2027;07:30;16:00;;16:04')}`,
    );
    expect(keys(reading)).toEqual([
      '41 2027-03-13 07:18:00',
      '41 2027-03-13 16:05:00',
      '42 2027-03-14 16:04:00',
    ]);
    expect(reading).toMatchObject({
      rejected: [],
      otherTimes: [
        { place: 'Jam Masuk', times: 3 },
        { place: 'Jam Pulang', times: 3 },
      ],
    });
  });

  it('never gives a page whose PIN is unreadable to the person before', async () => {
    const day = '13/03/2027;;;07:18;';
    const reading = await read(
      `${page('No. ID', 41, day)}\n${page('Nomor', 42, day)}`,
    );
    expect(keys(reading)).toEqual(['41 2027-03-13 07:18:00']);
    expect(reading.rejected).toMatchObject([{ row: 9, code: 'bad_pin' }]);
  });

  it.skipIf(samplesMissing).each([
    ['report-standard.xls', { 7: 12, 12: 4 }, '10-28 07:38', '11-03 17:00'],
    ['report-daily-detail.xls', { 41: 7, 42: 5 }, '10-28 07:02', '11-02 16:12'],
    ['day-rows-no-header.xls', { 5: 4 }, '11-13 07:00', '11-14 18:10'],
  ])(
    `such as %s gives its scans (${NEEDS_SAMPLES})`,
    async (name, counts, first, last) => {
      const { scans, rejected } = await read(sample(`../sheets/${name}`));
      const times = scans.map(scan => scan.wallTime).sort();
      const found = {};
      for (const { pin } of scans) found[pin] = (found[pin] ?? 0) + 1;
      expect([found, times[0], times.at(-1), rejected]).toEqual([
        counts,
        `2026-${first}:00`,
        `2026-${last}:00`,
        [],
      ]);
    },
  );
});

it('day rows with no header give an in and an out, and a bare date is no scan', async () => {
  const file = await workbook([
    [5, new Date('2027-03-12')],
    [5, new Date('2027-03-13'), '22:00:00', '06:00:00'],
    [5, new Date('2027-03-15'), null, '18:10'],
  ]);
  const reading = await read(file);
  expect(keys(reading)).toEqual([
    '5 2027-03-13 22:00:00',
    '5 2027-03-14 06:00:00',
    '5 2027-03-15 18:10:00',
  ]);
  expect(reading.rejected).toEqual([]);
});

it.each([
  [[0.25, 0.75], ['06:00', '18:00'], 0],
  [['07:00', '17,05'], ['07:00'], 1],
  [['07:00', 1700], ['07:00'], 1],
])(
  'with no header, each of the times %j is read or reported',
  async (cells, times, reported) => {
    const { scans, rejected } = await read(
      await workbook([[5, '13/03/2027', ...cells]]),
    );
    expect(scans.map(scan => scan.wallTime.slice(11, 16))).toEqual(times);
    expect(rejected).toHaveLength(reported);
  },
);

it("a scan's time of day on another date is no repeat of it", async () => {
  const { rejected } = await read('5;13/03/2027 08:00;14/03/2027 08:00');
  expect(rejected).toMatchObject([{ code: 'unused_time' }]);
});

it.each([
  ['unnamed_times', [[5, '13/03/2027', '07:00', '18:00', '11:00']]],
  [
    'no_scans',
    [
      ['PIN', 'Tanggal', 'Jam Masuk'],
      [5, new Date('2027-03-13'), '07:00'],
    ],
  ],
])('times that may be no scans are refused as %s', async (detail, rows) => {
  await expect(read(await workbook(rows))).rejects.toMatchObject({
    kind: { detail },
  });
});

it('a time added to any row of any layout is a scan, or is reported', async () => {
  for (const layout of Object.values(LAYOUTS)) {
    const separator = layout.includes('\t') ? '\t' : ',';
    const lines = layout.trimEnd().split('\n');
    for (const [at, line] of lines.entries()) {
      const reading = await read(
        lines.with(at, `${line}${separator}19:41`).join('\n'),
      );
      expect(keys(reading)).toEqual(expect.arrayContaining(TWO_SCANS));
      expect(
        JSON.stringify([
          reading.scans.map(scan => scan.wallTime),
          reading.rejected,
        ]),
      ).toContain('19:41');
    }
  }
});

it('a workbook is read from its date cells, on every sheet', async () => {
  const header = ['PIN', 'Tanggal', 'Jam'];
  const day = (date: string, time: string) => ({
    dateFormat: 'dd/mm/yyyy hh:mm',
    data: [header, [302, new Date(date), new Date(`1899-12-30T${time}Z`)]],
  });
  const file = await writeXlsxFile([
    day('2027-03-01', '07:28'),
    day('2027-03-13', '17:05'),
  ] as never).toBuffer();
  expect(keys(await read(file))).toEqual(TWO_SCANS);
});

it('a date that lost its format in Excel is still read', async () => {
  const file = await workbook([
    ['No.ID', 'Tgl/Waktu'],
    ['302', 46447.3111111111],
  ]);
  expect(keys(await read(file))).toEqual([TWO_SCANS[0]]);
});

it.each(['xlsx', 'biff8'] as const)(
  'a workbook that counts days from 1904 gives its dates as %s, formatted or not',
  async bookType => {
    const book = XLSX.utils.book_new(
      XLSX.utils.aoa_to_sheet([
        ['PIN', 'Tanggal', 'Jam'],
        [302, 44985, 0.3111111111],
        [
          302,
          { t: 'n', v: 44997, z: 'dd/mm/yyyy' },
          { t: 'n', v: 0.7118055556, z: 'hh:mm' },
        ],
      ]),
    );
    book.Props = { Title: 'Absensi' };
    book.Workbook = { WBProps: { date1904: true } };
    const file = XLSX.write(book, { type: 'buffer', bookType });
    expect(keys(await read(file))).toEqual(TWO_SCANS);
  },
);

it.each([
  'No.ID;Tanggal;Scan Masuk;Scan Pulang\n7;31/03/2027;22.00;06.02',
  'Scan Pulang;Scan Masuk;Tanggal;No.ID\n06.02;22.00;31/03/2027;7',
])(
  "a night shift's out in a daily report falls on the next date",
  async file => {
    expect(keys(await read(file))).toEqual([
      '7 2027-03-31 22:00:00',
      '7 2027-04-01 06:02:00',
    ]);
  },
);

it.each([
  [new Date('2027-03-13T07:55Z'), new Date('2027-03-14T08:05Z')],
  ['13/03/2027 07:55', '14/03/2027 08:05'],
])(
  'the out of a 24-hour shift keeps the date in its cell',
  async (...times) => {
    const file = await workbook([
      ['PIN', 'Tanggal', 'Scan Masuk', 'Scan Pulang'],
      [7, new Date('2027-03-13'), ...times],
    ]);
    expect(keys(await read(file))).toEqual([
      '7 2027-03-13 07:55:00',
      '7 2027-03-14 08:05:00',
    ]);
  },
);

it.each(['', 'PIN;Tanggal;Scan Masuk;Scan Pulang\n'])(
  '00:00 is midnight, unless a day of nothing else shows that it stands for no scan',
  async header => {
    const file = `${header}7;13/03/2027;16:00;00:00`;
    expect(keys(await read(file))).toEqual([
      '7 2027-03-13 16:00:00',
      '7 2027-03-14 00:00:00',
    ]);
    const padded = await read(`${file}\n7;14/03/2027;00:00;00:00`);
    expect(keys(padded)).toEqual(['7 2027-03-13 16:00:00']);
    expect(padded.rejected.map(line => line.code)).toEqual(
      Array(3).fill('unused_time'),
    );
  },
);

it('an id of 18 digits stays exact, and one that Excel shortened is refused', async () => {
  const file = (pin: string) => `No.ID;Tgl/Waktu\n${pin};13/03/2027 07.00`;
  expect((await read(file('198001012005011003'))).scans[0].pin).toBe(
    '198001012005011003',
  );
  await expect(read(file('1,98001E+17'))).rejects.toMatchObject({
    kind: { detail: 'ruined_pin' },
    values: { row: 2 },
  });
});

it('dates that fit both orders are read day first, say so, and follow the option', async () => {
  const file = 'EnNo\tDateTime\n1\t03-05-2027 10:53:05AM';
  expect(await read(file)).toMatchObject({
    assumedDateOrder: 'day_first',
    scans: [{ wallTime: '2027-05-03 10:53:05' }],
  });
  expect(await read(file, { dateOrder: 'month_first' })).toMatchObject({
    assumedDateOrder: 'month_first',
    scans: [{ wallTime: '2027-03-05 10:53:05' }],
  });
});

it('a file that mixes the two orders is refused, naming both rows', async () => {
  await expect(
    read('1\t13/03/2027 07:00\n1\t03/14/2027 07:00'),
  ).rejects.toMatchObject({
    kind: { detail: 'mixed_dates' },
    values: { dayRow: 1, monthRow: 2 },
  });
});

describe('dates that went through Excel', () => {
  const outcomeOf = async (...dates: string[]) => {
    const rows = dates.map(date => [
      '7',
      date.includes('/') ? `${date} 07:00` : new Date(`${date}T07:00Z`),
    ]);
    return read(await workbook([['PIN', 'Tgl/Waktu'], ...rows])).then(
      reading => reading.scans.length,
      error => [error.kind.detail, error.values],
    );
  };

  it('are refused when day and month were swapped', async () => {
    const refusal = ['swapped_dates', { row: 2, text: '2026-11-12' }];
    expect(await outcomeOf('2026-11-12', '13/12/2026')).toEqual(refusal);
    expect(await outcomeOf('2026-11-12', '2026-12-12')).toEqual(refusal);
  });

  it('are read when no swap can have happened, or none shows', async () => {
    expect(await outcomeOf('2026-12-01', '2026-12-14', '15/12/2026')).toBe(3);
    expect(await outcomeOf('2026-12-12', '13/12/2026')).toBe(2);
    expect(await outcomeOf('2026-12-01', '2026-12-02')).toBe(2);
    expect(await outcomeOf('2027-03-01', '2000-01-01')).toBe(2);
  });

  it.each([
    [
      [7.28, 17.05, 7.3, 17],
      ['07:28', '17:05', '07:30', '17:00'],
    ],
    [
      [0.3125, 0.5, 0.25, 0.75],
      ['07:30', '12:00', '06:00', '18:00'],
    ],
    [
      [7.28, 0.5, 0, 17.05],
      ['07:28', '00:50', '17:05'],
    ],
    [
      [0.6875, '0.15', 0.3125, 0],
      ['16:30', '00:15', '07:30'],
    ],
    [[7.5, 16.5, 7.75, '17:00'], ['17:00']],
    [
      [7.28, 0.6875, 7.3, 0.5],
      ['07:28', '16:30'],
    ],
  ])('times held as the numbers %j are %j', async (numbers, times) => {
    const { scans, rejected } = await read(
      await workbook([
        ['No. ID', 'Tanggal', 'Scan Masuk', 'Scan Pulang'],
        ['7', '13/03/2027', ...numbers.slice(0, 2)],
        ['7', '14/03/2027', ...numbers.slice(2)],
      ]),
    );
    expect(scans.map(scan => scan.wallTime.slice(11, 16))).toEqual(times);
    expect(rejected).toHaveLength(numbers.length - times.length);
  });
});

it.each([
  [
    'a quoted nickname',
    'EnNo;Name;DateTime\n302;"Ucok" Siregar;2027/03/01 07:28\n302;"Sari; S.H.";2027/03/13 17:05',
    [],
  ],
  [
    'an open quotation mark',
    '302;2027-03-01 07:28;1;0\n"x;junk\n302;2027-03-13 17:05;1;0',
    [2],
  ],
  [
    'one in its title',
    '"Absensi\n302;2027-03-01 07:28;1;0\n302;2027-03-13 17:05;1;0',
    [],
  ],
  [
    'two marks that pair up',
    'EnNo\tName\tDateTime\n302\t"Ucok\t2027/03/01 07:28\n302\tBudi"\t2027/03/13 17:05',
    [],
  ],
  [
    'control bytes',
    '302\t2027-03-01 07:28\t1\t0\n\x01\x02x\tjunk\n302\t2027-03-13 17:05\t1\t0',
    [2],
  ],
])('a file with %s loses no scan', async (_, file, rows) => {
  const reading = await read(file);
  expect(keys(reading)).toEqual(TWO_SCANS);
  expect(reading.rejected.map(line => line.row)).toEqual(rows);
});

it.each([
  [
    'open_quote',
    '"Tanggal scan","Nama","NIP","PIN"\n"13/03/2027 07:00","Sari "Ucok" Siregar, S.H.","77","302"',
  ],
  [
    'no_scans',
    'No.,Employee ID,Name,Date/Time,Location ID\n1,302,Sari,13/03/2027 07:00,1',
  ],
])(
  'a file whose PIN could be the wrong cell is refused as %s',
  async (detail, file) => {
    await expect(read(file)).rejects.toMatchObject({ kind: { detail } });
  },
);

it('a bad row is set aside with its number, and the rest are kept', async () => {
  const reading = await read(
    '1\t2027-02-31 07:00:00\n\n2\t2027-03-01 07:00:00\n\t2027-03-01 07:00:00',
  );
  expect(keys(reading)).toEqual(['2 2027-03-01 07:00:00']);
  expect(reading.rejected).toEqual([
    { row: 1, code: 'bad_time', text: '1 2027-02-31 07:00:00' },
    { row: 4, code: 'bad_pin', text: '2027-03-01 07:00:00' },
  ]);
});

it('a first scan with a damaged PIN is reported, not taken for a title', async () => {
  const reading = await read(
    '#N/A\t2027-03-01 07:00:00\t1\t0\n302.0\t2027-03-01 07:28:00\t1\t0',
  );
  expect(reading.rejected).toMatchObject([{ row: 1, code: 'bad_pin' }]);
  expect(keys(reading)).toEqual([TWO_SCANS[0]]);
});

it('row numbers are never taken for PINs', async () => {
  await expect(
    read('No;Tgl/Waktu;Nama\n1;13/03/2027 07.00;Sari'),
  ).rejects.toMatchObject({
    kind: { detail: 'no_scans' },
  });
});

it("rows with another terminal's serial are left out and counted", async () => {
  const file =
    'PIN,Tanggal scan,SN\n1,13-03-2027 07:00:00,ours\n1,13-03-2027 08:00:00,B2';
  expect(await read(file)).toMatchObject({
    scans: [{ wallTime: '2027-03-13 07:00:00' }],
    otherTerminals: [{ serial: 'B2', scans: 1 }],
  });
});

it.each([
  ['2027-03-01T07:58:11', '2027-03-01 07:58:11'],
  ['20270301075811', '2027-03-01 07:58:11'],
  ['2027-03-01T00:58:11.250Z', '2027-03-01 07:58:11'],
  ['2027-03-01T00:30:00+08:00', '2027-02-28 23:30:00'],
  ['1 Maret 2027 7.58', '2027-03-01 07:58:00'],
  ['17 Ags 2026 07:58', '2026-08-17 07:58:00'],
  ['5 Nop 2026 07.58', '2026-11-05 07:58:00'],
  ['Senin, 01/03/2027 07:58', '2027-03-01 07:58:00'],
  ['01-Mar-27 07:58', '2027-03-01 07:58:00'],
  ['Mar 1, 2027, 7:58 PM', '2027-03-01 19:58:00'],
  ['01.03.07 12:05 AM', '2007-03-01 00:05:00'],
  ['2027-03-01', undefined],
  ['2027-03-01 24:00:00', undefined],
  ['2027-02-29 07:00:00', undefined],
  ['0000-00-00 00:00:00', undefined],
])('the time %s reads as %s', (text, wallTime) => {
  expect(readWallTime(text, 'Asia/Jakarta')).toBe(wallTime);
});

it('a damaged file of any layout gives real times or a refusal', async () => {
  const damage = fc.tuple(
    fc.nat(300),
    fc.nat(8),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.values(LAYOUTS)),
      fc.array(damage, { maxLength: 5 }),
      async (layout, edits) => {
        const text = edits.reduce(
          (sofar, [at, cut, put]) =>
            sofar.slice(0, at) + put + sofar.slice(at + cut),
          layout,
        );
        const result = await read(text).catch(error => error);
        if (result instanceof Error)
          return void expect(result).toHaveProperty('kind.wording');
        for (const { wallTime } of result.scans) {
          expect(new Date(`${wallTime}Z`).toJSON().slice(0, 19)).toBe(
            wallTime.replace(' ', 'T'),
          );
        }
      },
    ),
    { seed: 5, numRuns: 600 },
  );
});
