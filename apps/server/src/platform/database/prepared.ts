import {
  sql,
  type Compilable,
  type CompiledQuery,
  type InsertQueryBuilder,
  type InsertResult,
  type RawBuilder,
  type SqlBool,
} from 'kysely';
import { dialectOf, type Db } from './database';
import type { NewRow, Tables } from '../schema/tables';

const names = new Map<string, string>();

/** PostgreSQL plans a named statement once per connection. Only this file's bounded set gets names. */
export function statementName(text: string): string | undefined {
  return names.get(text);
}

function compileNamed<Row>(query: Compilable<Row>): CompiledQuery<Row> {
  const compiled = query.compile();
  if (!names.has(compiled.sql)) names.set(compiled.sql, `q${names.size}`);
  return compiled;
}

type Scalar = string | number | null;

class Slot {
  constructor(
    readonly name: string,
    readonly index?: number,
  ) {}
}

/** Lists are padded to a power of two, so that few variants are ever compiled. */
const padded = (length: number): number => 2 ** Math.ceil(Math.log2(length));

/**
 * A query that is compiled once, for the paths that run on every punch.
 * `build` gets stand-ins for its arguments: it may only hand them to Kysely.
 * A list must not be empty.
 */
export function prepared<
  Args extends { [K in keyof Args]: Scalar | readonly Scalar[] },
  Row,
>(
  build: (db: Db, args: Args) => Compilable<Row>,
): (db: Db, args: Args) => Promise<Row[]> {
  const variants = new Map<string, CompiledQuery<Row>>();
  return async (db, args) => {
    const values = args as Record<string, Scalar | Scalar[]>;
    let variant: string = dialectOf(db);
    for (const value of Object.values(values)) {
      if (Array.isArray(value)) variant += `:${padded(value.length)}`;
    }
    let query = variants.get(variant);
    if (!query) {
      const slots = new Proxy(values, {
        get: (target, name: string) => {
          const value = target[name];
          return Array.isArray(value)
            ? Array.from(
                { length: padded(value.length) },
                (_, i) => new Slot(name, i),
              )
            : new Slot(name);
        },
      });
      variants.set(variant, (query = compileNamed(build(db, slots as Args))));
    }
    const parameters = query.parameters.map(parameter => {
      if (!(parameter instanceof Slot)) return parameter;
      const value = values[parameter.name];
      return Array.isArray(value)
        ? (value[parameter.index ?? 0] ?? value[0])
        : value;
    });
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

type Insert<Table extends keyof Tables> = InsertQueryBuilder<
  Tables,
  Table,
  InsertResult
>;

/**
 * Inserts any number of whole rows through a few statements that are compiled once.
 * `finish` may add `onConflict` or `returning`.
 */
export function inserter<Table extends keyof Tables, Row = InsertResult>(
  table: Table,
  finish: (insert: Insert<Table>) => Compilable<Row> = insert =>
    insert as Compilable<Row>,
): (db: Db, rows: readonly NewRow<Table>[]) => Promise<Row[]> {
  const variants = new Map<string, CompiledQuery<Row>>();
  return async (db, rows) => {
    const returned: Row[] = [];
    for (let done = 0; done < rows.length;) {
      const size = Math.min(64, 2 ** Math.floor(Math.log2(rows.length - done)));
      const chunk = rows.slice(done, (done += size)) as Record<
        string,
        Scalar
      >[];
      const variant = `${dialectOf(db)}:${size}`;
      let query = variants.get(variant);
      if (!query) {
        const slots = chunk.map((row, index) =>
          Object.fromEntries(
            Object.keys(row).map(name => [name, new Slot(name, index)]),
          ),
        );
        const insert = db.insertInto(table).values(slots as never);
        // An error undoes the whole transaction anyway, so SQLite need not journal the statement.
        query = compileNamed(
          finish(dialectOf(db) === 'sqlite' ? insert.orFail() : insert),
        );
        variants.set(variant, query);
      }
      const parameters = query.parameters.map(parameter =>
        parameter instanceof Slot
          ? chunk[parameter.index ?? 0]?.[parameter.name]
          : parameter,
      );
      returned.push(
        ...(await db.executeQuery<Row>({ ...query, parameters })).rows,
      );
    }
    return returned;
  };
}

/** Splits a list, since a statement takes only so many values. */
export function chunksOf<Item>(items: readonly Item[], size = 512): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/**
 * Scopes a query by company when its ids already pick the rows. A plain `=`
 * would tempt SQLite to walk the company's whole index instead.
 */
export function ofCompany(
  table: string,
  companyId: string,
): RawBuilder<SqlBool> {
  return sql<SqlBool>`${sql.ref(`${table}.companyId`)} || '' = ${companyId}`;
}
