import {sql} from 'kysely';
import type {Db} from './database';
import {runPrepared} from './prepared';

const DOUBLED = `
  select relname as name from pg_class
  where relkind = 'r' and relnamespace = current_schema()::regnamespace
    and pg_relation_size(oid) / 8192 > 2 * greatest(relpages, 4)`;

/**
 * A plan made for a nearly empty table can read all of a venue's rows to find
 * one. Autovacuum takes up to a minute to notice a first rush or import.
 */
export const analyzeGrownTables = async (db: Db) => {
  for (const {name} of await runPrepared<{name: string}>(db, DOUBLED, []))
    await sql`analyze (skip_locked) ${sql.id(name)}`.execute(db);
};
