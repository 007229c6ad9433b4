import { Stack } from 'expo-router';

import { STACK_OPTIONS } from '@/theme/navigation';

export default function GuestLayout() {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="welcome" />
    </Stack>
  );
}
