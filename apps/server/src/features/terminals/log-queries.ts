import {
  REJECTION_CODES,
  type Page,
  type Paging,
  type TerminalLogCode,
} from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import { inserter } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';
import type { TerminalRef } from './queries';

export const LOG_ENTRIES_KEPT = 1000;

/** Gives back the entries that were new. */
export const insertLogEntries = inserter('terminalLog', insert =>
  insert.onConflict(conflict => conflict.doNothing()).returning('code'),
);

const logOf = (db: Db, { companyId, id }: TerminalRef) =>
  db
    .selectFrom('terminalLog')
    .where('companyId', '=', companyId)
    .where('terminalId', '=', id);

export async function trimLog(tx: Db, terminal: TerminalRef): Promise<void> {
  const oldestKept = logOf(tx, terminal)
    .select('id')
    .orderBy('id', 'desc')
    .limit(1)
    .offset(LOG_ENTRIES_KEPT - 1);
  await tx
    .deleteFrom('terminalLog')
    .where('companyId', '=', terminal.companyId)
    .where('terminalId', '=', terminal.id)
    .where('id', '<', oldestKept)
    .execute();
}

export async function loggedSince(
  db: Db,
  terminal: TerminalRef,
  code: TerminalLogCode,
  since: number,
): Promise<boolean> {
  const entry = await logOf(db, terminal)
    .select('id')
    .where('code', '=', code)
    .where('receivedAt', '>', since)
    .executeTakeFirst();
  return entry !== undefined;
}

export function pageOfLog(
  db: Db,
  terminal: TerminalRef,
  paging: Paging,
): Promise<Page<Row<'terminalLog'>>> {
  return readPage(logOf(db, terminal).selectAll(), ['id'], 'desc', paging);
}

export function rejectionCounts(
  db: Db,
  companyId: string,
  ids: string[],
): Promise<{ terminalId: string; lines: number }[]> {
  return db
    .selectFrom('terminalLog')
    .select(({ fn }) => ['terminalId', fn.countAll<number>().as('lines')])
    .where('companyId', '=', companyId)
    .where('terminalId', 'in', ids)
    .where('code', 'in', REJECTION_CODES)
    .groupBy('terminalId')
    .execute();
}
