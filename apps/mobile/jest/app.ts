import path from 'node:path';

import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';

import { useSession } from '@/lib/session';

export const APP = path.join(__dirname, '../app');

/** Lets replies arrive, and then those to the calls that the first ones led to. */
export async function settle() {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(150));
}

export async function open(address, { signedIn = true } = {}) {
  useSession.setState({}, true);
  SecureStore.getItemAsync.mockResolvedValue(signedIn ? 'token' : null);
  const app = renderRouter(APP, { initialUrl: address });
  await settle();
  return app;
}

export async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
}
