import type {Db} from '../db/database';

/** For work that no signed-in member started. */
export const readVenue = (db: Db, id: string) =>
  db
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
