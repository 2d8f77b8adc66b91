import type {
  NoticeCode,
  ScanTally,
  WordingValues,
} from '@attendance/contract';
import { OPEN_HOLDS, datedAhead, spanOf, type Hold } from '@attendance/rules';
import type { Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { addPunches } from '../../days/recount';
import {
  HR,
  notify,
  publish,
  watchersOf,
} from '../../organisation/events/publish';
import { judge } from './judge';
import { PinBook } from './pin-book';
import { advanceLastScan, type TerminalRef, type TerminalRow } from './queries';
import { dateOf } from './readers/steps';
import { saveScans, type NewScan } from './scan-queries';
import { placed, type Site } from './site';

/** A scan held for one of these says nothing about who uses a PIN now. */
export const DOUBTFUL: Hold[] = ['address', 'future', 'before_start'];

export function tellHr(
  tx: Db,
  { companyId, id, name }: TerminalRow,
  code: NoticeCode,
  values: WordingValues = {},
): Promise<void> {
  return notify(tx, companyId, [HR], {
    code,
    values: { terminal: name, ...values },
    link: { to: 'terminals', id },
  });
}

export function terminalChanged(
  tx: Db,
  { companyId, id }: TerminalRef,
): Promise<void> {
  return publish(tx, companyId, 'terminal', [HR], { id });
}

export function tally(scans: readonly NewScan[]): ScanTally {
  return {
    applied: scans.filter(scan => scan.punchId).length,
    held: scans.filter(({ hold }) => hold && OPEN_HOLDS.includes(hold)).length,
  };
}

export function sumOf(tallies: readonly ScanTally[]): ScanTally {
  return {
    applied: tallies.reduce((sum, each) => sum + each.applied, 0),
    held: tallies.reduce((sum, each) => sum + each.held, 0),
  };
}

/** Judges scans that have no punch, stores them with their punches, and gives them as they now stand. */
export async function applyScans(
  tx: Db,
  site: Site,
  book: PinBook,
  unapplied: readonly NewScan[],
): Promise<NewScan[]> {
  const { company, terminal, now } = site;
  const { scans, additions } = await judge(tx, site, book, unapplied);
  await saveScans(tx, scans);
  const [first, ...more] = await addPunches(tx, additions, now);
  if (first) {
    const watchers = additions.flatMap(({ ledger }) =>
      watchersOf(ledger.person),
    );
    // One event serves a whole batch, so it names a punch only when all who get it may see that one.
    const named =
      more.length === 0 ? { id: first.id, employeeId: first.employeeId } : {};
    await publish(tx, company.id, 'punch', watchers, named);
  }
  const believed = scans.filter(
    scan => !scan.address && !scan.ahead && !datedAhead(scan.at, now),
  );
  if (believed.length > 0) {
    const at = Math.max(...believed.map(scan => scan.at));
    await advanceLastScan(tx, {
      companyId: company.id,
      id: terminal.id,
      at,
    });
  }
  const telling = scans.filter(
    ({ hold, selfie }) => !selfie && !(hold && DOUBTFUL.includes(hold)),
  );
  for (const [pin, own] of groupBy(telling, scan => scan.pin))
    book.noteScans(pin, spanOf(own.map(dateOf)));
  await book.save(tx);
  return scans;
}

/** Judges one step's worth of stored scans again, after something that they depend on has changed. */
export async function reapplyScans(
  tx: Db,
  site: Site,
  stored: readonly NewScan[],
): Promise<NewScan[]> {
  const scans = stored.map(scan => placed(site, scan));
  return applyScans(tx, site, await PinBook.forScans(tx, site, scans), scans);
}
