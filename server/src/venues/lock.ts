import type {Db} from '../db/database';
import {runPrepared} from '../db/prepared';
import {found} from '../http/errors';
import type {Services} from '../services';

// Triggers stamp rows from the setting. The timeout frees the doors if this
// process freezes or loses its network while it holds the lock.
const LOCK = `
  update venue_sequences set seq = seq + 1 where venue_id = $1
  returning seq, set_config('ropeline.seq', seq::text, true),
    set_config('idle_in_transaction_session_timeout', '15s', true)`;

/** Takes the venue's lock until the transaction ends, and gives its next number. */
export const lockVenue = async (trx: Db, venueId: string) => {
  const [row] = await runPrepared<{seq: number}>(trx, LOCK, [venueId]);
  return found(row).seq;
};

/**
 * Runs a write that doors or open screens must see, then nudges them. Every
 * door waits on this lock, so keep the work short and never call out from it.
 */
export const changeVenue = async <Result>(
  {db, nudges}: Pick<Services, 'db' | 'nudges'>,
  venueId: string,
  write: (trx: Db) => Promise<Result>,
) => {
  const result = await db.transaction().execute(async trx => {
    await lockVenue(trx, venueId);
    return write(trx);
  });
  nudges.venueChanged(venueId);
  return result;
};
