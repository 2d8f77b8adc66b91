import type {
  OvertimeLine,
  PayrollItem,
  ListedEmployee,
  Wording,
} from '@attendance/contract';
import {
  OVERTIME_RATES,
  leaveDaysOf,
  minutesAtRate,
  recapLetter,
  toHours,
  zoneLabel,
  type Day,
  type DayStatus,
  type OvertimeDayType,
} from '@attendance/rules';
import type { ExportSheet } from '../../../platform/spreadsheets/write';
import { payrollDays, staffInTurns } from '../figures';
import { own, sheetOf, worded, type Field, type Reader } from './fields';
import { wallTime, type PayrollMonth } from './payroll-month';

type Who = Pick<ListedEmployee, 'employeeNumber' | 'fullName'>;

const WHO: Field<Who>[] = [
  own('employeeNumber', 'text', ['Employee number', 'No. karyawan']),
  own('fullName', 'text', ['Name', 'Nama'], 28),
];
const BRANCH: Wording = ['Branch', 'Cabang'];
const SYSTEM_ID: Wording = ['System id', 'Id sistem'];
const DATE: Wording = ['Work date', 'Tanggal kerja'];
const LATE: Wording = ['Late minutes', 'Menit terlambat'];
const EARLY: Wording = ['Minutes left early', 'Menit pulang cepat'];
const WORKED: Wording = ['Hours worked', 'Jam kerja'];
const LEAVE: Wording = ['Leave days', 'Hari cuti'];
const OVERTIME: Wording = ['Overtime hours', 'Jam lembur'];
const WEIGHTED: Wording = ['Weighted overtime hours', 'Jam lembur berbobot'];

const STATUSES: Record<DayStatus, Wording> = {
  incomplete: ['Incomplete', 'Tidak lengkap'],
  review: ['Under review', 'Sedang ditinjau'],
  present: ['Present', 'Hadir'],
  leave: ['On leave', 'Cuti'],
  absent: ['Absent', 'Alpa'],
  off: ['Day off', 'Libur'],
  holiday: ['Holiday', 'Hari libur'],
  working: ['Not clocked out', 'Belum absen pulang'],
  upcoming: ['Not yet due', 'Belum berlangsung'],
};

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

export function summarySheet(
  { leave }: PayrollMonth,
  reader: Reader,
  items: PayrollItem[],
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
    own('branchName', 'text', BRANCH, 22),
    own('department', 'text', ['Department', 'Departemen'], 16),
    own('from', 'date', ['From', 'Dari']),
    own('to', 'date', ['To', 'Sampai']),
    yesNo(reader, 'locked', ['Closed', 'Ditutup'], item => item.locked),
    own('scheduledDays', 'number', ['Scheduled days', 'Hari terjadwal']),
    own('presentDays', 'number', ['Days present', 'Hari hadir']),
    own('lateDays', 'number', ['Late arrivals', 'Kali terlambat']),
    own('lateMinutes', 'number', LATE),
    own('earlyLeaveMinutes', 'number', EARLY),
    own('absentDays', 'number', ['Absences', 'Hari alpa']),
    own('incompleteDays', 'number', ['Incomplete days', 'Hari tidak lengkap']),
    own('reviewDays', 'number', ['Days under review', 'Hari ditinjau']),
    own('workedHours', 'number', WORKED),
    own('overtimeHours', 'number', OVERTIME),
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
    own('leaveDays', 'number', LEAVE),
    own('paidLeaveDays', 'number', ['Paid leave days', 'Hari cuti dibayar']),
    own('unpaidLeaveDays', 'number', [
      'Unpaid leave days',
      'Hari cuti tidak dibayar',
    ]),
    own('employeeId', 'text', SYSTEM_ID, 38),
    // Last, so that a new kind moves no other column.
    ...kinds,
  ];
  return sheetOf(reader, ['Summary', 'Rekap'], fields, [items]);
}

