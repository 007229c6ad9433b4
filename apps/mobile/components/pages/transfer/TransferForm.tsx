import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AmountEntry } from '@/components/shared/AmountEntry';
import { Banner } from '@/components/shared/Banner';
import { TextBox } from '@/components/shared/TextBox';
import type { Conversation } from '@/hooks/chat/use-conversation';
import type { Transfer, TransferKind } from '@/hooks/chat/use-transfer';
import { useTransferForm } from '@/hooks/chat/use-transfer-form';
import { useWallet } from '@/hooks/wallet/use-wallet';
import { remainingToday } from '@/lib/chat/send-checks';
import { explainProblem } from '@/lib/explain';

import { PersonRow } from '../people/PersonRow';
import { SpendButton } from './SpendButton';

interface TransferFormProps {
  kind: TransferKind;
  conversation: Conversation;
  transfer: Transfer;
}

export function TransferForm({ kind, conversation, transfer }: TransferFormProps) {
  const { t } = useTranslation();
  const { control, amount, repeat, note, submit } = useTransferForm(
    transfer,
    conversation.timeline
  );
  const wallet = useWallet().data;
  const funds =
    wallet && t('transfer.funds', { balance: wallet.balance, remaining: remainingToday(wallet) });
  const label = t(repeat ? 'transfer.sendAgain' : `transfer.${kind}.submit`, { amount });

  return (
    <>
      <View className="rounded-card bg-inset">
        <PersonRow counterpart={conversation.person.counterpart} />
      </View>
      <AmountEntry
        autoFocus
        control={control}
        name="amount"
        label={t(`transfer.${kind}.amount`)}
        hint={kind === 'money' ? funds : undefined}
      />
      <TextBox
        {...note}
        hideLabel
        icon="create-outline"
        label={t('transfer.noteField')}
        placeholder={t('transfer.noteField')}
        autoComplete="off"
      />
      <Banner tone="caution" message={repeat && explainProblem(repeat)} />
      <SpendButton
        amount={kind === 'money' ? amount : 0}
        label={amount > 0 ? label : t('common.next')}
        onPress={submit}
      />
    </>
  );
}
