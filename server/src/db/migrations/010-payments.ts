export default `
-- Kept after a venue moves on, so that what it charged can still be refunded.
create table payment_accounts (
  venue_id uuid not null references venues,
  account_id text not null,
  sealed_key text not null,
  name text not null,
  readers jsonb not null,
  primary key (venue_id, account_id)
);

create domain gateway_status as text check (value in ('pending', 'paid', 'failed'));

-- Saved before the gateway hears of it. Its id is the payment_ref of what it pays for.
create table charges (
  id text primary key default gen_random_uuid(),
  venue_id uuid not null,
  account_id text not null,
  sale_id uuid,
  order_id uuid unique check ((order_id is null) <> (sale_id is null)),
  amount_cents bigint not null check (amount_cents > 0),
  currency char(3) not null,
  description text not null,
  reader_id text,
  pay_url text,
  status gateway_status not null default 'pending',
  check_at timestamptz not null,
  cancel_at timestamptz not null,
  created_at timestamptz not null,
  unique (venue_id, id),
  unique (venue_id, sale_id),
  foreign key (venue_id, account_id) references payment_accounts,
  foreign key (venue_id, sale_id) references sales
);
create index on charges (check_at) where status = 'pending';

-- Without a Sale, it returns a whole charge that bought nothing.
create table refunds (
  id text primary key default gen_random_uuid(),
  venue_id uuid not null,
  charge_id text not null,
  sale_id uuid,
  amount_cents bigint not null check (amount_cents > 0),
  currency char(3) not null,
  status gateway_status not null default 'pending',
  check_at timestamptz not null,
  created_at timestamptz not null,
  foreign key (venue_id, charge_id) references charges (venue_id, id),
  foreign key (venue_id, sale_id) references sales
);
create unique index on refunds (venue_id, sale_id) where status <> 'failed';
create unique index on refunds (charge_id) where sale_id is null and status <> 'failed';
create index on refunds (check_at) where status = 'pending';

-- Stands until each of a cancelled event's Sales has its refund.
create table event_refunds (
  venue_id uuid not null,
  event_id uuid primary key,
  member_id uuid not null,
  after_sale_id uuid,
  foreign key (venue_id, event_id) references events (venue_id, id),
  foreign key (venue_id, member_id) references members (venue_id, id)
);
`;
