import type { Counterpart } from '@wallet/contract';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/shared/Avatar';
import { Row, type RowProps } from '@/components/shared/Row';
import { useMe } from '@/hooks/session/use-me';

import { PersonRow } from './PersonRow';

interface ParticipantRowProps extends Pick<RowProps, 'trailing' | 'onPress'> {
  /** Null for the member themselves. */
  counterpart: Counterpart | null;
}

export function ParticipantRow({ counterpart, ...row }: ParticipantRowProps) {
  const { t } = useTranslation();
  const ownName = useMe().data?.name;
  if (counterpart) return <PersonRow counterpart={counterpart} {...row} />;
  return <Row leading={<Avatar name={ownName} />} title={t('split.party.me')} {...row} />;
}
