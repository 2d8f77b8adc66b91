import {
  commonRefusals,
  reviewRefusals,
  type AuditAction,
  type NoticeCode,
  type Punch,
  type RefusalKind,
  type Review,
  type ReviewOutcome,
} from '@attendance/contract';
import {
  formatInstant,
  hintCombinations,
  spanOf,
  type DateRange,
  type Instant,
} from '@attendance/rules';
import type { Caller } from '../../../organisation/accounts/callers';
import { audit, type Author } from '../../../organisation/audit/audit';
import {
  loadCompany,
  type Company,
} from '../../../organisation/company/company';
import type { Db } from '../../../platform/database/database';
import { groupBy } from '../../../platform/database/prepared';
import { recount } from '../../../days/recount';
import {
  notify,
  publishAll,
  watchersOf,
} from '../../../organisation/events/publish';
import { Refusal, orNotFound } from '../../../platform/refusal';
import { loadPeople } from '../../../organisation/people/person';
import { updatePunches, type PunchRow } from '../punches/queries';
import { joinCodes, splitCodes, toPunch } from '../punches/views';
import { namesOf } from './names';
import { savePhones } from './phone-queries';
import { phoneOf, withTrust } from './phones';
import {
  evidenceOf,
  punchesByIds,
  unreviewedIn,
  type Evidence,
} from './review-queries';
import { hasSoleHr, may } from '../../../organisation/permissions/permissions';

/** Changes punches, recounts the days that rest on them and tells those who watch. */
export async function changePunches(
  tx: Db,
  company: Company,
  punches: readonly Pick<PunchRow, 'id' | 'employeeId' | 'workDate'>[],
  change: Parameters<typeof updatePunches>[3],
  now: Instant,
): Promise<void> {
  if (punches.length === 0) return;
  await updatePunches(
    tx,
    company.id,
    punches.map(punch => punch.id),
    change,
  );
  const byPerson = groupBy(punches, punch => punch.employeeId);
  const people = await loadPeople(tx, company.id, [...byPerson.keys()]);
  const dates = spanOf(punches.map(punch => punch.workDate));
  await recount(tx, company, people, dates, now);
  await publishAll(
    tx,
    company.id,
    'punch',
    people.map(person => ({
      to: watchersOf(person),
      data: {
        id: byPerson.get(person.id)?.[0]?.id,
        employeeId: person.id,
        status: change.status,
      },
    })),
  );
}

export function tellOwner(
  tx: Db,
  company: Company,
  punch: PunchRow,
  code: NoticeCode,
  reason = '',
): Promise<void> {
  const time = formatInstant(
    punch.at,
    company.zoneOf(punch.branchId),
    'HH:mm z',
  );
  return notify(tx, company.id, [punch.employeeId], {
    code,
    values: { date: punch.workDate, time, reason: reason.replace(/\.$/, '') },
    link: { to: 'summary', id: punch.workDate },
  });
}

/** An accepted punch settles its phone, and its combination of hints, for the punches to come. */
async function learnFrom(
  tx: Db,
  punch: PunchRow,
  evidence: Evidence | undefined,
): Promise<void> {
  const flags = splitCodes(punch.flags);
  if (!flags.includes('new_device') && !flags.includes('hints')) return;
  const { phone } = await phoneOf(tx, { ...punch, id: punch.employeeId });
  const accepted = new Set([
    ...splitCodes(phone.acceptedHints),
    ...hintCombinations(splitCodes(evidence?.hints)),
  ]);
  const settled = flags.includes('new_device')
    ? withTrust(phone, evidence?.keyHash ?? null)
    : phone;
  await savePhones(tx, [
    { ...settled, acceptedHints: joinCodes([...accepted]) },
  ]);
}

function obstacleTo(
  { decision }: Review,
  punch: PunchRow,
  company: Company,
  notOwn: string | null,
): RefusalKind | undefined {
  if (company.lockOn(punch.workDate)) return commonRefusals.month_locked;
  if (punch.employeeId === notOwn) return reviewRefusals.own_punch;
  // A valid punch that nobody has looked at may still turn out to be false.
  const open =
    punch.status === 'flagged' ||
    (decision === 'void' &&
      punch.status === 'valid' &&
      punch.reviewedAt === null);
  return open ? undefined : reviewRefusals.already_reviewed;
}

