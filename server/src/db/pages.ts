import {PAGE_SIZE} from '@ropeline/core/contract/fields';
import {likePatterns} from '@ropeline/core/search';
import {attempt} from 'es-toolkit';
import {sql, type SqlBool} from 'kysely';
import type {z} from 'zod';
import {invalid} from '../http/errors';

/** One more than a page, which tells whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** Cuts rows that were read with `PAGE_LIMIT`, in the order of `keyOf`. */
export const toPage = <Row>(rows: Row[], keyOf: (row: Row) => unknown) => {
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE),
    next: last
      ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url')
      : null,
  };
};

/** The condition for rows that follow the page that gave `after`. */
export const afterKey = (
  after: string | undefined,
  columns: Record<string, z.ZodType>,
  order: 'asc' | 'desc',
) => {
  if (!after) return sql<SqlBool>`true`;
  const [, key] = attempt<unknown, Error>(() =>
    JSON.parse(Buffer.from(after, 'base64url').toString()),
  );
  const values = Object.values(columns).map((schema, index) => {
    const value = schema.safeParse(Array.isArray(key) ? key[index] : undefined);
    if (!value.success) throw invalid({after: 'invalid'});
    return value.data;
  });
  const names = Object.keys(columns).map(column => sql.ref(column));
  return sql<SqlBool>`(${sql.join(names)}) ${sql.raw(order === 'asc' ? '>' : '<')} (${sql.join(values)})`;
};

/** The condition for a `search_text` column. An empty query matches all. */
export const matchesQuery = (column: string, query = '') =>
  sql<SqlBool>`${sql.join([sql`true`, ...likePatterns(query).map(pattern => sql`${sql.ref(column)} like ${pattern}`)], sql` and `)}`;
