import type { Message, TextDelivery } from '@wallet/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { Icon, IconCircle, type IconName } from '@/components/shared/Icon';
import { useCardClock } from '@/hooks/chat/use-card-clock';
import {
  cardFlavour,
  cardOutcome,
  cardState,
  cardStateLabel,
  cardTitle,
} from '@/lib/chat/card-words';
import { durationText, wonText } from '@/lib/format';
import type { Colour } from '@/theme/tones';

import { CARD_LOOKS } from './card-looks';

const STATE_LOOKS = {
  pending: { tone: 'caution', icon: 'hourglass' },
  done: { tone: 'positive', icon: 'checkmark-circle' },
  expired: { tone: 'neutral', icon: 'time' },
  cancelled: { tone: 'neutral', icon: 'arrow-undo' },
  declined: { tone: 'neutral', icon: 'close-circle' },
} as const;

interface FootnoteProps {
  icon: IconName;
  text: string;
  colour?: Colour;
}

const Footnote = ({ icon, text, colour = 'muted' }: FootnoteProps) => (
  <View className="max-w-full flex-row gap-1">
    <Icon name={icon} size={15} colour={colour} />
    <AppText variant="caption" colour={colour} className="shrink">
      {text}
    </AppText>
  </View>
);

function DeliveryNote({ delivery }: { delivery: TextDelivery }) {
  const { t } = useTranslation();
  const text = t(`transfer.delivery.${delivery}`);
  return delivery === 'failed' || delivery === 'skipped' ? (
    <Footnote icon="alert-circle" colour="danger" text={text} />
  ) : (
    <Footnote icon="mail-outline" text={text} />
  );
}

interface CardFaceProps {
  card: Message;
}

/** What a card says: what it is, how much, its state, and where the money is now. */
export function CardFace({ card }: CardFaceProps) {
  const { t } = useTranslation();
  const { now, secondsLeft } = useCardClock(card);
  const state = cardState(card, now);
  const isPending = state === 'pending';
  const isVoid = !isPending && state !== 'done';
  const { icon, tone } = CARD_LOOKS[cardFlavour(card)];

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap-reverse items-center gap-x-1 gap-y-2">
        <View className="shrink grow">
          <AppText colour="muted">{cardTitle(card)}</AppText>
          <AppText
            variant="sum"
            colour={isVoid ? 'muted' : 'brand'}
            className={isVoid ? 'line-through' : ''}>
            {wonText(card.amount ?? 0)}
          </AppText>
        </View>
        <IconCircle tile size={36} name={icon} tone={isVoid ? 'neutral' : tone} />
      </View>

      {card.text ? (
        <View className="overflow-hidden border-l-2 border-edge pl-2.5">
          <AppText>{card.text}</AppText>
        </View>
      ) : null}

      {card.payer ? (
        <AppText weight="semibold">{cardOutcome(card, now)}</AppText>
      ) : (
        <View className="gap-1.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Chip label={cardStateLabel(card, now)} {...STATE_LOOKS[state]} />
            {isPending && (
              <AppText variant="caption">
                {t('transfer.timeLeft', { duration: durationText(secondsLeft) })}
              </AppText>
            )}
          </View>
          <AppText variant="caption" aria-live="polite">
            {cardOutcome(card, now)}
          </AppText>
          {isPending && card.textDelivery && <DeliveryNote delivery={card.textDelivery} />}
          {isPending && card.remindedAt && (
            <Footnote
              icon="notifications-outline"
              text={t('transfer.reminded', { at: card.remindedAt })}
            />
          )}
        </View>
      )}
    </View>
  );
}
