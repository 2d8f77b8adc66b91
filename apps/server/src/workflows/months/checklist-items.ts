import type {
  ChecklistFilter,
  ChecklistItem,
  DayCase,
  Page,
  UnsettledItem,
  UnsettledKind,
} from '@attendance/contract';
import type { Instant } from '@attendance/rules';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { requestsWithIds } from '../../days/leave/queries';
import { punchesByIds } from '../../features/clocking/fraud/review-queries';
import { toPunch } from '../../features/clocking/punches/views';
import { viewAll } from '../../features/requests/views';
import type { Company } from '../../organisation/company/company';
import { loadPeople, type Person } from '../../organisation/people/person';
import type { User } from '../../organisation/permissions/permissions';
import type { Database } from '../../platform/database/database';
import { slicePage } from '../../platform/database/paging';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import { unsettledIn } from './checklist';
import { dayCasesOn } from './day-cases';
import type { Period } from './period';

const CASES_PER_TURN = 64;
const ABOUT_DAYS: UnsettledKind[] = [
  'incomplete_days',
  'doubtful_days',
  'uncovered_overtime',
  'holiday_work',
];

const byId = <Item extends { id: string }>(
  items: Item[],
): Map<string | null, Item> => new Map(items.map(item => [item.id, item]));

async function casesOf(
  db: Database,
  company: Company,
  items: UnsettledItem[],
  people: Map<string | null, Person>,
  now: Instant,
): Promise<Map<UnsettledItem, DayCase>> {
  const cases = new Map<UnsettledItem, DayCase>();
  for (const [date, ofDate] of groupBy(items, item => orNotFound(item.date))) {
    for (const some of chunksOf(ofDate, CASES_PER_TURN)) {
      const owners = some.map(item => orNotFound(people.get(item.employeeId)));
      const found = await dayCasesOn(db, company, owners, date, now);
      some.forEach((item, index) => cases.set(item, orNotFound(found[index])));
      await nextTurn();
    }
  }
  return cases;
}

/** A page of one kind's items, each with what HR needs to settle it. */
export async function checklistItems(
  db: Database,
  user: User,
  period: Period,
  { kind, branchId, ...paging }: ChecklistFilter,
  now: Instant,
): Promise<Page<ChecklistItem>> {
  const { company } = period;
  const companyId = company.id;
  const { groups } = await unsettledIn(db, period, now);
  const all = groups.find(group => group.kind === kind)?.items ?? [];
  const { items, next } = slicePage(
    all.filter(item => item.branchId === (branchId ?? item.branchId)),
    paging,
  );
  if (items.length === 0) return { items: [], next };

  const ids = items.flatMap(item => item.id ?? []);
  const people = byId(
    await loadPeople(
      db.read,
      companyId,
      items.flatMap(item => item.employeeId ?? []),
    ),
  );
  const cases = await casesOf(
    db,
    company,
    ABOUT_DAYS.includes(kind) ? items : [],
    people,
    now,
  );
  const punches = byId(
    kind === 'flagged_punches'
      ? await punchesByIds(db.read, companyId, ids)
      : [],
  );
  const pending =
    kind === 'pending_requests'
      ? await requestsWithIds(db.read, { companyId, ids })
      : [];
  const requests = byId(await viewAll(db.read, user, pending, now));
  return {
    next,
    items: items.map(item => {
      const punch = punches.get(item.id);
      return {
        ...item,
        employeeNumber: people.get(item.employeeId)?.employeeNumber ?? null,
        branchName: company.branches.get(item.branchId ?? '')?.name ?? null,
        case: cases.get(item) ?? null,
        punch: punch ? toPunch(company, punch) : null,
        request: requests.get(item.id) ?? null,
      };
    }),
  };
}
