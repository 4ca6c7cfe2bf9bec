import {memoize, snakeCase} from 'es-toolkit';
import {sql, type Insertable, type Updateable} from 'kysely';
import type {Tables} from './database';

type VenueTable = {
  [Table in keyof Tables]: 'venueId' extends keyof Tables[Table]
    ? Table
    : never;
}[keyof Tables];

export const sqlName = memoize((name: string) => snakeCase(name));

/** All rows travel as one JSON parameter, so the statement's text never grows. */
const recordSet = (table: VenueTable, rows: object[]) => {
  const keys = Object.keys(rows[0] ?? {}).sort();
  const records = (rows as Record<string, unknown>[]).map(row => {
    const record: Record<string, unknown> = {};
    for (const key of keys) record[sqlName(key)] = row[key];
    return record;
  });
  const name = sql.raw(sqlName(table));
  return {
    name,
    columns: keys.map(key => sqlName(key)),
    records: sql`json_populate_recordset(null::${name}, ${JSON.stringify(records)})`,
  };
};

/** One statement for one or more rows, which must all have the same keys. */
export const insertRows = <Table extends VenueTable>(
  table: Table,
  venueId: string,
  rows: Omit<Insertable<Tables[Table]>, 'venueId'>[],
) => {
  const {name, columns, records} = recordSet(table, rows);
  const list = sql.raw(columns.join(', '));
  return sql`insert into ${name} (venue_id, ${list}) select ${venueId}, ${list} from ${records}`;
};

export const updateRows = <Table extends VenueTable>(
  table: Table,
  venueId: string,
  rows: (Updateable<Tables[Table]> & {id: string})[],
) => {
  const {name, columns, records} = recordSet(table, rows);
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = r.${column}`);
  // Naming the ids keeps the plan on the primary key, whatever the statistics.
  return sql`update ${name} t set ${sql.raw(assignments.join(', '))} from ${records} r
    where t.venue_id = ${venueId} and t.id = any(${rows.map(row => row.id)}) and t.id = r.id`;
};
