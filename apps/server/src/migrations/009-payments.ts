// A pay code grows threefold when it gets its receipt. Room on its page spares that an index write.
export default /* sql */ `
create table merchants (
  id uuid primary key,
  name text not null,
  category text not null,
  discount_rate integer not null check (discount_rate between 0 and 25),
  points_eligible boolean not null,
  active boolean not null
);
create index merchants_by_category on merchants (category, id);

create table till_keys (
  fingerprint text collate "C" primary key,
  merchant_id uuid not null references merchants,
  id uuid not null unique,
  label text not null,
  issued_at timestamptz not null
);
create index till_keys_by_merchant on till_keys (merchant_id, id);

create table pay_codes (
  id uuid primary key,
  member_id uuid not null,
  expires_at timestamptz not null,
  receipt json
) with (fillfactor = 30);
create index pay_codes_expiry on pay_codes (expires_at);

create table till_requests (
  id uuid primary key,
  merchant_id uuid not null,
  amount bigint not null,
  discount bigint not null,
  expires_at timestamptz not null,
  status text not null,
  approval json
);
create index till_requests_expiry on till_requests (expires_at);

create table points_cards (
  member_id uuid primary key references members,
  last4 text not null,
  sealed_number text not null
);
`;
