import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const LOOKS = {
  main: { box: 'border-action bg-action', ink: 'ink' },
  secondary: { box: 'border-brandWash bg-brandWash', ink: 'brand' },
  outline: { box: 'border-edge bg-surface', ink: 'ink' },
  destructive: { box: 'border-danger bg-surface', ink: 'danger' },
  link: { box: 'border-transparent', ink: 'brand' },
  quiet: { box: 'border-transparent', ink: 'muted' },
} as const;

const DISABLED = { box: 'border-inactive bg-inactive', ink: 'muted' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `main` is the orange one. A screen has one of those at most. */
  variant?: keyof typeof LOOKS;
  /** 44 points high instead of 56, for cards and rows. */
  compact?: boolean;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** What a screen reader says, when the label alone is ambiguous. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'main',
  compact,
  icon,
  disabled,
  busy,
  spokenLabel,
  className = '',
}: ButtonProps) {
  const bare = variant === 'link' || variant === 'quiet';
  const { box, ink } = disabled ? (bare ? LOOKS.quiet : DISABLED) : LOOKS[variant];
  const padding = compact ? 'px-3 py-2' : 'px-4 py-[15px]';
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control border ${padding} ${box} ${className}`}>
      {busy ? <Spinner colour={ink} /> : icon && <Icon name={icon} size={18} colour={ink} />}
      <AppText
        variant={compact ? 'body' : 'row'}
        weight="semibold"
        colour={ink}
        className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
