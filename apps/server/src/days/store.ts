import { inRange, type Day, type LocalDate } from '@attendance/rules';
import { bit } from '../platform/schema/columns';
import type { Db } from '../platform/database/database';
import type { Row } from '../platform/schema/tables';
import type { Person } from '../organisation/people/person';
import type { Ledger } from './ledger';
import { DERIVED, deleteDay, saveDays, type StoredDay } from './queries';
import { updateLeaveCosts } from './leave/costs';

function toRow({ companyId, id }: Person, day: Day): Row<'days'> {
  return {
    companyId,
    employeeId: id,
    date: day.date,
    status: day.status,
    branchId: day.branchId,
    shiftId: day.shiftId,
    firstIn: day.firstIn,
    lastOut: day.lastOut,
    lateMinutes: day.lateMinutes,
    earlyLeaveMinutes: day.earlyLeaveMinutes,
    workedMinutes: day.workedMinutes,
    overtimeMinutes: day.overtimeMinutes,
    leave: day.leave.length > 0 ? JSON.stringify(day.leave) : null,
    corrected: bit(day.corrected),
    changesAt: day.changesAt,
  };
}

export interface RecountedDays {
  ledger: Ledger;
  days: Day[];
  /** The dates that no longer have a punch or an approved request. */
  emptied: LocalDate[];
  /** Where it is known: what is stored now, which a recount mostly only confirms. */
  stored?: StoredDay[];
}

export async function storeDays(
  tx: Db,
  counted: RecountedDays[],
): Promise<void> {
  const changed = counted.flatMap(({ ledger, days, stored }) =>
    days
      .map(day => toRow(ledger.person, day))
      .filter(row => {
        const before = stored?.find(day => day.date === row.date);
        return (
          !before || DERIVED.some(column => before[column] !== row[column])
        );
      }),
  );
  await saveDays(tx, changed);
  for (const { ledger, days, emptied } of counted) {
    const { companyId, id } = ledger.person;
    for (const date of emptied) await deleteDay(tx, { companyId, id, date });
    const leave = ledger.requests.filter(
      ({ type, fromDate: from, toDate: to }) =>
        type !== 'overtime' &&
        type !== 'correction' &&
        days.some(day => inRange(day.date, { from, to })),
    );
    if (leave.length > 0) await updateLeaveCosts(tx, ledger, leave, days);
  }
}
