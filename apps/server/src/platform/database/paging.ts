import type { Page, Paging } from '@attendance/contract';
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { z } from 'zod';
import { invalid } from '../refusal';

const Cursor = z.array(z.union([z.string().regex(/^[^\0]*$/), z.int()]));

const encode = (values: unknown[]): string =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

const foreignCursor = (): Error =>
  invalid('cursor', [
    'Not a cursor from this list',
    'Bukan kursor dari daftar ini',
  ]);

function decode(cursor: string, length: number): z.output<typeof Cursor> {
  try {
    const values: unknown = JSON.parse(
      Buffer.from(cursor, 'base64url').toString(),
    );
    return Cursor.length(length).parse(values);
  } catch {
    throw foreignCursor();
  }
}

/**
 * One page of a query, in the order of `keys`. They must be selected, never
 * null, and unique together; `table.column` is read from the row as `column`.
 */
export async function readPage<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  keys: string[],
  direction: 'asc' | 'desc',
  { cursor, limit }: Paging,
): Promise<Page<Row>> {
  const columns = keys.map(key => sql.ref(key));
  let page = columns.reduce((q, column) => q.orderBy(column, direction), query);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    const values = decode(cursor, keys.length);
    page = page.where(
      sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(values)})`,
    );
  }
  const rows = (await page
    .limit(limit + 1)
    .execute()
    .catch((error: { code?: string }) => {
      // PostgreSQL's class 22: the cursor's values do not fit the columns.
      throw cursor && error.code?.startsWith('22') ? foreignCursor() : error;
    })) as Row[];
  const last = rows[limit - 1] as Record<string, unknown>;
  return {
    items: rows.slice(0, limit),
    next:
      rows.length > limit
        ? encode(keys.map(key => last[key.replace(/.*\./, '')]))
        : null,
  };
}

/** One page of a short list that is already in memory. */
export function slicePage<Item>(
  items: readonly Item[],
  { cursor, limit }: Paging,
): Page<Item> {
  const start = cursor ? Number(decode(cursor, 1)[0]) : 0;
  const end = start + limit;
  return {
    items: items.slice(start, end),
    next: end < items.length ? encode([end]) : null,
  };
}

export function mapPage<Row, Item>(
  { items, next }: Page<Row>,
  toItem: (row: Row) => Item,
): Page<Item> {
  return { items: items.map(row => toItem(row)), next };
}

/** A condition for text that contains `search`, in any letter case, with `%` and `_` meaning themselves. */
export function contains(column: string, search: string): RawBuilder<SqlBool> {
  const pattern = `%${search.toLowerCase().replace(/[!%_]/g, '!$&')}%`;
  return sql<SqlBool>`lower(${sql.ref(column)}) like ${pattern} escape '!'`;
}
