import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { open, settle } from '@/jest/app';

test('support can be called when More is first opened offline', async () => {
  await open('/');
  act(() => {
    onlineManager.setOnline(false);
    router.navigate('/more');
  });
  await settle();

  expect(onlineManager.isOnline()).toBe(false);
  expect(screen.getByRole('button', { name: /Call support/ })).toBeEnabled();
});
