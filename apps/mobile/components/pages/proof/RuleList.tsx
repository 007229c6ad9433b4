import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import type { TickedRule } from '@/lib/secret-rules';

interface RuleListProps {
  rules: TickedRule[];
  /** In a centred line, as under a PIN's dots, rather than in two columns. */
  centred?: boolean;
}

/** The rules for a password or PIN, each ticked as it is met. */
export function RuleList({ rules, centred }: RuleListProps) {
  const { t } = useTranslation();
  return (
    <View
      role="list"
      className={`flex-row flex-wrap gap-x-3 gap-y-1.5 ${centred ? 'justify-center' : '-mt-1.5 pb-2'}`}>
      {rules.map(({ reason, met }) => (
        <View
          key={reason}
          accessible
          role="listitem"
          className={`max-w-full flex-row items-center gap-1 ${centred ? '' : 'min-w-[46%]'}`}>
          <View role="img" aria-label={t(met ? 'membership.rules.met' : 'membership.rules.unmet')}>
            <Icon
              name={met ? 'checkmark-circle' : 'ellipse-outline'}
              size={16}
              colour={met ? 'positive' : 'muted'}
            />
          </View>
          <AppText variant="caption" colour={met ? 'positive' : 'muted'} className="shrink">
            {t(`membership.rules.${reason}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
