import type { CouponProduct } from '@wallet/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { GroupHeading } from '@/components/shared/GroupHeading';
import { IconCircle } from '@/components/shared/Icon';
import { PagedList } from '@/components/shared/PagedList';
import { PressableCard } from '@/components/shared/PressableCard';
import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';
import { useCatalogue } from '@/hooks/shop/use-coupons';
import { wonText } from '@/lib/format';

import { SavingChip } from './SavingChip';

function ProductCard(product: CouponProduct) {
  return (
    <PressableCard
      onPress={() => router.push(`/coupons/${product.id}`)}
      className="flex-row items-center gap-3 p-4">
      <IconCircle tile name="gift-outline" tone="accent" size={56} />
      <View className="flex-1 gap-1">
        <AppText variant="row">{product.title}</AppText>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText figures variant="row" weight="bold" colour="brand">
            {wonText(product.price)}
          </AppText>
          <SavingChip {...product} />
        </View>
      </View>
    </PressableCard>
  );
}

export function ShopScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      tab
      title={t('tabs.shop')}
      scroll={false}
      actions={
        <Button
          compact
          variant="secondary"
          icon="ticket-outline"
          label={t('shop.mine.title')}
          onPress={() => router.push('/my-coupons')}
        />
      }>
      <PagedList
        query={useCatalogue()}
        header={<GroupHeading className="pb-2">{t('shop.catalogue')}</GroupHeading>}
        renderItem={(product) => <ProductCard {...product} />}
        empty={
          <StatusView
            icon="gift-outline"
            tone="accent"
            title={t('shop.empty')}
            message={t('shop.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
