import type { ChainLevel, DecisionFields } from '@attendance/contract';
import {
  approves,
  covers,
  stepsAhead,
  toIso,
  type ChainProgress,
  type ChainStep,
  type Instant,
  type Organisation,
  type StepsAhead,
  type Zone,
} from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { activeHrIds } from '../../organisation/people/queries';
import { orNotFound } from '../../platform/refusal';
import { loadPeople, type Person } from '../../organisation/people/person';
import type { DeputyRow } from './deputy-queries';
import { approversOnLeave, deputiesAround, standsInNow } from './stand-ins';
import { zoneOn } from '../../days/leave/claims';
import type { NewRow } from '../../platform/schema/tables';
import { approvalsOf, type ApprovalRow, type RequestRow } from './queries';
import { type User, may } from '../../organisation/permissions/permissions';

export type Chained = Pick<
  RequestRow,
  | 'id'
  | 'employeeId'
  | 'revision'
  | 'reassigned'
  | 'revokedBy'
  | 'colleagueId'
  | 'enteredBy'
>;

/** The owner, their manager and that manager's own. */
const GENERATIONS = 3;

/** The decisions of some requests, and as much of today's organisation as their chains need. */
export class Chains {
  readonly organisation: Organisation;

  private constructor(
    readonly company: Company,
    private readonly people: Map<string, Person>,
    private readonly approvals: Map<string, ApprovalRow[]>,
    hrIds: string[],
    deputies: Map<string, DeputyRow[]>,
    onLeave: Set<string>,
  ) {
    this.organisation = {
      approvalLevels: company.settings.approvalLevels,
      hrIds,
      member(id) {
        const person = people.get(id);
        return (
          person && {
            id,
            role: person.role,
            managerId: person.managerId,
            active: person.status === 'active',
            onLeave: onLeave.has(id),
          }
        );
      },
      deputiesOf: id => [
        ...new Set(deputies.get(id)?.map(row => row.deputyId)),
      ],
    };
  }

  static async load(
    db: Db,
    company: Company,
    rows: readonly Chained[],
    now: Instant,
  ): Promise<Chains> {
    const companyId = company.id;
    const approvals: ApprovalRow[] = [];
    for (const chunk of chunksOf(rows)) {
      approvals.push(
        ...(await approvalsOf(db, {
          companyId,
          ids: chunk.map(row => row.id),
        })),
      );
    }
    const hrIds = await activeHrIds(db, companyId);
    const deputies = await deputiesAround(db, company, now);
    const people = new Map<string, Person>();
    const load = async (ids: (string | null | undefined)[]): Promise<void> => {
      const unknown = ids.filter((id): id is string => !!id && !people.has(id));
      for (const person of await loadPeople(db, companyId, unknown))
        people.set(person.id, person);
    };

    let line: (string | null | undefined)[] = rows.map(row => row.employeeId);
    for (let generation = 0; generation < GENERATIONS; generation++) {
      await load(line);
      line = line.map(id => people.get(id ?? '')?.managerId);
    }
    await load([
      ...hrIds,
      ...rows.flatMap(row => [
        row.revokedBy,
        row.enteredBy,
        row.colleagueId,
        ...Object.values(reassignedIn(row)),
      ]),
      ...approvals.flatMap(approval => [
        approval.approverId,
        approval.onBehalfOf,
      ]),
    ]);
    const relevant = deputies.filter(row => people.has(row.approverId));
    await load(relevant.map(row => row.deputyId));
    const inForce = relevant.filter(row =>
      standsInNow(company, row, orNotFound(people.get(row.deputyId)), now),
    );
    return new Chains(
      company,
      people,
      groupBy(approvals, row => row.requestId),
      hrIds,
      groupBy(inForce, row => row.approverId),
      await approversOnLeave(db, company, people, now),
    );
  }

  person(id: string): Person {
    return orNotFound(this.people.get(id));
  }

  /** The zone of the branch where a request's owner works on its first date. */
  zoneOf({ employeeId, fromDate }: RequestRow): Zone {
    const { company } = this;
    return zoneOn({ company, person: this.person(employeeId) }, fromDate);
  }

