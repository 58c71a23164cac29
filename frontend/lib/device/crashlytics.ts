import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { withoutPersonalData } from './impersonal-error';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
}

/** Starts to report unhandled errors, and returns the way to report others. */
export function startCrashlytics() {
  // This installs Firebase's own handler for unhandled errors.
  const crashlytics = getCrashlytics();
  // It is off in a debug build, where errors must reach the developer whole.
  if (!crashlytics.isCrashlyticsCollectionEnabled) return null;

  const reportAndCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportAndCrash(withoutPersonalData(error), isFatal),
  );
  // Firebase watches only the `promise` package, and Hermes has promises of its own.
  (HermesInternal as Hermes).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, reason) => recordError(crashlytics, withoutPersonalData(reason)),
  });
  return (error: Error, name?: string) => recordError(crashlytics, error, name);
}
