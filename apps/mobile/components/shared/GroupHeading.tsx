import { AppText, type AppTextProps } from './AppText';

/** The small heading over a group of rows or cards. */
export const GroupHeading = ({ className = '', ...text }: AppTextProps) => (
  <AppText
    heading={2}
    weight="semibold"
    colour="muted"
    {...text}
    className={`px-1 web:block ${className}`}
  />
);
