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
    <View className={`min-h-16 flex-row items-center gap-3 py-2 pr-4 ${onBack ? 'pl-4' : 'pl-6'}`}>
      {onBack && (
        <IconButton
          variant="raised"
          icon="chevron-back"
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View className="flex-1">
        {/* It never scrolls away, so large text grows it only to the size of body text at 200%. */}
        <AppText
          variant="title"
          heading={1}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="web:text-[length:min(1.25rem,28px)] web:leading-[1.4]">
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {actions && <View className="max-w-[50%] flex-row items-center gap-1">{actions}</View>}
    </View>
  );
}
