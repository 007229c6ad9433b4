import type { IconName } from '@/components/shared/Icon';
import type { cardFlavour } from '@/lib/chat/card-words';
import type { Tone } from '@/theme/tones';

export const CARD_LOOKS: Record<ReturnType<typeof cardFlavour>, { icon: IconName; tone: Tone }> = {
  money: { icon: 'paper-plane', tone: 'brand' },
  allowance: { icon: 'calendar', tone: 'brand' },
  request: { icon: 'receipt', tone: 'accent' },
  split: { icon: 'pie-chart', tone: 'accent' },
  drawn: { icon: 'dice', tone: 'accent' },
  draw: { icon: 'dice', tone: 'caution' },
};
