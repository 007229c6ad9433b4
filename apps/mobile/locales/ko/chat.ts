export const chat = {
  refusals: {},
  reasons: {},
};
