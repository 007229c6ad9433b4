export default /* sql */ `
create table verified_lines (
  member_id uuid primary key references members,
  phone text collate "C" not null,
  verified_on date not null
);
create index verified_lines_phone on verified_lines (phone);

create table line_checks (
  id uuid primary key,
  member_id uuid,
  phone text collate "C" not null,
  purpose text not null,
  question text not null,
  carrier text,
  result text not null,
  consent_version text,
  checked_at timestamptz not null
);
create index line_checks_member on line_checks (member_id, id) where member_id is not null;

create table tries (
  bucket text collate "C" primary key,
  count integer not null,
  barred_until timestamptz,
  lapses_at timestamptz not null
);
create index tries_lapse on tries (lapses_at);
`;
