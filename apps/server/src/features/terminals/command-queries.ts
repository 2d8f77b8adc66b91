import type { Page, Paging } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import { inserter, prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';
import type { TerminalRef } from './queries';

export type CommandRow = Row<'terminalCommands'>;

const COMMANDS_PER_POLL = 20;

export const insertCommands = inserter('terminalCommands');

const commandsOf = (db: Db, { companyId, id }: TerminalRef) =>
  db
    .selectFrom('terminalCommands')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('terminalId', '=', id);

export const dueCommands = prepared((db, args: TerminalRef & { now: number }) =>
  commandsOf(db, args)
    .where('dueAt', '<=', args.now)
    .orderBy('id')
    .limit(COMMANDS_PER_POLL),
);

export function unsentCommands(
  db: Db,
  terminal: TerminalRef,
  texts: string[],
): Promise<CommandRow[]> {
  return commandsOf(db, terminal)
    .where('dueAt', 'is not', null)
    .where('tries', '=', 0)
    .where('text', 'in', texts)
    .execute();
}

export async function updateCommand(
  tx: Db,
  terminal: TerminalRef,
  id: number,
  change: Partial<Omit<CommandRow, 'id'>>,
): Promise<CommandRow | undefined> {
  return tx
    .updateTable('terminalCommands')
    .set(change)
    .where('companyId', '=', terminal.companyId)
    .where('terminalId', '=', terminal.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

export function pageOfCommands(
  db: Db,
  terminal: TerminalRef,
  paging: Paging,
): Promise<Page<CommandRow>> {
  return readPage(commandsOf(db, terminal), ['id'], 'desc', paging);
}
