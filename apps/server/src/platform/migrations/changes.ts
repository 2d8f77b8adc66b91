// What a step is written with. Steps know no table's type and no rule, since those describe today's format.
import { sql, type Kysely } from 'kysely';
import type { Db } from '../database/database';
import { sqlTypeOf, type PlainColumn } from '../schema/columns';

export type Step = (tx: Db) => Promise<void>;

type Value = string | number | null;
type AnyTables = Record<string, Record<string, Value>>;

const ROWS_PER_PAGE = 1000;

export async function run(tx: Db, ...statements: string[]): Promise<void> {
  for (const statement of statements) await sql.raw(statement).execute(tx);
}

/** A column that takes no null comes with the value for the rows that exist. */
export async function addColumns(
  tx: Db,
  table: string,
  columns: Record<string, `${PlainColumn}?` | [PlainColumn, string | number]>,
): Promise<void> {
  for (const [name, column] of Object.entries(columns)) {
    const [type, value] = typeof column === 'string' ? [column] : column;
    await tx.schema
      .alterTable(table)
      .addColumn(name, sqlTypeOf(type), definition =>
        value === undefined
          ? definition
          : definition.notNull().defaultTo(value),
      )
      .execute();
  }
}

export async function dropColumns(
  tx: Db,
  table: string,
  ...columns: string[]
): Promise<void> {
  for (const column of columns)
    await tx.schema.alterTable(table).dropColumn(column).execute();
}

/** Visits every row in the order of `key`, and stores the columns that `change` gives back. This is how stored JSON gets a new shape. */
export async function rewriteRows<Stored extends object>(
  tx: Db,
  table: string,
  key: (keyof Stored & string)[],
  change: (
    row: Stored,
  ) => Record<string, Value> | void | Promise<Record<string, Value> | void>,
): Promise<void> {
  const db = tx as unknown as Kysely<AnyTables>;
  const keyColumns = sql.join(key.map(column => sql.ref(column)));
  const keyOf = (row: Stored) =>
    sql`(${sql.join(key.map(column => row[column]))})`;
  let last: Stored | undefined;
  do {
    const page = db
      .selectFrom(table)
      .selectAll()
      .orderBy(keyColumns)
      .limit(ROWS_PER_PAGE);
    const rows = (await (
      last ? page.where(sql`(${keyColumns})`, '>', keyOf(last)) : page
    ).execute()) as Stored[];
    for (const row of rows) {
      const changed = await change(row);
      if (changed)
        await db
          .updateTable(table)
          .set(changed)
          .where(sql`(${keyColumns})`, '=', keyOf(row))
          .execute();
    }
    last = rows.at(-1);
  } while (last);
}
