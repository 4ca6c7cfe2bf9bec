import type {HistoryItem} from '@ropeline/core/contract/customers';
import * as field from '@ropeline/core/contract/fields';
import {sql} from 'kysely';
import type {Actor} from '../accounts/authorize';
import type {Db} from '../db/database';
import {afterKey, PAGE_LIMIT, toPage} from '../db/pages';
import {findCustomer} from './readCustomers';

/** An all-time entry is listed once for each night that it was used. */
export const readHistory = async (
  db: Db,
  actor: Actor,
  customerId: string,
  after?: string,
) => {
  const {id} = await findCustomer(db, actor, customerId);
  const {rows} = await sql<HistoryItem>`
    with occasions (source, ref_id, night, place, party_size, status) as (
      select 'ticket', t.id, e.night, e.name, 1, t.status
      from tickets t join events e on e.id = t.event_id
      where t.customer_id = ${id}
      union
      select 'reservation', r.id, r.night, t.label, r.party_size, r.status
      from reservations r left join tables t on t.venue_id = r.venue_id and t.id = r.table_id
      where r.customer_id = ${id}
      union
      select 'guest_list', g.id, listed.night, null, g.party_size, null
      from guest_entries g, lateral (
        select g.night where not g.all_time and g.removed_at is null
        union select night from check_ins where ref_id = g.id and count > 0
      ) listed
      where g.customer_id = ${id}
    )
    select o.*, o.ref_id || '/' || o.night as id, (
      select coalesce(sum(count), 0) from check_ins c
      where c.venue_id = ${actor.venue.id} and c.ref_id = o.ref_id
        and (o.source <> 'guest_list' or c.night = o.night)
    ) as arrived_count
    from occasions o
    where ${afterKey(after, {'o.night': field.night, 'o.refId': field.id}, 'desc')}
    order by o.night desc, o.ref_id desc
    limit ${PAGE_LIMIT}`.execute(db);
  return toPage(rows, ({night, refId}) => [night, refId]);
};
