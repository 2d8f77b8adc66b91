import type { SignalCount, SignalOverview } from '@attendance/contract';
import { DAY, type Instant } from '@attendance/rules';
import { loadCompany } from '../../../organisation/company/company';
import type { Db } from '../../../platform/database/database';
import { namesOf } from './names';
import { tallySignals, type Tally } from './signal-queries';

const TOP = 10;

function ranking(
  tallies: Record<'flagged' | 'blocked', Tally[]>,
  by: 'employeeId' | 'branchId',
): Omit<SignalCount, 'name'>[] {
  const counts = new Map<string, Omit<SignalCount, 'name'>>();
  for (const kind of ['flagged', 'blocked'] as const) {
    for (const tally of tallies[kind]) {
      const id = tally[by] ?? '';
      const count = counts.get(id) ?? { id, flagged: 0, blocked: 0 };
      count[kind] += tally.count;
      counts.set(id, count);
    }
  }
  return [...counts.values()]
    .sort(
      (a, b) =>
        b.flagged + b.blocked - a.flagged - a.blocked ||
        a.id.localeCompare(b.id),
    )
    .slice(0, TOP);
}

export async function readOverview(
  db: Db,
  companyId: string,
  days: number,
  now: Instant,
): Promise<SignalOverview> {
  const company = await loadCompany(db, companyId);
  const tallies = {
    flagged: await tallySignals(db, 'evidence', companyId, now - days * DAY),
    blocked: await tallySignals(db, 'attempts', companyId, now - days * DAY),
  };
  const people = ranking(tallies, 'employeeId');
  const named = await namesOf(
    db,
    companyId,
    people.map(person => person.id),
  );
  return {
    days,
    people: people.map(count => ({ ...count, name: named(count.id).fullName })),
    branches: ranking(tallies, 'branchId').map(count => ({
      ...count,
      name: company.branches.get(count.id)?.name ?? '',
    })),
  };
}
