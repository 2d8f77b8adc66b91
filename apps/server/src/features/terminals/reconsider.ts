import { addDays, type Instant } from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { defineTask, startTask } from '../../platform/tasks/tasks';
import { reapplyScans, terminalChanged } from './apply';
import { heldGroups, type HeldFilter } from './held-queries';
import { firstDateFor } from './judge';
import { PINS_PER_STEP, PinBook } from './pin-book';
import { matchablePins } from './pin-queries';
import { allTerminals, type TerminalRow } from './queries';
import { packed } from './readers/steps';
import { loadSite } from './site';
import { heldSlices, scansIn, type HeldSlice } from './slices';

interface Piece {
  terminalId: string;
  now: Instant;
  /** PINs whose match by number may have changed. */
  pins: string[];
  held?: HeldSlice;
}

const applyHeldScansTask = defineTask(
  'apply-held-scans',
  async (tx, pieces: Piece[], companyId) => {
    for (const { terminalId: id, now, pins, held } of pieces) {
      const site = await loadSite(tx, { companyId, id }, now);
      const book = await PinBook.load(tx, site, pins);
      for (const pin of pins) book.rematch(pin);
      await book.save(tx);
      await reapplyScans(tx, site, await scansIn(tx, site.terminal, held));
      await terminalChanged(tx, site.terminal);
    }
  },
);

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

/** Runs after a change that may mend why scans are held: an employee, a lending, `startsOn` or a reopened month. */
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
  const pieces: Piece[] = [];
  for (const terminal of await allTerminals(tx, company.id)) {
    const { id: terminalId } = terminal;
    if (!ids.has(terminalId)) continue;
    const keys = matchable.get(terminalId)?.map(row => row.pin) ?? [];
    const filters = worthAnotherLook(company, terminal);
    for (const pins of chunksOf(keys, PINS_PER_STEP)) {
      pieces.push({ terminalId, now, pins });
      filters.push({ holds: ['unknown_pin'], pins });
    }
    for (const filter of filters) {
      for (const held of await heldSlices(tx, terminal, filter))
        pieces.push({ terminalId, now, pins: [], held });
    }
  }
  const steps = packed(
    pieces,
    ({ held, pins }) => held?.cost ?? 2 * pins.length,
  );
  await startTask(tx, applyHeldScansTask, company.id, steps);
}
