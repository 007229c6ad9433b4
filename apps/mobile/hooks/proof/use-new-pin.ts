import { parseNewPin, PIN_RULES } from '@wallet/contract';
import { useRef, useState } from 'react';

import { explainReason } from '@/lib/explain';
import { tickRules } from '@/lib/secret-rules';

import type { ProofFlow } from './use-proof-flow';

/** Takes a new PIN twice. As on every PIN pad, the digits stay out of React's state. */
export function useNewPin(flow: ProofFlow) {
  const first = useRef('');
  const [repeating, setRepeating] = useState(false);
  const [rules, setRules] = useState(() => tickRules(PIN_RULES, ''));
  const [error, setError] = useState<string>();

  function edit(digits: string) {
    if (digits) setError(undefined);
    setRules(tickRules(PIN_RULES, first.current || digits));
  }

  function holdFirst(pin: string) {
    first.current = pin;
    setRepeating(pin !== '');
  }

  function choose(pin: string) {
    const parsed = parseNewPin(pin);
    if (parsed.ok) holdFirst(pin);
    else setError(explainReason(parsed.reason));
  }

  async function confirm(pin: string) {
    if (pin === first.current) return flow.answer({ newPin: pin });
    holdFirst('');
    setError(explainReason('pin_differs'));
  }

  const complete = (pin: string) => (first.current ? confirm(pin) : choose(pin));

  return { repeating, rules, error, edit, complete };
}
