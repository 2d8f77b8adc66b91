import {
  kindTitle,
  type LeaveKind,
  type PayrollItem,
  type Wording,
} from '@attendance/contract';
import {
  HOUR,
  MINUTE,
  SECOND,
  dateAt,
  overLegalLimit,
  toHours,
  weightedHours,
  zoneOffset,
  type Instant,
  type LocalDate,
  type OvertimeDay,
  type Zone,
} from '@attendance/rules';
import type { Database } from '../../../platform/database/database';
import { leaveKinds } from '../../../features/requests/kinds';
import { toPersonRow } from '../../../features/roster/grid';
import { figuresInTurns, toMonthSummary, type PayrollLine } from '../figures';
import { listedOn, type Period } from '../period';

export interface LeaveColumn {
  kind: string;
  title: Wording;
  paid: boolean;
}

/** What every export is made from. */
export interface PayrollMonth {
  db: Database;
  period: Period;
  leave: LeaveColumn[];
  branchDate: LocalDate;
  now: Instant;
}

/** A closed month keeps its kinds of leave as they were, so a kind that turns unpaid later changes nothing. */
export async function loadPayrollMonth(
  db: Database,
  period: Period,
  now: Instant,
): Promise<PayrollMonth> {
  const { lock, company } = period;
  const kinds = lock
    ? (JSON.parse(lock.leaveKinds) as LeaveKind[])
    : await leaveKinds(db.read, company.id);
  const leave: LeaveColumn[] = [
    { kind: 'annual', title: ['Annual leave', 'Cuti tahunan'], paid: true },
    { kind: 'sick', title: ['Sick leave', 'Sakit'], paid: true },
    ...kinds.map(kind => ({
      kind: kind.id,
      title: kindTitle(kind),
      paid: kind.paid,
    })),
  ];
  return { db, period, leave, branchDate: listedOn(period, now), now };
}

const TWO_DIGITS = Array.from({ length: 60 }, (_, value) =>
  String(value).padStart(2, '0'),
);

/** `YYYY-MM-DD HH:mm:ss` on a zone's clock. A month has too many of these for moment's formatter, or even a `Date`. */
export function wallTime(instant: Instant, zone: Zone): string {
  const local = instant + zoneOffset(zone);
  const part = (unit: number, of: number) =>
    TWO_DIGITS[Math.floor(local / unit) % of];
  return `${dateAt(instant, zone)} ${part(HOUR, 24)}:${part(MINUTE, 60)}:${part(SECOND, 60)}`;
}

const hoursIn = (days: OvertimeDay[]): number =>
  toHours(days.reduce((sum, day) => sum + day.minutes, 0));

function toItem(
  { period, leave: columns, branchDate }: PayrollMonth,
  { person, figures }: PayrollLine,
): PayrollItem {
  const { overtime, leaveByKind } = figures;
  const leave = columns
    .filter(({ kind }) => leaveByKind[kind])
    .map(({ kind, title: [name], paid }) => ({
      kind,
      name,
      paid,
      days: leaveByKind[kind] ?? 0,
    }));
  const unpaidLeaveDays = leave.reduce(
    (sum, { paid, days }) => sum + (paid ? 0 : days),
    0,
  );
  return Object.assign(
    toMonthSummary(period, person.id, figures),
    toPersonRow(period.company, person, branchDate),
    {
      nationalId: person.nationalId,
      department: person.department,
      paidLeaveDays: figures.leaveDays - unpaidLeaveDays,
      unpaidLeaveDays,
      leave,
      workdayOvertimeHours: hoursIn(
        overtime.filter(day => day.dayType === 'workday'),
      ),
      restDayOvertimeHours: hoursIn(
        overtime.filter(day => day.dayType !== 'workday'),
      ),
      weightedOvertimeHours: weightedHours(overtime),
      overtime: overtime.map(day => ({
        ...day,
        hours: toHours(day.minutes),
        weightedHours: weightedHours([day]),
        overLegalLimit: overLegalLimit(day),
      })),
    },
  );
}

export async function* payrollItems(
  source: PayrollMonth,
): AsyncGenerator<PayrollItem[]> {
  for await (const lines of figuresInTurns(
    source.db,
    source.period,
    source.now,
  ))
    yield lines.map(line => toItem(source, line));
}
