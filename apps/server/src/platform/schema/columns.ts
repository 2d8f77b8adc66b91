import {
  type ColumnDefinitionBuilder,
  type CreateTableBuilder,
  type Kysely,
  sql,
} from 'kysely';

export type Dialect = 'sqlite' | 'postgres';
/** SQLite binds no booleans. */
export type Bit = 0 | 1;

export const bit = (value: boolean): Bit => (value ? 1 : 0);

/** The column types that behave alike on both databases. JSON, dates and months are `text`. */
const TYPES = {
  text: 'text',
  int: 'integer',
  instant: 'bigint',
  real: 'double precision',
} as const;

export type PlainColumn = keyof typeof TYPES;
/** A trailing `?` allows null. `serial` is a growing primary key. */
type Column = PlainColumn | `${PlainColumn}?` | 'serial';

export function sqlTypeOf(
  type: Exclude<Column, 'serial'>,
): (typeof TYPES)[PlainColumn] {
  return TYPES[type.replace('?', '') as PlainColumn];
}

interface TableSpec {
  columns: Record<string, Column>;
  primaryKey?: string[];
  unique?: string[][];
  indexes?: string[][];
  /** Indexes that leave out the rows whose first column is null. */
  sparseIndexes?: string[][];
  /** Indexes that only one kind of database has. */
  indexesOn?: Partial<Record<Dialect, string[][]>>;
  /** Indexes on expressions, by name: the SQL that follows the table's name. */
  writtenIndexes?: Record<string, string>;
}

export type TableSpecs = Record<string, TableSpec>;

export async function createTables<Tables>(
  db: Kysely<Tables>,
  dialect: Dialect,
  specs: TableSpecs,
): Promise<void> {
  for (const [name, spec] of Object.entries(specs)) {
    let table: CreateTableBuilder<string, string> = db.schema.createTable(name);
    for (const [column, type] of Object.entries(spec.columns)) {
      table = withColumn(table, column, type, dialect);
    }
    if (spec.primaryKey) {
      table = table.addPrimaryKeyConstraint(`${name}_key`, spec.primaryKey);
    }
    await table.execute();

    const index = (columns: string[]) =>
      db.schema
        .createIndex([name, ...columns].join('_'))
        .on(name)
        .columns(columns);
    for (const columns of spec.unique ?? []) {
      await index(columns).unique().execute();
    }
    for (const columns of [
      ...(spec.indexes ?? []),
      ...(spec.indexesOn?.[dialect] ?? []),
    ])
      await index(columns).execute();
    for (const columns of spec.sparseIndexes ?? []) {
      await index(columns)
        .where(columns[0] ?? '', 'is not', null)
        .execute();
    }
    for (const [index, rest] of Object.entries(spec.writtenIndexes ?? {}))
      await sql`create index ${sql.id(index)} on ${sql.id(name)} ${sql.raw(rest)}`.execute(
        db,
      );
  }
}

function withColumn(
  table: CreateTableBuilder<string, string>,
  name: string,
  type: Column,
  dialect: Dialect,
): CreateTableBuilder<string, string> {
  if (type === 'serial') {
    return dialect === 'sqlite'
      ? table.addColumn(name, 'integer', c => c.primaryKey().autoIncrement())
      : table.addColumn(name, 'bigserial', c => c.primaryKey());
  }
  const required = (column: ColumnDefinitionBuilder) =>
    type.endsWith('?') ? column : column.notNull();
  return table.addColumn(name, sqlTypeOf(type), required);
}
