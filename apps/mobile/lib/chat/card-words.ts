import { cardStatusAt, type CardAct, type Message } from '@wallet/contract';

import { wonText } from '../format';
import { i18n } from '../i18n';

const sideOf = ({ mine }: Message) => (mine ? 'mine' : 'theirs');

/** An allowance is money with an origin, and the bill of a draw is a request with one. */
export function cardFlavour({ kind, originId }: Message) {
  if (kind === 'split' || kind === 'draw') return kind;
  if (kind === 'money') return originId ? 'allowance' : 'money';
  return originId ? 'drawn' : 'request';
}

export function cardState(card: Message, now: Date) {
  const status = cardStatusAt(card, now);
  if (status === 'cancelled') return card.cancelledBy === 'recipient' ? 'declined' : 'cancelled';
  return status === 'pending' || status === 'expired' ? status : 'done';
}

export const cardTitle = (card: Message): string =>
  i18n.t(`transfer.titles.${cardFlavour(card)}.${sideOf(card)}`);

/** `You sent ₩5,000` */
export const cardHeadline = (card: Message): string =>
  `${cardTitle(card)} ${wonText(card.amount ?? 0)}`;

export function cardStateLabel(card: Message, now: Date): string {
  const state = cardState(card, now);
  const [pending, done] =
    card.kind === 'money' ? (['waiting', 'claimed'] as const) : (['requested', 'paid'] as const);
  const label = state === 'pending' ? pending : state === 'done' ? done : state;
  return i18n.t(`transfer.chips.${label}`);
}

/** One sentence on where the money is now or, for a draw, on who pays. */
export function cardOutcome(card: Message, now: Date): string {
  const { payer, kind } = card;
  if (payer?.isViewer) return i18n.t('transfer.payer.viewer');
  if (payer?.name) return i18n.t('transfer.payer.member', { name: payer.name });
  if (payer) return i18n.t('transfer.payer.nonMember');
  const family = kind === 'money' ? kind : 'request';
  return i18n.t(`transfer.lines.${family}.${cardState(card, now)}.${sideOf(card)}`);
}

/** A bare "Cancel" would read as the button that closes a sheet. */
export const actWord = <Act extends CardAct>({ kind }: Message, act: Act) =>
  act !== 'cancel' ? (act as Exclude<Act, 'cancel'>) : kind === 'money' ? 'takeBack' : 'withdraw';
