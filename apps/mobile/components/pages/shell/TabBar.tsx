import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { CountBadge } from '@/components/shared/CountBadge';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useChatsBadge } from '@/hooks/chat/use-chats-badge';

const TABS = [
  { route: 'index', name: 'home', icon: 'home' },
  { route: 'pay', name: 'pay', icon: 'barcode' },
  { route: 'chats', name: 'chats', icon: 'chatbubble-ellipses' },
  { route: 'shop', name: 'shop', icon: 'gift' },
  { route: 'more', name: 'more', icon: 'grid' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const unread = useChatsBadge();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-surface"
      style={{ paddingBottom: insets.bottom }}>
      {TABS.map(({ route, name, icon }) => {
        const selected = state.routes[state.index]?.name === route;
        const colour = selected ? 'brand' : 'muted';
        const count = name === 'chats' ? unread : 0;
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={selected}
            aria-label={count > 0 ? t('tabs.unread', { label, unread: count }) : label}
            onPress={() => navigation.navigate(route)}
            className="flex-1 items-center gap-1 pb-2 pt-2.5">
            <Icon name={selected ? icon : `${icon}-outline`} size={24} colour={colour} />
            <AppText
              variant="tiny"
              weight={selected ? 'bold' : 'regular'}
              colour={colour}
              className="text-center">
              {label}
            </AppText>
            <CountBadge count={count} className="absolute left-1/2 top-1 ml-1" />
          </Touchable>
        );
      })}
    </View>
  );
}
