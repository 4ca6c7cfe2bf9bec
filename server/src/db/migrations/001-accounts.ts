export default `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  name text not null,
  password_hash text not null
);

create table sign_in_tokens (
  token_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sign_in_tokens (user_id);

create table mailed_tokens (
  token_hash text primary key,
  purpose text not null check (purpose in ('sign_up', 'reset', 'invite')),
  email text not null,
  name text not null,
  invite_id uuid,
  expires_at timestamptz not null
);
create index on mailed_tokens (email);

create table throttles (
  key text primary key,
  attempts int not null,
  expires_at timestamptz not null
);
`;
