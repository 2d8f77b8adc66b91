import type { Page, Paging, Pair, PairKind } from '@attendance/contract';
import { toIso, type Instant } from '@attendance/rules';
import type { Caller } from '../../../organisation/accounts/callers';
import { audit } from '../../../organisation/audit/audit';
import { bit } from '../../../platform/schema/columns';
import type { Db } from '../../../platform/database/database';
import { mapPage } from '../../../platform/database/paging';
import { HR, publish } from '../../../organisation/events/publish';
import { enrolledPhotos } from '../faces/queries';
import { orNotFound } from '../../../platform/refusal';
import { namesOf } from './names';
import {
  insertPairs,
  pairPage,
  pairsByIds,
  setPairAllowed,
} from './signal-queries';

/** Lists a person with each of the others for HR, and gives those of them whom HR has not allowed. */
export async function notePairs(
  tx: Db,
  kind: PairKind,
  { id, companyId }: { id: string; companyId: string },
  others: readonly string[],
  foundAt: Instant,
): Promise<string[]> {
  if (others.length === 0) return [];
  const pairs = [...new Set(others)].sort().map(other => {
    const [firstId, secondId] = id < other ? [id, other] : [other, id];
    return {
      id: `${kind}.${firstId}.${secondId}`,
      companyId,
      kind,
      firstId,
      secondId,
      foundAt,
      allowed: bit(false),
    };
  });
  await insertPairs(tx, pairs);
  const stored = await pairsByIds(
    tx,
    companyId,
    pairs.map(pair => pair.id),
  );
  return stored
    .filter(pair => !pair.allowed)
    .map(pair => (pair.firstId === id ? pair.secondId : pair.firstId));
}

export async function listPairs(
  db: Db,
  companyId: string,
  filter: Paging & { kind?: PairKind },
): Promise<Page<Pair>> {
  const page = await pairPage(db, companyId, filter);
  const ids = page.items.flatMap(pair => [pair.firstId, pair.secondId]);
  const named = await namesOf(db, companyId, ids);
  const photos = await enrolledPhotos(db, companyId, ids);
  return mapPage(page, pair => ({
    id: pair.id,
    kind: pair.kind,
    people: [pair.firstId, pair.secondId]
      .map(id => ({ ...named(id), photoRef: photos.get(id) ?? null }))
      .sort((a, b) => a.fullName.localeCompare(b.fullName)),
    foundAt: toIso(pair.foundAt),
    allowed: pair.allowed === 1,
  }));
}

export async function allowPair(
  tx: Db,
  caller: Caller,
  id: string,
  allowed: boolean,
): Promise<void> {
  const { companyId } = caller;
  const { kind, firstId, secondId, ...before } = orNotFound(
    (await pairsByIds(tx, companyId, [id]))[0],
  );
  const named = await namesOf(tx, companyId, [firstId, secondId]);
  await setPairAllowed(tx, companyId, id, bit(allowed));
  await audit(
    tx,
    caller,
    allowed ? 'pair.allow' : 'pair.disallow',
    firstId,
    {
      kind,
      names: [firstId, secondId].map(one => named(one).fullName),
    },
    {
      employeeIds: [firstId, secondId],
      before: { allowed: before.allowed === 1 },
      after: { allowed },
    },
  );
  await publish(tx, companyId, 'punch', [HR]);
}
