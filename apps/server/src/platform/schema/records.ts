import type { DeletionStatus, Education } from '@attendance/contract';
import type { TableSpecs } from './columns';

export interface RecordTables {
  education: Education & { companyId: string };
  documents: {
    id: string;
    companyId: string;
    employeeId: string;
    name: string;
    fileRef: string;
    mime: string;
    sizeBytes: number;
    uploadedAt: number;
  };
  deletionRequests: {
    id: string;
    companyId: string;
    employeeId: string;
    at: number;
    status: DeletionStatus;
    doneAt: number | null;
  };
}

const OWNED = { id: 'text', companyId: 'text', employeeId: 'text' } as const;

export const recordTables: TableSpecs = {
  education: {
    columns: {
      ...OWNED,
      level: 'text',
      institution: 'text',
      major: 'text?',
      startYear: 'int',
      endYear: 'int?',
    },
    primaryKey: ['id'],
    indexes: [['employeeId']],
  },
  documents: {
    columns: {
      ...OWNED,
      name: 'text',
      fileRef: 'text',
      mime: 'text',
      sizeBytes: 'int',
      uploadedAt: 'instant',
    },
    primaryKey: ['id'],
    indexes: [['employeeId']],
  },
  deletionRequests: {
    columns: { ...OWNED, at: 'instant', status: 'text', doneAt: 'instant?' },
    primaryKey: ['id'],
    indexes: [['employeeId'], ['companyId', 'at', 'id']],
  },
};
