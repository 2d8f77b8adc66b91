import type { TerminalCommand } from '@attendance/contract';
import { MINUTE, toIso, type Instant } from '@attendance/rules';
import type { Database, Db } from '../../platform/database/database';
import { terminalChanged } from './apply';
import { dueCommands, updateCommand, type CommandRow } from './command-queries';
import { pinRemovedBy, removalOf } from './commands';
import { heldScansOf } from './held-queries';
import { PinBook } from './pin-book';
import type { TerminalRow } from './queries';
import type { CommandResult } from './readers/zkteco';
import { loadSite } from './site';

const MAX_TRIES = 3;
const RETRY_AFTER = 10 * MINUTE;
const MAX_RESULTS = 200;
const NO_SUCH_USER = -10;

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
  const site = await loadSite(tx, terminal, now);
  const book = await PinBook.load(tx, site, pins);
  const today = site.company.today(now);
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
  now: Instant,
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
    const book = await PinBook.load(
      tx,
      await loadSite(tx, terminal, now),
      removed,
    );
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
