/** The places in a chain: the direct manager, their manager, HR, and the other side of a swap. */
export const SEATS = ['manager', 'senior', 'hr', 'colleague'] as const;
export type Seat = (typeof SEATS)[number];

export interface OrgMember {
  id: string;
  role: 'employee' | 'approver' | 'hr';
  active: boolean;
  /** On approved leave for the whole of today. */
  onLeave?: boolean;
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
  /** The other side of a swap. */
  colleagueId?: string | null;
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

type Place = Omit<ChainStep, 'level'>;

/**
 * The levels still to be decided, from today's organisation. Approval of the
 * only one left approves the request.
 */
export function stepsAhead(
  organisation: Organisation,
  progress: ChainProgress,
): StepsAhead {
  const { colleagueId, decided } = progress;
  const [first = hrPlace(organisation, progress), ...rest] = colleagueId
    ? swapPlaces(organisation, progress, colleagueId)
    : usualPlaces(organisation, progress);
  const level = decided.length + 1;
  return [
    { ...first, level },
    ...rest.map((place, index) => ({ ...place, level: level + index + 1 })),
  ];
}

function usualPlaces(
  organisation: Organisation,
  progress: ChainProgress,
): Place[] {
  const soleHr = isSoleHr(organisation, progress.ownerId);
  const managerLevels = organisation.approvalLevels - 1;
  const passed = progress.decided.map(({ seat }) => SEATS.indexOf(seat));
  const managers: Place[] = [];
  let above: string | null = progress.ownerId;
  for (const seat of SEATS.slice(0, Math.max(managerLevels, soleHr ? 1 : 0))) {
    above = (above && organisation.member(above)?.managerId) ?? null;
    if (SEATS.indexOf(seat) <= Math.max(...passed)) continue;
    const place = managerPlace(organisation, progress, seat, above);
    if (place && !managers.some(each => each.approverId === place.approverId))
      managers.push(place);
  }
  const staffed = managers.filter(place => isStaffed(organisation, place));
  // A sole HR's request has nowhere further to go, so it waits even for a manager on leave.
  const last = soleHr && (staffed[0] ?? managers[0]);
  return last ? [last] : [...staffed, hrPlace(organisation, progress)];
}

/** The colleague agrees, and their common manager approves, or else HR. */
function swapPlaces(
  organisation: Organisation,
  progress: ChainProgress,
  colleagueId: string,
): Place[] {
  const [own, theirs] = [progress.ownerId, colleagueId].map(
    id => organisation.member(id)?.managerId,
  );
  const common = own === theirs ? (own ?? null) : null;
  const manager = managerPlace(organisation, progress, 'manager', common);
  const seats = progress.decided.map(({ seat }) => seat);
  const places: Place[] = [];
  if (!seats.includes('colleague'))
    places.push({
      seat: 'colleague',
      approverId: colleagueId,
      deciderIds: organisation.member(colleagueId)?.active ? [colleagueId] : [],
    });
  if (seats.every(seat => seat === 'colleague'))
    places.push(
      manager && isStaffed(organisation, manager)
        ? manager
        : hrPlace(organisation, progress),
    );
  return places;
}

function managerPlace(
  organisation: Organisation,
  progress: ChainProgress,
  seat: Seat,
  usualId: string | null,
): Place | undefined {
  // An HR user stands once, at the end, and so never takes a manager's seat.
  const isFreeApprover = (id: string): boolean =>
    mayStand(organisation, progress, id) &&
    organisation.member(id)?.role === 'approver';
  const chosen = progress.reassigned[seat];
  const approverId =
    chosen && mayStand(organisation, progress, chosen) ? chosen : usualId;
  if (!approverId || !isFreeApprover(approverId)) return undefined;
  const deputyIds = organisation.deputiesOf(approverId).filter(isFreeApprover);
  return { seat, approverId, deciderIds: [approverId, ...deputyIds] };
}

/** A manager's deputy does not inherit HR's seat. */
function hrPlace(organisation: Organisation, progress: ChainProgress): Place {
  const chosen = progress.reassigned.hr;
  return chosen && mayTakeSeat(organisation, progress, 'hr', chosen)
    ? { seat: 'hr', approverId: chosen, deciderIds: [chosen] }
    : {
        seat: 'hr',
        approverId: null,
        deciderIds: freeHrIds(organisation, progress),
      };
}

/** A request does not wait for people who are all on leave. */
function isStaffed(organisation: Organisation, place: Place): boolean {
  return place.deciderIds.some(id => !organisation.member(id)?.onLeave);
}

function freeHrIds(
  organisation: Organisation,
  progress: ChainProgress,
): string[] {
  return organisation.hrIds.filter(id => mayStand(organisation, progress, id));
}

/** Whether HR may hand a seat to someone. The last one leaves HR only when no HR user can decide it. */
export function mayTakeSeat(
  organisation: Organisation,
  progress: ChainProgress,
  seat: Seat,
  id: string,
): boolean {
  const freeHr = freeHrIds(organisation, progress);
  return (
    seat !== 'colleague' &&
    mayStand(organisation, progress, id) &&
    !organisation.member(id)?.onLeave &&
    (seat !== 'hr' || freeHr.length === 0 || freeHr.includes(id))
  );
}

export function isSoleHr({ hrIds }: Organisation, id: string): boolean {
  return hrIds.length === 1 && hrIds[0] === id;
}

export function approves({ role }: Pick<OrgMember, 'role'>): boolean {
  return role !== 'employee';
}

/** Nobody approves their own request or their own swap, and nobody decides twice. */
function mayStand(
  organisation: Organisation,
  { ownerId, colleagueId, decided }: ChainProgress,
  id: string,
): boolean {
  const member = organisation.member(id);
  return (
    member !== undefined &&
    member.active &&
    approves(member) &&
    id !== ownerId &&
    id !== colleagueId &&
    !decided.some(decision => decision.approverId === id)
  );
}
