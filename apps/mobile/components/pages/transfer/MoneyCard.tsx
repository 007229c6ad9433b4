import { Card } from '@/components/shared/Card';
import { Touchable } from '@/components/shared/Touchable';
import { cardHeadline } from '@/lib/chat/card-words';

import { CardButtons, type CardButtonsProps } from './CardButtons';
import { CardFace } from './CardFace';

export function MoneyCard({ card, handlers, className }: CardButtonsProps) {
  return (
    <Card role="article" aria-label={cardHeadline(card)} padding="none" className={className}>
      <Touchable onPress={() => handlers.open(card)} className="p-4">
        <CardFace card={card} />
      </Touchable>
      <CardButtons card={card} handlers={handlers} className="-mt-1 px-4 pb-4" />
    </Card>
  );
}
