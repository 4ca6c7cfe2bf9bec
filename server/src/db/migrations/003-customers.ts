export default `
create table customers (
  id uuid not null default gen_random_uuid(),
  venue_id uuid not null references venues,
  name text not null,
  phone text,
  search_text text not null,
  visits int not null default 0,
  first_visit date,
  last_visit date,
  spend_cents bigint not null default 0,
  ever_marked boolean not null default false,
  erased_at timestamptz,
  primary key (venue_id, id),
  unique (venue_id, phone)
);
create index on customers (venue_id, search_text, id) where erased_at is null;
create index on customers (venue_id) where erased_at is not null;
-- The write that fills the pending list must empty it, so a long one would stall a door.
create index on customers using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 128);
create index on customers (venue_id) where search_text ~ '^[a-z ]*[^a-z #]';

create table customer_marks (
  venue_id uuid not null,
  customer_id uuid not null,
  kind text not null check (kind in ('banned', 'vip')),
  reason text not null,
  last_night date,
  primary key (venue_id, customer_id),
  foreign key (venue_id, customer_id) references customers
);
create trigger stamp after insert or update or delete on customer_marks
  for each row execute function stamp_set();

-- So that a page of marked customers comes off an index, by name.
create index on customers (venue_id, search_text, id) where ever_marked;

create function note_mark() returns trigger language plpgsql as $$
begin
  update customers set ever_marked = true where venue_id = new.venue_id and id = new.customer_id;
  return null;
end $$;
create trigger note after insert or update of customer_id on customer_marks
  for each row execute function note_mark();
`;
