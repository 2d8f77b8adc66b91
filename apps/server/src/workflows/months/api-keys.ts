import type { ApiKey, ApiKeyFields, IssuedApiKey } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/rules';
import { randomUUID } from 'node:crypto';
import { API_KEY_PREFIX } from '../../organisation/accounts/callers';
import { digest, newSecret } from '../../organisation/accounts/secrets';
import { audit, type Author } from '../../organisation/audit/audit';
import { HR, publish } from '../../organisation/events/publish';
import { loadPeople } from '../../organisation/people/person';
import {
  mayForEveryone,
  type User,
} from '../../organisation/permissions/permissions';
import type { Db } from '../../platform/database/database';
import { conflict, orNotFound } from '../../platform/refusal';
import {
  apiKeyById,
  insertApiKeys,
  liveApiKeys,
  updateApiKey,
  type StoredApiKey,
} from './api-key-queries';
import { isoOrNull } from './period';

async function toApiKey(db: Db, key: StoredApiKey): Promise<ApiKey> {
  const [holder] = await loadPeople(db, key.companyId, [key.holderId]);
  return {
    id: key.id,
    name: key.name,
    createdAt: toIso(key.createdAt),
    lastUsedAt: isoOrNull(key.lastUsedAt),
    holderId: key.holderId,
    holderName: holder?.fullName ?? null,
    works:
      holder?.status === 'active' && mayForEveryone(holder, 'attendance.read'),
  };
}

/** The company's keys that are not revoked, or those of one holder. */
export async function listApiKeys(
  db: Db,
  companyId: string,
  holderId?: string,
): Promise<ApiKey[]> {
  const keys: ApiKey[] = [];
  for (const key of await liveApiKeys(db, companyId)) {
    if (key.holderId === (holderId ?? key.holderId))
      keys.push(await toApiKey(db, key));
  }
  return keys;
}

export async function issueApiKey(
  tx: Db,
  user: User,
  { id = randomUUID(), name }: ApiKeyFields,
  now: Instant,
): Promise<IssuedApiKey> {
  const { companyId } = user;
  const stored = await apiKeyById(tx, id);
  if (stored && (stored.companyId !== companyId || stored.revokedAt !== null))
    throw conflict(['This id is already in use', 'Id ini sudah dipakai'], 'id');
  if (stored) return { ...(await toApiKey(tx, stored)), token: null };

  const token = API_KEY_PREFIX + newSecret();
  const key = {
    id,
    companyId,
    name,
    holderId: user.id,
    tokenHash: digest(token),
    createdAt: now,
    lastUsedAt: null,
    revokedAt: null,
  };
  await insertApiKeys(tx, [key]);
  await audit(tx, user, 'api_key.create', id, { name });
  await publish(tx, companyId, 'month', [HR]);
  return { ...(await toApiKey(tx, key)), token };
}

export async function takeOverApiKey(
  tx: Db,
  user: User,
  id: string,
): Promise<void> {
  const key = orNotFound(
    await updateApiKey(tx, user.companyId, id, { holderId: user.id }),
  );
  await audit(tx, user, 'api_key.take_over', id, key);
  await publish(tx, user.companyId, 'month', [HR]);
}

export async function revokeApiKey(
  tx: Db,
  author: Author,
  id: string,
  now: Instant,
): Promise<void> {
  const key = orNotFound(
    await updateApiKey(tx, author.companyId, id, { revokedAt: now }),
  );
  await audit(tx, author, 'api_key.revoke', id, key);
  await publish(tx, author.companyId, 'month', [HR]);
}
