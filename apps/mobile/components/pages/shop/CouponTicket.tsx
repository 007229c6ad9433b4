import type { OwnedCoupon } from '@wallet/contract';
import { setStringAsync as copyText } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { IconButton } from '@/components/shared/IconButton';
import { useOnline } from '@/hooks/shared/use-online';
import { flash } from '@/lib/flash';
import { inFours } from '@/lib/format';

const LOOKS = {
  usable: { ground: 'bg-surface', ink: 'ink', code: 'brand', tone: 'positive' },
  spent: { ground: 'bg-inactive', ink: 'muted', code: 'muted', tone: 'neutral' },
} as const;

interface CouponTicketProps {
  coupon: OwnedCoupon;
  onMarkUsed: () => void;
}

/** One that is used or expired is greyed out. */
export function CouponTicket({ coupon, onMarkUsed }: CouponTicketProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { title, code, status, faceValue, expiresAt } = coupon;
  const usable = status === 'unused';
  const look = LOOKS[usable ? 'usable' : 'spent'];
  async function copy() {
    if (await copyText(code)) flash(t('common.copied'));
  }

  return (
    <View testID="coupon" className={`gap-3 rounded-card p-4 ${look.ground}`}>
      <View className="gap-1">
        <View className="flex-row items-start gap-3">
          <AppText variant="row" colour={look.ink} className="flex-1">
            {title}
          </AppText>
          <Chip tone={look.tone} label={t(`shop.mine.statuses.${status}`)} />
        </View>
        <AppText variant="caption">{t('shop.mine.terms', { faceValue, expiresAt })}</AppText>
      </View>
      <View className="flex-row items-center border-t border-edge pt-3">
        <AppText figures variant="row" weight="bold" colour={look.code} className="flex-1">
          {inFours(code)}
        </AppText>
        {usable && <IconButton icon="copy-outline" label={t('shop.mine.copy')} onPress={copy} />}
      </View>
      {usable && (
        <Button
          compact
          variant="secondary"
          label={t('shop.mine.markUsed')}
          disabled={!online}
          onPress={onMarkUsed}
        />
      )}
    </View>
  );
}
