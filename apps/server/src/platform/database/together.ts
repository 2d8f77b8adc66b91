import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Db } from './database';

const LARGEST_BATCH = 256;

interface Batch<Row> {
  keys: string[];
  rows: Promise<Map<string, Row>>;
}

/** A look-up by key. Those that are made in one turn of the event loop share a query, which starts after all of them. */
export function together<Row>(
  read: (db: Db, args: { keys: string[] }) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (db: Db, key: string) => Promise<Row | undefined> {
  const filling = new WeakMap<Db, Batch<Row>>();

  function startBatch(db: Db): Batch<Row> {
    const keys: string[] = [];
    const rows = nextTurn().then(async () => {
      if (filling.get(db)?.keys === keys) filling.delete(db);
      return new Map((await read(db, { keys })).map(row => [keyOf(row), row]));
    });
    filling.set(db, { keys, rows });
    return { keys, rows };
  }

  return async (db, key) => {
    const { keys, rows } = filling.get(db) ?? startBatch(db);
    if (keys.push(key) === LARGEST_BATCH) filling.delete(db);
    return (await rows).get(key);
  };
}
