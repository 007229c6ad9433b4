export default /* sql */ `
create table operators (
  name text collate "C" primary key,
  password_hash text not null
);

create table operator_sessions (
  fingerprint text collate "C" primary key,
  operator_name text collate "C" not null references operators on delete cascade,
  expires_at timestamptz not null
);
create index operator_sessions_by_operator on operator_sessions (operator_name);

create table audit_trail (
  id uuid primary key,
  operator_name text not null,
  act text not null,
  subject_id uuid,
  member_id uuid,
  details text not null,
  reason text not null,
  acted_at timestamptz not null
);
create index audit_trail_by_member on audit_trail (member_id, id);
create trigger audit_trail_append_only before update or delete or truncate on audit_trail
  execute function refuse_rewrite();

-- A name is stored as the carrier spells it, which a caller seldom knows.
create function name_letters(name text) returns text language sql immutable
  return upper(translate(name, ' -.,·''’', ''));
-- The condition is always true, and keeps the planner from reading it whole to find one id.
create index members_by_name on members (name_letters(name), id) where name is not null;
`;
