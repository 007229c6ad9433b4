export const shop = {
  refusals: {},
  reasons: {},
};
