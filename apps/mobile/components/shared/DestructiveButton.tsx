import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface DestructiveButtonProps extends Omit<ButtonProps, 'variant' | 'onPress'> {
  question: string;
  /** What is lost, and what is not. */
  consequence: string;
  onConfirm: () => unknown;
}

/** A red button that asks before it acts. */
export function DestructiveButton({
  question,
  consequence,
  onConfirm,
  ...button
}: DestructiveButtonProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button {...button} variant="destructive" onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        open={asking}
        title={question}
        message={consequence}
        confirmLabel={button.label}
        // The act itself is often to cancel something.
        closeLabel={t('common.close')}
        onConfirm={onConfirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
