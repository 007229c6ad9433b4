import type { SplitGroup } from '@wallet/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/shared/PagedList';
import { PressableCard } from '@/components/shared/PressableCard';
import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';
import { useSplits } from '@/hooks/split/use-splits';

import { SplitProgress } from './SplitProgress';

const renderSplit = (split: SplitGroup) => (
  <PressableCard onPress={() => router.push(`/split/${split.id}`)} className="p-4">
    <SplitProgress split={split} />
  </PressableCard>
);

export function SplitsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('split.all.title')} scroll={false}>
      <PagedList
        query={useSplits()}
        renderItem={renderSplit}
        empty={
          <StatusView
            icon="pie-chart-outline"
            title={t('split.all.empty')}
            message={t('split.all.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
