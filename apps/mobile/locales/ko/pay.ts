export const pay = {
  refusals: {},
  reasons: {},
};
