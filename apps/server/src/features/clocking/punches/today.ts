import type { Today } from '@attendance/contract';
import {
  addDays,
  datesIn,
  dayOn,
  toIso,
  type Instant,
} from '@attendance/rules';
import type { Caller } from '../../../organisation/accounts/callers';
import type { Db } from '../../../platform/database/database';
import { loadLedger, timelineOf } from '../../../days/ledger';
import { toDayView } from '../../../days/read';
import { proofOf } from '../fraud/trust';
import { loadPerson } from '../../../organisation/people/person';
import { issueChallenge, turnFor } from './challenge';
import { clockingTerms, todayOf } from './context';
import { lastPunchOf } from './queries';
import { toPunch } from './views';

/** How far back Home offers to correct a forgotten punch. */
const RECENT_DAYS = 7;

export async function readToday(
  db: Db,
  caller: Caller,
  now: Instant,
): Promise<Today> {
  const { person, company } = await loadPerson(db, caller.companyId, caller.id);
  const today = todayOf(company, person, now);
  const recent = { from: addDays(today, -RECENT_DAYS), to: today };
  const ledger = await loadLedger(db, company, person, recent);
  const timeline = timelineOf(ledger, now);
  const terms = clockingTerms(ledger, timeline);
  const date = terms.workDate;
  const { shift, holiday } = timeline.planOn(date);
  const [last] = await lastPunchOf(db, {
    id: person.id,
    companyId: company.id,
  });
  const lastType = timeline.marks.find(mark => mark.punchId === last?.id)?.type;
  const challenge = issueChallenge(caller, now);
  return {
    serverTime: toIso(now),
    ...terms,
    shift: shift && {
      ...company.shift(shift.id, date),
      startsAt: toIso(shift.start),
      endsAt: toIso(shift.end),
    },
    holiday,
    day: toDayView(company, dayOn(timeline, date)),
    incompleteDays: datesIn(recent)
      .map(each => dayOn(timeline, each))
      .filter(day => day.status === 'incomplete' && !company.lockOn(day.date))
      .map(day => toDayView(company, day))
      .reverse(),
    lastPunch: last
      ? toPunch(company, { ...last, type: lastType ?? last.type })
      : null,
    challenge,
    turn: turnFor(challenge),
    proof: await proofOf(db, caller),
  };
}
