import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Sheet } from '@/components/shared/Sheet';
import type { Party } from '@/hooks/people/use-party';
import { nameOf } from '@/lib/chat/person';

import { PersonPicker } from './PersonPicker';

interface PartyListProps {
  party: Party;
  /** A `ParticipantRow` for the member and for each of the others. */
  children?: ReactNode;
}

function PartySheet({ party: { people, max, full, toggle, picking, setPicking } }: PartyListProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      open={picking}
      title={t('split.party.choose')}
      closeLabel={t('common.close')}
      onClose={() => setPicking(false)}>
      {people.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {people.map((person) => (
            <Button
              key={person.key}
              compact
              variant="secondary"
              icon="close"
              label={nameOf(person.counterpart)}
              spokenLabel={t('split.party.remove', { name: nameOf(person.counterpart) })}
              onPress={() => toggle(person)}
            />
          ))}
        </View>
      )}
      {full && <Banner tone="caution" message={t('split.party.full', { max })} />}
      <PersonPicker chosen={people} onPick={toggle} />
      <Button
        label={t('common.done')}
        disabled={people.length === 0}
        onPress={() => setPicking(false)}
      />
    </Sheet>
  );
}

/** Who takes part, and the sheet that changes it. */
export function PartyList({ party, children }: PartyListProps) {
  const { t } = useTranslation();
  const alone = party.people.length === 0;
  return (
    <RowGroup title={t('split.party.title', { size: party.size, max: party.max })}>
      {children}
      <Row
        icon="person-add-outline"
        tone="neutral"
        title={t(alone ? 'split.party.choose' : 'split.party.change')}
        onPress={() => party.setPicking(true)}
      />
      <PartySheet party={party} />
    </RowGroup>
  );
}
