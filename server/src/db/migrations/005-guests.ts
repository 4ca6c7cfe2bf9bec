export default `
create table guest_entries (
  id uuid not null default gen_random_uuid(),
  venue_id uuid not null,
  night date,
  all_time boolean not null generated always as (night is null) stored,
  customer_id uuid not null,
  name text not null,
  phone text,
  search_text text not null,
  party_size int not null check (party_size > 0),
  promoter_member_id uuid,
  comp boolean not null default false,
  comp_until time check (comp or comp_until is null),
  note text not null default '',
  created_at timestamptz not null,
  removed_at timestamptz,
  seq bigint not null,
  primary key (venue_id, id),
  foreign key (venue_id, customer_id) references customers,
  foreign key (venue_id, promoter_member_id) references members (venue_id, id)
);
create index on guest_entries (venue_id, seq);
create index on guest_entries (venue_id, night, search_text, id) include (removed_at);
create index on guest_entries (customer_id);
create trigger stamp before insert or update on guest_entries
  for each row execute function stamp_row();

-- What is listed, by night and promoter. A null night is the all-time list.
create table guest_totals (
  venue_id uuid not null references venues,
  night date,
  promoter_member_id uuid,
  parties int not null,
  people bigint not null,
  comps bigint not null
);
create index on guest_totals (venue_id, night);
create unique index on guest_totals
  (venue_id, coalesce(night, 'infinity'), coalesce(promoter_member_id, venue_id));

create function total_entries(entries guest_entries[], sign int) returns void language sql as $$
  insert into guest_totals as t
  select venue_id, night, promoter_member_id,
    sign * count(*), sign * sum(party_size), sign * sum(party_size * comp::int)
  from unnest(entries) where removed_at is null group by 1, 2, 3
  on conflict (venue_id, coalesce(night, 'infinity'), coalesce(promoter_member_id, venue_id))
  do update set parties = t.parties + excluded.parties,
    people = t.people + excluded.people, comps = t.comps + excluded.comps
$$;

create function count_entries() returns trigger language plpgsql as $$
begin
  if tg_op = 'UPDATE' then
    perform total_entries(array(select e::guest_entries from replaced e), -1);
  end if;
  perform total_entries(array(select e::guest_entries from written e), 1);
  return null;
end $$;
create trigger count_new after insert on guest_entries referencing new table as written
  for each statement execute function count_entries();
create trigger count_changed after update on guest_entries
  referencing old table as replaced new table as written
  for each statement execute function count_entries();
`;
