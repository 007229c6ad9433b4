export const membership = {
  refusals: {},
  reasons: {},
};
