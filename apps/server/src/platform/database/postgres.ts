import { hash } from 'node:crypto';
import type { CompiledQuery, QueryResult } from 'kysely';
import pg from 'pg';
import {
  SNAPSHOT_BATCH,
  kyselyOver,
  type Database,
  type Db,
  type WriteScope,
} from './database';
import { statementName } from './prepared';

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** A server that freezes or vanishes inside a transaction would otherwise keep its locks, and others waiting, for hours. */
const LET_GO = `set local idle_in_transaction_session_timeout = '15s'`;

const ignore = (): void => undefined;

function over(client: pg.Pool | pg.PoolClient, writesTo?: () => Database): Db {
  return kyselyOver(
    'postgres',
    async ({
      sql,
      parameters,
    }: CompiledQuery): Promise<QueryResult<unknown>> => {
      const { rows, rowCount } = await client.query({
        name: statementName(sql),
        text: sql,
        values: [...parameters],
      });
      return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
    },
    writesTo,
  );
}

/** Every lock is taken at the start and in one order, so transactions cannot deadlock. */
function locksFor({ companyId, employeeIds }: WriteScope): string {
  const key = (id: string) => parseInt(hash('md5', id).slice(0, 13), 16);
  const alone = (id: string) => `pg_advisory_xact_lock(${key(id)})`;
  if (!employeeIds) return alone(companyId);
  const shared = `pg_advisory_xact_lock_shared(${key(companyId)})`;
  return [shared, ...employeeIds.toSorted().map(alone)].join(', ');
}

function poolFor(connectionString: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 10_000,
  });
  // A broken connection fails its own query and leaves the pool; unheard, it would end the process.
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return pool;
}

export function openPostgres(url: string): Database {
  // Two pools, so that writers queueing for a lock never hold up reads.
  const readers = poolFor(url, 6);
  const writers = poolFor(url, 12);
  const handles = new WeakMap<pg.PoolClient, Db>();
  const listeners: (() => void)[] = [];

  const database: Database = {
    dialect: 'postgres',
    read: over(readers),
    async write(scope, work) {
      const client = await writers.connect();
      const tx = handles.get(client) ?? over(client, () => database);
      handles.set(client, tx);
      let broken = false;
      try {
        await client.query(`begin; ${LET_GO}; select ${locksFor(scope)}`);
        const result = await work(tx);
        const { command } = await client.query('commit');
        if (command !== 'COMMIT')
          throw new Error('The transaction was aborted');
        for (const listener of listeners) listener();
        return result;
      } catch (error) {
        await client.query('rollback').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
    async snapshot(work) {
      const client = await readers.connect();
      try {
        await client.query('begin isolation level repeatable read read only');
        await work(async function* (table) {
          await client.query(
            `declare "${table}" cursor for select * from "${table}"`,
          );
          for (;;) {
            const { rows } = await client.query<object>(
              `fetch ${SNAPSHOT_BATCH} from "${table}"`,
            );
            if (rows.length === 0) return;
            yield rows;
          }
        });
      } finally {
        client.release(true);
      }
    },
    // Its files and its log are its own administrator's to vacuum and rotate.
    forgetDeleted: async () => undefined,
    onCommit: listener => void listeners.push(listener),
    close: async () => void (await Promise.all([readers.end(), writers.end()])),
  };
  return database;
}
