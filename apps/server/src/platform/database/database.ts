import {
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import type { Dialect } from '../schema/columns';
import type { Tables } from '../schema/tables';

/** A handle for queries: the reader, or the transaction that `write` passes. */
export type Db = Kysely<Tables>;

/**
 * What a transaction keeps to itself. With `employeeIds` it runs beside other
 * people's transactions; without, it has the whole company alone.
 */
export interface WriteScope {
  companyId: string;
  employeeIds?: readonly string[];
}

/** The scope of changes that belong to no company. */
export const SYSTEM: WriteScope = { companyId: 'system' };

export const SNAPSHOT_BATCH = 2048;
export type TableReader = (table: string) => AsyncIterable<object[]>;

export interface Database {
  dialect: Dialect;
  /** Sees only what is committed. Never use it inside `write`. */
  read: Db;
  /** Resolves once the work is durable. The work must await nothing but queries on `tx`. */
  write<Result>(
    scope: WriteScope,
    work: (tx: Db) => Promise<Result>,
  ): Promise<Result>;
  /** Lets `work` read whole tables, a batch at a time, all as they stood at one moment. */
  snapshot(work: (batchesOf: TableReader) => Promise<void>): Promise<void>;
  /** Call after an erasure, so that the database's log keeps no copy of what was erased. */
  forgetDeleted(): Promise<void>;
  onCommit(listener: () => void): void;
  close(): Promise<void>;
}

const dialects = new WeakMap<Db, Dialect>();

export function dialectOf(db: Db): Dialect {
  return dialects.get(db) ?? 'sqlite';
}

const databases = new WeakMap<Db, () => Database>();

/** The database that a transaction runs on. */
export function databaseOf(tx: Db): Database {
  const database = databases.get(tx);
  if (!database) throw new Error('This handle is not a transaction');
  return database();
}

/** Kysely over one function that runs SQL. Transactions are the `Database`'s job. */
export function kyselyOver(
  dialect: Dialect,
  run: (query: CompiledQuery) => Promise<QueryResult<unknown>>,
  writesTo?: () => Database,
): Db {
  const unsupported = (): never => {
    throw new Error(
      'Use Database.write for transactions, and pages for long reads',
    );
  };
  const nothing = async (): Promise<void> => undefined;
  const connection = {
    executeQuery: run,
    streamQuery: unsupported,
  } as DatabaseConnection;
  const [Adapter, Compiler, Introspector] =
    dialect === 'sqlite'
      ? [SqliteAdapter, SqliteQueryCompiler, SqliteIntrospector]
      : [PostgresAdapter, PostgresQueryCompiler, PostgresIntrospector];
  const db = new Kysely<Tables>({
    dialect: {
      createAdapter: () => new Adapter(),
      createQueryCompiler: () => new Compiler(),
      createIntrospector: kysely => new Introspector(kysely),
      createDriver: () => ({
        init: nothing,
        destroy: nothing,
        acquireConnection: async () => connection,
        releaseConnection: nothing,
        beginTransaction: unsupported,
        commitTransaction: unsupported,
        rollbackTransaction: unsupported,
      }),
    },
  });
  dialects.set(db, dialect);
  if (writesTo) databases.set(db, writesTo);
  return db;
}