export function overtimeSheet(
  reader: Reader,
  items: PayrollItem[],
): ExportSheet {
  type Line = OvertimeLine & Who & { employeeId: string };
  const lines = items.flatMap(
    ({ employeeId, employeeNumber, fullName, overtime }) =>
      overtime.map(line => ({ ...line, employeeId, employeeNumber, fullName })),
  );
  const fields: Field<Line>[] = [
    ...WHO,
    own('date', 'date', DATE),
    {
      key: 'dayType',
      kind: 'text',
      title: ['Day type', 'Jenis hari'],
      width: 36,
      value: ({ dayType }) => worded(reader, dayType, DAY_TYPES[dayType]),
    },
    own('minutes', 'number', ['Minutes', 'Menit']),
    own('hours', 'number', OVERTIME),
    ...rateFields<Line>(line => [line]),
    own('weightedHours', 'number', WEIGHTED),
    yesNo(
      reader,
      'overLegalLimit',
      ['Over the daily limit', 'Melebihi batas harian'],
      line => line.overLegalLimit,
    ),
    own('employeeId', 'text', SYSTEM_ID, 38),
  ];
  return sheetOf(reader, ['Overtime', 'Lembur'], fields, [lines]);
}

type DayLine = Day & Who & { employeeId: string };

async function* dayLines({
  db,
  period,
  now,
}: PayrollMonth): AsyncGenerator<DayLine[]> {
  for await (const people of staffInTurns(db.read, period.company.id)) {
    for (const { person, days } of await payrollDays(db, period, people, now)) {
      const { id: employeeId, employeeNumber, fullName } = person;
      yield days.map(day =>
        Object.assign(day, { employeeId, employeeNumber, fullName }),
      );
    }
  }
}

export function daysSheet(source: PayrollMonth, reader: Reader): ExportSheet {
  const { company } = source.period;
  const kindNames = new Map(
    source.leave.map(({ kind, title }) => [
      kind,
      worded(reader, title[0], title),
    ]),
  );
  const text = (
    key: string,
    title: Wording,
    value: (day: DayLine) => string | null | undefined,
    width?: number,
  ): Field<DayLine> => ({
    key,
    kind: 'text',
    title,
    width,
    value: day => value(day) || null,
  });
  const time = (key: 'firstIn' | 'lastOut', title: Wording): Field<DayLine> =>
    text(
      key,
      title,
      day =>
        day[key] === null
          ? null
          : wallTime(day[key], company.zoneOf(day.branchId)),
      20,
    );
  const fields: Field<DayLine>[] = [
    ...WHO,
    own('date', 'date', DATE),
    text(
      'branchName',
      BRANCH,
      day => company.branches.get(day.branchId)?.name,
      22,
    ),
    text(
      'shiftName',
      ['Shift', 'Shift'],
      day => company.shifts.get(day.shiftId ?? '')?.name,
    ),
    text(
      'status',
      ['Status', 'Status'],
      ({ status }) => worded(reader, status, STATUSES[status]),
      16,
    ),
    text('letter', ['Code', 'Kode'], recapLetter, 7),
    time('firstIn', ['In', 'Masuk']),
    time('lastOut', ['Out', 'Pulang']),
    text(
      'timeZone',
      ['Zone', 'Zona'],
      day => zoneLabel(company.zoneOf(day.branchId)),
      7,
    ),
    own('lateMinutes', 'number', LATE),
    own('earlyLeaveMinutes', 'number', EARLY),
    {
      key: 'workedHours',
      kind: 'number',
      title: WORKED,
      value: day => toHours(day.workedMinutes),
    },
    {
      key: 'overtimeHours',
      kind: 'number',
      title: OVERTIME,
      value: day => toHours(day.overtimeMinutes),
    },
    {
      key: 'leaveDays',
      kind: 'number',
      title: LEAVE,
      value: day => leaveDaysOf(day),
    },
    text(
      'leaveKind',
      ['Kind of leave', 'Jenis cuti'],
      day => day.leave.map(({ kind }) => kindNames.get(kind)).join(', '),
      20,
    ),
  ];
  // In a workbook people go by the number and name; a program may have neither to join on.
  if (reader === 'program') fields.push(own('employeeId', 'text', SYSTEM_ID));
  return sheetOf(reader, ['Days', 'Harian'], fields, dayLines(source));
}
