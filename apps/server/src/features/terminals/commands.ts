import {
  terminalRefusals,
  type NewCommand,
  type TerminalCommand,
} from '@attendance/contract';
import {
  MINUTE,
  addDays,
  hasLeft,
  instantAt,
  isPin,
  pinKey,
  toIso,
  worksAt,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { audit, type Author } from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import type { Database, Db } from '../../platform/database/database';
import { groupBy } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import { everyone, type Person } from '../../organisation/people/person';
import { terminalChanged } from './apply';
import {
  dueCommands,
  insertCommands,
  unsentCommands,
  updateCommand,
  type CommandRow,
} from './command-queries';
import { PinBook } from './pin-book';
import { allPins, pinsOfPerson } from './pin-queries';
import type { TerminalRef, TerminalRow } from './queries';
import { plainText } from './readers/reading';
import type { CommandResult } from './readers/zkteco';
import { heldScansOf } from './scan-queries';

const MAX_NAME_LENGTH = 24;
const MAX_TRIES = 3;
const RETRY_AFTER = 10 * MINUTE;
const MAX_RESULTS = 200;
const NO_SUCH_USER = -10;
const DELETE_USER = 'DATA DELETE USERINFO PIN=';

type Draft = Pick<CommandRow, 'subject' | 'text'>;

interface Drafts {
  commands: Draft[];
  skipped?: string[];
}

async function sendPeople(
  tx: Db,
  terminal: TerminalRow,
  today: LocalDate,
): Promise<Drafts> {
  const staff: Person[] = [];
  for await (const batch of everyone(tx, terminal.companyId)) {
    staff.push(
      ...batch.filter(
        person =>
          person.status === 'active' &&
          !hasLeft(person, today) &&
          worksAt(person, terminal.branchId, today),
      ),
    );
  }
  const known = await allPins(tx, terminal);
  const owned = groupBy(known, row => row.employeeId);
  const numberOf = (person: Person): string =>
    pinKey(person.employeeNumber ?? '');
  const book = await PinBook.load(tx, terminal, [
    ...known.map(row => row.pin),
    ...staff.map(numberOf),
  ]);
  const drafts: Required<Drafts> = { commands: [], skipped: [] };
  for (const person of staff) {
    const pin = [
      ...(owned.get(person.id) ?? []).map(row => row.pin),
      numberOf(person),
    ].find(key => {
      const owner = book.ownerOn(key, today);
      return isPin(key) && typeof owner === 'object' && owner.id === person.id;
    });
    if (pin === undefined) {
      drafts.skipped.push(person.fullName);
      continue;
    }
    book.note(pin, { removed: 0 });
    book.rematch(pin, today);
    const { spelling = pin, privilege } = book.find(pin) ?? {};
    const name = plainText(person.fullName, MAX_NAME_LENGTH);
    drafts.commands.push({
      subject: `${name} (${spelling})`,
      text: `DATA UPDATE USERINFO PIN=${spelling}\tName=${name}\tPri=${privilege ?? 0}`,
    });
  }
  await book.save(tx);
  return drafts;
}

const removal = ({ fullName }: Person, spelling: string): Draft => ({
  subject: `${fullName} (${spelling})`,
  text: DELETE_USER + spelling,
});

/** The command that deletes a PIN, if that is a leaver's and has gone to nobody else. */
function removalOf(
  book: PinBook,
  pin: string,
  today: LocalDate,
): Draft | undefined {
  const owner = book.ownerOn(pin, today);
  const row = book.find(pin);
  const gone =
    typeof owner === 'object' &&
    (owner.status === 'inactive' || hasLeft(owner, today));
  if (!gone || row?.employeeId !== owner.id) return undefined;
  return removal(owner, row.spelling);
}

const pinRemovedBy = ({ text }: CommandRow): string =>
  pinKey(text.slice(DELETE_USER.length));

async function removeLeavers(
  tx: Db,
  terminal: TerminalRow,
  asked: string[],
  today: LocalDate,
): Promise<Drafts> {
  const pins = [...new Set(asked.map(pinKey))];
  const book = await PinBook.load(tx, terminal, pins);
  const commands = pins.map(pin => {
    const command = removalOf(book, pin, today);
    if (!command) throw new Refusal(terminalRefusals.not_a_leaver, { pin });
    return command;
  });
  return { commands };
}

async function draft(
  tx: Db,
  terminal: TerminalRow,
  command: NewCommand,
  today: LocalDate,
): Promise<Drafts> {
  switch (command.kind) {
    case 'send_people':
      return sendPeople(tx, terminal, today);
    case 'remove_leavers':
      return removeLeavers(tx, terminal, command.pins, today);
    case 'ask_people':
      return { commands: [{ subject: '', text: 'DATA QUERY USERINFO' }] };
    case 'resend': {
      const { from, to } = command;
      const text = `DATA QUERY ATTLOG StartTime=${from} 00:00:00\tEndTime=${to} 23:59:59`;
      return { commands: [{ subject: `${from} – ${to}`, text }] };
    }
  }
}

async function enqueue(
  tx: Db,
  terminal: TerminalRef,
  kind: NewCommand['kind'],
  commands: Draft[],
  now: Instant,
  dueAt: Instant = 0,
): Promise<void> {
  const { companyId, id: terminalId } = terminal;
  const waiting = new Set(
    (await unsentCommands(tx, terminal))
      .filter(row => row.dueAt === dueAt)
      .map(row => row.text),
  );
  const queued = {
    companyId,
    terminalId,
    kind,
    createdAt: now,
    dueAt,
    tries: 0,
    result: null,
  };
  await insertCommands(
    tx,
    commands
      .filter(({ text }) => !waiting.has(text))
      .map(each => ({ ...queued, ...each })),
  );
  await terminalChanged(tx, terminal);
}

export async function queueCommand(
  tx: Db,
  actor: Author,
  terminal: TerminalRow,
  command: NewCommand,
  now: Instant,
): Promise<{ queued: number; skipped: string[] }> {
  if (terminal.kind !== 'zkteco')
    throw new Refusal(terminalRefusals.no_commands);
  const { companyId, id: terminalId, name } = terminal;
  const today = (await loadCompany(tx, companyId)).today(now);
  const { commands, skipped = [] } = await draft(tx, terminal, command, today);
  await enqueue(tx, terminal, command.kind, commands, now);
  await audit(tx, actor, 'terminal.command', terminalId, { name, ...command });
  return { queued: commands.length, skipped };
}

/** Has a leaver's PINs taken off their terminals once their last shift is over. It gives how many. */
export async function removeLeaversPins(
  tx: Db,
  actor: Author,
  person: Person,
  lastDate: LocalDate,
  now: Instant,
): Promise<number> {
  const { companyId } = person;
  const zone = (await loadCompany(tx, companyId)).zoneOf(person.branchId);
  const dueAt = instantAt(addDays(lastDate, 2), '00:00', zone);
  const kind = 'remove_leavers';
  const pins = (await pinsOfPerson(tx, person)).filter(
    pin => pin.kind === 'zkteco' && !pin.removed,
  );
  for (const { terminalId: id, terminalName: name, spelling } of pins) {
    await enqueue(
      tx,
      { companyId, id },
      kind,
      [removal(person, spelling)],
      now,
      dueAt,
    );
    await audit(tx, actor, 'terminal.command', id, {
      name,
      kind,
      pins: [spelling],
    });
  }
  return pins.length;
}

/** A removal can wait for days, and must not delete the fingers of someone who has been given the PIN since. */
async function overtakenRemovals(
  tx: Db,
  terminal: TerminalRow,
  due: CommandRow[],
  now: Instant,
): Promise<CommandRow[]> {
  const removals = due.filter(command => command.kind === 'remove_leavers');
  if (removals.length === 0) return [];
  const pins = removals.map(pinRemovedBy);
  const book = await PinBook.load(tx, terminal, pins);
  const today = (await loadCompany(tx, terminal.companyId)).today(now);
  const held = await heldScansOf(tx, terminal, { holds: ['left'], pins });
  return removals.filter(command => {
    const pin = pinRemovedBy(command);
    const usedSince = held.some(
      scan => scan.pin === pin && scan.receivedAt > command.createdAt,
    );
    return usedSince || !removalOf(book, pin, today);
  });
}

/** The lines for a poll's reply. A reply can be lost, so a command with no result is handed over again. */
export async function handOverCommands(
  db: Database,
  terminal: TerminalRow,
  now: Instant,
): Promise<string> {
  const { companyId, id } = terminal;
  if ((await dueCommands(db.read, { companyId, id, now })).length === 0)
    return '';
  return db.write({ companyId }, async tx => {
    const due = await dueCommands(tx, { companyId, id, now });
    const overtaken = await overtakenRemovals(tx, terminal, due, now);
    for (const command of overtaken)
      await updateCommand(tx, terminal, command.id, { dueAt: null });
    const sent = due.filter(command => !overtaken.includes(command));
    for (const command of sent) {
      const tries = command.tries + 1;
      await updateCommand(tx, terminal, command.id, {
        tries,
        dueAt: tries < MAX_TRIES ? now + RETRY_AFTER : null,
      });
    }
    await terminalChanged(tx, terminal);
    return sent.map(command => `C:${command.id}:${command.text}\n`).join('');
  });
}

const succeeded = ({ kind, result }: CommandRow): boolean =>
  result !== null &&
  (result >= 0 || (kind === 'remove_leavers' && result === NO_SUCH_USER));

export async function recordResults(
  db: Database,
  terminal: TerminalRow,
  results: CommandResult[],
): Promise<void> {
  await db.write({ companyId: terminal.companyId }, async tx => {
    const removed: string[] = [];
    for (const { id, result } of results.slice(0, MAX_RESULTS)) {
      const command = await updateCommand(tx, terminal, id, {
        result,
        dueAt: null,
      });
      if (command?.kind === 'remove_leavers' && succeeded(command))
        removed.push(pinRemovedBy(command));
    }
    const book = await PinBook.load(tx, terminal, removed);
    for (const pin of removed) book.note(pin, { removed: 1 });
    await book.save(tx);
    await terminalChanged(tx, terminal);
  });
}

export function toCommand(row: CommandRow): TerminalCommand {
  const { id, kind, subject, result } = row;
  const unsent = row.dueAt === null ? 'cancelled' : 'waiting';
  const unanswered = row.tries === 0 ? unsent : 'sent';
  const status =
    result === null ? unanswered : succeeded(row) ? 'done' : 'failed';
  return { id, kind, subject, result, status, createdAt: toIso(row.createdAt) };
}
