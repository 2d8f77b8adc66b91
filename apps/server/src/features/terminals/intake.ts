import type { TerminalLogCode, ScanImport } from '@attendance/contract';
import { datedAhead, instantAt, pinKey, type Instant } from '@attendance/rules';
import { loadCompany, type Company } from '../../organisation/company/company';
import { bit } from '../../platform/schema/columns';
import type { Database, Db } from '../../platform/database/database';
import { HR, notify } from '../../organisation/events/publish';
import { orNotFound } from '../../platform/refusal';
import { applyScans, inSteps, terminalChanged } from './apply';
import { dateOf } from './judge';
import { LOG_ENTRIES_KEPT, insertLogEntries, trimLog } from './log-queries';
import { PinBook } from './pin-book';
import {
  findTerminal,
  updateTerminal,
  type TerminalRef,
  type TerminalRow,
} from './queries';
import {
  EARLIEST_PLAUSIBLE,
  type Reading,
  type Scan,
  type TerminalEvent,
  type TerminalUser,
} from './readers/reading';
import { scansAt, type NewScan } from './scan-queries';

const REJECTED_NAMED = 50;
const CLOCK_TROUBLE: TerminalLogCode[] = [
  'clock_set',
  'wrong_clock',
  'wrong_zone',
];

export interface Intake {
  added: number;
  held: number;
}

/** One transaction's view of where scans come from. `address` is set when that is not trusted. */
export interface ScanOrigin {
  company: Company;
  terminal: TerminalRow;
  address: string | null;
  now: Instant;
}

const keyOf = ({ wallTime, pin }: Scan): string => `${wallTime} ${pinKey(pin)}`;

/** Without repeats, and cut into the steps that are each stored in one transaction. */
export function stepsOf(scans: readonly Scan[]): Scan[][] {
  const unique = new Map(scans.map(scan => [keyOf(scan), scan]));
  return inSteps(unique.values());
}

/** The scans that are new, and those that so far only an untrusted address had vouched for. */
export async function unseenScans(
  db: Db,
  source: ScanOrigin,
  scans: Scan[],
): Promise<{ fresh: NewScan[]; vouched: NewScan[] }> {
  const { company, terminal, address, now } = source;
  const rows = await scansAt(
    db,
    terminal,
    scans.map(scan => scan.wallTime),
  );
  const stored = new Map(rows.map(row => [keyOf(row), row]));
  const zone = company.zoneOf(terminal.branchId);
  const [fresh, vouched]: [NewScan[], NewScan[]] = [[], []];
  for (const scan of scans) {
    const known = stored.get(keyOf(scan));
    const at = instantAt(dateOf(scan), scan.wallTime.slice(11), zone);
    const ahead = bit(datedAhead(at, now));
    if (known?.address && !address) vouched.push({ ...known, address, ahead });
    if (known) continue;
    fresh.push({
      companyId: company.id,
      terminalId: terminal.id,
      branchId: terminal.branchId,
      pin: pinKey(scan.pin),
      wallTime: scan.wallTime,
      at,
      status: scan.status,
      verify: scan.verify,
      address,
      ahead,
      receivedAt: now,
      hold: null,
      employeeId: null,
      punchId: null,
    });
  }
  return { fresh, vouched };
}

async function log(
  tx: Db,
  { terminal, now }: ScanOrigin,
  events: TerminalEvent[],
): Promise<void> {
  const { companyId, id: terminalId } = terminal;
  const entries = events.slice(-LOG_ENTRIES_KEPT).map(({ code, text }) => ({
    companyId,
    terminalId,
    code,
    text,
    receivedAt: now,
  }));
  const added = await insertLogEntries(tx, entries);
  if (added.length === 0) return;
  await trimLog(tx, terminal);
  if (
    terminal.clockWarningAt === null &&
    added.some(({ code }) => CLOCK_TROUBLE.includes(code))
  ) {
    await updateTerminal(tx, terminal, { clockWarningAt: now });
    const link = { to: 'terminals', id: terminalId } as const;
    await notify(tx, companyId, [HR], {
      code: 'terminal_clock',
      values: { terminal: terminal.name },
      link,
    });
  }
}

