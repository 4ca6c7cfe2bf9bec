import type {Db} from '../db/database';
import {found} from '../http/errors';

export const findEvent = async (db: Db, venueId: string, id: string) =>
  found(
    await db
      .selectFrom('events')
      .selectAll()
      .where('venueId', '=', venueId)
      .where('id', '=', id)
      .executeTakeFirst(),
  );
