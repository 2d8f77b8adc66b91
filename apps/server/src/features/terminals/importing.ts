import type { ScanImport, ScanImportOptions } from '@attendance/contract';
import { pinKey, spanOf, type Instant } from '@attendance/rules';
import { audit, type Author } from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import type { Database, Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { terminalChanged } from './apply';
import {
  countsOf,
  stepsOf,
  takeIn,
  unseenScans,
  type Intake,
  type ScanOrigin,
} from './intake';
import { dateOf, judge } from './judge';
import { PinBook } from './pin-book';
import { allTerminals, updateTerminal, type TerminalRow } from './queries';
import { readScanFile } from './readers/file';
import type { Reading } from './readers/reading';

async function foresee(
  db: Db,
  source: ScanOrigin,
  book: PinBook,
  reading: Reading,
): Promise<Intake> {
  const total = { added: 0, held: 0 };
  for (const step of stepsOf(reading.scans)) {
    const { fresh } = await unseenScans(db, source, step);
    const { scans } = await judge(db, source.company, book, fresh, source.now);
    total.added += scans.length;
    total.held += scans.filter(scan => scan.hold).length;
    await new Promise(setImmediate);
  }
  return total;
}

/** The file's PINs and whose they are, the unknown ones first. */
function pinsIn({ scans, users }: Reading, book: PinBook): ScanImport['pins'] {
  const names = new Map(users.map(user => [pinKey(user.pin), user.name]));
  return [...groupBy(scans, scan => pinKey(scan.pin))]
    .map(([pin, own]) => {
      const owner = book.ownerOn(pin, spanOf(own.map(dateOf)).to);
      const person = typeof owner === 'object' ? owner : undefined;
      return {
        pin,
        name: names.get(pin) ?? book.find(pin)?.name ?? null,
        employeeId: person?.id ?? null,
        fullName: person?.fullName ?? null,
        scans: own.length,
      };
    })
    .sort(
      (a, b) => Number(a.employeeId !== null) - Number(b.employeeId !== null),
    );
}

export async function importScans(
  db: Database,
  actor: Author,
  terminal: TerminalRow,
  bytes: Buffer,
  { preview, dateOrder }: ScanImportOptions,
  now: Instant,
): Promise<ScanImport> {
  const company = await loadCompany(db.read, terminal.companyId);
  const others = (await allTerminals(db.read, company.id)).filter(
    ({ id }) => id !== terminal.id,
  );
  const reading = await readScanFile(bytes, {
    zone: company.zoneOf(terminal.branchId),
    dateOrder,
    serial: terminal.serial,
    otherSerials: others.map(other => other.serial),
  });
  const book = await PinBook.load(
    db.read,
    terminal,
    reading.scans.map(scan => pinKey(scan.pin)),
  );
  const intake = preview
    ? await foresee(
        db.read,
        { company, terminal, address: null, now },
        book,
        reading,
      )
    : await takeIn(db, {
        terminal,
        reading,
        now,
        pushed: false,
        admit: async () => null,
      });
  const dates =
    reading.scans.length > 0
      ? spanOf(reading.scans.map(dateOf))
      : { from: null, to: null };
  if (!preview) {
    await db.write({ companyId: company.id }, async tx => {
      await updateTerminal(tx, terminal, { lastImportAt: now });
      await audit(tx, actor, 'terminal.import', terminal.id, {
        name: terminal.name,
        ...dates,
        ...intake,
      });
      await terminalChanged(tx, terminal);
    });
  }
  const { assumedDateOrder, otherTerminals } = reading;
  return {
    ...countsOf(reading, intake),
    ...dates,
    assumedDateOrder,
    otherTerminals,
    pins: pinsIn(reading, book),
  };
}
