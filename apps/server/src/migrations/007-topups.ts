export default /* sql */ `
create table funding_sources (
  member_id uuid not null references members,
  id uuid not null,
  kind text not null,
  label text not null,
  last4 text not null,
  provider_ref text not null,
  added_at timestamptz not null,
  primary key (member_id, id)
);

create table approved_charges (
  transaction_id uuid primary key,
  reported_at timestamptz not null
);
`;
