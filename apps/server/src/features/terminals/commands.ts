import { terminalRefusals, type NewCommand } from '@attendance/contract';
import {
  addDays,
  hasLeft,
  instantAt,
  isPin,
  pinKey,
  worksAt,
  type Instant,
  type LocalDate,
} from '@attendance/rules';
import { audit, type Author } from '../../organisation/audit/audit';
import { loadCompany } from '../../organisation/company/company';
import type { Database, Db } from '../../platform/database/database';
import { chunksOf, groupBy } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import { giveWay } from '../../platform/tasks/give-way';
import { defineTask, runTask } from '../../platform/tasks/tasks';
import {
  everyone,
  loadPeople,
  type Person,
} from '../../organisation/people/person';
import { terminalChanged } from './apply';
import {
  insertCommands,
  unsentCommands,
  type CommandRow,
} from './command-queries';
import { PINS_PER_STEP, PinBook } from './pin-book';
import { pinsOfPeople, pinsOfPerson } from './pin-queries';
import type { TerminalRef } from './queries';
import { plainText } from './readers/reading';
import { loadSite, type Site } from './site';

const MAX_NAME_LENGTH = 24;
const DELETE_USER = 'DATA DELETE USERINFO PIN=';

type Draft = Pick<CommandRow, 'subject' | 'text'>;

interface Drafts {
  commands: Draft[];
  skipped?: string[];
}

/** Someone whose return is already recorded keeps their fingers on the terminal. */
const isGone = (person: Person, today: LocalDate): boolean =>
  hasLeft(person, person.joinDate > today ? person.joinDate : today) ||
  (person.status === 'inactive' && person.joinDate <= today);

async function sendPeople(tx: Db, site: Site, ids: string[]): Promise<Drafts> {
  if (ids.length === 0) return { commands: [] };
  const { company, terminal, now } = site;
  const today = company.today(now);
  const staff = (await loadPeople(tx, company.id, ids)).sort(
    (a, b) => ids.indexOf(a.id) - ids.indexOf(b.id),
  );
  const known = await pinsOfPeople(tx, terminal, ids);
  const owned = groupBy(known, row => row.employeeId);
  const numberOf = (person: Person): string =>
    pinKey(person.employeeNumber ?? '');
  const book = await PinBook.load(tx, site, [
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
    book.rematch(pin);
    const { spelling = pin, privilege } = book.find(pin) ?? {};
    const name = plainText(person.fullName, MAX_NAME_LENGTH);
    // Sending 0 for a rank that is not known would demote the terminal's administrator.
    const rank = privilege == null ? '' : `\tPri=${privilege}`;
    drafts.commands.push({
      subject: `${name} (${spelling})`,
      text: `DATA UPDATE USERINFO PIN=${spelling}\tName=${name}${rank}`,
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
export function removalOf(
  book: PinBook,
  pin: string,
  today: LocalDate,
): Draft | undefined {
  const owner = book.ownerOn(pin, today);
  const row = book.find(pin);
  const gone = typeof owner === 'object' && isGone(owner, today);
  if (!gone || row?.employeeId !== owner.id) return undefined;
  return removal(owner, row.spelling);
}

export const pinRemovedBy = ({ text }: CommandRow): string =>
  pinKey(text.slice(DELETE_USER.length));

async function removeLeavers(
  tx: Db,
  site: Site,
  asked: string[],
): Promise<Drafts> {
  const today = site.company.today(site.now);
  const pins = [...new Set(asked.map(pinKey))];
  const book = await PinBook.load(tx, site, pins);
  const commands = pins.map(pin => {
    const command = removalOf(book, pin, today);
    if (!command) throw new Refusal(terminalRefusals.not_a_leaver, { pin });
    return command;
  });
  return { commands };
}

interface CommandStep {
  terminalId: string;
  now: Instant;
  command: NewCommand;
  /** Some of those whose names are sent. */
  staff: string[];
  /** On the first step. */
  actor?: Author;
}

async function draft(
  tx: Db,
  site: Site,
  { command, staff }: CommandStep,
): Promise<Drafts> {
  switch (command.kind) {
    case 'send_people':
      return sendPeople(tx, site, staff);
    case 'remove_leavers':
      return removeLeavers(tx, site, command.pins);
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
  if (commands.length === 0) return;
  const { companyId, id: terminalId } = terminal;
  const waiting = new Set(
    (
      await unsentCommands(
        tx,
        terminal,
        commands.map(each => each.text),
      )
    )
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

const queueCommandsTask = defineTask(
  'queue-commands',
  async (tx, step: CommandStep, companyId) => {
    const { terminalId: id, now, command, actor } = step;
    const site = await loadSite(tx, { companyId, id }, now);
    const { commands, skipped = [] } = await draft(tx, site, step);
    await enqueue(tx, site.terminal, command.kind, commands, now);
    if (actor)
      await audit(tx, actor, 'terminal.command', id, {
        name: site.terminal.name,
        ...command,
      });
    return { queued: commands.length, skipped };
  },
);

async function staffAt(
  db: Db,
  { company, terminal, now }: Site,
): Promise<string[]> {
  const today = company.today(now);
  const ids: string[] = [];
  for await (const batch of everyone(db, company.id)) {
    for (const person of batch) {
      if (!isGone(person, today) && worksAt(person, terminal.branchId, today))
        ids.push(person.id);
    }
    await giveWay();
  }
  return ids;
}

export async function queueCommand(
  db: Database,
  { companyId, id }: Author,
  site: Site,
  command: NewCommand,
): Promise<{ queued: number; skipped: string[] }> {
  const { terminal, now } = site;
  if (terminal.kind !== 'zkteco')
    throw new Refusal(terminalRefusals.no_commands);
  const named =
    command.kind === 'send_people' ? await staffAt(db.read, site) : [];
  const [first = [], ...rest] = chunksOf(named, PINS_PER_STEP);
  const step = { terminalId: terminal.id, now, command };
  const results = await runTask(db, queueCommandsTask, companyId, [
    { ...step, staff: first, actor: { companyId, id } },
    ...rest.map(staff => ({ ...step, staff })),
  ]);
  return {
    queued: results.reduce((sum, each) => sum + each.queued, 0),
    skipped: results.flatMap(each => each.skipped),
  };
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
    await audit(
      tx,
      actor,
      'terminal.command',
      id,
      {
        name,
        kind,
        pins: [spelling],
      },
      { employeeIds: [person.id] },
    );
  }
  return pins.length;
}
