import type { IconName } from '@/components/shared/Icon';
import type { cardFlavour } from '@/lib/chat/card-words';
import type { Tone } from '@/theme/tones';

export const CARD_LOOKS: Record<ReturnType<typeof cardFlavour>, { icon: IconName; tone: Tone }> = {
  money: { icon: 'paper-plane-outline', tone: 'brand' },
  allowance: { icon: 'calendar-outline', tone: 'brand' },
  request: { icon: 'receipt-outline', tone: 'accent' },
  split: { icon: 'pie-chart-outline', tone: 'accent' },
  drawn: { icon: 'dice-outline', tone: 'accent' },
  draw: { icon: 'dice-outline', tone: 'caution' },
};
