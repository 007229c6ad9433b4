import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountEntry } from '@/components/shared/AmountEntry';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { MoneySheet } from '@/components/shared/MoneySheet';
import { Screen } from '@/components/shared/Screen';
import { Summary, SummaryRow } from '@/components/shared/Summary';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import { useSplitForm, type SplitForm } from '@/hooks/split/use-split-form';
import { wonText } from '@/lib/format';

import { PartyList } from '../people/PartyList';
import { ShareRows } from './ShareRows';
import { WaySwitch } from './WaySwitch';

function SplitFooter({ way, unassigned, problem, asked, review }: SplitForm) {
  const { t } = useTranslation();
  const blocked = useMoneyBlocked();
  const gap =
    way === 'custom' && unassigned !== 0
      ? t(unassigned > 0 ? 'split.short' : 'split.over', { amount: Math.abs(unassigned) })
      : undefined;
  return (
    <>
      <Banner tone={problem ? 'danger' : 'caution'} message={gap ?? problem} />
      <Button
        label={asked > 0 ? t('split.submit', { amount: asked }) : t('split.submitEmpty')}
        disabled={blocked}
        onPress={review}
      />
    </>
  );
}

export function NewSplitScreen() {
  const { t } = useTranslation();
  const split = useSplitForm();
  const { form, action, party, way, asked } = split;
  const total = action.content?.body.total ?? 0;
  return (
    <Screen
      title={t('wallet.home.split')}
      actions={
        <Button
          compact
          variant="link"
          label={t('split.all.title')}
          onPress={() => router.push('/split/all')}
        />
      }
      footer={<SplitFooter {...split} />}>
      <Card>
        <AmountEntry control={form.control} name="total" label={t('split.total')} />
      </Card>
      <WaySwitch way={way} onChange={split.chooseWay} />
      <PartyList party={party}>
        <ShareRows {...split} />
      </PartyList>
      <AppText variant="caption" className="px-1">
        {t(`split.wayHints.${way}`)}
      </AppText>
      <MoneySheet action={action} title={t('split.confirm', { count: party.people.length })}>
        <Summary>
          <SummaryRow icon="receipt-outline" label={t('split.total')} value={wonText(total)} />
          <SummaryRow
            icon="person-outline"
            label={t('split.ownShare')}
            value={wonText(total - asked)}
          />
          <SummaryRow strong icon="cash-outline" label={t('split.asked')} value={wonText(asked)} />
        </Summary>
      </MoneySheet>
    </Screen>
  );
}
