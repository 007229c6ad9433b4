import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons at the right. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-16 flex-row flex-wrap content-center items-center gap-x-3 py-2 pr-4 ${onBack ? 'pl-4' : 'pl-6'}`}>
      {onBack && (
        <IconButton
          variant="raised"
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View className="shrink grow basis-[4.25rem]">
        <AppText variant="screenTitle" heading={1} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {actions && <View className="ml-auto max-w-full flex-row items-center gap-1">{actions}</View>}
    </View>
  );
}
