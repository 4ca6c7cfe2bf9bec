export default `
create extension if not exists btree_gist;
create extension if not exists pg_trgm;

create domain member_role as text
  check (value in ('owner', 'manager', 'door', 'host', 'server', 'promoter'));

create table venues (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  timezone text not null,
  currency char(3) not null,
  country char(2) not null,
  night_cutoff time not null,
  capacity int check (capacity > 0),
  payment_account_id text,
  own_terminal boolean not null default false,
  created_at timestamptz not null
);

create table members (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  user_id uuid not null references users,
  role member_role not null,
  display_name text not null,
  active boolean not null default true,
  unique (venue_id, id),
  unique (user_id, venue_id)
);

create table invites (
  id uuid primary key default gen_random_uuid(),
  venue_id uuid not null references venues,
  email text not null,
  display_name text not null,
  role member_role not null,
  invited_by uuid not null,
  expires_at timestamptz not null,
  unique (venue_id, email),
  foreign key (venue_id, invited_by) references members (venue_id, id)
);
alter table mailed_tokens add foreign key (invite_id) references invites on delete cascade;

-- The row that every write a door must see locks first. Numbers are handed out
-- under that lock, so they commit in order and a cursor can miss nothing.
create table venue_sequences (
  venue_id uuid primary key references venues,
  seq bigint not null default 0
) with (fillfactor = 20);

create function locked_seq() returns bigint language plpgsql as $$
declare seq text := current_setting('ropeline.seq', true);
begin
  if seq is null or seq = '' then
    raise 'This table is written only under the venue lock';
  end if;
  return seq::bigint;
end $$;

-- Large sets reach a phone row by row.
create function stamp_row() returns trigger language plpgsql as $$
begin
  new.seq := locked_seq();
  return new;
end $$;

-- Small sets reach a phone whole, whenever one of their rows changes.
create table set_stamps (
  venue_id uuid not null references venues,
  name text not null,
  seq bigint not null,
  primary key (venue_id, name)
) with (fillfactor = 20);

create function stamp_set() returns trigger language plpgsql as $$
begin
  insert into set_stamps values (coalesce(new.venue_id, old.venue_id), tg_table_name, locked_seq())
  on conflict (venue_id, name) do update set seq = excluded.seq
  where set_stamps.seq <> excluded.seq;
  return null;
end $$;

create trigger stamp after insert or update or delete on members
  for each row execute function stamp_set();

-- An instant inside JSON, spelled as JavaScript spells it.
create function iso(timestamptz) returns text language sql stable
  as $$ select to_char($1 at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') $$;

create table activity (
  id bigint generated always as identity,
  venue_id uuid not null references venues,
  member_id uuid,
  at timestamptz not null,
  detail jsonb not null,
  primary key (venue_id, id),
  foreign key (venue_id, member_id) references members (venue_id, id)
);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise '% is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete on activity
  for each row execute function refuse_change();
`;
