import Sqlite from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';
import { checkpointsFor } from './checkpoints';
import { SNAPSHOT_BATCH, kyselyOver, type Database, type Db } from './database';

export const IN_MEMORY = ':memory:';
/** A group stops growing after this long, so that reads get their turn. */
const GROUP_MS = 25;

interface Waiting {
  work(tx: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

type Runner = (
  query: Pick<CompiledQuery, 'sql' | 'parameters'>,
) => Promise<QueryResult<unknown>>;

type Execute = (parameters: readonly unknown[]) => QueryResult<unknown>;

function executorFor(statement: Sqlite.Statement): Execute {
  if (!statement.reader) {
    return parameters => ({
      rows: [],
      numAffectedRows: BigInt(statement.run(...parameters).changes),
    });
  }
  // The driver takes over twice as long to make an object as an array, and a compiled literal names one at no cost.
  const fields = statement
    .columns()
    .map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`);
  const toRow = new Function('values', `return { ${fields.join()} }`) as (
    values: unknown[],
  ) => object;
  statement.raw();
  return parameters => ({
    rows: (statement.all(...parameters) as unknown[][]).map(toRow),
  });
}

function runnerFor(connection: Sqlite.Database): Runner {
  const executors = new LRUCache<string, Execute>({
    max: 500,
    memoMethod: sql => executorFor(connection.prepare(sql)),
  });
  return async ({ sql, parameters }) => executors.memo(sql)(parameters);
}

/**
 * SQLite with group commit: the transactions that are waiting share one sync,
 * each in its own savepoint, and none is answered before that sync.
 */
export function openSqlite(file: string, { readonly = false } = {}): Database {
  const writer = new Sqlite(file, { readonly });
  if (!readonly) writer.pragma('journal_mode = WAL');
  // A reopened WAL file falls back to NORMAL, which can lose the last commits.
  writer.pragma('synchronous = FULL');
  // Erased personal text must not stay readable in the file.
  writer.pragma('secure_delete = ON');
  writer.pragma('temp_store = MEMORY');
  // The system caches the file as well, so more than these 10 MB buys little.
  writer.pragma('cache_size = -10000');
  const reader =
    file === IN_MEMORY ? writer : new Sqlite(file, { readonly: true });
  const runWrite = runnerFor(writer);
  const runRead = runnerFor(reader);
  const exec = (sql: string) => runWrite({ sql, parameters: [] });
  const tx = kyselyOver('sqlite', runWrite, () => database);

  const queue: Waiting[] = [];
  const checkpoints = checkpointsFor(writer);
  const listeners = [checkpoints.afterCommit];
  let draining: Promise<void> | undefined;
  let committing: Promise<void> | undefined;

  async function commitGroup(): Promise<void> {
    const group = queue.splice(0, 1);
    const answers: (() => void)[] = [];
    const deadline = performance.now() + GROUP_MS;
    try {
      await exec('begin immediate');
      for (const { work, resolve, reject } of group) {
        // A savepoint copies each page that is changed, and the first has nobody else's work to protect.
        const first = answers.length === 0;
        if (!first) await exec('savepoint work');
        try {
          const result = await work(tx);
          answers.push(() => resolve(result));
        } catch (error) {
          // A full disk ends the whole transaction, and with it the group.
          if (first || !writer.inTransaction) throw error;
          await exec('rollback to work');
          answers.push(() => reject(error));
        }
        if (!first) await exec('release work');
        if (performance.now() < deadline) group.push(...queue.splice(0, 1));
      }
      await exec('commit');
    } catch (error) {
      if (writer.inTransaction) await exec('rollback');
      for (const { reject } of group) reject(error);
      return;
    }
    for (const answer of [...answers, ...listeners]) answer();
  }

  async function drain(): Promise<void> {
    while (queue.length > 0) {
      await new Promise(setImmediate);
      await (committing = commitGroup());
      committing = undefined;
    }
    draining = undefined;
  }

  const database: Database = {
    dialect: 'sqlite',
    read: kyselyOver('sqlite', async query => {
      // A database in memory has one connection, which would show uncommitted rows.
      while (reader === writer && committing) await committing;
      // The writer keeps its cache across commits, while each commit empties the reader's.
      return (writer.inTransaction ? runRead : runWrite)(query);
    }),
    write: (_scope, work) =>
      new Promise((resolve, reject) => {
        queue.push({ work, resolve, reject });
        draining ??= drain();
      }),
    async snapshot(work) {
      const own = new Sqlite(file, { readonly: true }).exec('begin');
      await work(async function* (table) {
        let batch: object[] = [];
        for (const row of own
          .prepare<[], object>(`select * from "${table}"`)
          .iterate()) {
          if (batch.push(row) < SNAPSHOT_BATCH) continue;
          yield batch;
          batch = [];
        }
        yield batch;
      }).finally(() => own.close());
    },
    async forgetDeleted() {
      while (committing) await committing;
      checkpoints.emptySoon();
    },
    onCommit: listener => void listeners.push(listener),
    async close() {
      await draining;
      await checkpoints.close();
      reader.close();
      writer.close();
    },
  };
  return database;
}
