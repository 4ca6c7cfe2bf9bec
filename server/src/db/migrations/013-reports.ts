type Statement = (changes: string) => string;

/** Runs a statement over each write's rows: sign 1 as they are, -1 as they were. */
const rollUp = (table: string, statement: Statement) => `
create function roll_up_${table}() returns trigger language plpgsql as $$
begin
  if tg_op = 'INSERT' then
    ${statement('(select 1 as sign, * from added) changes')};
  else
    ${statement('(select 1 as sign, * from added union all select -1, * from removed) changes')};
  end if;
  return null;
end $$;
create trigger roll_up_new after insert on ${table} referencing new table as added
  for each statement execute function roll_up_${table}();
create trigger roll_up_changed after update on ${table}
  referencing old table as removed new table as added
  for each statement execute function roll_up_${table}();`;

const addSales: Statement = changes => `
  insert into sale_totals as t
  select venue_id, night,
    (kind, status, method, staff_confirmed, member_id, promotion_id)::text,
    kind, status, case when staff_confirmed then 'terminal' else method end,
    member_id, promotion_id,
    sum(sign), sum(sign * heads), sum(sign * men), sum(sign * women),
    sum(sign * amount_cents), sum(sign * discount_cents)
  from ${changes} where status in ('paid', 'refunded')
  group by venue_id, night, kind, status, method, staff_confirmed, member_id, promotion_id
  on conflict (venue_id, night, slice) do update set
    sales = t.sales + excluded.sales,
    heads = t.heads + excluded.heads,
    men = t.men + excluded.men,
    women = t.women + excluded.women,
    amount_cents = t.amount_cents + excluded.amount_cents,
    discount_cents = t.discount_cents + excluded.discount_cents`;

const addToMinutes = (changes: string, column: string, value: string) => `
  insert into door_minutes as t (venue_id, night, minute, ${column})
  select venue_id, night, floor(extract(epoch from at) / 60), sum(sign * ${value})
  from ${changes} group by 1, 2, 3
  on conflict (venue_id, night, minute) do update
    set ${column} = t.${column} + excluded.${column}`;

const addCheckIns: Statement = changes => `
  with minutes as (${addToMinutes(changes, 'arrivals', 'count')})
  insert into door_totals as t
  select venue_id, night, member_id,
    sum(sign * count * (source = 'ticket')::int),
    sum(sign * count * (source = 'guest_list')::int),
    sum(sign * count * (source = 'reservation')::int),
    sum(sign * count * (source = 'ga')::int),
    sum(sign * count * (gender is not distinct from 'men')::int),
    sum(sign * count * (gender is not distinct from 'women')::int)
  from ${changes} group by 1, 2, 3
  on conflict (venue_id, night, member_id) do update set
    ticket = t.ticket + excluded.ticket,
    guest_list = t.guest_list + excluded.guest_list,
    reservation = t.reservation + excluded.reservation,
    ga = t.ga + excluded.ga,
    men = t.men + excluded.men,
    women = t.women + excluded.women`;

export default `
-- Triggers keep these sums, so that a busy night reads as fast as a quiet one.
create table sale_totals (
  venue_id uuid not null,
  night date not null,
  -- The next five columns as one key, since two of them may be null.
  slice text collate "C" not null,
  kind text not null,
  status text not null,
  tender text not null,
  member_id uuid,
  promotion_id uuid,
  sales int not null,
  heads int not null,
  men int not null,
  women int not null,
  amount_cents bigint not null,
  discount_cents bigint not null,
  primary key (venue_id, night, slice)
) with (fillfactor = 70);

create table door_totals (
  venue_id uuid not null,
  night date not null,
  member_id uuid not null,
  ticket int not null,
  guest_list int not null,
  reservation int not null,
  ga int not null,
  men int not null,
  women int not null,
  primary key (venue_id, night, member_id)
) with (fillfactor = 70);

create table door_minutes (
  venue_id uuid not null,
  night date not null,
  -- Counted from 1970 in UTC, so that no change of zone can split a row.
  minute int not null,
  arrivals int not null default 0,
  passages int not null default 0,
  primary key (venue_id, night, minute)
) with (fillfactor = 90);

${rollUp('sales', addSales)}
${rollUp('check_ins', addCheckIns)}
${rollUp('passages', changes => addToMinutes(changes, 'passages', 'delta'))}

create index on check_ins (venue_id, night, at, id);
create index on check_ins (venue_id, night) where undone_by is not null;
`;
