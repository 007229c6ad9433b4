import { API_PREFIX } from '@wallet/contract';

/** Without a setting the address is relative, so the web app calls the origin that served it. */
export const API_ROOT = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '') + API_PREFIX;
