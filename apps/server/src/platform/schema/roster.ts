import type { ShiftColor } from '@attendance/contract';
import type { Bit, TableSpecs } from './columns';

export interface RosterTables {
  shifts: {
    id: string;
    companyId: string;
    name: string;
    /** JSON: the history of hours, break, weekday hours and grace. */
    times: string;
    code: string | null;
    color: ShiftColor;
    active: Bit;
  };
  shiftAssignments: {
    companyId: string;
    employeeId: string;
    date: string;
    /** Null is a day off. */
    shiftId: string | null;
  };
  /** The dates on which someone works at another branch than their own. */
  lendings: {
    companyId: string;
    employeeId: string;
    date: string;
    branchId: string;
  };
  rotations: {
    id: string;
    companyId: string;
    name: string;
    /** The date on which the first crew began the first step. */
    fromDate: string;
    /** The roster is filled through this date. */
    toDate: string;
    /** JSON. */
    steps: string;
    /** JSON: each crew's employee ids. */
    crews: string;
    offsetDays: number | null;
    keepHolidays: Bit;
    /** The employee who made it or last changed it. */
    savedBy: string;
  };
  holidays: {
    id: string;
    companyId: string;
    date: string;
    name: string;
    branchId: string | null;
  };
}

export const rosterTables: TableSpecs = {
  shifts: {
    columns: {
      id: 'text',
      companyId: 'text',
      name: 'text',
      times: 'text',
      code: 'text?',
      color: 'text',
      active: 'int',
    },
    primaryKey: ['id'],
    indexes: [['companyId']],
  },
  shiftAssignments: {
    columns: {
      companyId: 'text',
      employeeId: 'text',
      date: 'text',
      shiftId: 'text?',
    },
    primaryKey: ['employeeId', 'date'],
  },
  lendings: {
    columns: {
      companyId: 'text',
      employeeId: 'text',
      date: 'text',
      branchId: 'text',
    },
    primaryKey: ['employeeId', 'date'],
    indexes: [['companyId', 'date']],
  },
  rotations: {
    columns: {
      id: 'text',
      companyId: 'text',
      name: 'text',
      fromDate: 'text',
      toDate: 'text',
      steps: 'text',
      crews: 'text',
      offsetDays: 'int?',
      keepHolidays: 'int',
      savedBy: 'text',
    },
    primaryKey: ['id'],
    indexes: [['companyId']],
  },
  holidays: {
    columns: {
      id: 'text',
      companyId: 'text',
      date: 'text',
      name: 'text',
      branchId: 'text?',
    },
    primaryKey: ['id'],
    indexes: [['companyId', 'date']],
  },
};
