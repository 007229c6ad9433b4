import { useState } from 'react';

import { isRefusal } from '@/lib/refusal';

/** Wrong passwords make the next try wait. This follows that wait, and throws any other failure. */
export function usePasswordTry(onRefused: (why: 'wrong' | 'tooSoon') => void) {
  const [waitUntil, setWaitUntil] = useState<string>();

  function heed(error: unknown) {
    if (!isRefusal(error)) throw error;
    const { code, limit, until } = error.problem;
    if (code !== 'wrong_password' && limit !== 'passwords') throw error;
    setWaitUntil(typeof until === 'string' ? until : undefined);
    onRefused(code === 'wrong_password' ? 'wrong' : 'tooSoon');
  }

  return { waitUntil, heed };
}
