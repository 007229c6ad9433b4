import { QueryObserver } from '@tanstack/react-query';
import * as SecureStore from 'expo-secure-store';

import { replyWith, server } from '@/jest/server';
import { readWallet } from '@/services/wallet.service';

import { queryClient } from './query-client';
import { beginSession, endSession } from './session';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(async () => {}),
  deleteItemAsync: jest.fn(async () => {}),
}));

const letRepliesArrive = () => jest.advanceTimersByTimeAsync(0);

/** Reads the wallet as a mounted screen does, and lists each balance that it would show. */
async function watchBalance() {
  const shown = [];
  const reader = new QueryObserver(queryClient, { queryKey: ['wallet'], queryFn: readWallet });
  reader.subscribe(({ data }) => shown.push(data?.balance));
  await letRepliesArrive();
  return shown;
}

beforeEach(() => {
  jest.useFakeTimers();
  server.script('readWallet', replyWith({ balance: 73_000 }), replyWith({ balance: 500 }));
  beginSession('first');
});
afterEach(() => endSession());

test('the keystore gets the token alone, for this device only', async () => {
  await watchBalance();
  expect(SecureStore.setItemAsync.mock.calls).toEqual([
    ['session', 'first', { keychainAccessible: 'this device only' }],
  ]);
});

test('the end of a session erases its token and all that it read', async () => {
  expect(await watchBalance()).toContain(73_000);
  endSession();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('session', expect.anything());
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});

test('a session that replaces another takes over the screens that stay mounted', async () => {
  const shown = await watchBalance();
  beginSession('second');
  await letRepliesArrive();
  expect(shown.at(-1)).toBe(500);
  expect(shown.at(-2)).toBeUndefined();
});
