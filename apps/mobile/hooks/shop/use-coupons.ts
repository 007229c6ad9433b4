import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from '@/hooks/shared/use-paged-query';
import { queryClient } from '@/lib/query-client';
import {
  listCouponProducts,
  listMyCoupons,
  markCouponUsed,
  readCouponProduct,
} from '@/services/shop.service';

const MY_COUPONS = ['wallet', 'coupons'];

export const useCatalogue = () => usePagedQuery(['catalogue'], listCouponProducts);

export const useProduct = (id: string) =>
  useQuery({ queryKey: ['catalogue', id], queryFn: () => readCouponProduct(id) });

export const useMyCoupons = () => usePagedQuery(MY_COUPONS, listMyCoupons);

/** A refusal changes the list too: it means that the coupon has expired meanwhile. */
export const markUsed = (id: string) =>
  markCouponUsed(id).finally(() => void queryClient.invalidateQueries({ queryKey: MY_COUPONS }));