async function storeUsers(
  tx: Db,
  { company, terminal, now }: ScanOrigin,
  users: TerminalUser[],
  pushed: boolean,
): Promise<void> {
  const latest = new Map(users.map(user => [pinKey(user.pin), user]));
  const book = await PinBook.load(tx, terminal, latest.keys());
  const today = company.today(now);
  for (const [pin, { pin: spelling, name, privilege }] of latest) {
    book.note(pin, {
      name: name || undefined,
      privilege,
      ...(pushed && { spelling }),
    });
    book.rematch(pin, today);
  }
  await book.save(tx);
}

async function storeStep(
  tx: Db,
  source: ScanOrigin,
  scans: Scan[],
  pushed: boolean,
): Promise<Intake & { events: TerminalEvent[] }> {
  const { company, terminal, address, now } = source;
  const { fresh, vouched } = await unseenScans(tx, source, scans);
  const unapplied = [...fresh, ...vouched];
  const book = await PinBook.load(
    tx,
    terminal,
    unapplied.map(scan => scan.pin),
  );
  const judged = await applyScans(tx, company, book, unapplied, now);
  const isFresh = new Set(fresh.map(keyOf));
  const held = judged.filter(
    scan => scan.hold && isFresh.has(keyOf(scan)),
  ).length;
  const outcome = { added: fresh.length, held, events: [] };
  if (address || !pushed) return outcome;
  // A file may pad a PIN, so only the terminal's own spelling is fit for commands.
  for (const { pin } of scans) {
    if (book.find(pinKey(pin))) book.note(pinKey(pin), { spelling: pin });
  }
  await book.save(tx);
  const impossible = fresh.filter(
    scan => scan.ahead || scan.wallTime < EARLIEST_PLAUSIBLE,
  );
  return {
    ...outcome,
    events: impossible.map(scan => ({
      code: 'wrong_clock',
      text: dateOf(scan),
    })),
  };
}

/** What an import and the generic call answer. */
export function countsOf(
  { scans, rejected }: Reading,
  { added, held }: Intake,
): Pick<
  ScanImport,
  keyof Intake | 'scans' | 'duplicates' | 'rejected' | 'rejectedRows'
> {
  return {
    scans: scans.length,
    added,
    duplicates: scans.length - added,
    held,
    rejected: rejected.length,
    rejectedRows: rejected.slice(0, REJECTED_NAMED),
  };
}

export interface Delivery {
  terminal: TerminalRef;
  reading: Reading;
  pushed: boolean;
  now: Instant;
  /** Runs first in each transaction, and gives the sender's address if it is not trusted. */
  admit(tx: Db, terminal: TerminalRow): Promise<string | null>;
}

/** Stores a reading, step by step. It resolves once all is durable; after a failure, the same reading can come again. */
export async function takeIn(
  db: Database,
  { terminal: ref, reading, pushed, now, admit }: Delivery,
): Promise<Intake> {
  const total = { added: 0, held: 0 };
  const [first = [], ...rest] = stepsOf(reading.scans);
  for (const scans of [first, ...rest]) {
    const step = await db.write({ companyId: ref.companyId }, async tx => {
      const terminal = orNotFound(await findTerminal(tx, ref));
      const address = await admit(tx, terminal);
      const source = {
        company: await loadCompany(tx, ref.companyId),
        terminal,
        address,
        now,
      };
      if (scans === first && !address)
        await storeUsers(tx, source, reading.users, pushed);
      const stored = await storeStep(tx, source, scans, pushed);
      const told =
        scans === first
          ? [...reading.rejected, ...(address ? [] : reading.events)]
          : [];
      await log(tx, source, [...told, ...stored.events]);
      await terminalChanged(tx, terminal);
      return stored;
    });
    total.added += step.added;
    total.held += step.held;
    if (rest.length > 0) await new Promise(setImmediate);
  }
  return total;
}
