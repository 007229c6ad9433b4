import type { wallet as korean } from '../ko/wallet';

export const wallet: typeof korean = {
  refusals: {},
  reasons: {},
};
