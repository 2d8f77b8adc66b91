import {
  requestRefusals,
  LeaveBalance,
  type LeaveKind,
} from '@attendance/contract';
import {
  REQUEST_RULES,
  claimRefusal,
  claimedSpan,
  covers,
  datesIn,
  dayOn,
  daysInARow,
  drawsOnBalance,
  isLeave,
  leaveCosts,
  needsAttachment,
  sumDays,
  takesOver,
  spansOverlap,
  workingDaysOf,
  yearsIn,
  type Claim,
  type DateCost,
  type StandingClaim,
  type Timeline,
} from '@attendance/rules';
import { assertLeaveFits, balanceOf } from '../../days/leave/balance';
import { claimOf, type PeriodColumns } from '../../days/leave/claims';
import type { Person } from '../../organisation/people/person';
import { Refusal } from '../../platform/refusal';
import type { Dossier } from './dossier';
import type { RequestRow } from './queries';
import { assertSwappable } from './swaps';

/** A request as it is stored, or would be. */
export type Asked = PeriodColumns & { id: string };

type Other = StandingClaim & { row: RequestRow };

function hoursInTheirDay(
  timeline: Timeline,
  claim: Claim,
): Pick<StandingClaim, 'worked' | 'besideHalf'> {
  const hours = claimedSpan(claim);
  if (!hours) return {};
  const { shift } = timeline.planOn(claim.from);
  const { firstIn: start, lastOut: end } = dayOn(timeline, claim.from);
  return {
    worked:
      start !== null && end !== null && spansOverlap({ start, end }, hours),
    ...(shift && {
      besideHalf: hours.start < shift.start ? 'first' : 'second',
    }),
  };
}

function othersBeside(
  dossier: Dossier,
  person: Person,
  { id, type }: Asked,
): Other[] {
  return dossier
    .standingOf(person)
    .filter(row => row.id !== id)
    .map(row => {
      const claim = claimOf(row);
      const hours =
        REQUEST_RULES[type].takesOver &&
        hoursInTheirDay(dossier.timelineOf(person), claim);
      return { ...claim, ...hours, row, approved: row.status === 'approved' };
    });
}

/** The requests that give way to this one. */
export function takenOverBy(
  dossier: Dossier,
  person: Person,
  asked: Asked,
): RequestRow[] {
  if (!REQUEST_RULES[asked.type].takesOver) return [];
  return othersBeside(dossier, person, asked)
    .filter(other => takesOver(claimOf(asked), other))
    .map(({ row }) => row);
}

/** The working days that a request asks for. A withdrawal gives back only those that its leave still takes. */
export function datesAskedFor(
  dossier: Dossier,
  person: Person,
  asked: Asked,
): DateCost[] {
  const { type, withdrawsType, withdrawsId } = asked;
  const claim = claimOf(asked);
  if (withdrawsType && isLeave(withdrawsType))
    return datesIn(claim).flatMap(date =>
      dayOn(dossier.timelineOf(person), date)
        .leave.filter(({ requestId }) => requestId === withdrawsId)
        .map(({ days }) => ({ date, days })),
    );
  return REQUEST_RULES[withdrawsType ?? type].sends === 'dates'
    ? workingDaysOf(dossier.ledgerOf(person).schedule, claim)
    : [];
}

export function daysAskedFor(
  dossier: Dossier,
  person: Person,
  asked: Asked,
): number {
  return sumDays(datesAskedFor(dossier, person, asked));
}

/** The balances that annual leave draws on, without the request itself among the pending ones. */
export async function balancesFor(
  dossier: Dossier,
  person: Person,
  asked: Asked,
): Promise<LeaveBalance[]> {
  if (!drawsOnBalance(asked.withdrawsType ?? asked.type)) return [];
  const owner = dossier.ledgerOf(person);
  const balances: LeaveBalance[] = [];
  for (const year of yearsIn(claimOf(asked)))
    balances.push(
      LeaveBalance.parse(await balanceOf(dossier.db, owner, year, asked.id)),
    );
  return balances;
}

const kindOf = (dossier: Dossier, asked: Asked): LeaveKind | undefined =>
  isLeave(asked.type) ? dossier.kind(asked.kindId) : undefined;

/**
 * Refuses a request that breaks a rule. When it is sent it must fit beside the
 * pending ones. At its final approval only the approved ones count: if a balance has
 * shrunk, the first to be approved gets what is left.
 */
export async function assess(
  dossier: Dossier,
  person: Person,
  asked: Asked,
  stage: 'sending' | 'approving',
): Promise<void> {
  const claim = claimOf(asked);
  dossier.company.assertOpen(claim);
  const sending = stage === 'sending';
  const kind = kindOf(dossier, asked);
  if (sending && isLeave(asked.type) && asked.kindId && !kind?.active)
    throw new Refusal(requestRefusals.unknown_kind, {}, { field: 'kindId' });
  if (covers(asked, 'shifts')) assertSwappable(dossier, person, asked);

  // Leave that is put back lies under the sickness that had taken its dates.
  const liesUnder = (other: Claim): boolean =>
    isLeave(claim.type) && takesOver(other, { ...claim, approved: true });
  const timeline = dossier.timelineOf(person);
  const refusal = claimRefusal(claim, {
    now: dossier.now,
    schedule: timeline.facts.schedule,
    plans: timeline,
    kind,
    beyondRoster: dossier.isBeyondRoster(person, claim.to),
    day: covers(claim, 'punches') ? dayOn(timeline, claim.from) : undefined,
    others: othersBeside(dossier, person, asked).filter(
      other => sending || (other.approved && !liesUnder(other)),
    ),
  });
  if (refusal)
    throw new Refusal(requestRefusals[refusal.reason], refusal.values);

  if (!drawsOnBalance(asked.type)) return;
  const owner = dossier.ledgerOf(person);
  const costs = [...dossier.unsavedOf(person), asked]
    .filter(({ type }) => drawsOnBalance(type))
    .flatMap(each => leaveCosts(owner.schedule, claimOf(each)));
  await assertLeaveFits(
    dossier.db,
    owner,
    { id: asked.id, costs },
    { besidePending: sending },
  );
}

/** The refusal that a request meets if it comes with no attachment. */
export function attachmentDemand(
  dossier: Dossier,
  person: Person,
  asked: Asked,
): Refusal | undefined {
  const kind = kindOf(dossier, asked);
  if (!needsAttachment(asked.type, Infinity, kind)) return undefined;
  const days = daysInARow(
    dossier.ledgerOf(person).schedule,
    claimOf(asked),
    othersBeside(dossier, person, asked),
  );
  if (!needsAttachment(asked.type, days, kind)) return undefined;
  const alone = daysAskedFor(dossier, person, asked);
  const reason = kind
    ? 'kind_needs_attachment'
    : needsAttachment(asked.type, alone)
      ? 'attachment_required'
      : 'sick_days_in_a_row';
  return new Refusal(
    requestRefusals[reason],
    { days },
    { field: 'attachmentRef' },
  );
}
