import { HOUR, MINUTE, SECOND, type Instant } from '@attendance/rules';
import { SYSTEM, type Db } from '../database/database';
import type { Row } from '../schema/tables';
import type { Services } from '../services';
import {
  claimJob,
  deleteJob,
  dueJobs,
  insertJobs,
  rescheduleJob,
} from './queries';
import { loggable } from '../logging';
import type { JobKind, JobList, JobPayloads } from './kinds';

const TICK_MS = SECOND;
/** A claim lapses this long after its server last renewed it, as when that server has died. */
const LEASE_MS = 15 * SECOND;
const AT_ONCE = 8;

interface Handler {
  run(payload: never): Promise<unknown>;
  everyMs?: number;
}

/** Stores a job with the transaction that calls for it. An `id` that is already waiting adds nothing. */
export async function enqueue<Kind extends JobKind>(
  tx: Db,
  job: { id: string; kind: Kind; payload: JobPayloads[Kind]; runAt?: Instant },
): Promise<void> {
  const { id, kind, runAt = Date.now() } = job;
  await insertJobs(tx, [
    { id, kind, payload: JSON.stringify(job.payload), runAt, attempts: 0 },
  ]);
}

/** Runs stored jobs, each on one server at a time. One that is cut short runs again, so it must be safe to repeat. */
export class Jobs {
  private readonly handlers = new Map<string, Handler>();
  private readonly running = new Map<string, Promise<void>>();
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly services: Services) {}

  add({ stored, recurring }: Partial<JobList>): void {
    for (const [kind, run] of Object.entries(stored ?? {}))
      this.handlers.set(kind, { run });
    for (const [kind, job] of Object.entries(recurring ?? {}))
      this.handlers.set(kind, job);
  }

  async start(): Promise<void> {
    const recurring = [...this.handlers]
      .filter(([, { everyMs }]) => everyMs)
      .map(([kind]) => ({
        id: kind,
        kind,
        payload: '{}',
        runAt: Date.now(),
        attempts: 0,
      }));
    await this.services.db.write(SYSTEM, tx => insertJobs(tx, recurring));
    this.timer = setInterval(() => {
      this.startDue().catch((error: unknown) =>
        this.services.log.warn(loggable(error), 'Jobs could not be read'),
      );
    }, TICK_MS);
  }

  /** Runs whatever is due, to the end. */
  async runDue(): Promise<void> {
    while ((await this.startDue()) > 0)
      await Promise.all(this.running.values());
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await Promise.all(this.running.values());
  }

  private async startDue(): Promise<number> {
    for (const job of await dueJobs(this.services.db.read, {
      now: Date.now(),
    })) {
      const handler = this.handlers.get(job.kind);
      if (!handler || this.running.has(job.id) || this.running.size >= AT_ONCE)
        continue;
      const done = this.run(job, handler)
        .catch((error: unknown) =>
          this.services.log.error(
            { ...loggable(error), job: job.kind },
            'A job failed',
          ),
        )
        .finally(() => this.running.delete(job.id));
      this.running.set(job.id, done);
    }
    return this.running.size;
  }

  private async run(
    job: Row<'jobs'>,
    { run, everyMs }: Handler,
  ): Promise<void> {
    const { db } = this.services;
    const runAfter = (delay: number) =>
      db.write(SYSTEM, tx => rescheduleJob(tx, job.id, Date.now() + delay));
    if (
      !(await db.write(SYSTEM, tx => claimJob(tx, job, Date.now() + LEASE_MS)))
    )
      return;
    const renewal = setInterval(
      () => void runAfter(LEASE_MS).catch(() => undefined),
      LEASE_MS / 3,
    );
    try {
      await run(JSON.parse(job.payload) as never).finally(() =>
        clearInterval(renewal),
      );
    } catch (error) {
      await runAfter(
        everyMs ? MINUTE : Math.min(5 * SECOND * 2 ** job.attempts, HOUR),
      );
      throw error;
    }
    await (everyMs
      ? runAfter(everyMs)
      : db.write(SYSTEM, tx => deleteJob(tx, job.id)));
  }
}
