import {
  CompiledQuery,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import type pg from 'pg';
import type {Db} from './database';

const statementNames = new Map<string, string>();

/**
 * Runs a statement that each connection plans once. For hot paths, and only
 * with texts from a small fixed set.
 */
export const runPrepared = async <Row>(
  db: Db,
  text: string,
  values: unknown[],
) => {
  if (!statementNames.has(text))
    statementNames.set(text, `s${statementNames.size}`);
  return (await db.executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
};

export const executePrepared = <Row>(db: Db, query: RawBuilder<Row>) => {
  const {sql, parameters} = query.compile(db);
  return runPrepared<Row>(db, sql, [...parameters]);
};

/** Kysely sends every statement unnamed. This names those of `runPrepared`. */
export const withPreparedStatements = (pool: pg.Pool): PostgresPool => ({
  end: () => pool.end(),
  connect: async () => {
    const client = await pool.connect();
    const query = (text: string, values?: unknown[]) =>
      client.query({name: statementNames.get(text), text, values});
    return {
      query,
      release: () => client.release(),
    } as unknown as PostgresPoolClient;
  },
});
