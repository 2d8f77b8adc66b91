import type { SupportMessage } from '@attendance/contract';
import type { Bit, TableSpecs } from './columns';

export interface SupportTables {
  supportMessages: {
    id: string;
    companyId: string;
    employeeId: string;
    /** Counts from 1 within the thread, so that the order never depends on a clock. */
    position: number;
    from: SupportMessage['from'];
    authorId: string;
    text: string;
    at: number;
    read: Bit;
  };
  /** One row for each employee with messages, so that the inbox is read without scanning them. */
  supportThreads: {
    companyId: string;
    employeeId: string;
    lastPosition: number;
    lastAt: number;
    /** The employee's messages that HR has not seen. */
    unread: number;
  };
}

export const supportTables: TableSpecs = {
  supportMessages: {
    columns: {
      id: 'text',
      companyId: 'text',
      employeeId: 'text',
      position: 'int',
      from: 'text',
      authorId: 'text',
      text: 'text',
      at: 'instant',
      read: 'int',
    },
    primaryKey: ['employeeId', 'id'],
    unique: [['employeeId', 'position']],
  },
  supportThreads: {
    columns: {
      companyId: 'text',
      employeeId: 'text',
      lastPosition: 'int',
      lastAt: 'instant',
      unread: 'int',
    },
    primaryKey: ['employeeId'],
    indexes: [
      ['companyId', 'lastAt', 'employeeId'],
      ['companyId', 'unread'],
    ],
  },
};
