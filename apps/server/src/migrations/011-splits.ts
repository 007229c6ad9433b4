export default /* sql */ `
create table splits (
  owner_id uuid not null references members,
  id uuid not null,
  total integer not null,
  owner_amount integer not null check (owner_amount between 0 and total),
  note text,
  card_ids json not null,
  created_at timestamptz not null,
  primary key (owner_id, id)
);
`;
