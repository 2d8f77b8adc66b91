import type { Zone } from '@attendance/rules';
import type { Generated } from 'kysely';
import type { Bit, TableSpecs } from './columns';

export interface CompanyTables {
  companies: {
    id: string;
    name: string;
    approvalLevels: number;
    /** JSON: the history of ISO weekdays. */
    workWeeks: string;
    startsOn: string;
    cutoffDay: number | null;
    selfieRetentionDays: number;
    faceMatchDistance: number;
    /** JSON. */
    leavePolicy: string;
    /** Replaced whenever the company, a branch, a shift, a holiday or a month lock changes. */
    revision: string;
  };
  branches: {
    id: string;
    companyId: string;
    name: string;
    lat: number;
    lng: number;
    radiusM: number;
    timeZone: Zone;
    active: Bit;
    /** JSON: the history of whether it works on public holidays. */
    holidayWork: string;
  };
  auditLog: {
    id: Generated<number>;
    companyId: string;
    at: number;
    actorId: string | null;
    action: string;
    subjectId: string | null;
    /** JSON. */
    detail: string;
  };
}

export const companyTables: TableSpecs = {
  companies: {
    columns: {
      id: 'text',
      name: 'text',
      approvalLevels: 'int',
      workWeeks: 'text',
      startsOn: 'text',
      cutoffDay: 'int?',
      selfieRetentionDays: 'int',
      faceMatchDistance: 'real',
      revision: 'text',
      leavePolicy: 'text',
    },
    primaryKey: ['id'],
  },
  branches: {
    columns: {
      id: 'text',
      companyId: 'text',
      name: 'text',
      lat: 'real',
      lng: 'real',
      radiusM: 'int',
      timeZone: 'text',
      active: 'int',
      holidayWork: 'text',
    },
    primaryKey: ['id'],
    indexes: [['companyId']],
  },
  auditLog: {
    columns: {
      id: 'serial',
      companyId: 'text',
      at: 'instant',
      actorId: 'text?',
      action: 'text',
      subjectId: 'text?',
      detail: 'text',
    },
    indexes: [['companyId', 'id']],
    sparseIndexes: [['subjectId', 'id']],
  },
};
