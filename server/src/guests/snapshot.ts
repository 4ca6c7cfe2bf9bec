import type {GuestSnapshot} from '@ropeline/core/contract/guests';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {found} from '../http/errors';

/** A night's list in people, all-time entries included, or one promoter's part of it. */
export const guestSnapshot = async (
  db: Db,
  venueId: string,
  night: string,
  promoterId?: string,
) => {
  const scope = sql`venue_id = ${venueId} ${promoterId ? sql`and promoter_member_id = ${promoterId}` : sql``}`;
  const arrivals = promoterId
    ? sql`sum(count) from check_ins`
    : sql`sum(guest_list) from door_totals`;
  const {rows} = await sql<GuestSnapshot>`
    select coalesce(sum(people), 0) as people, coalesce(sum(parties), 0) as parties,
      coalesce(sum(comps), 0) as comps,
      coalesce((select ${arrivals} where ${scope} and night = ${night}), 0) as arrived
    from guest_totals where ${scope} and (night = ${night} or night is null)`.execute(
    db,
  );
  return found(rows[0]);
};
