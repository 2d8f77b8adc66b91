import { LRUCache } from 'lru-cache';
import { deleteJob, insertJobs } from '../jobs/queries';
import { SYSTEM, type Database } from './database';

/** More than a punch writes. */
const PROBE = {
  id: 'probe',
  kind: 'probe',
  payload: ' '.repeat(64 * 1024),
  runAt: 0,
  attempts: 0,
};

/** A check that fails unless a write reaches the disk. Anyone may ask for it, so it writes at most five times a second. */
export function writeProbe(db: Database): () => Promise<void> {
  const recent = new LRUCache<'probe', Promise<void>>({
    max: 1,
    ttl: 200,
    memoMethod: () =>
      db.write(SYSTEM, async tx => {
        await insertJobs(tx, [PROBE]);
        await deleteJob(tx, PROBE.id);
      }),
  });
  return () => recent.memo('probe');
}
