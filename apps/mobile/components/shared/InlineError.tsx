import { useAnnouncement } from '@/hooks/shared/use-announcement';

import { AppText, type AppTextProps } from './AppText';

interface InlineErrorProps extends AppTextProps {
  message?: string;
}

/** A line of error beside its cause, which screen readers speak as it appears. */
export function InlineError({ message, ...text }: InlineErrorProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" colour="danger" {...text}>
      {message}
    </AppText>
  );
}
