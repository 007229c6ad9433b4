// Members are never deleted, so the tables that every transfer appends to go without foreign keys,
// each of which would lock a member's row again. The audit checks those links instead.
export default /* sql */ `
create table members (
  id uuid primary key,
  name text check (name is not null),
  phone text collate "C" unique,
  line_checked_at timestamptz not null,
  language text not null,
  pin_digest text not null,
  pin_fail_count integer not null check (pin_fail_count >= 0),
  lock_reasons json not null,
  paused_until timestamptz,
  pay_code_id uuid,
  closed_at timestamptz
) with (fillfactor = 90);

create table wallets (
  member_id uuid primary key references members,
  balance integer not null check (balance >= 0),
  reserved integer not null check (reserved >= 0),
  out_date date not null,
  out_total integer not null check (out_total between 0 and 2000000),
  load_month text not null,
  load_total bigint not null,
  updated_at timestamptz not null,
  check (balance + reserved <= 2000000)
) with (fillfactor = 70);

create table entries (
  id bigint generated always as identity primary key,
  kind text not null,
  cause_id uuid not null,
  account text collate "C" not null,
  change integer not null,
  balance_after integer,
  created_at timestamptz not null
);

create function refuse_rewrite() returns trigger language plpgsql
  as $$ begin raise exception '% is append-only', tg_table_name; end $$;
create trigger entries_append_only before update or delete or truncate on entries
  execute function refuse_rewrite();

create table transactions (
  id uuid primary key,
  member_id uuid check (member_id is not null),
  type text collate "C" not null,
  status text not null,
  amount integer not null check (amount > 0),
  discount integer not null,
  points_earned integer not null,
  counterparty_id uuid,
  merchant_id uuid,
  message_id uuid,
  refund_of_id uuid,
  label text,
  created_at timestamptz not null
);
-- History without a type filter merges the newest rows of each type, so one index serves it all.
-- Its condition is always true, and keeps the planner from reading it whole to find one id.
-- PostgreSQL 19 drops such a condition on a "not null" column, so these columns have a check instead.
create index transactions_history on transactions (member_id, type, created_at, id)
  where member_id is not null;
create unique index transactions_one_refund on transactions (refund_of_id)
  where refund_of_id is not null;

create table outcomes (
  owner_id uuid not null,
  request_id uuid not null,
  content_fingerprint text not null,
  status smallint not null,
  body json,
  primary key (owner_id, request_id)
);
`;
