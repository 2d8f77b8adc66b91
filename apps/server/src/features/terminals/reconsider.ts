import { addDays, type Instant } from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { reapplyScans, terminalChanged } from './apply';
import { firstDateFor } from './judge';
import { PinBook } from './pin-book';
import { matchablePins } from './pin-queries';
import { allTerminals, type TerminalRow } from './queries';
import { heldGroups, heldScansOf, type HeldFilter } from './scan-queries';

/** A terminal's whole history may be held. These leave out the dates that surely stay so, whatever their work date. */
function worthAnotherLook(
  company: Company,
  terminal: TerminalRow,
): HeldFilter[] {
  const beforeStart = {
    from: '0000',
    to: addDays(firstDateFor(company, terminal), -2),
  };
  const closed = company.locks.map(lock => ({
    from: addDays(lock.fromDate, 1),
    to: addDays(lock.toDate, -1),
  }));
  return [
    { holds: ['before_start'], outside: [beforeStart] },
    { holds: ['month_locked'], outside: closed },
    { holds: ['not_joined', 'left'] },
  ];
}

/** Runs after a change that may mend why scans are held: an employee, `startsOn` or a reopened month. */
export async function reconsiderHeldScans(
  tx: Db,
  company: Company,
  now: Instant,
): Promise<void> {
  const matchable = groupBy(
    await matchablePins(tx, company.id),
    row => row.terminalId,
  );
  const holding = await heldGroups(tx, company.id, [
    'before_start',
    'month_locked',
    'not_joined',
    'left',
  ]);
  const ids = new Set([
    ...matchable.keys(),
    ...holding.map(group => group.terminalId),
  ]);
  if (ids.size === 0) return;
  for (const terminal of await allTerminals(tx, company.id)) {
    if (!ids.has(terminal.id)) continue;
    const keys = matchable.get(terminal.id)?.map(row => row.pin) ?? [];
    const book = await PinBook.load(tx, terminal, keys);
    for (const pin of keys) book.rematch(pin, company.today(now));
    await book.save(tx);
    const unknown = chunksOf(keys).map((pins): HeldFilter => ({
      holds: ['unknown_pin'],
      pins,
    }));
    for (const filter of [...worthAnotherLook(company, terminal), ...unknown]) {
      await reapplyScans(
        tx,
        company,
        terminal,
        await heldScansOf(tx, terminal, filter),
        now,
      );
    }
    await terminalChanged(tx, terminal);
  }
}
