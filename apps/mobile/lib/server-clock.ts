import { create } from 'zustand';

/** Smaller differences are network delay, and following them would make countdowns stutter. */
const DRIFT_TOLERANCE_MS = 500;

export const useClockOffsetMs = create<number>(() => 0);

export const serverNow = (): Date => new Date(Date.now() + useClockOffsetMs.getState());

export function noteServerTime(instant: string): void {
  const offsetMs = Date.parse(instant) - Date.now();
  if (Math.abs(offsetMs - useClockOffsetMs.getState()) > DRIFT_TOLERANCE_MS) {
    useClockOffsetMs.setState(offsetMs);
  }
}
