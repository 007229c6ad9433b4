export default /* sql */ `
create table allowances (
  id uuid primary key,
  from_id uuid check (from_id is not null) references members,
  to_id uuid check (to_id is not null) references members,
  amount integer not null check (amount > 0),
  schedule text not null,
  day_value integer,
  next_run date not null,
  retrying boolean not null,
  active boolean not null
);
-- Naming the column in the condition keeps the planner from reading the other index whole.
create index allowances_given on allowances (from_id, id) where active and from_id is not null;
create index allowances_received on allowances (to_id) where active and to_id is not null;
`;
