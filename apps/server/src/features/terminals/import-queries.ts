import type { Page, Paging } from '@attendance/contract';
import type { Db } from '../../platform/database/database';
import { readPage } from '../../platform/database/paging';
import type { NewRow, Row } from '../../platform/schema/tables';

export type ImportRow = Row<'terminalImports'>;

/** The same scans, brought to the same terminal again, are the same import. */
export function saveImport(
  tx: Db,
  row: NewRow<'terminalImports'>,
): Promise<ImportRow> {
  return tx
    .insertInto('terminalImports')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['terminalId', 'digest']).doUpdateSet(eb => ({
        added: eb('terminalImports.added', '+', row.added),
      })),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findImport(
  db: Db,
  companyId: string,
  importId: string,
): Promise<ImportRow | undefined> {
  return db
    .selectFrom('terminalImports')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('importId', '=', importId)
    .executeTakeFirst();
}

export function pageOfImports(
  db: Db,
  companyId: string,
  filter: Paging & { terminalId?: string },
): Promise<Page<ImportRow & { terminalName: string }>> {
  const { terminalId } = filter;
  const query = db
    .selectFrom('terminalImports')
    .innerJoin('terminals', 'terminals.id', 'terminalId')
    .selectAll('terminalImports')
    .select('terminals.name as terminalName')
    .where('terminalImports.companyId', '=', companyId);
  return readPage(
    terminalId ? query.where('terminalId', '=', terminalId) : query,
    ['terminalImports.id'],
    'desc',
    filter,
  );
}

/** Its rejected lines go with it, and the terminal's last import is then the one before. */
export async function deleteImport(
  tx: Db,
  { companyId, terminalId, id, at }: ImportRow,
): Promise<void> {
  await tx
    .deleteFrom('terminalImports')
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .execute();
  await tx
    .deleteFrom('terminalLog')
    .where('companyId', '=', companyId)
    .where('terminalId', '=', terminalId)
    .where('receivedAt', '=', at)
    .execute();
  await tx
    .updateTable('terminals')
    .set(eb => ({
      lastImportAt: eb
        .selectFrom('terminalImports')
        .select(({ fn }) => fn.max('at').as('at'))
        .where('terminalId', '=', terminalId),
    }))
    .where('companyId', '=', companyId)
    .where('id', '=', terminalId)
    .execute();
}
