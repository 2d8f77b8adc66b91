import {
  PersonalFields,
  type AuditAction,
  type AuditChange,
} from '@attendance/contract';
import { isDeepStrictEqual } from 'node:util';
import type { Db } from '../../platform/database/database';
import { insertAuditEntries, insertAuditPeople } from './queries';

/** Whom the audit log names for a change. The id is null for the command line and for jobs. */
export interface Author {
  companyId: string;
  id: string | null;
}

export interface AuditTrail {
  /** The employees concerned, where the subject is not the employee. */
  employeeIds?: readonly (string | null | undefined)[];
  before?: object;
  /** Each of its fields that differs from `before` is kept with both values. */
  after?: object;
}

export interface NewAuditEntry extends AuditTrail {
  action: AuditAction;
  subjectId: string | null;
  /** The values for the action's sentence. Keep personal data out of it. */
  detail?: object;
}

/** An entry with no one subject names this many of the people whom it concerns. */
const PEOPLE_NAMED = 5;

const peopleIn = (trail: AuditTrail = {}): string[] =>
  [...new Set(trail.employeeIds)].flatMap(id => id ?? []);

/** The log outlives an erasure, so it says that a personal field was changed, and never from what or to what. */
function changesIn({ before = {}, after = {} }: AuditTrail): AuditChange[] {
  return Object.entries(after)
    .filter(
      ([field, to]) => to !== undefined && !/^(id|companyId)$/.test(field),
    )
    .map(([field, to]: [string, unknown]) => ({
      field,
      from: (before as Record<string, unknown>)[field] ?? null,
      to,
    }))
    .filter(({ from, to }) => !isDeepStrictEqual(from, to))
    .map(change =>
      change.field in PersonalFields.shape
        ? { ...change, from: null, to: null, withheld: true }
        : change,
    );
}

/** Adds to the audit log, which nothing changes or deletes. */
export async function auditAll(
  tx: Db,
  { companyId, id: actorId }: Author,
  entries: readonly NewAuditEntry[],
): Promise<void> {
  const at = Date.now();
  const stored = await insertAuditEntries(
    tx,
    entries.map(entry => ({
      companyId,
      at,
      actorId,
      action: entry.action,
      subjectId: entry.subjectId,
      detail: JSON.stringify({
        ...entry.detail,
        changes: changesIn(entry),
        someIds: entry.subjectId
          ? undefined
          : peopleIn(entry).slice(0, PEOPLE_NAMED),
      }),
    })),
  );
  // Ids are given in the order of the rows, but not always returned in it.
  const links = stored
    .sort((a, b) => a.id - b.id)
    .flatMap(({ id: entryId }, index) =>
      peopleIn(entries[index]).map(employeeId => ({
        companyId,
        employeeId,
        entryId,
      })),
    );
  await insertAuditPeople(tx, links);
}

export function audit(
  tx: Db,
  author: Author,
  action: AuditAction,
  subjectId: string | null,
  detail: object = {},
  trail: AuditTrail = {},
): Promise<void> {
  return auditAll(tx, author, [{ action, subjectId, detail, ...trail }]);
}
