import type { allowance as korean } from '../ko/allowance';

export const allowance: typeof korean = {
  refusals: {},
  reasons: {},
};
