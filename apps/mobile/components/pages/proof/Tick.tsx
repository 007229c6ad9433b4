import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';

interface TickProps {
  label: string;
  caption?: string;
  checked: boolean;
  onToggle: () => void;
}

export function Tick({ label, caption, checked, onToggle }: TickProps) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={onToggle}
      className="flex-row items-center gap-3">
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={26}
        colour={checked ? 'brand' : 'muted'}
      />
      <View className="flex-1 gap-0.5">
        <AppText weight="semibold">{label}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </View>
    </Touchable>
  );
}
