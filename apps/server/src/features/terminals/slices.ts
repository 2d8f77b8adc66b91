// Cuts work on stored scans into pieces that each fit one short transaction.
import { addDays, type DateRange } from '@attendance/rules';
import type { Company } from '../../organisation/company/company';
import type { Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { giveWay } from '../../platform/tasks/give-way';
import { heldMonths, heldScansOf, type HeldFilter } from './held-queries';
import type { TerminalRef } from './queries';
import { SCANS_PER_PERSON, SCANS_PER_STEP, packed } from './readers/steps';
import { timeAfterScans, type ScanRow, type ScanWindow } from './scan-queries';

/** Looking at a scan in SQL costs far less than applying it. */
export const SCANS_PER_WINDOW = 8 * SCANS_PER_STEP;
const ALL_TIME = { from: '1970-01-01', to: '2200-01-01' };

/** Some of the held scans that a filter finds. */
export interface HeldSlice {
  filter: HeldFilter;
  /** Each is a PIN and a month. */
  parts: string[];
  scans: number;
  cost: number;
}

export async function heldSlices(
  db: Db,
  terminal: TerminalRef,
  filter: HeldFilter,
): Promise<HeldSlice[]> {
  const months = await heldMonths(db, terminal, filter);
  return packed(months, ({ scans }) => scans + SCANS_PER_PERSON).map(own => {
    const scans = own.reduce((sum, each) => sum + each.scans, 0);
    const [first, ...later] = own.map(each => each.month).sort();
    return {
      filter: {
        ...filter,
        pins: own.map(each => each.pin),
        within: { from: `${first}-01`, to: `${later.at(-1) ?? first}-31` },
      },
      parts: own.map(({ pin, month }) => `${pin} ${month}`),
      scans,
      cost: scans + SCANS_PER_PERSON * own.length,
    };
  });
}

export async function scansIn(
  db: Db,
  terminal: TerminalRef,
  slice: HeldSlice | undefined,
): Promise<ScanRow[]> {
  if (!slice) return [];
  const parts = new Set(slice.parts);
  return (await heldScansOf(db, terminal, slice.filter)).filter(scan =>
    parts.has(`${scan.pin} ${scan.wallTime.slice(0, 7)}`),
  );
}

/** The calendar dates on which a scan can belong to an open month. */
export function openDates({ locks }: Company): DateRange[] {
  return [...locks, undefined].flatMap((lock, index) => {
    const from = locks[index - 1]?.toDate ?? ALL_TIME.from;
    const to = lock?.fromDate ?? ALL_TIME.to;
    return addDays(from, 1) < to ? { from, to } : [];
  });
}

export async function* windowsOf(
  db: Db,
  terminal: TerminalRef,
  ranges: DateRange[],
): AsyncGenerator<ScanWindow> {
  for (const { from, to } of ranges) {
    const end = `${to} 23:59:59`;
    for (let after = from; after < end;) {
      const through =
        (await timeAfterScans(
          db,
          terminal,
          { after, through: end },
          SCANS_PER_WINDOW,
        )) ?? end;
      yield { after, through };
      after = through;
    }
  }
}

/** Searches a terminal's scans outside any transaction, and gives the ids found in steps of few people. */
export async function idsInSteps(
  db: Db,
  terminal: TerminalRef,
  ranges: DateRange[],
  search: (window: ScanWindow) => Promise<Pick<ScanRow, 'id' | 'pin'>[]>,
): Promise<number[][]> {
  const byPin = new Map<string, number[]>();
  for await (const window of windowsOf(db, terminal, ranges)) {
    for (const { id, pin } of await search(window)) {
      if (!byPin.get(pin)?.push(id)) byPin.set(pin, [id]);
    }
    await giveWay();
  }
  const groups = [...byPin.values()].flatMap(ids =>
    chunksOf(ids, SCANS_PER_STEP),
  );
  return packed(groups, ids => ids.length + SCANS_PER_PERSON).map(step =>
    step.flat(),
  );
}
