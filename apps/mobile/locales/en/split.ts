import type { split as korean } from '../ko/split';

export const split: typeof korean = {
  refusals: {},
  reasons: {},
};
