export default `
create table orders (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null,
  event_id uuid not null,
  -- The same for a form that is sent twice.
  submission text not null,
  origin text not null check (origin in ('presale', 'comp')),
  -- Returned: money came that could buy no tickets, and goes back.
  status text not null check (status in ('pending', 'issued', 'failed', 'returned')),
  lines jsonb not null,
  buyer_name text not null,
  buyer_email text,
  buyer_phone text,
  customer_id uuid,
  promoter_member_id uuid,
  -- Kept only while the order counts towards the caps on holds.
  network_address text,
  held_until timestamptz not null,
  -- Set while the buyer has yet to be told how the order stands.
  mail_due_at timestamptz,
  mail_attempts int not null default 0,
  created_at timestamptz not null,
  unique (venue_id, id),
  foreign key (venue_id, event_id) references events (venue_id, id),
  foreign key (venue_id, customer_id) references customers,
  foreign key (venue_id, promoter_member_id) references members (venue_id, id)
);
create unique index on orders (event_id, submission) where status in ('pending', 'issued');
create index on orders (event_id, held_until) where network_address is not null;
create index on orders (created_at) where status <> 'issued' and buyer_email is not null;
create index on orders (mail_due_at) where mail_due_at is not null;
create index on orders (customer_id) where customer_id is not null;

-- Stands until each of a cancelled event's orders has had the news.
create table event_cancellations (
  venue_id uuid not null,
  event_id uuid primary key,
  after_submission text not null default '',
  foreign key (venue_id, event_id) references events (venue_id, id)
);

alter table tickets add foreign key (venue_id, order_id) references orders (venue_id, id);
alter table charges add foreign key (venue_id, order_id) references orders (venue_id, id);
`;
