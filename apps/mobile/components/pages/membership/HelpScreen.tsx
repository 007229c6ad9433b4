import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/shared/Icon';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Screen } from '@/components/shared/Screen';
import { openProof } from '@/lib/proof-navigation';

import { SupportRow } from './SupportRow';

/** Every way back to a wallet, by what went wrong. */
export function HelpScreen() {
  const { t } = useTranslation();
  const troubles = t('membership.help.troubles', { returnObjects: true });
  const way = (purpose: keyof typeof troubles, icon: IconName) => (
    <Row icon={icon} tone="accent" {...troubles[purpose]} onPress={() => openProof(purpose)} />
  );
  return (
    <Screen title={t('membership.help.title')} ground="calm" gutter="list">
      <RowGroup title={t('membership.help.forgotten')}>
        {way('reset_password', 'key-outline')}
        {way('reset_pin', 'keypad-outline')}
        {way('reset_both', 'help-buoy-outline')}
      </RowGroup>
      <RowGroup title={t('membership.help.changed')}>
        {way('change_number', 'phone-portrait-outline')}
        {way('change_name', 'person-outline')}
      </RowGroup>
      <RowGroup title={t('membership.help.urgent')}>
        <Row
          icon="lock-closed-outline"
          tone="accent"
          {...t('membership.help.lostPhone', { returnObjects: true })}
          onPress={() => router.push('/lost-phone')}
        />
        <SupportRow />
      </RowGroup>
    </Screen>
  );
}
