export default /* sql */ `
create table texts (
  id uuid primary key,
  phone text collate "C" not null,
  state text not null,
  part_ids json not null,
  deadline timestamptz,
  on_change json,
  created_at timestamptz not null
);
create index texts_awaiting_receipts on texts (phone, id) where state = 'sent';
create index texts_age on texts (created_at);

create table text_receipts (
  id uuid primary key,
  phone text collate "C" not null,
  part_id text not null,
  delivered boolean not null,
  created_at timestamptz not null
);
create index text_receipts_phone on text_receipts (phone, created_at);
create index text_receipts_age on text_receipts (created_at);
`;
