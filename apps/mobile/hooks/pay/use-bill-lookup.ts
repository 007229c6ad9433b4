import { useMutation } from '@tanstack/react-query';
import { parseMerchantQr, type Bill } from '@wallet/contract';
import { useRef, useState } from 'react';

import { explain, explainReason } from '@/lib/explain';
import { readBill } from '@/services/pay.service';

/** Finds the bill behind what the camera reads. Any other content is refused, and goes nowhere. */
export function useBillLookup(onFound: (bill: Bill) => void) {
  // The camera reports the same code several times a second.
  const lastRead = useRef<string>(undefined);
  const [misread, setMisread] = useState<string>();
  const lookup = useMutation({ mutationFn: readBill });

  return {
    problem: misread ?? (lookup.error && explain(lookup.error)),
    onRead(content: string) {
      if (content === lastRead.current) return;
      lastRead.current = content;
      const billId = parseMerchantQr(content);
      setMisread(billId.ok ? undefined : explainReason(billId.reason));
      if (billId.ok) lookup.mutate(billId.value, { onSuccess: (bill) => onFound(bill) });
    },
    readAgain() {
      lastRead.current = undefined;
      setMisread(undefined);
      lookup.reset();
    },
  };
}
