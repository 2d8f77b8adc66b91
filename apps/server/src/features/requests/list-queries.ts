import type {
  CompanyRequestFilter,
  InboxFilter,
  Page,
  Paging,
} from '@attendance/contract';
import {
  REQUEST_TYPES,
  covers,
  type DateRange,
  type Instant,
} from '@attendance/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { Db } from '../../platform/database/database';
import { mapPage, readPage } from '../../platform/database/paging';
import { ofCompany } from '../../platform/database/prepared';
import type { Tables } from '../../platform/schema/tables';
import type { PersonRef } from '../../organisation/people/queries';
import { ofBranch } from '../../organisation/people/staff-queries';
import type { RequestRow } from './queries';
import { NOBODY } from '../../platform/schema/requests';

export type CountedPage = Page<RequestRow> & { total: number };
/** With `setAside`, a request as it was when someone decided it, before an edit. */
export type ListedRow = RequestRow & { setAside?: boolean };
export type TeamLeaveRow = RequestRow & { employeeName: string };

const AWAY_TYPES = REQUEST_TYPES.filter(type =>
  covers({ type }, 'days off', 'days elsewhere'),
);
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
  { oncePerEntry, ...paging }: InboxFilter,
): Promise<CountedPage> {
  const query = db
    .selectFrom('requests')
    .where('waitingOn', 'in', [...own, ...standsInFor])
    .where(ofCompany('requests', companyId))
    .where(eb =>
      eb('waitingOn', 'in', own).or('waitingSeat', 'in', ['manager', 'senior']),
    )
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
      const beforeHr = decided.where('seat', 'in', [
        'colleague',
        'manager',
        'senior',
      ]);
      return eb.not(eb.exists(beforeHr).and(eb.exists(decidedThis)));
    });
  if (!oncePerEntry) return oldestFirst(query, paging);
  const firstOfEachEntry = query
    .select(eb => eb.fn.min('id').as('id'))
    .where('entrySize', '>', 1)
    .groupBy(['createdAt', 'entryId']);
  return oldestFirst(
    query.where(eb =>
      eb(eb.fn.coalesce('entrySize', eb.lit(1)), '=', 1).or(
        'id',
        'in',
        firstOfEachEntry,
      ),
    ),
    paging,
  );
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

/** Each request once, as it stood at the approver's last decision on it. */
export async function decidedPage(
  db: Db,
  approver: PersonRef,
  paging: Paging,
): Promise<Page<ListedRow>> {
  const decided = db
    .selectFrom('approvals')
    .innerJoin('requests', 'requests.id', 'approvals.requestId')
    .selectAll('requests')
    .select([
      'approvals.id as approvalId',
      'approvals.revision as decidedRevision',
      'approvals.decidedTerms',
    ])
    .where('approvals.approverId', '=', approver.id)
    .where(ofCompany('approvals', approver.companyId))
    .where(eb => {
      const decidedAgain = eb
        .selectFrom('approvals as later')
        .select('later.id')
        .whereRef('later.requestId', '=', 'approvals.requestId')
        .whereRef('later.revision', '>', 'approvals.revision')
        .where(inner =>
          inner(inner.cast('later.approverId', 'text'), '=', approver.id),
        );
      return eb('requests.revision', '=', eb.ref('approvals.revision')).or(
        eb('approvals.decidedTerms', 'is not', null).and(
          eb.not(eb.exists(decidedAgain)),
        ),
      );
    });
  const page = await readPage(
    db.selectFrom(decided.as('decided')).selectAll(),
    ['approvalId'],
    'desc',
    paging,
  );
  return mapPage(page, ({ decidedTerms, decidedRevision: revision, ...row }) =>
    decidedTerms
      ? {
          ...row,
          ...(JSON.parse(decidedTerms) as Partial<RequestRow>),
          revision,
          setAside: true,
        }
      : row,
  );
}

/** A manager's reports, a branch, both, or with neither the whole company. */
export interface Team {
  companyId: string;
  managerId?: string;
  branchId?: string;
}

export async function teamLeavePage(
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
    .where('type', 'in', AWAY_TYPES)
    .where('requests.status', 'not in', ['rejected', 'cancelled'])
    .where(eb =>
      (managerId ?? branchId)
        ? ofCompany('requests', companyId)
        : eb('requests.companyId', '=', companyId),
    );
  if (managerId) query = query.where('managerId', '=', managerId);
  if (branchId)
    query = query.where(await ofBranch(db, companyId, branchId, { from, to }));
  return readPage(query, ['nameKey', 'fromDate', 'requests.id'], 'asc', paging);
}
