import type { CompanyRequestFilter, Page, Paging } from '@attendance/contract';
import { LEAVE_TYPES, type DateRange, type Instant } from '@attendance/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import { ofCompany } from '../../platform/database/prepared';
import type { Tables } from '../../platform/schema/tables';
import type { PersonRef } from '../../organisation/people/queries';
import type { RequestRow } from './queries';
import { NOBODY } from '../../platform/schema/requests';

export type CountedPage = Page<RequestRow> & { total: number };
export type TeamLeaveRow = RequestRow & { employeeName: string };

const BY_AGE = ['createdAt', 'id'];

export function requestPage(
  db: Db,
  companyId: string,
  { employeeId, status, type, ...paging }: CompanyRequestFilter,
): Promise<Page<RequestRow>> {
  let query = db.selectFrom('requests').selectAll();
  query = employeeId
    ? query
        .where('employeeId', '=', employeeId)
        .where(ofCompany('requests', companyId))
    : query.where('companyId', '=', companyId);
  if (status) query = query.where('status', '=', status);
  if (type) query = query.where('type', '=', type);
  return readPage(query, BY_AGE, 'desc', paging);
}

async function oldestFirst(
  query: SelectQueryBuilder<Tables, 'requests', object>,
  paging: Paging,
): Promise<CountedPage> {
  const page = await readPage(query.selectAll(), BY_AGE, 'asc', paging);
  if (!paging.cursor && !page.next)
    return { ...page, total: page.items.length };
  const { total } = await query
    .select(eb => eb.fn.countAll<number>().as('total'))
    .executeTakeFirstOrThrow();
  return { ...page, total };
}

export interface Inbox {
  companyId: string;
  deciderId: string;
  /** The values of `waitingOn` that mean the decider. */
  own: string[];
  /** The approvers for whom they stand in today. */
  standsInFor: string[];
}

export function inboxPage(
  db: Db,
  { companyId, deciderId, own, standsInFor }: Inbox,
  paging: Paging,
): Promise<CountedPage> {
  const query = db
    .selectFrom('requests')
    .where('waitingOn', 'in', [...own, ...standsInFor])
    .where(ofCompany('requests', companyId))
    .where(eb => eb('waitingOn', 'in', own).or('waitingSeat', '!=', 'hr'))
    .where('employeeId', '!=', deciderId)
    .where(eb => {
      const decided = eb
        .selectFrom('approvals')
        .select('requestId')
        .where('approverId', '=', deciderId);
      const decidedThis = decided
        .whereRef('requestId', '=', 'requests.id')
        .whereRef('approvals.revision', '=', 'requests.revision');
      // HR's seat ends a request, so someone who has held no other is spared a look-up for each row.
      const asManager = decided.where('seat', 'in', ['manager', 'senior']);
      return eb.not(eb.exists(asManager).and(eb.exists(decidedThis)));
    });
  return oldestFirst(query, paging);
}

export function overduePage(
  db: Db,
  companyId: string,
  before: Instant,
  paging: Paging,
): Promise<CountedPage> {
  const query = db
    .selectFrom('requests')
    .where('companyId', '=', companyId)
    .where('status', '=', 'pending')
    .where(eb => eb('waitingSince', '<', before).or('waitingOn', '=', NOBODY));
  return oldestFirst(query, paging);
}

export function decidedPage(
  db: Db,
  approver: PersonRef,
  paging: Paging,
): Promise<Page<RequestRow>> {
  const decided = db
    .selectFrom('approvals')
    .innerJoin('requests', join =>
      join
        .onRef('requests.id', '=', 'requestId')
        .onRef('requests.revision', '=', 'approvals.revision'),
    )
    .selectAll('requests')
    .select('approvals.id as approvalId')
    .where('approverId', '=', approver.id)
    .where(ofCompany('approvals', approver.companyId));
  return readPage(
    db.selectFrom(decided.as('decided')).selectAll(),
    ['approvalId'],
    'desc',
    paging,
  );
}

/** A manager's reports, a branch, both, or with neither the whole company. */
export interface Team {
  companyId: string;
  managerId?: string;
  branchId?: string;
}

export function teamLeavePage(
  db: Db,
  { companyId, managerId, branchId }: Team,
  { from, to }: DateRange,
  paging: Paging,
): Promise<Page<TeamLeaveRow>> {
  let query = db
    .selectFrom('requests')
    .innerJoin('employees', 'employees.id', 'requests.employeeId')
    .selectAll('requests')
    .select(['fullName as employeeName', 'nameKey'])
    .where('toDate', '>=', from)
    .where('fromDate', '<=', to)
    .where('type', 'in', LEAVE_TYPES)
    .where('requests.status', 'not in', ['rejected', 'cancelled'])
    .where(eb =>
      (managerId ?? branchId)
        ? ofCompany('requests', companyId)
        : eb('requests.companyId', '=', companyId),
    );
  if (managerId) query = query.where('managerId', '=', managerId);
  if (branchId) query = query.where('branchId', '=', branchId);
  return readPage(query, ['nameKey', 'fromDate', 'requests.id'], 'asc', paging);
}
