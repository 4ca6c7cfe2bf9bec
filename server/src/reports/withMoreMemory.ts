import {sql} from 'kysely';
import type {Db} from '../db/database';

/** With PostgreSQL's default, a year's rows are grouped on disk. */
export const withMoreMemory = <Result>(
  db: Db,
  read: (trx: Db) => Promise<Result>,
) =>
  db.transaction().execute(async trx => {
    await sql`set local work_mem = '64MB'`.execute(trx);
    return read(trx);
  });
