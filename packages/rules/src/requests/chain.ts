/** The places in a chain: the direct manager, their manager, and HR. */
export const SEATS = ['manager', 'senior', 'hr'] as const;
export type Seat = (typeof SEATS)[number];

export interface OrgMember {
  id: string;
  role: 'employee' | 'approver' | 'hr';
  active: boolean;
  managerId: string | null;
}

/** The company as it is today. */
export interface Organisation {
  approvalLevels: number;
  /** The active HR users. */
  hrIds: readonly string[];
  member(id: string): OrgMember | undefined;
  deputiesOf(approverId: string): readonly string[];
}

/** How far a pending request has come since it was last edited. */
export interface ChainProgress {
  ownerId: string;
  decided: readonly { seat: Seat; approverId: string }[];
  /** The seats that HR has handed to someone else. */
  reassigned: Partial<Record<Seat, string>>;
}

export interface ChainStep {
  level: number;
  seat: Seat;
  /** Null when the level is open to any HR user. */
  approverId: string | null;
  /** Everyone who may decide it, deputies included. With nobody, the request is stuck. */
  deciderIds: string[];
}

export type StepsAhead = [waiting: ChainStep, ...later: ChainStep[]];

/**
 * The levels still to be decided, from today's organisation. Approval of the
 * only one left approves the request.
 */
export function stepsAhead(
  organisation: Organisation,
  progress: ChainProgress,
): StepsAhead {
  const isFree = (id: string): boolean => mayStand(organisation, progress, id);
  const isFreeApprover = (id: string): boolean =>
    isFree(id) && organisation.member(id)?.role === 'approver';
  const holderOf = (seat: Seat, usual: string | null): string | null => {
    const chosen = progress.reassigned[seat];
    return chosen && isFree(chosen) ? chosen : usual;
  };
  const steps: ChainStep[] = [];
  const step = (seat: Seat, approverId: string | null): ChainStep => ({
    level: progress.decided.length + steps.length + 1,
    seat,
    approverId,
    deciderIds: approverId
      ? [
          approverId,
          ...organisation.deputiesOf(approverId).filter(isFreeApprover),
        ]
      : organisation.hrIds.filter(isFree),
  });

  const soleHr = isSoleHr(organisation, progress.ownerId);
  const managerLevels = organisation.approvalLevels - 1;
  const passed = progress.decided.map(({ seat }) => SEATS.indexOf(seat));
  let above: string | null = progress.ownerId;
  for (const seat of SEATS.slice(0, Math.max(managerLevels, soleHr ? 1 : 0))) {
    above = (above && organisation.member(above)?.managerId) ?? null;
    const holder = holderOf(seat, above);
    if (SEATS.indexOf(seat) <= Math.max(...passed)) continue;
    // An HR user stands once, at the end, and so never takes a manager's seat.
    if (!holder || !isFreeApprover(holder)) continue;
    if (steps.some(earlier => earlier.approverId === holder)) continue;
    if (soleHr) return [step(seat, holder)];
    steps.push(step(seat, holder));
  }

  const chosen = holderOf('hr', null);
  const last =
    chosen && mayTakeSeat(organisation, progress, 'hr', chosen)
      ? step('hr', chosen)
      : step('hr', null);
  // A manager's deputy does not inherit HR's seat.
  if (last.approverId) last.deciderIds = [last.approverId];
  const [first, ...rest] = steps;
  return first ? [first, ...rest, last] : [last];
}

/** Whether HR may hand a seat to someone. The last one leaves HR only when no HR user can decide it. */
export function mayTakeSeat(
  organisation: Organisation,
  progress: ChainProgress,
  seat: Seat,
  id: string,
): boolean {
  const freeHr = organisation.hrIds.filter(hrId =>
    mayStand(organisation, progress, hrId),
  );
  return (
    mayStand(organisation, progress, id) &&
    (seat !== 'hr' || freeHr.length === 0 || freeHr.includes(id))
  );
}

export function isSoleHr({ hrIds }: Organisation, id: string): boolean {
  return hrIds.length === 1 && hrIds[0] === id;
}

/** Nobody decides their own request, and nobody decides twice. */
function mayStand(
  organisation: Organisation,
  { ownerId, decided }: ChainProgress,
  id: string,
): boolean {
  const member = organisation.member(id);
  return (
    member !== undefined &&
    member.active &&
    member.role !== 'employee' &&
    id !== ownerId &&
    !decided.some(decision => decision.approverId === id)
  );
}
