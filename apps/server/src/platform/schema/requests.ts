import type { Decision, LeaveRequest } from '@attendance/contract';
import type {
  HalfDay,
  RequestStatus,
  RequestType,
  Seat,
  Zone,
} from '@attendance/rules';
import type { Generated } from 'kysely';
import type { Bit, TableSpecs } from './columns';

/** In `waitingOn`: a level that is open to any of a company's HR users. */
export const anyHrOf = (companyId: string): string => `hr.${companyId}`;
/** In `waitingOn`: a level that nobody may decide. */
export const NOBODY = 'nobody';

export interface RequestTables {
  requests: {
    id: string;
    companyId: string;
    employeeId: string;
    type: RequestType;
    status: RequestStatus;
    /** Its first and last date. Hours and corrections have their work date in both. */
    fromDate: string;
    toDate: string;
    /** The start and end of its hours, or a correction's in and out. */
    startAt: number | null;
    endAt: number | null;
    halfDay: HalfDay | null;
    kindId: string | null;
    /** The zone of a trip, or of times that are asked for away from the person's branch. */
    timeZone: Zone | null;
    mustClock: Bit;
    colleagueId: string | null;
    /** JSON: the shifts that a swap's two people had when it was asked for, the owner's date first. */
    exchanges: string | null;
    withdrawsId: string | null;
    withdrawsType: RequestType | null;
    /** Its dates before some were taken off. */
    askedFrom: string | null;
    askedTo: string | null;
    cancelledBy: LeaveRequest['cancelledBy'];
    enteredBy: string | null;
    /** The call that entered it, and for how many people. */
    entryId: string | null;
    entrySize: number | null;
    /** What leave cost when it was sent, and once approved, what its stored days add up to. */
    days: number;
    /** JSON: the dates of approved leave that were worked, which HR has been told of. */
    givenBack: string | null;
    reason: string;
    attachmentRef: string | null;
    revision: number;
    createdAt: number;
    /** When it was last sent or edited. */
    askedAt: number;
    /** The waiting level's approver, `anyHrOf` or `NOBODY`, while pending. It only indexes the inboxes: the rules say who may decide. */
    waitingOn: string | null;
    waitingSeat: Seat | null;
    waitingSince: number | null;
    /** Whom it waited on when it ended. They may still read it. */
    endedWith: string | null;
    /** JSON: the seats that HR has handed to someone else. */
    reassigned: string | null;
    revokedBy: string | null;
    revokedAt: number | null;
    revokeReason: string | null;
  };
  approvals: {
    id: Generated<number>;
    companyId: string;
    requestId: string;
    /** The request's revision. An edit sets the earlier ones' decisions aside. */
    revision: number;
    level: number;
    seat: Seat;
    approverId: string;
    onBehalfOf: string | null;
    decision: Decision;
    comment: string | null;
    /** JSON: the type and dates that were decided, once an edit has replaced them. */
    decidedTerms: string | null;
    at: number;
  };
  deputies: {
    id: string;
    companyId: string;
    approverId: string;
    deputyId: string;
    fromDate: string;
    toDate: string;
  };
  leaveAdjustments: {
    id: string;
    companyId: string;
    employeeId: string;
    year: number;
    days: number;
    reason: string;
    byId: string;
    at: number;
  };
  /** The kinds that HR has added, and the standard ones that HR has changed. */
  leaveKinds: {
    companyId: string;
    id: string;
    name: string;
    indonesianName: string | null;
    paid: Bit;
    maxDays: number | null;
    attachmentRequired: Bit;
    active: Bit;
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
      timeZone: 'text?',
      mustClock: 'int',
      colleagueId: 'text?',
      exchanges: 'text?',
      withdrawsId: 'text?',
      withdrawsType: 'text?',
      askedFrom: 'text?',
      askedTo: 'text?',
      cancelledBy: 'text?',
      enteredBy: 'text?',
      entryId: 'text?',
      entrySize: 'int?',
      days: 'real',
      givenBack: 'text?',
      reason: 'text',
      attachmentRef: 'text?',
      revision: 'int',
      createdAt: 'instant',
      askedAt: 'instant',
      waitingOn: 'text?',
      waitingSeat: 'text?',
      waitingSince: 'instant?',
      endedWith: 'text?',
      reassigned: 'text?',
      revokedBy: 'text?',
      revokedAt: 'instant?',
      revokeReason: 'text?',
    },
    primaryKey: ['id'],
    indexes: [
      ['employeeId', 'toDate'],
      ['employeeId', 'createdAt', 'id'],
      ['companyId', 'createdAt', 'id'],
      ['companyId', 'status', 'createdAt', 'id'],
      ['companyId', 'toDate'],
    ],
    sparseIndexes: [
      ['waitingOn', 'createdAt', 'id'],
      ['attachmentRef'],
      ['entryId'],
    ],
  },
  approvals: {
    columns: {
      id: 'serial',
      companyId: 'text',
      requestId: 'text',
      revision: 'int',
      level: 'int',
      seat: 'text',
      approverId: 'text',
      onBehalfOf: 'text?',
      decision: 'text',
      comment: 'text?',
      decidedTerms: 'text?',
      at: 'instant',
    },
    unique: [
      ['requestId', 'revision', 'level'],
      ['requestId', 'revision', 'approverId'],
    ],
    indexes: [
      ['approverId', 'seat'],
      ['approverId', 'id'],
    ],
  },
  deputies: {
    columns: {
      id: 'text',
      companyId: 'text',
      approverId: 'text',
      deputyId: 'text',
      fromDate: 'text',
      toDate: 'text',
    },
    primaryKey: ['id'],
    indexes: [['companyId', 'toDate']],
  },
  leaveAdjustments: {
    columns: {
      id: 'text',
      companyId: 'text',
      employeeId: 'text',
      year: 'int',
      days: 'real',
      reason: 'text',
      byId: 'text',
      at: 'instant',
    },
    primaryKey: ['id'],
    indexes: [['employeeId', 'year']],
  },
  leaveKinds: {
    columns: {
      companyId: 'text',
      id: 'text',
      name: 'text',
      indonesianName: 'text?',
      paid: 'int',
      maxDays: 'int?',
      attachmentRequired: 'int',
      active: 'int',
    },
    primaryKey: ['companyId', 'id'],
  },
};
