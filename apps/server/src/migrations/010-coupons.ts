export default /* sql */ `
create table coupon_products (
  id uuid primary key,
  title text not null,
  price integer not null check (price > 0),
  face_value integer not null check (face_value > 0),
  valid_days integer not null check (valid_days > 0),
  on_sale boolean not null
);
create index coupon_products_catalogue on coupon_products (on_sale, id);

create table coupons (
  member_id uuid not null,
  id uuid not null,
  product_id uuid not null,
  title text not null,
  face_value integer not null,
  code text collate "C" not null unique,
  valid_through date not null,
  used_at timestamptz,
  primary key (member_id, id)
);
create index coupons_unused on coupons (member_id, valid_through) where used_at is null;
`;
