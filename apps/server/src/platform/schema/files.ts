import type { TableSpecs } from './columns';

export type FilePurpose = 'attachment' | 'document' | 'selfie' | 'face';

export interface FileTables {
  files: {
    id: string;
    companyId: string;
    ownerId: string;
    purpose: FilePurpose;
    name: string;
    mime: string;
    sizeBytes: number;
    createdAt: number;
    /** From this instant the file is gone to readers, and its bytes are swept. Null while a record needs it. */
    discardAt: number | null;
  };
}

export const fileTables: TableSpecs = {
  files: {
    columns: {
      id: 'text',
      companyId: 'text',
      ownerId: 'text',
      purpose: 'text',
      name: 'text',
      mime: 'text',
      sizeBytes: 'int',
      createdAt: 'instant',
      discardAt: 'instant?',
    },
    primaryKey: ['id'],
    indexes: [['ownerId', 'purpose']],
    sparseIndexes: [['discardAt']],
  },
};
