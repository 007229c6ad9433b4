import { routes } from '@wallet/contract';
import { router } from 'expo-router';

import { useMoneyAction } from '@/hooks/money/use-money-action';
import { flash } from '@/lib/flash';
import { i18n } from '@/lib/i18n';

function showBought() {
  flash(i18n.t('shop.bought'));
  router.replace('/my-coupons');
}

export function usePurchase(productId: string) {
  const action = useMoneyAction(routes.buyCoupon, { onDone: showBought });
  return { action, review: () => action.review({ body: { productId } }) };
}
