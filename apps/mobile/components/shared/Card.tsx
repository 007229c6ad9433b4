import { View, type ViewProps } from 'react-native';

const PADDINGS = { none: '', regular: 'p-4', roomy: 'p-6' };

interface CardProps extends ViewProps {
  padding?: keyof typeof PADDINGS;
}

export function Card({ padding = 'regular', className = '', ...view }: CardProps) {
  return (
    <View
      {...view}
      className={`rounded-card bg-surface shadow-card ${PADDINGS[padding]} ${className}`}
    />
  );
}
