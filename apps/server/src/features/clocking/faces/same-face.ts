import { sameFace, type Instant } from '@attendance/rules';
import { ownScope } from '../../../organisation/accounts/callers';
import type { Database, Db } from '../../../platform/database/database';
import { HR, notify, publish } from '../../../organisation/events/publish';
import { namesOf } from '../fraud/names';
import { notePairs } from '../fraud/pairs';
import { enqueue } from '../../../platform/jobs/jobs';
import type { PersonRef } from '../../../organisation/people/queries';
import { faceOf } from './queries';
import { currentTemplate, templatesOf } from './template';

/** One face under many names is plain to see from the first few. */
const MOST_PAIRS = 10;

export function searchLater(
  tx: Db,
  { id, companyId }: PersonRef,
  now: Instant,
): Promise<void> {
  return enqueue(tx, {
    id: `find-same-face:${id}:${now}`,
    kind: 'find-same-face',
    payload: { id, companyId },
  });
}

/** Shows HR who else has enrolled this person's face. It blocks nobody, since twins do work together. */
export async function findSameFace(
  db: Database,
  owner: PersonRef,
): Promise<void> {
  const { id, companyId } = owner;
  const own = currentTemplate((await faceOf(db.read, owner))[0]);
  if (!own) return;
  const others = (await templatesOf(db.read, { companyId }))
    .filter(other => other.employeeId !== id && sameFace(own, other.template))
    .slice(0, MOST_PAIRS)
    .map(other => other.employeeId);
  if (others.length === 0) return;
  await db.write(ownScope(owner), async tx => {
    const named = await namesOf(tx, companyId, [id, ...others]);
    for (const other of await notePairs(
      tx,
      'face',
      owner,
      others,
      Date.now(),
    )) {
      const values = {
        first: named(other).fullName,
        second: named(id).fullName,
      };
      await notify(tx, companyId, [HR], {
        code: 'same_face',
        values,
        link: { to: 'flagged' },
      });
    }
    await publish(tx, companyId, 'punch', [HR]);
  });
}
