export const more = {
  refusals: {},
  reasons: {},
};
