import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { MoneySheet } from '@/components/shared/MoneySheet';
import type { Conversation } from '@/hooks/chat/use-conversation';
import type { Transfer, TransferKind } from '@/hooks/chat/use-transfer';
import type { Person } from '@/lib/chat/person';

import { TransferForm } from './TransferForm';
import { TransferSummary } from './TransferSummary';

function Caution({ kind, person }: { kind: TransferKind; person: Person }) {
  const { t } = useTranslation();
  const isFirstSend = kind === 'money' && person.firstContact;
  if (person.counterpart.standing === 'member') {
    return <Banner tone="caution" message={isFirstSend ? t('transfer.firstContact') : null} />;
  }
  return (
    <Banner
      tone={isFirstSend ? 'caution' : 'brand'}
      title={isFirstSend ? t('transfer.firstNumber') : undefined}
      message={t(`transfer.${kind}.nonMember`)}
    />
  );
}

interface TransferSheetProps {
  conversation: Conversation;
  transfer: Transfer;
}

/** Send money and Request money: the amount and note, then who gets it and the PIN. */
export function TransferSheet({ conversation, transfer }: TransferSheetProps) {
  const { t } = useTranslation();
  const { kind, action, close, confirmRepeat } = transfer;
  if (!kind) return null;

  const { person } = conversation;
  const { amount = 0, note } = action.content?.body ?? {};
  const sendAgain = action.refusal?.code === 'possible_repeat' && (
    <Button label={t('transfer.sendAgain', { amount })} onPress={confirmRepeat} />
  );
  return (
    <MoneySheet
      title={t(`transfer.${kind}.title`)}
      action={action}
      form={<TransferForm kind={kind} conversation={conversation} transfer={transfer} />}
      remedy={sendAgain}
      onClose={close}>
      <View className="gap-2">
        <TransferSummary counterpart={person.counterpart} amount={amount} note={note} />
        {(action.phase === 'confirming' || action.phase === 'moving') && (
          <Caution kind={kind} person={person} />
        )}
      </View>
    </MoneySheet>
  );
}
