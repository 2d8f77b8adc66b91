import type { AuditAction } from '@attendance/contract';
import {
  auditAll,
  type Author,
  type NewAuditEntry,
} from '../../organisation/audit/audit';
import type { Db } from '../../platform/database/database';
import { termsOf } from '../../days/leave/claims';
import type { Chains } from './chains';
import type { RequestRow } from './queries';

function stateOf(chains: Chains, row: RequestRow): object {
  const { start, end, inAt, outAt } = termsOf(row, chains.zoneOf(row));
  const { status } = row;
  return (inAt ?? outAt) ? { status, inAt, outAt } : { status, start, end };
}

/** What the audit log says of a change to a request. Its reason may be medical, and stays out. */
export function auditEntryOf(
  { author, chains }: { author: Author; chains: Chains },
  action: AuditAction,
  before: RequestRow | undefined,
  after: RequestRow,
  detail: object = {},
): NewAuditEntry {
  const { employeeId, colleagueId, type, fromDate, toDate } = before ?? after;
  return {
    action,
    subjectId: after.id,
    employeeIds: [employeeId, colleagueId],
    detail: {
      name: chains.person(employeeId).fullName,
      type,
      from: fromDate,
      to: toDate,
      ...detail,
      ...(author.id === employeeId && { own: true }),
    },
    before: before && stateOf(chains, before),
    after: stateOf(chains, after),
  };
}

export function auditChange(
  change: { tx: Db; author: Author; chains: Chains },
  action: AuditAction,
  before: RequestRow,
  after: RequestRow,
  detail?: object,
): Promise<void> {
  return auditAll(change.tx, change.author, [
    auditEntryOf(change, action, before, after, detail),
  ]);
}
