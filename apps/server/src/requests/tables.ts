import type { HalfDay } from '@attendance/rules';
import type { TableSpecs } from '../database/columns';

export interface RequestTables {
  requests: {
    id: string;
    companyId: string;
    employeeId: string;
    type: 'annual' | 'sick' | 'other' | 'overtime' | 'correction';
    status: 'pending' | 'approved' | 'rejected' | 'cancelled';
    /** Leave's first and last date. Overtime and corrections have their work date in both. */
    fromDate: string;
    toDate: string;
    /** Overtime's start and end, or a correction's in and out. */
    startAt: number | null;
    endAt: number | null;
    halfDay: HalfDay | null;
    kindId: string | null;
    /** When it was last sent or edited. */
    askedAt: number;
  };
}

export const requestTables: TableSpecs = {
  requests: {
    columns: {
      id: 'text',
      companyId: 'text',
      employeeId: 'text',
      type: 'text',
      status: 'text',
      fromDate: 'text',
      toDate: 'text',
      startAt: 'instant?',
      endAt: 'instant?',
      halfDay: 'text?',
      kindId: 'text?',
      askedAt: 'instant',
    },
    primaryKey: ['id'],
    indexes: [['employeeId', 'toDate']],
  },
};
