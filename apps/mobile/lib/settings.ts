import { API_PREFIX } from '@wallet/contract';
import { Platform } from 'react-native';

/** Without a setting the address is relative, so the web app calls the origin that served it. */
export const API_ROOT = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '') + API_PREFIX;

// iOS by itself would still allow plain HTTP to an address on the local network.
if (!__DEV__ && Platform.OS !== 'web' && !API_ROOT.startsWith('https://')) {
  throw new Error('A release build needs an https address in EXPO_PUBLIC_API_URL');
}
