import type { Bit, TableSpecs } from './columns';

export interface MonthTables {
  monthLocks: {
    companyId: string;
    month: string;
    fromDate: string;
    toDate: string;
    closedAt: number;
    closedBy: string;
    override: Bit;
    /** JSON: the kinds of leave as they stood at the close. */
    leaveKinds: string;
    /** The stored format at the close, whose rules counted the days. */
    format: number;
    /** Whether `monthFigures` holds everyone. */
    frozen: Bit;
    exportedAt: number | null;
    selfiesPurged: Bit;
  };
  /** Who was on a closed month's payroll, and with what. */
  monthFigures: {
    companyId: string;
    employeeId: string;
    month: string;
    /** JSON. */
    figures: string;
  };
  apiKeys: {
    id: string;
    companyId: string;
    name: string;
    /** The HR user whose access the key depends on. */
    holderId: string;
    tokenHash: string;
    createdAt: number;
    lastUsedAt: number | null;
    revokedAt: number | null;
  };
}

export const monthTables: TableSpecs = {
  monthLocks: {
    columns: {
      companyId: 'text',
      month: 'text',
      fromDate: 'text',
      toDate: 'text',
      closedAt: 'instant',
      closedBy: 'text',
      override: 'int',
      leaveKinds: 'text',
      frozen: 'int',
      exportedAt: 'instant?',
      selfiesPurged: 'int',
      format: 'int',
    },
    primaryKey: ['companyId', 'month'],
  },
  monthFigures: {
    columns: {
      companyId: 'text',
      employeeId: 'text',
      month: 'text',
      figures: 'text',
    },
    primaryKey: ['companyId', 'month', 'employeeId'],
  },
  apiKeys: {
    columns: {
      id: 'text',
      companyId: 'text',
      name: 'text',
      tokenHash: 'text',
      createdAt: 'instant',
      lastUsedAt: 'instant?',
      revokedAt: 'instant?',
      holderId: 'text',
    },
    primaryKey: ['id'],
    unique: [['tokenHash']],
  },
};
