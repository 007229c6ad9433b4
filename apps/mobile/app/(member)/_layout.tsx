import { Stack } from 'expo-router';

import { LockGate } from '@/components/pages/shell/LockGate';
import { useLiveSession } from '@/hooks/session/use-live-session';
import { STACK_OPTIONS } from '@/theme/navigation';

/** The tabs' own layout gates each tab. */
const OPEN_WHILE_LOCKED = /^\((tabs|while-locked)\)/;

export default function MemberLayout() {
  useLiveSession();
  return (
    <Stack
      screenOptions={STACK_OPTIONS}
      screenLayout={({ route, children }) => (
        <LockGate exempt={OPEN_WHILE_LOCKED.test(route.name)}>{children}</LockGate>
      )}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
