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
create index on guest_entries (venue_id, night, search_text, id);
create index on guest_entries (customer_id);
create trigger stamp before insert or update on guest_entries
  for each row execute function stamp_row();
`;
