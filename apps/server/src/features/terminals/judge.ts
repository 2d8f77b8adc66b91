import {
  addDays,
  holdFor,
  spanOf,
  employmentOn,
  type Hold,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { loadLedgers, timelineOf, type Ledger } from '../../days/ledger';
import { PEOPLE_PER_BATCH, type UnplacedPunch } from '../../days/recount';
import type { Person } from '../../organisation/people/person';
import type { PinHolder, PinBook } from './pin-book';
import type { TerminalRow } from './queries';
import { dateOf } from './readers/steps';
import type { NewScan } from './scan-queries';
import type { Site } from './site';

export interface Verdicts {
  /** The scans, each now with a hold or the id of its punch. */
  scans: NewScan[];
  additions: { ledger: Ledger; punches: UnplacedPunch[] }[];
}

interface Candidate {
  scan: NewScan;
  person: Person;
  punch: UnplacedPunch;
  holdOn(date: LocalDate): Hold | null;
  /** It lies beside a closed month, the start date, a move or a last day, so its work date decides. */
  borderline: boolean;
}

export function firstDateFor(
  company: Company,
  { startsOn }: TerminalRow,
): LocalDate {
  return startsOn && startsOn > company.startsOn ? startsOn : company.startsOn;
}

function holdOf(
  { company, terminal }: Site,
  scan: NewScan,
  owner: PinHolder,
  date: LocalDate,
): Hold | null {
  return holdFor({
    fromUntrustedAddress: scan.address !== null,
    ahead: scan.ahead === 1,
    date,
    owner: typeof owner === 'string' ? owner : employmentOn(owner, date),
    startsOn: firstDateFor(company, terminal),
    monthLocked: company.lockOn(date) !== undefined,
  });
}

/** Makes version 7 UUIDs that sort together. Random ids would rewrite a page of the punches' index for each scan. */
function neighbouringIds(): () => string {
  const time = Date.now().toString(16).padStart(12, '0');
  const start = `${time.slice(0, 8)}-${time.slice(8)}-7`;
  return () => start + randomUUID().slice(15);
}

function toPunch(
  company: Company,
  scan: NewScan,
  person: Person,
  id: string,
): UnplacedPunch {
  return {
    id,
    companyId: company.id,
    employeeId: person.id,
    branchId: scan.branchId,
    type: 'in',
    at: scan.at,
    deviceTime: scan.at,
    serverTime: scan.receivedAt,
    lat: null,
    lng: null,
    accuracyM: null,
    distanceM: null,
    deviceTz: company.zoneOf(scan.branchId),
    method: 'terminal',
    selfieRef: null,
    fieldDuty: 0,
    note: null,
    mockDetected: 0,
    status: 'valid',
    flags: null,
    source: 'terminal',
    deviceId: scan.terminalId,
    reviewedAt: null,
    reviewReason: null,
    ...(scan.selfie && (JSON.parse(scan.selfie) as Partial<UnplacedPunch>)),
  };
}

/** The work date that each punch would take among the person's others. */
function workDatesOf(
  ledger: Ledger,
  punches: UnplacedPunch[],
  now: Instant,
): Map<string | null, LocalDate> {
  const unplaced = punches.map(punch => ({
    ...punch,
    workDate: '',
    merged: 0 as const,
  }));
  const { marks } = timelineOf(
    { ...ledger, punches: [...ledger.punches, ...unplaced] },
    now,
  );
  return new Map(marks.map(mark => [mark.punchId, mark.date]));
}

function judgeOwn(
  ledger: Ledger,
  candidates: Candidate[],
  now: Instant,
  verdicts: Verdicts,
): void {
  const workDates = candidates.some(candidate => candidate.borderline)
    ? workDatesOf(
        ledger,
        candidates.map(candidate => candidate.punch),
        now,
      )
    : undefined;
  const punches: UnplacedPunch[] = [];
  for (const { scan, person, punch, holdOn } of candidates) {
    const hold = workDates
      ? holdOn(workDates.get(punch.id) ?? dateOf(scan))
      : null;
    if (!hold) punches.push(punch);
    verdicts.scans.push({
      ...scan,
      hold,
      employeeId: hold === 'unknown_pin' ? null : person.id,
      punchId: hold ? null : punch.id,
    });
  }
  if (punches.length > 0) verdicts.additions.push({ ledger, punches });
}

/** Decides which scans become punches and why the rest are held. It writes nothing. */
export async function judge(
  db: Db,
  site: Site,
  book: PinBook,
  scans: readonly NewScan[],
): Promise<Verdicts> {
  const { company, now } = site;
  const verdicts: Verdicts = { scans: [], additions: [] };
  const candidates: Candidate[] = [];
  const newId = neighbouringIds();
  for (const scan of scans) {
    const date = dateOf(scan);
    const thatDay = book.ownerOf(scan);
    // A last night at a branch ends on a date when the number no longer matches there.
    const owner =
      thatDay === 'unknown' ? book.ownerOf(scan, addDays(date, -1)) : thatDay;
    const holdOn = (day: LocalDate): Hold | null =>
      holdOf(site, scan, day < date ? owner : thatDay, day);
    const hold = holdOn(date);
    const person = typeof owner === 'object' ? owner : undefined;
    const borderline = [-1, 1].some(
      days => holdOn(addDays(date, days)) !== hold,
    );
    if (person && (borderline || !hold)) {
      const punch = toPunch(company, scan, person, newId());
      candidates.push({ scan, person, punch, holdOn, borderline });
    } else
      verdicts.scans.push({
        ...scan,
        hold,
        employeeId: person?.id ?? null,
        punchId: null,
      });
  }
  const byPerson = groupBy(candidates, candidate => candidate.person);
  for (const batch of chunksOf([...byPerson], PEOPLE_PER_BATCH)) {
    const dates = batch.flatMap(([, own]) =>
      own.map(({ scan }) => dateOf(scan)),
    );
    const people = batch.map(([person]) => person);
    for (const ledger of await loadLedgers(
      db,
      company,
      people,
      spanOf(dates),
    )) {
      judgeOwn(ledger, byPerson.get(ledger.person) ?? [], now, verdicts);
    }
  }
  return verdicts;
}
