import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { GroupHeading } from './GroupHeading';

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
          <GroupHeading className="flex-1">{title}</GroupHeading>
          {action}
        </View>
      ) : null}
      <Card padding="none" className="py-1">
        {children}
      </Card>
    </View>
  );
}
