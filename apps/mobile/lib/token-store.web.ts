const ENTRY = 'session';

/** Session storage belongs to one tab and ends with it. */
export const tokenStore = {
  read: async () => sessionStorage.getItem(ENTRY),
  write: async (token: string) => sessionStorage.setItem(ENTRY, token),
  erase: async () => sessionStorage.removeItem(ENTRY),
};
