/** `changes` has the written rows: sign 1 as they are, -1 as they were. */
const tallyTickets = (changes: string) => `
  insert into ticket_tallies as t
    (venue_id, event_id, ticket_type_id, sold, comps, scanned, refunded)
  select venue_id, event_id, ticket_type_id,
    sum(sign * takes_stock::int),
    sum(sign * (takes_stock and origin = 'comp')::int),
    sum(sign * (checked_in_at is not null)::int),
    sum(sign * (status = 'refunded')::int)
  from (${changes}) changed
  group by 1, 2, 3
  on conflict (event_id, coalesce(ticket_type_id, event_id)) do update set
    sold = t.sold + excluded.sold,
    comps = t.comps + excluded.comps,
    scanned = t.scanned + excluded.scanned,
    refunded = t.refunded + excluded.refunded`;

export default `
create table events (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  name text not null,
  search_text text not null default '',
  description text not null default '',
  night date not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  status text not null default 'draft'
    check (status in ('draft', 'on_sale', 'closed', 'cancelled')),
  unique (venue_id, id)
);
create index on events (venue_id, night);
create index on events (venue_id, starts_at, id);
create index on events (venue_id, ends_at);
create trigger stamp after insert or update or delete on events
  for each row execute function stamp_set();

create table ticket_types (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null,
  event_id uuid not null,
  name text not null,
  position int not null default 0,
  price_cents bigint not null check (price_cents >= 0),
  quantity int not null check (quantity >= 0),
  sold_count int not null default 0,
  sale_start timestamptz,
  sale_end timestamptz check (sale_end > sale_start),
  -- Never deleted: an offline door may still be selling it.
  removed boolean not null default false,
  unique (venue_id, id),
  unique (event_id, id),
  foreign key (venue_id, event_id) references events (venue_id, id) on delete cascade
);
create trigger stamp after insert or update or delete on ticket_types
  for each row execute function stamp_set();

-- Stock set aside for an order in checkout, or for a walk-up's pending card.
create table ticket_holds (
  venue_id uuid not null,
  holder_id uuid not null,
  ticket_type_id uuid not null,
  quantity int not null check (quantity > 0),
  expires_at timestamptz not null default 'infinity',
  primary key (holder_id, ticket_type_id),
  foreign key (venue_id, ticket_type_id) references ticket_types (venue_id, id)
);
create index on ticket_holds (ticket_type_id, expires_at);

create table tickets (
  id uuid not null default gen_random_uuid(),
  venue_id uuid not null,
  event_id uuid not null,
  origin text not null check (origin in ('presale', 'walkup', 'comp', 'import')),
  ticket_type_id uuid check ((ticket_type_id is null) = (origin = 'import')),
  imported_type text,
  code text not null,
  code_hash text not null,
  buyer_name text not null,
  buyer_phone text,
  buyer_email text,
  search_text text not null,
  customer_id uuid,
  status text not null default 'valid'
    check (status in ('valid', 'checked_in', 'refunded', 'void')),
  checked_in_at timestamptz,
  checked_in_by uuid,
  payment_ref text,
  sale_id uuid,
  order_id uuid,
  promoter_member_id uuid,
  created_at timestamptz not null,
  seq bigint not null,
  takes_stock boolean not null generated always as
    (status in ('valid', 'checked_in') or checked_in_at is not null) stored,
  primary key (venue_id, id),
  unique (code_hash, event_id),
  foreign key (venue_id, event_id) references events (venue_id, id),
  foreign key (event_id, ticket_type_id) references ticket_types (event_id, id),
  foreign key (venue_id, customer_id) references customers,
  foreign key (venue_id, checked_in_by) references members (venue_id, id),
  foreign key (venue_id, promoter_member_id) references members (venue_id, id)
);
create unique index on tickets (code) where origin <> 'import';
create index on tickets (venue_id, seq);
create index on tickets (event_id, id);
create index on tickets (event_id, created_at, id);
create index on tickets (event_id, status, created_at, id);
create index on tickets (sale_id) where sale_id is not null;
create index on tickets (order_id) where order_id is not null;
create index on tickets (customer_id) where customer_id is not null;
create index on tickets (buyer_email) where buyer_email is not null;
create index on tickets using gin (search_text gin_trgm_ops) with (gin_pending_list_limit = 128);
create index on tickets (event_id) where search_text ~ '^[a-z ]*[^a-z #]';
create trigger stamp before insert or update on tickets
  for each row execute function stamp_row();

create function count_new_tickets() returns trigger language plpgsql as $$
begin
  update ticket_types set sold_count = sold_count + sold.count
  from (select ticket_type_id, count(*) from added where takes_stock group by 1) sold
  where id = sold.ticket_type_id;
  return null;
end $$;
create trigger count_new after insert on tickets referencing new table as added
  for each statement execute function count_new_tickets();

create function count_returned_ticket() returns trigger language plpgsql as $$
begin
  update ticket_types set sold_count = sold_count + new.takes_stock::int - old.takes_stock::int
  where id = new.ticket_type_id;
  return null;
end $$;
create trigger count_returned after update on tickets for each row
  when (new.takes_stock <> old.takes_stock) execute function count_returned_ticket();

-- Each ticket type's figures, apart from ticket_types so that a scan sends no
-- set to the doors. The row without a type counts an event's imported tickets.
create table ticket_tallies (
  venue_id uuid not null,
  event_id uuid not null,
  ticket_type_id uuid,
  sold int not null default 0,
  comps int not null default 0,
  scanned int not null default 0,
  refunded int not null default 0,
  revenue_cents bigint not null default 0,
  foreign key (venue_id, event_id) references events (venue_id, id),
  foreign key (event_id, ticket_type_id) references ticket_types (event_id, id)
) with (fillfactor = 20);
create unique index on ticket_tallies (event_id, coalesce(ticket_type_id, event_id));

create function tally_new_tickets() returns trigger language plpgsql as $$
begin
  ${tallyTickets('select 1 as sign, * from added')};
  return null;
end $$;
create trigger tally_new after insert on tickets referencing new table as added
  for each statement execute function tally_new_tickets();

create function tally_changed_tickets() returns trigger language plpgsql as $$
begin
  ${tallyTickets('select 1 as sign, * from added union all select -1, * from removed')};
  return null;
end $$;
create trigger tally_changed after update on tickets
  referencing old table as removed new table as added
  for each statement execute function tally_changed_tickets();

-- These two are triggers of the sales table.
create function tally_new_sales() returns trigger language plpgsql as $$
begin
  insert into ticket_tallies as t (venue_id, event_id, ticket_type_id, revenue_cents)
  select venue_id, event_id, ticket_type_id, sum(amount_cents * (status = 'paid')::int)
  from added where ticket_type_id is not null group by 1, 2, 3
  on conflict (event_id, coalesce(ticket_type_id, event_id)) do update set
    revenue_cents = t.revenue_cents + excluded.revenue_cents;
  return null;
end $$;

create function tally_settled_sale() returns trigger language plpgsql as $$
begin
  update ticket_tallies set revenue_cents = revenue_cents
    + new.amount_cents * ((new.status = 'paid')::int - (old.status = 'paid')::int)
  where event_id = new.event_id and ticket_type_id = new.ticket_type_id;
  return null;
end $$;
`;
