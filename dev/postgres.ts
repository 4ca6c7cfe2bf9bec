import pg from 'pg';
import {loadEnvFile} from '../server/src/settings';

loadEnvFile();

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/ropeline_dev';

/** The address of another database on the same PostgreSQL. */
export const databaseUrl = (name: string) =>
  Object.assign(new URL(DEV_DATABASE_URL), {pathname: `/${name}`}).href;

/** Runs one statement on the server itself, such as `create database`. */
export const administer = async (statement: string, values?: unknown[]) => {
  const client = new pg.Client({
    connectionString: databaseUrl('postgres'),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot use PostgreSQL at ${new URL(DEV_DATABASE_URL).host} (${error.message || error.code}).\n` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:5432/ropeline_dev',
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
};

export const createDevDatabase = async () => {
  const name = decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1));
  const {rowCount} = await administer(
    'select from pg_database where datname = $1',
    [name],
  );
  if (!rowCount)
    await administer(`create database ${pg.escapeIdentifier(name)}`);
};
