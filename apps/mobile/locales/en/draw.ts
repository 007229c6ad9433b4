import type { draw as korean } from '../ko/draw';

export const draw: typeof korean = {
  refusals: {},
  reasons: {},
};
