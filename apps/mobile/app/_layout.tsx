import '@/global.css';
import '@/lib/i18n';

import { Stack } from 'expo-router';

import { AppFrame } from '@/components/pages/shell/AppFrame';
import { useAppStart } from '@/hooks/session/use-app-start';
import { startCrashReports } from '@/lib/crash-reports';
import { STACK_OPTIONS } from '@/theme/navigation';

export { CrashScreen as ErrorBoundary } from '@/components/pages/shell/CrashScreen';

startCrashReports();

export default function RootLayout() {
  const { ready, signedIn } = useAppStart();
  if (!ready) return null;
  return (
    <AppFrame>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="(guest)" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
