import { existsSync, readFileSync } from 'node:fs';

const FOLDER = new URL(
  '../../../../../shared/data/terminals/',
  import.meta.url,
);

export const samplesMissing = !existsSync(FOLDER);
export const NEEDS_SAMPLES = 'skipped without ../shared/data/terminals';
export const sample = (name: string) => readFileSync(new URL(name, FOLDER));

/** Rows, unique scans, PINs, and the earliest and latest time. */
export const EXPECTED = {
  'usb-zk-attlog-id-2017.dat': [
    4506,
    4506,
    26,
    '2017-11-24 19:06:15',
    '2018-07-23 10:04:22',
  ],
  'usb-glg-001.txt': [
    1726,
    1431,
    34,
    '2017-11-22 14:17:21',
    '2018-01-26 09:46:14',
  ],
  'solution-cloud-attlog.dat': [
    560,
    560,
    18,
    '2026-04-10 17:08:59',
    '2026-05-18 07:56:51',
  ],
  'usb-zk-attlog-11col.dat': [
    14,
    14,
    14,
    '2026-09-15 06:59:32',
    '2026-09-15 09:42:03',
  ],
  'usb-agl-001-ampm.txt': [
    7,
    7,
    3,
    '2015-03-03 12:15:44',
    '2015-05-05 10:53:05',
  ],
  'fingerspot-scanlog-1row.csv': [
    1,
    1,
    1,
    '2026-01-01 06:42:19',
    '2026-01-01 06:42:19',
  ],
  'push-attlog-lf-11col.txt': [
    8,
    8,
    8,
    '2025-01-29 06:58:48',
    '2025-01-29 12:11:56',
  ],
  'push-attlog-crlf-8col.txt': [
    3,
    3,
    2,
    '2024-07-28 01:25:24',
    '2024-07-28 10:41:31',
  ],
  'push-attlog-empty-cols.txt': [
    1,
    1,
    1,
    '2026-11-15 14:55:24',
    '2026-11-15 14:55:24',
  ],
  'push-attlog-status255.txt': [
    1,
    1,
    1,
    '2023-10-16 08:38:16',
    '2023-10-16 08:38:16',
  ],
};

/** The ways in which Windows, Excel and people save the same file again. */
export const RESAVED: Record<string, (text: string) => string | Buffer> = {
  'as it is': text => text,
  'with a BOM': text => `\uFEFF${text}`,
  'as UTF-16': text => Buffer.from(`\uFEFF${text}`, 'utf16le'),
  'with CRLF': text => text.replace(/\r?\n/g, '\r\n'),
  'with semicolons': text => text.replace(/[\t,]/g, ';'),
  'under a title': text => `Laporan absensi, Maret 2027\n\n${text}`,
  'with blank lines': text => `\n${text.replaceAll('\n', '\n\n')}`,
};
