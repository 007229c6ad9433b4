import type { more as korean } from '../ko/more';

export const more: typeof korean = {
  refusals: {},
  reasons: {},
};
