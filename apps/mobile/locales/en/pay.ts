import type { pay as korean } from '../ko/pay';

export const pay: typeof korean = {
  refusals: {},
  reasons: {},
};
