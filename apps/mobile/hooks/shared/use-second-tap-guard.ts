import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/**
 * A style that makes a view deaf to touch just after its step changes. The second tap of a double
 * tap would otherwise press whatever has come under the finger, such as a digit of the PIN.
 */
export function useSecondTapGuard(step: string) {
  const [settledStep, settle] = useState<string>();
  useEffect(() => {
    const settling = setTimeout(() => settle(step), DOUBLE_TAP_MS);
    return () => clearTimeout(settling);
  }, [step]);
  return { pointerEvents: settledStep === step ? 'auto' : 'none' } as const;
}
