import type {ReservationSnapshot} from '@ropeline/core/contract/reservations';
import {GIVEN_UP} from '@ropeline/core/reservations';
import type {Db} from '../db/database';
import {runPrepared} from '../db/prepared';
import {found} from '../http/errors';

/** As an SQL list. */
export const UNCOUNTED_STATUSES = `('${GIVEN_UP.join("', '")}')`;

const SNAPSHOT = `
  with booked as (
    select id, status, party_size, table_id, min_spend_cents, deposit_cents
    from reservations
    where venue_id = $1 and night = $2 and ($3::uuid is null or server_member_id = $3)
  )
  select
    count(*),
    coalesce(sum(party_size), 0) as covers,
    count(*) filter (where status in ('seated', 'completed')) as seated,
    count(*) filter (where table_id is null and status <> 'completed') as without_table,
    coalesce(sum(min_spend_cents), 0) as min_spend_cents,
    coalesce(sum(deposit_cents), 0) as deposit_cents,
    (
      select coalesce(sum(count), 0) from check_ins
      where ref_id = any(array(select id from booked)) and source = 'reservation'
    ) as arrived
  from booked
  where status not in ${UNCOUNTED_STATUSES}`;

/** A night's totals: the venue's, or one server's. */
export const reservationSnapshot = async (
  db: Db,
  venueId: string,
  night: string,
  serverMemberId: string | null = null,
) => {
  const [totals] = await runPrepared<ReservationSnapshot>(db, SNAPSHOT, [
    venueId,
    night,
    serverMemberId,
  ]);
  return found(totals);
};
