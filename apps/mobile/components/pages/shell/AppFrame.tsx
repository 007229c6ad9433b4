import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { FlashMessage } from '@/components/shared/FlashMessage';
import { OfflineBanner } from '@/components/shared/OfflineBanner';
import { KeyboardProvider } from '@/lib/keyboard';
import { queryClient } from '@/lib/query-client';
import { COLUMN } from '@/theme/tones';

/** What surrounds every screen. */
export function AppFrame({ children }: PropsWithChildren) {
  return (
    <QueryClientProvider client={queryClient}>
      <KeyboardProvider>
        <StatusBar style="dark" />
        <View className="flex-1 bg-inactive">
          <View role="main" className={`bg-canvas ${COLUMN}`}>
            <OfflineBanner />
            {/* Measured afresh, so that screens under the banner leave no gap for the status bar. */}
            <SafeAreaProvider>{children}</SafeAreaProvider>
            <FlashMessage />
          </View>
        </View>
      </KeyboardProvider>
    </QueryClientProvider>
  );
}
