import type { Counterpart } from '@wallet/contract';

import { Row, type RowProps } from '@/components/shared/Row';
import { captionOf, nameOf } from '@/lib/chat/person';

import { PersonAvatar } from './PersonAvatar';

interface PersonRowProps extends Omit<RowProps, 'title' | 'leading' | 'icon' | 'tone'> {
  counterpart: Counterpart;
}

/** A name as the member may see it, over the number or "not a member yet". */
export function PersonRow({ counterpart, ...row }: PersonRowProps) {
  return (
    <Row
      leading={<PersonAvatar counterpart={counterpart} />}
      title={nameOf(counterpart)}
      caption={captionOf(counterpart)}
      {...row}
    />
  );
}
