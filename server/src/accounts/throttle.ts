import {MINUTE_MS} from '@ropeline/core/nights';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {tooManyRequests} from '../http/errors';
import type {Services} from '../services';
import {hashToken} from './tokens';

const WINDOW_MS = 15 * MINUTE_MS;

/** Counts an attempt in the database, so that the limit holds across processes. */
export const throttle = async (
  {db, clock}: Pick<Services, 'db' | 'clock'>,
  key: string,
  limit: number,
) => {
  const now = clock.now();
  const isOver = sql`throttles.expires_at <= ${now}`;
  const {attempts} = await db
    .insertInto('throttles')
    .values({
      key: hashToken(key),
      attempts: 1,
      expiresAt: new Date(now.getTime() + WINDOW_MS),
    })
    .onConflict(existing =>
      existing.column('key').doUpdateSet({
        attempts: sql`case when ${isOver} then 1 else throttles.attempts + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded.expires_at else throttles.expires_at end`,
      }),
    )
    .returning('attempts')
    .executeTakeFirstOrThrow();
  if (attempts > limit) throw tooManyRequests();
};

export const clearThrottles = (db: Db, ...keys: string[]) =>
  db.deleteFrom('throttles').where('key', 'in', keys.map(hashToken)).execute();
