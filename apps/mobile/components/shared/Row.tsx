import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, IconCircle, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LAYOUT = 'flex-row items-center gap-3 px-4 py-3';

export interface RowProps {
  title: string;
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an `Avatar`. */
  leading?: ReactNode;
  /** In place of the chevron. It may be a button only on a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  /** Makes it a choice, with a tick. */
  selected?: boolean;
  /** Whether several choices may be selected at once. */
  multiple?: boolean;
}

function RowMark({ selected }: Pick<RowProps, 'selected'>) {
  if (selected === undefined) return <Icon name="chevron-forward" size={18} colour="muted" />;
  return selected ? (
    <Icon name="checkmark-circle" size={24} colour="brand" />
  ) : (
    <Icon name="ellipse-outline" size={24} colour="muted" />
  );
}

export function Row({
  title,
  caption,
  icon,
  tone,
  leading = icon && <IconCircle name={icon} tone={tone} />,
  onPress,
  disabled,
  selected,
  multiple,
  trailing,
}: RowProps) {
  const content = (
    <>
      {leading}
      {/* Short of room, the trailing part drops below the title instead of squeezing it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="shrink grow basis-[6.5rem] gap-0.5 narrow:basis-[5rem]">
          <AppText variant="row">{title}</AppText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
        </View>
        {trailing}
      </View>
      {onPress && trailing === undefined && <RowMark selected={selected} />}
    </>
  );
  if (!onPress) return <View className={LAYOUT}>{content}</View>;
  return (
    <Touchable
      {...(selected !== undefined && {
        role: multiple ? 'checkbox' : 'radio',
        'aria-checked': selected,
      })}
      disabled={disabled}
      onPress={() => onPress()}
      className={`${LAYOUT} ${disabled ? 'opacity-50' : ''}`}>
      {content}
    </Touchable>
  );
}
