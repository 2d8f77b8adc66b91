import type { TableSpecs } from '../database/columns';

export interface MonthTables {
  monthLocks: {
    companyId: string;
    month: string;
    fromDate: string;
    toDate: string;
    closedAt: number;
    exportedAt: number | null;
  };
  apiKeys: {
    id: string;
    companyId: string;
    name: string;
    tokenHash: string;
    createdAt: number;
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
      exportedAt: 'instant?',
    },
    primaryKey: ['companyId', 'month'],
  },
  apiKeys: {
    columns: {
      id: 'text',
      companyId: 'text',
      name: 'text',
      tokenHash: 'text',
      createdAt: 'instant',
      revokedAt: 'instant?',
    },
    primaryKey: ['id'],
    unique: [['tokenHash']],
  },
};
