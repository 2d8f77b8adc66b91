import type { ApiKey } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { API_KEY_PREFIX } from '../../organisation/accounts/callers';
import { digest, newSecret } from '../../organisation/accounts/secrets';
import { audit, type Author } from '../../organisation/audit/audit';
import type { Db } from '../../platform/database/database';
import type { Row } from '../../platform/schema/tables';
import { HR, publish } from '../../organisation/events/publish';
import { orNotFound } from '../../platform/refusal';
import { isoOrNull } from './period';
import { insertApiKeys, updateApiKey } from './queries';

export function toApiKey({
  id,
  name,
  createdAt,
  lastUsedAt,
}: Row<'apiKeys'>): ApiKey {
  return {
    id,
    name,
    createdAt: toIso(createdAt),
    lastUsedAt: isoOrNull(lastUsedAt),
  };
}

export async function issueApiKey(
  tx: Db,
  actor: Author,
  name: string,
  now: Instant,
): Promise<ApiKey & { token: string }> {
  const { companyId } = actor;
  const token = API_KEY_PREFIX + newSecret();
  const row = {
    id: randomUUID(),
    companyId,
    name,
    tokenHash: digest(token),
    createdAt: now,
    lastUsedAt: null,
    revokedAt: null,
  };
  await insertApiKeys(tx, [row]);
  await audit(tx, actor, 'api_key.create', row.id, { name });
  await publish(tx, companyId, 'month', [HR]);
  return { ...toApiKey(row), token };
}

export async function revokeApiKey(
  tx: Db,
  actor: Author,
  id: string,
  now: Instant,
): Promise<void> {
  const key = orNotFound(
    await updateApiKey(tx, actor.companyId, id, { revokedAt: now }),
  );
  await audit(tx, actor, 'api_key.revoke', id, key);
  await publish(tx, actor.companyId, 'month', [HR]);
}
