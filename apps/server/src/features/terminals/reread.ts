import {
  addDays,
  employedOn,
  widen,
  zoneOffset,
  type DateRange,
  type Instant,
} from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { defineTask, startTask } from '../../platform/tasks/tasks';
import { reapplyScans, terminalChanged } from './apply';
import { PinBook } from './pin-book';
import {
  countsInOpenMonth,
  movePunches,
  withdrawPunches,
  type MovedScan,
} from './punch-changes';
import { allTerminals } from './queries';
import { SCANS_PER_STEP, inSteps, packed } from './readers/steps';
import { reconsiderHeldScans } from './reconsider';
import {
  misreadScans,
  resetLastScan,
  saveScans,
  scansWithIds,
  type NewScan,
  type ScanWindow,
} from './scan-queries';
import { branchesOf, loadSite, placed, type Site } from './site';
import { openDates, windowsOf } from './slices';

/** A match by number stands until HR or a mended branch overrules it, and nobody takes a scan from before they joined. */
function changesHands(book: PinBook, { before, after }: MovedScan): boolean {
  const { employeeId, workDate, pin } = before;
  const elsewhere = after.branchId !== before.branchId;
  if (!elsewhere && !book.find(pin)?.owners) return false;
  const owner = book.ownerOf(after);
  if (typeof owner === 'string') return elsewhere || owner === 'nobody';
  return (
    owner.id !== employeeId &&
    (owner.joinDate <= workDate || employedOn(owner, workDate))
  );
}

/** Brings stored scans into line with their PINs' owners and their terminal's branch. It gives those that it judged anew. */
export async function rereadSome(
  tx: Db,
  site: Site,
  ids: number[],
): Promise<NewScan[]> {
  const scans = await scansWithIds(tx, site.terminal, ids);
  const book = await PinBook.forScans(tx, site, scans);
  const counting = scans
    .filter(scan => countsInOpenMonth(site, scan))
    .map(before => ({ before, after: placed(site, before) }));
  const wrong = counting
    .filter(each => changesHands(book, each))
    .map(each => each.before);
  const moved = counting.filter(
    ({ before, after }) =>
      (before.at !== after.at || before.branchId !== after.branchId) &&
      !wrong.includes(before),
  );
  await saveScans(
    tx,
    moved.map(each => each.after),
  );
  await movePunches(tx, site, moved);
  await withdrawPunches(tx, site, wrong);
  const held = scans.filter(({ hold }) => hold && hold !== 'dismissed');
  return reapplyScans(tx, site, [...held, ...wrong]);
}

interface Piece {
  terminalId: string;
  now: Instant;
}

const rereadScansTask = defineTask(
  'reread-scans',
  async (
    tx,
    { terminalId: id, now, ids }: Piece & { ids: number[] },
    companyId,
  ) => {
    const site = await loadSite(tx, { companyId, id }, now);
    await rereadSome(tx, site, ids);
    await resetLastScan(tx, site.terminal);
    await terminalChanged(tx, site.terminal);
  },
);

interface Search extends Piece {
  window: ScanWindow;
  branchId: string;
  offset: number;
}

const checkScansTask = defineTask(
  'check-scans',
  async (tx, searches: Search[], companyId) => {
    for (const { terminalId, now, window, ...place } of searches) {
      const found = await misreadScans(
        tx,
        { companyId, id: terminalId },
        window,
        place,
      );
      const steps = inSteps(found).map(scans => ({
        terminalId,
        now,
        ids: scans.map(scan => scan.id),
      }));
      await startTask(tx, rereadScansTask, companyId, steps);
    }
  },
);

/** Reads stored scans again: after a terminal's branch or a branch's zone was mended, or in a month that missed such changes while closed. */
export async function rereadScans(
  tx: Db,
  company: Company,
  only: { terminalId?: string; branchId?: string; range?: DateRange },
  now: Instant,
): Promise<void> {
  const dates = only.range ? [widen(only.range, 1)] : openDates(company);
  const searches: Search[] = [];
  for (const terminal of await allTerminals(tx, company.id)) {
    if ((only.terminalId ?? terminal.id) !== terminal.id) continue;
    const stays = branchesOf(terminal);
    for (const [index, { branchId, from: arrived }] of stays.entries()) {
      if ((only.branchId ?? branchId) !== branchId) continue;
      const left = stays[index + 1]?.from;
      const there = dates.map(({ from, to }) => ({
        from: from > arrived ? from : arrived,
        to: left && left <= to ? addDays(left, -1) : to,
      }));
      const offset = zoneOffset(company.zoneOf(branchId));
      for await (const window of windowsOf(tx, terminal, there))
        searches.push({
          terminalId: terminal.id,
          now,
          window,
          branchId,
          offset,
        });
    }
  }
  // A window that another follows is full, and a last one is mostly small.
  const steps = packed(
    searches,
    ({ window }, index) =>
      SCANS_PER_STEP /
      (searches[index + 1]?.window.after === window.through ? 1 : 4),
  );
  await startTask(tx, checkScansTask, company.id, steps);
  await reconsiderHeldScans(tx, company, now);
}
