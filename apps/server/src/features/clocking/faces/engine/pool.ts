import { MINUTE, SECOND } from '@attendance/rules';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { workerFile } from '../../../../platform/workers';
import type { PhotoTask, ReadFace } from './face.worker';

/** About as much as a worker gets through while a phone waits for its verdict. */
const QUEUE_PER_WORKER = 10;
/** A worker that takes this long has hung, and is replaced. */
const GIVE_UP_AFTER = MINUTE;

/** Half the cores, so that a rush of selfies leaves room for other punches. Each worker holds about 300 MB. */
export function workerCount(): number {
  const half = Math.min(4, Math.floor(availableParallelism() / 2));
  return Math.max(1, Number(process.env.FACE_WORKERS) || half);
}

/** The face workers. None starts until a face needs reading, and one then stays. */
export class FacePool {
  /** How long a phone is kept waiting, before its punch is saved without a verdict. */
  verdictWithin = 3 * SECOND;
  private pool: Piscina<PhotoTask[], (ReadFace | null)[]> | undefined;

  constructor(
    private readonly onError: (error: unknown) => void,
    readonly size = workerCount(),
  ) {}

  /** Whether a new photo would wait longer than a person should. */
  get full(): boolean {
    return (this.pool?.queueSize ?? 0) >= this.size * QUEUE_PER_WORKER;
  }

  /** An enrolment cannot be settled later, so it may wait longer than a punch, though not without limit. */
  get swamped(): boolean {
    return (this.pool?.queueSize ?? 0) >= this.size * QUEUE_PER_WORKER * 5;
  }

  /** Rejects if the worker dies or hangs. The pool then starts another. */
  read(tasks: PhotoTask[]): Promise<(ReadFace | null)[]> {
    return this.start().run(tasks, {
      signal: AbortSignal.timeout(GIVE_UP_AFTER),
    });
  }

  /** Loads the models while the person is still lining up their face. */
  warm(): void {
    this.start();
  }

  async close(): Promise<void> {
    await this.pool?.destroy();
    this.pool = undefined;
  }

  private start(): NonNullable<typeof this.pool> {
    if (!this.pool) {
      this.pool = new Piscina({
        filename: workerFile(import.meta.url, 'face'),
        minThreads: 1,
        maxThreads: this.size,
        idleTimeout: 10 * MINUTE,
        atomics: 'disabled',
        // Linux alone gives a thread a priority of its own.
        niceIncrement: process.platform === 'linux' ? 5 : 0,
      });
      this.pool.on('error', this.onError);
    }
    return this.pool;
  }
}
