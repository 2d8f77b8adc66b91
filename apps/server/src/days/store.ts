import type { Day, LocalDate } from '@attendance/rules';
import type { Db } from '../platform/database/database';
import { toRow } from './rows';
import type { Ledger } from './ledger';
import type { Move } from './moves';
import {
  DERIVED,
  deleteDay,
  movePunch,
  saveDays,
  type StoredDay,
} from './queries';
import { updateLeaveCosts } from './leave/costs';

export interface RecountedDays {
  ledger: Ledger;
  moves: Move[];
  days: Day[];
  /** The dates that no longer have a punch or an approved request. */
  emptied: LocalDate[];
  /** Where it is known: what is stored now, which a recount mostly only confirms. */
  stored?: StoredDay[];
}

export async function storeDays(
  tx: Db,
  counted: RecountedDays[],
): Promise<void> {
  const changed = counted.flatMap(({ ledger, days, stored }) =>
    days
      .map(day => toRow(ledger.person, day))
      .filter(row => {
        const before = stored?.find(day => day.date === row.date);
        return (
          !before || DERIVED.some(column => before[column] !== row[column])
        );
      }),
  );
  await saveDays(tx, changed);
  for (const { ledger, moves, days, emptied } of counted) {
    for (const { punch, to } of moves)
      await movePunch(tx, { id: punch.id, ...to });
    const { companyId, id } = ledger.person;
    for (const date of emptied) await deleteDay(tx, { companyId, id, date });
    await updateLeaveCosts(tx, ledger, days);
  }
}
