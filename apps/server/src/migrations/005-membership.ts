export default /* sql */ `
create table memberships (
  member_id uuid primary key references members,
  birth_date date not null,
  email text not null,
  password_hash text not null,
  session_fingerprint text,
  pin_newer_than_lock boolean not null,
  permit_opens_at timestamptz,
  recorded_name text,
  created_at timestamptz not null
);

create table sessions (
  fingerprint text collate "C" primary key,
  member_id uuid not null,
  last_seen_at timestamptz not null,
  ended_by text
);
create index sessions_last_seen on sessions (last_seen_at);

create table tickets (
  fingerprint text collate "C" primary key,
  purpose text not null,
  language text not null,
  member_id uuid,
  session_fingerprint text,
  line json,
  former_phone text,
  guardian json,
  code json,
  wrong_codes integer not null,
  questions json not null,
  next text not null,
  choices json not null,
  pauses_money boolean not null,
  token_salt text,
  paused_until timestamptz,
  expires_at timestamptz not null
);
create index tickets_member on tickets (member_id);
create index tickets_expiry on tickets (expires_at);

create table guardian_consents (
  member_id uuid primary key references members,
  check_id uuid not null references line_checks,
  name text not null,
  birth_date date not null,
  phone text not null,
  given_at timestamptz not null
);

create table security_events (
  id uuid primary key,
  member_id uuid not null,
  kind text not null,
  created_at timestamptz not null
);
create index security_events_member on security_events (member_id, id);
`;
