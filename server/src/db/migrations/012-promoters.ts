export default `
create table promoter_allowances (
  venue_id uuid not null,
  member_id uuid not null,
  max_heads int not null check (max_heads >= 0),
  max_comps int not null check (max_comps between 0 and max_heads),
  closing_time time,
  primary key (venue_id, member_id),
  foreign key (venue_id, member_id) references members (venue_id, id)
);

-- A rate holds from its night until the next rate's.
create table promoter_rates (
  venue_id uuid not null,
  member_id uuid not null,
  from_night date not null,
  per_arrival_cents bigint not null check (per_arrival_cents >= 0),
  per_ticket_cents bigint not null check (per_ticket_cents >= 0),
  primary key (venue_id, member_id, from_night),
  foreign key (venue_id, member_id) references members (venue_id, id)
);

-- An arrival keeps who earned it, whatever happens to its entry later.
alter table check_ins add promoter_member_id uuid;
create index on check_ins (venue_id, night, promoter_member_id) include (count)
  where promoter_member_id is not null;

create function credit_promoter() returns trigger language plpgsql as $$
begin
  select promoter_member_id into new.promoter_member_id
  from guest_entries where venue_id = new.venue_id and id = new.ref_id;
  return new;
end $$;
create trigger credit before insert on check_ins for each row
  when (new.source = 'guest_list') execute function credit_promoter();

create index on guest_entries (promoter_member_id, night, search_text, id)
  where promoter_member_id is not null;
create index on tickets (event_id, promoter_member_id) where promoter_member_id is not null;
`;
