export default `
create table cover_schedules (
  id uuid not null default gen_random_uuid(),
  venue_id uuid not null references venues,
  days_of_week int[] not null,
  specific_date date check ((specific_date is null) = (cardinality(days_of_week) > 0)),
  from_time time not null,
  to_time time not null,
  price_men_cents bigint not null check (price_men_cents >= 0),
  price_women_cents bigint not null check (price_women_cents >= 0),
  applies_to text not null check (applies_to in ('ga', 'guest_list', 'both')),
  primary key (venue_id, id)
);
create trigger stamp after insert or update or delete on cover_schedules
  for each row execute function stamp_set();

create table promotions (
  id uuid not null default gen_random_uuid(),
  venue_id uuid not null references venues,
  name text not null,
  kind text not null check (kind in ('percent', 'fixed', 'free_heads')),
  value bigint not null check (value > 0 and (kind <> 'percent' or value <= 100)),
  valid_from date not null,
  valid_to date not null check (valid_to >= valid_from),
  max_uses int check (max_uses > 0),
  uses int not null default 0,
  -- Never deleted: an offline door may still be using it.
  retired boolean not null default false,
  primary key (venue_id, id)
);
create trigger stamp after insert or update or delete on promotions
  for each row execute function stamp_set();
`;
