import { MERCHANT_CATEGORIES, type Merchant, type MerchantCategory } from '@wallet/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { FilterTabs } from '@/components/shared/FilterTabs';
import { IconCircle, type IconName } from '@/components/shared/Icon';
import { QueryView } from '@/components/shared/QueryView';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { StatusView } from '@/components/shared/StatusView';
import { usePartners } from '@/hooks/pay/use-partners';

const CATEGORY_ICONS: Record<MerchantCategory, IconName> = {
  convenience: 'storefront-outline',
  bakery: 'basket-outline',
  cafe: 'cafe-outline',
  cinema: 'film-outline',
  beauty: 'sparkles-outline',
  books: 'book-outline',
  pizza: 'pizza-outline',
  shopping: 'bag-handle-outline',
  sandwich: 'fast-food-outline',
};

function PartnerRow({ name, category, discountRate, pointsEligible }: Merchant) {
  const { t } = useTranslation();
  const kind = t(`pay.partners.categories.${category}`);
  return (
    <Row
      leading={<IconCircle tile name={CATEGORY_ICONS[category]} size={44} />}
      title={name}
      caption={pointsEligible ? t('pay.partners.withPoints', { kind }) : kind}
      trailing={
        discountRate > 0 && (
          <Chip tone="positive" label={t('pay.partners.discount', { discountRate })} />
        )
      }
    />
  );
}

/** Memoised, as the code's countdown redraws the screen around it every second. */
export const Partners = memo(function Partners() {
  const { t } = useTranslation();
  const { category, setCategory, partners } = usePartners();
  const categories = [undefined, ...MERCHANT_CATEGORIES].map((value) => ({
    value,
    label: t(`pay.partners.categories.${value ?? 'all'}`),
  }));
  return (
    <View className="gap-2">
      <RowGroup title={t('pay.partners.title')}>
        <FilterTabs
          label={t('pay.partners.category')}
          options={categories}
          value={category}
          onChange={setCategory}
        />
        <View className="pt-1">
          <QueryView query={partners}>
            {(merchants) =>
              merchants.length === 0 ? (
                <StatusView
                  icon="storefront-outline"
                  title={t('pay.partners.empty')}
                  message={t('pay.partners.emptyHint')}
                />
              ) : (
                merchants.map((merchant) => <PartnerRow key={merchant.id} {...merchant} />)
              )
            }
          </QueryView>
        </View>
        {partners.hasNextPage && (
          <Button
            compact
            variant="link"
            label={t('pay.partners.more')}
            busy={partners.isFetchingNextPage}
            onPress={partners.fetchNextPage}
          />
        )}
      </RowGroup>
      <AppText variant="caption" className="px-1">
        {t('pay.partners.discountTerms')}
      </AppText>
    </View>
  );
});
