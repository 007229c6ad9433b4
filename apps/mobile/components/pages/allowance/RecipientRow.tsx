import type { Allowance } from '@wallet/contract';

import type { RowProps } from '@/components/shared/Row';
import { timingOf, timingText } from '@/lib/allowance-timing';

import { PersonRow } from '../people/PersonRow';

interface RecipientRowProps extends Pick<RowProps, 'trailing'> {
  allowance: Allowance;
}

/** Who gets an allowance, over how often. */
export function RecipientRow({ allowance, trailing }: RecipientRowProps) {
  const { toId: id, toName: name } = allowance;
  return (
    <PersonRow
      counterpart={{ id, name, standing: 'member', phoneLabel: null }}
      caption={timingText(timingOf(allowance))}
      trailing={trailing}
    />
  );
}
