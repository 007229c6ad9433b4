import { routes } from '@wallet/contract';

import { call } from '@/lib/api';

export const listCouponProducts = (cursor?: string) =>
  call(routes.listCouponProducts, { query: { cursor } });

export const readCouponProduct = (id: string) => call(routes.readCouponProduct, { params: { id } });

export const listMyCoupons = (cursor?: string) => call(routes.listMyCoupons, { query: { cursor } });

export const markCouponUsed = (id: string) => call(routes.markCouponUsed, { params: { id } });
