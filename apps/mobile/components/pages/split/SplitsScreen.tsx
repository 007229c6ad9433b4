import type { SplitGroup } from '@wallet/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/shared/Card';
import { PagedList } from '@/components/shared/PagedList';
import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';
import { Touchable } from '@/components/shared/Touchable';
import { useSplits } from '@/hooks/split/use-splits';

import { SplitProgress } from './SplitProgress';

const renderSplit = (split: SplitGroup) => (
  <Card padding="none">
    <Touchable onPress={() => router.push(`/split/${split.id}`)} className="p-4">
      <SplitProgress split={split} />
    </Touchable>
  </Card>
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
