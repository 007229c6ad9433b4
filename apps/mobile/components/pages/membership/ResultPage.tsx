import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Screen } from '@/components/shared/Screen';

import { Prompt } from './Prompt';

interface ResultPageProps {
  title: string;
  heading: string;
  lead: string;
  onDone: () => void;
  children?: ReactNode;
}

/** Says that an act was carried out. */
export function ResultPage({ title, onDone, children, ...prompt }: ResultPageProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      onBack={onDone}
      footer={<Button label={t('common.done')} onPress={onDone} />}>
      <View className="grow justify-center gap-4 pb-12">
        <Prompt emblem={{ icon: 'checkmark', tone: 'positive' }} {...prompt} />
        {children}
      </View>
    </Screen>
  );
}
