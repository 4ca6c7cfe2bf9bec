import type {Report} from '@ropeline/core/contract/reports';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {found} from '../http/errors';
import {within, type Scope} from './scope';

const TOP_GUESTS = 25;

const topBy = (first: string, second: string) => sql`array_to_json(array(
  select json_build_object('id', id, 'name', name, 'visits', visits, 'spendCents', spend)
  from guests where ${sql.ref(first)} > 0 and erased_at is null
  order by ${sql.ref(first)} desc, ${sql.ref(second)} desc, id limit ${TOP_GUESTS}
))`;

/** Visits and spend are those of the range. A visit is a night with a check-in. */
export const customerResults = async (db: Db, scope: Scope) => {
  const {rows} = await sql<Report['customers']>`
    with visited as (
      select customer_id, count(distinct night) as visits from check_ins
      where ${within(scope)} and customer_id is not null and count > 0 group by 1
    ), spent as (
      select customer_id, sum(amount_cents)::bigint as spend from sales
      where ${within(scope)} and customer_id is not null and status = 'paid' group by 1
    ), guests as (
      select c.id, c.name, c.erased_at, c.first_visit >= ${scope.from} as is_new,
        coalesce(visited.visits, 0) as visits, coalesce(spend, 0) as spend
      from visited full join spent using (customer_id)
      join customers c on c.venue_id = ${scope.venue.id} and c.id = customer_id
    )
    select
      count(*) filter (where is_new) as new,
      count(*) filter (where not is_new) as returning,
      ${topBy('visits', 'spend')} as top_by_visits,
      ${topBy('spend', 'visits')} as top_by_spend
    from guests where visits > 0`.execute(db);
  return found(rows[0]);
};
