export const split = {
  refusals: {},
  reasons: {},
};
