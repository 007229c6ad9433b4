import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconCircle, type IconName } from '@/components/shared/Icon';

export interface Point {
  icon: IconName;
  title: string;
  text: string;
}

interface PointListProps {
  points: Point[];
}

/** A card of things to know, each a title over a sentence or two. */
export function PointList({ points }: PointListProps) {
  if (points.length === 0) return null;
  return (
    <Card role="list" className="gap-4">
      {points.map(({ icon, title, text }) => (
        <View key={title} accessible role="listitem" className="flex-row gap-3">
          <IconCircle name={icon} />
          <View className="flex-1 gap-0.5">
            <AppText weight="bold">{title}</AppText>
            <AppText colour="muted">{text}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
