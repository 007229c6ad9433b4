import type {
  HistoryLine,
  Transaction,
  TransactionStatus,
  TransactionType,
} from '@wallet/contract';

import type { IconName } from '@/components/shared/Icon';
import { wonText } from '@/lib/format';
import type { Colour, Tone } from '@/theme/tones';

/** The first answer to a top-up or a payment has none of the fields that History adds. */
export type ShownLine = Pick<
  Transaction,
  'type' | 'status' | 'amount' | 'discount' | 'pointsEarned' | 'createdAt'
> &
  Partial<HistoryLine>;

const TYPES: Record<TransactionType, { icon: IconName; incoming: boolean }> = {
  topup: { icon: 'add', incoming: true },
  transfer_in: { icon: 'arrow-down', incoming: true },
  refund: { icon: 'arrow-undo-outline', incoming: true },
  transfer_out: { icon: 'arrow-up', incoming: false },
  payment: { icon: 'storefront-outline', incoming: false },
  coupon: { icon: 'gift-outline', incoming: false },
};

const STATUS_TONES: Record<TransactionStatus, Tone> = {
  pending: 'caution',
  done: 'positive',
  failed: 'danger',
  reversed: 'neutral',
};

export function lookOf({ type, status, amount, counterpartName, label }: ShownLine) {
  const { icon, incoming } = TYPES[type];
  // A hold leaves the balance at once and comes back as a refund. A top-up counts only when done.
  const moved = type !== 'topup' || status === 'done';
  const tone: Tone = incoming ? 'brand' : 'accent';
  const colour: Colour = incoming ? 'brand' : 'ink';
  return {
    icon,
    party: counterpartName ?? label,
    statusTone: STATUS_TONES[status],
    ...(moved
      ? { tone, colour, figure: (incoming ? '+' : '−') + wonText(amount) }
      : ({ tone: 'neutral', colour: 'muted', figure: wonText(amount) } as const)),
  };
}
