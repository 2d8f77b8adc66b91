import { LRUCache } from 'lru-cache';
import { deleteJob, insertJobs } from './jobs/queries';
import { SYSTEM } from './database/database';
import type { Storage } from './storage';

/** More than a punch writes. */
const PROBE = {
  id: 'probe',
  kind: 'probe',
  payload: ' '.repeat(64 * 1024),
  runAt: 0,
  attempts: 0,
};

/** A check that fails unless the database and the file store both take a write. Anyone may ask for it, so it writes at most five times a second. */
export function writeProbe({ db, files }: Storage): () => Promise<void> {
  const recent = new LRUCache<'probe', Promise<void>>({
    max: 1,
    ttl: 200,
    async memoMethod() {
      await db.write(SYSTEM, async tx => {
        await insertJobs(tx, [PROBE]);
        await deleteJob(tx, PROBE.id);
      });
      await files.put(PROBE.id, Buffer.from(PROBE.payload));
      await files.remove(PROBE.id);
    },
  });
  return () => recent.memo('probe');
}
