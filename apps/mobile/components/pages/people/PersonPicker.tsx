import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { InlineError } from '@/components/shared/InlineError';
import { QueryView } from '@/components/shared/QueryView';
import { RowGroup } from '@/components/shared/RowGroup';
import { PhoneField } from '@/components/shared/TextField';
import { useNumberSearch } from '@/hooks/people/use-number-search';
import { useRecentPeople } from '@/hooks/people/use-recent-people';
import type { Person } from '@/lib/chat/person';
import { HAS_CONTACTS } from '@/lib/contacts';
import { explain } from '@/lib/explain';
import { isRefusal } from '@/lib/refusal';

import { PersonRow } from './PersonRow';

interface PersonPickerProps {
  onPick: (person: Person) => void;
  /** Makes the rows checkboxes. `onPick` is then called for those already chosen too. */
  chosen?: readonly Person[];
  membersOnly?: boolean;
}

/** Finds a person by number, contact or recent chat, and shows who it is before they are picked. */
export function PersonPicker({ onPick, chosen, membersOnly }: PersonPickerProps) {
  const { t } = useTranslation();
  const { form, found, unfinished, pickContact, contactProblem } = useNumberSearch();
  const recent = useRecentPeople();

  const isAllowed = (person: Person) => !membersOnly || person.counterpart.standing === 'member';
  function pick(person: Person | undefined) {
    if (!person || !isAllowed(person)) return;
    form.reset();
    onPick(person);
  }
  const pickFound = form.submit(() => pick(found?.data));

  const rows = (title: string, people: Person[]) =>
    people.length > 0 && (
      <RowGroup title={title}>
        {people.map((person) => (
          <PersonRow
            key={person.key}
            counterpart={person.counterpart}
            multiple
            selected={chosen?.some(({ key }) => key === person.key)}
            disabled={!isAllowed(person)}
            onPress={() => pick(person)}
          />
        ))}
      </RowGroup>
    );

  return (
    <View className="gap-4">
      <PhoneField
        control={form.control}
        name="phone"
        label={t('chat.people.number')}
        placeholder="010-0000-0000"
        hint={t(membersOnly ? 'chat.people.membersOnly' : 'chat.people.anyone')}
        onSubmitEditing={pickFound}
      />
      {unfinished && (
        <Button compact variant="secondary" label={t('chat.people.find')} onPress={pickFound} />
      )}
      {HAS_CONTACTS && !found && (
        <Button
          compact
          variant="outline"
          icon="people-outline"
          label={t('chat.people.contacts')}
          onPress={pickContact}
        />
      )}
      <Banner message={!found && contactProblem ? t(`chat.people.${contactProblem}`) : null} />
      {!found ? (
        <QueryView query={recent}>
          {(people) => rows(t('chat.people.recent'), people.filter(isAllowed))}
        </QueryView>
      ) : isRefusal(found.error, 'to_self', 'rate_limited') ? (
        <InlineError message={explain(found.error)} />
      ) : (
        <QueryView query={found}>{(person) => rows(t('chat.people.found'), [person])}</QueryView>
      )}
    </View>
  );
}
