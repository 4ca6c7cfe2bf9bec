export default `
create table sales (
  -- A Sale made at the door has its operation's localId as its id.
  id uuid not null default gen_random_uuid(),
  venue_id uuid not null references venues,
  night date not null,
  kind text not null
    check (kind in ('cover_ga', 'cover_guest_list', 'walkup_ticket', 'presale_ticket')),
  heads int not null check (heads > 0),
  men int not null default 0,
  women int not null default 0,
  price_men_cents bigint not null default 0,
  price_women_cents bigint not null default 0,
  discount_cents bigint not null default 0 check (discount_cents >= 0),
  amount_cents bigint not null check (amount_cents >= 0),
  promotion_id uuid,
  method text not null check (method in ('card', 'cash')),
  payment_ref text,
  staff_confirmed boolean not null default false,
  status text not null check (status in ('pending', 'paid', 'failed', 'refunded')),
  member_id uuid,
  event_id uuid,
  ticket_type_id uuid,
  entry_id uuid,
  customer_id uuid,
  created_at timestamptz not null,
  refunded_at timestamptz,
  refunded_by uuid,
  refund_night date,
  refund_reason text,
  refund_drawer_id uuid,
  -- Set while a card refund is unconfirmed, and the Sale is still paid.
  refund_status text check (refund_status in ('pending', 'failed')),
  -- The card that this cash stands in for. That Sale may come later, or never.
  replaces_sale_id uuid,
  seq bigint not null,
  primary key (venue_id, id),
  foreign key (venue_id, promotion_id) references promotions,
  foreign key (venue_id, member_id) references members (venue_id, id),
  foreign key (venue_id, refunded_by) references members (venue_id, id),
  foreign key (venue_id, refund_drawer_id) references members (venue_id, id),
  foreign key (venue_id, event_id) references events (venue_id, id),
  foreign key (venue_id, ticket_type_id) references ticket_types (venue_id, id),
  foreign key (venue_id, entry_id) references guest_entries,
  foreign key (venue_id, customer_id) references customers
);
create index on sales (venue_id, night, created_at, id);
create index on sales (venue_id, night, kind, created_at, id);
create index on sales (venue_id, night, created_at, id) where status <> 'paid';
create index on sales (member_id, night, created_at, id) where member_id is not null;
create index on sales (ticket_type_id) where ticket_type_id is not null;
create index on sales (venue_id, seq) where member_id is not null;
create index on sales (event_id, id) where event_id is not null;
create index on sales (customer_id) include (venue_id, night, status, amount_cents)
  where customer_id is not null;
create index on sales (venue_id, replaces_sale_id) where replaces_sale_id is not null;
create index on sales (created_at) where replaces_sale_id is not null;
create index on sales (created_at) where status = 'pending';
create trigger stamp before insert or update on sales
  for each row execute function stamp_row();

alter table tickets add foreign key (venue_id, sale_id) references sales;

-- A pending card Sale reserves its use of the promotion.
create function count_new_sales() returns trigger language plpgsql as $$
begin
  update promotions p set uses = uses + used.count
  from (
    select venue_id, promotion_id, count(*) from added
    where promotion_id is not null and status in ('pending', 'paid') group by 1, 2
  ) used
  where p.venue_id = used.venue_id and p.id = used.promotion_id;

  update customers c set spend_cents = spend_cents + spent.sum
  from (
    select venue_id, customer_id, sum(amount_cents) from added
    where customer_id is not null and status = 'paid' group by 1, 2
  ) spent
  where c.venue_id = spent.venue_id and c.id = spent.customer_id;
  return null;
end $$;
create trigger count_new after insert on sales referencing new table as added
  for each statement execute function count_new_sales();

create function count_settled_sale() returns trigger language plpgsql as $$
begin
  update promotions set uses = uses
    + (new.status in ('pending', 'paid'))::int - (old.status in ('pending', 'paid'))::int
  where venue_id = new.venue_id and id = new.promotion_id;

  update customers set spend_cents = spend_cents
    + new.amount_cents * ((new.status = 'paid')::int - (old.status = 'paid')::int)
  where venue_id = new.venue_id and id = new.customer_id;
  return null;
end $$;
create trigger count_settled after update on sales for each row
  when (new.status <> old.status) execute function count_settled_sale();

create function move_spend() returns trigger language plpgsql as $$
begin
  update customers set spend_cents = spend_cents
    + case id when new.customer_id then new.amount_cents else -new.amount_cents end
  where venue_id = new.venue_id and id in (old.customer_id, new.customer_id);
  return null;
end $$;
create trigger move_spend after update of customer_id on sales for each row
  when (new.customer_id <> old.customer_id and old.status = 'paid') execute function move_spend();

create trigger tally_new after insert on sales referencing new table as added
  for each statement execute function tally_new_sales();
create trigger tally_settled after update on sales for each row
  when (new.status <> old.status and new.ticket_type_id is not null)
  execute function tally_settled_sale();
`;
