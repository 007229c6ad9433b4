export default /* sql */ `
create table notices (
  member_id uuid not null,
  id uuid not null,
  kind text not null,
  amount integer not null,
  subject_id uuid not null,
  cause text,
  created_at timestamptz not null,
  primary key (member_id, id)
);
create index notices_age on notices (created_at);

create table notice_marks (
  member_id uuid primary key references members,
  read_through_id uuid not null
);
`;
