import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Icon, IconCircle } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import { openTopUp } from '@/hooks/wallet/use-shortfall';

const MONEY_TILES = [
  { name: 'topUp', icon: 'add-circle-outline', open: () => openTopUp() },
  { name: 'pay', icon: 'barcode-outline', open: () => router.navigate('/pay') },
  { name: 'send', icon: 'paper-plane-outline', open: () => router.push('/chat/new?intent=send') },
] as const;

const LOOKS = {
  main: { ground: 'bg-action', ink: 'ink' },
  other: { ground: 'bg-brandWash', ink: 'brand' },
  blocked: { ground: 'bg-inactive', ink: 'muted' },
} as const;

interface MoneyTilesProps {
  /** The one to show in orange. */
  main?: (typeof MONEY_TILES)[number]['name'];
}

export function MoneyTiles({ main }: MoneyTilesProps) {
  const { t } = useTranslation();
  const blocked = useMoneyBlocked();
  return (
    <View className="flex-row gap-2">
      {MONEY_TILES.map(({ name, icon, open }) => {
        const { ground, ink } = blocked ? LOOKS.blocked : LOOKS[name === main ? 'main' : 'other'];
        return (
          <Touchable
            key={name}
            disabled={blocked}
            onPress={open}
            className={`flex-1 items-center gap-1 rounded-control py-3 ${ground}`}>
            <Icon name={icon} size={24} colour={ink} />
            <AppText weight="semibold" colour={ink} className="text-center">
              {t(`wallet.home.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TOGETHER_TILES = [
  { name: 'split', icon: 'pie-chart-outline', tone: 'brand' },
  { name: 'draw', icon: 'dice-outline', tone: 'accent' },
  { name: 'allowance', icon: 'calendar-outline', tone: 'caution' },
] as const;

export function TogetherTiles() {
  const { t } = useTranslation();
  return (
    <Card padding="none" className="flex-row flex-wrap px-2">
      {TOGETHER_TILES.map(({ name, icon, tone }) => (
        <View key={name} className="min-w-[33%] grow">
          <Touchable
            onPress={() => router.push(`/${name}`)}
            className="items-center gap-2 px-1 py-4">
            <IconCircle tile name={icon} tone={tone} />
            <AppText weight="semibold">{t(`wallet.home.${name}`)}</AppText>
          </Touchable>
        </View>
      ))}
    </Card>
  );
}
