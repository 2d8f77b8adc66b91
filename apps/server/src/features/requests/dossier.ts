import type { LeaveKind, RequestPeriod } from '@attendance/contract';
import {
  addDays,
  covers,
  dateAt,
  drawsOnBalance,
  isLeave,
  sends,
  spanOf,
  valueOn,
  weekAround,
  widen,
  type DateRange,
  type Instant,
  type LocalDate,
  type Timeline,
} from '@attendance/rules';
import { claimOf } from '../../days/leave/claims';
import { requestsWithIds, standingRequestsOf } from '../../days/leave/queries';
import { loadLedgers, timelineOf, type Ledger } from '../../days/ledger';
import type { Company } from '../../organisation/company/company';
import { loadPeople, type Person } from '../../organisation/people/person';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import { leaveKinds } from './kinds';
import { rostersSince, type RequestRow, type RosterReach } from './queries';

/** Hours can run into the work dates on either side of their own. */
const NEIGHBOUR_DAYS = 2;
/** More than the longest run of days off that could lie between two requests in a row. */
const LONGEST_BREAK_DAYS = 21;
const RECENT_ROSTER_DAYS = 31;
/** Someone with a default shift and fewer assignments than this only has exceptions to it. */
const ROSTER_WEEK = 5;

export interface Wish {
  person: Person;
  period: RequestPeriod;
}

interface Contents {
  kinds: LeaveKind[];
  ledgers: Map<string, Ledger>;
  standing: Map<string, RequestRow[]>;
  named: RequestRow[];
  rosters: RosterReach[];
}

const spanOfAll = (ranges: readonly DateRange[]): DateRange =>
  spanOf(ranges.flatMap(({ from, to }) => [from, to]));

/** The dates that bear on a period: for hours, the week in which they may count. A withdrawal's are those of the request that it names. */
function datesAround(period: RequestPeriod): DateRange | undefined {
  if (sends(period, 'request')) return undefined;
  if (sends(period, 'dates')) return { from: period.start, to: period.end };
  if (sends(period, 'hours')) {
    const date = dateAt(Date.parse(period.start), 'Asia/Makassar');
    return spanOfAll([-1, 1].map(days => weekAround(addDays(date, days))));
  }
  return sends(period, 'colleague')
    ? spanOf([period.workDate, period.colleagueDate ?? period.workDate])
    : spanOf([period.workDate]);
}

/** What is on file that bears on some requests, read in a fixed number of queries. */
export class Dossier {
  private readonly unsaved: RequestRow[] = [];
  private readonly timelines = new Map<string, Timeline>();

  private constructor(
    readonly db: Db,
    readonly company: Company,
    readonly now: Instant,
    private readonly contents: Contents,
  ) {}

  static async load(
    db: Db,
    company: Company,
    wishes: readonly Wish[],
    now: Instant,
  ): Promise<Dossier> {
    const companyId = company.id;
    const periods = wishes.map(({ period }) => period);
    const namedIds = periods.flatMap(period =>
      sends(period, 'request') ? period.requestId : [],
    );
    const named =
      namedIds.length > 0
        ? await requestsWithIds(db, { companyId, ids: namedIds })
        : [];
    const ranges = [
      ...periods.flatMap(period => datesAround(period) ?? []),
      ...named.map(claimOf),
    ];
    const dates = spanOfAll([orNotFound(ranges[0]), ...ranges]);
    const colleagues = await loadPeople(
      db,
      companyId,
      periods.flatMap(period =>
        sends(period, 'colleague') ? period.colleagueId : [],
      ),
    );
    const people = new Map(
      [...colleagues, ...wishes.map(({ person }) => person)].map(person => [
        person.id,
        person,
      ]),
    );
    const whose = { companyId, ids: [...people.keys()] };

    // Sick notes and the kinds' limits count the leave that adjoins, too.
    const limited = periods.filter(
      ({ type }) => isLeave(type) && !drawsOnBalance(type),
    );
    const kinds = limited.length > 0 ? await leaveKinds(db, companyId) : [];
    const reach =
      limited.length > 0
        ? LONGEST_BREAK_DAYS +
          2 * Math.max(...kinds.map(kind => kind.maxDays ?? 0))
        : NEIGHBOUR_DAYS;
    const standing = await standingRequestsOf(db, {
      ...whose,
      ...widen(dates, reach),
    });
    const alike = standing.filter(row =>
      limited.some(({ type }) => type === row.type),
    );
    const ledgers = await loadLedgers(
      db,
      company,
      [...people.values()],
      spanOfAll([dates, ...alike.map(claimOf)]),
    );
    const rosters = periods.some(period =>
      covers(period, 'days off', 'shift hours'),
    )
      ? await rostersSince(db, {
          ...whose,
          from: addDays(company.today(now), -RECENT_ROSTER_DAYS),
        })
      : [];
    return new Dossier(db, company, now, {
      kinds,
      named,
      rosters,
      ledgers: new Map(ledgers.map(ledger => [ledger.person.id, ledger])),
      standing: groupBy(standing, row => row.employeeId),
    });
  }

  /** Of one who asks, or of a colleague whom they name. */
  ledgerOf({ id }: { id: string }): Ledger {
    return orNotFound(this.contents.ledgers.get(id));
  }

  timelineOf(person: Person): Timeline {
    const timeline =
      this.timelines.get(person.id) ??
      timelineOf(this.ledgerOf(person), this.now);
    this.timelines.set(person.id, timeline);
    return timeline;
  }

  /** A person's pending and approved requests around the dates. */
  standingOf(person: Person): RequestRow[] {
    const stored = this.contents.standing.get(person.id) ?? [];
    return [...stored, ...this.unsavedOf(person)];
  }

  /** Lets the checks that follow see a request that is not stored yet. */
  add(row: RequestRow): void {
    this.unsaved.push(row);
  }

  unsavedOf({ id }: Person): RequestRow[] {
    return this.unsaved.filter(row => row.employeeId === id);
  }

  /** The request that a withdrawal names. */
  namedRequest(id: string): RequestRow {
    return orNotFound(this.contents.named.find(row => row.id === id));
  }

  kind(id: string | null): LeaveKind | undefined {
    return this.contents.kinds.find(kind => kind.id === id);
  }

  /** Whether someone works by a roster that does not reach a coming date yet. */
  isBeyondRoster(person: Person, date: LocalDate): boolean {
    const roster = this.contents.rosters.find(
      ({ employeeId }) => employeeId === person.id,
    );
    return (
      roster !== undefined &&
      date > roster.lastDate &&
      date > this.company.today(this.now) &&
      (valueOn(person.terms, date).defaultShiftId === null ||
        roster.dates >= ROSTER_WEEK)
    );
  }
}
