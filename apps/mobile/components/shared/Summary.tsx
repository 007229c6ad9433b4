import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** The inset box of facts on a sheet or receipt. */
export function Summary({ children }: PropsWithChildren) {
  return <View className="rounded-card bg-inset px-4 py-2">{children}</View>;
}

interface SummaryRowProps {
  label: string;
  value: ReactNode;
  icon?: IconName;
  /** For the one figure that matters most. */
  strong?: boolean;
}

export function SummaryRow({ label, value, icon, strong }: SummaryRowProps) {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-end gap-x-4 py-2">
      <View className="shrink grow flex-row items-center gap-2">
        {icon && <Icon name={icon} size={16} colour="muted" />}
        <AppText colour="muted" className="shrink">
          {label}
        </AppText>
      </View>
      {typeof value === 'string' ? (
        <AppText
          variant={strong ? 'title' : 'body'}
          weight={strong ? 'bold' : 'semibold'}
          colour={strong ? 'brand' : 'ink'}
          className="text-right">
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}
