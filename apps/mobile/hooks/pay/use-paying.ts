import { usePayCode } from './use-pay-code';
import { useScanToPay } from './use-scan-to-pay';

/** The two ways to pay a merchant. Without a camera, scanning gives way to the member's own code. */
export function usePaying() {
  const payCode = usePayCode();
  const scan = useScanToPay(() => {
    if (!payCode.code) payCode.ask();
  });
  return {
    payCode,
    scan,
    receipt: scan.action.reply ?? (scan.action.active ? undefined : payCode.receipt),
    closeReceipt() {
      scan.stop();
      if (scan.action.reply) scan.action.dismiss();
      else payCode.forget();
    },
  };
}
