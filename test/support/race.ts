import {sql} from 'kysely';
import {eventually} from './eventually';

export const waitingForLocks = async db => {
  const {rows} = await sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(
    db,
  );
  return rows;
};

/** Makes requests truly race: writes to a table stall until two of them are under way. */
export const race = async ({db}, table, start) => {
  let requests;
  await db.transaction().execute(async trx => {
    await sql`lock table ${sql.table(table)} in share mode`.execute(trx);
    requests = Promise.all(start());
    await eventually(async () => (await waitingForLocks(db)).length >= 2);
  });
  return requests;
};
