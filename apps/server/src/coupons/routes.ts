import { routes } from '@wallet/contract';

import { pageById } from '../platform/database/page-by-id';
import type { Api } from '../platform/http/api';
import type { Services } from '../services';
import { buyCoupon, markCouponUsed, toOwnedCoupon } from './owned';
import { findOnSale } from './products';

export function mountCoupons(api: Api, { db, find, clock, act }: Services): void {
  api.handle(routes.listCouponProducts, ({ query: { cursor } }) => {
    const onSale = db
      .selectFrom('couponProducts')
      .select(['id', 'title', 'price', 'faceValue', 'validDays'])
      .where('onSale', '=', true);
    return pageById(onSale, cursor);
  });

  api.handle(routes.readCouponProduct, ({ params: { id } }) => findOnSale(find, id));

  api.handle(routes.buyCoupon, (call) =>
    act(call, { decide: (step, member) => buyCoupon(step, member, call.body.productId) })
  );

  api.handle(routes.listMyCoupons, async ({ caller: { memberId }, query: { cursor } }) => {
    const owned = db.selectFrom('coupons').selectAll().where('memberId', '=', memberId);
    const { items, next } = await pageById(owned, cursor);
    return { items: items.map((coupon) => toOwnedCoupon(coupon, clock.now())), next };
  });

  api.handle(routes.markCouponUsed, (call) =>
    act(call, { decide: (step, member) => markCouponUsed(step, member.id, call.params.id) })
  );
}
