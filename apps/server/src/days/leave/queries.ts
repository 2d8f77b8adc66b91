import type { DateRange } from '@attendance/rules';
import { ofCompany, prepared } from '../../platform/database/prepared';
import { UNUSUAL_DAY } from '../indexes';
import type { Slice } from '../queries';
import type { Db } from '../../platform/database/database';
import type { Row } from '../../platform/schema/tables';

interface Whose {
  companyId: string;
  employeeId: string;
}

export const daysWithLeave = prepared(
  (db, { companyId, employeeId, from, to }: Whose & DateRange) =>
    db
      .selectFrom('days')
      .select(['date', 'leave'])
      .where('employeeId', '=', employeeId)
      .where('date', '>=', from)
      .where('date', '<=', to)
      .where(UNUSUAL_DAY)
      .where('leave', 'is not', null)
      .where(ofCompany('days', companyId)),
);

export const requestsWithIds = prepared(
  (db, { companyId, ids }: { companyId: string; ids: string[] }) =>
    db
      .selectFrom('requests')
      .selectAll()
      .where('id', 'in', ids)
      .where(ofCompany('requests', companyId)),
);

export async function changeRequest<
  Request extends Pick<Row<'requests'>, 'id' | 'companyId'>,
>(tx: Db, row: Request, change: Partial<Row<'requests'>>): Promise<Request> {
  await tx
    .updateTable('requests')
    .set(change)
    .where('id', '=', row.id)
    .where(ofCompany('requests', row.companyId))
    .execute();
  return { ...row, ...change };
}

/** Some people's pending and approved requests that touch a range. */
export const standingRequestsOf = prepared(
  (db, { companyId, ids, from, to }: Slice) =>
    db
      .selectFrom('requests')
      .selectAll()
      .where('employeeId', 'in', ids)
      .where('toDate', '>=', from)
      .where('fromDate', '<=', to)
      .where('status', 'in', ['pending', 'approved'])
      .where(ofCompany('requests', companyId))
      .orderBy('toDate'),
);

export const peopleWithPendingRequests = prepared(
  (db, { companyId, from, to }: DateRange & { companyId: string }) =>
    db
      .selectFrom('requests')
      .select('employeeId')
      .distinct()
      .where('companyId', '=', companyId)
      .where('status', '=', 'pending')
      .where('toDate', '>=', from)
      .where('fromDate', '<=', to),
);
