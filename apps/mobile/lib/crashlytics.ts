import type * as Crashlytics from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';

// A build without the issuer's Firebase files has no Firebase in it to import.
function sdk(): typeof Crashlytics | undefined {
  if (!Constants.expoConfig?.extra?.crashReports) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('@react-native-firebase/crashlytics');
}

export function recordCrash(error: Error): void {
  const crashlytics = sdk();
  crashlytics?.recordError(crashlytics.getCrashlytics(), error);
}

/** Crashlytics reports uncaught errors by itself, message and all, so `clean` goes in front. */
export function recordUncaught(clean: (error: unknown) => Error): void {
  if (!sdk()?.getCrashlytics()) return;
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => report(clean(error), fatal));
}
