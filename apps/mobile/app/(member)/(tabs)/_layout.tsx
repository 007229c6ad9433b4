import { Tabs } from 'expo-router/js-tabs';

import { LockGate } from '@/components/pages/shell/LockGate';
import { TabBar } from '@/components/pages/shell/TabBar';
import { useSession } from '@/lib/session';

/** Home shows the lock itself, and More keeps Log out. */
const OPEN_WHILE_LOCKED = ['index', 'more'];

export default function TabsLayout() {
  // Recovering another wallet swaps the session in place, and no tab may keep what it showed.
  const token = useSession((session) => session.token);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} />}
      screenLayout={({ route, children }) => (
        <LockGate key={token} tab exempt={OPEN_WHILE_LOCKED.includes(route.name)}>
          {children}
        </LockGate>
      )}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
