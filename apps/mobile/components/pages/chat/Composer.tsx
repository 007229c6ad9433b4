import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { InlineError } from '@/components/shared/InlineError';
import type { Conversation } from '@/hooks/chat/use-conversation';
import { useSafety } from '@/hooks/chat/use-safety';
import type { TransferKind } from '@/hooks/chat/use-transfer';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';

import { CARD_LOOKS } from '../transfer/card-looks';
import { MessageField } from './MessageField';

const KINDS = ['money', 'request'] as const;

interface ComposerProps {
  conversation: Conversation;
  onText: (text: string) => void;
  onTransfer: (kind: TransferKind) => void;
}

const Remark = ({ text }: { text: string }) => (
  <AppText colour="muted" className="py-1 text-center">
    {text}
  </AppText>
);

function Blocked({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const { unblock, busy, error } = useSafety(threadId);
  const label = t('chat.safety.unblock');
  return (
    <>
      <Remark text={t('chat.composer.blocked')} />
      <InlineError message={error ?? undefined} />
      <Button compact variant="outline" label={label} busy={busy} onPress={unblock} />
    </>
  );
}

function Choices({ conversation: { person, timeline }, onText, onTransfer }: ComposerProps) {
  const { t } = useTranslation();
  const moneyBlocked = useMoneyBlocked();
  const { standing } = person.counterpart;
  if (standing === 'closed') return <Remark text={t('chat.composer.closed')} />;
  if (timeline.thread?.blocked) return <Blocked threadId={timeline.thread.id} />;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {KINDS.map((kind) => (
          <Button
            key={kind}
            compact
            variant="secondary"
            icon={CARD_LOOKS[kind].icon}
            label={t(`transfer.${kind}.title`)}
            disabled={moneyBlocked}
            onPress={() => onTransfer(kind)}
            className="grow narrow:px-1.5"
          />
        ))}
      </View>
      {standing === 'member' ? (
        <MessageField personKey={person.key} onSend={onText} />
      ) : (
        <Remark text={t('chat.composer.membersOnly')} />
      )}
    </>
  );
}

/** Text, Send money and Request money, or why this thread takes fewer of them. */
export const Composer = (props: ComposerProps) => (
  <View className="gap-2 rounded-t-sheet bg-surface p-3 shadow-card">
    <Choices {...props} />
  </View>
);
