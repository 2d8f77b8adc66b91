import { doubtSentences, type Wording } from '@attendance/contract';
import {
  DAY_FIGURES,
  datesIn,
  hoursOn,
  recapLetter,
  valueOn,
  zoneLabel,
  type Day,
  type DayFigure,
  type DayStatus,
  type ShiftHours,
  type Zone,
} from '@attendance/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { zoneOfDay } from '../../../days/read';
import type { ExportSheet } from '../../../platform/spreadsheets/write';
import { catchUp, payrollDays, staffInTurns } from '../figures';
import type { Period } from '../period';
import {
  BRANCH,
  EMPLOYEE_ID,
  WHO,
  WORK_DATE,
  figureField,
  sheetOf,
  worded,
  type Field,
  type Reader,
  type Who,
} from './fields';
import { wallTime, type PayrollMonth } from './payroll-month';
import { sheetDays } from './sheet-days';

/** Each has a month of days to read. Writing their rows then gives other calls many short turns. */
const PEOPLE_PER_TURN = 128;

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

/** These keep their columns, for sheets that look them up by position. Any other figure comes last. */
const BESIDE_THE_TIMES: DayFigure[] = [
  'lateMinutes',
  'earlyLeaveMinutes',
  'workedMinutes',
  'overtimeMinutes',
  'leaveDays',
];
const TOLD_BY_OTHER_COLUMNS: DayFigure[] = [
  'scheduledDays',
  'presentDays',
  'lateDays',
  'incompleteDays',
  'reviewDays',
];

interface ShiftText {
  name: string;
  hours: string | null;
  break: string | null;
}

interface DayLine extends Who {
  date: string;
  day: Day;
  zone: Zone;
  shift: ShiftText | undefined;
}

const hoursText = (hours: ShiftHours | null): string | null =>
  hours && `${hours.start}-${hours.end}`;

/** By shift, then by date. */
function shiftTexts({
  company,
  range,
}: Period): Map<string | null, Map<string, ShiftText>> {
  return new Map(
    [...company.shifts.values()].map(({ id, name, times }) => [
      id,
      new Map(
        datesIn(range).map(date => {
          const hours = hoursOn(valueOn(times, date), date);
          return [
            date,
            { name, hours: hoursText(hours), break: hoursText(hours.break) },
          ];
        }),
      ),
    ]),
  );
}

async function* dayLines({
  db,
  period,
  now,
}: PayrollMonth): AsyncGenerator<DayLine[]> {
  const { company } = period;
  const shifts = shiftTexts(period);
  await catchUp(db, period, now);
  const batches = staffInTurns(
    db.read,
    company.id,
    { limit: PEOPLE_PER_TURN },
    nextTurn,
  );
  for await (const people of batches) {
    const listed = await payrollDays(db, period, people, now, sheetDays);
    for (const { person, days } of listed) {
      yield days.map(day => ({
        employeeId: person.id,
        employeeNumber: person.employeeNumber,
        fullName: person.fullName,
        date: day.date,
        day,
        zone: zoneOfDay(company, day),
        shift: shifts.get(day.shiftId)?.get(day.date),
      }));
    }
  }
}

/** Outside a person's employment, only their name and the date are written. */
function text(
  key: string,
  title: Wording,
  width: number,
  value: (line: DayLine) => string | false | null | undefined,
): Field<DayLine> {
  return {
    key,
    kind: 'text',
    title,
    width,
    value: line => (line.day.employed && value(line)) || null,
  };
}

function time(key: 'firstIn' | 'lastOut', title: Wording): Field<DayLine> {
  return text(key, title, 20, ({ day: { [key]: at }, zone }) =>
    at === null ? null : wallTime(at, zone),
  );
}

function figures(wanted: (name: DayFigure) => boolean): Field<DayLine>[] {
  return DAY_FIGURES.filter(({ name }) => wanted(name))
    .map(figureField)
    .map(field => ({
      ...field,
      value: ({ day }) => (day.employed ? field.value(day) : null),
    }));
}

export function daysSheet(source: PayrollMonth, reader: Reader): ExportSheet {
  const { branches } = source.period.company;
  const kindNames = new Map(
    source.leave.map(({ kind, title }) => [
      kind,
      worded(reader, title[0], title),
    ]),
  );
  const statuses = new Map(
    Object.entries(STATUSES).map(([status, words]) => [
      status,
      worded(reader, status, words),
    ]),
  );
  const fields: Field<DayLine>[] = [
    ...WHO,
    WORK_DATE,
    text(
      'branchName',
      BRANCH.title,
      22,
      ({ day }) => branches.get(day.branchId)?.name,
    ),
    text('shiftName', ['Shift', 'Shift'], 12, line => line.shift?.name),
    text('status', ['Status', 'Status'], 16, ({ day }) =>
      statuses.get(day.status),
    ),
    text('letter', ['Code', 'Kode'], 7, ({ day }) => recapLetter(day)),
    time('firstIn', ['In', 'Masuk']),
    time('lastOut', ['Out', 'Pulang']),
    text('timeZone', ['Zone', 'Zona'], 7, ({ zone }) => zoneLabel(zone)),
    ...figures(name => BESIDE_THE_TIMES.includes(name)),
    text(
      'leaveKind',
      ['Kind of leave', 'Jenis cuti'],
      20,
      ({ day }) =>
        day.leave.length > 0 &&
        day.leave.map(({ kind }) => kindNames.get(kind)).join(', '),
    ),
    // In a workbook people go by the number and name; a program may have neither to join on.
    ...(reader === 'program' ? [EMPLOYEE_ID] : []),
    text(
      'shiftHours',
      ['Shift hours', 'Jam shift'],
      13,
      line => line.shift?.hours,
    ),
    text('shiftBreak', ['Break', 'Istirahat'], 13, line => line.shift?.break),
    text(
      'doubts',
      ['Doubts', 'Keraguan'],
      30,
      ({ day }) =>
        day.doubts.length > 0 &&
        day.doubts
          .map(doubt => worded(reader, doubt, doubtSentences[doubt]))
          .join(' '),
    ),
    ...figures(
      name => ![...BESIDE_THE_TIMES, ...TOLD_BY_OTHER_COLUMNS].includes(name),
    ),
  ];
  return sheetOf(reader, ['Days', 'Harian'], fields, dayLines(source));
}
