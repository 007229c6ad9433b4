import { reloadAppAsync } from 'expo';
import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { StatusView } from '@/components/shared/StatusView';
import { reportCrash } from '@/lib/crash-reports';

export function CrashScreen({ error }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => reportCrash('render', error), [error]);
  return (
    <View role="main" className="flex-1 bg-canvas p-6">
      <StatusView
        icon="construct-outline"
        tone="caution"
        title={t('crash.title')}
        message={t('crash.message')}>
        <Button label={t('crash.restart')} onPress={reloadAppAsync} />
      </StatusView>
    </View>
  );
}
