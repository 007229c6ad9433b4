import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

interface RowGroupProps {
  title?: string;
  /** A link button beside the title. */
  action?: ReactNode;
  children: ReactNode;
}

/** Rows that share one card, under a small heading. */
export function RowGroup({ title, action, children }: RowGroupProps) {
  return (
    <View className={action ? '-mt-2' : 'gap-2'}>
      {title ? (
        <View className="flex-row items-center">
          <AppText heading={2} weight="semibold" colour="muted" className="flex-1 px-1">
            {title}
          </AppText>
          {action}
        </View>
      ) : null}
      <Card padding="none" className="py-1">
        {children}
      </Card>
    </View>
  );
}
