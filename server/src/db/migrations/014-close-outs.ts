export default `
-- A drawer is one cashier's cash on one night.
create table cash_floats (
  venue_id uuid not null,
  night date not null,
  member_id uuid not null,
  amount_cents bigint not null check (amount_cents >= 0),
  primary key (venue_id, night, member_id),
  foreign key (venue_id, member_id) references members (venue_id, id)
);

create table cash_drops (
  id uuid not null,
  venue_id uuid not null,
  night date not null,
  member_id uuid not null,
  amount_cents bigint not null check (amount_cents > 0),
  recorded_by uuid not null,
  at timestamptz not null,
  primary key (venue_id, id),
  foreign key (venue_id, member_id) references members (venue_id, id),
  foreign key (venue_id, recorded_by) references members (venue_id, id)
);
create index on cash_drops (venue_id, night);

create table close_outs (
  venue_id uuid not null,
  night date not null,
  member_id uuid not null,
  float_cents bigint not null,
  sales_cents bigint not null,
  refunds_cents bigint not null,
  drops_cents bigint not null,
  counted_cents bigint not null check (counted_cents >= 0),
  -- A Sale with a higher seq was written since: new, or only updated. The ids
  -- behind the figures tell which.
  seq bigint not null default locked_seq(),
  sale_ids uuid[] not null,
  refunded_sale_ids uuid[] not null,
  note text not null,
  signed_by uuid not null,
  signed_at timestamptz not null,
  primary key (venue_id, night, member_id),
  foreign key (venue_id, member_id) references members (venue_id, id),
  foreign key (venue_id, signed_by) references members (venue_id, id)
);
create trigger append_only before update or delete on close_outs
  for each row execute function refuse_change();

create index on sales (venue_id, night, member_id, seq) where method = 'cash';
create index on sales (venue_id, refund_night) where refund_drawer_id is not null;

create index on activity (venue_id, at, id);
create index on activity (venue_id, (detail->>'kind'), at, id);
`;
