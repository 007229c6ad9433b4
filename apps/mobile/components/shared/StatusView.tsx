import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { IconCircle, type IconName } from './Icon';
import { Spinner } from './Spinner';

export interface StatusViewProps {
  /** Without one a spinner shows. */
  icon?: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message?: string;
  children?: ReactNode;
}

/** An icon circle over a short line: an empty list, a wait or a result. */
export function StatusView({ icon, tone, title, message, children }: StatusViewProps) {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-8">
      <View className="h-16 justify-center">
        {icon ? <IconCircle name={icon} tone={tone} size={64} /> : <Spinner size="large" />}
      </View>
      <View aria-live="polite" className="gap-1 self-stretch">
        <AppText variant="row" className="text-center">
          {title}
        </AppText>
        {message ? (
          <AppText colour="muted" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
