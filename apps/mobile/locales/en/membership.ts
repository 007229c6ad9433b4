import type { membership as korean } from '../ko/membership';

export const membership: typeof korean = {
  refusals: {},
  reasons: {},
};
