import { groupDigits, parseAmount } from '@wallet/contract';
import { useId, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useBoundInput, type Binding } from '@/hooks/shared/use-bound-input';
import { explainReason } from '@/lib/explain';
import { inManUnits, wonText } from '@/lib/format';
import { tidyAmount } from '@/lib/typing';
import { palette } from '@/theme/tones';

import { AppText } from './AppText';
import { Button } from './Button';
import { InlineError } from './InlineError';

/** Each adds to the amount. */
const QUICK_AMOUNTS = [10_000, 50_000, 100_000];
/** `1,000,000` is the first amount that a 320-point screen has no room for at full size. */
const LONG_FIGURE_CHARACTERS = 9;

interface AmountEntryProps<Typed extends FieldValues, Checked> extends Binding<Typed, Checked> {
  label: string;
  /** Such as the balance, or the limits. */
  hint?: string;
  autoFocus?: boolean;
}

/** The large amount at the top of a money form. Check it with `typedAmountField`. */
export function AmountEntry<Typed extends FieldValues, Checked>({
  control,
  name,
  label,
  hint,
  autoFocus,
}: AmountEntryProps<Typed, Checked>) {
  const { t, i18n } = useTranslation();
  const errorId = useId();
  const [focused, setFocused] = useState(false);
  const { error: refused, ...input } = useBoundInput({ control, name }, tidyAmount);
  const parsed = parseAmount(input.value);
  const amount = parsed.ok ? parsed.value : 0;
  // An empty or half-grouped figure may be on its way to a good one. Anything else is said at once.
  const mayYetParse =
    parsed.ok || parsed.reason === 'required' || parsed.reason === 'amount_grouping';
  const error = mayYetParse ? refused : explainReason(parsed.reason);
  const korean = i18n.language === 'ko';
  // The figure stays beside its sign, which Korean writes after it.
  const [direction, align] = korean ? ['flex-row-reverse', 'text-right'] : ['flex-row', ''];
  const size = input.value.length < LONG_FIGURE_CHARACTERS ? 'text-[48px]' : 'text-[36px]';
  const underline = error ? 'border-danger' : focused ? 'border-brand' : 'border-inactive';

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText aria-hidden weight="semibold" colour="muted">
          {label}
        </AppText>
        <AppText aria-live="polite" weight="semibold" colour="brand">
          {korean && amount > 0 ? inManUnits(amount) : ''}
        </AppText>
      </View>
      <View className={`items-center gap-1 border-b-2 ${direction} ${underline}`}>
        <AppText aria-hidden variant="sum" colour="muted">
          {t('common.wonSign')}
        </AppText>
        <TextInput
          {...input}
          autoFocus={autoFocus}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          inputMode="numeric"
          autoComplete="off"
          placeholder="0"
          placeholderTextColor={palette.edge}
          allowFontScaling={false}
          className={`h-16 min-w-0 flex-1 p-0 font-sans font-bold text-brand web:outline-none ${size} ${align}`}
        />
      </View>
      <InlineError id={errorId} message={error} />
      {hint ? <AppText variant="caption">{hint}</AppText> : null}
      <View className="flex-row flex-wrap gap-2 pt-1">
        {QUICK_AMOUNTS.map((step) => (
          <Button
            key={step}
            compact
            variant="secondary"
            label={`+${korean ? inManUnits(step) : groupDigits(step)}`}
            onPress={() => input.onChangeText(wonText(amount + step))}
            className="grow narrow:px-1.5"
          />
        ))}
      </View>
    </View>
  );
}
