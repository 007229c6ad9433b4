import { routes, type Bill } from '@wallet/contract';
import { Camera } from 'expo-camera';
import { useState } from 'react';

import { useMoneyAction } from '@/hooks/money/use-money-action';
import { prepareQrReader } from '@/lib/qr-reader';

async function canScan(): Promise<boolean> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  if (granted) await prepareQrReader();
  return granted;
}

/** Paying by a merchant's QR: the camera, then the bill and the PIN. */
export function useScanToPay(onNoCamera: () => void) {
  const [camera, setCamera] = useState<'off' | 'on' | 'unavailable'>('off');
  const [bill, setBill] = useState<Bill>();
  const stop = () => setCamera('off');
  const action = useMoneyAction(routes.payBill, { onDone: stop });

  function giveUp() {
    setCamera('unavailable');
    onNoCamera();
  }

  return {
    action,
    camera,
    bill,
    stop,
    giveUp,
    async start() {
      if (await canScan().catch(() => false)) setCamera('on');
      else giveUp();
    },
    review(found: Bill) {
      setBill(found);
      action.review({ params: { id: found.id } });
    },
  };
}

export type ScanToPay = ReturnType<typeof useScanToPay>;
