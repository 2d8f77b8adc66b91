import type { TableSpecs } from './columns';

export interface RosterTables {
  shifts: {
    id: string;
    companyId: string;
    name: string;
    /** JSON: the history of start, end and grace. */
    times: string;
  };
  shiftAssignments: {
    companyId: string;
    employeeId: string;
    date: string;
    /** Null is a day off. */
    shiftId: string | null;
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
    columns: { id: 'text', companyId: 'text', name: 'text', times: 'text' },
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
