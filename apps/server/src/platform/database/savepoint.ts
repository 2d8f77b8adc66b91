import { sql } from 'kysely';
import { Refusal } from '../refusal';
import type { Db } from './database';

/** Runs part of a transaction. A refusal undoes that part alone, and is given back. */
export async function unlessRefused<Result>(
  tx: Db,
  work: () => Promise<Result>,
): Promise<Result | Refusal> {
  await sql`savepoint part`.execute(tx);
  const result = await work().catch(async (error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    await sql`rollback to part`.execute(tx);
    return error;
  });
  await sql`release part`.execute(tx);
  return result;
}
