import type { Wallet } from '@wallet/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { IconCircle } from '@/components/shared/Icon';
import { remainingToday } from '@/lib/chat/send-checks';
import { wonText } from '@/lib/format';

interface BalanceFigureProps {
  wallet: Wallet;
}

export function BalanceFigure({ wallet }: BalanceFigureProps) {
  const { t } = useTranslation();
  const { balance, reserved } = wallet;
  function caption() {
    if (reserved > 0) return t('wallet.home.reserved', { reserved });
    if (balance === 0) return t('wallet.home.empty');
    return t('wallet.home.limitLeft', { left: remainingToday(wallet) });
  }
  return (
    <View className="gap-2 px-2 pt-2">
      <View className="flex-row items-center gap-2">
        <IconCircle tile name="wallet" size={32} />
        <AppText heading={2} weight="semibold" colour="muted" className="flex-1">
          {t('wallet.home.balance')}
        </AppText>
      </View>
      <AppText variant="amount" aria-live="polite" testID="balance">
        {wonText(balance)}
      </AppText>
      <AppText colour="muted">{caption()}</AppText>
    </View>
  );
}
