import type { CouponProduct } from '@wallet/contract';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/shared/Chip';

/** Rounded down, so that it never promises more than the price gives. */
export function SavingChip({ price, faceValue }: CouponProduct) {
  const { t } = useTranslation();
  const percent = Math.floor(((faceValue - price) * 100) / faceValue);
  return percent > 0 && <Chip tone="positive" label={t('shop.saving', { percent })} />;
}
