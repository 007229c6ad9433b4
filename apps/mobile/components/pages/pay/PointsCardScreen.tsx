import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { DestructiveButton } from '@/components/shared/DestructiveButton';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { StatusView } from '@/components/shared/StatusView';
import { TextField } from '@/components/shared/TextField';
import { removePointsCard, usePointsCard, usePointsCardForm } from '@/hooks/pay/use-points-card';
import { useOnline } from '@/hooks/shared/use-online';

function NoPointsCard() {
  const { t } = useTranslation();
  const online = useOnline();
  const { form, link } = usePointsCardForm();
  return (
    <>
      <Card padding="none">
        <StatusView
          icon="star-outline"
          tone="accent"
          title={t('pay.points.none')}
          message={t('pay.points.terms')}
        />
      </Card>
      <TextField
        control={form.control}
        name="number"
        label={t('pay.points.number')}
        icon="card-outline"
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={link}
      />
      <Banner tone="danger" message={form.formError} />
      <Button
        label={t('pay.points.link')}
        disabled={!online}
        busy={form.submitting}
        onPress={link}
      />
    </>
  );
}

interface LinkedPointsCardProps {
  last4: string;
}

function LinkedPointsCard({ last4 }: LinkedPointsCardProps) {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      <Card padding="none">
        <StatusView
          icon="star"
          tone="accent"
          title={t('wallet.sources.card.ending', { last4 })}
          message={t('pay.points.terms')}>
          <Chip tone="positive" icon="checkmark" label={t('pay.points.linked')} />
        </StatusView>
      </Card>
      <DestructiveButton
        label={t('wallet.sources.unlink')}
        question={t('pay.points.unlinkTitle')}
        consequence={t('pay.points.unlinkMessage')}
        disabled={!online}
        onConfirm={removePointsCard}
      />
    </>
  );
}

export function PointsCardScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('pay.points.title')} ground="calm">
      <QueryView query={usePointsCard()}>
        {({ last4 }) => (last4 ? <LinkedPointsCard last4={last4} /> : <NoPointsCard />)}
      </QueryView>
    </Screen>
  );
}
