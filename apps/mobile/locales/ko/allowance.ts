export const allowance = {
  refusals: {},
  reasons: {},
};
