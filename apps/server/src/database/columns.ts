import type {
  ColumnDefinitionBuilder,
  CreateTableBuilder,
  Kysely,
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

/** A trailing `?` allows null. `serial` is a growing primary key. */
type Column = keyof typeof TYPES | `${keyof typeof TYPES}?` | 'serial';

interface TableSpec {
  columns: Record<string, Column>;
  primaryKey?: string[];
  unique?: string[][];
  indexes?: string[][];
  /** Indexes that leave out the rows whose first column is null. */
  sparseIndexes?: string[][];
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
    for (const columns of spec.indexes ?? []) await index(columns).execute();
    for (const columns of spec.sparseIndexes ?? []) {
      await index(columns)
        .where(columns[0] ?? '', 'is not', null)
        .execute();
    }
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
  const plain = type.replace('?', '') as keyof typeof TYPES;
  return table.addColumn(name, TYPES[plain], required);
}
