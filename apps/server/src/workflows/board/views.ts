import {
  BOARD_STATES,
  type Board,
  type BoardCounts,
  type TeamFilter,
  type TeamMember,
} from '@attendance/contract';
import { toIso, type Instant } from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import { groupBy } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import type { PersonNow } from './standings';

function countsOf(people: readonly PersonNow[]): BoardCounts {
  const counts = Object.fromEntries(
    BOARD_STATES.map(state => [state, 0]),
  ) as BoardCounts;
  for (const { standing, day } of people) {
    counts[standing] += 1;
    if (day.lateMinutes > 0) counts.late += 1;
  }
  return { ...counts, people: people.length };
}

export function toBoard(
  company: Company,
  people: readonly PersonNow[],
  now: Instant,
): Board {
  const byBranch = groupBy(people, ({ day }) => day.branchId);
  return {
    serverTime: toIso(now),
    totals: countsOf(people),
    branches: [...company.branches.values()]
      .filter(({ id }) => byBranch.has(id))
      .map(({ id, name, timeZone }) => ({
        branchId: id,
        name,
        timeZone,
        counts: countsOf(orNotFound(byBranch.get(id))),
      })),
  };
}

export function matching({
  branchId,
  state,
  search,
}: TeamFilter): (now: PersonNow) => boolean {
  const wanted = search?.toLowerCase();
  return ({ person, day, standing }) =>
    (!branchId || day.branchId === branchId) &&
    (!state || (state === 'late' ? day.lateMinutes > 0 : standing === state)) &&
    (!wanted ||
      [person.fullName, person.employeeNumber].some(text =>
        text?.toLowerCase().includes(wanted),
      ));
}

export function toTeamMember(
  company: Company,
  { person, day, standing }: PersonNow,
): TeamMember {
  const branch = orNotFound(company.branches.get(day.branchId));
  return {
    employeeId: person.id,
    fullName: person.fullName,
    employeeNumber: person.employeeNumber,
    branchId: branch.id,
    branchName: branch.name,
    timeZone: branch.timeZone,
    date: day.date,
    status: day.status,
    state: standing,
    shiftName: company.shifts.get(day.shiftId ?? '')?.name ?? null,
    firstIn: day.firstIn === null ? null : toIso(day.firstIn),
    lastOut: day.lastOut === null ? null : toIso(day.lastOut),
    lateMinutes: day.lateMinutes,
  };
}
