import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/shared/use-announcement';
import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';

const ICONS: Partial<Record<Tone, IconName>> = {
  positive: 'checkmark-circle',
  caution: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  /** Without a message nothing shows, so an error can be passed as it is. */
  message?: string | null;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Banner({
  message,
  title,
  tone = 'brand',
  icon = ICONS[tone] ?? 'information-circle',
  action,
}: BannerProps) {
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : null);
  if (!message) return null;
  const { ink, wash } = TONES[tone];
  return (
    <View className={`gap-3 rounded-control p-3.5 short:py-2.5 ${wash}`}>
      <View role={urgent ? 'alert' : undefined} aria-live="polite" className="flex-row gap-2.5">
        <Icon name={icon} colour={ink} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <AppText weight="bold" colour={ink}>
              {title}
            </AppText>
          ) : null}
          <AppText colour={ink}>{message}</AppText>
        </View>
      </View>
      {action && <Button compact variant="outline" {...action} />}
    </View>
  );
}
