import type {
  PastImport,
  ScanImport,
  ScanImportOptions,
} from '@attendance/contract';
import { pinKey, toIso } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { audit, type Author } from '../../organisation/audit/audit';
import type { Database, Db } from '../../platform/database/database';
import { chunksOf } from '../../platform/database/prepared';
import { giveWay } from '../../platform/tasks/give-way';
import { defineTask, runTask } from '../../platform/tasks/tasks';
import type { UploadedFile } from '../../platform/uploads';
import { sortArrivals } from './arrivals';
import { saveImport, type ImportRow } from './import-queries';
import { takeIn, totalOf, type Intake } from './intake';
import { judge } from './judge';
import { PINS_PER_STEP, PinBook } from './pin-book';
import { pinsByOwner } from './pin-queries';
import { allTerminals, updateTerminal } from './queries';
import { plainText, type Reading } from './readers/reading';
import {
  readUploadedScans,
  type FileSummary,
  type ScanFile,
} from './readers/upload';
import { loadSite, type Site } from './site';

interface ImportStep {
  draft: Omit<ImportRow, 'id'>;
  toTheMinute: boolean;
  reading: Reading;
  /** On the last step. */
  actor?: Author;
}

type Outcome = Intake & Pick<ScanImport, 'importId'>;

const importScansTask = defineTask(
  'import-scans',
  async (
    tx,
    { draft, toTheMinute, reading, actor }: ImportStep,
    companyId,
  ): Promise<Outcome> => {
    const site = await loadSite(
      tx,
      { companyId, id: draft.terminalId },
      draft.at,
    );
    const { id: number } = await saveImport(tx, draft);
    const file = { number, toTheMinute };
    const intake = await takeIn(tx, { ...site, address: null, file }, reading);
    const { importId, added } = await saveImport(tx, {
      ...draft,
      added: intake.added,
    });
    if (actor) {
      await updateTerminal(tx, site.terminal, { lastImportAt: draft.at });
      await audit(tx, actor, 'terminal.import', draft.terminalId, {
        name: site.terminal.name,
        from: draft.fromDate,
        to: draft.toDate,
        added: importId === draft.importId ? added : 0,
      });
    }
    return { ...intake, importId };
  },
);

async function save(
  db: Database,
  { companyId, id }: Author,
  { terminal, now }: Site,
  fileName: string,
  [summary, ...parts]: ScanFile,
): Promise<Outcome> {
  const { digest, toTheMinute } = summary;
  const draft = {
    importId: randomUUID(),
    companyId,
    terminalId: terminal.id,
    digest,
    fileName: plainText(fileName, 200),
    scans: summary.scans,
    added: 0,
    fromDate: summary.from,
    toDate: summary.to,
    at: now,
  };
  const names = new Map(summary.pins.map(({ pin, name }) => [pin, name]));
  const steps = (parts.length > 0 ? parts : [[]]).map(
    (scans, index, all): ImportStep => {
      const last = index === all.length - 1;
      const users = [...new Set(scans.map(scan => scan.pin))].flatMap(pin => {
        const name = names.get(pinKey(pin));
        return name ? { pin, name } : [];
      });
      return {
        draft,
        toTheMinute,
        reading: {
          scans,
          users,
          events: [],
          rejected: last ? summary.rejectedRows : [],
        },
        actor: last ? { companyId, id } : undefined,
      };
    },
  );
  const outcomes = await runTask(db, importScansTask, companyId, steps);
  return { ...totalOf(outcomes), importId: outcomes[0]?.importId ?? null };
}

async function foresee(
  db: Db,
  site: Site,
  [{ toTheMinute }, ...parts]: ScanFile,
): Promise<Outcome> {
  const origin = { ...site, address: null, file: { number: 0, toTheMinute } };
  const intakes: Intake[] = [];
  for (const part of parts) {
    const { fresh } = await sortArrivals(db, origin, part);
    const { scans } = await judge(
      db,
      site,
      await PinBook.forScans(db, site, fresh),
      fresh,
    );
    intakes.push({
      added: scans.length,
      held: scans.filter(scan => scan.hold).length,
    });
    await giveWay();
  }
  return { ...totalOf(intakes), importId: null };
}

/** The file's PINs and whose they are, the unknown ones first. */
async function ownersOf(
  db: Db,
  site: Site,
  pins: FileSummary['pins'],
): Promise<ScanImport['pins']> {
  const owned: ScanImport['pins'] = [];
  for (const some of chunksOf(pins, PINS_PER_STEP)) {
    const book = await PinBook.load(
      db,
      site,
      some.map(each => each.pin),
    );
    for (const { lastOn, ...pin } of some) {
      const owner = book.ownerOn(pin.pin, lastOn);
      const person = typeof owner === 'object' ? owner : undefined;
      owned.push({
        ...pin,
        employeeId: person?.id ?? null,
        fullName: person?.fullName ?? null,
      });
    }
    await giveWay();
  }
  return owned.sort(
    (a, b) => Number(a.employeeId !== null) - Number(b.employeeId !== null),
  );
}

export async function importScans(
  db: Database,
  actor: Author,
  site: Site,
  upload: UploadedFile,
  { preview, dateOrder }: ScanImportOptions,
): Promise<ScanImport> {
  const { company, terminal } = site;
  const others = (await allTerminals(db.read, company.id)).filter(
    ({ id }) => id !== terminal.id,
  );
  const file = await readUploadedScans(
    upload.bytes,
    {
      zone: company.zoneOf(terminal.branchId),
      dateOrder,
      serial: terminal.serial,
      otherSerials: others.map(other => other.serial),
    },
    await pinsByOwner(db.read, terminal),
  );
  const outcome = await (preview
    ? foresee(db.read, site, file)
    : save(db, actor, site, upload.name, file));
  const { digest, toTheMinute, pins, ...summary } = file[0];
  return {
    ...summary,
    ...outcome,
    duplicates: summary.scans - outcome.added,
    pins: await ownersOf(db.read, site, pins),
  };
}

export function toPastImport(
  row: ImportRow & { terminalName: string },
): PastImport {
  const { importId, terminalId, terminalName, fileName, scans, added } = row;
  return {
    importId,
    terminalId,
    terminalName,
    fileName,
    scans,
    added,
    from: row.fromDate,
    to: row.toDate,
    at: toIso(row.at),
  };
}
