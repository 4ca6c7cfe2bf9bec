import {sql, type SelectQueryBuilder, type SqlBool} from 'kysely';

// Small enough that a scan never waits more than a few milliseconds for one.
const ROWS_A_PAGE = 150;

/**
 * Reads every row in the order of a unique key. No connection is held between
 * pages, so a slow or vanished reader costs the database nothing.
 */
export async function* inPages<Tables, From extends keyof Tables, Row>(
  query: SelectQueryBuilder<Tables, From, Row>,
  keyColumns: string[],
) {
  const columns = keyColumns.map(column => sql.ref(column));
  const key = sql.join(columns);
  const ordered = query
    // As text, which keeps a time's microseconds.
    .select(sql<string>`concat_ws(',', ${key})`.as('pageKey'))
    .orderBy(key)
    .limit(ROWS_A_PAGE)
    .$castTo<Row & {pageKey: string}>();

  for (let after = sql<SqlBool>`true`; ;) {
    const rows = await ordered.where(after).execute();
    yield rows;
    const last = rows[ROWS_A_PAGE - 1];
    if (!last) return;
    after = sql`(${key}) > (${sql.join(last.pageKey.split(','))})`;
  }
}
