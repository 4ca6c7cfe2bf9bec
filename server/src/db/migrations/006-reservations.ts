export default `
create table tables (
  id uuid not null default gen_random_uuid(),
  venue_id uuid not null references venues,
  label text not null,
  capacity int not null check (capacity > 0),
  section text not null default '',
  retired boolean not null default false,
  primary key (venue_id, id)
);
create unique index tables_label on tables (venue_id, lower(label)) where not retired;
create trigger stamp after insert or update or delete on tables
  for each row execute function stamp_set();

create table reservations (
  id uuid not null default gen_random_uuid(),
  venue_id uuid not null,
  night date not null,
  time time not null,
  hold tstzrange not null check (not isempty(hold)),
  starts_at timestamptz not null generated always as (lower(hold)) stored,
  ends_at timestamptz not null generated always as (upper(hold)) stored,
  until_closing boolean not null default false,
  customer_id uuid not null,
  name text not null,
  phone text,
  search_text text not null,
  party_size int not null check (party_size > 0),
  table_id uuid,
  server_member_id uuid,
  min_spend_cents bigint not null default 0 check (min_spend_cents >= 0),
  deposit_cents bigint not null default 0 check (deposit_cents >= 0),
  status text not null default 'booked' check
    (status in ('booked', 'confirmed', 'seated', 'completed', 'cancelled', 'no_show')),
  -- What an undone arrival returns the status to.
  seated_from text check (seated_from in ('booked', 'confirmed')),
  note text not null default '',
  created_at timestamptz not null,
  seq bigint not null,
  primary key (venue_id, id),
  foreign key (venue_id, customer_id) references customers,
  foreign key (venue_id, table_id) references tables,
  foreign key (venue_id, server_member_id) references members (venue_id, id),
  -- Deferrable, so that it is checked once a statement has moved all of its holds.
  constraint one_party_per_table exclude using gist (table_id with =, hold with &&)
    where (status in ('booked', 'confirmed', 'seated')) deferrable
);
create index on reservations (venue_id, night, starts_at, id);
create index on reservations (table_id, night);
create index on reservations (customer_id);
create trigger stamp before insert or update on reservations
  for each row execute function stamp_row();
create trigger stamp_set after insert or update or delete on reservations
  for each row execute function stamp_set();
`;
