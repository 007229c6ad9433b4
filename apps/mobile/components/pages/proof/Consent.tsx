import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { Sheet } from '@/components/shared/Sheet';
import { Summary } from '@/components/shared/Summary';
import type { PersonForm } from '@/hooks/proof/use-person-form';

import { Tick } from './Tick';

/** What goes to the carrier and why: a line to tick, and the whole of it in a sheet. */
export function Consent({ given, toggle, shown, show, hide, agree }: PersonForm['consent']) {
  const { t } = useTranslation();
  const words = t('membership.consent', { returnObjects: true });
  return (
    <View className="-mr-3 flex-row items-center">
      <View className="flex-1">
        <Tick label={words.label} caption={words.summary} checked={given} onToggle={toggle} />
      </View>
      <IconButton icon="chevron-forward" label={words.read} onPress={show} />
      <Sheet open={shown} onClose={hide} title={words.title}>
        <Summary>
          {Object.values(words.terms).map(({ title, text }) => (
            <View key={title} accessible className="gap-0.5 py-2">
              <AppText weight="bold">{title}</AppText>
              <AppText colour="muted">{text}</AppText>
            </View>
          ))}
        </Summary>
        <Button label={words.agree} onPress={agree} />
      </Sheet>
    </View>
  );
}
