import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { openProof } from '@/lib/proof-navigation';

import { SupportRow } from './SupportRow';

export function OtherWaysToLock() {
  const { t } = useTranslation();
  return (
    <View className="pt-4">
      <RowGroup title={t('membership.lostPhone.otherWays')}>
        <Row
          icon="chatbox-ellipses-outline"
          tone="accent"
          {...t('membership.lostPhone.byCode', { returnObjects: true })}
          onPress={() => openProof('lock')}
        />
        <SupportRow />
      </RowGroup>
    </View>
  );
}
