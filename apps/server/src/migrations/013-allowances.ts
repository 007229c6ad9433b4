export default /* sql */ `
create table allowances (
  id uuid primary key,
  from_id uuid not null references members,
  to_id uuid not null references members,
  amount integer not null check (amount > 0),
  schedule text not null,
  day_value integer,
  next_run date not null,
  retrying boolean not null,
  active boolean not null
);
create index allowances_given on allowances (from_id, id) where active;
create index allowances_received on allowances (to_id) where active;
`;
