import type { ChainLevel } from '@attendance/contract';
import {
  dateAt,
  inRange,
  stepsAhead,
  toIso,
  widen,
  type ChainProgress,
  type ChainStep,
  type Instant,
  type Organisation,
  type StepsAhead,
} from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { activeHrIds } from '../../organisation/people/queries';
import { orNotFound } from '../../platform/refusal';
import { loadPeople, type Person } from '../../organisation/people/person';
import { deputiesIn, type DeputyRow } from './deputy-queries';
import { approvalsOf, type ApprovalRow, type RequestRow } from './queries';
import { type User, may } from '../../organisation/permissions/permissions';

export type Chained = Pick<
  RequestRow,
  'id' | 'employeeId' | 'revision' | 'reassigned' | 'revokedBy'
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
    );
  }

  person(id: string): Person {
    return orNotFound(this.people.get(id));
  }

  /** Every decision on a request, in order, those before an edit included. */
  decisionsOn({ id }: Chained): ApprovalRow[] {
    return this.approvals.get(id) ?? [];
  }

  progressOf(row: Chained): ChainProgress {
    return {
      ownerId: row.employeeId,
      decided: this.decisionsOn(row).filter(
        ({ revision }) => revision === row.revision,
      ),
      reassigned: reassignedIn(row),
    };
  }

  stepsAhead(row: Chained): StepsAhead {
    return stepsAhead(this.organisation, this.progressOf(row));
  }

  /** Those who have decided a request, or are to. They may read it, beside its owner and HR. */
  membersOf(row: RequestRow): (string | null)[] {
    return [
      ...this.decisionsOn(row).flatMap(({ approverId, onBehalfOf }) => [
        approverId,
        onBehalfOf,
      ]),
      ...(row.status === 'pending'
        ? this.stepsAhead(row).flatMap(step => step.deciderIds)
        : [row.endedWith]),
    ];
  }

  mayRead(caller: User, row: RequestRow): boolean {
    return (
      may(caller, 'request.read', { id: row.employeeId }) ||
      this.membersOf(row).includes(caller.id)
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

  private nameOf(id: string | null): string | null {
    return id && this.person(id).fullName;
  }
}

function reassignedIn({ reassigned }: Chained): ChainProgress['reassigned'] {
  return reassigned
    ? (JSON.parse(reassigned) as ChainProgress['reassigned'])
    : {};
}

/** The deputies who may be standing in now, in one zone or another. */
export function deputiesAround(
  db: Db,
  company: Company,
  now: Instant,
): Promise<DeputyRow[]> {
  const today = company.today(now);
  return deputiesIn(db, {
    companyId: company.id,
    ...widen({ from: today, to: today }, 1),
  });
}

/** A deputy's dates are those of their own branch. */
export function standsInNow(
  company: Company,
  row: DeputyRow,
  deputy: Person,
  now: Instant,
): boolean {
  return inRange(dateAt(now, company.zoneOf(deputy.branchId)), {
    from: row.fromDate,
    to: row.toDate,
  });
}
