import type { Day } from '@attendance/rules';
import type { Bit, TableSpecs } from '../database/columns';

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

export const dayTables = {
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
    primaryKey: ['employeeId', 'date'],
    indexes: [['companyId', 'date']],
    sparseIndexes: [['changesAt']],
  },
} satisfies TableSpecs;
