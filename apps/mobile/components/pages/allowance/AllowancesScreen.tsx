import type { Allowance } from '@wallet/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { Icon } from '@/components/shared/Icon';
import { PagedList } from '@/components/shared/PagedList';
import { PressableCard } from '@/components/shared/PressableCard';
import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';
import { UNSCHEDULED, useAllowances } from '@/hooks/allowance/use-allowances';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import { wonText } from '@/lib/format';

import { RecipientRow } from './RecipientRow';

const openAllowance = (id: string) => router.push(`/allowance/${id}`);

function AllowanceCard(allowance: Allowance) {
  const { t } = useTranslation();
  const { id, amount, nextRun, retrying } = allowance;
  return (
    <PressableCard onPress={() => openAllowance(id)} className="pt-1">
      <RecipientRow
        allowance={allowance}
        trailing={<Icon name="chevron-forward" size={18} colour="muted" />}
      />
      <View className="mx-4 flex-row flex-wrap items-center justify-between gap-2 border-t border-line py-3">
        <AppText figures variant="title" colour="brand">
          {wonText(amount)}
        </AppText>
        <Chip
          tone={retrying ? 'caution' : 'brand'}
          icon={retrying ? 'warning' : 'time-outline'}
          label={t(retrying ? 'allowance.retryOn' : 'allowance.nextOn', { nextRun })}
        />
      </View>
    </PressableCard>
  );
}

export function AllowancesScreen() {
  const { t } = useTranslation();
  const blocked = useMoneyBlocked();
  return (
    <Screen
      title={t('wallet.home.allowance')}
      gutter="list"
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t('allowance.add')}
          disabled={blocked}
          onPress={() => openAllowance(UNSCHEDULED)}
        />
      }>
      <PagedList
        query={useAllowances()}
        renderItem={(allowance) => <AllowanceCard {...allowance} />}
        empty={
          <StatusView
            icon="calendar-outline"
            tone="caution"
            title={t('allowance.empty')}
            message={t('allowance.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
