import type {ActivityDetail} from '@ropeline/core/contract/activity';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';

/** Call it in the transaction that makes the change. */
export const recordActivity = (
  trx: Db,
  {venue, member, now}: Actor,
  detail: ActivityDetail,
) =>
  trx
    .insertInto('activity')
    .values({venueId: venue.id, memberId: member.id, at: now, detail})
    .execute();
