export default /* sql */ `
create table clock (
  only_row boolean primary key default true check (only_row),
  offset_ms bigint not null check (offset_ms >= 0)
);
insert into clock (offset_ms) values (0);

create table key_checks (
  version text primary key,
  digest text not null
);

create table jobs (
  id uuid primary key,
  kind text not null,
  payload json not null,
  due_at timestamptz not null,
  attempts integer not null default 0,
  leased_until timestamptz
);
create index jobs_due on jobs (kind, due_at);

create table cases (
  id uuid primary key,
  kind text not null,
  member_id uuid,
  details json not null,
  opened_at timestamptz not null,
  closed_at timestamptz
);
create index cases_open on cases (opened_at, id) where closed_at is null;
`;
