import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MoneyConfirm, type MoneyConfirmProps } from './MoneyConfirm';
import { Sheet } from './Sheet';

interface MoneySheetProps extends MoneyConfirmProps {
  title: string;
  /** A first step in the same sheet, such as the amount. While given, the sheet is open. */
  form?: ReactNode;
  /** The last button, where "Cancel" would mislead. */
  closeLabel?: string;
  onClose?: () => void;
}

/** `MoneyConfirm` in a sheet, which opens on `action.review` and stays while money moves. */
export function MoneySheet({ title, form, closeLabel, onClose, ...confirm }: MoneySheetProps) {
  const { t } = useTranslation();
  const { active, busy, cancellable, dismiss } = confirm.action;
  // Leaving takes nothing back once the request has gone, so it must not say "Cancel".
  const leaveLabel = t(cancellable ? 'common.cancel' : 'common.close');
  const close = () => {
    dismiss();
    onClose?.();
  };
  return (
    <Sheet
      open={active || Boolean(form)}
      title={title}
      busy={busy}
      closeLabel={closeLabel ?? (active ? leaveLabel : undefined)}
      onBack={form && active ? dismiss : undefined}
      onClose={close}>
      {active ? <MoneyConfirm {...confirm} /> : form}
    </Sheet>
  );
}
