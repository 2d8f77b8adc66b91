import type { OvertimeLine, PayrollItem, Wording } from '@attendance/contract';
import {
  DAY_FIGURES,
  OVERTIME_RATES,
  minutesAtRate,
  toHours,
  type DayFigure,
  type OvertimeDayType,
} from '@attendance/rules';
import type { ExportSheet } from '../../../platform/spreadsheets/write';
import {
  BRANCH,
  EMPLOYEE_ID,
  WHO,
  WORK_DATE,
  figureField,
  own,
  sheetOf,
  worded,
  type Batches,
  type Field,
  type Reader,
  type Who,
} from './fields';
import type { PayrollMonth } from './payroll-month';

const WEIGHTED: Wording = ['Weighted overtime hours', 'Jam lembur berbobot'];

const DAY_TYPES: Record<OvertimeDayType, Wording> = {
  workday: ['Workday', 'Hari kerja'],
  rest_day_5: [
    'Rest day or holiday, 5-day week',
    'Hari istirahat atau libur, 5 hari kerja',
  ],
  rest_day_6: [
    'Rest day or holiday, 6-day week',
    'Hari istirahat atau libur, 6 hari kerja',
  ],
  holiday_on_short_day: [
    'Holiday on the shortest workday',
    'Libur pada hari kerja terpendek',
  ],
};

function yesNo<Line>(
  reader: Reader,
  key: string,
  title: Wording,
  of: (line: Line) => boolean,
): Field<Line> {
  const value = (line: Line): string =>
    worded(
      reader,
      String(of(line)),
      of(line) ? ['Yes', 'Ya'] : ['No', 'Tidak'],
    );
  return { key, kind: 'text', title, value };
}

function rateFields<Line>(
  overtimeOf: (line: Line) => OvertimeLine[],
): Field<Line>[] {
  return OVERTIME_RATES.map(rate => ({
    key: `hoursAt${rate}x`,
    kind: 'number',
    title: [
      `Hours at ${rate}x`,
      `Jam lembur ${String(rate).replace('.', ',')}x`,
    ],
    value: line =>
      toHours(
        overtimeOf(line).reduce(
          (sum, day) => sum + minutesAtRate(day, rate),
          0,
        ),
      ),
  }));
}

/** The columns that stand right after a figure's own. */
const FOLLOWED_BY: Partial<Record<DayFigure, Field<PayrollItem>[]>> = {
  overtimeMinutes: [
    own('workdayOvertimeHours', 'number', [
      'Workday overtime hours',
      'Jam lembur hari kerja',
    ]),
    own('restDayOvertimeHours', 'number', [
      'Rest-day overtime hours',
      'Jam lembur hari libur',
    ]),
    ...rateFields<PayrollItem>(item => item.overtime),
    own('weightedOvertimeHours', 'number', WEIGHTED),
  ],
  leaveDays: [
    own('paidLeaveDays', 'number', ['Paid leave days', 'Hari cuti dibayar']),
    own('unpaidLeaveDays', 'number', [
      'Unpaid leave days',
      'Hari cuti tidak dibayar',
    ]),
    EMPLOYEE_ID,
  ],
};

export function summarySheet(
  { leave }: PayrollMonth,
  reader: Reader,
  batches: Batches<PayrollItem>,
): ExportSheet {
  const kinds = leave.map(({ kind, title }): Field<PayrollItem> => ({
    // The company's own kinds have random ids, which would tell a reader nothing.
    key: `leave:${title[0]}`,
    kind: 'number',
    title,
    value: item => item.leave.find(taken => taken.kind === kind)?.days ?? 0,
  }));
  const fields: Field<PayrollItem>[] = [
    ...WHO,
    own('nationalId', 'text', ['National id (NIK)', 'NIK KTP'], 20),
    BRANCH,
    own('department', 'text', ['Department', 'Departemen'], 16),
    own('from', 'date', ['From', 'Dari']),
    own('to', 'date', ['To', 'Sampai']),
    yesNo(reader, 'locked', ['Closed', 'Ditutup'], item => item.locked),
    ...DAY_FIGURES.flatMap(figure => [
      figureField(figure),
      ...(FOLLOWED_BY[figure.name] ?? []),
    ]),
    // Last, so that a new kind moves no other column.
    ...kinds,
  ];
  return sheetOf(reader, ['Summary', 'Rekap'], fields, batches);
}

export function overtimeSheet(
  reader: Reader,
  batches: Batches<PayrollItem>,
): ExportSheet {
  type Line = OvertimeLine & Who;
  async function* lines(): AsyncGenerator<Line[]> {
    for await (const items of batches) {
      for (const { employeeId, employeeNumber, fullName, overtime } of items)
        yield overtime.map(line => ({
          ...line,
          employeeId,
          employeeNumber,
          fullName,
        }));
    }
  }
  const fields: Field<Line>[] = [
    ...WHO,
    WORK_DATE,
    {
      key: 'dayType',
      kind: 'text',
      title: ['Day type', 'Jenis hari'],
      width: 36,
      value: ({ dayType }) => worded(reader, dayType, DAY_TYPES[dayType]),
    },
    own('minutes', 'number', ['Minutes', 'Menit']),
    own('hours', 'number', ['Overtime hours', 'Jam lembur']),
    ...rateFields<Line>(line => [line]),
    own('weightedHours', 'number', WEIGHTED),
    yesNo(
      reader,
      'overLegalLimit',
      ['Over the daily limit', 'Melebihi batas harian'],
      line => line.overLegalLimit,
    ),
    EMPLOYEE_ID,
  ];
  return sheetOf(reader, ['Overtime', 'Lembur'], fields, lines());
}
