import type { Page, Paging, PairKind } from '@attendance/contract';
import type { Bit } from '../../../platform/schema/columns';
import type { Db } from '../../../platform/database/database';
import { readPage } from '../../../platform/database/paging';
import { inserter, ofCompany } from '../../../platform/database/prepared';
import type { Row } from '../../../platform/schema/tables';
import type { PersonRef } from '../../../organisation/people/queries';

export const insertAttempts = inserter('attempts');

export function attemptsSince(
  db: Db,
  { id, companyId }: PersonRef,
  since: number,
): Promise<{ open: Bit }[]> {
  return db
    .selectFrom('attempts')
    .select('open')
    .where('employeeId', '=', id)
    .where('at', '>=', since)
    .where(ofCompany('attempts', companyId))
    .execute();
}

export async function closeAttempts(
  tx: Db,
  { id, companyId }: PersonRef,
): Promise<void> {
  await tx
    .updateTable('attempts')
    .set({ open: 0 })
    .where('employeeId', '=', id)
    .where('open', '=', 1)
    .where(ofCompany('attempts', companyId))
    .execute();
}

export function attemptPage(
  db: Db,
  companyId: string,
  filter: Paging & { employeeId?: string },
): Promise<Page<Row<'attempts'>>> {
  let query = db
    .selectFrom('attempts')
    .selectAll()
    .where('companyId', '=', companyId);
  if (filter.employeeId)
    query = query.where('employeeId', '=', filter.employeeId);
  return readPage(query, ['at', 'id'], 'desc', filter);
}

export interface Tally {
  employeeId: string;
  branchId: string | null;
  count: number;
}

export function tallySignals(
  db: Db,
  table: 'evidence' | 'attempts',
  companyId: string,
  since: number,
): Promise<Tally[]> {
  return db
    .selectFrom(table as 'evidence')
    .select(eb => [
      'employeeId',
      'branchId',
      eb.fn.countAll<number>().as('count'),
    ])
    .where('companyId', '=', companyId)
    .$if(table === 'evidence', query => query.where('signal', '=', 1))
    .where('at', '>=', since)
    .groupBy(['employeeId', 'branchId'])
    .execute();
}

export const insertPairs = inserter('pairs', insert =>
  insert.onConflict(conflict => conflict.doNothing()),
);

export function pairsByIds(
  db: Db,
  companyId: string,
  ids: string[],
): Promise<Row<'pairs'>[]> {
  return db
    .selectFrom('pairs')
    .selectAll()
    .where('id', 'in', ids)
    .where(ofCompany('pairs', companyId))
    .execute();
}

export function pairPage(
  db: Db,
  companyId: string,
  filter: Paging & { kind?: PairKind },
): Promise<Page<Row<'pairs'>>> {
  let query = db
    .selectFrom('pairs')
    .selectAll()
    .where('companyId', '=', companyId);
  if (filter.kind) query = query.where('kind', '=', filter.kind);
  return readPage(query, ['foundAt', 'id'], 'desc', filter);
}

export async function setPairAllowed(
  tx: Db,
  companyId: string,
  id: string,
  allowed: Bit,
): Promise<void> {
  await tx
    .updateTable('pairs')
    .set({ allowed })
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .execute();
}

export async function deleteFacePairs(
  tx: Db,
  { id, companyId }: PersonRef,
): Promise<void> {
  await tx
    .deleteFrom('pairs')
    .where('companyId', '=', companyId)
    .where('kind', '=', 'face')
    .where(eb => eb.or([eb('firstId', '=', id), eb('secondId', '=', id)]))
    .execute();
}
