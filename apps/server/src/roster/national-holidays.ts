import { randomUUID } from 'node:crypto';
import type { Row } from '../database/tables';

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

export function nationalHolidayRows(companyId: string): Row<'holidays'>[] {
  return Object.entries(NATIONAL_HOLIDAYS).flatMap(([name, dates]) =>
    dates.map(date => ({
      id: randomUUID(),
      companyId,
      date,
      name,
      branchId: null,
    })),
  );
}
