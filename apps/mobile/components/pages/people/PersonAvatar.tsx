import type { Counterpart } from '@wallet/contract';

import { Avatar } from '@/components/shared/Avatar';

const MEMBER_TONES = ['brand', 'accent', 'positive', 'caution'] as const;

interface PersonAvatarProps {
  counterpart: Counterpart;
  size?: number;
}

/** A member keeps one colour everywhere, which tells two people with one family name apart. */
export function PersonAvatar({ counterpart: { id, name, standing }, size }: PersonAvatarProps) {
  const own = id && MEMBER_TONES[parseInt(id.slice(-1), 16) % MEMBER_TONES.length];
  return <Avatar name={name} size={size} tone={own && standing === 'member' ? own : 'neutral'} />;
}
