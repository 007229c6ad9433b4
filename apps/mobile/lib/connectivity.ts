import { focusManager, onlineManager } from '@tanstack/react-query';
import { routes, SECOND_MS } from '@wallet/contract';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { call } from './api';

const PROBE_INTERVAL_MS = 2 * SECOND_MS;

// The client notes whether any call was answered, so the probe's own result is of no use here.
const probe = () => call(routes.readHealth).catch(() => undefined);

/**
 * Tells react-query when the app is offline or in the background. The system or a failed call puts
 * the app offline; only a reply from the server brings it back. Returns a function that stops it.
 */
export function watchConnectivity(): () => void {
  // Replaces react-query's own listeners, which take the browser's word for being online.
  onlineManager.setEventListener(() => undefined);
  focusManager.setEventListener(() => undefined);

  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else void probe();
  });
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background')
  );
  const probing = setInterval(() => {
    if (!onlineManager.isOnline() && focusManager.isFocused()) void probe();
  }, PROBE_INTERVAL_MS);
  void probe();

  return () => {
    network.remove();
    foreground.remove();
    clearInterval(probing);
  };
}
