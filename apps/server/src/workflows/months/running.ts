import { addDays, dateAt, type Instant } from '@attendance/rules';
import { loadLedgers, timelineOf } from '../../days/ledger';
import type { Db } from '../../platform/database/database';
import { staffInTurns } from './figures';
import type { Period } from './period';

/** No window of a date outlasts the second day after it. */
const WINDOW_REACH_DAYS = 2;

/** Whether a punch made now or later could still fall on the month's last date, for anyone. */
export async function lastDateIsOpen(
  db: Db,
  { company, range }: Period,
  now: Instant,
): Promise<boolean> {
  const last = range.to;
  if (company.today(now) <= last) return true;
  if (company.today(now) > addDays(last, WINDOW_REACH_DAYS)) return false;
  for await (const people of staffInTurns(db, company.id)) {
    const ledgers = await loadLedgers(db, company, people, {
      from: last,
      to: last,
    });
    for (const ledger of ledgers) {
      const timeline = timelineOf(ledger, now);
      const closes = timeline.windowOn(last)?.closes ?? 0;
      if (now <= closes || dateAt(now, timeline.planOn(last).zone) <= last)
        return true;
    }
  }
  return false;
}
