import type { DateRange } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import {
  inserter,
  ofCompany,
  prepared,
} from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';
import type { FileRow } from '../../organisation/files/queries';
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
