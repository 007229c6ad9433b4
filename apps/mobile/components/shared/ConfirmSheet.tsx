import { useMutation } from '@tanstack/react-query';

import { explain } from '@/lib/explain';

import { Banner } from './Banner';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'busy'> {
  confirmLabel: string;
  destructive?: boolean;
  /** The sheet waits for it, then closes, or shows what it threw. */
  onConfirm: () => unknown;
}

/** Asks before an act that needs no PIN. */
export function ConfirmSheet({
  confirmLabel,
  destructive,
  onConfirm,
  onClose,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const act = useMutation({ mutationFn: async () => onConfirm(), onSuccess: () => onClose() });
  const close = () => {
    act.reset();
    onClose();
  };
  return (
    <Sheet {...sheet} busy={act.isPending} onClose={close}>
      {children}
      <Banner tone="danger" message={act.error && explain(act.error)} />
      <Button
        variant={destructive ? 'destructive' : 'main'}
        label={confirmLabel}
        busy={act.isPending}
        onPress={act.mutate}
      />
    </Sheet>
  );
}
