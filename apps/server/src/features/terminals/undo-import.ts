import type { Instant } from '@attendance/rules';
import { audit, type Author } from '../../organisation/audit/audit';
import type { Database, Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { orNotFound } from '../../platform/refusal';
import { defineTask, runTask, untilTasksEnd } from '../../platform/tasks/tasks';
import { DOUBTFUL, terminalChanged } from './apply';
import { deleteImport, findImport, type ImportRow } from './import-queries';
import { PINS_PER_STEP, PinBook } from './pin-book';
import { deleteBarePins } from './pin-queries';
import { countsInOpenMonth, withdrawPunches } from './punch-changes';
import {
  deleteScans,
  importedScans,
  resetLastScan,
  saveScans,
  scanSpans,
  scansWithIds,
} from './scan-queries';
import { loadSite, type Site } from './site';
import { idsInSteps } from './slices';

interface UndoStep {
  importId: string;
  now: Instant;
  ids?: number[];
  pins?: string[];
  /** On the last step. */
  end?: { actor: Author; removed: number };
}

const markOf = ({ id }: ImportRow): string => ` ${id} `;

async function takeScansBack(
  tx: Db,
  site: Site,
  mark: string,
  ids: number[],
): Promise<void> {
  const scans = await scansWithIds(tx, site.terminal, ids);
  const going = scans.filter(
    scan =>
      scan.imports === mark && (!scan.punchId || countsInOpenMonth(site, scan)),
  );
  await deleteScans(
    tx,
    site.terminal,
    going.map(scan => scan.id),
  );
  await withdrawPunches(
    tx,
    site,
    going.filter(scan => countsInOpenMonth(site, scan)),
  );
  await saveScans(
    tx,
    scans.flatMap(scan =>
      scan.imports && scan.imports !== mark
        ? { ...scan, imports: scan.imports.replace(mark, ' ') }
        : [],
    ),
  );
}

/** A PIN gets back its earlier name and the dates of the scans that are left. One that only the file knew goes. */
async function takePinsBack(
  tx: Db,
  site: Site,
  { id }: ImportRow,
  pins: string[],
): Promise<void> {
  const book = await PinBook.load(tx, site, pins);
  const spans = groupBy(
    await scanSpans(tx, site.terminal, pins, DOUBTFUL),
    span => span.pin,
  );
  for (const row of pins.flatMap(pin => book.find(pin) ?? [])) {
    const [span] = spans.get(row.pin) ?? [];
    book.note(row.pin, {
      firstScanOn: span?.first.slice(0, 10) ?? null,
      lastScanOn: span?.last.slice(0, 10) ?? null,
      ...(row.importNumber === id && { name: row.earlierName }),
    });
    book.rematch(row.pin);
  }
  await book.save(tx);
  await deleteBarePins(tx, site.terminal, pins);
}

const undoImportTask = defineTask(
  'undo-scan-import',
  async (tx, { importId, now, ids, pins, end }: UndoStep, companyId) => {
    const row = orNotFound(await findImport(tx, companyId, importId));
    const site = await loadSite(tx, { companyId, id: row.terminalId }, now);
    const { terminal } = site;
    if (ids) await takeScansBack(tx, site, markOf(row), ids);
    if (pins) await takePinsBack(tx, site, row, pins);
    if (!end) return;
    await deleteImport(tx, row);
    await resetLastScan(tx, terminal);
    await audit(tx, end.actor, 'terminal.undo_import', terminal.id, {
      name: terminal.name,
      count: end.removed,
      from: row.fromDate,
      to: row.toDate,
    });
    await terminalChanged(tx, terminal);
  },
);

/** Removes the scans that only this file brought. Those that the terminal pushed, or another file holds, stay. */
export async function undoImport(
  db: Database,
  { companyId, id }: Author,
  importId: string,
  now: Instant,
): Promise<{ removed: number }> {
  await untilTasksEnd(db, companyId);
  const row = orNotFound(await findImport(db.read, companyId, importId));
  const { company, terminal } = await loadSite(
    db.read,
    { companyId, id: row.terminalId },
    now,
  );
  const { fromDate: from, toDate: to } = row;
  const pins = new Set<string>();
  let removed = 0;
  const found = await idsInSteps(
    db.read,
    terminal,
    from && to ? [{ from, to }] : [],
    async window => {
      const scans = await importedScans(db.read, terminal, window, markOf(row));
      for (const { pin, imports, workDate } of scans) {
        pins.add(pin);
        if (imports !== markOf(row)) continue;
        if (workDate) company.assertOpen(workDate);
        removed += 1;
      }
      return scans;
    },
  );
  const steps = [
    ...found.map(ids => ({ ids })),
    ...chunksOf([...pins], PINS_PER_STEP).map(some => ({ pins: some })),
    { end: { actor: { companyId, id }, removed } },
  ];
  await runTask(
    db,
    undoImportTask,
    companyId,
    steps.map(step => ({ ...step, importId, now })),
  );
  return { removed };
}
