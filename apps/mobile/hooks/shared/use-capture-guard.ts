import * as ScreenCapture from 'expo-screen-capture';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { reportCrash } from '@/lib/crash-reports';

const FULL_BLUR = 1;

let holders = 0;
let switching = Promise.resolve();

// Android's secure flag covers the app switcher too; iOS needs telling twice.
async function switchGuard(on: boolean) {
  await (on ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync());
  if (Platform.OS !== 'ios') return;
  await (on
    ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
    : ScreenCapture.disableAppSwitcherProtectionAsync());
}

function queueSwitch(on: boolean) {
  switching = switching
    .then(() => switchGuard(on))
    .catch((error) => reportCrash('unexpected', error));
}

/**
 * Hides the app from screenshots, recordings and the app switcher while the caller is mounted and
 * `wanted`. Returns true once that has been seen to.
 */
export function useCaptureGuard(wanted = true): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!wanted) return;
    if (holders++ === 0) queueSwitch(true);
    void switching.then(() => setSettled(true));
    return () => {
      setSettled(false);
      if (--holders === 0) queueSwitch(false);
    };
  }, [wanted]);
  return settled;
}
