import {
  BOARD_STATES,
  type Board,
  type BoardCounts,
  type BoardState,
  type BranchToday,
  type TeamFilter,
  type TeamMember,
} from '@attendance/contract';
import { toIso, valueOn, type Instant } from '@attendance/rules';
import { zoneOfDay } from '../../days/read';
import type { Company } from '../../organisation/company/company';
import { groupBy } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import type { PersonNow } from './person-now';

const OVERDUE_NAMED = 5;

function isIn(
  state: BoardState,
  { standing, day, overdueMinutes }: PersonNow,
): boolean {
  if (state === 'late') return day.lateMinutes > 0;
  return state === 'overdue' ? overdueMinutes > 0 : standing === state;
}

function longestOverdue(
  company: Company,
  people: readonly PersonNow[],
): BranchToday['overdue'] {
  return people
    .filter(each => isIn('overdue', each))
    .sort((a, b) => b.overdueMinutes - a.overdueMinutes)
    .slice(0, OVERDUE_NAMED)
    .map(each => toTeamMember(company, each))
    .map(({ employeeId, fullName, shiftName, overdueMinutes }) => ({
      employeeId,
      fullName,
      shiftName,
      overdueMinutes,
    }));
}

function countsOf(people: readonly PersonNow[]): BoardCounts {
  const counts = Object.fromEntries(
    BOARD_STATES.map(state => [state, 0]),
  ) as BoardCounts;
  for (const each of people) {
    counts[each.standing] += 1;
    if (isIn('late', each)) counts.late += 1;
    if (isIn('overdue', each)) counts.overdue += 1;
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
        overdue: longestOverdue(company, orNotFound(byBranch.get(id))),
      })),
  };
}

export function matching({
  branchId,
  state,
  search,
}: TeamFilter): (now: PersonNow) => boolean {
  const wanted = search?.toLowerCase();
  return each =>
    (!branchId || each.day.branchId === branchId) &&
    (!state || isIn(state, each)) &&
    (!wanted ||
      [each.person.fullName, each.person.employeeNumber].some(text =>
        text?.toLowerCase().includes(wanted),
      ));
}

export function toTeamMember(
  company: Company,
  { person, day, standing, overdueMinutes }: PersonNow,
): TeamMember {
  const branch = orNotFound(company.branches.get(day.branchId));
  const own = company.branches.get(valueOn(person.terms, day.date).branchId);
  return {
    employeeId: person.id,
    fullName: person.fullName,
    employeeNumber: person.employeeNumber,
    branchId: branch.id,
    branchName: branch.name,
    timeZone: zoneOfDay(company, day),
    date: day.date,
    status: day.status,
    state: standing,
    shiftName: company.shifts.get(day.shiftId ?? '')?.name ?? null,
    firstIn: day.firstIn === null ? null : toIso(day.firstIn),
    lastOut: day.lastOut === null ? null : toIso(day.lastOut),
    lateMinutes: day.lateMinutes,
    overdueMinutes,
    lentFrom: own && own !== branch ? own.name : null,
  };
}
