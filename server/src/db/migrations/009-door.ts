export default `
create table operations (
  venue_id uuid not null,
  local_id uuid not null,
  member_id uuid not null,
  -- True until the phone confirms or withdraws what it asked.
  question boolean not null,
  refusal text,
  received_at timestamptz not null,
  primary key (venue_id, local_id),
  foreign key (venue_id, member_id) references members (venue_id, id)
);

-- Attendance is the sum of count. An undone row, a ticket's second admission
-- and heads beyond a party's size all keep their claim and count nothing.
create table check_ins (
  id uuid not null,
  venue_id uuid not null,
  night date not null,
  source text not null check (source in ('ticket', 'guest_list', 'reservation', 'ga')),
  ref_id uuid check ((ref_id is null) = (source = 'ga')),
  gender text check (gender in ('men', 'women') and source = 'ga' or gender is null),
  claimed int not null,
  count int not null,
  customer_id uuid,
  member_id uuid not null,
  at timestamptz not null,
  undone boolean not null default false check (not undone or count = 0),
  undone_by uuid,
  seq bigint not null,
  primary key (venue_id, id),
  foreign key (venue_id, customer_id) references customers,
  foreign key (venue_id, member_id) references members (venue_id, id),
  foreign key (venue_id, undone_by) references members (venue_id, id)
);
create index on check_ins (venue_id, seq);
create index on check_ins (venue_id, night, id);
create index on check_ins (ref_id, night) where ref_id is not null;
create index on check_ins (ref_id) include (count) where source = 'reservation';
create index on check_ins (venue_id, night) include (ref_id, count) where source = 'guest_list';
create index on check_ins (customer_id, night) include (venue_id, count)
  where customer_id is not null;
create trigger stamp before insert or update on check_ins
  for each row execute function stamp_row();

create function count_visits() returns trigger language plpgsql as $$
begin
  update customers c set (visits, first_visit, last_visit) = (
    select count(distinct night), min(night), max(night)
    from check_ins where customer_id = c.id and count > 0
  )
  from (select distinct venue_id, customer_id from written where customer_id is not null) visitor
  where c.venue_id = visitor.venue_id and c.id = visitor.customer_id;
  return null;
end $$;
create trigger count_new after insert on check_ins referencing new table as written
  for each statement execute function count_visits();
create trigger count_changed after update on check_ins referencing new table as written
  for each statement execute function count_visits();

-- Out is -1 and Back in is +1. They change who is inside, never attendance.
create table passages (
  id uuid not null,
  venue_id uuid not null,
  night date not null,
  delta int not null check (delta in (-1, 1)),
  member_id uuid not null,
  at timestamptz not null,
  seq bigint not null,
  primary key (venue_id, id),
  foreign key (venue_id, member_id) references members (venue_id, id)
);
create index on passages (venue_id, seq);
create index on passages (venue_id, night, id);
create trigger stamp before insert or update on passages
  for each row execute function stamp_row();

create table member_syncs (
  venue_id uuid not null,
  member_id uuid not null,
  synced_at timestamptz not null,
  primary key (venue_id, member_id),
  foreign key (venue_id, member_id) references members (venue_id, id)
);

create table flags (
  id uuid not null default gen_random_uuid(),
  venue_id uuid not null,
  local_id uuid not null,
  kind text not null,
  night date not null,
  member_id uuid not null,
  at timestamptz not null,
  -- The ticket, party, promotion or ticket type. Names are read from there.
  ref_id uuid,
  detail jsonb not null,
  handled_at timestamptz,
  handled_by uuid,
  primary key (venue_id, id),
  unique (venue_id, local_id, kind),
  foreign key (venue_id, member_id) references members (venue_id, id),
  foreign key (venue_id, handled_by) references members (venue_id, id)
);
create index on flags (venue_id, night);
create index on flags (venue_id, at, id) where handled_at is null;
create index on flags (venue_id, at, id) where handled_at is not null;
`;
