import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { useWaitingMoney } from '@/hooks/wallet/use-waiting-money';

const SHOWN_CARDS = 3;

export function WaitingMoney() {
  const { t } = useTranslation();
  const cards = useWaitingMoney();
  if (cards.length === 0) return null;
  return (
    <RowGroup title={t('wallet.home.waiting')}>
      {cards
        .slice(0, SHOWN_CARDS)
        .map(({ id, threadId, amount, expiresAt, counterpart: { name } }) => (
          <Row
            key={id}
            leading={<Avatar name={name} />}
            title={t('wallet.home.waitingFrom', { name, amount })}
            caption={t('wallet.home.claimBy', { expiresAt })}
            onPress={() => router.push(`/chat/${threadId}`)}
          />
        ))}
      {cards.length > SHOWN_CARDS && (
        <Button
          compact
          variant="link"
          label={t('wallet.home.moreWaiting')}
          onPress={() => router.navigate('/chats')}
        />
      )}
    </RowGroup>
  );
}
