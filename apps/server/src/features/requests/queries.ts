import {
  LEAVE_TYPES,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import {
  inserter,
  ofCompany,
  prepared,
} from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';
import type { FileRow } from '../../organisation/files/queries';
import type { PersonRef } from '../../organisation/people/queries';
import { requestsWithIds } from '../../days/leave/queries';

export type RequestRow = Row<'requests'>;
export type ApprovalRow = Row<'approvals'>;

interface Ids {
  companyId: string;
  ids: string[];
}

/** It gives back only the rows whose id was free. */
export const insertRequests = inserter('requests', insert =>
  insert.onConflict(conflict => conflict.doNothing()).returning('id'),
);
export const insertApprovals = inserter('approvals');

export async function findRequest(
  db: Db,
  companyId: string,
  id: string,
): Promise<RequestRow | undefined> {
  return (await requestsWithIds(db, { companyId, ids: [id] }))[0];
}

/** The company's pending requests that touch a range, oldest first. */
export function pendingRequestsIn(
  db: Db,
  companyId: string,
  { from, to }: DateRange,
): Promise<RequestRow[]> {
  return db
    .selectFrom('requests')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('status', '=', 'pending')
    .where('toDate', '>=', from)
    .where('fromDate', '<=', to)
    .orderBy('createdAt')
    .execute();
}

/** The company's requests that were made, or edited and still wait, since an instant. */
export function requestsSentSince(
  db: Db,
  companyId: string,
  since: Instant,
): Promise<Pick<RequestRow, 'id' | 'employeeId' | 'revision'>[]> {
  const requests = db
    .selectFrom('requests')
    .select(['id', 'employeeId', 'revision'])
    .where('companyId', '=', companyId);
  return requests
    .where('createdAt', '>=', since)
    .unionAll(
      requests.where('status', '=', 'pending').where('askedAt', '>=', since),
    )
    .execute();
}

export function requestsOfEntry(
  db: Db,
  companyId: string,
  entryId: string,
  status?: RequestRow['status'],
): Promise<RequestRow[]> {
  const query = db
    .selectFrom('requests')
    .selectAll()
    .where('entryId', '=', entryId)
    .where(ofCompany('requests', companyId));
  return (status ? query.where('status', '=', status) : query).execute();
}

function requestsOf(db: Db, { id, companyId }: PersonRef) {
  return db
    .selectFrom('requests')
    .selectAll()
    .where('employeeId', '=', id)
    .where(ofCompany('requests', companyId));
}

/** The approved requests that sickness cancelled. */
export function lapsedRequests(
  db: Db,
  person: PersonRef,
  { from, to }: DateRange,
): Promise<RequestRow[]> {
  return requestsOf(db, person)
    .where('toDate', '>=', from)
    .where('fromDate', '<=', to)
    .where('cancelledBy', '=', 'sickness')
    .execute();
}

/** A person's pending requests, and their approved ones that end after a date. */
export function requestsOutlasting(
  db: Db,
  person: PersonRef,
  date: LocalDate,
): Promise<RequestRow[]> {
  return requestsOf(db, person)
    .where(eb =>
      eb('status', '=', 'pending').or(
        eb('status', '=', 'approved').and('toDate', '>', date),
      ),
    )
    .orderBy('fromDate')
    .execute();
}

/** Some people's approved leave, without half days. */
export const wholeDaysOff = prepared(
  (db, { companyId, ids, from, to }: Ids & DateRange) =>
    db
      .selectFrom('requests')
      .select(['employeeId', 'fromDate as from', 'toDate as to'])
      .where('employeeId', 'in', ids)
      .where('toDate', '>=', from)
      .where('fromDate', '<=', to)
      .where('status', '=', 'approved')
      .where('type', 'in', LEAVE_TYPES)
      .where('halfDay', 'is', null)
      .where(ofCompany('requests', companyId)),
);

/** How many dates each person has on the roster from one date on, and the last of them. */
export const rostersSince = prepared(
  (db, { companyId, ids, from }: Ids & { from: LocalDate }) =>
    db
      .selectFrom('shiftAssignments')
      .select(eb => [
        'employeeId',
        eb.fn.max('date').as('lastDate'),
        eb.fn.countAll<number>().as('dates'),
      ])
      .where('employeeId', 'in', ids)
      .where('date', '>=', from)
      .where(ofCompany('shiftAssignments', companyId))
      .groupBy('employeeId'),
);
export type RosterReach = Awaited<ReturnType<typeof rostersSince>>[number];

/** Notes on a request's decisions what they were about, before an edit replaces it. */
export async function keepDecidedTerms(
  tx: Db,
  { id, companyId, revision }: RequestRow,
  terms: Partial<RequestRow>,
): Promise<void> {
  await tx
    .updateTable('approvals')
    .set({ decidedTerms: JSON.stringify(terms) })
    .where('requestId', '=', id)
    .where('revision', '=', revision)
    .where(ofCompany('approvals', companyId))
    .execute();
}

export const approvalsOf = prepared((db, { companyId, ids }: Ids) =>
  db
    .selectFrom('approvals')
    .selectAll()
    .where('requestId', 'in', ids)
    .where(ofCompany('approvals', companyId))
    .orderBy('at')
    .orderBy('id'),
);

export const attachmentsWithIds = prepared((db, { companyId, ids }: Ids) =>
  db
    .selectFrom('files')
    .selectAll()
    .where('id', 'in', ids)
    .where(ofCompany('files', companyId)),
);

export function requestsWithAttachment(
  db: Db,
  { id, companyId }: Pick<FileRow, 'id' | 'companyId'>,
): Promise<RequestRow[]> {
  return db
    .selectFrom('requests')
    .selectAll()
    .where('attachmentRef', '=', id)
    .where(ofCompany('requests', companyId))
    .execute();
}

export async function handFileTo(
  tx: Db,
  { id, companyId }: Pick<FileRow, 'id' | 'companyId'>,
  uploaderId: string,
  ownerId: string,
): Promise<void> {
  await tx
    .updateTable('files')
    .set({ ownerId })
    .where('id', '=', id)
    .where('ownerId', '=', uploaderId)
    .where(ofCompany('files', companyId))
    .execute();
}

/** Takes every attachment off a person's requests. */
export async function detachAll(
  tx: Db,
  companyId: string,
  employeeId: string,
): Promise<void> {
  await tx
    .updateTable('requests')
    .set({ attachmentRef: null })
    .where('employeeId', '=', employeeId)
    .where(ofCompany('requests', companyId))
    .execute();
}
