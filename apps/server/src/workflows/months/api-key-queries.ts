import type { Db } from '../../platform/database/database';
import { inserter } from '../../platform/database/prepared';
import type { Row } from '../../platform/schema/tables';

export type StoredApiKey = Row<'apiKeys'>;

export const insertApiKeys = inserter('apiKeys');

/** In any company, since a client's id must be unique among them all. */
export function apiKeyById(
  db: Db,
  id: string,
): Promise<StoredApiKey | undefined> {
  return db
    .selectFrom('apiKeys')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

export function liveApiKeys(
  db: Db,
  companyId: string,
): Promise<StoredApiKey[]> {
  return db
    .selectFrom('apiKeys')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('revokedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

/** Gives the key, if it was live. */
export function updateApiKey(
  db: Db,
  companyId: string,
  id: string,
  change: Partial<Pick<StoredApiKey, 'lastUsedAt' | 'revokedAt' | 'holderId'>>,
): Promise<{ name: string } | undefined> {
  return db
    .updateTable('apiKeys')
    .set(change)
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .where('revokedAt', 'is', null)
    .returning('name')
    .executeTakeFirst();
}
