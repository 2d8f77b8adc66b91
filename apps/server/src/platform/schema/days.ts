import type { Day } from '@attendance/rules';
import type { Bit, TableSpecs } from './columns';

export interface DayTables {
  /** The days that have a punch or an approved request. The roster alone decides the rest. */
  days: Omit<Day, 'leave' | 'corrected'> & {
    companyId: string;
    employeeId: string;
    /** JSON: the leave taken, or null. */
    leave: string | null;
    corrected: Bit;
  };
}

/** Present, with no leave and no overtime: nearly every stored day, and one that needs only adding up. */
export const ORDINARY_DAY_SQL = `("status" = 'present' and "leave" is null and "overtimeMinutes" = 0)`;
const SCHEDULED = 'case when "shiftId" is null then 0 else 1 end';
const DAY_BIT = '1 << (cast(substr("date", 9) as integer) - 1)';

export const dayTables: TableSpecs = {
  days: {
    columns: {
      companyId: 'text',
      employeeId: 'text',
      date: 'text',
      status: 'text',
      branchId: 'text',
      shiftId: 'text?',
      firstIn: 'instant?',
      lastOut: 'instant?',
      lateMinutes: 'int',
      earlyLeaveMinutes: 'int',
      workedMinutes: 'int',
      overtimeMinutes: 'int',
      leave: 'text?',
      corrected: 'int',
      changesAt: 'instant?',
    },
    primaryKey: ['companyId', 'date', 'employeeId'],
    writtenIndexes: {
      days_plain: `("employeeId", "date", "lateMinutes", "earlyLeaveMinutes", "workedMinutes", (${SCHEDULED}), (${DAY_BIT})) where ${ORDINARY_DAY_SQL}`,
      days_other: `("employeeId", "date") where not ${ORDINARY_DAY_SQL}`,
    },
    sparseIndexes: [['changesAt']],
  },
};
