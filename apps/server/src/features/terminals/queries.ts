import type { Page, Paging } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import { inserter, prepared } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';

export type TerminalRow = Row<'terminals'>;
export type TerminalRef = Pick<TerminalRow, 'companyId' | 'id'>;
export type AddressRow = Row<'terminalAddresses'>;

const CALLERS_KEPT = 200;

export const insertTerminals = inserter('terminals', insert =>
  insert
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id'),
);

const terminalsOf = (db: Db, companyId: string) =>
  db.selectFrom('terminals').selectAll().where('companyId', '=', companyId);

const byId = prepared((db, { companyId, id }: TerminalRef) =>
  terminalsOf(db, companyId).where('id', '=', id),
);

export async function findTerminal(
  db: Db,
  { companyId, id }: TerminalRef,
): Promise<TerminalRow | undefined> {
  return (await byId(db, { companyId, id }))[0];
}

const byCallKey = prepared((db, { callKey }: { callKey: string }) =>
  db.selectFrom('terminals').selectAll().where('callKey', '=', callKey),
);

/** The one look-up across companies: a call says nothing but who is calling. */
export async function findCalling(
  db: Db,
  callKey: string,
): Promise<TerminalRow | undefined> {
  return (await byCallKey(db, { callKey }))[0];
}

export function allTerminals(
  db: Db,
  companyId: string,
): Promise<TerminalRow[]> {
  return terminalsOf(db, companyId).orderBy('name').execute();
}

export function pageOfTerminals(
  db: Db,
  companyId: string,
  paging: Paging,
): Promise<Page<TerminalRow>> {
  return readPage(terminalsOf(db, companyId), ['name', 'id'], 'asc', paging);
}

/** For the job that watches every company's terminals. */
export function quietTerminals(db: Db, since: number): Promise<TerminalRow[]> {
  return db
    .selectFrom('terminals')
    .selectAll()
    .where('active', '=', 1)
    .where('silenceTold', '=', 0)
    .where('lastContactAt', '<', since)
    .execute();
}

export async function updateTerminal(
  tx: Db,
  { companyId, id }: TerminalRef,
  change: Partial<TerminalRow>,
): Promise<void> {
  await tx
    .updateTable('terminals')
    .set(change)
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
}

export const addressesOf = prepared(
  (db, { companyId, ids }: { companyId: string; ids: readonly string[] }) =>
    db
      .selectFrom('terminalAddresses')
      .selectAll()
      .where('companyId', '=', companyId)
      .where('terminalId', 'in', ids)
      .orderBy('seenAt', 'desc'),
);

export const insertAddresses = inserter('terminalAddresses', insert =>
  insert.onConflict(conflict => conflict.doNothing()),
);

export async function deleteAddress(
  tx: Db,
  { companyId, id }: TerminalRef,
  address: string,
): Promise<void> {
  await tx
    .deleteFrom('terminalAddresses')
    .where('companyId', '=', companyId)
    .where('terminalId', '=', id)
    .where('address', '=', address)
    .execute();
}

export async function saveCaller(
  tx: Db,
  caller: Row<'terminalCallers'>,
): Promise<void> {
  await tx
    .insertInto('terminalCallers')
    .values(caller)
    .onConflict(conflict => conflict.column('callKey').doUpdateSet(caller))
    .execute();
  const latest = tx
    .selectFrom('terminalCallers')
    .select('callKey')
    .orderBy('lastContactAt', 'desc')
    .limit(CALLERS_KEPT);
  await tx
    .deleteFrom('terminalCallers')
    .where('callKey', 'not in', latest)
    .execute();
}

export function unregisteredCallers(
  db: Db,
  since: number,
): Promise<Row<'terminalCallers'>[]> {
  return db
    .selectFrom('terminalCallers')
    .leftJoin('terminals', 'terminals.callKey', 'terminalCallers.callKey')
    .selectAll('terminalCallers')
    .where('terminals.id', 'is', null)
    .where('terminalCallers.lastContactAt', '>', since)
    .orderBy('terminalCallers.lastContactAt', 'desc')
    .execute();
}

export const advanceLastScan = prepared(
  (db, { companyId, id, at }: TerminalRef & { at: number }) =>
    db
      .updateTable('terminals')
      .set({ lastScanAt: at })
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .where(eb => eb('lastScanAt', 'is', null).or('lastScanAt', '<', at)),
);
