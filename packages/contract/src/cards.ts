import type { Message } from './api/chat';
import { seoulDate } from './time';

/** `send_back` is no route of its own: it starts a new transfer of the same amount. */
export type CardAct = 'claim' | 'pay' | 'decline' | 'cancel' | 'remind' | 'send_back';

type Deadlined = Pick<Message, 'moneyStatus'> & { expiresAt: string | Date | null };

/** A card is expired from the instant of its deadline, whatever was last stored or fetched. */
export function cardStatusAt({ moneyStatus, expiresAt }: Deadlined, now: Date) {
  const isOverdue = moneyStatus === 'pending' && expiresAt !== null && new Date(expiresAt) <= now;
  return isOverdue ? 'expired' : moneyStatus;
}

/** What the viewer may do with a card, the main act first. The app offers these and the server allows no other. */
export function cardActs(
  card: Pick<Message, 'kind' | 'mine' | 'moneyStatus' | 'expiresAt' | 'remindedAt'>,
  now: Date
): CardAct[] {
  const status = cardStatusAt(card, now);
  if (status === 'claimed' && !card.mine) return ['send_back'];
  if (status !== 'pending') return [];
  if (!card.mine) return [card.kind === 'money' ? 'claim' : 'pay', 'decline'];
  const remindedToday = card.remindedAt && seoulDate(new Date(card.remindedAt)) >= seoulDate(now);
  return remindedToday ? ['cancel'] : ['remind', 'cancel'];
}

/** Whatever moves money takes the PIN. Turning down or withdrawing a request moves none. */
export function actNeedsPin({ kind }: Pick<Message, 'kind'>, act: CardAct): boolean {
  return act !== 'remind' && (kind === 'money' || act === 'pay');
}
