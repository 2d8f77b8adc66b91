import type { AppMethod, PairKind } from '@attendance/contract';
import type { AttemptReason, FaceFault, PunchType } from '@attendance/rules';
import type { Bit, TableSpecs } from './columns';

export interface FraudTables {
  /** A phone with which a person has registered a key, enrolled or clocked. */
  phones: {
    companyId: string;
    employeeId: string;
    deviceId: string;
    trusted: Bit;
    publicKey: string | null;
    bareKey: string | null;
    keyHash: string | null;
    keyTrusted: Bit;
    /** The accepted punch on which each trust rests, if it rests on one. */
    trustedBy: string | null;
    keyTrustedBy: string | null;
    keyAt: number | null;
    /** Whether the key came with Android's attestation, and what that showed to be wrong. */
    keyAttested: Bit;
    keyFaults: string | null;
    /** The last punch, to within a week. */
    clockedAt: number | null;
    /** What HR's accepts have stopped this phone from being flagged for. */
    acceptedHints: string | null;
  };
  /** What a reviewer needs beyond the punch. An ordinary fingerprint punch has no row. */
  evidence: {
    punchId: string;
    companyId: string;
    employeeId: string;
    branchId: string | null;
    at: number;
    /** Flagged for something other than field duty. */
    signal: Bit;
    hints: string | null;
    sharedWith: string | null;
    keyHash: string | null;
    turnedRef: string | null;
    faceFault: FaceFault | null;
    reviewerId: string | null;
  };
  attempts: {
    id: string;
    companyId: string;
    employeeId: string;
    branchId: string;
    at: number;
    workDate: string;
    type: PunchType;
    method: AppMethod;
    code: string;
    reason: AttemptReason;
    lat: number;
    lng: number;
    distanceM: number;
    deviceId: string;
    hints: string | null;
    selfieRef: string | null;
    /** A failed face check that still counts toward the third try. */
    open: Bit;
  };
  pairs: {
    id: string;
    companyId: string;
    kind: PairKind;
    firstId: string;
    secondId: string;
    foundAt: number;
    allowed: Bit;
  };
}

export const fraudTables: TableSpecs = {
  phones: {
    columns: {
      companyId: 'text',
      employeeId: 'text',
      deviceId: 'text',
      trusted: 'int',
      publicKey: 'text?',
      bareKey: 'text?',
      keyHash: 'text?',
      keyTrusted: 'int',
      keyAt: 'instant?',
      clockedAt: 'instant?',
      acceptedHints: 'text?',
      trustedBy: 'text?',
      keyTrustedBy: 'text?',
      keyAttested: 'int',
      keyFaults: 'text?',
    },
    primaryKey: ['employeeId', 'deviceId'],
    indexes: [['deviceId'], ['keyHash']],
  },
  evidence: {
    columns: {
      punchId: 'text',
      companyId: 'text',
      employeeId: 'text',
      branchId: 'text?',
      at: 'instant',
      signal: 'int',
      hints: 'text?',
      sharedWith: 'text?',
      keyHash: 'text?',
      turnedRef: 'text?',
      faceFault: 'text?',
      reviewerId: 'text?',
    },
    primaryKey: ['punchId'],
    indexes: [
      ['companyId', 'signal', 'at'],
      ['employeeId', 'at', 'signal'],
    ],
  },
  attempts: {
    columns: {
      id: 'text',
      companyId: 'text',
      employeeId: 'text',
      branchId: 'text',
      at: 'instant',
      workDate: 'text',
      type: 'text',
      method: 'text',
      code: 'text',
      reason: 'text',
      lat: 'real',
      lng: 'real',
      distanceM: 'real',
      deviceId: 'text',
      hints: 'text?',
      selfieRef: 'text?',
      open: 'int',
    },
    primaryKey: ['id'],
    indexes: [
      ['companyId', 'at', 'id'],
      ['employeeId', 'at', 'id'],
    ],
  },
  pairs: {
    columns: {
      id: 'text',
      companyId: 'text',
      kind: 'text',
      firstId: 'text',
      secondId: 'text',
      foundAt: 'instant',
      allowed: 'int',
    },
    primaryKey: ['id'],
    indexes: [['companyId', 'foundAt', 'id']],
  },
};
