import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** Rows that share one card, under a small heading. */
export function RowGroup({ title, children }: RowGroupProps) {
  return (
    <View className="gap-2">
      {title ? (
        <AppText heading={2} weight="semibold" colour="muted" className="px-1">
          {title}
        </AppText>
      ) : null}
      <Card padding="none" className="py-1">
        {children}
      </Card>
    </View>
  );
}
