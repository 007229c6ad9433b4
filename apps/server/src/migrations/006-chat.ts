// Every transfer writes a message and both sides of its thread, so these tables go without foreign
// keys, and an index that serves only some rows holds only those.
export default /* sql */ `
create table thread_sides (
  thread_id uuid not null,
  owner_id uuid not null,
  peer_id uuid,
  waiting_phone text collate "C",
  typed_phone text,
  revision integer not null,
  last_message_id uuid,
  read_seq integer not null,
  unread integer not null,
  knows_name boolean not null,
  blocked boolean not null,
  has_sent_money boolean not null,
  recent_sends json not null,
  invited_on date,
  invitation_count integer not null,
  primary key (thread_id, owner_id),
  check ((peer_id is null) <> (waiting_phone is null))
);
create unique index thread_sides_pair on thread_sides (peer_id, owner_id)
  where peer_id is not null;
create unique index thread_sides_waiting on thread_sides (waiting_phone, owner_id)
  where waiting_phone is not null;
create index thread_sides_recent on thread_sides (owner_id, last_message_id)
  where last_message_id is not null;
create index thread_sides_unread on thread_sides (owner_id) where unread > 0;

create table messages (
  id uuid primary key,
  thread_id uuid,
  seq integer not null,
  revision integer not null,
  sender_id uuid,
  recipient_id uuid,
  request_id uuid,
  kind text not null,
  text text,
  amount integer,
  money_status text,
  cancelled_by text,
  sender_transaction_id uuid,
  recipient_transaction_id uuid,
  invitation_id uuid,
  text_delivery text,
  origin_id uuid,
  payer_id uuid,
  created_at timestamptz not null,
  expires_at timestamptz,
  reminded_at timestamptz,
  settled_at timestamptz,
  check (thread_id is not null and sender_id is not null)
);
create unique index messages_order on messages (thread_id, seq);
create index messages_changed on messages (thread_id, revision) where revision > seq;
-- Each names its first column in its condition. While few cards are pending the planner would
-- otherwise take any of the three for any query, and keep a plan that reads it whole.
create index messages_open on messages (thread_id, seq)
  where money_status = 'pending' and thread_id is not null;
create index messages_open_from on messages (sender_id)
  where money_status = 'pending' and sender_id is not null;
create index messages_open_to on messages (recipient_id, id)
  where money_status = 'pending' and recipient_id is not null;

create function refuse_second_settlement() returns trigger language plpgsql
  as $$ begin raise exception 'a card leaves pending only once'; end $$;
create trigger messages_settle_once before update of money_status on messages
  for each row when (old.money_status is distinct from 'pending')
  execute function refuse_second_settlement();

create table new_numbers (
  member_id uuid primary key,
  date date not null,
  phones json not null
) with (fillfactor = 70);
create index new_numbers_age on new_numbers (date);
`;
