import type { OwnedCoupon } from '@wallet/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { PagedList } from '@/components/shared/PagedList';
import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';
import { markUsed, useMyCoupons } from '@/hooks/shop/use-coupons';

import { CouponTicket } from './CouponTicket';

export function MyCouponsScreen() {
  const { t } = useTranslation();
  const [marking, setMarking] = useState<OwnedCoupon>();
  return (
    <Screen title={t('shop.mine.title')} scroll={false}>
      <PagedList
        query={useMyCoupons()}
        renderItem={(coupon) => (
          <CouponTicket coupon={coupon} onMarkUsed={() => setMarking(coupon)} />
        )}
        empty={
          <StatusView
            icon="ticket-outline"
            tone="accent"
            title={t('shop.mine.empty')}
            message={t('shop.mine.emptyHint')}
          />
        }
      />
      {marking && (
        <ConfirmSheet
          open
          title={t('shop.mine.markTitle')}
          message={t('shop.mine.markMessage', { title: marking.title })}
          confirmLabel={t('shop.mine.markUsed')}
          onConfirm={() => markUsed(marking.id)}
          onClose={() => setMarking(undefined)}
        />
      )}
    </Screen>
  );
}
