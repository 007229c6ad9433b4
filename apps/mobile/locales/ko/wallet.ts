export const wallet = {
  refusals: {},
  reasons: {},
};
