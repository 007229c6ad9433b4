/** A page cannot hide itself from capture. */
export const useCaptureGuard = (): boolean => true;
