import { MINUTE, type Descriptor } from '@attendance/rules';
import { LRUCache } from 'lru-cache';
import type { PersonRef } from '../../../organisation/people/queries';
import type { Db } from '../../../platform/database/database';
import { templatesOf, type EnrolledFace } from './template';

/** A large branch takes too long to read for each selfie. A move, or another server's enrolment, shows within a minute. */
const branches = new LRUCache<
  string,
  EnrolledFace[],
  { db: Db; companyId: string }
>({
  max: 500,
  ttl: MINUTE,
  ttlAutopurge: true,
  ignoreFetchAbort: true,
  fetchMethod: (branchId, _stale, { context: { db, companyId } }) =>
    templatesOf(db, { companyId, branchId }),
});

export async function colleaguesOf(
  db: Db,
  { id, companyId }: PersonRef,
  branchId: string,
): Promise<Descriptor[]> {
  const faces = await branches.forceFetch(branchId, {
    context: { db, companyId },
  });
  return faces
    .filter(face => face.employeeId !== id)
    .map(face => face.template);
}

export function rereadColleagues(): void {
  branches.clear();
}
