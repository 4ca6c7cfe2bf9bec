import {sql} from 'kysely';

/** Reads a column of the row that `from` points at. Only a page's own rows pay for it. */
export const lookUpFrom =
  (from: string) => (table: string, column: string, idColumn: string) =>
    sql<string | null>`(
      select ${sql.ref(column)} from ${sql.table(table)}
      where venue_id = ${sql.ref(`${from}.venueId`)} and id = ${sql.ref(`${from}.${idColumn}`)}
    )`;
