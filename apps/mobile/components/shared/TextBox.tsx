import { useId, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/hooks/shared/use-announcement';
import { palette } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';

const UNDERSTOOD = { colour: 'positive', weight: 'semibold' } as const;

export interface TextBoxProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as on a search field. */
  hideLabel?: boolean;
  icon?: IconName;
  hint?: string;
  /** How the text was understood. It takes the hint's place, and is spoken. */
  confirmation?: string;
  error?: string;
  /** Inside the box at its right, such as a timer. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled input with its error below. In a form, use `TextField`. */
export function TextBox({
  label,
  hideLabel,
  icon,
  hint,
  confirmation,
  error,
  trailing,
  secureTextEntry,
  ...input
}: TextBoxProps) {
  const { t } = useTranslation();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const note = confirmation ?? hint;
  useAnnouncement(confirmation);
  const border = error ? 'border-danger' : focused ? 'border-brand' : 'border-edge';
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <AppText aria-hidden weight="semibold" colour="muted">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center gap-2.5 rounded-control border bg-surface pl-4 ${secureTextEntry ? 'pr-1' : 'pr-4'} ${border}`}>
        {icon && (
          // With large text, a narrow screen needs this room for a whole phone number.
          <View className="narrow:hidden">
            <Icon name={icon} colour={focused ? 'brand' : 'muted'} />
          </View>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || note ? noteId : undefined}
          placeholderTextColor={palette.muted}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          className="min-h-[52px] min-w-0 flex-1 py-3 font-sans text-[1rem] text-ink web:outline-none"
        />
        {confirmation ? <Icon name="checkmark-circle" colour="positive" /> : trailing}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.conceal' : 'common.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      <InlineError id={noteId} message={error} />
      {note && !error ? (
        <AppText id={noteId} aria-live="polite" variant="caption" {...(confirmation && UNDERSTOOD)}>
          {note}
        </AppText>
      ) : null}
    </View>
  );
}
