import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SupportRow } from '@/components/pages/membership/SupportRow';
import { Avatar } from '@/components/shared/Avatar';
import type { IconName } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { useMe } from '@/hooks/session/use-me';
import { openProof } from '@/lib/proof-navigation';

import { LanguageRow } from './LanguageRow';

export function MoreMenu() {
  const { t } = useTranslation();
  const me = useMe().data;
  const entries = t('more.entries', { returnObjects: true });
  const entry = (name: keyof typeof entries, icon: IconName, onPress: () => void) => (
    <Row icon={icon} tone="accent" {...entries[name]} onPress={onPress} />
  );
  return (
    <>
      <RowGroup>
        <Row
          leading={<Avatar name={me?.name} size={56} />}
          title={me?.name ?? t('more.details.title')}
          caption={t('more.details.caption')}
          onPress={() => router.push('/my-details')}
        />
      </RowGroup>
      <RowGroup title={t('more.groups.payment')}>
        {entry('sources', 'card-outline', () => router.push('/sources'))}
        {entry('pointsCard', 'star-outline', () => router.push('/points-card'))}
      </RowGroup>
      <RowGroup title={t('more.groups.security')}>
        {entry('password', 'key-outline', () => openProof('change_password'))}
        {entry('pin', 'keypad-outline', () => openProof('change_pin'))}
        {entry('lock', 'lock-closed-outline', () => router.push('/lock'))}
      </RowGroup>
      <RowGroup title={t('more.groups.general')}>
        <LanguageRow />
        <SupportRow />
      </RowGroup>
    </>
  );
}
