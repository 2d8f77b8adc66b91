import type { HolidayAdvice } from '@attendance/contract';
import { randomUUID } from 'node:crypto';
import type { Row } from '../../platform/schema/tables';

/** From the joint ministerial decrees (SKB 3 Menteri) for 2026 and 2027. */
const NATIONAL_HOLIDAYS: Record<string, string[]> = {
  'Tahun Baru Masehi': ['2026-01-01', '2027-01-01'],
  'Isra Mikraj': ['2026-01-16', '2027-01-05', '2027-12-26'],
  'Tahun Baru Imlek': ['2026-02-17', '2027-02-06'],
  'Hari Suci Nyepi': ['2026-03-19', '2027-03-08'],
  Idulfitri: ['2026-03-21', '2026-03-22', '2027-03-10', '2027-03-11'],
  'Wafat Yesus Kristus': ['2026-04-03', '2027-03-26'],
  Paskah: ['2026-04-05', '2027-03-28'],
  'Hari Buruh Internasional': ['2026-05-01', '2027-05-01'],
  'Kenaikan Yesus Kristus': ['2026-05-14', '2027-05-06'],
  Iduladha: ['2026-05-27', '2027-05-17'],
  'Hari Raya Waisak': ['2026-05-31', '2027-05-20'],
  'Hari Lahir Pancasila': ['2026-06-01', '2027-06-01'],
  'Tahun Baru Islam': ['2026-06-16', '2027-06-06'],
  'Proklamasi Kemerdekaan': ['2026-08-17', '2027-08-17'],
  'Maulid Nabi Muhammad': ['2026-08-25', '2027-08-15'],
  Natal: ['2026-12-25', '2027-12-25'],
};

/** From the same decrees. A private company chooses whether to close on them. */
const CUTI_BERSAMA: Record<string, string[]> = {
  'Cuti bersama Imlek': ['2026-02-16', '2027-02-05'],
  'Cuti bersama Nyepi': ['2026-03-18'],
  'Cuti bersama Idulfitri': [
    '2026-03-20',
    '2026-03-23',
    '2026-03-24',
    '2027-03-09',
    '2027-03-12',
    '2027-03-15',
  ],
  'Cuti bersama Wafat Yesus Kristus': ['2027-03-25'],
  'Cuti bersama Kenaikan Yesus Kristus': ['2026-05-15'],
  'Cuti bersama Iduladha': ['2026-05-28', '2027-05-18'],
  'Cuti bersama Waisak': ['2027-05-19'],
  'Cuti bersama Natal': ['2026-12-24', '2027-12-24'],
};

type Decreed = HolidayAdvice['offers'][number];

const listed = (
  table: Record<string, string[]>,
  kind: Decreed['kind'],
): Decreed[] =>
  Object.entries(table).flatMap(([name, dates]) =>
    dates.map(date => ({ date, name, kind })),
  );

export const DECREED_DATES: readonly Decreed[] = [
  ...listed(NATIONAL_HOLIDAYS, 'national'),
  ...listed(CUTI_BERSAMA, 'cuti_bersama'),
].sort((a, b) => a.date.localeCompare(b.date));

export function nationalHolidayRows(companyId: string): Row<'holidays'>[] {
  return DECREED_DATES.filter(({ kind }) => kind === 'national').map(
    ({ date, name }) => ({
      id: randomUUID(),
      companyId,
      date,
      name,
      branchId: null,
    }),
  );
}
