import type {Db} from '../db/database';

export const readVenue = (db: Db, id: string) =>
  db
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
