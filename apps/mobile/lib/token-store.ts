import * as SecureStore from 'expo-secure-store';

const ENTRY = 'session';
// Keeps the token out of backups, and off a phone restored from one.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The session token is the only thing that the app stores. */
export const tokenStore = {
  read: () => SecureStore.getItemAsync(ENTRY, OPTIONS),
  write: (token: string) => SecureStore.setItemAsync(ENTRY, token, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(ENTRY, OPTIONS),
};
