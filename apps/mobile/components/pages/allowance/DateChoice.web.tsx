import type { DateChoiceProps } from './DateChoice';

export function DateChoice({ label, date, earliest, onChange }: DateChoiceProps) {
  return (
    <input
      type="date"
      aria-label={label}
      value={date}
      min={earliest}
      onChange={({ target }) => onChange(target.value)}
      className="min-h-[52px] rounded-control border border-solid border-edge bg-surface px-4 font-sans text-[1rem] text-ink outline-none focus-within:border-brand"
    />
  );
}
