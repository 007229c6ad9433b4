import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

/** A build without the issuer's Firebase files has no Firebase app, and reports nothing. */
const crashlytics = () => (getApps().length > 0 ? getCrashlytics() : undefined);

export function recordCrash(error: Error): void {
  const reporter = crashlytics();
  if (reporter) recordError(reporter, error);
}

/** Crashlytics reports uncaught errors by itself, message and all, so `clean` goes in front. */
export function recordUncaught(clean: (error: unknown) => Error): void {
  if (!crashlytics()) return;
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => report(clean(error), fatal));
}
