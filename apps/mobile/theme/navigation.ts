import { palette } from './tones';

/** Screens draw their own headers. */
export const STACK_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: palette.canvas },
};
