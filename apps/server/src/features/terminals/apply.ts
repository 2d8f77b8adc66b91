import type { Settled } from '@attendance/contract';
import {
  OPEN_HOLDS,
  datedAhead,
  pinKey,
  type Hold,
  type Instant,
} from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { addPunches } from '../../days/recount';
import { HR, publish, watchersOf } from '../../organisation/events/publish';
import { dateOf, judge } from './judge';
import { PinBook } from './pin-book';
import { advanceLastScan, type TerminalRef, type TerminalRow } from './queries';
import { saveScans, type NewScan } from './scan-queries';

/** Enough to spread a transaction's cost, and few enough that app punches barely wait behind it. */
const SCANS_PER_STEP = 1024;

/** A scan held for one of these says nothing about who uses a PIN now. */
const DOUBTFUL: (Hold | null)[] = ['address', 'future', 'before_start'];

/** Cuts scans into steps that each hold few people, so that a person's days are loaded and recounted once. */
export function inSteps<Item extends { pin: string; wallTime: string }>(
  scans: Iterable<Item>,
): Item[][] {
  const byPin = groupBy(scans, scan => pinKey(scan.pin));
  const ordered = [...byPin.values()].flatMap(own =>
    own.sort((a, b) => (a.wallTime < b.wallTime ? -1 : 1)),
  );
  return chunksOf(ordered, SCANS_PER_STEP);
}

export function terminalChanged(
  tx: Db,
  { companyId, id }: TerminalRef,
): Promise<void> {
  return publish(tx, companyId, 'terminal', [HR], { id });
}

export function tally(
  scans: readonly NewScan[],
  before: Settled = { applied: 0, held: 0 },
): Settled {
  return {
    applied: before.applied + scans.filter(scan => scan.punchId).length,
    held:
      before.held +
      scans.filter(({ hold }) => hold && OPEN_HOLDS.includes(hold)).length,
  };
}

/** Judges scans that have no punch, stores them with their punches, and gives them as they now stand. */
export async function applyScans(
  tx: Db,
  company: Company,
  book: PinBook,
  unapplied: readonly NewScan[],
  now: Instant,
): Promise<NewScan[]> {
  const { scans, additions } = await judge(tx, company, book, unapplied, now);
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
      id: book.terminal.id,
      at,
    });
  }
  const telling = scans.filter(scan => !DOUBTFUL.includes(scan.hold));
  for (const scan of telling) book.noteScan(scan.pin, dateOf(scan));
  const today = company.today(now);
  for (const pin of new Set(telling.map(scan => scan.pin)))
    book.rematch(pin, today);
  await book.save(tx);
  return scans;
}

/** Judges stored scans again, after something that they depend on has changed. */
export async function reapplyScans(
  tx: Db,
  company: Company,
  terminal: TerminalRow,
  stored: readonly NewScan[],
  now: Instant,
): Promise<NewScan[]> {
  const results: NewScan[] = [];
  for (const step of inSteps(stored)) {
    const book = await PinBook.load(
      tx,
      terminal,
      step.map(scan => scan.pin),
    );
    results.push(...(await applyScans(tx, company, book, step, now)));
  }
  return results;
}
