import type { TableSpecs } from './columns';

/** `browser` is self-service at `/me/`, which takes the place of the person's phone. */
export type SessionKind = 'phone' | 'browser' | 'office';
export type SessionEnd = 'other_device' | 'signed_out';

export interface AccountTables {
  accounts: {
    employeeId: string;
    companyId: string;
    passwordHash: string | null;
    codeHash: string | null;
    codeExpiresAt: number | null;
  };
  sessions: {
    tokenHash: string;
    companyId: string;
    employeeId: string;
    kind: SessionKind;
    deviceId: string;
    /** Signs this session's challenges. The client never sees it. */
    secret: string;
    lastUsedAt: number;
    endedBy: SessionEnd | null;
  };
  /** Phones that have signed in to an account, which a stranger's guessing must not lock out. */
  knownPhones: { employeeId: string; deviceId: string; firstSeenAt: number };
  signInFailures: { email: string; address: string; at: number };
}

export const accountTables: TableSpecs = {
  accounts: {
    columns: {
      employeeId: 'text',
      companyId: 'text',
      passwordHash: 'text?',
      codeHash: 'text?',
      codeExpiresAt: 'instant?',
    },
    primaryKey: ['employeeId'],
  },
  sessions: {
    columns: {
      tokenHash: 'text',
      companyId: 'text',
      employeeId: 'text',
      kind: 'text',
      deviceId: 'text',
      secret: 'text',
      lastUsedAt: 'instant',
      endedBy: 'text?',
    },
    primaryKey: ['tokenHash'],
    indexes: [['employeeId']],
  },
  knownPhones: {
    columns: { employeeId: 'text', deviceId: 'text', firstSeenAt: 'instant' },
    primaryKey: ['employeeId', 'deviceId'],
  },
  signInFailures: {
    columns: { email: 'text', address: 'text', at: 'instant' },
    indexes: [
      ['email', 'at'],
      ['address', 'at'],
    ],
  },
};
