import { MERCHANT_CATEGORIES, type Merchant, type MerchantCategory } from '@wallet/contract';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { FilterTabs } from '@/components/shared/FilterTabs';
import { GroupHeading } from '@/components/shared/GroupHeading';
import { IconCircle, type IconName } from '@/components/shared/Icon';
import { PagedList } from '@/components/shared/PagedList';
import { Row } from '@/components/shared/Row';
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

const renderPartner = (merchant: Merchant) => (
  <Card padding="none">
    <PartnerRow {...merchant} />
  </Card>
);

/** The partners by category, below `children`, which scroll with them. */
export function Partners({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { category, setCategory, partners } = usePartners();
  const categories = [undefined, ...MERCHANT_CATEGORIES].map((value) => ({
    value,
    label: t(`pay.partners.categories.${value ?? 'all'}`),
  }));
  const header = (
    <View className="pb-3">
      <View className="gap-4 pb-6">{children}</View>
      <GroupHeading>{t('pay.partners.title')}</GroupHeading>
      <AppText variant="caption" className="px-1 pt-0.5">
        {t('pay.partners.discountTerms')}
      </AppText>
      <View className="-mx-4">
        <FilterTabs
          label={t('pay.partners.category')}
          options={categories}
          value={category}
          onChange={setCategory}
        />
      </View>
    </View>
  );
  return (
    <PagedList
      query={partners}
      header={header}
      keepsPlace={false}
      renderItem={renderPartner}
      empty={
        <StatusView
          icon="storefront-outline"
          title={t('pay.partners.empty')}
          message={t('pay.partners.emptyHint')}
        />
      }
    />
  );
}
