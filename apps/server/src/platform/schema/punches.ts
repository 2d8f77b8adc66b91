import type { Punch } from '@attendance/contract';
import type { Bit, TableSpecs } from './columns';

export interface PunchTables {
  punches: Pick<
    Punch,
    | 'id'
    | 'employeeId'
    | 'branchId'
    | 'lat'
    | 'lng'
    | 'accuracyM'
    | 'distanceM'
    | 'deviceTz'
    | 'method'
    | 'selfieRef'
    | 'note'
    | 'status'
    | 'source'
    | 'deviceId'
    | 'reviewReason'
  > & {
    companyId: string;
    at: number;
    deviceTime: number;
    serverTime: number;
    fieldDuty: Bit;
    mockDetected: Bit;
    /** Codes joined by spaces, or null. */
    flags: string | null;
    reviewedAt: number | null;
    /** These three are derived, and kept true by the recount. An app punch keeps its own type. */
    type: Punch['type'];
    workDate: string;
    merged: Bit;
  };
}

export const punchTables: TableSpecs = {
  punches: {
    columns: {
      id: 'text',
      companyId: 'text',
      employeeId: 'text',
      branchId: 'text?',
      at: 'instant',
      deviceTime: 'instant',
      serverTime: 'instant',
      lat: 'real?',
      lng: 'real?',
      accuracyM: 'real?',
      distanceM: 'real?',
      deviceTz: 'text',
      method: 'text',
      selfieRef: 'text?',
      fieldDuty: 'int',
      note: 'text?',
      mockDetected: 'int',
      status: 'text',
      flags: 'text?',
      source: 'text',
      deviceId: 'text',
      reviewedAt: 'instant?',
      reviewReason: 'text?',
      type: 'text',
      workDate: 'text',
      merged: 'int',
    },
    primaryKey: ['id'],
    indexes: [['companyId', 'status', 'workDate']],
    // SQLite logs pages, which a date's writes should share. PostgreSQL logs rows, and keeps the order that reads best.
    indexesOn: {
      sqlite: [['workDate', 'employeeId', 'at']],
      postgres: [['employeeId', 'workDate', 'at']],
    },
    sparseIndexes: [['lat', 'lng', 'companyId', 'at']],
    writtenIndexes: {
      punches_reviewed:
        '("companyId", "reviewedAt", "id") where "reviewedAt" is not null',
      punches_unreviewed:
        '("companyId", "workDate", "status", "id") where "flags" is not null and "reviewedAt" is null',
    },
  },
};
