export default /* sql */ `
create table draws (
  owner_id uuid not null references members,
  id uuid not null,
  amount integer not null check (amount > 0),
  card_ids json not null,
  picked_card_id uuid,
  created_at timestamptz not null,
  primary key (owner_id, id)
);
create trigger draws_append_only before update or delete or truncate on draws
  execute function refuse_rewrite();
`;
