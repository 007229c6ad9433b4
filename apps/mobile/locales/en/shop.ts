import type { shop as korean } from '../ko/shop';

export const shop: typeof korean = {
  refusals: {},
  reasons: {},
};
