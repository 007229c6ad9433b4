import type { CouponProduct } from '@wallet/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconCircle } from '@/components/shared/Icon';
import { MoneySheet } from '@/components/shared/MoneySheet';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { Summary, SummaryRow } from '@/components/shared/Summary';
import { useProduct } from '@/hooks/shop/use-coupons';
import { usePurchase } from '@/hooks/shop/use-purchase';
import { wonText } from '@/lib/format';

import { SpendButton } from '../transfer/SpendButton';
import { SavingChip } from './SavingChip';

function ProductTerms(product: CouponProduct) {
  const { t } = useTranslation();
  return (
    <Card tabIndex={0} className="gap-4">
      <View className="items-center gap-2 pb-2 pt-4">
        <IconCircle tile name="gift-outline" tone="accent" size={72} />
        <AppText variant="row" heading={2} className="mt-2 text-center">
          {product.title}
        </AppText>
        <AppText variant="amount">{wonText(product.price)}</AppText>
        <SavingChip {...product} />
      </View>
      <Summary>
        <SummaryRow
          icon="ticket-outline"
          label={t('shop.faceValue')}
          value={wonText(product.faceValue)}
        />
        <SummaryRow
          icon="calendar-outline"
          label={t('shop.validity')}
          value={t('shop.validDays', { count: product.validDays })}
        />
      </Summary>
      <AppText variant="caption" className="px-1">
        {t('shop.howToUse')}
      </AppText>
    </Card>
  );
}

export function ProductScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useProduct(id);
  const product = query.data;
  const { action, review } = usePurchase(id);
  return (
    <Screen
      title={t('shop.detail')}
      footer={
        product && (
          <SpendButton
            amount={product.price}
            label={t('shop.buy', { price: product.price })}
            onPress={review}
          />
        )
      }>
      <QueryView query={query}>{(terms) => <ProductTerms {...terms} />}</QueryView>
      <MoneySheet action={action} title={t('shop.confirm')}>
        {product && (
          <Summary>
            <SummaryRow
              icon="gift-outline"
              label={t('wallet.receipt.party.coupon')}
              value={product.title}
            />
            <SummaryRow
              strong
              icon="cash-outline"
              label={t('common.amount')}
              value={wonText(product.price)}
            />
          </Summary>
        )}
      </MoneySheet>
    </Screen>
  );
}
