import type { Me } from '@wallet/contract';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Chip } from '@/components/shared/Chip';
import { QueryView } from '@/components/shared/QueryView';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { SummaryRow } from '@/components/shared/Summary';
import { useMe } from '@/hooks/session/use-me';
import { dateText } from '@/lib/format';
import { openProof } from '@/lib/proof-navigation';

const CHANGES = [
  { purpose: 'change_email', icon: 'mail-outline' },
  { purpose: 'change_number', icon: 'phone-portrait-outline' },
  { purpose: 'change_name', icon: 'person-outline' },
] as const;

function MaskedDetails({ name, birthDate, phone, email, createdAt }: Me) {
  const { t } = useTranslation();
  return (
    <>
      <Card padding="roomy" className="items-center gap-3">
        <Avatar name={name} size={80} />
        <AppText variant="title" heading={2} className="text-center">
          {name}
        </AppText>
        <Chip tone="positive" icon="shield-checkmark" label={t('more.details.verified')} />
      </Card>
      <Card padding="none" className="px-4 py-2">
        <SummaryRow
          label={t('membership.person.phone')}
          value={phone ?? t('more.details.noNumber')}
        />
        <SummaryRow label={t('membership.person.birthDate')} value={birthDate} />
        <SummaryRow label={t('membership.email.label')} value={email} />
        <SummaryRow label={t('more.details.joined')} value={dateText(createdAt, 'date')} />
      </Card>
    </>
  );
}

export function MyDetailsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.details.title')} ground="calm" gutter="list">
      <QueryView query={useMe()}>{(me) => <MaskedDetails {...me} />}</QueryView>
      <RowGroup>
        {CHANGES.map(({ purpose, icon }) => (
          <Row
            key={purpose}
            icon={icon}
            tone="accent"
            title={t(`membership.acts.${purpose}.title`)}
            onPress={() => openProof(purpose)}
          />
        ))}
      </RowGroup>
      <Button
        variant="destructive"
        label={t('membership.acts.close.title')}
        onPress={() => openProof('close')}
      />
    </Screen>
  );
}
