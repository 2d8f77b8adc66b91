import type Sqlite from 'better-sqlite3';
import { Piscina } from 'piscina';
import { workerFile } from '../workers';

/** How many pages of the log a worker copies into the database file at a time. */
const COPY_EVERY = 1000;
/** The length at which the writer copies what is left, so that the log can start again under constant load. */
const FINISH_AT = 16_000;

export interface Checkpoints {
  afterCommit(): void;
  /** Empties the log now or, while a backup still reads it, after a later commit. */
  emptySoon(): void;
  close(): Promise<void>;
}

/** Copying a long log takes over 100 ms, for which every call would wait if the writer did it alone. */
export function checkpointsFor(writer: Sqlite.Database): Checkpoints {
  writer.pragma(`wal_autocheckpoint = ${FINISH_AT}`);
  const pool = new Piscina<string, void>({
    filename: workerFile(import.meta.url, 'checkpoint'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10_000,
    atomics: 'disabled',
    resourceLimits: { maxYoungGenerationSizeMb: 1 },
  });
  // A failed copy loses nothing: the log stays, and the writer copies it.
  const ignore = (): void => undefined;
  pool.on('error', ignore);
  let copying: Promise<void> | undefined;

  async function copyIfLong(): Promise<void> {
    const [{ log, checkpointed }] = writer.pragma('wal_checkpoint(NOOP)') as [
      { log: number; checkpointed: number },
    ];
    if (log - checkpointed >= COPY_EVERY && log < FINISH_AT)
      await pool.run(writer.name);
  }

  let mustEmpty = false;
  function empty(): void {
    const patience = Number(writer.pragma('busy_timeout', { simple: true }));
    writer.pragma('busy_timeout = 0');
    try {
      mustEmpty =
        writer.pragma('wal_checkpoint(TRUNCATE)', { simple: true }) !== 0;
    } catch {
      mustEmpty = true;
    }
    writer.pragma(`busy_timeout = ${patience}`);
  }

  return {
    emptySoon: empty,
    afterCommit() {
      if (mustEmpty) empty();
      copying ??= copyIfLong()
        .catch(ignore)
        .finally(() => (copying = undefined));
    },
    async close() {
      await copying;
      await pool.destroy();
    },
  };
}
