import type { RequestImpact } from '@attendance/contract';
import {
  MINUTE,
  claimedHours,
  costIn,
  covers,
  dayOn,
  drawsOnBalance,
  inRange,
  isLeave,
  overtimeLoad,
  sharedDates,
  sumDays,
  workingDaysOf,
} from '@attendance/rules';
import { claimOf } from '../../days/leave/claims';
import { timelineOf } from '../../days/ledger';
import { toDayView } from '../../days/read';
import type { Person } from '../../organisation/people/person';
import { balancesFor, datesAskedFor, takenOverBy } from './checks';
import type { Dossier } from './dossier';
import type { RequestRow } from './queries';
import { openDatesOf } from './withdrawals';

export const NO_IMPACT: RequestImpact = {
  balances: [],
  overtime: null,
  day: null,
  takesOver: { annualDays: 0, overtimeHours: 0 },
  costMayChange: false,
  openDates: null,
};

/** What a request changes, or would. */
export async function impactOf(
  dossier: Dossier,
  person: Person,
  row: RequestRow,
): Promise<RequestImpact> {
  if (row.status === 'rejected' || row.status === 'cancelled') return NO_IMPACT;
  const claim = claimOf(row);
  const { schedule } = dossier.ledgerOf(person);
  const pending = row.status === 'pending';
  const open = openDatesOf(dossier.company, claim);
  const days = pending
    ? datesAskedFor(dossier, person, row).filter(({ date }) =>
        inRange(date, open ?? claim),
      )
    : [];
  const others = dossier.standingOf(person).filter(({ id }) => id !== row.id);
  return {
    balances: (await balancesFor(dossier, person, row)).map(balance => {
      const asked = costIn(balance.year, days);
      const cost = row.withdrawsId ? 0 - asked : asked;
      return { ...balance, cost, after: balance.remaining - cost };
    }),
    overtime: covers(row, 'extra hours')
      ? overtimeLoad(schedule, claim.from, [claim, ...others.map(claimOf)])
      : null,
    day: covers(row, 'punches', 'shift hours')
      ? dayWith(dossier, person, row)
      : null,
    takesOver: pending ? takenOver(dossier, person, row) : NO_IMPACT.takesOver,
    costMayChange:
      isLeave(row.type) && dossier.isBeyondRoster(person, claim.to),
    openDates:
      open && (open.from !== claim.from || open.to !== claim.to) ? open : null,
  };
}

function dayWith(
  dossier: Dossier,
  person: Person,
  row: RequestRow,
): RequestImpact['day'] {
  const ledger = dossier.ledgerOf(person);
  const requests = [
    ...ledger.requests.filter(({ id }) => id !== row.id),
    { ...row, status: 'approved' as const },
  ];
  const timeline = timelineOf({ ...ledger, requests }, dossier.now);
  const day = toDayView(dossier.company, dayOn(timeline, row.fromDate));
  if (!day.firstIn && !day.lastOut) return null;
  const { shift } = timeline.planOn(day.date);
  return {
    date: day.date,
    timeZone: day.timeZone,
    firstIn: day.firstIn,
    lastOut: day.lastOut,
    workedMinutes: day.workedMinutes,
    lateMinutes: day.lateMinutes,
    earlyLeaveMinutes: day.earlyLeaveMinutes,
    shiftMinutes: shift && (shift.end - shift.start) / MINUTE,
  };
}

function takenOver(
  dossier: Dossier,
  person: Person,
  row: RequestRow,
): RequestImpact['takesOver'] {
  const claim = claimOf(row);
  const { schedule } = dossier.ledgerOf(person);
  const others = takenOverBy(dossier, person, row).map(claimOf);
  const annualDays = others
    .filter(({ type }) => drawsOnBalance(type))
    .filter(({ half }) => !half || !claim.half || half === claim.half)
    .flatMap(other =>
      workingDaysOf(schedule, {
        ...other,
        ...sharedDates(claim, other),
        half: other.half ?? claim.half,
      }),
    );
  return {
    annualDays: sumDays(annualDays),
    overtimeHours: claimedHours(others),
  };
}