  /** Every decision on a request, in order, those before an edit included. */
  decisionsOn({ id }: Chained): ApprovalRow[] {
    return this.approvals.get(id) ?? [];
  }

  progressOf(row: Chained): ChainProgress {
    return {
      ownerId: row.employeeId,
      colleagueId: row.colleagueId,
      decided: this.decisionsOn(row).filter(
        ({ revision }) => revision === row.revision,
      ),
      reassigned: reassignedIn(row),
    };
  }

  stepsAhead(row: Chained): StepsAhead {
    return stepsAhead(this.organisation, this.progressOf(row));
  }

  /** Those who entered or decided a request as it now stands, or are to decide it. An edit leaves the earlier ones behind. */
  membersOf(row: RequestRow): (string | null)[] {
    return [
      row.enteredBy,
      ...this.decisionsOn(row)
        .filter(({ revision }) => revision === row.revision)
        .flatMap(({ approverId, onBehalfOf }) => [approverId, onBehalfOf]),
      ...(row.status === 'pending'
        ? this.stepsAhead(row).flatMap(step => step.deciderIds)
        : [row.endedWith]),
    ];
  }

  /** The owner, the chain and HR get the whole. A swap's colleague gets the outline, and so does a manager, of the days that a report is away. */
  shownTo(user: User, row: RequestRow): 'whole' | 'outline' | undefined {
    const owner = this.person(row.employeeId);
    if (may(user, 'request.read', owner)) return 'whole';
    if (user.id === row.colleagueId) return 'outline';
    if (approves(user) && this.membersOf(row).includes(user.id)) return 'whole';
    const onCalendar =
      covers(row, 'days off', 'days elsewhere') &&
      ['pending', 'approved'].includes(row.status);
    return onCalendar && may(user, 'attendance.read', owner)
      ? 'outline'
      : undefined;
  }

  /** Beside the owner: whoever entered it, and HR where a colleague's silence would hold up the month. */
  mayCancel(user: User, row: RequestRow): boolean {
    const owner = this.person(row.employeeId);
    return (
      user.id === owner.id ||
      (user.id === row.enteredBy && may(user, 'request.enter', owner)) ||
      (row.waitingSeat === 'colleague' && may(user, 'request.oversee', owner))
    );
  }

  decidedLevel({
    id,
    requestId,
    level,
    seat,
    approverId,
    onBehalfOf,
    decision,
    comment,
    at,
  }: ApprovalRow): ChainLevel {
    return {
      id: String(id),
      requestId,
      level,
      seat,
      approverId,
      approverName: this.nameOf(approverId),
      deputyNames: [],
      onBehalfOfName: this.nameOf(onBehalfOf),
      decision,
      comment,
      at: toIso(at),
    };
  }

  openLevel({ level, seat, approverId, deciderIds }: ChainStep): ChainLevel {
    const deputyIds = approverId
      ? deciderIds.filter(id => id !== approverId)
      : [];
    return {
      level,
      seat,
      approverId,
      approverName: this.nameOf(approverId),
      deputyNames: deputyIds.map(id => this.person(id).fullName),
      onBehalfOfName: null,
      decision: null,
      comment: null,
      at: null,
    };
  }

  nameOf(id: string | null): string | null {
    return id && this.person(id).fullName;
  }
}

export function approvalOf(
  row: RequestRow,
  { level, seat, approverId }: ChainStep,
  decider: User,
  { decision, comment = null }: DecisionFields,
  at: Instant,
): NewRow<'approvals'> {
  return {
    companyId: row.companyId,
    requestId: row.id,
    revision: row.revision,
    level,
    seat,
    approverId: decider.id,
    onBehalfOf: approverId === decider.id ? null : approverId,
    decision,
    comment,
    decidedTerms: null,
    at,
  };
}

function reassignedIn({ reassigned }: Chained): ChainProgress['reassigned'] {
  return reassigned
    ? (JSON.parse(reassigned) as ChainProgress['reassigned'])
    : {};
}
