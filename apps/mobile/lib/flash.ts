import { SECOND_MS } from '@wallet/contract';
import { create } from 'zustand';

import { onSessionEnd } from './session';

const SHOWN_MS = 4 * SECOND_MS;

export const useFlashText = create<string | null>(() => null);

const hide = () => useFlashText.setState(null);
let hiding: ReturnType<typeof setTimeout> | undefined;

/** Confirms something small, such as "Copied", for a moment. Errors belong beside their cause. */
export function flash(text: string): void {
  useFlashText.setState(text);
  clearTimeout(hiding);
  hiding = setTimeout(hide, SHOWN_MS);
}

onSessionEnd(hide);
