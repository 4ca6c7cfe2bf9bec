import {randomBytes} from 'node:crypto';
import {administer, databaseUrl} from '../../dev/postgres';

/** A database of the caller's own. Under Vitest it is copied from a migrated one. */
export const createTestDatabase = async (
  template = process.env.TEST_TEMPLATE_DATABASE ?? 'template0',
) => {
  const name = `ropeline_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name} template ${template}`);
  return {
    name,
    url: databaseUrl(name),
    drop: () => administer(`drop database ${name} with (force)`),
  };
};
