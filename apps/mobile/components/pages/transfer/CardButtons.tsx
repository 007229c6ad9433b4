import { useMutation } from '@tanstack/react-query';
import { cardActs, type CardAct, type Message } from '@wallet/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/shared/Button';
import { InlineError } from '@/components/shared/InlineError';
import { useCardClock } from '@/hooks/chat/use-card-clock';
import type { CardHandlers } from '@/hooks/chat/use-thread-screen';
import { useMoneyBlocked } from '@/hooks/money/use-money-blocked';
import { actWord } from '@/lib/chat/card-words';
import { explain } from '@/lib/explain';

const VARIANTS: Record<CardAct, ButtonProps['variant']> = {
  claim: 'main',
  pay: 'main',
  remind: 'secondary',
  decline: 'outline',
  cancel: 'outline',
  send_back: 'outline',
};

export interface CardButtonsProps {
  card: Message;
  handlers: CardHandlers;
  className?: string;
}

/** The acts that this side has on a card at this moment, and no others. */
export function CardButtons({ card, handlers, className = '' }: CardButtonsProps) {
  const { t } = useTranslation();
  const disabled = useMoneyBlocked();
  const acting = useMutation({ mutationFn: (act: CardAct) => handlers.act(card, act) });
  const acts = cardActs(card, useCardClock(card).now).filter(handlers.allows);
  if (acts.length === 0) return null;

  return (
    <View className={`gap-2 ${className}`}>
      <InlineError variant="caption" message={acting.error ? explain(acting.error) : undefined} />
      <View className="flex-row flex-wrap gap-2">
        {acts.map((act) => (
          <Button
            key={act}
            compact
            variant={VARIANTS[act]}
            label={t(`transfer.acts.${actWord(card, act)}`)}
            disabled={disabled}
            busy={act === 'remind' && acting.isPending}
            onPress={() => acting.mutate(act)}
            className={VARIANTS[act] === 'main' ? 'grow-[3]' : 'grow'}
          />
        ))}
      </View>
    </View>
  );
}