/** Decides those of the punches that can be decided, and says why not for each of the others. */
async function decide(
  tx: Db,
  caller: Caller,
  ids: string[],
  review: Review,
  now: Instant,
): Promise<Map<string, RefusalKind | undefined>> {
  const company = await loadCompany(tx, caller.companyId);
  const soleHr = await hasSoleHr(tx, company.id);
  const notOwn = may(caller, 'punch.review', caller, { soleHr })
    ? null
    : caller.id;
  const obstacles = new Map<string, RefusalKind | undefined>(
    ids.map(id => [id, commonRefusals.not_found]),
  );
  const asked = await punchesByIds(tx, company.id, ids);
  for (const punch of asked)
    obstacles.set(punch.id, obstacleTo(review, punch, company, notOwn));
  const punches = asked.filter(punch => !obstacles.get(punch.id));

  const accepted = review.decision === 'accept';
  const reason = review.reason ?? undefined;
  await changePunches(
    tx,
    company,
    punches,
    {
      status: accepted ? 'valid' : 'voided',
      reviewedAt: now,
      reviewReason: reason ?? null,
    },
    now,
  );
  const evidence = await evidenceOf(tx, company.id, ids);
  const named = await namesOf(
    tx,
    company.id,
    punches.map(punch => punch.employeeId),
  );
  for (const punch of punches) {
    if (accepted) await learnFrom(tx, punch, evidence.get(punch.id));
    await tellOwner(
      tx,
      company,
      punch,
      accepted ? 'punch_accepted' : 'punch_voided',
      reason,
    );
    await audit(tx, caller, `punch.${review.decision}`, punch.id, {
      name: named(punch.employeeId).fullName,
      date: punch.workDate,
      flags: splitCodes(punch.flags),
      reason,
      ...(punch.employeeId === caller.id && { ownPunch: true }),
    });
  }
  return obstacles;
}

export async function reviewOne(
  tx: Db,
  caller: Caller,
  id: string,
  review: Review,
  now: Instant,
): Promise<Punch> {
  const obstacle = (await decide(tx, caller, [id], review, now)).get(id);
  if (obstacle) throw new Refusal(obstacle);
  const [punch] = await punchesByIds(tx, caller.companyId, [id]);
  return toPunch(await loadCompany(tx, caller.companyId), orNotFound(punch));
}

export async function reviewMany(
  tx: Db,
  caller: Caller,
  ids: string[],
  review: Review,
  now: Instant,
): Promise<ReviewOutcome> {
  const outcomes = [...(await decide(tx, caller, ids, review, now))];
  return {
    reviewed: outcomes.flatMap(([id, obstacle]) => (obstacle ? [] : [id])),
    skipped: outcomes.flatMap(([id, obstacle]) =>
      obstacle ? [{ id, code: obstacle.code }] : [],
    ),
  };
}

/** Moves the punches of some dates whose flags nobody has decided. No phone gains or loses trust by it. */
function movingFlags(
  from: Punch['status'],
  to: Punch['status'],
  action: AuditAction,
) {
  return async (
    tx: Db,
    company: Company,
    author: Author,
    range: DateRange,
    now: Instant,
  ): Promise<number> => {
    const punches = (await unreviewedIn(tx, company.id, range)).filter(
      punch => punch.status === from,
    );
    const count = punches.length;
    if (count === 0) return 0;
    await changePunches(tx, company, punches, { status: to }, now);
    await audit(tx, author, action, null, { ...range, count });
    return count;
  };
}

/** For a month that is closed with the override. */
export const acceptFlagsIn = movingFlags(
  'flagged',
  'valid',
  'punch.accept_remaining',
);

/** Undoes that, for a month whose lock is gone from `company`. */
export const restoreFlagsIn = movingFlags(
  'valid',
  'flagged',
  'punch.review_again',
);
