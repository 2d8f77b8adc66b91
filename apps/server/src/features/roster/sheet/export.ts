import { DAY_OFF, say, type RosterView } from '@attendance/contract';
import {
  datesIn,
  formatDate,
  type DayPlan,
  type Language,
} from '@attendance/rules';
import {
  writeXlsx,
  type Column,
  type ExportCell,
} from '../../../platform/spreadsheets/write';
import type { Rostering } from '../fill';
import { plansOnShow } from '../grid';

export function exportRoster(
  rostering: Rostering,
  view: RosterView,
  language: Language,
): Promise<Buffer> {
  function codeOf({ employed, working, shift }: DayPlan): string | null {
    if (!working) return employed ? DAY_OFF.toUpperCase() : null;
    const stored = rostering.company.shifts.get(shift?.id ?? '');
    return stored?.code ?? stored?.name ?? null;
  }
  async function* rows(): AsyncGenerator<ExportCell[][]> {
    for await (const batch of plansOnShow(rostering, view))
      yield batch.map(({ person, plans }) => [
        person.employeeNumber,
        person.fullName,
        ...plans.map(codeOf),
      ]);
  }
  const column = (title: string, width: number): Column => ({
    title,
    width,
    kind: 'text',
  });
  const columns = [
    column(say(['Employee number', 'Nomor Karyawan'], language), 17),
    column(say(['Name', 'Nama'], language), 28),
    ...datesIn(view).map(date =>
      column(formatDate(date, 'ddd D MMM YYYY', language), 17),
    ),
  ];
  return writeXlsx([
    { name: say(['Roster', 'Jadwal'], language), columns, rows: rows() },
  ]);
}
