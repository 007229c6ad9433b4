export const draw = {
  refusals: {},
  reasons: {},
};
