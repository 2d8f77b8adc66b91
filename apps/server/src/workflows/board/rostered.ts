import {
  MINUTE,
  Timeline,
  ZONES,
  dateAt,
  datesIn,
  dayOn,
  instantAt,
  spanOf,
  widen,
  withoutActivity,
  type DateRange,
  type Day,
  type Instant,
} from '@attendance/rules';
import { LRUCache } from 'lru-cache';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { loadSchedules } from '../../days/ledger';
import { orNotFound } from '../../platform/refusal';
import { everyone, type Person } from '../../organisation/people/person';
import { newestEventId, topicsAfter } from './queries';

/** Everyone's days around now as the roster alone has them, before any punch or leave. */
interface Rostered {
  company: Company;
  people: { person: Person; days: Day[] }[];
  from: Instant;
  until: Instant;
  eventsSeen: number;
}

/** Well within the time that events are kept, so that none goes unseen. */
const KEPT_FOR = 10 * MINUTE;
const kept = new LRUCache<string, Promise<Rostered>>({ max: 20 });

/** Yesterday, today and tomorrow, in every zone. */
export function datesAround(now: Instant): DateRange {
  return widen(spanOf(ZONES.map(zone => dateAt(now, zone))), 1);
}

async function workOut(
  db: Db,
  company: Company,
  now: Instant,
): Promise<Rostered> {
  const eventsSeen = await newestEventId(db, company.id);
  const range = datesAround(now);
  const dates = datesIn(range);
  const midnights = ZONES.map(
    zone => instantAt(dateAt(now, zone), '24:00', zone) - 1,
  );
  let until = Math.min(now + KEPT_FOR, ...midnights);
  const people: Rostered['people'] = [];
  for await (const batch of everyone(db, company.id)) {
    const active = batch.filter(person => person.status === 'active');
    const schedules = await loadSchedules(db, company, active, range);
    for (const [index, person] of active.entries()) {
      const timeline = new Timeline(
        withoutActivity(orNotFound(schedules[index])),
        now,
      );
      const days = dates.map(date => dayOn(timeline, date));
      for (const { changesAt } of days)
        until = Math.min(until, changesAt ?? until);
      people.push({ person, days });
    }
    await nextTurn();
  }
  return { company, people, from: now, until, eventsSeen };
}

async function stillHolds(
  db: Db,
  rostered: Rostered,
  company: Company,
  now: Instant,
): Promise<boolean> {
  if (
    rostered.company !== company ||
    now < rostered.from ||
    now > rostered.until
  )
    return false;
  const news = await topicsAfter(db, company.id, rostered.eventsSeen);
  if (news.some(({ topic }) => topic === 'people' || topic === 'roster'))
    return false;
  rostered.eventsSeen = Math.max(
    rostered.eventsSeen,
    ...news.map(({ newest }) => newest),
  );
  return true;
}

/**
 * The board is read again after every punch, and this is its costly half, so it is kept until
 * people, the roster or the clock change it. The events table tells, also of other servers' changes.
 */
export async function rosteredDays(
  db: Db,
  company: Company,
  now: Instant,
): Promise<Rostered['people']> {
  for (;;) {
    const latest = kept.get(company.id);
    const rostered = await latest?.catch(() => undefined);
    if (rostered && (await stillHolds(db, rostered, company, now)))
      return rostered.people;
    // Unless another reader has begun afresh meanwhile, whose result may do.
    if (kept.get(company.id) !== latest) continue;
    const fresh = workOut(db, company, now);
    kept.set(company.id, fresh);
    return (await fresh).people;
  }
}
