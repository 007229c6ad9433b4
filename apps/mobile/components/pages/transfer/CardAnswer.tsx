import type { Counterpart, Message } from '@wallet/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { useCardClock } from '@/hooks/chat/use-card-clock';
import type { Answer, CardSheetState } from '@/hooks/chat/use-card-sheet';
import { useRequestEnding } from '@/hooks/chat/use-request-ending';
import type { MoneyPhase } from '@/hooks/money/use-money-action';
import { useSecondTapGuard } from '@/hooks/shared/use-second-tap-guard';
import { actWord, cardOutcome, cardState, cardStateLabel } from '@/lib/chat/card-words';
import { explain } from '@/lib/explain';

import { SpendButton } from './SpendButton';
import { TransferSummary } from './TransferSummary';

interface AnswerSummaryProps {
  card: Message;
  counterpart: Counterpart;
  phase: MoneyPhase;
}

/** The card being answered and, should it end meanwhile, how it ended. */
export function AnswerSummary({ card, counterpart, phase }: AnswerSummaryProps) {
  const { now } = useCardClock(card);
  const hasEnded = cardState(card, now) !== 'pending';
  return (
    <>
      <TransferSummary counterpart={counterpart} amount={card.amount ?? 0} note={card.text} />
      {hasEnded && phase !== 'moving' && (
        <Banner title={cardStateLabel(card, now)} message={cardOutcome(card, now)} />
      )}
    </>
  );
}

interface AnswerButtonProps {
  card: Message;
  act: Answer;
  sheet: CardSheetState;
}

export function AnswerButton({ card, act, sheet }: AnswerButtonProps) {
  const { t } = useTranslation();
  const ending = useRequestEnding(card, sheet);
  const guard = useSecondTapGuard(act);
  if (card.moneyStatus !== 'pending') return null;

  const label = t(`transfer.acts.${actWord(card, act)}`);
  if (act === 'pay') {
    return (
      <SpendButton
        amount={card.amount ?? 0}
        label={label}
        onPress={() => sheet.askPin(card, act)}
      />
    );
  }
  return (
    <View className="gap-4" style={guard}>
      <Banner tone="danger" message={ending.isError ? explain(ending.error) : null} />
      <Button variant="destructive" label={label} busy={ending.isPending} onPress={ending.mutate} />
    </View>
  );
}
