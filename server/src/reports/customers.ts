import type {Report} from '@ropeline/core/contract/reports';
import {sql} from 'kysely';
import type {Db} from '../db/database';
import {found} from '../http/errors';
import {within, type Scope} from './scope';
import {withMoreMemory} from './withMoreMemory';

const TOP_GUESTS = 25;

/** Visits and spend are those of the range. A visit is a night with a check-in. */
export const customerResults = (db: Db, scope: Scope) => {
  const customers = sql`customers where venue_id = ${scope.venue.id}`;
  const topBy = (first: string, second: string) => sql`array_to_json(array(
    select json_build_object(
      'id', customer_id, 'name', (select name from ${customers} and id = customer_id),
      'visits', visits, 'spendCents', spend)
    from guests
    where ${sql.ref(first)} > 0 and customer_id not in (table erased)
    order by ${sql.ref(first)} desc, ${sql.ref(second)} desc, customer_id
    limit ${TOP_GUESTS}
  ))`;

  const query = sql<Report['customers']>`
    with visited as (
      select customer_id, count(*) as visits from (
        select customer_id, night from check_ins
        where ${within(scope)} and customer_id is not null and count > 0 group by 1, 2
      ) visit group by 1
    ), spent as (
      select customer_id, sum(amount_cents)::bigint as spend from sales
      where ${within(scope)} and customer_id is not null and status = 'paid' group by 1
    ), guests as (
      select customer_id, coalesce(visits, 0) as visits, coalesce(spend, 0) as spend
      from visited full join spent using (customer_id)
    ), erased as (
      select id from ${customers} and erased_at is not null
    )
    select
      count(*) as new,
      (select count(*) from guests where visits > 0) - count(*) as returning,
      ${topBy('visits', 'spend')} as top_by_visits,
      ${topBy('spend', 'visits')} as top_by_spend
    from ${customers} and first_visit between ${scope.from} and ${scope.to}`;

  return withMoreMemory(db, async trx =>
    found((await query.execute(trx)).rows[0]),
  );
};
